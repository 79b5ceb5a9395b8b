import { Stack, Text } from '@mantine/core';
import { authorOf, describeAction } from '@tracking/domain/change-words';
import type { LoggedChange, RecordType } from '@tracking/domain/schemas/history';
import type { ReactNode } from 'react';
import { CompanyTime } from '../../ui/company-time.tsx';
import type { TableLayout } from '../../ui/data-table.tsx';
import { Muted } from '../../ui/muted.tsx';
import { accountPath, assetPath, locationPath } from '../../ui/paths.ts';
import { QuietLink } from '../../ui/record-links.tsx';
import { ChangeLines } from './change-lines.tsx';

const PATH_OF: Record<RecordType, (id: string) => string> = {
  asset: assetPath,
  account: accountPath,
  location: locationPath,
  route: () => '/routes',
  category: () => '/settings?tab=categories',
  field: () => '/settings?tab=fields',
  member: () => '/users',
  company: () => '/settings',
};

export function changeTable({ showsRecord }: { showsRecord: boolean }): TableLayout<LoggedChange> {
  const whatOf = showsRecord ? recordOf : describeAction;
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

function recordOf(change: LoggedChange): ReactNode {
  const { recordType, recordId, names } = change;
  return (
    <>
      <Text inherit fw={500}>
        <QuietLink href={PATH_OF[recordType](recordId)}>{names[recordId] ?? 'Unknown'}</QuietLink>
      </Text>
      <Text size="xs" lh="inherit" c="dimmed">
        {describeAction(change)}
      </Text>
    </>
  );
}
