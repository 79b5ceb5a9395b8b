import { Text } from '@mantine/core';
import type { PaidAsset } from '@tracking/domain/schemas/tax-balance';
import { countOf } from '@tracking/domain/text';
import type { ReactNode } from 'react';
import { Dialog } from '../../ui/dialog.tsx';
import { nameOfAssets } from './cells.tsx';
import { idsOf, type Chosen } from './use-bulk-choice.ts';
import { useBatchedRequests } from './use-batched-requests.ts';

interface UndoPaymentsDialogProps {
  year: number;
  q: string | undefined;
  chosen: Chosen<PaidAsset>;
  onSaved: () => void;
  onClose: () => void;
}

export function UndoPaymentsDialog({
  year,
  q,
  chosen,
  onSaved,
  onClose,
}: UndoPaymentsDialogProps): ReactNode {
  const requests = useBatchedRequests('/tax/payments/undo', onSaved);
  const all = q ? `all payments for ${year} that match “${q}”` : `all payments for ${year}`;
  const mayHaveOtherYears = chosen === 'all' || chosen.some((asset) => asset.year !== year);

  function undo(): void {
    const which = chosen === 'all' ? { all: true, q } : { assetIds: idsOf(chosen) };
    requests.run({ year, ...which }, (count) => `Undid ${countOf(count, 'payment')}`);
  }

  return (
    <Dialog
      title={chosen === 'all' ? `Undo ${all}?` : `Undo the payment for ${nameOfAssets(chosen)}?`}
      submitLabel="Undo"
      isDestructive
      isSubmitting={requests.isPending}
      problem={requests.failure?.message}
      onSubmit={undo}
      onClose={onClose}
    >
      <Text>
        The recorded date and amount are removed, with any settlements, and the use tax is due
        again.
      </Text>
      {mayHaveOtherYears && <Text>A payment from another year’s report stays. Undo it there.</Text>}
      {requests.progress && <Text role="status">{requests.progress}</Text>}
    </Dialog>
  );
}
