import { Stack, Text } from '@mantine/core';
import { authorOf, deedOf } from '@tracking/domain/change-deeds';
import type { LoggedChange, RecordType } from '@tracking/domain/schemas/history';
import type { ReactNode } from 'react';
import type { TableLayout } from '../../ui/data-table.tsx';
import { Muted } from '../../ui/muted.tsx';
import { accountPath, assetPath, locationPath } from '../../ui/paths.ts';
import { QuietLink } from '../../ui/record-links.tsx';
import { ChangeLines } from './change-lines.tsx';
import { CompanyTime } from './company-time.tsx';

const PATH_OF: Record<RecordType, (id: string) => string> = {
  asset: assetPath,
  account: accountPath,
  location: locationPath,
  member: () => '/users',
  company: () => '/settings',
};

export function changeTable({ showsRecord }: { showsRecord: boolean }): TableLayout<LoggedChange> {
  const whatOf = showsRecord ? recordOf : deedOf;
  return {
    label: 'Changes',
    columns: [
      { header: 'When', width: 176, cell: timeOf },
      { header: 'Who', width: '14%', cell: authorOf },
      { header: 'What', width: showsRecord ? '26%' : 150, cell: whatOf },
      { header: 'Details', cell: (change) => <ChangeLines change={change} /> },
    ],
    narrowColumns: [
      {
        header: 'Change',
        cell: (change) => (
          <Stack gap={2}>
            <div>{whatOf(change)}</div>
            <ChangeLines change={change} />
            <Muted>
              {authorOf(change)} · {timeOf(change)}
            </Muted>
          </Stack>
        ),
      },
    ],
  };
}

function timeOf({ changedAt }: LoggedChange): ReactNode {
  return <CompanyTime instant={changedAt} />;
}

function authorOf({ memberName }: LoggedChange): string {
  return memberName ?? 'Server operator';
}

function deedOf({ action, recordType, recordId, memberId, fields }: LoggedChange): string {
  if (memberId === recordId && fields.name?.from === null) return 'Accepted invite';
  if (fields.inviteLink) return 'Renewed invite';
  if (fields.password) return 'Set new password';
  if (fields.dismissedTag) return 'Dismissed unknown tag';
  if (fields.issuedCodes) return 'Made new codes for labels';
  if (action === 'edited' && (fields.locationId || fields.movedTo)) return 'Moved asset';
  if (action === 'created' && recordType === 'member') return 'Invited user';
  if (action === 'created' && recordType === 'company') return 'Created company';
  return `${VERBS[action]} ${RECORDS[recordType].noun}`;
}

function recordOf(change: LoggedChange): ReactNode {
  const { recordType, recordId, names } = change;
  return (
    <>
      <Text inherit fw={500}>
        <QuietLink href={PATH_OF[recordType](recordId)}>{names[recordId] ?? 'Unknown'}</QuietLink>
      </Text>
      <Text size="xs" lh="inherit" c="dimmed">
        {deedOf(change)}
      </Text>
    </>
  );
}
