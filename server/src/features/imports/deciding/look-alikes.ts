import { lookAlikeKey } from '@tracking/domain/look-alike';
import type { LookAlikeName } from '@tracking/domain/schemas/import';
import { findLookAlikeAccounts } from '../../accounts/look-alike-accounts.ts';
import type { ImportContext } from './context.ts';

/** The file's unknown accounts that look like one of the company's, or like an earlier row's. */
export async function findLookAlikeNames(context: ImportContext): Promise<LookAlikeName[]> {
  const unknown = [...context.unknownAccounts];
  if (unknown.length === 0) return [];
  const names = unknown.map(([, { name }]) => name);
  const accountsLike = await findLookAlikeAccounts(context, names);

  const firstNames = new Map<string, string>();
  return unknown.flatMap<LookAlikeName>(([key, { name, row }], index) => {
    const account = accountsLike[index]?.[0];
    if (account) return { key, row, name, similarName: account.name, accountId: account.id };

    const similarName = firstNames.get(lookAlikeKey(name));
    if (similarName !== undefined) return { key, row, name, similarName, accountId: null };
    firstNames.set(lookAlikeKey(name), name);
    return [];
  });
}
