import { Stack } from '@mantine/core';
import type { Leftover, UndoPreview } from '@tracking/domain/schemas/import-undo';
import type { ReactNode } from 'react';
import { DataTable, type Column } from '../../../ui/data-table.tsx';
import { Muted } from '../../../ui/muted.tsx';
import { accountPath, assetPath, locationPath } from '../../../ui/paths.ts';
import { QuietLink } from '../../../ui/record-links.tsx';
import { describeReason } from './undo-words.ts';

const PATH_OF: Record<Leftover['recordType'], (id: string) => string> = {
  asset: assetPath,
  account: accountPath,
  location: locationPath,
  category: () => '/settings?tab=categories',
};

const COLUMNS: Column<Leftover>[] = [
  {
    header: 'What stays',
    cell: ({ recordType, recordId, name, fieldLabel }) => (
      <Stack gap={0}>
        <QuietLink href={PATH_OF[recordType](recordId)}>{name}</QuietLink>
        <Muted>{fieldLabel ?? `The whole ${recordType}`}</Muted>
      </Stack>
    ),
  },
  { header: 'Why', cell: describeReason },
];

/** The records that an undo keeps, and the fields that it leaves. */
export function LeftoverTable({ preview }: { preview: UndoPreview }): ReactNode {
  const { leftovers, keptRecordCount, leftFieldCount } = preview;
  const rows = leftovers.map((row) => ({ ...row, id: `${row.recordId} ${row.field}` }));
  const unlistedCount = keptRecordCount + leftFieldCount - rows.length;

  return (
    <>
      <DataTable label="What stays" columns={COLUMNS} narrowColumns={COLUMNS} rows={rows} />
      {unlistedCount > 0 && <Muted>And {unlistedCount.toLocaleString()} more.</Muted>}
    </>
  );
}
