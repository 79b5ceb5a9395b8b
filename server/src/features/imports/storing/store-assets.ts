import { codeKey } from '@tracking/domain/code';
import type { Write } from '../../../db/write.ts';
import { insertAssets } from '../../assets/create-asset.ts';
import { updateAssets } from '../../assets/edit-asset.ts';
import { adoptScansOfCodes, keysWithUnknownScans } from '../../tracking/adopt-unknown-scans.ts';
import { addPlacements } from '../../tracking/placements.ts';
import { recomputeTracking } from '../../tracking/recompute-tracking.ts';
import type { AssetPlan } from '../deciding/decide-assets.ts';
import { storeMatchedLocations } from './store-places.ts';

/** Also creates the accounts and locations that they need. */
export async function storeAssets(write: Write, plans: AssetPlan[]): Promise<void> {
  const creations = plans.filter((plan) => plan.action === 'create');
  const updates = plans.filter((plan) => plan.action === 'update');
  await storeMatchedLocations(write, [
    ...creations.map(({ location }) => location),
    ...updates.flatMap(({ moveTo }) => moveTo ?? []),
  ]);

  await updateAssets(write, updates);
  await storeMoves(
    write,
    updates.flatMap(({ before, moveTo }) =>
      moveTo ? { assetId: before.id, locationId: moveTo.id } : [],
    ),
  );

  const newAssets = creations.map(({ asset }) => asset);
  await insertAssets(write, newAssets);
  await adoptEarlierScans(write, newAssets);
}

async function storeMoves(
  write: Write,
  moves: { assetId: string; locationId: string }[],
): Promise<void> {
  if (moves.length === 0) return;
  const placements = moves.map((move) => ({ ...move, at: write.now, scanId: null }));
  await addPlacements(write, placements);
  const assetIds = moves.map(({ assetId }) => assetId);
  await recomputeTracking(write, assetIds, write.now);
}

async function adoptEarlierScans(
  write: Write,
  assets: { id: string; code: string }[],
): Promise<void> {
  const keys = assets.map(({ code }) => codeKey(code));
  const scannedKeys = await keysWithUnknownScans(write, keys);
  const scannedIds = assets
    .filter(({ code }) => scannedKeys.has(codeKey(code)))
    .map(({ id }) => id);
  await adoptScansOfCodes(write, scannedIds);
}
