import { Text } from '@mantine/core';
import { describeFormerOwner } from '@tracking/domain/former-codes';
import type { Asset } from '@tracking/domain/schemas/asset';
import type { Instant } from '@tracking/domain/time';
import type { ReactNode } from 'react';
import type { Api } from '../../store/api.ts';
import { useSave } from '../../store/use-save.ts';
import { Dialog } from '../../ui/dialog.tsx';

interface DismissFindDialogProps {
  asset: Asset;
  seenAt: Instant;
  onClose: () => void;
}

export function DismissFindDialog({ asset, seenAt, onClose }: DismissFindDialogProps): ReactNode {
  const { run, isPending, failure } = useSave(onClose);

  async function dismiss(api: Api): Promise<string> {
    await api.post('/assets/:id/dismiss-find', { id: asset.id, data: { seenAt } });
    return `${asset.name} ${asset.code} stays written off`;
  }

  return (
    <Dialog
      title={`Keep ${asset.name} ${asset.code} written off?`}
      submitLabel="Keep written off"
      isSubmitting={isPending}
      problem={failure?.message}
      onSubmit={() => run(dismiss)}
      onClose={onClose}
    >
      <Text>
        {describeFormerOwner(asset)} It leaves this list, and comes back if its sticker is scanned
        again.
      </Text>
    </Dialog>
  );
}
