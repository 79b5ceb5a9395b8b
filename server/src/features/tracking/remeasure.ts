import type { Place } from '@tracking/domain/distance';
import { measure } from '@tracking/domain/tracking';
import type { Write } from '../../db/write.ts';
import { saveTracking, selectTrackedAssets } from './tracked-assets.ts';

/** After a location's pin has changed. Past scans keep the distance that they were given. */
export async function remeasureAssetsAt(
  write: Write,
  locationId: string,
  place: Place,
): Promise<void> {
  const assets = await selectTrackedAssets(write)
    .where('locationId', '=', locationId)
    .where('lastLat', 'is not', null)
    .execute();
  await saveTracking(
    write,
    assets.map((before) => ({ before, after: measure(before, place) })),
  );
}
