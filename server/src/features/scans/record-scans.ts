import type { NewScan } from '@tracking/domain/schemas/scan';
import { earliest } from '@tracking/domain/time';
import type { Write } from '../../db/write.ts';
import { recordFinds } from '../finds/record-finds.ts';
import { markStrays } from '../tracking/mark-strays.ts';
import {
  addPlacements,
  bringUpToDate,
  attributeToLocation,
  loadPlacements,
  placementsMadeBy,
  type Attribution,
} from '../tracking/placements.ts';
import { retimeMoves } from '../tracking/retime-moves.ts';
import { retrackAssets } from '../tracking/retrack-assets.ts';
import { setMissingPins } from '../tracking/set-missing-pins.ts';
import { saveTracking } from '../tracking/tracked-assets.ts';
import { insertScans } from './insert-scans.ts';
import { resolveScans, type ResolvedScan } from './resolve-scans.ts';

type AssetScan = ResolvedScan & { assetId: string };

/** Stores scans that the company does not have yet, and applies them to their assets. */
export async function recordScans(
  write: Write,
  newScans: NewScan[],
  radiusMeters: number,
): Promise<void> {
  const { scans, assets } = await resolveScans(write, newScans);
  const assetScans = scans.filter(hasAsset);
  const unknownTags = scans.filter((scan) => !hasAsset(scan));
  const moves = assetScans.filter((scan) => scan.kind === 'move');

  // Placements and pins come first, because they decide how each scan is attributed and measured.
  await addPlacements(write, placementsMadeBy(moves));
  const assetIds = assets.map(({ id }) => id);
  let placements = await loadPlacements(write, assetIds);

  const since = earliest(scans.map((scan) => scan.scannedAt));
  const retimed = await retimeMoves(write, placements, since, assetScans);
  if (retimed.length > 0) placements = await loadPlacements(write, assetIds);

  const pinCandidates = assetScans.filter((scan) => !scan.namedUnknownLocation);
  const hasNewPins = await setMissingPins(write, pinCandidates, placements);
  if (hasNewPins) placements = await loadPlacements(write, assetIds);

  const attributed = assetScans.map((scan) => ({
    ...scan,
    ...attributeToLocation(placements, scan),
  }));
  await insertScans(write, [...attributed, ...unknownTags]);
  const doubtful = attributed.filter((scan) => !isPlainlyInPlace(scan, radiusMeters));
  await markStrays(
    write,
    doubtful.map(({ id }) => id),
  );

  const scansByAsset = Map.groupBy(attributed, (scan) => scan.assetId);
  const updates = assets.map((before) => ({
    before,
    after: bringUpToDate(before, scansByAsset.get(before.id) ?? [], placements),
  }));
  await saveTracking(write, updates);
  await recordFinds(write, scans, assets);

  // A move that arrives late, or whose time has changed, changes where the scans after it belong.
  const changedMoves = [
    ...moves.map(({ assetId, scannedAt }) => ({ assetId, from: scannedAt })),
    ...retimed.map(({ assetId, dayStart }) => ({ assetId, from: dayStart })),
  ];
  if (changedMoves.length > 0) {
    const movedAssetIds = changedMoves.map((move) => move.assetId);
    await retrackAssets(write, movedAssetIds, earliest(changedMoves.map((move) => move.from)));
  }
}

/** Nearly every scan is, and needs no search for another location. */
function isPlainlyInPlace(scan: AssetScan & Attribution, radiusMeters: number): boolean {
  const { distanceM, locationId, visitedLocationId } = scan;
  if (visitedLocationId !== null && visitedLocationId !== locationId) return false;
  return distanceM !== null && distanceM <= radiusMeters;
}

function hasAsset(scan: ResolvedScan): scan is AssetScan {
  return scan.assetId !== null;
}
