import { lookAlikeKey, looksAlike } from '@tracking/domain/look-alike';
import type { LookAlike } from '@tracking/domain/schemas/look-alike';
import { anyOf } from '../../db/conditions.ts';
import type { CompanyScope } from '../../db/database.ts';

interface LocationName {
  /** Null for storage. */
  accountId: string | null;
  name: string;
}

/** For each name in turn, the locations of its account that look like it, but differ. */
export async function findLookAlikeLocations(
  { db, companyId }: CompanyScope,
  names: LocationName[],
): Promise<LookAlike[][]> {
  const keys = new Set(names.map(({ name }) => lookAlikeKey(name)));
  const accountIds = new Set(names.flatMap(({ accountId }) => accountId ?? []));
  const locations = await db
    .selectFrom('locations')
    .select(['id', 'accountId', 'name', 'active'])
    .where('companyId', '=', companyId)
    .where('lookAlikeKey', '=', anyOf([...keys]))
    .where((eb) => eb('accountId', '=', anyOf([...accountIds])).or('accountId', 'is', null))
    .orderBy('nameOrder')
    .execute();

  const byKey = Map.groupBy(locations, keyWithinCompany);
  return names.map((wanted) => {
    const withKey = byKey.get(keyWithinCompany(wanted)) ?? [];
    const lookAlikes = withKey.filter((location) => looksAlike(wanted.name, location.name));
    return lookAlikes.map(({ id, name, active }) => ({ id, name, active }));
  });
}

function keyWithinCompany({ accountId, name }: LocationName): string {
  return `${accountId} ${lookAlikeKey(name)}`;
}
