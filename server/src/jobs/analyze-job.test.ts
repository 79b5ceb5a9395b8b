import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { emptyCompany } from '../../testing/companies.ts';
import { server } from '../../testing/server-of-this-file.ts';
import { scanOf } from '../../testing/values.ts';
import { analyzeChangedTables } from './analyze-job.ts';

async function scansKnownToThePlanner() {
  await analyzeChangedTables(server.db);
  const { rows } = await sql`select reltuples from pg_class where relname = 'scans'`.execute(
    server.db,
  );
  return rows;
}

test('a table in which many rows have changed gets new statistics', async () => {
  const { scanner } = await emptyCompany();

  await scanner.send(Array.from({ length: 300 }, () => scanOf({ code: 'NEW-01' })));

  // PostgreSQL publishes its counts of changed rows up to 10 seconds late.
  await expect.poll(scansKnownToThePlanner).toEqual([{ reltuples: 300 }]);
});
