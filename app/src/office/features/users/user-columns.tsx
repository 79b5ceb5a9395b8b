import { Stack, Text, VisuallyHidden } from '@mantine/core';
import { GRANTS, includedIn, STANDING_NAMES } from '@tracking/domain/member-words';
import type { ListedMember, MailStatus } from '@tracking/domain/schemas/member';
import type { ReactNode } from 'react';
import { CompanyTime } from '../../ui/company-time.tsx';
import type { Column, TableLayout } from '../../ui/data-table.tsx';
import { Muted } from '../../ui/muted.tsx';
import { Tag } from '../../ui/tag.tsx';
import { TimeAgo } from '../../ui/time-ago.tsx';
import { MemberActions, type ChosenAction } from './member-actions.tsx';
import { roleOf } from './roles.ts';

const STANDINGS: Record<ListedMember['standing'], ReactNode> = {
  active: <Muted>{STANDING_NAMES.active}</Muted>,
  deactivated: <Tag>{STANDING_NAMES.deactivated}</Tag>,
  invited: <Tag>{STANDING_NAMES.invited}</Tag>,
  inviteExpired: <Tag status="yellow">{STANDING_NAMES.inviteExpired}</Tag>,
  inviteCancelled: <Tag>{STANDING_NAMES.inviteCancelled}</Tag>,
};

const INVITES: Record<MailStatus, ReactNode> = {
  waiting: <Tag status="yellow">Mail waiting</Tag>,
  sent: <Tag>Invite sent</Tag>,
  refused: <Tag status="red">Mail refused</Tag>,
};

export function userTable(onChoose: (chosen: ChosenAction) => void): TableLayout<ListedMember> {
  const actions: Column<ListedMember> = {
    header: 'Actions',
    headerContent: <VisuallyHidden>Actions</VisuallyHidden>,
    width: 44,
    cell: (member) => <MemberActions member={member} onChoose={onChoose} />,
  };

  return {
    label: 'Users',
    columns: [
      { header: 'User', cell: nameOf },
      { header: 'Role', cell: roleAndGrantsOf },
      { header: 'Status', width: 288, cell: standingOf },
      { header: 'Last scan', width: 128, cell: (member) => <Muted>{lastScanOf(member)}</Muted> },
      actions,
    ],
    narrowColumns: [{ header: 'User', cell: allFactsOf }, actions],
  };
}

function allFactsOf(member: ListedMember): ReactNode {
  return (
    <Stack gap="xs">
      {nameOf(member)}
      {roleAndGrantsOf(member)}
      {member.standing !== 'active' && standingOf(member)}
      {member.authUserId !== null && <Muted>Last scan: {lastScanOf(member)}</Muted>}
    </Stack>
  );
}

function nameOf({ name, email }: ListedMember): ReactNode {
  return (
    <div>
      <Text inherit fw={500}>
        {name ?? email}
      </Text>
      {name !== null && <Muted>{email}</Muted>}
    </div>
  );
}

function roleAndGrantsOf(member: ListedMember): ReactNode {
  const granted = GRANTS.filter(({ grant }) => member[grant] && !includedIn(member, grant));
  return (
    <div>
      <div>{roleOf(member).name}</div>
      {member.role !== 'admin' && <Muted>{granted.map(({ label }) => label).join(' · ')}</Muted>}
    </div>
  );
}

function standingOf(member: ListedMember): ReactNode {
  const { standing, inviteExpiresAt, inviteMailStatus, inviteMailProblem } = member;
  const tag =
    standing === 'invited' && inviteMailStatus !== null
      ? INVITES[inviteMailStatus]
      : STANDINGS[standing];
  if (standing === 'invited' && inviteMailProblem !== null) {
    return (
      <div>
        <div>{tag}</div>
        <Muted>{inviteMailProblem}</Muted>
      </div>
    );
  }

  return (
    <div>
      {tag}{' '}
      {inviteExpiresAt !== null && (
        <Muted>
          {standing === 'invited' ? (
            <>
              until <CompanyTime instant={inviteExpiresAt} />
            </>
          ) : (
            <TimeAgo instant={inviteExpiresAt} />
          )}
        </Muted>
      )}
    </div>
  );
}

function lastScanOf({ lastScannedAt }: ListedMember): ReactNode {
  return lastScannedAt === null ? 'Never' : <TimeAgo instant={lastScannedAt} />;
}
