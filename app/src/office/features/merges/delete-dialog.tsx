import { Text } from '@mantine/core';
import type { Account } from '@tracking/domain/schemas/account';
import type { NamedLocation } from '@tracking/domain/schemas/location';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { Api } from '../../store/api.ts';
import { useSave } from '../../store/use-save.ts';
import { Dialog } from '../../ui/dialog.tsx';
import { accountPath } from '../../ui/paths.ts';

const WHAT_GOES = {
  account:
    'Its locations are deleted with it, and so is any asset that was entered there by mistake.',
  location: 'Any asset that was entered there by mistake is erased with it.',
};

interface DeleteDialogProps {
  record: Account | NamedLocation;
  onClose: () => void;
}

export function DeleteDialog({ record, onClose }: DeleteDialogProps): ReactNode {
  const save = useSave();
  const noun = 'accountId' in record ? 'location' : 'account';

  async function send(api: Api): Promise<string> {
    await api.delete(`/${noun}s/:id`, { id: record.id });
    const accountId = 'accountId' in record ? record.accountId : null;
    router.replace(accountId ? accountPath(accountId) : `/${noun}s`);
    return `Deleted ${record.name}`;
  }

  return (
    <Dialog
      title={`Delete ${record.name}?`}
      submitLabel={`Delete ${noun}`}
      isDestructive
      isSubmitting={save.isPending}
      problem={save.failure?.message}
      onSubmit={() => save.run(send)}
      onClose={onClose}
    >
      <Text>It must never have held a real asset. {WHAT_GOES[noun]} This cannot be undone.</Text>
    </Dialog>
  );
}
