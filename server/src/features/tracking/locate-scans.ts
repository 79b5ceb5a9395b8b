import type { Point } from '@tracking/domain/distance';
import type { Company } from '@tracking/domain/schemas/company';
import { seenAt, usablePointOf, type LocatedScan } from '@tracking/domain/seen-at';
import type { NamedKnownLocation } from '@tracking/domain/whereabouts';
import { sql } from 'kysely';
import { anyOf } from '../../db/conditions.ts';
import type { Database } from '../../db/database.ts';
import { nameOf } from '../../db/names.ts';
import { distanceToPin } from './nearest-pins.ts';

/** More than one, because an active location comes before a nearer one that is deactivated. */
const NEAREST_COUNT = 3;

/**
 * Whether a row of `scans` put its asset at its location: a move, or the scan that tagged it.
 * Both have a distance of 0, so no other scan needs the look-up in `placements`.
 */
export const placedAssetSql = sql<boolean>`(
  scans.distance_m is not distinct from 0 and (
    select true from placements
    where (company_id, asset_id, scan_id) = (scans.company_id, scans.asset_id, scans.id)
    limit 1
  ) is true
)`;

interface ScanWithLocations<Scan> {
  scan: Scan;
  locations: NamedKnownLocation[];
}

/** Each scan with the locations at which it may have been made, as their pins are now. */
export async function withPossibleLocations<Scan extends LocatedScan>(
  db: Database,
  { id: companyId, radiusMeters }: Pick<Company, 'id' | 'radiusMeters'>,
  scans: Scan[],
): Promise<ScanWithLocations<Scan>[]> {
  const named = await readLocationsById(db, companyId, scans.flatMap(locationIdsIn));
  const results = scans.map((scan) => ({
    scan,
    locations: locationIdsIn(scan).flatMap((id) => named.get(id) ?? []),
  }));

  // Most scans were made at a location that they name. Only the others need a search.
  const searches = results.flatMap(({ scan, locations }) => {
    const point = usablePointOf(scan, radiusMeters);
    return point && !seenAt(scan, locations, radiusMeters) ? { point, locations } : [];
  });
  const points = searches.map(({ point }) => point);
  for (const { pointIndex, ...location } of await readNearest(db, companyId, points)) {
    searches[pointIndex]?.locations.push(location);
  }
  return results;
}

function locationIdsIn({ locationId, visitedLocationId }: LocatedScan): string[] {
  return [locationId, visitedLocationId].filter((id) => id !== null);
}

export async function readLocationsById(
  db: Database,
  companyId: string,
  ids: string[],
): Promise<Map<string, NamedKnownLocation>> {
  if (ids.length === 0) return new Map();
  const locations = await db
    .selectFrom('locations')
    .select(['id', 'name', 'accountId', 'lat', 'lng', 'isVehicle', 'active'])
    .select(nameOf('accounts', companyId, 'locations.accountId').as('accountName'))
    .where('companyId', '=', companyId)
    .where('id', '=', anyOf([...new Set(ids)]))
    .execute();
  return new Map(locations.map((location) => [location.id, location]));
}

type NearLocation = NamedKnownLocation & { pointIndex: number };

async function readNearest(
  db: Database,
  companyId: string,
  points: Point[],
): Promise<NearLocation[]> {
  if (points.length === 0) return [];
  const lats = points.map(({ lat }) => lat);
  const lngs = points.map(({ lng }) => lng);
  const { rows } = await sql<NearLocation>`
    select point.number - 1 as point_index, near.*,
      ${nameOf('accounts', companyId, 'near.accountId')} as account_name
    from unnest(${lats}::float8[], ${lngs}::float8[]) with ordinality as point (lat, lng, number)
      cross join lateral (
        select id, name, account_id, locations.lat, locations.lng, is_vehicle, active
        from locations
        where company_id = ${companyId} and locations.lat is not null
        order by ${distanceToPin(sql.ref('point.lat'), sql.ref('point.lng'))}
        fetch first ${sql.lit(NEAREST_COUNT)} rows with ties
      ) as near
  `.execute(db);
  return rows;
}
