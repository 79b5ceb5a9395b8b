import { describeDeletion } from '@tracking/domain/delete-reasons';
import { ASSET_FIELDS, fieldNames } from '@tracking/domain/record-fields';
import type { AssetQuery, AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { IdleAsset, IdleQuery } from '@tracking/domain/schemas/kpis';
import { listAssetIds } from '../../assets/list-assets.ts';
import { readAssets } from '../../assets/read-assets.ts';
import { listIdleAssets } from '../../reports/idle-assets.ts';
import { date, money, number, text, time, type Column } from '../columns.ts';
import { rowsAtOnce, rowsByIds } from '../rows.ts';
import type { ExportContext, Table } from '../table.ts';
import { CODE_AND_NAME, fieldColumn, LIGHT, ACCOUNT_AND_LOCATION } from './shared-columns.ts';

const ASSET: Column<AssetWithStatus>[] = [
  ...fieldNames(ASSET_FIELDS).flatMap<Column<AssetWithStatus>>((field) =>
    field === 'serial' ? [fieldColumn(field), ...ACCOUNT_AND_LOCATION] : fieldColumn(field),
  ),
  time('Last seen', (asset) => asset.lastScannedAt),
];

const DELETION: Column<AssetWithStatus>[] = [
  time('Deleted', (asset) => asset.deletedAt),
  text('Reason', ({ deleteReason }) => deleteReason && describeDeletion(deleteReason)),
  date('Disposal date', (asset) => asset.disposedOn),
  money('Proceeds', (asset) => asset.proceedsCents),
  text('Deletion note', (asset) => asset.deleteNote),
];

const IDLE_ASSET: Column<IdleAsset>[] = [
  ...CODE_AND_NAME,
  fieldColumn('locationName'),
  fieldColumn('working'),
  time('Idle since', (asset) => asset.idleSince),
  number('Days idle', (asset) => asset.daysIdle),
  money('Value', (asset) => asset.costCents),
];

export async function assetTable(
  { db, member, limits }: ExportContext,
  query: AssetQuery,
): Promise<Table<AssetWithStatus>> {
  const allIds = await listAssetIds(db, member, limits, query);
  return {
    columns: [...ASSET, ...(query.deleted ? DELETION : LIGHT)],
    rows: rowsByIds(allIds, (ids) => readAssets(db, member, limits, ids)),
  };
}

export async function idleTable(
  { db, company, now }: ExportContext,
  query: IdleQuery,
): Promise<Table<IdleAsset>> {
  const rows = await rowsAtOnce((page) => listIdleAssets(db, company, now, { ...query, ...page }));
  return { columns: IDLE_ASSET, rows };
}
