import { checkDisposalDate } from '@tracking/domain/asset-figures';
import type { BulkDeletion, BulkResult } from '@tracking/domain/schemas/bulk-assets';
import { dateIn } from '@tracking/domain/time';
import type { Write } from '../../db/write.ts';
import { loadChosenAssets, skipSome } from './chosen-assets.ts';
import { disposalOf, saveDeletion } from './delete-asset.ts';

/** Gives many assets the same disposal. One that is deleted already keeps its own. */
export async function deleteAssets(write: Write, deletion: BulkDeletion): Promise<BulkResult> {
  const today = dateIn(write.company.timeZone, write.now);
  const disposal = disposalOf({ purchaseDate: null }, deletion, today);
  const { disposedOn } = disposal;

  const assets = await loadChosenAssets(write, deletion.assetIds);
  const { allowed, skipped } = skipSome(assets, ({ deletedAt, purchaseDate }) => {
    if (deletedAt !== null) return 'It was already deleted.';
    if (disposedOn === null) return undefined;
    return checkDisposalDate(disposedOn, purchaseDate, today).disposedOn;
  });

  await saveDeletion(write, 'deleted', allowed, { deletedAt: write.now, ...disposal });
  return { changedIds: allowed.map(({ id }) => id), skipped };
}
