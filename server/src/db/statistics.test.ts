import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { emptyCompany } from '../../testing/companies.ts';
import { server } from '../../testing/server-of-this-file.ts';

test("a growing company gets into the planner's statistics without autovacuum", async () => {
  const { admin } = await emptyCompany();
  await sql`alter table accounts set (autovacuum_enabled = false)`.execute(server.db);

  for (let count = 0; count < 64; count += 1) await admin.addAccount();

  const knownCompanies = sql`
    select most_common_vals::text as ids from pg_stats
    where tablename = 'accounts' and attname = 'company_id'
  `;
  await expect
    .poll(() => knownCompanies.execute(server.db))
    .toMatchObject({ rows: [{ ids: expect.stringContaining(admin.company.id) }] });
});
