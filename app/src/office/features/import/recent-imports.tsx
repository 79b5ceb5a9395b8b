import { Anchor, Text, Title } from '@mantine/core';
import type { Import } from '@tracking/domain/schemas/import';
import { countOf } from '@tracking/domain/text';
import type { ReactNode } from 'react';
import { usePagedList } from '../../store/use-paged-list.ts';
import type { Column } from '../../ui/data-table.tsx';
import { Link } from '../../ui/link.tsx';
import { PagedTable } from '../../ui/paged-table.tsx';
import { Tag } from '../../ui/tag.tsx';
import { TimeAgo } from '../../ui/time-ago.tsx';
import { KINDS } from './kinds.ts';
import { countsOf } from './upload-facts.ts';

const STATE_TAGS: Record<Import['state'], ReactNode> = {
  preview: <Tag>Not imported yet</Tag>,
  running: <Tag status="yellow">Importing</Tag>,
  done: <Tag status="green">Imported</Tag>,
  failed: <Tag status="red">Stopped</Tag>,
  undoing: <Tag status="yellow">Undoing</Tag>,
  undoFailed: <Tag status="red">Partly undone</Tag>,
  undone: <Tag>Undone</Tag>,
};

const FILE: Column<Import> = {
  header: 'File',
  cell: ({ id, fileName }) => (
    <Anchor component={Link} href={`/import/${id}`} inherit>
      {fileName}
    </Anchor>
  ),
};
const STATE: Column<Import> = {
  header: 'State',
  width: 130,
  cell: ({ state }) => STATE_TAGS[state],
};

const COLUMNS: Column<Import>[] = [
  FILE,
  { header: 'List of', width: 100, cell: ({ kind }) => KINDS[kind].label },
  { header: 'Rows', width: 220, cell: describeRows },
  STATE,
  { header: 'Uploaded', width: 130, cell: ({ createdAt }) => <TimeAgo instant={createdAt} /> },
];

export function RecentImports(): ReactNode {
  const list = usePagedList('/import', {});

  return (
    <>
      <Title order={2} mt="xl">
        Recent imports
      </Title>
      <PagedTable
        label="Recent imports"
        columns={COLUMNS}
        narrowColumns={[FILE, STATE]}
        list={list}
        empty={
          <Text size="sm" c="dimmed">
            None yet. A file that you upload is listed here, so that you can come back to it, or
            undo it.
          </Text>
        }
      />
    </>
  );
}

function describeRows(upload: Import): string {
  const { rejectedRows } = upload;
  const all = countOf(countsOf(upload).all, 'row');
  return rejectedRows === 0 ? all : `${all}, ${rejectedRows.toLocaleString()} rejected`;
}
