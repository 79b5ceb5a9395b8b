import { codeKey } from '@tracking/domain/code';
import type { Write } from '../../../db/write.ts';
import { insertAssets } from '../../assets/create-asset.ts';
import { updateAssets } from '../../assets/edit-asset.ts';
import { adoptScansOfCodes, keysWithUnknownScans } from '../../tracking/adopt-unknown-scans.ts';
import type { AssetPlan } from '../deciding/decide-assets.ts';
import { storeDisposals } from './store-disposals.ts';
import { storeMoves } from './store-moves.ts';
import { storeMatchedLocations } from './store-places.ts';

/** Also creates the accounts and locations that they need. */
export async function storeAssets(write: Write, plans: AssetPlan[]): Promise<void> {
  const creations = plans.filter((plan) => plan.action === 'create');
  const updates = plans.filter((plan) => plan.action === 'update');
  const moves = updates.flatMap(({ before, move }) =>
    move ? { assetId: before.id, ...move } : [],
  );
  await storeMatchedLocations(
    write,
    [...creations, ...moves].map(({ location }) => location),
  );

  const edits = updates.filter(({ changes }) => Object.keys(changes).length > 0);
  await updateAssets(write, edits);
  await storeMoves(write, moves);

  const newAssets = creations.map(({ asset }) => asset);
  await insertAssets(write, newAssets);
  const heldAssets = creations.filter(({ disposal }) => !disposal).map(({ asset }) => asset);
  await adoptEarlierScans(write, heldAssets);

  const disposals = plans.flatMap((plan) => {
    const { id } = plan.action === 'create' ? plan.asset : plan.before;
    return plan.disposal ? { id, ...plan.disposal } : [];
  });
  await storeDisposals(write, disposals);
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
