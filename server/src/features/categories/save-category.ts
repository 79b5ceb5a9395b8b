import type { CategoryEdit } from '@tracking/domain/schemas/category';
import { nameKey } from '@tracking/domain/text';
import { logAction, logEdit } from '../../db/change-log.ts';
import { changesOf } from '../../db/edits.ts';
import { nextVersion, type Write } from '../../db/write.ts';
import { errors } from '../../errors.ts';
import { followCategory, releaseCategory } from '../task-progress/follow-records.ts';
import { updateAssetsOfCategory } from './copy-category-names.ts';
import { findCategory, getCategory } from './read-categories.ts';

export async function editCategory(write: Write, id: string, edit: CategoryEdit): Promise<void> {
  const before = await getCategory(write, id);
  const changes = changesOf(before, edit);
  if (Object.keys(changes).length === 0) return;

  // Another length keeps the start, or it would put off every machine that counts from there.
  const { name, serviceIntervalDays } = { ...before, ...changes };
  const serviceIntervalSetAt =
    serviceIntervalDays === null ? null : (before.serviceIntervalSetAt ?? write.now);

  await write.db
    .updateTable('categories')
    .set({ ...changes, serviceIntervalSetAt, nameKey: nameKey(name), version: nextVersion })
    .where('companyId', '=', write.companyId)
    .where('id', '=', id)
    .execute();
  await logEdit(write, 'category', before, changes);
  if (changes.name !== undefined) {
    await updateAssetsOfCategory(write, id);
    await followCategory(write, id);
  }
}

export async function mergeCategory(write: Write, id: string, intoId: string): Promise<void> {
  const merged = await getCategory(write, id);
  const survivor = await findCategory(write, intoId);
  if (survivor === undefined) throw errors.unknownReference('intoId', 'category');
  if (id === intoId) throw errors.invalid({ intoId: 'Choose another category.' });

  // Those merged into this one earlier follow it, so that one step always reaches the survivor.
  await write.db
    .updateTable('categories')
    .set({ mergedIntoId: intoId, version: nextVersion })
    .where('companyId', '=', write.companyId)
    .where((eb) => eb('id', '=', id).or('mergedIntoId', '=', id))
    .execute();
  await logAction(write, 'merged', 'category', merged, { mergedInto: survivor.name });
  await updateAssetsOfCategory(write, id);
  await followCategory(write, id, intoId);
}

export async function deleteCategory(write: Write, id: string): Promise<void> {
  const category = await getCategory(write, id);
  const withMerged = write.db
    .selectFrom('categories')
    .select('id')
    .where('companyId', '=', write.companyId)
    .where((eb) => eb('id', '=', id).or('mergedIntoId', '=', id));

  const asset = await write.db
    .selectFrom('assets')
    .select('id')
    .where('companyId', '=', write.companyId)
    .where('categoryId', 'in', withMerged)
    .limit(1)
    .executeTakeFirst();
  if (asset) {
    const message = 'Some assets, perhaps deleted ones, have this category. Merge it instead.';
    throw errors.conflict('id', message);
  }

  await releaseCategory(write, id);
  await write.db
    .deleteFrom('categories')
    .where('companyId', '=', write.companyId)
    .where('id', 'in', withMerged)
    .execute();
  await logAction(write, 'deleted', 'category', { id }, { name: category.name });
}
