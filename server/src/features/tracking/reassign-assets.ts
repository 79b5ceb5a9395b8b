import type { MoveDay } from '@tracking/domain/backdated-move';
import type { Instant } from '@tracking/domain/time';
import type { Write } from '../../db/write.ts';
import { requireActive } from './active.ts';
import { addPlacements } from './placements.ts';
import { recomputeTracking } from './recompute-tracking.ts';

/** A move made from the desk, with no scan. */
export async function reassignAssets(
  write: Write,
  assetIds: string[],
  locationId: string,
  at: Instant,
  day?: MoveDay,
): Promise<void> {
  await requireActive(write, 'location', locationId);
  await addPlacements(
    write,
    assetIds.map((assetId) => ({ assetId, locationId, at, scanId: null, ...day })),
  );
  await recomputeTracking(write, assetIds, at);
}
