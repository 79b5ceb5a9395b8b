import { filterOfSubtotal } from '@tracking/domain/jurisdictions';
import type { TaxReport } from '@tracking/domain/schemas/tax-report';
import type { TaxSubtotals } from '@tracking/domain/schemas/use-tax';
import { useState, type ReactNode } from 'react';
import { useApiQuery } from '../../store/use-api-query.ts';
import { nameOfJurisdiction } from './jurisdiction-view.tsx';
import { MarkPaidDialog } from './mark-paid-dialog.tsx';
import { PayButton } from './pay-button.tsx';
import { reportLayout } from './report-layout.tsx';
import { SubtotalCell, SubtotalTable } from './subtotal-table.tsx';
import { SumLabel } from './sums.tsx';
import { noTaxDueIn, taxColumns } from './unpaid-location-columns.tsx';

type Subtotal = TaxSubtotals['items'][number];

export function UnpaidSubtotals({ report: { year, useTax } }: { report: TaxReport }): ReactNode {
  const query = useApiQuery('/tax/subtotals', { params: { year } });
  const [paying, setPaying] = useState<Subtotal | null>(null);
  const close = (): void => setPaying(null);

  const layout = reportLayout<Subtotal>('Use tax', {
    first: {
      header: 'State, county and city',
      cell: (subtotal) => <SubtotalCell subtotal={subtotal} />,
      total: <SumLabel of={useTax}>Total</SumLabel>,
    },
    ...taxColumns({ year, totals: useTax, hasUndated: useTax.undatedCents > 0 }),
    action: (subtotal) => (
      <PayButton
        name={nameOf(subtotal)}
        isPaid={subtotal.stillUnpaidCount === 0}
        onClick={() => setPaying(subtotal)}
      />
    ),
  });

  return (
    <>
      <SubtotalTable
        title="Use tax by state, county and city"
        description="The states add up to the total, the counties to their state, and the cities to their county."
        list={{ route: '/tax/subtotals', filter: { year } }}
        query={query}
        layout={layout}
        empty={noTaxDueIn(year)}
      />
      {paying && (
        <MarkPaidDialog
          subject={nameOf(paying)}
          request={{ year, all: true, ...filterOfSubtotal(paying) }}
          dueCents={paying.stillUnpaidCents}
          onSaved={close}
          onClose={close}
        />
      )}
    </>
  );
}

function nameOf(subtotal: Subtotal): string {
  return `the locations in ${nameOfJurisdiction(filterOfSubtotal(subtotal))}`;
}
