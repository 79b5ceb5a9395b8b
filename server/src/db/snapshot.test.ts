import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { server } from '../../testing/server-of-this-file.ts';
import { readSnapshot } from './snapshot.ts';

test('a snapshot gives up at its next query once its signal is aborted', async () => {
  const leaving = new AbortController();

  const reading = readSnapshot(
    server.db,
    async (db) => {
      leaving.abort(new Error('Left.'));
      await sql`select 1`.execute(db);
    },
    leaving.signal,
  );

  await expect(reading).rejects.toThrow('Left.');
});
