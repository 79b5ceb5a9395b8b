import { sql } from 'kysely';
import type { Database } from '../../src/db/database.ts';

/** The product never erases a company, so this is SQL. Logins belong to no company, and stay. */
export async function eraseCompany(db: Database, id: string): Promise<void> {
  const { rows: tables } = await sql<{ name: string }>`
    select table_name as name from information_schema.columns
    where table_schema = current_schema and column_name = 'company_id'
  `.execute(db);

  const deletions = tables.map(
    ({ name }) =>
      sql`${sql.id(`erased_${name}`)} as (delete from ${sql.id(name)} where company_id = ${id})`,
  );
  // Foreign keys are checked when a statement ends, so within one the order does not matter.
  await sql`with ${sql.join(deletions)} delete from companies where id = ${id}`.execute(db);
  await eraseJobs(db, id);
}

/** They would fail without their company. */
async function eraseJobs(db: Database, companyId: string): Promise<void> {
  const { rows } = await sql`select where to_regclass('pgboss.job') is not null`.execute(db);
  if (rows.length > 0) await sql`delete from pgboss.job where group_id = ${companyId}`.execute(db);
}
