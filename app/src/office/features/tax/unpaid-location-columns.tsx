import type { TaxLocation, UseTaxTotals } from '@tracking/domain/schemas/use-tax';
import type { ReactNode } from 'react';
import type { TableLayout } from '../../ui/data-table.tsx';
import { Money } from '../../ui/money.tsx';
import { placeName } from '../../ui/place-name.ts';
import { AmountNote, WithDetail, rateCell } from './cells.tsx';
import { PayButton } from './pay-button.tsx';
import { PlaceCell } from './place-cell.tsx';
import { moneyColumn, reportLayout } from './report-layout.tsx';
import { SumLabel } from './sums.tsx';

interface UnpaidLocationOptions {
  year: number;
  totals: UseTaxTotals | undefined;
  /** Some of the tax is on assets without a purchase date. */
  hasUndated: boolean;
  onPay: (location: TaxLocation) => void;
}

export function unpaidLocationTable({
  year,
  totals,
  hasUndated,
  onPay,
}: UnpaidLocationOptions): TableLayout<TaxLocation> {
  return reportLayout<TaxLocation>('Use tax', {
    first: {
      header: 'Location',
      cell: (place) => <PlaceCell place={place} />,
      total: totals && <SumLabel of={totals}>Total</SumLabel>,
    },
    details: [
      { header: 'Rate', isFigure: true, cell: rateCell },
      moneyColumn('Taxable cost', 'taxableCostCents', totals),
      moneyColumn(`Tax, bought ${year}`, 'thisYearCents', totals),
      moneyColumn('Tax, bought earlier', 'earlierCents', totals),
      ...(hasUndated ? [moneyColumn('Tax, undated', 'undatedCents', totals)] : []),
    ],
    result: { ...moneyColumn('Use tax', 'useTaxCents', totals), cell: taxOf },
    action: (location) => (
      <PayButton
        name={placeName(location)}
        isPaid={location.stillUnpaidCount === 0}
        onClick={() => onPay(location)}
      />
    ),
  });
}

function taxOf(location: TaxLocation): ReactNode {
  const { useTaxCents, stillUnpaidCents } = location;
  const hasPaidSinceFiling = location.stillUnpaidCount < location.assetCount;
  return (
    <WithDetail
      detail={hasPaidSinceFiling && <AmountNote cents={stillUnpaidCents} words="still unpaid" />}
    >
      <SumLabel of={location}>
        <Money cents={useTaxCents} />
      </SumLabel>
    </WithDetail>
  );
}
