import type { CheckedScan } from '@tracking/domain/scan-attribution';
import type { NewScan } from '@tracking/domain/schemas/scan';
import { earliest, type Instant } from '@tracking/domain/time';
import type { Write } from '../../db/write.ts';
import { recountSearches } from '../task-progress/recount-tasks.ts';
import { followMerges } from '../tracking/follow-merges.ts';
import { strayMarksOf, type StrayMark } from '../tracking/mark-strays.ts';
import {
  addPlacements,
  applyScansAndPlacement,
  attributeScans,
  loadPlacements,
  placementAt,
  placementsMadeBy,
  type Attribution,
  type Placements,
} from '../tracking/placements.ts';
import { recomputeTracking } from '../tracking/recompute-tracking.ts';
import { retimeMoves } from '../tracking/retime-moves.ts';
import { setMissingPins } from '../tracking/set-missing-pins.ts';
import {
  saveTracking,
  type TrackedAsset,
  type TrackingUpdate,
} from '../tracking/tracked-assets.ts';
import { insertScans } from './insert-scans.ts';
import { recordFinds } from './record-finds.ts';
import { resolveScans } from './resolve-scans.ts';

type AssetScan = CheckedScan & { assetId: string };

/** A move that is new, or whose time changed. It affects the asset's scans from `since` on. */
interface ChangedMove {
  assetId: string;
  since: Instant;
}

/**
 * Stores scans that the company does not have yet, and applies them to their assets. Gives the ids
 * of the assets that worked until now, and no longer do.
 */
export async function recordScans(write: Write, newScans: NewScan[]): Promise<string[]> {
  const { scans, assets } = await resolveAfterMerges(write, newScans);
  const assetScans = scans.filter(hasAsset);
  const unknownTags = scans.filter((scan) => !hasAsset(scan));

  // Moves and pins come first, because they decide how each scan is attributed and measured.
  const { placements, changedMoves } = await saveMovesAndPins(write, assetScans);
  const attributed = attributeScans(placements, assetScans);
  const strayMarks = await findStrays(write, attributed, placements);

  await insertScans(write, [...attributed, ...unknownTags], strayMarks);
  await saveMemberLastScan(write, scans);
  const updates = await applyToAssets(write, assets, attributed, placements);
  await recordFinds(write, scans, assets);
  await recomputeMovedAssets(write, changedMoves);
  await closeSearches(write, assetScans);
  return updates.flatMap(({ before, after }) => (before.working && !after.working ? after.id : []));
}

/**
 * A visit to a merged location counts as one to the survivor. An asset that a large merge has not
 * reached yet goes there first, or it would look as if it had been seen elsewhere.
 */
async function resolveAfterMerges(
  write: Write,
  newScans: NewScan[],
): ReturnType<typeof resolveScans> {
  const resolved = await resolveScans(write, newScans);
  const onVisits = resolved.scans.filter(hasAsset).filter((scan) => scan.visitedLocationId);
  if (onVisits.length === 0) return resolved;

  const assetIds = onVisits.map((scan) => scan.assetId);
  return (await followMerges(write, assetIds)) ? resolveScans(write, newScans) : resolved;
}

/** Returns the assets' placements as they are afterwards. */
async function saveMovesAndPins(
  write: Write,
  scans: AssetScan[],
): Promise<{ placements: Placements; changedMoves: ChangedMove[] }> {
  if (scans.length === 0) return { placements: new Map(), changedMoves: [] };
  const assetIds = scans.map((scan) => scan.assetId);

  const moves = scans.filter((scan) => scan.kind === 'move');
  await addPlacements(write, placementsMadeBy(moves));
  let placements = await loadPlacements(write, assetIds);

  const since = earliest(scans.map((scan) => scan.scannedAt));
  const retimed = await retimeMoves(write, placements, since, scans);
  if (retimed.length > 0) placements = await loadPlacements(write, assetIds);

  const pinCandidates = scans.filter((scan) => !scan.namedUnknownLocation);
  const hasNewPins = await setMissingPins(write, pinCandidates, placements);
  if (hasNewPins) placements = await loadPlacements(write, assetIds);

  const changedMoves = [
    ...moves.map(({ assetId, scannedAt }) => ({ assetId, since: scannedAt })),
    ...retimed.map(({ assetId, dayStart }) => ({ assetId, since: dayStart })),
  ];
  return { placements, changedMoves };
}

async function saveMemberLastScan(write: Write, scans: CheckedScan[]): Promise<void> {
  const times = scans.map((scan) => scan.scannedAt);
  const latest = times.toSorted().at(-1);
  await write.db
    .updateTable('members')
    .set((eb) => ({ lastScannedAt: eb.fn('greatest', ['lastScannedAt', eb.val(latest)]) }))
    .where('companyId', '=', write.companyId)
    .where('id', '=', write.memberId)
    .execute();
}

function findStrays(
  write: Write,
  scans: (AssetScan & Attribution)[],
  placements: Placements,
): Promise<StrayMark[]> {
  // Nearly every scan is at its own location, and needs no search for another.
  const possibleStrays = scans.filter(({ distanceM, locationId, visitedLocationId }) => {
    if (visitedLocationId !== null && visitedLocationId !== locationId) return true;
    return distanceM === null || distanceM > write.company.radiusMeters;
  });
  return strayMarksOf(
    write,
    possibleStrays.map((scan) => ({
      ...scan,
      placedAsset: placementAt(placements, scan).scanId === scan.id,
    })),
  );
}

async function applyToAssets(
  write: Write,
  assets: TrackedAsset[],
  scans: (AssetScan & Attribution)[],
  placements: Placements,
): Promise<TrackingUpdate[]> {
  const scansByAsset = Map.groupBy(scans, (scan) => scan.assetId);
  const updates = assets.map((before) => ({
    before,
    after: applyScansAndPlacement(before, scansByAsset.get(before.id) ?? [], placements),
  }));
  await saveTracking(write, updates);
  return updates;
}

/** A move that arrives late, or whose time changed, reassigns the later scans to its location. */
async function recomputeMovedAssets(write: Write, moves: ChangedMove[]): Promise<void> {
  if (moves.length === 0) return;
  const assetIds = moves.map((move) => move.assetId);
  await recomputeTracking(write, assetIds, earliest(moves.map((move) => move.since)));
}

async function closeSearches(write: Write, scans: AssetScan[]): Promise<void> {
  if (scans.length === 0) return;
  const assetIds = scans.map((scan) => scan.assetId);
  await recountSearches(write, assetIds, earliest(scans.map((scan) => scan.scannedAt)));
}

function hasAsset(scan: CheckedScan): scan is AssetScan {
  return scan.assetId !== null;
}
