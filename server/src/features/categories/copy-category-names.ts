import { anyOf } from '../../db/conditions.ts';
import type { Write } from '../../db/write.ts';
import { updateAssets } from '../assets/edit-asset.ts';
import { deferTheRest } from '../tracking/defer-work.ts';

/** Each asset holds a copy of its category's name. Call this after a rename or a merge. */
export async function updateAssetsOfCategory(write: Write, categoryId: string): Promise<void> {
  const assets = await write.db
    .selectFrom('assets')
    .select('id')
    .where('companyId', '=', write.companyId)
    .where('categoryId', '=', categoryId)
    .execute();
  await copyCategoryNames(write, await deferTheRest(write, 'copyCategoryNames', assets));
}

/** Gives each asset the present name of its category, or of the one that it was merged into. */
export async function copyCategoryNames(write: Write, assetIds: string[]): Promise<void> {
  const assets = await write.db
    .selectFrom('assets')
    .innerJoin('categories as own', 'own.id', 'assets.categoryId')
    .innerJoin('categories as present', (join) =>
      join.on((eb) => eb('present.id', '=', eb.fn.coalesce('own.mergedIntoId', 'own.id'))),
    )
    .selectAll('assets')
    .select('present.name as presentName')
    .where('assets.companyId', '=', write.companyId)
    .where('own.companyId', '=', write.companyId)
    .where('present.companyId', '=', write.companyId)
    .where('assets.id', '=', anyOf(assetIds))
    .execute();

  await updateAssets(
    write,
    assets.map(({ presentName, ...before }) => ({ before, changes: { category: presentName } })),
  );
}
