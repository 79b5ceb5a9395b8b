import { Radio, Stack, Text, TextInput } from '@mantine/core';
import { formatMoney } from '@tracking/domain/money';
import type { JurisdictionFilter } from '@tracking/domain/schemas/jurisdiction';
import type { PaymentBatchResult, TaxSelection } from '@tracking/domain/schemas/tax-actions';
import { countOf } from '@tracking/domain/text';
import { useState, type ReactNode } from 'react';
import { useIdentity } from '../../store/use-identity.ts';
import { useToday } from '../../store/use-today.ts';
import { Dialog } from '../../ui/dialog.tsx';
import { useBatchedRequests } from './use-batched-requests.ts';

interface MarkPaidDialogProps {
  /** What is paid for, such as "3 locations". */
  subject: string;
  request: TaxSelection & JurisdictionFilter & { year: number; q?: string };
  /** The total due, if it is known beforehand. */
  dueCents: number | undefined;
  onSaved: () => void;
  onClose: () => void;
}

export function MarkPaidDialog({
  subject,
  request,
  dueCents,
  onSaved,
  onClose,
}: MarkPaidDialogProps): ReactNode {
  const { currency } = useIdentity().company;
  const today = useToday();
  const [payee, setPayee] = useState('taxOffice');
  const [paidOn, setPaidOn] = useState(today);
  const requests = useBatchedRequests('/tax/payments', onSaved);
  const toVendor = payee === 'vendor';
  const dateError = toVendor ? undefined : requests.failure?.fields?.paidOn;

  function describe(changedCount: number, replies: PaymentBatchResult[]): string {
    const marked = `Marked ${countOf(changedCount, 'asset')} paid`;
    if (toVendor) return `${marked} to the vendor`;

    const cents = replies.reduce((sum, reply) => sum + reply.amountCents, 0);
    const paid = `${marked}: ${formatMoney(cents, currency)}`;
    const skippedCount = replies.at(-1)?.skippedCount;
    if (!skippedCount) return paid;
    return `${paid}. Skipped ${countOf(skippedCount, 'asset')} without a cost or a rate.`;
  }

  return (
    <Dialog
      title={`Mark use tax paid for ${subject}`}
      submitLabel="Mark paid"
      isSubmitting={requests.isPending}
      problem={dateError ? undefined : requests.failure?.message}
      onSubmit={() =>
        requests.run({ ...request, ...(toVendor ? { toVendor } : { paidOn }) }, describe)
      }
      onClose={onClose}
    >
      <Radio.Group label="How was it paid?" value={payee} onChange={setPayee}>
        <Stack gap="sm">
          <Radio
            value="taxOffice"
            label="To the tax office"
            description="Records each asset’s rate and amount. One without a cost or a rate is skipped."
            data-autofocus
          />
          <Radio
            value="vendor"
            label="To the vendor"
            description="The tax was on the invoice, so no amount is recorded."
          />
        </Stack>
      </Radio.Group>
      {!toVendor && (
        <TextInput
          type="date"
          label="Date paid"
          max={today}
          value={paidOn}
          error={dateError}
          onChange={({ target }) => setPaidOn(target.value)}
        />
      )}
      <Text size="sm">
        {dueCents && !toVendor
          ? `The payment of ${formatMoney(dueCents, currency)}`
          : 'The payment'}{' '}
        is listed under {request.year}, where it can be undone.
      </Text>
      {requests.progress && <Text role="status">{requests.progress}</Text>}
    </Dialog>
  );
}
