import type { Category } from '@tracking/domain/schemas/category';
import { compareNames } from '@tracking/domain/sort-order';
import type { SelectQueryBuilder } from 'kysely';
import type { CompanyScope } from '../../db/database.ts';
import type { DB } from '../../db/tables.ts';
import { errors } from '../../errors.ts';

function selectCategories({
  db,
  companyId,
}: CompanyScope): SelectQueryBuilder<DB, 'categories', Category> {
  return db
    .selectFrom('categories')
    .select(['id', 'version', 'name', 'icon', 'usefulLifeYears'])
    .select(['serviceIntervalDays', 'serviceIntervalSetAt'])
    .where('companyId', '=', companyId)
    .where('mergedIntoId', 'is', null);
}

export async function listCategories(scope: CompanyScope): Promise<Category[]> {
  const categories = await selectCategories(scope).execute();
  return categories.toSorted((one, other) => compareNames(one.name, other.name));
}

export function findCategory(scope: CompanyScope, id: string): Promise<Category | undefined> {
  return selectCategories(scope).where('id', '=', id).executeTakeFirst();
}

export async function getCategory(scope: CompanyScope, id: string): Promise<Category> {
  const category = await findCategory(scope, id);
  if (category === undefined) throw errors.notFound('category');
  return category;
}
