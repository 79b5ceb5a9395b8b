import { lookAlikeKey, looksAlike } from '@tracking/domain/look-alike';
import type { LookAlike } from '@tracking/domain/schemas/look-alike';
import { anyOf } from '../../db/conditions.ts';
import type { CompanyScope } from '../../db/database.ts';

/** For each name in turn, the accounts that look like it. One with the same name is left out. */
export async function findLookAlikeAccounts(
  { db, companyId }: CompanyScope,
  names: string[],
): Promise<LookAlike[][]> {
  const accounts = await db
    .selectFrom('accounts')
    .select(['id', 'name', 'active'])
    .where('companyId', '=', companyId)
    .where('lookAlikeKey', '=', anyOf([...new Set(names.map(lookAlikeKey))]))
    .orderBy('nameOrder')
    .execute();

  const byKey = Map.groupBy(accounts, (account) => lookAlikeKey(account.name));
  return names.map((name) => {
    const withKey = byKey.get(lookAlikeKey(name)) ?? [];
    return withKey.filter((account) => looksAlike(name, account.name));
  });
}
