import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { emptyCompany } from '../../testing/companies.ts';
import { brewerList, importList } from '../../testing/imports.ts';
import { server } from '../../testing/server-of-this-file.ts';

async function companiesKnownIn(table: string) {
  const { rows } = await sql<{ ids: string }>`
    select most_common_vals::text as ids from pg_stats
    where tablename = ${table} and attname = 'company_id'
  `.execute(server.db);
  return rows[0]?.ids;
}

test("a growing company gets into the planner's statistics without autovacuum", async () => {
  const { admin } = await emptyCompany();
  await sql`alter table accounts set (autovacuum_enabled = false)`.execute(server.db);

  for (let count = 0; count < 64; count += 1) await admin.addAccount();

  await expect.poll(() => companiesKnownIn('accounts')).toContain(admin.company.id);
});

test("a company that imports a short list gets into the planner's statistics", async () => {
  const { admin } = await emptyCompany();
  await sql`alter table assets set (autovacuum_enabled = false)`.execute(server.db);

  await importList(admin, 'assets', brewerList(30));

  await expect.poll(() => companiesKnownIn('assets')).toContain(admin.company.id);
});
