import type { CapturedScan } from '@tracking/domain/captured-scan';
import { NEAR_ANOTHER_PIN_M } from '@tracking/domain/pins';
import type { Asset } from '@tracking/domain/schemas/asset';
import type { Location } from '@tracking/domain/schemas/location';
import type { NewServiceRecord } from '@tracking/domain/schemas/service';
import { applyServiceRecord } from '@tracking/domain/service';
import { listOf, rawSql, sql, type Sql, type Statement } from '../../device/sql.ts';
import { predictChanges } from './predict-changes.ts';
import { hasIdOrCodeOf } from './read-assets.ts';
import { METERS_PER_DEGREE } from './read-locations.ts';

type Table = 'assets' | 'locations' | 'tasks';

/** What the member has done that the server's records on this phone do not show yet. */
interface OwnWork {
  /** Oldest first. */
  scans: CapturedScan[];
  serviceRecords: NewServiceRecord[];
  memberName: string;
}

/**
 * Makes the cache show the server's records with exactly this work on top. It starts from the
 * server's records every time, so work that is left out is undone, and a missed run does no harm.
 */
export async function applyOwnWork(db: Sql, work: OwnWork): Promise<void> {
  const { scans, serviceRecords } = work;
  const servicedIds = serviceRecords.map(({ assetId }) => assetId);
  const assets = await readServerRecords<Asset>(
    db,
    'assets',
    sql`${hasIdOrCodeOf(scans)} or id in ${listOf(servicedIds)}`,
  );
  const locationIds = [
    ...assets.map((asset) => asset.locationId),
    ...scans.flatMap((scan) => [scan.movedToLocationId, scan.visitedLocationId]),
  ];
  const locations = await readServerRecords<Location>(
    db,
    'locations',
    sql`id in ${listOf(locationIds)}`,
  );

  const isPinMissing = locations.some(({ lat, isVehicle }) => lat === null && !isVehicle);
  const neighbours = isPinMissing ? await readLocationsNear(db, scans) : [];

  const changed = predictChanges({ assets, locations: [...locations, ...neighbours] }, scans);
  const scanned = new Map(changed.assets.map((asset) => [asset.id, asset]));
  const changedAssets = assets
    .filter(({ id }) => scanned.has(id) || servicedIds.includes(id))
    .map((asset) => withService(scanned.get(asset.id) ?? asset, serviceRecords))
    .map((asset) => withFault(asset, work));

  await db.write([
    ...replaceLocalRecords('assets', changedAssets),
    ...replaceLocalRecords('locations', changed.locations),
  ]);
}

function withService(asset: Asset, records: NewServiceRecord[]): Asset {
  return records.filter(({ assetId }) => assetId === asset.id).reduce(applyServiceRecord, asset);
}

function withFault(asset: Asset, { scans, memberName }: OwnWork): Asset {
  if (asset.working) return { ...asset, fault: null };
  const report = scans.find(({ id }) => id === asset.workingSetByScanId);
  if (report === undefined) return asset;
  // The photos of the member's own report are read from the outbox.
  return { ...asset, fault: { reportedBy: memberName, note: report.note, photoIds: [] } };
}

/** The locations at about the latitude of any scan. That includes every pin that is near one. */
async function readLocationsNear(db: Sql, scans: CapturedScan[]): Promise<Location[]> {
  const latitudes = scans.flatMap(({ lat }) => lat ?? []);
  const degrees = NEAR_ANOTHER_PIN_M / METERS_PER_DEGREE;
  return readServerRecords(
    db,
    'locations',
    sql`id in (
      select near.id from json_each(${JSON.stringify(latitudes)}) as scan
      join locations as near on near.lat between scan.value - ${degrees} and scan.value + ${degrees}
    )`,
  );
}

export async function readServerRecords<T>(
  db: Sql,
  table: Table,
  condition: Statement,
): Promise<T[]> {
  const rows = await db.read<{ json: string }>(
    sql`select server_record as json from ${rawSql(table)} where ${condition}`,
  );
  return rows.map((row) => JSON.parse(row.json) as T);
}

/** Touches only the rows that differ, as a day offline can leave hundreds that do not. */
export function replaceLocalRecords(table: Table, records: { id: string }[]): Statement[] {
  const byId = JSON.stringify(Object.fromEntries(records.map((record) => [record.id, record])));
  const name = rawSql(table);
  return [
    sql`update ${name} set local_record = null
        where local_record is not null and id not in (select key from json_each(${byId}))`,
    sql`update ${name} set local_record = changed.value from json_each(${byId}) as changed
        where ${name}.id = changed.key and local_record is not changed.value`,
  ];
}
