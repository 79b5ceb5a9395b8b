import { earliest, type Instant } from '@tracking/domain/time';
import { sql } from 'kysely';
import { anyOf } from '../../db/conditions.ts';
import type { Write } from '../../db/write.ts';
import { recountTasksOfAssets } from '../task-progress/recount-tasks.ts';
import {
  applyScansAndPlacement,
  attributeScans,
  loadPlacements,
  type ScanOfAsset,
} from './placements.ts';
import { reactivateLocationsOf } from './reactivate-locations.ts';
import { reattributeScansSince, selectScansOfAssets } from './reattribute-scans.ts';
import { retimeMoves } from './retime-moves.ts';
import { saveTracking, selectTrackedAssets, type TrackedAsset } from './tracked-assets.ts';

/**
 * Call this when a move, or adopted scans, changed these assets' history from `since` on.
 * Recomputes each asset's location and last scan, reassigns its later scans, and recounts its tasks.
 */
export async function recomputeTracking(
  write: Write,
  assetIds: string[],
  since: Instant,
  adoptedScans: ScanOfAsset[] = [],
): Promise<void> {
  const assets = await selectTrackedAssets(write).where('id', '=', anyOf(assetIds)).execute();
  let placements = await loadPlacements(write, assetIds);
  const retimed = await retimeMoves(write, placements, since);
  if (retimed.length > 0) placements = await loadPlacements(write, assetIds);

  const scans = [...adoptedScans, ...(await loadScansSinceLastSighting(write, assets))];
  const attributed = attributeScans(placements, scans);

  const scansByAsset = Map.groupBy(attributed, (scan) => scan.assetId);
  const updates = assets.map((before) => {
    // A not-found report counts only at the asset's location, so each is applied afresh.
    const cleared = { ...before, notFoundAt: null, notFoundScanId: null };
    return {
      before,
      after: applyScansAndPlacement(cleared, scansByAsset.get(before.id) ?? [], placements),
    };
  });
  await saveTracking(write, updates);
  const atDeactivated = assetIds.filter((id) => placements.get(id)?.at(-1)?.active === false);
  await reactivateLocationsOf(write, atDeactivated);
  const retimedDays = retimed.map((move) => move.dayStart);
  await reattributeScansSince(write, placements, earliest([since, ...retimedDays]));
  await recountTasksOfAssets(write, assetIds, since);
}

/** Corrects data of the first release, which gave a backdated move all the scans of its day. */
export async function recomputeBackdatedMoves(write: Write, assetIds: string[]): Promise<void> {
  const placements = await loadPlacements(write, assetIds);
  const days = [...placements.values()].flat().flatMap(({ dayStart }) => dayStart ?? []);
  if (days.length > 0) await recomputeTracking(write, assetIds, earliest(days));
}

/** These include every not-found report that no later sighting has cancelled. */
async function loadScansSinceLastSighting(
  write: Write,
  assets: TrackedAsset[],
): Promise<ScanOfAsset[]> {
  const ids = assets.map((asset) => asset.id);
  const times = assets.map((asset) => asset.lastScannedAt ?? '-infinity');
  const sightings = sql<{
    id: string;
    at: Instant;
  }>`unnest(${ids}::uuid[], ${times}::timestamptz[])`;
  return selectScansOfAssets(write)
    .innerJoin(sightings.as<'seen'>(sql`seen (id, at)`), 'seen.id', 'scans.assetId')
    .whereRef('scannedAt', '>=', 'seen.at')
    .execute();
}
