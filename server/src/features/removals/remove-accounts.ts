import { anyOf } from '../../db/conditions.ts';
import type { Write } from '../../db/write.ts';
import { recordRemovals } from './record-removals.ts';

/** Erases accounts for good. Remove their locations first. The caller logs it. */
export async function removeAccounts(write: Write, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  await recordRemovals(write, 'account', ids);
  await write.db
    .deleteFrom('accounts')
    .where('companyId', '=', write.companyId)
    .where('id', '=', anyOf(ids))
    .execute();
}
