import { checkAssetFigures } from '@tracking/domain/asset-figures';
import { codeKey } from '@tracking/domain/code';
import type { AssetEdit } from '@tracking/domain/schemas/asset';
import type { Identity } from '@tracking/domain/schemas/auth';
import { assetSearchText } from '@tracking/domain/search';
import { dateIn } from '@tracking/domain/time';
import { logEdit } from '../../db/change-log.ts';
import { changesOf } from '../../db/edits.ts';
import { nextVersion, type Write } from '../../db/write.ts';
import { errors, refuseIfAny } from '../../errors.ts';
import { requirePermission } from '../../http/access.ts';
import { requireActive } from '../locations/require-active.ts';
import { adoptUnknownScans } from '../tracking/adopt-unknown-scans.ts';
import { addPlacements } from '../tracking/placements.ts';
import { refileScans } from '../tracking/refile-scans.ts';
import { getStoredAsset } from './read-assets.ts';

/** A member who may move assets, but not edit them, can change the location alone. */
export async function editAsset(
  write: Write,
  { member, company }: Identity,
  id: string,
  edit: AssetEdit,
): Promise<void> {
  const before = await getStoredAsset(write, id);
  if (before.deletedAt !== null) throw errors.assetDeleted();
  const changes = changesOf(before, edit);
  const after = { ...before, ...changes };
  const { locationId, ...otherChanges } = changes;

  if (Object.keys(otherChanges).length > 0) requirePermission(member, 'editAssets');
  if (edit.useTaxPaid !== undefined) requirePermission(member, 'administer');
  refuseIfAny(checkAssetFigures(after, dateIn(company.timeZone, write.now)));
  if (locationId !== undefined) await requireActive(write, 'location', locationId);

  await write.db
    .updateTable('assets')
    .set({ ...changes, codeKey: codeKey(after.code), searchText: assetSearchText(after) })
    .set({ version: nextVersion, changeSeq: write.seq })
    .$if(changes.working !== undefined, (update) =>
      update.set({ workingSetAt: write.now, workingSetByScanId: null }),
    )
    .where('companyId', '=', write.companyId)
    .where('id', '=', id)
    .execute();
  await logEdit(write, 'asset', before, changes);

  if (locationId !== undefined) {
    await addPlacements(write, [{ assetId: id, locationId, at: write.now, scanId: null }]);
    await refileScans(write, [id], write.now);
  }
  if (changes.code !== undefined) await adoptUnknownScans(write, id, changes.code);
}
