import { Text } from '@mantine/core';
import type { Account } from '@tracking/domain/schemas/account';
import type { Location } from '@tracking/domain/schemas/location';
import { useState, type ReactNode } from 'react';
import type { Api } from '../../store/api.ts';
import { useSave } from '../../store/use-save.ts';
import { Dialog } from '../../ui/dialog.tsx';

const CONSEQUENCES = {
  account: {
    Deactivate:
      'It must hold no assets. Its locations are deactivated with it. Its history is kept, and you can reactivate it.',
    Reactivate: 'Its locations stay deactivated until you reactivate the ones still in use.',
  },
  location: {
    Deactivate:
      'It must hold no assets, and none can be assigned to it afterwards. Its history is kept, and you can reactivate it.',
    Reactivate: 'Assets can be assigned to it again.',
  },
};

interface ActiveDialogProps {
  kind: 'account' | 'location';
  record: Account | Location;
  onClose: () => void;
}

/** Deactivates an active record and reactivates a deactivated one, after asking. */
export function ActiveDialog({ kind, record, onClose }: ActiveDialogProps): ReactNode {
  const save = useSave(onClose);
  // Fixed when the dialog opens, so a refetch of the record cannot reverse the question.
  const [active] = useState(!record.active);
  const verb = active ? 'Reactivate' : 'Deactivate';

  async function send(api: Api): Promise<string> {
    // Only `active` is sent, so using the latest version overwrites nobody's edit.
    const route = kind === 'account' ? '/accounts/:id' : '/locations/:id';
    const { version } = await api.get(route, { id: record.id });
    await api.put(route, { id: record.id, data: { version, active } });
    return `${verb}d ${record.name}`;
  }

  return (
    <Dialog
      title={`${verb} ${record.name}?`}
      submitLabel={`${verb} ${kind}`}
      isDestructive={!active}
      isSubmitting={save.isPending}
      problem={save.failure?.message}
      onSubmit={() => save.run(send)}
      onClose={onClose}
    >
      <Text>{CONSEQUENCES[kind][verb]}</Text>
    </Dialog>
  );
}
