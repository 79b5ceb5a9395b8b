import { zodResolver } from '@hookform/resolvers/zod';
import { TextInput } from '@mantine/core';
import { NO_GRANTS } from '@tracking/domain/permissions';
import { inviteSchema, type SentInvite } from '@tracking/domain/schemas/auth';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { showFailure } from '../../../common/form-errors.ts';
import { useSignedIn } from '../../store/signed-in.tsx';
import { Dialog } from '../../ui/dialog.tsx';
import { useFocusReturn } from '../../ui/focus.ts';
import { InviteLinkDialog } from './invite-link-dialog.tsx';
import { PermissionFields } from './permission-fields.tsx';

export function InviteDialog({ onClose }: { onClose: () => void }): ReactNode {
  useFocusReturn();
  const { api } = useSignedIn();
  const [grants, setGrants] = useState(NO_GRANTS);
  const [sent, setSent] = useState<SentInvite | null>(null);
  const form = useForm({
    resolver: zodResolver(inviteSchema.pick({ email: true })),
    defaultValues: { email: '' },
  });
  const { errors, isSubmitting } = form.formState;

  const invite = form.handleSubmit(async ({ email }) => {
    try {
      const reply = await api.post('/auth/invite', { data: { email, ...grants } });
      setSent(reply);
    } catch (error) {
      showFailure(form, error);
    }
  });

  if (sent !== null) return <InviteLinkDialog invite={sent} onClose={onClose} />;
  return (
    <Dialog
      title="Invite a user"
      submitLabel="Send invite"
      isSubmitting={isSubmitting}
      problem={errors.root?.message}
      onSubmit={() => void invite()}
      onClose={onClose}
    >
      <TextInput
        label="E-mail"
        type="email"
        autoComplete="off"
        data-autofocus
        mb="xs"
        error={errors.email?.message}
        {...form.register('email')}
      />
      <PermissionFields value={grants} onChange={setGrants} />
    </Dialog>
  );
}
