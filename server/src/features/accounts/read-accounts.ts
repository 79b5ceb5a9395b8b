import { ACCOUNT_FIELDS, fieldsVisibleTo } from '@tracking/domain/record-fields';
import type { Account, AccountQuery } from '@tracking/domain/schemas/account';
import type { Member } from '@tracking/domain/schemas/member';
import type { Page } from '@tracking/domain/schemas/page';
import { nameKey } from '@tracking/domain/text';
import type { SelectQueryBuilder } from 'kysely';
import { containing } from '../../db/conditions.ts';
import type { Database } from '../../db/database.ts';
import type { DB } from '../../db/tables.ts';
import { errors } from '../../errors.ts';
import { decodeCursor, sortKey, toPage } from '../../http/cursor.ts';
import { visibleExtra } from '../fields/read-fields.ts';

/** The accounts of the member's company, with the fields that the member may see. */
export function selectAccounts(
  db: Database,
  member: Member,
): SelectQueryBuilder<DB, 'accounts', Account> {
  return db
    .selectFrom('accounts')
    .select(['id', 'version', 'name', 'active'])
    .select(fieldsVisibleTo(member, ACCOUNT_FIELDS))
    .select(visibleExtra(member).as('extra'))
    .where('companyId', '=', member.companyId);
}

export async function getAccount(db: Database, member: Member, id: string): Promise<Account> {
  return selectAccounts(db, member)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => errors.notFound('account'));
}

export async function listAccounts(
  db: Database,
  member: Member,
  { q, active, cursor, limit }: AccountQuery,
): Promise<Page<Account>> {
  let accounts = selectAccounts(db, member);
  if (q) accounts = accounts.where('searchText', 'like', containing(q));
  if (active !== undefined) accounts = accounts.where('active', '=', active);
  if (cursor) accounts = accounts.where('nameKey', '>', decodeCursor(cursor, sortKey));

  const rows = await accounts
    .orderBy('nameKey')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, (account) => nameKey(account.name));
}
