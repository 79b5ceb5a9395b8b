import { can } from '@tracking/domain/permissions';
import { ACCOUNT_FIELDS, fieldsVisibleTo } from '@tracking/domain/record-fields';
import type { Account, AccountQuery } from '@tracking/domain/schemas/account';
import type { Member } from '@tracking/domain/schemas/member';
import type { Page } from '@tracking/domain/schemas/page';
import { nameOrder } from '@tracking/domain/sort-order';
import { sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { DB } from '../../db/tables.ts';
import { decodeCursor, sortKey, toPage } from '../../http/cursor.ts';
import { visibleExtra } from '../fields/read-fields.ts';
import { hasWordsWithExtra } from '../fields/search-extra.ts';
import { missingRecordError } from '../tracking/follow-merges.ts';
import { revenueInForce } from './revenue-in-force.ts';

/** The accounts of the member's company, with the fields that the member may see. */
export function selectAccounts(
  db: Database,
  member: Member,
): SelectQueryBuilder<DB, 'accounts', Account> {
  const fields = fieldsVisibleTo(member, ACCOUNT_FIELDS);
  return db
    .selectFrom('accounts')
    .select(['id', 'version', 'name', 'active'])
    .select(fields.filter((field) => field !== 'annualRevenueCents'))
    .$if(can(member, 'seeRevenue'), (accounts) =>
      accounts.select([revenueInForce.as('annualRevenueCents'), 'revenueMonthCount']),
    )
    .select(visibleExtra(member).as('extra'))
    .where('companyId', '=', member.companyId);
}

export async function getAccount(db: Database, member: Member, id: string): Promise<Account> {
  const account = await selectAccounts(db, member).where('id', '=', id).executeTakeFirst();
  if (account) return account;
  throw await missingRecordError({ db, companyId: member.companyId }, 'account', id);
}

export function accountHasWords(member: Member, query: string): Expression<SqlBool> {
  return hasWordsWithExtra(member, sql`search_text || contact_search_text`, query);
}

export async function listAccounts(
  db: Database,
  member: Member,
  { q, active, cursor, limit }: AccountQuery,
): Promise<Page<Account>> {
  let accounts = selectAccounts(db, member);
  if (q) accounts = accounts.where(accountHasWords(member, q));
  if (active !== undefined) accounts = accounts.where('active', '=', active);
  if (cursor) accounts = accounts.where('nameOrder', '>', decodeCursor(cursor, sortKey));

  const rows = await accounts
    .orderBy('nameOrder')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, (account) => nameOrder(account.name));
}
