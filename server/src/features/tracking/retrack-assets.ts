import { earliest, type Instant } from '@tracking/domain/time';
import { sql } from 'kysely';
import { anyOf } from '../../db/conditions.ts';
import type { Write } from '../../db/write.ts';
import { bringUpToDate, filingOf, loadPlacements, type UnfiledScan } from './placements.ts';
import { reactivateHolders } from './reactivate-holders.ts';
import { refileScansSince, selectUnfiledScans } from './refile-scans.ts';
import { retimeMoves } from './retime-moves.ts';
import { saveTracking, selectTrackedAssets, type TrackedAsset } from './tracked-assets.ts';

/**
 * For assets whose past changed at `since`, by a placement or by taking over unknown scans.
 * Brings the assets up to date, and files each scan from then on where it now belongs.
 */
export async function retrackAssets(
  write: Write,
  assetIds: string[],
  since: Instant,
  adoptedScans: UnfiledScan[] = [],
): Promise<void> {
  const assets = await selectTrackedAssets(write).where('id', '=', anyOf(assetIds)).execute();
  let placements = await loadPlacements(write, assetIds);
  const retimed = await retimeMoves(write, placements, since);
  if (retimed.length > 0) placements = await loadPlacements(write, assetIds);

  const scans = [...adoptedScans, ...(await loadScansSinceLastSighting(write, assets))];
  const filed = scans.map((scan) => ({ ...scan, ...filingOf(placements, scan) }));

  const scansByAsset = Map.groupBy(filed, (scan) => scan.assetId);
  const updates = assets.map((before) => {
    // Whether a not-found report counts depends on where it is filed, so each is weighed again.
    const cleared = { ...before, notFoundAt: null, notFoundScanId: null };
    return { before, after: bringUpToDate(cleared, scansByAsset.get(before.id) ?? [], placements) };
  });
  await saveTracking(write, updates);
  await reactivateHolders(write, assetIds);
  const retimedDays = retimed.map((move) => move.dayStart);
  await refileScansSince(write, assetIds, earliest([since, ...retimedDays]));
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
): Promise<UnfiledScan[]> {
  const ids = assets.map((asset) => asset.id);
  const times = assets.map((asset) => asset.lastScannedAt ?? '-infinity');
  const sightings = sql<{
    id: string;
    at: Instant;
  }>`unnest(${ids}::uuid[], ${times}::timestamptz[])`;
  return selectUnfiledScans(write)
    .innerJoin(sightings.as<'seen'>(sql`seen (id, at)`), 'seen.id', 'scans.assetId')
    .whereRef('scannedAt', '>=', 'seen.at')
    .execute();
}
