import { anyOf } from '../../../db/conditions.ts';
import type { Deciding } from './decision.ts';

const ID_COLUMN = { account: 'locations.accountId', location: 'locations.id' } as const;

/** Those of these accounts or locations that hold assets, and so cannot be deactivated. */
export async function loadHolders(
  { db, companyId }: Deciding,
  kind: 'account' | 'location',
  ids: string[],
): Promise<Set<string | null>> {
  if (ids.length === 0) return new Set();
  const holders = await db
    .selectFrom('locations')
    .select((eb) => eb.ref(ID_COLUMN[kind]).as('holderId'))
    .where('locations.companyId', '=', companyId)
    .where(ID_COLUMN[kind], '=', anyOf(ids))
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
  return new Set(holders.map(({ holderId }) => holderId));
}
