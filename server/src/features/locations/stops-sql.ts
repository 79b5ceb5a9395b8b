import { GOOD_FIX_M } from '@tracking/domain/distance';
import type { LightLimits } from '@tracking/domain/light';
import { sql, type RawBuilder } from 'kysely';
import { matchesFilter } from '../assets/filter-assets.ts';
import { statusSql } from '../assets/status-sql.ts';

/** For a row of `scans`. The same as the domain's `isGoodFix`. */
export const HAS_GOOD_FIX: RawBuilder<boolean> = sql`(
  (scans.accuracy_m > 0 and scans.accuracy_m <= ${sql.lit(GOOD_FIX_M)}) is true
)`;

/**
 * For a row of `scans`: the location at which the member stood. It is null where the position
 * shows that they were at no known one. With no position, the asset's own location is assumed.
 */
export function stopOfScan(radiusMeters: number): RawBuilder<string | null> {
  const marginM = sql`case when ${HAS_GOOD_FIX} then 0 else greatest(scans.accuracy_m, 0) end`;
  return sql`case
    when scans.stray_location_id is not null then scans.stray_location_id
    when scans.kind in ('move', 'missing') then coalesce(scans.visited_location_id, scans.location_id)
    when scans.may_be_stray and scans.distance_m > ${radiusMeters} + ${marginM} then null
    else scans.location_id
  end`;
}

/** For a row of `assets`. As on the phone, every asset that is not green is due for a scan. */
export function isAssetDue(limits: LightLimits): RawBuilder<boolean> {
  return sql`${statusSql(limits)} <> 'green'`;
}

/** For a row of `locations`. */
export function isStopDue(companyId: string, limits: LightLimits): RawBuilder<boolean> {
  return sql`exists (
    select from assets
    where ${matchesFilter(companyId, {})} and location_id = locations.id and ${isAssetDue(limits)}
  )`;
}

/** For a row of `locations`: whether anyone has scanned there within the scan interval. */
export function isStopVisited(companyId: string, limits: LightLimits): RawBuilder<boolean> {
  // With `limit 1`, PostgreSQL asks an index for each location, and never reads all recent scans.
  const isFoundBy = (column: string): RawBuilder<boolean> => sql`(
    select true from scans
    where scans.company_id = ${companyId} and ${sql.ref(column)} = locations.id
      and scanned_at >= ${limits.overdueBefore}
      and ${stopOfScan(limits.radiusMeters)} = locations.id
    limit 1
  )`;
  return sql`coalesce(
    ${isFoundBy('locationId')}, ${isFoundBy('strayLocationId')}, ${isFoundBy('visitedLocationId')},
    false
  )`;
}
