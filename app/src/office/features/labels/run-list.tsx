import { Stack, Text, Title, VisuallyHidden } from '@mantine/core';
import type { LabelRun } from '@tracking/domain/schemas/label';
import { countOf } from '@tracking/domain/text';
import type { ReactNode } from 'react';
import { usePagedList } from '../../store/use-paged-list.ts';
import type { Column } from '../../ui/data-table.tsx';
import { PagedTable } from '../../ui/paged-table.tsx';
import { TimeAgo } from '../../ui/time-ago.tsx';
import { codesOf, ReprintButton } from './reprint-button.tsx';

const REPRINT: Column<LabelRun> = {
  header: 'Actions',
  headerContent: <VisuallyHidden>Actions</VisuallyHidden>,
  width: 136,
  isFigure: true,
  cell: (run) => <ReprintButton run={run} />,
};

const COLUMNS: Column<LabelRun>[] = [
  { header: 'Codes', width: '36%', cell: codesOf },
  { header: 'Made', cell: (run) => <TimeAgo instant={run.issuedAt} /> },
  { header: 'By', cell: (run) => run.memberName },
  { header: 'Labels', width: 72, isFigure: true, cell: (run) => run.count.toLocaleString() },
  REPRINT,
];

const NARROW_COLUMNS: Column<LabelRun>[] = [
  {
    header: 'Codes',
    cell: (run) => (
      <>
        {codesOf(run)}
        <Text size="xs" c="dimmed">
          {countOf(run.count, 'label')} · <TimeAgo instant={run.issuedAt} /> · {run.memberName}
        </Text>
      </>
    ),
  },
  REPRINT,
];

export function RunList(): ReactNode {
  const list = usePagedList('/labels/runs', {});
  const page = list.query.data;
  const total = page?.nextCursor === null ? list.offset + page.items.length : undefined;

  return (
    <Stack gap="sm" mt="lg" maw={720}>
      <Title order={2}>Codes made so far</Title>
      <PagedTable
        label="Codes made so far"
        list={list}
        total={total}
        columns={COLUMNS}
        narrowColumns={NARROW_COLUMNS}
        empty={
          <Text c="dimmed">
            None yet. Each run is kept here, so that you can download it again after a paper jam.
          </Text>
        }
      />
    </Stack>
  );
}
