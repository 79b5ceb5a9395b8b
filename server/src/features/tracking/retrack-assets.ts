import { earliest, type Instant } from '@tracking/domain/time';
import { sql } from 'kysely';
import { anyOf } from '../../db/conditions.ts';
import type { Write } from '../../db/write.ts';
import {
  bringUpToDate,
  attributeToLocation,
  loadPlacements,
  type ScanOfAsset,
} from './placements.ts';
import { reactivateHolders } from './reactivate-holders.ts';
import { reattributeScansSince, selectScansOfAssets } from './reattribute-scans.ts';
import { retimeMoves } from './retime-moves.ts';
import { saveTracking, selectTrackedAssets, type TrackedAsset } from './tracked-assets.ts';

/**
 * For assets whose past changed at `since`, by a placement or by taking over unknown scans.
 * Brings the assets up to date, and attributes each later scan to where it now belongs.
 */
export async function retrackAssets(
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
  const attributed = scans.map((scan) => ({ ...scan, ...attributeToLocation(placements, scan) }));

  const scansByAsset = Map.groupBy(attributed, (scan) => scan.assetId);
  const updates = assets.map((before) => {
    // Whether a not-found report counts depends on where it is attributed, so each is weighed again.
    const cleared = { ...before, notFoundAt: null, notFoundScanId: null };
    return { before, after: bringUpToDate(cleared, scansByAsset.get(before.id) ?? [], placements) };
  });
  await saveTracking(write, updates);
  await reactivateHolders(write, assetIds);
  const retimedDays = retimed.map((move) => move.dayStart);
  await reattributeScansSince(write, assetIds, earliest([since, ...retimedDays]));
}

/** After an upgrade from the version that gave a backdated move all the scans of its day. */
export async function retrackBackdatedMoves(write: Write, assetIds: string[]): Promise<void> {
  const placements = await loadPlacements(write, assetIds);
  const days = [...placements.values()].flat().flatMap(({ dayStart }) => dayStart ?? []);
  if (days.length > 0) await retrackAssets(write, assetIds, earliest(days));
}

/** Among them is every not-found report that can still count. */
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
