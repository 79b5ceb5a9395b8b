import { sql } from 'kysely';
import { logChanges } from '../../db/change-log.ts';
import { anyOf } from '../../db/conditions.ts';
import type { CompanyScope } from '../../db/database.ts';
import type { Write } from '../../db/write.ts';
import { errors, type ApiError } from '../../errors.ts';
import { arrivalOf, loadPlacements } from './placements.ts';
import { remeasureAssets } from './remeasure.ts';
import { saveTracking, selectTrackedAssets } from './tracked-assets.ts';

/** For those of these records that were merged, the id of the one that stands for each now. */
export async function findSurvivors(
  { db, companyId }: CompanyScope,
  ids: string[],
): Promise<Map<string, string>> {
  const merged = await db
    .selectFrom('removedRecords')
    .select(['id', 'mergedIntoId'])
    .where('companyId', '=', companyId)
    .where('id', '=', anyOf(ids))
    .where('mergedIntoId', 'is not', null)
    .$narrowType<{ mergedIntoId: string }>()
    .execute();
  return new Map(merged.map(({ id, mergedIntoId }) => [id, mergedIntoId]));
}

/** A form or a link from before a merge means the survivor. */
export async function presentIdOf(scope: CompanyScope, id: string): Promise<string> {
  return (await findSurvivors(scope, [id])).get(id) ?? id;
}

/** For an account or a location that is not there. It says which record a link should lead to. */
export async function missingRecordError(
  scope: CompanyScope,
  noun: 'account' | 'location',
  id: string,
): Promise<ApiError> {
  const survivorId = (await findSurvivors(scope, [id])).get(id);
  return survivorId ? errors.merged(noun, survivorId) : errors.notFound(noun);
}

/**
 * Gives the survivor these assets' stays at any location that is being merged. All that decides an
 * asset's light changes at once, so no light is wrong while a large merge runs. True if any did.
 */
export async function followMerges(write: Write, assetIds: string[]): Promise<boolean> {
  const { rows } = await sql<{ assetId: string }>`
    update placements set location_id = merged.merged_into_id
    from removed_records as merged
    where placements.company_id = ${write.companyId} and asset_id = ${anyOf(assetIds)}
      and (merged.company_id, merged.id) = (placements.company_id, placements.location_id)
    returning asset_id
  `.execute(write.db);
  if (rows.length === 0) return false;

  const ids = [...new Set(rows.map(({ assetId }) => assetId))];
  await followNotFoundReports(write, ids);
  await followLastVisits(write, ids);
  await followPresentLocations(write, ids);
  await joinStays(write, ids);
  await remeasureAssets(write, ids);
  return true;
}

export async function followLastVisits(write: Write, assetIds: string[]): Promise<void> {
  await sql`
    update assets set last_visited_location_id = merged.merged_into_id, change_seq = ${write.seq}
    from removed_records as merged
    where assets.company_id = ${write.companyId} and assets.id = ${anyOf(assetIds)}
      and (merged.company_id, merged.id) = (assets.company_id, last_visited_location_id)
  `.execute(write.db);
}

/** A report counts only while it names the asset's own location. */
async function followNotFoundReports(write: Write, assetIds: string[]): Promise<void> {
  await sql`
    update scans set visited_location_id = merged.merged_into_id
    from removed_records as merged
    where scans.company_id = ${write.companyId} and asset_id = ${anyOf(assetIds)}
      and kind = 'missing'
      and (merged.company_id, merged.id) = (scans.company_id, visited_location_id)
  `.execute(write.db);
}

async function followPresentLocations(write: Write, assetIds: string[]): Promise<void> {
  const { rows } = await sql<{ id: string; mergedId: string; survivorId: string }>`
    update assets
    set location_id = merged.merged_into_id, version = version + 1, change_seq = ${write.seq}
    from removed_records as merged
    where assets.company_id = ${write.companyId} and assets.id = ${anyOf(assetIds)}
      and (merged.company_id, merged.id) = (assets.company_id, assets.location_id)
    returning assets.id, merged.id as merged_id, merged.merged_into_id as survivor_id
  `.execute(write.db);

  await logChanges(
    write,
    rows.map(({ id, mergedId, survivorId }) => ({
      recordType: 'asset',
      recordId: id,
      action: 'merged',
      before: { locationId: mergedId },
      after: { locationId: survivorId },
    })),
  );
}

/** A move between two locations that are now one no longer counts as an arrival. */
async function joinStays(write: Write, assetIds: string[]): Promise<void> {
  const moved = await selectTrackedAssets(write)
    .where('id', '=', anyOf(assetIds))
    .where('arrivedAt', 'is not', null)
    .execute();
  const movedIds = moved.map(({ id }) => id);
  const placements = await loadPlacements(write, movedIds);
  const updates = moved.map((before) => ({
    before,
    after: { ...before, arrivedAt: arrivalOf(placements, before.id) },
  }));
  await saveTracking(write, updates);
}
