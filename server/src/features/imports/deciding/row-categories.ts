import type { Category } from '@tracking/domain/schemas/category';
import { nameKey } from '@tracking/domain/text';
import { loadCategories } from '../../assets/match-categories.ts';
import type { ImportContext } from './context.ts';
import type { ListRow } from './decision.ts';

export type RowCategory = Pick<Category, 'name' | 'usefulLifeYears'>;

/** Gives each row's category as it is stored, or else as the file first spells it. */
export async function loadRowCategories(
  context: ImportContext,
  rows: ListRow[],
): Promise<(row: ListRow) => RowCategory | undefined> {
  const names = [...new Set(rows.flatMap(({ values }) => values.category ?? []))];
  const stored = await loadCategories(context, names.map(nameKey));

  const byName = new Map<string | undefined, RowCategory>();
  for (const name of names) {
    const key = nameKey(name);
    const firstSpelling = context.newCategories.get(key) ?? name;
    context.newCategories.set(key, firstSpelling);
    byName.set(name, stored.get(key) ?? { name: firstSpelling, usefulLifeYears: null });
  }
  return ({ values }) => byName.get(values.category);
}
