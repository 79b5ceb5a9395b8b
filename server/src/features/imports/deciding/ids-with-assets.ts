import { anyOf } from '../../../db/conditions.ts';
import type { ImportContext } from './context.ts';

/** Those of these accounts or locations that hold assets, and so cannot be deactivated. */
export async function findIdsWithAssets(
  { db, companyId }: ImportContext,
  kind: 'account' | 'location',
  ids: string[],
): Promise<Set<string | null>> {
  if (ids.length === 0) return new Set();
  const idColumn = kind === 'account' ? 'accountId' : 'id';
  const locations = await db
    .selectFrom('locations')
    .select(['id', 'accountId'])
    .where('companyId', '=', companyId)
    .where(idColumn, '=', anyOf(ids))
    .where((eb) =>
      eb.exists(
        eb
          .selectFrom('assets')
          .select('assets.id')
          .where('assets.companyId', '=', companyId)
          .whereRef('assets.locationId', '=', 'locations.id')
          .where('assets.deletedAt', 'is', null),
      ),
    )
    .execute();
  return new Set(locations.map((location) => location[idColumn]));
}
