import { codeKey } from '@tracking/domain/code';
import type { Write } from '../../../db/write.ts';
import { insertAssets } from '../../assets/create-asset.ts';
import { updateAssets } from '../../assets/edit-asset.ts';
import { adoptScansOfCodes, keysWithUnknownScans } from '../../tracking/adopt-unknown-scans.ts';
import type { AssetPlan, AssetRowPlan } from '../deciding/decide-assets.ts';
import { storeDisposals } from './store-disposals.ts';
import { storeAgreements, storeFills } from './store-fills.ts';
import { storeMoves } from './store-moves.ts';
import { storeMatchedLocations } from './store-places.ts';
import { storeLastServices } from './store-service.ts';

/** Also creates the accounts and locations that they need. */
export async function storeAssets(write: Write, rowPlans: AssetRowPlan[]): Promise<void> {
  const fills = rowPlans.flatMap(({ place }) => place ?? []);
  await storeFills(write, fills);

  const plans = rowPlans.flatMap(({ asset }) => asset ?? []);
  const creations = plans.filter((plan) => plan.action === 'create');
  const updates = plans.filter((plan) => plan.action === 'update');
  const moves = updates.flatMap(({ before, move }) =>
    move ? { assetId: before.id, ...move } : [],
  );
  await storeMatchedLocations(
    write,
    [...creations, ...moves].map(({ location }) => location),
  );
  const agreements = rowPlans.flatMap(({ agreement }) => agreement ?? []);
  await storeAgreements(write, agreements);

  const edits = updates.filter(({ changes }) => Object.keys(changes).length > 0);
  await updateAssets(write, edits);
  await storeMoves(write, moves);

  const newAssets = creations.map(({ asset }) => asset);
  await insertAssets(write, newAssets);
  const heldAssets = creations.filter(({ disposal }) => !disposal).map(({ asset }) => asset);
  await adoptEarlierScans(write, heldAssets);

  const services = plans.flatMap((plan) =>
    plan.lastServicedOn ? { assetId: assetIdOf(plan), servicedOn: plan.lastServicedOn } : [],
  );
  await storeLastServices(write, services);

  const disposals = plans.flatMap((plan) =>
    plan.disposal ? { id: assetIdOf(plan), ...plan.disposal } : [],
  );
  await storeDisposals(write, disposals);
}

function assetIdOf(plan: AssetPlan): string {
  return plan.action === 'create' ? plan.asset.id : plan.before.id;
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
