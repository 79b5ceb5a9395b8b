import { ActionIcon, Menu } from '@mantine/core';
import type { ListedMember } from '@tracking/domain/schemas/member';
import Ellipsis from 'lucide-react/icons/ellipsis';
import { useRef, type ComponentType, type ReactNode } from 'react';
import { hrefOf } from '../../store/use-address.ts';
import { useIdentity } from '../../store/use-identity.ts';
import { Link } from '../../ui/link.tsx';
import {
  CancelInviteDialog,
  DeactivateDialog,
  PermissionsDialog,
  ReactivateDialog,
} from './member-dialogs.tsx';
import { RenewInviteDialog } from './renew-invite-dialog.tsx';

interface MemberAction {
  label: string;
  offeredFor: ListedMember['standing'][];
  isOfferedForOneself?: true;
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
    isOfferedForOneself: true,
    Dialog: PermissionsDialog,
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
  const button = useRef<HTMLButtonElement>(null);
  const isOneself = useIdentity().member.id === member.id;
  const actions = ACTIONS.filter(
    (action) =>
      action.offeredFor.includes(member.standing) && (!isOneself || action.isOfferedForOneself),
  );

  function choose(action: MemberAction): void {
    // The dialog gives the focus back to where it was, and the menu's item will be gone by then.
    button.current?.focus();
    onChoose({ action, member });
  }

  return (
    <Menu
      position="bottom-end"
      width={200}
      shadow="md"
      withinPortal={false}
      withInitialFocusPlaceholder={false}
    >
      <Menu.Target>
        <ActionIcon
          ref={button}
          variant="subtle"
          color="var(--text-muted)"
          aria-label={`Actions for ${member.name ?? member.email}`}
        >
          <Ellipsis size={16} />
        </ActionIcon>
      </Menu.Target>
      <Menu.Dropdown>
        {actions.map((action) => (
          <Menu.Item key={action.label} onClick={() => choose(action)}>
            {action.label}
          </Menu.Item>
        ))}
        <Menu.Divider />
        {member.authUserId !== null && (
          <Menu.Item component={Link} href={hrefOf('/changes', { memberId: member.id })}>
            Changes by this user
          </Menu.Item>
        )}
        <Menu.Item component={Link} href={hrefOf('/changes', { recordId: member.id })}>
          Changes to this user
        </Menu.Item>
      </Menu.Dropdown>
    </Menu>
  );
}
