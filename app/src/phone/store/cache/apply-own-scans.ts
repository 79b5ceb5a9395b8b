import { NEAR_ANOTHER_PIN_M } from '@tracking/domain/pins';
import type { Asset } from '@tracking/domain/schemas/asset';
import type { Location } from '@tracking/domain/schemas/location';
import type { NewScan } from '@tracking/domain/schemas/scan';
import type { Sql, SqlValue, Statement } from '../../device/sql.ts';
import { foldScans } from './fold-scans.ts';
import { SCANNED_ASSETS, scannedAssetsParams } from './match-scans.ts';
import { METERS_PER_DEGREE } from './read-locations.ts';

type Table = 'assets' | 'locations';

/**
 * Makes the cache show the server's records with exactly these scans on top. It starts from the
 * server's records every time, so a scan that is left out is undone, and a missed run does no harm.
 */
export async function applyOwnScans(db: Sql, scans: NewScan[]): Promise<void> {
  const assets = await readServerRecords<Asset>(
    db,
    'assets',
    SCANNED_ASSETS,
    scannedAssetsParams(scans),
  );
  const locationIds = [...assets, ...scans].flatMap(({ locationId }) => locationId ?? []);
  const locations = await readServerRecords<Location>(
    db,
    'locations',
    'id in (select value from json_each(?))',
    [JSON.stringify(locationIds)],
  );

  const lacksPin = locations.some(({ lat, isVehicle }) => lat === null && !isVehicle);
  const neighbours = lacksPin ? await readLocationsNear(db, scans) : [];

  const changed = foldScans({ assets, locations: [...locations, ...neighbours] }, scans);
  await db.write([
    ...replaceLocalRecords('assets', changed.assets),
    ...replaceLocalRecords('locations', changed.locations),
  ]);
}

/** Those in each scan's band of latitude, which are all whose pin could be near it. */
async function readLocationsNear(db: Sql, scans: NewScan[]): Promise<Location[]> {
  const latitudes = scans.flatMap(({ lat }) => lat ?? []);
  return readServerRecords(
    db,
    'locations',
    `id in (
       select near.id from json_each(?1) as scan
       join locations as near on near.lat between scan.value - ?2 and scan.value + ?2
     )`,
    [JSON.stringify(latitudes), NEAR_ANOTHER_PIN_M / METERS_PER_DEGREE],
  );
}

async function readServerRecords<T>(
  db: Sql,
  table: Table,
  condition: string,
  params: SqlValue[],
): Promise<T[]> {
  const sql = `select server_record as json from ${table} where ${condition}`;
  const rows = await db.read<{ json: string }>(sql, params);
  return rows.map((row) => JSON.parse(row.json) as T);
}

/** Touches only the rows that differ, as a day offline can leave hundreds that do not. */
function replaceLocalRecords(table: Table, records: { id: string }[]): Statement[] {
  const byId = JSON.stringify(Object.fromEntries(records.map((record) => [record.id, record])));
  return [
    [
      `update ${table} set local_record = null
       where local_record is not null and id not in (select key from json_each(?))`,
      [byId],
    ],
    [
      `update ${table} set local_record = changed.value from json_each(?) as changed
       where ${table}.id = changed.key and local_record is not changed.value`,
      [byId],
    ],
  ];
}
