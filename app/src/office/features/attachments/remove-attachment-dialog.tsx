import { Text } from '@mantine/core';
import type { Attachment } from '@tracking/domain/schemas/attachment';
import type { ReactNode } from 'react';
import type { Api } from '../../store/api.ts';
import { useSave } from '../../store/use-save.ts';
import { Dialog } from '../../ui/dialog.tsx';

interface RemoveProps {
  attachment: Attachment;
  onClose: () => void;
}

export function RemoveAttachmentDialog({ attachment, onClose }: RemoveProps): ReactNode {
  const { id, name } = attachment;
  const { run, isPending, failure } = useSave(onClose);

  async function remove(api: Api): Promise<string> {
    await api.delete('/attachments/:id', { id });
    return `Removed ${name}`;
  }

  return (
    <Dialog
      title={`Remove ${name}?`}
      submitLabel="Remove"
      isDestructive
      isSubmitting={isPending}
      problem={failure?.message}
      onSubmit={() => run(remove)}
      onClose={onClose}
    >
      <Text>It is removed for everyone. This cannot be undone.</Text>
    </Dialog>
  );
}
