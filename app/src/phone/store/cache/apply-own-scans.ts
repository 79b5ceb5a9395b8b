import type { CapturedScan } from '@tracking/domain/captured-scan';
import { NEAR_ANOTHER_PIN_M } from '@tracking/domain/pins';
import type { Asset } from '@tracking/domain/schemas/asset';
import type { Location } from '@tracking/domain/schemas/location';
import { listOf, rawSql, sql, type Sql, type Statement } from '../../device/sql.ts';
import { predictChanges } from './predict-changes.ts';
import { hasIdOrCodeOf } from './read-assets.ts';
import { METERS_PER_DEGREE } from './read-locations.ts';

type Table = 'assets' | 'locations';

/**
 * Makes the cache show the server's records with exactly these scans on top. It starts from the
 * server's records every time, so a scan that is left out is undone, and a missed run does no harm.
 */
export async function applyOwnScans(db: Sql, scans: CapturedScan[]): Promise<void> {
  const assets = await readServerRecords<Asset>(db, 'assets', hasIdOrCodeOf(scans));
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
  await db.write([
    ...replaceLocalRecords('assets', changed.assets),
    ...replaceLocalRecords('locations', changed.locations),
  ]);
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

async function readServerRecords<T>(db: Sql, table: Table, condition: Statement): Promise<T[]> {
  const rows = await db.read<{ json: string }>(
    sql`select server_record as json from ${rawSql(table)} where ${condition}`,
  );
  return rows.map((row) => JSON.parse(row.json) as T);
}

/** Touches only the rows that differ, as a day offline can leave hundreds that do not. */
function replaceLocalRecords(table: Table, records: { id: string }[]): Statement[] {
  const byId = JSON.stringify(Object.fromEntries(records.map((record) => [record.id, record])));
  const name = rawSql(table);
  return [
    sql`update ${name} set local_record = null
        where local_record is not null and id not in (select key from json_each(${byId}))`,
    sql`update ${name} set local_record = changed.value from json_each(${byId}) as changed
        where ${name}.id = changed.key and local_record is not changed.value`,
  ];
}
