import { EARTH_RADIUS_M, pointOf } from '@tracking/domain/distance';
import type { Scan } from '@tracking/domain/schemas/scan';
import { seenAt, type LocatedScan } from '@tracking/domain/seen-at';
import { sql } from 'kysely';
import { anyOf } from '../../db/conditions.ts';
import type { Write } from '../../db/write.ts';
import { defer, deferTheRest } from './defer-work.ts';
import { placedAssetSql, withPossibleLocations } from './locate-scans.ts';
import { distanceToPin } from './nearest-pins.ts';

/** Widens the SQL search by 1%, so that rounding misses no scan. `markStrays` then decides exactly. */
const MARGIN = 1.01;

export interface StrayMark {
  id: string;
  strayLocationId: string | null;
  strayAccountId: string | null;
  /** It has a position and is not at its own location, so a later pin nearby could match it. */
  mayBeStray: boolean;
}

interface ScanToMark extends LocatedScan, Pick<Scan, 'id' | 'kind' | 'accountId'> {
  /** It is a move, or the scan that tagged its asset. */
  placedAsset: boolean;
}

/**
 * A stray is a scan made at another location than its asset's. That location and its account are
 * stored on the scan, so that an index can list a customer's strays.
 */
export async function strayMarksOf(write: Write, scans: ScanToMark[]): Promise<StrayMark[]> {
  const located = await withPossibleLocations(write.db, write.company, scans);
  return located.map(({ scan, locations }) => {
    const location = seenAt(scan, locations, write.company.radiusMeters);
    if (scan.kind === 'missing' || scan.placedAsset || location?.id === scan.locationId) {
      return { id: scan.id, strayLocationId: null, strayAccountId: null, mayBeStray: false };
    }
    const accountId = location?.accountId ?? null;
    return {
      id: scan.id,
      strayLocationId: location?.id ?? null,
      // An account lists the scans of its own assets already.
      strayAccountId: accountId === scan.accountId ? null : accountId,
      mayBeStray: pointOf(scan) !== null,
    };
  });
}

/** Renews the marks of stored scans. */
export async function markStrays(write: Write, scanIds: string[]): Promise<void> {
  if (scanIds.length === 0) return;
  const scans = await write.db
    .selectFrom('scans')
    .select(['id', 'kind', 'lat', 'lng', 'accuracyM', 'mocked'])
    .select(['locationId', 'accountId', 'visitedLocationId', placedAssetSql.as('placedAsset')])
    .where('companyId', '=', write.companyId)
    .where('id', '=', anyOf(scanIds))
    .execute();
  await saveMarks(write, await strayMarksOf(write, scans));
}

/**
 * Call this for locations that were added with a pin, or whose pin, `isVehicle` or `active`
 * changed. The scans around them are checked again in the background.
 */
export async function queueStrayUpdate(write: Write, locationIds: string[]): Promise<void> {
  if (locationIds.length === 0) return;
  const anyScan = await write.db
    .selectFrom('scans')
    .select('id')
    .where('companyId', '=', write.companyId)
    .limit(1)
    .executeTakeFirst();
  if (anyScan) await defer(write, 'markStraysAround', locationIds);
}

/** Marks again each scan that a change to these locations, or to the radius, may have affected. */
export async function markStraysAround(write: Write, locationIds: string[]): Promise<void> {
  const { radiusMeters } = write.company;
  // In Earth radii, as the distance is.
  const innerRadius = radiusMeters / EARTH_RADIUS_M / MARGIN;
  const outerRadius = (radiusMeters / EARTH_RADIUS_M) * MARGIN;
  const distance = sql`case when locations.lat is not null and scans.lat is not null
    then ${distanceToPin(sql.ref('scans.lat'), sql.ref('scans.lng'))}
  end`;
  const scans = sql`select scans.id from scans where scans.company_id = ${write.companyId}`;

  const affected = await sql<{ id: string }>`
    select distinct affected.id
    from locations cross join lateral (
      -- The location's own scans that were outside its radius, or are now.
      ${scans} and location_id = locations.id and scans.lat is not null
        and (may_be_stray or (is_vehicle or ${distance} < ${innerRadius}) is not true)
      union all
      -- Scans that are marked as strays at it.
      ${scans} and stray_location_id = locations.id
      union all
      -- Scans of other locations' assets, made on a visit to it.
      ${scans} and visited_location_id = locations.id and visited_location_id <> location_id
      union all
      -- Possible strays within its radius.
      ${scans} and may_be_stray and ${distance} < ${outerRadius}
        and scans.lat between locations.lat - degrees(${outerRadius})
          and locations.lat + degrees(${outerRadius})
    ) as affected
    where locations.company_id = ${write.companyId} and locations.id = ${anyOf(locationIds)}
  `.execute(write.db);
  await markStrays(write, await deferTheRest(write, 'markStrays', affected.rows));
}

async function saveMarks(write: Write, marks: StrayMark[]): Promise<void> {
  await sql`
    update scans set
      stray_location_id = new."strayLocationId",
      stray_account_id = new."strayAccountId",
      may_be_stray = new."mayBeStray"
    from json_to_recordset(${JSON.stringify(marks)})
      as new (id uuid, "strayLocationId" uuid, "strayAccountId" uuid, "mayBeStray" boolean)
    where scans.company_id = ${write.companyId} and scans.id = new.id
      and (stray_location_id, stray_account_id, may_be_stray)
        is distinct from (new."strayLocationId", new."strayAccountId", new."mayBeStray")
  `.execute(write.db);
}
