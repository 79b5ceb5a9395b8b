import { Text, TextInput } from '@mantine/core';
import { formatMoney } from '@tracking/domain/money';
import type { SettlementBatchResult } from '@tracking/domain/schemas/tax-actions';
import type { PaidAsset, PaidAssetFilter, Settlement } from '@tracking/domain/schemas/tax-balance';
import { countOf } from '@tracking/domain/text';
import { useState, type ReactNode } from 'react';
import { useIdentity } from '../../store/use-identity.ts';
import { useToday } from '../../store/use-today.ts';
import { Dialog } from '../../ui/dialog.tsx';
import { assetName, nameOfAssets } from './cells.tsx';
import { useBatchedRequests } from './use-batched-requests.ts';
import { idsOf, type Chosen } from './use-bulk-choice.ts';

interface SettleDialogProps {
  year: number;
  filter: PaidAssetFilter;
  chosen: Chosen<PaidAsset>;
  onSaved: () => void;
  onClose: () => void;
}

export function SettleDialog({
  year,
  filter,
  chosen,
  onSaved,
  onClose,
}: SettleDialogProps): ReactNode {
  const { currency } = useIdentity().company;
  const today = useToday();
  const [paidOn, setPaidOn] = useState(today);
  const requests = useBatchedRequests('/tax/settlements', onSaved);
  const dateError = requests.failure?.fields?.paidOn;

  function describeAmount(amounts: number[]): string {
    const cents = amounts.reduce((sum, amount) => sum + amount, 0);
    return `${formatMoney(Math.abs(cents), currency)} ${cents < 0 ? 'refunded' : 'paid'}`;
  }

  function describe(count: number, replies: SettlementBatchResult[]): string {
    const amount = describeAmount(replies.map((reply) => reply.amountCents));
    return `Settled ${countOf(count, 'asset')}: ${amount}`;
  }

  const which = chosen === 'all' ? { all: true, ...filter } : { assetIds: idsOf(chosen) };
  const all = `all ${filter.only}s${filter.q ? ` that match “${filter.q}”` : ''}`;
  return (
    <Dialog
      title={chosen === 'all' ? `Settle ${all}` : `Settle the use tax on ${nameOfAssets(chosen)}`}
      submitLabel="Settle"
      isSubmitting={requests.isPending}
      problem={dateError ? undefined : requests.failure?.message}
      onSubmit={() => requests.run({ year, paidOn, ...which }, describe)}
      onClose={onClose}
    >
      <Text>
        {chosen === 'all'
          ? 'This records each shortfall as paid, and each overpayment as refunded or credited.'
          : `This records ${describeAmount(chosen.map((asset) => asset.unpaidCents))}.`}{' '}
        It is listed with the payment, where it can be taken back.
      </Text>
      <TextInput
        type="date"
        label="Date settled"
        max={today}
        value={paidOn}
        error={dateError}
        data-autofocus
        onChange={({ target }) => setPaidOn(target.value)}
      />
      {requests.progress && <Text role="status">{requests.progress}</Text>}
    </Dialog>
  );
}

/** One settlement, or all that were recorded in the year's report. */
export type TakenBack = { asset: PaidAsset; settlement: Settlement } | 'all';

interface TakeBackDialogProps {
  year: number;
  chosen: TakenBack;
  onClose: () => void;
}

export function TakeBackDialog({ year, chosen, onClose }: TakeBackDialogProps): ReactNode {
  const requests = useBatchedRequests('/tax/settlements/undo', onClose);
  const request =
    chosen === 'all'
      ? { year, all: true }
      : {
          year: chosen.settlement.year,
          assetIds: [chosen.asset.id],
          settlementId: chosen.settlement.id,
        };

  return (
    <Dialog
      title={
        chosen === 'all'
          ? `Take back all settlements for ${year}?`
          : `Take back the settlement for ${assetName(chosen.asset)}?`
      }
      submitLabel="Take back"
      isDestructive
      isSubmitting={requests.isPending}
      problem={requests.failure?.message}
      onSubmit={() => requests.run(request, (count) => `Took back ${countOf(count, 'settlement')}`)}
      onClose={onClose}
    >
      <Text>The shortfall or overpayment is open again. The first payment stays.</Text>
      {requests.progress && <Text role="status">{requests.progress}</Text>}
    </Dialog>
  );
}
