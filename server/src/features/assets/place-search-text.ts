import { anyOf } from '../../db/conditions.ts';
import type { Write } from '../../db/write.ts';
import { deferTheRest } from '../tracking/defer-work.ts';

/**
 * Each asset holds a copy of its location's search text, so that one index finds words from both.
 * A trigger renews the copy when the asset moves. Call this when the text itself has changed.
 */
export async function copyPlaceSearchText(write: Write, locationIds: string[]): Promise<void> {
  const assets = await write.db
    .selectFrom('assets')
    .select('id')
    .where('companyId', '=', write.companyId)
    .where('locationId', '=', anyOf(locationIds))
    .execute();
  await renewPlaceSearchText(write, await deferTheRest(write, 'renewPlaceSearchText', assets));
}

export async function renewPlaceSearchText(write: Write, assetIds: string[]): Promise<void> {
  if (assetIds.length === 0) return;
  await write.db
    .updateTable('assets')
    .from('locations')
    .set((eb) => ({ placeSearchText: eb.ref('locations.searchText') }))
    .where('assets.companyId', '=', write.companyId)
    .where('assets.id', '=', anyOf(assetIds))
    .where('locations.companyId', '=', write.companyId)
    .whereRef('locations.id', '=', 'assets.locationId')
    .whereRef('locations.searchText', '<>', 'assets.placeSearchText')
    .execute();
}
