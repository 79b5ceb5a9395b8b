import { Group } from '@mantine/core';
import type { IdleAsset } from '@tracking/domain/schemas/kpis';
import type { ReactNode } from 'react';
import { codeOf, nameOf } from '../../ui/asset-cells.tsx';
import { CompanyTime } from '../../ui/company-time.tsx';
import type { Column, TableLayout } from '../../ui/data-table.tsx';
import { NonWorkingTag } from '../../ui/light.tsx';
import { Money } from '../../ui/money.tsx';
import { Muted } from '../../ui/muted.tsx';
import { assetPath, locationPath } from '../../ui/paths.ts';
import { QuietLink } from '../../ui/record-links.tsx';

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
      { header: 'Name', cell: conditionAndNameOf },
      { header: 'Assigned to', width: '24%', cell: storageOf },
      { header: 'Idle since', width: 128, cell: sinceOf },
      ...figures,
    ],
    narrowColumns: [{ header: 'Asset', cell: summaryOf }, ...figures],
  };
}

function conditionAndNameOf(asset: IdleAsset): ReactNode {
  return (
    <Group gap="0 8px">
      {!asset.working && <NonWorkingTag />}
      {nameOf(asset)}
    </Group>
  );
}

function summaryOf(asset: IdleAsset): ReactNode {
  return (
    <>
      {conditionAndNameOf(asset)}
      <Muted>{storageOf(asset)}</Muted>
      {codeOf(asset)}
    </>
  );
}

function storageOf({ locationId, locationName }: IdleAsset): ReactNode {
  return <QuietLink href={locationPath(locationId)}>{locationName}</QuietLink>;
}

function sinceOf({ idleSince }: IdleAsset): ReactNode {
  return (
    <Muted>
      <CompanyTime instant={idleSince} dateOnly />
    </Muted>
  );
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
