import type { BulkResult } from '@tracking/domain/schemas/bulk-assets';
import { anyOf } from '../../db/conditions.ts';
import type { Write } from '../../db/write.ts';
import { adoptScansOfCodes } from '../tracking/adopt-unknown-scans.ts';
import { loadChosenAssets, skipSome, type StoredAsset } from './chosen-assets.ts';
import { closeFinds } from './decide-finds.ts';
import { NOT_DELETED, saveDeletion } from './delete-asset.ts';

const LOCATION_IS_DEACTIVATED =
  'Its location is deactivated. Restore it from its own page, and choose another.';

/** Each goes back to where it was. Of two with one code, the one that is named first does. */
export async function restoreAssets(write: Write, assetIds: string[]): Promise<BulkResult> {
  const chosen = await loadChosenAssets(write, assetIds);
  const deleted = chosen.filter((asset) => asset.deletedAt !== null);
  const takenCodes = await findTakenCodes(write, deleted);
  const deactivated = await findDeactivatedLocations(write, deleted);

  const { allowed, skipped } = skipSome(deleted, ({ codeKey, locationId }) => {
    if (takenCodes.has(codeKey)) return 'Another asset has its code.';
    if (deactivated.has(locationId)) return LOCATION_IS_DEACTIVATED;
    takenCodes.add(codeKey);
    return undefined;
  });

  const changedIds = allowed.map(({ id }) => id);
  await saveDeletion(write, 'restored', allowed, NOT_DELETED);
  await closeFinds(write, changedIds);
  await adoptScansOfCodes(write, changedIds);
  return { changedIds, skipped };
}

async function findTakenCodes(write: Write, assets: StoredAsset[]): Promise<Set<string>> {
  const others = await write.db
    .selectFrom('assets')
    .select('codeKey')
    .where('companyId', '=', write.companyId)
    .where('codeKey', '=', anyOf(assets.map(({ codeKey }) => codeKey)))
    .where('deletedAt', 'is', null)
    .execute();
  return new Set(others.map(({ codeKey }) => codeKey));
}

async function findDeactivatedLocations(write: Write, assets: StoredAsset[]): Promise<Set<string>> {
  const locations = await write.db
    .selectFrom('locations')
    .select('id')
    .where('companyId', '=', write.companyId)
    .where('id', '=', anyOf(assets.map(({ locationId }) => locationId)))
    .where('active', '=', false)
    .execute();
  return new Set(locations.map(({ id }) => id));
}
