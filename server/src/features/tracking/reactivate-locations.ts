import { anyOf } from '../../db/conditions.ts';
import type { Write } from '../../db/write.ts';
import { setActive } from './active.ts';

/**
 * A move made offline can arrive after its target was deactivated. The asset is there all the
 * same, so its location and account become active again.
 */
export async function reactivateLocationsOf(write: Write, assetIds: string[]): Promise<void> {
  if (assetIds.length === 0) return;
  const locations = await write.db
    .selectFrom('assets')
    .innerJoin('locations', 'locations.id', 'assets.locationId')
    .select(['locations.id', 'locations.accountId'])
    .where('assets.companyId', '=', write.companyId)
    .where('locations.companyId', '=', write.companyId)
    .where('assets.id', '=', anyOf(assetIds))
    .where('assets.deletedAt', 'is', null)
    .where('locations.active', '=', false)
    .execute();

  for (const { id, accountId } of locations) {
    await setActive(write, 'location', { id }, true);
    if (accountId !== null) await setActive(write, 'account', { id: accountId }, true);
  }
}
