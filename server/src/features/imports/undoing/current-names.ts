import { anyOf } from '../../../db/conditions.ts';
import type { CompanyScope } from '../../../db/database.ts';
import { findSurvivors } from '../../tracking/follow-merges.ts';
import { placementsIn } from './grouped-values.ts';
import type { AssetValues, Values } from './record-values.ts';

type SomeValues = Values & Partial<Pick<AssetValues, 'category' | 'locationId'>>;

/**
 * Gives a function that names an asset's locations and category as they are now. A merge or a
 * rename since the import then counts as no change, and nothing is restored to a record that it
 * replaced.
 */
export async function loadCurrentNames(
  scope: CompanyScope,
  all: SomeValues[],
): Promise<(values: SomeValues) => SomeValues> {
  const survivors = await findSurvivors(scope, all.flatMap(locationIdsIn));
  const categoryIds = all.flatMap(({ category }) => category?.id ?? []);
  const categoryNames = await loadCategoryNames(scope, categoryIds);
  const survivorOf = (id: string): string => survivors.get(id) ?? id;

  return (values) => {
    const { category, locationId } = values;
    const followed = { ...values };
    // A category that has been deleted since is made again from its name.
    if (category) followed.category = { name: categoryNames.get(category.id) ?? category.name };
    if (locationId) followed.locationId = survivorOf(locationId);
    for (const { field, placement } of placementsIn(values)) {
      if (placement === null) continue;
      followed[field] = { ...placement, locationId: survivorOf(placement.locationId) };
    }
    return followed;
  };
}

export function locationIdsIn(values: SomeValues): string[] {
  const placed = placementsIn(values).flatMap(({ placement }) => placement?.locationId ?? []);
  return values.locationId ? [values.locationId, ...placed] : placed;
}

async function loadCategoryNames(
  { db, companyId }: CompanyScope,
  ids: string[],
): Promise<Map<string | undefined, string>> {
  const categories = await db
    .selectFrom('categories as own')
    .innerJoin('categories as present', (join) =>
      join.on((eb) => eb('present.id', '=', eb.fn.coalesce('own.mergedIntoId', 'own.id'))),
    )
    .select(['own.id', 'present.name'])
    .where('own.companyId', '=', companyId)
    .where('present.companyId', '=', companyId)
    .where('own.id', '=', anyOf([...new Set(ids)]))
    .execute();
  return new Map(categories.map(({ id, name }) => [id, name]));
}
