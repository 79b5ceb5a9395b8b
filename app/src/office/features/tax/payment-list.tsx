import { Button } from '@mantine/core';
import type { PaidAsset, TaxBalance } from '@tracking/domain/schemas/tax-balance';
import { useState, type ReactNode } from 'react';
import { useApiQuery } from '../../store/use-api-query.ts';
import { usePagedList } from '../../store/use-paged-list.ts';
import { useUrlState } from '../../store/use-url-state.ts';
import { ChoiceFilter } from '../../ui/choice-filter.tsx';
import { BulkButtons } from './bulk-buttons.tsx';
import { assetName } from './cells.tsx';
import { paymentTable, type PaymentActions } from './payment-columns.tsx';
import { ReportList } from './report-list.tsx';
import { SettleDialog, TakeBackDialog, type TakenBack } from './settlement-dialogs.tsx';
import { TaxSearch } from './tax-filters.tsx';
import { taxViewSchema } from './tax-view.ts';
import { UndoPaymentsDialog } from './undo-payments-dialog.tsx';
import { useBulkChoice } from './use-bulk-choice.ts';
import { useCanChange } from './use-can-change.ts';

const GROUPS = [
  { value: 'shortfall' as const, label: 'Shortfalls' },
  { value: 'overpayment' as const, label: 'Overpayments' },
];

export function PaymentList({ year }: { year: number }): ReactNode {
  const { view, push } = useUrlState(taxViewSchema);
  const { q, only } = view;
  const list = usePagedList('/tax/paid-assets', { year, q, only });
  const balance = useApiQuery('/tax/balance', { params: { year } }).data;
  const wholeBalance = q || only ? undefined : balance;
  const canChange = useCanChange();
  const undoing = useBulkChoice<PaidAsset>();
  const settling = useBulkChoice<PaidAsset>();
  // Selected shortfalls or overpayments are settled, and any other selected rows undone.
  const bulk = only ? settling : undoing;
  const [takenBack, setTakenBack] = useState<TakenBack | null>(null);

  const actions: PaymentActions = {
    onUndo: (asset) => undoing.choose([asset]),
    onSettle: (asset) => settling.choose([asset]),
    onTakeBack: (asset, settlement) => setTakenBack({ asset, settlement }),
  };
  const layout = paymentTable({
    year,
    totals: wholeBalance && totalsOfPaid(wholeBalance),
    actions: canChange ? actions : undefined,
  });
  const verb = only ? 'Settle' : 'Undo';

  return (
    <>
      <ReportList
        title="Each payment"
        description="A payment keeps the cost, rate and location that it was recorded with. What its asset owes follows today’s cost and that location’s rates."
        filters={
          <>
            <TaxSearch placeholder="Asset, location or account" />
            <ChoiceFilter
              label="Difference"
              choices={GROUPS}
              value={only}
              onChange={(group) => push({ only: group })}
            />
          </>
        }
        actions={
          <>
            {canChange && wholeBalance && wholeBalance.settledCount > 1 && (
              <Button
                variant="default"
                size="xs"
                onClick={() => setTakenBack('all')}
                data-screen-only
              >
                Take back all settlements
              </Button>
            )}
            <BulkButtons
              bulk={bulk}
              allLabel={q ? `${verb} all matches` : `${verb} all`}
              selectedLabel={`${verb} selected`}
            />
          </>
        }
        list={list}
        layout={bulk.selectable(layout, list.query.data?.items ?? [], assetName)}
        total={wholeBalance?.paidAssetCount}
        empty={{
          title: 'No payments yet',
          description: 'Once a location is marked paid under Use tax, its assets are listed here.',
        }}
      />
      {undoing.chosen && (
        <UndoPaymentsDialog {...undoing.dialog} year={year} q={q} chosen={undoing.chosen} />
      )}
      {settling.chosen && (
        <SettleDialog
          {...settling.dialog}
          year={year}
          filter={{ q, only }}
          chosen={settling.chosen}
        />
      )}
      {takenBack && (
        <TakeBackDialog year={year} chosen={takenBack} onClose={() => setTakenBack(null)} />
      )}
    </>
  );
}

function totalsOfPaid({ owedCents, neverPaidCents, paidCents }: TaxBalance): {
  owedCents: number;
  paidCents: number;
} {
  return { owedCents: owedCents - neverPaidCents, paidCents };
}
