import { checkAssetFigures } from '@tracking/domain/asset-figures';
import { extraValuesAfter } from '@tracking/domain/extra-values';
import { formerCodesAfter } from '@tracking/domain/former-codes';
import { fieldNames } from '@tracking/domain/record-fields';
import type { AssetEdit, AssetFields } from '@tracking/domain/schemas/asset';
import type { Identity } from '@tracking/domain/schemas/auth';
import { dateIn } from '@tracking/domain/time';
import type { Insertable, Selectable } from 'kysely';
import { logChanges } from '../../db/change-log.ts';
import { changesOf } from '../../db/edits.ts';
import type { Assets } from '../../db/tables.ts';
import type { Write } from '../../db/write.ts';
import { errors, refuseIfAny } from '../../errors.ts';
import { requirePermission } from '../../http/access.ts';
import { checkExtra } from '../fields/check-extra.ts';
import { recountTasksOfAssets } from '../task-progress/recount-tasks.ts';
import { adoptUnknownScans } from '../tracking/adopt-unknown-scans.ts';
import { addDeskMarks } from '../tracking/desk-marks.ts';
import { presentIdOf } from '../tracking/follow-merges.ts';
import { reassignAssets } from '../tracking/reassign-assets.ts';
import { assetKeys } from './asset-keys.ts';
import { matchCategories } from './match-categories.ts';
import { getStoredAsset } from './read-assets.ts';
import { checkPaymentNotUndone, paymentYear } from './recorded-payment.ts';
import { refuseHiddenFields } from './refuse-hidden-fields.ts';

export interface AssetUpdate {
  before: Selectable<Assets>;
  changes: Partial<Omit<AssetFields, 'locationId'> & Pick<Assets, 'installedOn'>>;
}

/**
 * A member who may move assets, but not edit them, can change the location alone. Gives the other
 * fields that changed.
 */
export async function editAsset(
  write: Write,
  { member, company }: Identity,
  id: string,
  { unknownScanId, ...edit }: AssetEdit,
): Promise<AssetUpdate['changes']> {
  const before = await getStoredAsset(write, id);
  if (before.deletedAt !== null) throw errors.assetDeleted();
  await refuseHiddenFields(write.db, member, edit);
  if (unknownScanId !== undefined) requirePermission(member, 'editAssets');
  const extra = await checkExtra(write, 'asset', edit.extra, before.extra);
  const presentId = edit.locationId && (await presentIdOf(write, edit.locationId));
  const { locationId, ...changes } = changesOf(before, { ...edit, locationId: presentId, extra });

  if (Object.keys(changes).length > 0) {
    requirePermission(member, 'editAssets');
    if (changes.useTaxPaid !== undefined) requirePermission(member, 'administer');
    refuseIfAny(checkAssetFigures({ ...before, ...changes }, dateIn(company.timeZone, write.now)));
    refuseIfAny(checkPaymentNotUndone(changes, await readPaymentYear(write, id)));
    await updateAssets(write, [{ before, changes }]);
  }
  if (locationId !== undefined) await reassignAssets(write, [id], locationId, write.now);
  if (changes.code !== undefined || unknownScanId !== undefined) {
    await adoptUnknownScans(write, id, changes.code ?? before.code, unknownScanId);
  }
  return changes;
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

/** Stores checked changes. Each `before` must have been read in this write. */
export async function updateAssets(write: Write, given: AssetUpdate[]): Promise<void> {
  const categoryNamed = await matchCategories(
    write,
    given.map(({ changes }) => changes.category),
  );
  const updates = given.map(({ before, changes }) => {
    if (changes.category === undefined) return { before, changes, categoryId: before.categoryId };
    const { id = null, name = null } = categoryNamed(changes.category) ?? {};
    return { before, changes: { ...changes, category: name }, categoryId: id };
  });

  const rows = updates.map((update) => ({
    ...updatedRow(write, update),
    categoryId: update.categoryId,
  }));
  if (rows[0] === undefined) return;
  const columns = fieldNames(rows[0]);

  // Every row exists already. An upsert is the typed way to give many rows their own values at once.
  await write.db
    .insertInto('assets')
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .columns(['companyId', 'id'])
        .doUpdateSet((eb) =>
          Object.fromEntries(columns.map((column) => [column, eb.ref(`excluded.${column}`)])),
        ),
    )
    .execute();

  const marked = rows.filter((row, index) => row.working !== updates[index]?.before.working);
  await addDeskMarks(write, marked, write.now);
  const recategorized = updates.filter(
    ({ before, categoryId }) => categoryId !== before.categoryId,
  );
  const recategorizedIds = recategorized.map(({ before }) => before.id);
  await recountTasksOfAssets(write, recategorizedIds, write.now);
  await logChanges(
    write,
    updates.map(({ before, changes }) => ({
      recordType: 'asset',
      recordId: before.id,
      action: 'edited',
      before,
      after: changes,
    })),
  );
}

function updatedRow(write: Write, { before, changes }: AssetUpdate): Required<Insertable<Assets>> {
  const after = { ...before, ...changes, extra: extraValuesAfter(before.extra, changes.extra) };
  if (after.working !== before.working) {
    after.workingSetAt = write.now;
    after.workingSetByScanId = null;
    after.deskWorking = after.working;
    after.deskWorkingAt = write.now;
  }
  return {
    ...after,
    version: before.version + 1,
    changeSeq: write.seq,
    ...assetKeys(after),
    formerCodes: JSON.stringify(formerCodesAfter(before, after.code, write.now)),
  };
}
