import { randomUUID } from 'node:crypto';
import { iconForCategory } from '@tracking/domain/category-icon';
import type { Category } from '@tracking/domain/schemas/category';
import { nameKey } from '@tracking/domain/text';
import { logCreations } from '../../db/change-log.ts';
import { anyOf } from '../../db/conditions.ts';
import type { Write } from '../../db/write.ts';

type MatchedCategory = Pick<Category, 'id' | 'name' | 'usefulLifeYears'>;

type CategoryName = string | null | undefined;

/** Finds each name's category, in any case or spacing. A new name makes the category. */
export async function matchCategories(
  write: Write,
  givenNames: CategoryName[],
): Promise<(name: CategoryName) => MatchedCategory | undefined> {
  const names = [...new Set(givenNames)].filter((name) => typeof name === 'string');
  const byKey = await loadCategories(write, names.map(nameKey));

  const created: MatchedCategory[] = [];
  for (const name of names) {
    if (byKey.has(nameKey(name))) continue;
    const category = { id: randomUUID(), name, usefulLifeYears: null };
    byKey.set(nameKey(name), category);
    created.push(category);
  }
  await insertCategories(write, created);

  return (name) => (name ? byKey.get(nameKey(name)) : undefined);
}

/** By `nameKey`. */
export async function loadCategories(
  write: Pick<Write, 'db' | 'companyId'>,
  keys: string[],
): Promise<Map<string, MatchedCategory>> {
  if (keys.length === 0) return new Map();
  const categories = await write.db
    .selectFrom('categories')
    .select(['id', 'name', 'nameKey', 'usefulLifeYears'])
    .where('companyId', '=', write.companyId)
    .where('nameKey', '=', anyOf(keys))
    .where('mergedIntoId', 'is', null)
    .execute();
  return new Map(categories.map((category) => [category.nameKey, category]));
}

async function insertCategories(write: Write, categories: MatchedCategory[]): Promise<void> {
  if (categories.length === 0) return;
  const rows = categories.map((category) => ({
    ...category,
    companyId: write.companyId,
    nameKey: nameKey(category.name),
    icon: iconForCategory(category.name),
  }));
  await write.db.insertInto('categories').values(rows).execute();
  await logCreations(write, 'category', categories);
}
