import type { CompanyScope } from '../../../db/database.ts';
import { listMerged, type MergedRecord } from '../../removals/merged-names.ts';
import type { NamedAccount } from '../deciding/load-merges.ts';

export interface CurrentAccounts {
  /** The id of a merged account gives its survivor, and that of an erased one gives nothing. */
  byId: Map<string, NamedAccount>;
  accounts: NamedAccount[];
  /** The latest first. */
  merged: MergedRecord[];
}

export async function loadCurrentAccounts(scope: CompanyScope): Promise<CurrentAccounts> {
  const stored = await scope.db
    .selectFrom('accounts')
    .select(['id', 'name', 'customerNumber'])
    .where('companyId', '=', scope.companyId)
    .execute();
  const merged = await listMerged(scope, 'account');
  const byId = new Map(stored.map((account) => [account.id, account]));

  // A merged account is still stored while its merge runs.
  for (const { id, survivorId } of merged) {
    const survivor = byId.get(survivorId);
    if (survivor) byId.set(id, survivor);
    else byId.delete(id);
  }
  return { byId, accounts: stored.filter((account) => byId.get(account.id) === account), merged };
}
