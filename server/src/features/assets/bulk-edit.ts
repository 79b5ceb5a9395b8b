import { checkAssetFigures } from '@tracking/domain/asset-figures';
import type { BulkEdit, BulkResult, SharedFields } from '@tracking/domain/schemas/bulk-assets';
import type { Member } from '@tracking/domain/schemas/member';
import { nameKey } from '@tracking/domain/text';
import { dateIn } from '@tracking/domain/time';
import { anyOf } from '../../db/conditions.ts';
import { changesOf } from '../../db/edits.ts';
import type { Write } from '../../db/write.ts';
import { refuseIfAny } from '../../errors.ts';
import { requirePermission } from '../../http/access.ts';
import { checkExtra } from '../fields/check-extra.ts';
import { loadChosenAssets, skipSome, type StoredAsset } from './chosen-assets.ts';
import { updateAssets } from './edit-asset.ts';
import { checkPaymentNotUndone } from './recorded-payment.ts';

/** Gives the same values to many assets. One that would refuse them by itself is skipped. */
export async function editAssets(
  write: Write,
  member: Member,
  edit: BulkEdit,
): Promise<BulkResult> {
  if (edit.changes.useTaxPaid !== undefined) requirePermission(member, 'administer');
  const today = dateIn(write.company.timeZone, write.now);
  refuseIfAny(checkAssetFigures(edit.changes, today));
  const values = await withCheckedExtra(write, edit.changes);

  const assets = await loadChosenAssets(write, edit.assetIds);
  const paymentYears = await readPaymentYears(write, edit.assetIds);
  const { allowed, skipped } = skipSome(assets, (asset) => {
    if (asset.deletedAt !== null) return 'It has been deleted.';
    const changes = changesTo(asset, values);
    const faults = {
      ...checkAssetFigures({ ...asset, ...changes }, today),
      ...checkPaymentNotUndone(changes, paymentYears.get(asset.id) ?? null),
    };
    return Object.values(faults)[0];
  });

  const updates = allowed
    .map((before) => ({ before, changes: changesTo(before, values) }))
    .filter(({ changes }) => Object.keys(changes).length > 0);
  await updateAssets(write, updates);
  return { changedIds: updates.map(({ before }) => before.id), skipped };
}

async function withCheckedExtra(write: Write, values: SharedFields): Promise<SharedFields> {
  // `checkExtra` gives only what differs from an empty record, so it leaves out the emptied fields.
  const emptied = Object.fromEntries(Object.keys(values.extra ?? {}).map((id) => [id, null]));
  return { ...values, extra: { ...emptied, ...(await checkExtra(write, 'asset', values.extra)) } };
}

/** Those of the values that the asset does not have already. */
function changesTo(asset: StoredAsset, { extra = {}, ...own }: SharedFields): SharedFields {
  const changes: SharedFields = changesOf(asset, { ...own, version: asset.version });
  if (changes.category && nameKey(changes.category) === nameKey(asset.category ?? '')) {
    delete changes.category;
  }
  if (Object.entries(extra).some(([id, value]) => value !== (asset.extra[id] ?? null))) {
    changes.extra = extra;
  }
  return changes;
}

async function readPaymentYears(write: Write, assetIds: string[]): Promise<Map<string, number>> {
  const payments = await write.db
    .selectFrom('useTaxPayments')
    .select(['assetId', 'year'])
    .where('companyId', '=', write.companyId)
    .where('assetId', '=', anyOf(assetIds))
    .execute();
  return new Map(payments.map(({ assetId, year }) => [assetId, year]));
}
