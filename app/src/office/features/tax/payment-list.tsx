import { Button } from '@mantine/core';
import type { TaxReport } from '@tracking/domain/schemas/tax-report';
import type { Payment } from '@tracking/domain/schemas/use-tax';
import { countOf } from '@tracking/domain/text';
import type { ReactNode } from 'react';
import { useUrlState } from '../../store/use-url-state.ts';
import { usePagedList } from '../../store/use-paged-list.ts';
import { Money } from '../../ui/money.tsx';
import { Muted } from '../../ui/muted.tsx';
import { PlaceLinks } from '../../ui/record-links.tsx';
import { withCheckboxes } from '../../ui/with-checkboxes.tsx';
import { BulkButtons } from './bulk-buttons.tsx';
import { assetCell, assetName, dateCell, WithDetail, rateCell } from './cells.tsx';
import { moneyColumn, reportLayout } from './report-layout.tsx';
import { ReportList } from './report-list.tsx';
import { TaxSearch } from './tax-filters.tsx';
import { taxViewSchema } from './tax-view.ts';
import { UndoPaymentsDialog } from './undo-payments-dialog.tsx';
import { useBulkChoice } from './use-bulk-choice.ts';

export function PaymentList({ report: { year, payments } }: { report: TaxReport }): ReactNode {
  const { q } = useUrlState(taxViewSchema).view;
  const list = usePagedList('/tax/payments', { year, q });
  const bulk = useBulkChoice<Payment>();
  const { selection, chosen } = bulk;
  const page = list.query.data?.items ?? [];
  const totals = q ? undefined : payments;

  const layout = reportLayout<Payment>('Payments', {
    first: {
      header: 'Asset',
      cell: assetCell,
      total: totals && <WithDetail detail={describeCounts(totals)}>Total</WithDetail>,
    },
    details: [
      { header: 'Location', cell: (payment) => <PlaceLinks place={payment} /> },
      { header: 'Paid', cell: ({ paidOn }) => (paidOn ? dateCell(paidOn) : 'To the vendor') },
      moneyColumn('Cost', 'costCents'),
      { header: 'Rate', isFigure: true, cell: (payment) => payment.paidOn && rateCell(payment) },
    ],
    result: {
      header: 'Amount',
      isFigure: true,
      cell: ({ paidOn, amountCents }) =>
        paidOn ? <Money cents={amountCents} /> : <Muted>On the invoice</Muted>,
      total: totals && <Money cents={totals.amountCents} />,
    },
    action: (payment) => (
      <Button
        variant="default"
        size="compact-xs"
        aria-label={`Undo: ${assetName(payment)}`}
        onClick={() => bulk.choose([payment])}
      >
        Undo
      </Button>
    ),
  });

  return (
    <>
      <ReportList
        title={`Use tax paid for ${year}`}
        description="Each payment keeps the cost, rate and location that it was recorded with."
        filters={<TaxSearch placeholder="Asset, location or account" />}
        actions={
          <BulkButtons
            bulk={bulk}
            allLabel={q ? 'Undo all matches' : 'Undo all'}
            selectedLabel="Undo selected"
          />
        }
        list={list}
        layout={withCheckboxes(layout, { page, selection, nameOf: assetName })}
        total={totals?.assetCount}
        empty={{
          title: 'No payments yet',
          description: 'Mark a location paid under Use tax, and its assets are listed here.',
        }}
      />
      {chosen && <UndoPaymentsDialog {...bulk.dialog} year={year} q={q} chosen={chosen} />}
    </>
  );
}

function describeCounts({ assetCount, toVendorCount }: TaxReport['payments']): string {
  const assets = countOf(assetCount, 'asset');
  return toVendorCount === 0
    ? assets
    : `${assets}, ${toVendorCount.toLocaleString()} paid to the vendor`;
}
