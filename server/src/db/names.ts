import { sql, type RawBuilder } from 'kysely';

/**
 * The name of the record that `idColumn` points to. Unlike a join, it is looked up only for the
 * rows of the page, and adds almost nothing to the time spent planning the query.
 */
export function nameOf(
  table: 'accounts' | 'assets' | 'locations' | 'members',
  companyId: string,
  idColumn: string,
): RawBuilder<string | null> {
  return sql`(
    select named.name from ${sql.table(table)} as named
    where named.company_id = ${companyId} and named.id = ${sql.ref(idColumn)}
  )`;
}

/** The name of the account of the location that `idColumn` points to. Null for storage. */
export function accountNameAt(companyId: string, idColumn: string): RawBuilder<string | null> {
  return sql`(
    select ${nameOf('accounts', companyId, 'site.accountId')} from locations as site
    where site.company_id = ${companyId} and site.id = ${sql.ref(idColumn)}
  )`;
}
