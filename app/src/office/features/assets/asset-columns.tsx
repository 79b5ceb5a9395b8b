import { Group, Stack, Text } from '@mantine/core';
import { can } from '@tracking/domain/permissions';
import type { LitAsset } from '@tracking/domain/schemas/asset';
import type { Grants } from '@tracking/domain/schemas/member';
import Wrench from 'lucide-react/icons/wrench';
import type { ReactNode } from 'react';
import type { Column, TableLayout } from '../../ui/data-table.tsx';
import { Light } from '../../ui/light.tsx';
import { Money } from '../../ui/money.tsx';
import { Muted } from '../../ui/muted.tsx';
import { Tag } from '../../ui/tag.tsx';
import { TimeAgo } from '../../ui/time-ago.tsx';

const COLUMNS: Column<LitAsset>[] = [
  { header: 'Light', width: 180, cell: (asset) => <Light asset={asset} /> },
  { header: 'Code', width: '11%', cell: codeOf },
  { header: 'Name', cell: nameOf },
  { header: 'Category', width: '12%', cell: (asset) => <Muted>{asset.category}</Muted> },
  { header: 'Assigned to', cell: assignmentOf },
  { header: 'Last seen', width: 104, cell: lastSeenOf },
];

const COST: Column<LitAsset> = { header: 'Cost', width: 104, isFigure: true, cell: costOf };

const NARROW_COLUMNS: Column<LitAsset>[] = [
  {
    header: 'Asset',
    cell: (asset) => (
      <Stack gap={2}>
        {nameOf(asset)}
        <div>{assignmentOf(asset)}</div>
        {codeOf(asset)}
      </Stack>
    ),
  },
  {
    header: 'Light and last seen',
    width: 164,
    isFigure: true,
    cell: (asset) => (
      <Stack gap={2} align="flex-end">
        <Light asset={asset} />
        {asset.lastScannedAt && lastSeenOf(asset)}
        {asset.costCents === null ? <Muted>Cost unknown</Muted> : costOf(asset)}
      </Stack>
    ),
  },
];

export function assetTableFor(member: Grants): TableLayout<LitAsset> {
  return {
    label: 'Assets',
    columns: can(member, 'seeCost') ? [...COLUMNS, COST] : COLUMNS,
    narrowColumns: NARROW_COLUMNS,
  };
}

function codeOf({ code }: LitAsset): ReactNode {
  return (
    <Text ff="monospace" size="xs" lh="inherit" c="dimmed">
      {code}
    </Text>
  );
}

function nameOf({ name, working }: LitAsset): ReactNode {
  return (
    <Group gap="0 8px">
      <Text inherit fw={500} miw={0}>
        {name}
      </Text>
      {!working && (
        <Tag>
          <Wrench size={12} />
          Non-working
        </Tag>
      )}
    </Group>
  );
}

function assignmentOf({ accountName, locationName }: LitAsset): ReactNode {
  return (
    <>
      {accountName ?? 'Storage'} <Muted>· {locationName}</Muted>
    </>
  );
}

function lastSeenOf({ lastScannedAt }: LitAsset): ReactNode {
  return <Muted>{lastScannedAt ? <TimeAgo instant={lastScannedAt} /> : 'Never'}</Muted>;
}

function costOf({ costCents }: LitAsset): ReactNode {
  return costCents !== undefined && <Money cents={costCents} />;
}
