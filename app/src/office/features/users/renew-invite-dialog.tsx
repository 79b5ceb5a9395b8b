import { Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ListedMember } from '@tracking/domain/schemas/member';
import type { ReactNode } from 'react';
import { failureOf } from '../../../common/api-failure.ts';
import { useSignedIn } from '../../store/signed-in.tsx';
import { Dialog } from '../../ui/dialog.tsx';
import { useFocusReturn } from '../../ui/focus.ts';
import { InviteLinkDialog } from './invite-link-dialog.tsx';
import { roleOf } from './roles.ts';

interface RenewInviteDialogProps {
  member: ListedMember;
  /** Whether the new link is mailed, or only shown to be copied. */
  mail: boolean;
  onClose: () => void;
}

export function RenewInviteDialog({ member, mail, onClose }: RenewInviteDialogProps): ReactNode {
  useFocusReturn();
  const { api } = useSignedIn();
  const renewal = useMutation({
    mutationFn: () => api.post('/members/:id/invite', { id: member.id, data: { mail } }),
  });

  if (renewal.isSuccess) return <InviteLinkDialog invite={renewal.data} onClose={onClose} />;
  return (
    <Dialog
      title={
        mail ? `Resend the invite to ${member.email}?` : `Make a new link for ${member.email}?`
      }
      submitLabel={mail ? 'Resend invite' : 'Make new link'}
      isSubmitting={renewal.isPending}
      problem={renewal.isError ? failureOf(renewal.error).message : undefined}
      onSubmit={() => renewal.mutate()}
      onClose={onClose}
    >
      <Text>
        {!mail && 'A link is shown only when it is made. '}
        The new link lets them join as {roleOf(member).name}, and any earlier one stops working.
      </Text>
    </Dialog>
  );
}
