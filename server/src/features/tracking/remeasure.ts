import { measure } from '@tracking/domain/tracking';
import { anyOf } from '../../db/conditions.ts';
import type { Write } from '../../db/write.ts';
import { putOffExcess } from './backlog.ts';
import { saveTracking, selectTrackedAssets } from './tracked-assets.ts';

/** After a location's pin has changed. Past scans keep the distance that they were given. */
export async function remeasureAssetsAt(write: Write, locationId: string): Promise<void> {
  const ids = write.db
    .selectFrom('assets')
    .select('id')
    .where('companyId', '=', write.companyId)
    .where('locationId', '=', locationId)
    .where('lastLat', 'is not', null);
  await remeasureAssets(write, await putOffExcess(write, 'remeasureAssets', ids));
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
