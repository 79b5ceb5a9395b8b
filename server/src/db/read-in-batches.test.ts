import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { server } from '../../testing/server-of-this-file.ts';
import { readInBatches } from './read-in-batches.ts';
import { readSnapshot } from './snapshot.ts';

test.each([0, 4000, 4001])('each of %i rows comes once, in order', async (count) => {
  const query = sql<{ rowNumber: number }>`select generate_series(1, ${count}::int) as row_number`;

  const batches = await readSnapshot(server.db, (db) => Array.fromAsync(readInBatches(db, query)));

  const numbers = batches.flat().map(({ rowNumber }) => rowNumber);
  expect(numbers).toEqual(Array.from({ length: count }, (_, index) => index + 1));
});
