import { Stack } from '@mantine/core';
import { describeDeletion } from '@tracking/domain/delete-reasons';
import { can } from '@tracking/domain/permissions';
import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { Grants } from '@tracking/domain/schemas/member';
import type { ReactNode } from 'react';
import { codeOf, nameOf } from '../../ui/asset-cells.tsx';
import type { Column, TableLayout } from '../../ui/data-table.tsx';
import { Light } from '../../ui/light.tsx';
import { Money } from '../../ui/money.tsx';
import { Muted } from '../../ui/muted.tsx';
import { PlaceLinks } from '../../ui/record-links.tsx';
import { Tag } from '../../ui/tag.tsx';
import { TimeAgo } from '../../ui/time-ago.tsx';

const LIGHT: Column<AssetWithStatus> = {
  header: 'Light',
  sort: 'light',
  width: 176,
  cell: lightOf,
};
const DELETION: Column<AssetWithStatus> = { header: 'Why deleted', width: 176, cell: lightOf };

const COLUMNS: Column<AssetWithStatus>[] = [
  { header: 'Code', sort: 'code', width: '10%', cell: codeOf },
  { header: 'Name', sort: 'name', cell: nameOf },
  { header: 'Category', sort: 'category', width: '11%', cell: categoryOf },
  { header: 'Assigned to', cell: (asset) => <PlaceLinks place={asset} /> },
  { header: 'Last seen', sort: 'lastSeen', width: 104, cell: lastSeenOf },
];

const COST: Column<AssetWithStatus> = {
  header: 'Cost',
  sort: 'cost',
  width: 104,
  isFigure: true,
  cell: costOf,
};

const NARROW_COLUMNS: Column<AssetWithStatus>[] = [
  {
    header: 'Asset',
    sort: 'name',
    cell: (asset) => (
      <Stack gap={2}>
        {nameOf(asset)}
        <div>
          <PlaceLinks place={asset} />
        </div>
        {codeOf(asset)}
      </Stack>
    ),
  },
  {
    header: 'Light and last seen',
    sort: 'lastSeen',
    width: 164,
    isFigure: true,
    cell: (asset) => (
      <Stack gap={2} align="flex-end">
        {lightOf(asset)}
        {asset.lastScannedAt && lastSeenOf(asset)}
        {asset.costCents === null ? <Muted>Cost unknown</Muted> : costOf(asset)}
      </Stack>
    ),
  },
];

export function assetTableFor(
  member: Grants,
  { areDeleted }: { areDeleted: boolean },
): TableLayout<AssetWithStatus> {
  const columns = [areDeleted ? DELETION : LIGHT, ...COLUMNS];
  return {
    label: 'Assets',
    columns: can(member, 'seeCost') ? [...columns, COST] : columns,
    narrowColumns: NARROW_COLUMNS,
    defaultSort: 'code',
  };
}

/** No one scans a deleted asset, so its light would mean nothing. */
function lightOf(asset: AssetWithStatus): ReactNode {
  if (asset.deleteReason === null) return <Light asset={asset} />;
  return <Tag>{describeDeletion(asset.deleteReason)}</Tag>;
}

function categoryOf({ category }: AssetWithStatus): ReactNode {
  return <Muted>{category}</Muted>;
}

function lastSeenOf({ lastScannedAt }: AssetWithStatus): ReactNode {
  return <Muted>{lastScannedAt ? <TimeAgo instant={lastScannedAt} /> : 'Never'}</Muted>;
}

function costOf({ costCents }: AssetWithStatus): ReactNode {
  return costCents !== undefined && <Money cents={costCents} />;
}
