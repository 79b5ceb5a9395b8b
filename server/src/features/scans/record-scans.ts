import type { NewScan } from '@tracking/domain/schemas/scan';
import { earliest } from '@tracking/domain/time';
import type { Write } from '../../db/write.ts';
import {
  addPlacements,
  bringUpToDate,
  filingOf,
  loadPlacements,
  placementsMadeBy,
  type Placements,
} from '../tracking/placements.ts';
import { retrackAssets } from '../tracking/retrack-assets.ts';
import { setMissingPins } from '../tracking/set-missing-pins.ts';
import { saveTracking } from '../tracking/tracked-assets.ts';
import { insertScans } from './insert-scans.ts';
import { resolveScans, type ResolvedScan } from './resolve-scans.ts';

type AssetScan = ResolvedScan & { assetId: string };

/** Stores scans that the company does not have yet, and applies them to their assets. */
export async function recordScans(write: Write, newScans: NewScan[]): Promise<void> {
  const { scans, assets } = await resolveScans(write, newScans);
  const assetScans = scans.filter(hasAsset);
  const unknownTags = scans.filter((scan) => !hasAsset(scan));
  const moves = assetScans.filter((scan) => scan.kind === 'move');

  // Placements and pins come first, because they decide how each scan is filed and measured.
  await addPlacements(write, placementsMadeBy(moves));
  const placements = await loadPinnedPlacements(write, assetScans);

  const filed = assetScans.map((scan) => ({ ...scan, ...filingOf(placements, scan) }));
  await insertScans(write, [...filed, ...unknownTags]);

  const scansByAsset = Map.groupBy(filed, (scan) => scan.assetId);
  const updates = assets.map((before) => ({
    before,
    after: bringUpToDate(before, scansByAsset.get(before.id) ?? [], placements),
  }));
  await saveTracking(write, updates);

  // A move that arrives late changes where the scans after it belong.
  if (moves.length > 0) {
    const movedAssetIds = moves.map((move) => move.assetId);
    await retrackAssets(write, movedAssetIds, earliest(moves.map((move) => move.scannedAt)));
  }
}

/** The placements of these scans' assets, once the scans have pinned any location without a pin. */
async function loadPinnedPlacements(write: Write, scans: AssetScan[]): Promise<Placements> {
  const assetIds = scans.map((scan) => scan.assetId);
  const placements = await loadPlacements(write, assetIds);
  const pinCandidates = scans.filter((scan) => !scan.namedUnknownLocation);
  const hasNewPins = await setMissingPins(write, pinCandidates, placements);
  return hasNewPins ? loadPlacements(write, assetIds) : placements;
}

function hasAsset(scan: ResolvedScan): scan is AssetScan {
  return scan.assetId !== null;
}
