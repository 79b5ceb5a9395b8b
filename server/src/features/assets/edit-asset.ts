import { checkAssetFigures } from '@tracking/domain/asset-figures';
import { codeKey } from '@tracking/domain/code';
import { formerCodesAfter } from '@tracking/domain/former-codes';
import type { Asset, AssetEdit } from '@tracking/domain/schemas/asset';
import type { Identity } from '@tracking/domain/schemas/auth';
import { assetSearchText } from '@tracking/domain/search';
import { dateIn } from '@tracking/domain/time';
import { logEdit } from '../../db/change-log.ts';
import { changesOf } from '../../db/edits.ts';
import { nextVersion, type Write } from '../../db/write.ts';
import { errors, refuseIfAny } from '../../errors.ts';
import { requirePermission } from '../../http/access.ts';
import { checkPaymentStands, paymentYear } from '../tax/recorded-payment.ts';
import { adoptUnknownScans } from '../tracking/adopt-unknown-scans.ts';
import { reassignAssets } from '../tracking/reassign-assets.ts';
import { getStoredAsset } from './read-assets.ts';

/** A member who may move assets, but not edit them, can change the location alone. */
export async function editAsset(
  write: Write,
  { member, company }: Identity,
  id: string,
  { unknownScanId, ...edit }: AssetEdit,
): Promise<void> {
  const before = await getStoredAsset(write, id);
  if (before.deletedAt !== null) throw errors.assetDeleted();
  const { locationId, ...changes } = changesOf(before, edit);
  // Refused even when unchanged, or the answer would give the hidden value away.
  if (edit.useTaxPaid !== undefined) requirePermission(member, 'administer');
  if (unknownScanId !== undefined) requirePermission(member, 'editAssets');

  if (Object.keys(changes).length > 0) {
    requirePermission(member, 'editAssets');
    refuseIfAny(checkAssetFigures({ ...before, ...changes }, dateIn(company.timeZone, write.now)));
    refuseIfAny(checkPaymentStands(changes, await readPaymentYear(write, id)));
    await saveChanges(write, before, changes);
  }
  if (locationId !== undefined) await reassignAssets(write, [id], locationId, write.now);
  if (changes.code !== undefined || unknownScanId !== undefined) {
    await adoptUnknownScans(write, id, changes.code ?? before.code, unknownScanId);
  }
}

async function readPaymentYear(write: Write, id: string): Promise<number | null> {
  const { year } = await write.db
    .selectFrom('assets')
    .select(paymentYear.as('year'))
    .where('companyId', '=', write.companyId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return year;
}

async function saveChanges(
  write: Write,
  before: Asset,
  changes: Partial<Omit<AssetEdit, 'unknownScanId'>>,
): Promise<void> {
  const after = { ...before, ...changes };
  await write.db
    .updateTable('assets')
    .set({ ...changes, codeKey: codeKey(after.code), searchText: assetSearchText(after) })
    .set({ formerCodes: JSON.stringify(formerCodesAfter(before, after.code, write.now)) })
    .set({ version: nextVersion, changeSeq: write.seq })
    .$if(changes.working !== undefined, (update) =>
      update.set({ workingSetAt: write.now, workingSetByScanId: null }),
    )
    .where('companyId', '=', write.companyId)
    .where('id', '=', before.id)
    .execute();
  await logEdit(write, 'asset', before, changes);
}
