import { measure } from '@tracking/domain/tracking';
import { anyOf } from '../../db/conditions.ts';
import type { Write } from '../../db/write.ts';
import { deferTheRest } from './defer-work.ts';
import { saveTracking, selectTrackedAssets } from './tracked-assets.ts';

/** Updates each asset's distance from the location's new pin. Past scans keep their distance. */
export async function remeasureAssetsAt(write: Write, locationId: string): Promise<void> {
  const assets = await write.db
    .selectFrom('assets')
    .select('id')
    .where('companyId', '=', write.companyId)
    .where('locationId', '=', locationId)
    .where('lastLat', 'is not', null)
    .execute();
  await remeasureAssets(write, await deferTheRest(write, 'remeasureAssets', assets));
}

export async function remeasureAssets(write: Write, ids: string[]): Promise<void> {
  const assets = await selectTrackedAssets(write)
    .innerJoin('locations', 'locations.id', 'assets.locationId')
    .select(['lat', 'lng', 'isVehicle'])
    .where('locations.companyId', '=', write.companyId)
    .where('assets.id', '=', anyOf(ids))
    .execute();
  const updates = assets.map(({ lat, lng, isVehicle, ...before }) => ({
    before,
    after: measure(before, { lat, lng, isVehicle }),
  }));
  await saveTracking(write, updates);
}
