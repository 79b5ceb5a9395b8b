import { checkAssetFigures } from '@tracking/domain/asset-figures';
import type {
  BulkEdit,
  BulkEditResult,
  BulkResult,
  SharedFields,
} from '@tracking/domain/schemas/bulk-assets';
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

/** Gives the same values to many assets. */
export async function editAssets(
  write: Write,
  member: Member,
  edit: BulkEdit,
): Promise<BulkEditResult> {
  if (edit.changes.useTaxPaid !== undefined) requirePermission(member, 'administer');
  refuseIfAny(checkAssetFigures(edit.changes, dateIn(write.company.timeZone, write.now)));
  const values = await withCheckedExtra(write, edit.changes);

  const assets = await loadChosenAssets(write, edit.assetIds);
  const result = await giveValues(write, assets, () => values);
  return { ...result, changeIds: await readLastChangeIds(write, result.changedIds) };
}

/** An asset that would refuse its values in an edit of its own is skipped. */
export async function giveValues(
  write: Write,
  assets: StoredAsset[],
  valuesFor: (asset: StoredAsset) => SharedFields,
): Promise<BulkResult> {
  const today = dateIn(write.company.timeZone, write.now);
  const paymentYears = await readPaymentYears(write, assets);
  const { allowed, skipped } = skipSome(assets, (asset) => {
    if (asset.deletedAt !== null) return 'It has been deleted.';
    const changes = changesTo(asset, valuesFor(asset));
    const faults = {
      ...checkAssetFigures({ ...asset, ...changes }, today),
      ...checkPaymentNotUndone(changes, paymentYears.get(asset.id) ?? null),
    };
    return Object.values(faults)[0];
  });

  const updates = allowed
    .filter((asset) => !hasValues(asset, valuesFor(asset)))
    .map((before) => ({ before, changes: changesTo(before, valuesFor(before)) }));
  await updateAssets(write, updates);
  return { changedIds: updates.map(({ before }) => before.id), skipped };
}

export function hasValues(asset: StoredAsset, values: SharedFields): boolean {
  return Object.keys(changesTo(asset, values)).length === 0;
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

async function withCheckedExtra(write: Write, values: SharedFields): Promise<SharedFields> {
  // `checkExtra` gives only what differs from an empty record, so it leaves out the emptied fields.
  const emptied = Object.fromEntries(Object.keys(values.extra ?? {}).map((id) => [id, null]));
  return { ...values, extra: { ...emptied, ...(await checkExtra(write, 'asset', values.extra)) } };
}

async function readPaymentYears(write: Write, assets: StoredAsset[]): Promise<Map<string, number>> {
  const payments = await write.db
    .selectFrom('useTaxPayments')
    .select(['assetId', 'year'])
    .where('companyId', '=', write.companyId)
    .where('assetId', '=', anyOf(assets.map(({ id }) => id)))
    .execute();
  return new Map(payments.map(({ assetId, year }) => [assetId, year]));
}

async function readLastChangeIds(write: Write, assetIds: string[]): Promise<string[]> {
  const changes = await write.db
    .selectFrom('changes')
    .select(({ fn }) => fn.max('id').as('id'))
    .where('companyId', '=', write.companyId)
    .where('recordId', '=', anyOf(assetIds))
    .groupBy('recordId')
    .execute();
  return changes.map(({ id }) => String(id));
}
