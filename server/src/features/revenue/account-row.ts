import type { Selectable } from 'kysely';
import type { CompanyScope } from '../../db/database.ts';
import type { Accounts } from '../../db/tables.ts';
import { missingRecordError } from '../tracking/follow-merges.ts';

/** The account as it is stored, where `annualRevenueCents` is the typed figure. */
export async function getAccountRow(
  scope: CompanyScope,
  id: string,
): Promise<Selectable<Accounts>> {
  const account = await scope.db
    .selectFrom('accounts')
    .selectAll()
    .where('companyId', '=', scope.companyId)
    .where('id', '=', id)
    .executeTakeFirst();
  if (account) return account;
  throw await missingRecordError(scope, 'account', id);
}
