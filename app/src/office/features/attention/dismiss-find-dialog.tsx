import { Text } from '@mantine/core';
import { describeFormerOwner } from '@tracking/domain/former-codes';
import type { Asset } from '@tracking/domain/schemas/asset';
import type { Instant } from '@tracking/domain/time';
import type { ReactNode } from 'react';
import type { Api } from '../../store/api.ts';
import { ConfirmDialog } from '../../ui/confirm-dialog.tsx';

interface DismissFindDialogProps {
  asset: Asset;
  seenAt: Instant;
  onClose: () => void;
}

export function DismissFindDialog({ asset, seenAt, onClose }: DismissFindDialogProps): ReactNode {
  async function dismiss(api: Api): Promise<string> {
    await api.post('/assets/:id/dismiss-find', { id: asset.id, data: { seenAt } });
    return `${asset.name} ${asset.code} stays written off`;
  }

  return (
    <ConfirmDialog
      title={`Keep ${asset.name} ${asset.code} written off?`}
      submitLabel="Keep written off"
      onConfirm={dismiss}
      onClose={onClose}
    >
      <Text>
        {describeFormerOwner(asset)} It leaves this list, and comes back if its sticker is scanned
        again.
      </Text>
    </ConfirmDialog>
  );
}
