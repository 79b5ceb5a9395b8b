// The names in revenue files that are no account's own. They change no record, so like an import's
// remembered columns they are stored outside the company's writes.
import type { RevenueName, RevenueNameQuery } from '@tracking/domain/schemas/import-revenue';
import type { Page } from '@tracking/domain/schemas/page';
import { nameKey } from '@tracking/domain/text';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { CompanyScope, Database } from '../../../db/database.ts';
import type { DB } from '../../../db/tables.ts';
import { errors } from '../../../errors.ts';
import { decodeCursor, sortKey, toPage } from '../../../http/cursor.ts';
import type { ImportKey } from '../stored-imports.ts';
import type { NameToRemember } from './unmatched-names.ts';

export async function saveNamesToRemember(
  db: Database,
  { companyId, id }: ImportKey,
  names: NameToRemember[],
): Promise<void> {
  await db
    .deleteFrom('importNames')
    .where('companyId', '=', companyId)
    .where('importId', '=', id)
    .execute();
  await sql`
    insert into import_names (company_id, import_id, name_key, name, account_id)
    select ${companyId}, ${id}, * from unnest(
      ${names.map(({ key }) => key)}::text[],
      ${names.map(({ name }) => name)}::text[],
      ${names.map(({ accountId }) => accountId)}::uuid[]
    )
  `.execute(db);
}

export async function rememberRevenueNames(
  db: Database,
  { companyId, id }: ImportKey,
): Promise<void> {
  await sql`
    insert into revenue_names (company_id, import_id, name_key, name, account_id)
    select company_id, import_id, name_key, name, account_id from import_names
    where company_id = ${companyId} and import_id = ${id}
    on conflict (company_id, name_key) do update
    set account_id = excluded.account_id, import_id = excluded.import_id
  `.execute(db);
}

export async function forgetNamesOf(db: Database, { companyId, id }: ImportKey): Promise<void> {
  await db
    .deleteFrom('revenueNames')
    .where('companyId', '=', companyId)
    .where('importId', '=', id)
    .execute();
}

export async function listRevenueNames(
  scope: CompanyScope,
  { q, cursor, limit }: RevenueNameQuery,
): Promise<Page<RevenueName>> {
  let names = selectNames(scope).select(sql<string>`names.name_key`.as('key'));
  if (q) names = names.where(sql<boolean>`strpos(names.name_key, ${nameKey(q)}) > 0`);
  if (cursor) names = names.where(sql<boolean>`names.name_key > ${decodeCursor(cursor, sortKey)}`);

  const rows = await names
    .orderBy('key')
    .limit(limit + 1)
    .execute();
  const { items, nextCursor } = toPage(rows, limit, ({ key }) => key);
  return { items: items.map(({ key, ...name }) => name), nextCursor };
}

/** Null ignores the name. The months that are already imported stay as they are. */
export async function changeRevenueName(
  scope: CompanyScope,
  id: string,
  accountId: string | null,
): Promise<RevenueName> {
  const { db, companyId } = scope;
  const name = await selectNames(scope)
    .where(sql<boolean>`names.id = ${id}`)
    .executeTakeFirstOrThrow(() => errors.notFound('name'));
  const accountName = accountId === null ? null : await nameOfAccount(scope, accountId);
  await db
    .updateTable('revenueNames')
    .set({ accountId, importId: null })
    .where('companyId', '=', companyId)
    .where('id', '=', id)
    .execute();
  return { ...name, accountId, accountName };
}

export async function forgetRevenueName(
  { db, companyId }: CompanyScope,
  id: string,
): Promise<void> {
  await db
    .deleteFrom('revenueNames')
    .where('companyId', '=', companyId)
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow(() => errors.notFound('name'));
}

/** A name whose account has been erased is as good as forgotten. */
function selectNames({ db, companyId }: CompanyScope): SelectQueryBuilder<DB, never, RevenueName> {
  const currentId = sql<string>`coalesce((
    select merged_into_id from removed_records
    where (company_id, id) = (names.company_id, names.account_id)
  ), names.account_id)`;
  return db
    .selectFrom('revenueNames as names')
    .leftJoin('accounts', (join) =>
      join.onRef('accounts.companyId', '=', 'names.companyId').on('accounts.id', '=', currentId),
    )
    .select(['names.id', 'names.name', 'accounts.id as accountId', 'accounts.name as accountName'])
    .where('names.companyId', '=', companyId)
    .where((eb) => eb('names.accountId', 'is', null).or('accounts.id', 'is not', null));
}

async function nameOfAccount({ db, companyId }: CompanyScope, id: string): Promise<string> {
  const { name } = await db
    .selectFrom('accounts')
    .select('name')
    .where('companyId', '=', companyId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => errors.invalid({ accountId: 'There is no such account.' }));
  return name;
}
