import { Text, TextInput } from '@mantine/core';
import { grantsSchema, type Member, type MemberEdit } from '@tracking/domain/schemas/member';
import { useState, type ReactNode } from 'react';
import { useIdentity } from '../../store/use-identity.ts';
import { useSave } from '../../store/use-save.ts';
import { Dialog } from '../../ui/dialog.tsx';
import { PermissionFields } from './permission-fields.tsx';
import { roleOf } from './roles.ts';

const STALE = 'This user has changed in the meantime. Close this to see how, and then try again.';

interface MemberDialogProps {
  member: Member;
  onClose: () => void;
}

export function PermissionsDialog({ member, onClose }: MemberDialogProps): ReactNode {
  const [grants, setGrants] = useState(() => grantsSchema.parse(member));
  const isOwn = useIdentity().member.id === member.id;
  const name = member.name ?? member.email;

  return (
    <EditDialog
      member={member}
      changes={grants}
      title={`Permissions of ${name}`}
      submitLabel="Save"
      confirmation={`Saved the permissions of ${name}`}
      onClose={onClose}
    >
      <PermissionFields value={grants} onChange={setGrants} />
      {isOwn && grants.role !== 'admin' && (
        <Text role="alert" size="sm" fw={500}>
          You will lose this page. Only another administrator can give it back.
        </Text>
      )}
    </EditDialog>
  );
}

export function RenameDialog({ member, onClose }: MemberDialogProps): ReactNode {
  const [name, setName] = useState(member.name ?? '');

  return (
    <EditDialog
      member={member}
      changes={{ name }}
      title={`Change the name of ${member.name}`}
      submitLabel="Save"
      confirmation={`Renamed ${member.name} to ${name.trim()}`}
      onClose={onClose}
    >
      <TextInput
        label="Name"
        autoComplete="off"
        data-autofocus
        value={name}
        onChange={({ target }) => setName(target.value)}
      />
    </EditDialog>
  );
}

export function DeactivateDialog({ member, onClose }: MemberDialogProps): ReactNode {
  return (
    <EditDialog
      member={member}
      changes={{ active: false }}
      title={`Deactivate ${member.name}?`}
      submitLabel="Deactivate"
      confirmation={`Deactivated ${member.name}`}
      onClose={onClose}
    >
      <Text>
        They are signed out everywhere, and their scans stay in the history. Any that their phone
        has not sent yet wait there until you reactivate them.
      </Text>
    </EditDialog>
  );
}

export function ReactivateDialog({ member, onClose }: MemberDialogProps): ReactNode {
  return (
    <EditDialog
      member={member}
      changes={{ active: true }}
      title={`Reactivate ${member.name}?`}
      submitLabel="Reactivate"
      confirmation={`Reactivated ${member.name}`}
      onClose={onClose}
    >
      <Text>They can sign in again with their password, as {roleOf(member).name}.</Text>
    </EditDialog>
  );
}

export function CancelInviteDialog({ member, onClose }: MemberDialogProps): ReactNode {
  return (
    <EditDialog
      member={member}
      changes={{ active: false }}
      title={`Cancel the invite to ${member.email}?`}
      submitLabel="Cancel invite"
      cancelLabel="Keep invite"
      confirmation={`Cancelled the invite to ${member.email}`}
      onClose={onClose}
    >
      <Text>Its link stops working. You can invite them again later.</Text>
    </EditDialog>
  );
}

interface EditDialogProps extends MemberDialogProps {
  changes: Omit<MemberEdit, 'version'>;
  title: string;
  submitLabel: string;
  cancelLabel?: string;
  confirmation: string;
  children: ReactNode;
}

function EditDialog({ member, changes, confirmation, ...dialog }: EditDialogProps): ReactNode {
  const { run, isPending, failure } = useSave(dialog.onClose);

  function save(): void {
    run(async (api) => {
      await api.put('/members/:id', {
        id: member.id,
        data: { ...changes, version: member.version },
      });
      return confirmation;
    });
  }

  return (
    <Dialog
      {...dialog}
      isDestructive={changes.active === false}
      isSubmitting={isPending}
      problem={failure?.code === 'stale_edit' ? STALE : (failure?.fields?.name ?? failure?.message)}
      onSubmit={save}
    />
  );
}
