import { Group, Stack } from '@mantine/core';
import { describeDeletion } from '@tracking/domain/delete-reasons';
import { can } from '@tracking/domain/permissions';
import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { Category } from '@tracking/domain/schemas/category';
import type { ExtraField } from '@tracking/domain/schemas/extra-field';
import type { Grants } from '@tracking/domain/schemas/member';
import type { ReactNode } from 'react';
import { codeOf, nameOf } from '../../ui/asset-cells.tsx';
import cellClasses from '../../ui/cells.module.css';
import type { Column, TableLayout } from '../../ui/data-table.tsx';
import { Light } from '../../ui/light.tsx';
import { Money } from '../../ui/money.tsx';
import { Muted } from '../../ui/muted.tsx';
import { PlaceLinks } from '../../ui/record-links.tsx';
import { Tag } from '../../ui/tag.tsx';
import { TimeAgo } from '../../ui/time-ago.tsx';
import { AssetPicture } from '../attachments/asset-picture.tsx';
import { fieldColumnsFor, type OptionalColumn } from './field-columns.tsx';

type AssetColumn = Column<AssetWithStatus>;

/** What a column with no width of its own needs. */
const LEAST_WIDTH = 200;

const LIGHT: AssetColumn = { header: 'Light', sort: 'light', width: 176, cell: lightOf };
const DELETION: AssetColumn = { header: 'Why deleted', width: 176, cell: lightOf };
const CODE: AssetColumn = { header: 'Code', sort: 'code', width: 112, cell: codeOf };

const USUAL_COLUMNS: OptionalColumn[] = [
  { id: 'category', header: 'Category', sort: 'category', width: 120, cell: categoryOf },
  { id: 'place', header: 'Assigned to', cell: placeOf },
  { id: 'lastSeen', header: 'Last seen', sort: 'lastSeen', width: 104, cell: lastSeenOf },
  { id: 'costCents', header: 'Cost', sort: 'cost', width: 104, isFigure: true, cell: costOf },
];

export const USUAL_COLUMN_IDS = USUAL_COLUMNS.map(({ id }) => id);

/** The light, the code and the name are always shown, so they are not among these. */
export function optionalColumnsFor(member: Grants, extraFields: ExtraField[]): OptionalColumn[] {
  const usual = USUAL_COLUMNS.filter(({ id }) => id !== 'costCents' || can(member, 'seeCost'));
  const haveColumns = ['code', 'name', ...USUAL_COLUMN_IDS];
  const others = fieldColumnsFor(member, extraFields).filter(({ id }) => !haveColumns.includes(id));
  return [...usual, ...others];
}

interface AssetTableOptions {
  areDeleted: boolean;
  categories: Category[] | undefined;
  /** Of assets that are sorted by location. */
  groups: TableLayout<AssetWithStatus>['groups'];
}

export function assetTableOf(
  shown: OptionalColumn[],
  { areDeleted, categories, groups }: AssetTableOptions,
): TableLayout<AssetWithStatus> {
  const name: AssetColumn = {
    header: 'Name',
    sort: 'name',
    cell: (asset) => pictureAndNameOf(asset, categories),
  };
  const columns = [areDeleted ? DELETION : LIGHT, CODE, name, ...shown];
  const widths = columns.map(({ width = LEAST_WIDTH }) => Number(width));
  const mayOverflow = shown.length > USUAL_COLUMNS.length;
  return {
    label: 'Assets',
    columns,
    narrowColumns: narrowColumnsOf(name, shown),
    groups,
    defaultSort: groups ? 'location' : 'code',
    minWidth: mayOverflow ? widths.reduce((sum, width) => sum + width) : undefined,
  };
}

function narrowColumnsOf(name: AssetColumn, shown: OptionalColumn[]): AssetColumn[] {
  const shows = (id: string): boolean => shown.some((column) => column.id === id);
  const added = shown.filter(({ id }) => !USUAL_COLUMN_IDS.includes(id));
  return [
    {
      header: 'Asset',
      sort: 'name',
      cell: (asset) => (
        <Stack gap={2}>
          {name.cell(asset)}
          {shows('place') && <div>{placeOf(asset)}</div>}
          {codeOf(asset)}
          {added.map((column) => labeledCellOf(column, asset))}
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
          {shows('lastSeen') && asset.lastScannedAt && lastSeenOf(asset)}
          {shows('costCents') &&
            (asset.costCents === null ? <Muted>Cost unknown</Muted> : costOf(asset))}
        </Stack>
      ),
    },
  ];
}

function labeledCellOf({ id, header, cell }: OptionalColumn, asset: AssetWithStatus): ReactNode {
  const content = cell(asset);
  if (content === null) return null;
  return (
    <Group key={id} gap="0 4px">
      <Muted>{header}:</Muted>
      {content}
    </Group>
  );
}

/** No one scans a deleted asset, so its light would mean nothing. */
function lightOf(asset: AssetWithStatus): ReactNode {
  if (asset.deleteReason === null || asset.deletedAt === null) return <Light asset={asset} />;
  return (
    <Group gap="0 8px">
      <Tag>{describeDeletion(asset.deleteReason)}</Tag>
      <Muted>
        <TimeAgo instant={asset.deletedAt} />
      </Muted>
    </Group>
  );
}

function pictureAndNameOf(asset: AssetWithStatus, categories: Category[] | undefined): ReactNode {
  return (
    <div className={cellClasses.withPicture}>
      <AssetPicture asset={asset} categories={categories} size={28} />
      {nameOf(asset)}
    </div>
  );
}

function categoryOf({ category }: AssetWithStatus): ReactNode {
  return <Muted>{category}</Muted>;
}

function placeOf(asset: AssetWithStatus): ReactNode {
  return <PlaceLinks place={asset} />;
}

function lastSeenOf({ lastScannedAt }: AssetWithStatus): ReactNode {
  return <Muted>{lastScannedAt ? <TimeAgo instant={lastScannedAt} /> : 'Never'}</Muted>;
}

function costOf({ costCents }: AssetWithStatus): ReactNode {
  return costCents !== undefined && <Money cents={costCents} />;
}
