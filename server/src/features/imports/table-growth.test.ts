import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { emptyCompany } from '../../../testing/companies.ts';
import { brewerList, importList } from '../../../testing/imports.ts';
import { server } from '../../../testing/server-of-this-file.ts';

/** Autovacuum's own runs are not counted. */
async function timesAssetsWereAnalysed() {
  const { rows } = await sql<{ analyzeCount: number }>`
    select analyze_count from pg_stat_user_tables where relname = 'assets'
  `.execute(server.db);
  return rows[0]?.analyzeCount;
}

test('a large import has the assets analysed on the way, and not only at its end', async () => {
  const { admin } = await emptyCompany();

  await importList(admin, 'assets', brewerList(1000));

  await expect.poll(timesAssetsWereAnalysed).toBeGreaterThan(1);
});
