import { sql } from 'kysely';

/**
 * Whether a row of `scans` put its asset at its location: a move, or the scan that it was tagged
 * by. Both have a distance of 0, which spares all others the look-up.
 */
export const placedAssetSql = sql<boolean>`(
  scans.distance_m is not distinct from 0 and (
    select true from placements
    where (company_id, asset_id, scan_id) = (scans.company_id, scans.asset_id, scans.id)
    limit 1
  ) is true
)`;
