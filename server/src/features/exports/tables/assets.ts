import { describeDeletion } from '@tracking/domain/delete-reasons';
import { FIELD_LABELS } from '@tracking/domain/import/fields';
import { ASSET_FIELDS, fieldNames } from '@tracking/domain/record-fields';
import type { AssetQuery, AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { IdleAsset, IdleQuery } from '@tracking/domain/schemas/kpis';
import { dateIn, type CalendarDate } from '@tracking/domain/time';
import { listAssetIds } from '../../assets/list-assets.ts';
import { readAssets } from '../../assets/read-assets.ts';
import { readArrivalDates } from '../../history/arrival-dates.ts';
import { listIdleAssets } from '../../reports/idle-assets.ts';
import { money, number, text, time, type Column } from '../columns.ts';
import { rowsAtOnce, rowsByIds } from '../rows.ts';
import type { ExportContext, Table } from '../table.ts';
import { extraColumns, stampColumns } from './record-columns.ts';
import {
  CODE_AND_NAME,
  fieldColumn,
  lightColumns,
  ACCOUNT_AND_LOCATION,
} from './shared-columns.ts';

type ExportedAsset = AssetWithStatus & { lastServicedOn: CalendarDate | null };

const WHEREABOUTS: Column<ExportedAsset>[] = [...ACCOUNT_AND_LOCATION, fieldColumn('installedOn')];

const ASSET = fieldNames(ASSET_FIELDS).flatMap<Column<ExportedAsset>>((field) =>
  field === 'serial' ? [fieldColumn(field), ...WHEREABOUTS] : fieldColumn(field),
);

const DELETION: Column<AssetWithStatus>[] = [
  time('Deleted', (asset) => asset.deletedAt),
  text(
    FIELD_LABELS.deleteReason,
    ({ deleteReason }) => deleteReason && describeDeletion(deleteReason),
  ),
  fieldColumn('disposedOn'),
  fieldColumn('proceedsCents'),
  fieldColumn('deleteNote'),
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
  context: ExportContext,
  query: AssetQuery,
): Promise<Table<ExportedAsset>> {
  const { db, member, limits } = context;
  const allIds = await listAssetIds(db, member, limits, query);
  const columns: Column<ExportedAsset>[] = [
    ...ASSET,
    fieldColumn('lastServicedOn'),
    ...(await extraColumns(context, 'asset')),
    time('Last seen', (asset) => asset.lastScannedAt),
    ...(query.deleted ? DELETION : lightColumns(context.company.distanceUnit)),
    ...(await stampColumns(context, (row: ExportedAsset) => [row.accountName, row.locationName])),
  ];
  return { columns, rows: rowsByIds(allIds, (ids) => readExportedAssets(context, ids)) };
}

/** A row has only the asset's present location, so its install date is the day it came there. */
async function readExportedAssets(
  { db, member, company, limits }: ExportContext,
  ids: string[],
): Promise<ExportedAsset[]> {
  const assets = await readAssets(db, member, limits, ids);
  const arrivals = await readArrivalDates(db, company, ids);
  return assets.map((asset) => {
    const arrivedOn = arrivals.get(asset.id) ?? null;
    // A later edit of the other dates can contradict it, and an import would then reject the row.
    const isPossible =
      arrivedOn !== null &&
      arrivedOn >= (asset.purchaseDate ?? arrivedOn) &&
      arrivedOn <= (asset.disposedOn ?? arrivedOn);
    const { lastMaintainedAt } = asset;
    const lastServicedOn = lastMaintainedAt && dateIn(company.timeZone, lastMaintainedAt);
    return { ...asset, installedOn: isPossible ? arrivedOn : null, lastServicedOn };
  });
}

export async function idleTable(
  { db, company, now }: ExportContext,
  query: IdleQuery,
): Promise<Table<IdleAsset>> {
  const rows = await rowsAtOnce((page) => listIdleAssets(db, company, now, { ...query, ...page }));
  return { columns: IDLE_ASSET, rows };
}
