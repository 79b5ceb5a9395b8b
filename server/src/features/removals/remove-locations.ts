import { sql } from 'kysely';
import { anyOf } from '../../db/conditions.ts';
import type { Write } from '../../db/write.ts';
import { defer } from '../tracking/defer-work.ts';
import { recordRemovals } from './record-removals.ts';

/**
 * Erases locations for good. No asset, placement, receipt or use tax payment may still name one. A
 * scan that does is kept, as if it had named a location that the company never had. The caller logs it.
 */
export async function removeLocations(write: Write, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  await recordRemovals(write, 'location', ids);
  await forgetInScans(write, ids);

  for (const table of ['pinChanges', 'tasks'] as const) {
    await write.db
      .deleteFrom(table)
      .where('companyId', '=', write.companyId)
      .where('locationId', '=', anyOf(ids))
      .execute();
  }
  await write.db
    .deleteFrom('locations')
    .where('companyId', '=', write.companyId)
    .where('id', '=', anyOf(ids))
    .execute();
}

async function forgetInScans(write: Write, locationIds: string[]): Promise<void> {
  const removed = anyOf(locationIds);
  const scans = write.db
    .updateTable('scans')
    .where('companyId', '=', write.companyId)
    .returning(['id', 'assetId']);

  const visits = await scans
    .set({ visitedLocationId: null })
    .where('visitedLocationId', '=', removed)
    .execute();
  const strays = await scans
    .set({ strayLocationId: null, strayAccountId: null })
    .where('strayLocationId', '=', removed)
    .execute();
  await scans
    .set({ kind: 'confirm', movedToLocationId: null })
    .where('movedToLocationId', '=', removed)
    .execute();
  // A scan is still attributed to it only if it waits for a job that reattributes it.
  await scans
    .set({ locationId: null, accountId: null })
    .where('locationId', '=', removed)
    .execute();

  const visitedAssetIds = visits.flatMap((scan) => scan.assetId ?? []);
  await sql`
    update assets set last_visited_location_id = null, change_seq = ${write.seq}
    where company_id = ${write.companyId} and id = ${anyOf(visitedAssetIds)}
      and last_visited_location_id = ${removed}
  `.execute(write.db);

  const scansOfAssets = [...visits, ...strays].filter((scan) => scan.assetId !== null);
  await defer(write, 'markStrays', [...new Set(scansOfAssets.map((scan) => scan.id))]);
}
