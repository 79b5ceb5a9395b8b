import { checkDisposalDate } from '@tracking/domain/asset-figures';
import type { Asset, AssetDeletion } from '@tracking/domain/schemas/asset';
import type { Company } from '@tracking/domain/schemas/company';
import { dateIn } from '@tracking/domain/time';
import { logChanges } from '../../db/change-log.ts';
import { nextVersion, type Write } from '../../db/write.ts';
import { errors, refuseIfAny } from '../../errors.ts';
import { requireActive } from '../locations/active.ts';
import { adoptUnknownScans } from '../tracking/adopt-unknown-scans.ts';
import { reassignAssets } from '../tracking/reassign-assets.ts';
import { getStoredAsset } from './read-assets.ts';

type Deletion = Pick<Asset, 'deletedAt' | 'deleteReason' | 'disposedOn'>;

/** The history stays, and the code becomes free. */
export async function deleteAsset(
  write: Write,
  company: Company,
  id: string,
  { deleteReason = 'other', disposedOn: givenDate }: AssetDeletion,
): Promise<void> {
  const asset = await getStoredAsset(write, id);
  if (asset.deletedAt !== null) throw errors.assetDeleted();

  // What was entered by mistake was never held, so it is not disposed of either.
  const today = dateIn(company.timeZone, write.now);
  const disposedOn = deleteReason === 'mistake' ? null : (givenDate ?? today);
  if (disposedOn !== null) refuseIfAny(checkDisposalDate(disposedOn, asset.purchaseDate, today));

  await saveDeletion(write, asset, { deletedAt: write.now, deleteReason, disposedOn });
}

/** It goes back to where it was, unless another location is given. */
export async function restoreAsset(write: Write, id: string, locationId?: string): Promise<void> {
  const asset = await getStoredAsset(write, id);
  if (asset.deletedAt === null) return;

  if (locationId === undefined || locationId === asset.locationId) {
    await requireActive(write, 'location', asset.locationId);
  } else {
    await reassignAssets(write, [id], locationId, write.now);
  }
  await saveDeletion(write, asset, { deletedAt: null, deleteReason: null, disposedOn: null });
  await adoptUnknownScans(write, id, asset.code);
}

async function saveDeletion(write: Write, before: Asset, after: Deletion): Promise<void> {
  await write.db
    .updateTable('assets')
    .set({ ...after, version: nextVersion, changeSeq: write.seq })
    .where('companyId', '=', write.companyId)
    .where('id', '=', before.id)
    .execute();

  const action = after.deletedAt === null ? 'restored' : 'deleted';
  await logChanges(write, [{ recordType: 'asset', recordId: before.id, action, before, after }]);
}
