import { Group, Text } from '@mantine/core';
import type { IdleAsset } from '@tracking/domain/schemas/kpis';
import Wrench from 'lucide-react/icons/wrench';
import type { ReactNode } from 'react';
import { formatExactTime } from '../../../common/format-time.ts';
import type { Column, TableLayout } from '../../ui/data-table.tsx';
import { Money } from '../../ui/money.tsx';
import { Muted } from '../../ui/muted.tsx';
import { assetPath, locationPath } from '../../ui/paths.ts';
import { QuietLink } from '../../ui/record-links.tsx';
import { Tag } from '../../ui/tag.tsx';

export const IDLE_LIST_PATH = '/dashboard/idle';

export function idleTable({ isSortable }: { isSortable: boolean }): TableLayout<IdleAsset> {
  const figures: Column<IdleAsset>[] = [
    {
      header: 'Days idle',
      width: 88,
      isFigure: true,
      cell: daysOf,
      sort: isSortable ? 'days' : undefined,
    },
    {
      header: 'Value',
      width: 104,
      isFigure: true,
      cell: valueOf,
      sort: isSortable ? 'value' : undefined,
    },
  ];
  return {
    label: 'Idle assets',
    defaultSort: '-value',
    columns: [
      { header: 'Code', width: '12%', cell: codeOf },
      { header: 'Name', cell: nameOf },
      { header: 'Assigned to', width: '24%', cell: storageOf },
      {
        header: 'Idle since',
        width: 180,
        cell: ({ idleSince }) => <Muted>{formatExactTime(idleSince)}</Muted>,
      },
      ...figures,
    ],
    narrowColumns: [{ header: 'Asset', cell: summaryOf }, ...figures],
  };
}

function summaryOf(asset: IdleAsset): ReactNode {
  return (
    <>
      {nameOf(asset)}
      <Muted>{storageOf(asset)}</Muted>
      {codeOf(asset)}
    </>
  );
}

function codeOf({ code }: IdleAsset): ReactNode {
  return (
    <Text ff="monospace" size="xs" lh="inherit" c="dimmed">
      {code}
    </Text>
  );
}

function nameOf({ id, name, working }: IdleAsset): ReactNode {
  return (
    <Group gap="0 8px">
      <Text inherit fw={500} miw={0}>
        <QuietLink href={assetPath(id)}>{name}</QuietLink>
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

function storageOf({ locationId, locationName }: IdleAsset): ReactNode {
  return <QuietLink href={locationPath(locationId)}>{locationName}</QuietLink>;
}

function daysOf({ id, daysIdle }: IdleAsset): ReactNode {
  return <QuietLink href={assetPath(id)}>{daysIdle.toLocaleString()}</QuietLink>;
}

function valueOf({ id, costCents }: IdleAsset): ReactNode {
  return (
    <QuietLink href={assetPath(id)}>
      <Money cents={costCents} />
    </QuietLink>
  );
}
