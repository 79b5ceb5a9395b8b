import { Menu } from '@mantine/core';
import type { ListedMember } from '@tracking/domain/schemas/member';
import { type ComponentType, type ReactNode } from 'react';
import { hrefOf } from '../../store/use-url-state.ts';
import { useIdentity } from '../../store/use-identity.ts';
import { Link } from '../../ui/link.tsx';
import { RowMenu } from '../../ui/row-menu.tsx';
import {
  CancelInviteDialog,
  DeactivateDialog,
  PermissionsDialog,
  ReactivateDialog,
  RenameDialog,
} from './member-dialogs.tsx';
import { RenewInviteDialog } from './renew-invite-dialog.tsx';

interface MemberAction {
  label: string;
  offeredFor: ListedMember['standing'][];
  isOfferedForCurrentUser?: true;
  Dialog: ComponentType<{ member: ListedMember; onClose: () => void }>;
}

export interface ChosenAction {
  action: MemberAction;
  member: ListedMember;
}

const ACTIONS: MemberAction[] = [
  {
    label: 'Resend invite',
    offeredFor: ['invited', 'inviteExpired', 'inviteCancelled'],
    Dialog: (props) => <RenewInviteDialog {...props} mail />,
  },
  {
    label: 'Copy invite link',
    offeredFor: ['invited', 'inviteExpired'],
    Dialog: (props) => <RenewInviteDialog {...props} mail={false} />,
  },
  {
    label: 'Change permissions',
    offeredFor: ['active', 'deactivated', 'invited', 'inviteExpired'],
    isOfferedForCurrentUser: true,
    Dialog: PermissionsDialog,
  },
  {
    label: 'Change name',
    offeredFor: ['active', 'deactivated'],
    isOfferedForCurrentUser: true,
    Dialog: RenameDialog,
  },
  { label: 'Cancel invite', offeredFor: ['invited', 'inviteExpired'], Dialog: CancelInviteDialog },
  { label: 'Deactivate', offeredFor: ['active'], Dialog: DeactivateDialog },
  { label: 'Reactivate', offeredFor: ['deactivated'], Dialog: ReactivateDialog },
];

interface MemberActionsProps {
  member: ListedMember;
  onChoose: (chosen: ChosenAction) => void;
}

export function MemberActions({ member, onChoose }: MemberActionsProps): ReactNode {
  const isCurrentUser = useIdentity().member.id === member.id;
  const actions = ACTIONS.filter(
    (action) =>
      action.offeredFor.includes(member.standing) &&
      (!isCurrentUser || action.isOfferedForCurrentUser),
  );

  return (
    <RowMenu
      label={`Actions for ${member.name ?? member.email}`}
      actions={actions}
      onChoose={(action) => onChoose({ action, member })}
    >
      <Menu.Divider />
      {member.authUserId !== null && (
        <Menu.Item component={Link} href={hrefOf('/changes', { memberId: member.id })}>
          Changes by this user
        </Menu.Item>
      )}
      <Menu.Item component={Link} href={hrefOf('/changes', { recordId: member.id })}>
        Changes to this user
      </Menu.Item>
    </RowMenu>
  );
}
