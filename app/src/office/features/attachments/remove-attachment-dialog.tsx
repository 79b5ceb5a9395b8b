import { Text } from '@mantine/core';
import type { Attachment } from '@tracking/domain/schemas/attachment';
import type { ReactNode } from 'react';
import type { Api } from '../../store/api.ts';
import { ConfirmDialog } from '../../ui/confirm-dialog.tsx';

interface RemoveProps {
  attachment: Attachment;
  onClose: () => void;
}

export function RemoveAttachmentDialog({ attachment, onClose }: RemoveProps): ReactNode {
  const { id, name } = attachment;

  async function remove(api: Api): Promise<string> {
    await api.delete('/attachments/:id', { id });
    return `Removed ${name}`;
  }

  return (
    <ConfirmDialog
      title={`Remove ${name}?`}
      submitLabel="Remove"
      isDestructive
      onConfirm={remove}
      onClose={onClose}
    >
      <Text>It is removed for everyone. This cannot be undone.</Text>
    </ConfirmDialog>
  );
}
