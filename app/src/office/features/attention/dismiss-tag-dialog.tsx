import { Text } from '@mantine/core';
import { shortCode } from '@tracking/domain/code';
import type { ReactNode } from 'react';
import type { Api } from '../../store/api.ts';
import { ConfirmDialog } from '../../ui/confirm-dialog.tsx';

interface DismissTagDialogProps {
  code: string;
  onClose: () => void;
}

export function DismissTagDialog({ code, onClose }: DismissTagDialogProps): ReactNode {
  async function dismiss(api: Api): Promise<string> {
    await api.post('/attention/unknown-tags/dismiss', { data: { code } });
    return `Dismissed ${shortCode(code)}`;
  }

  return (
    <ConfirmDialog
      title={`Dismiss ${shortCode(code)}?`}
      submitLabel="Dismiss for good"
      isDestructive
      onConfirm={dismiss}
      onClose={onClose}
    >
      <Text>
        This code will never be listed here again, however often it is scanned. Its scans are kept,
        and an asset can still be given the code.
      </Text>
    </ConfirmDialog>
  );
}
