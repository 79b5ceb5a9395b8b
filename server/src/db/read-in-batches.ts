import { randomUUID } from 'node:crypto';
import { sql, type Expression } from 'kysely';
import type { Database } from './database.ts';

const ROWS_PER_BATCH = 2000;

/**
 * For adding up more rows than should be in memory at once. Other requests get a turn between the
 * batches. `db` must be a transaction, since the cursor lives in one.
 */
export async function* readInBatches<Row>(
  db: Database,
  query: Expression<Row>,
): AsyncGenerator<Row[]> {
  const cursor = sql.id(randomUUID());
  await sql`declare ${cursor} no scroll cursor for ${query}`.execute(db);
  const fetchBatch = sql<Row>`fetch ${sql.lit(ROWS_PER_BATCH)} from ${cursor}`;

  let rows: Row[];
  do {
    ({ rows } = await fetchBatch.execute(db));
    yield rows;
  } while (rows.length === ROWS_PER_BATCH);
}
