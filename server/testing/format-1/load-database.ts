import { readFile } from 'node:fs/promises';
import { sql } from 'kysely';
import type { Database } from '../../src/db/database.ts';
import { createMigrator } from '../../src/db/migrate.ts';

/** A few minutes after the last thing in these files happened. */
export const FORMAT_1_SAVED_AT = '2027-01-08T09:15:00.000Z';

/** Makes an empty database one that the first release has been used on. */
export async function loadFormat1Database(db: Database): Promise<void> {
  const { error } = await createMigrator(db).migrateTo('011-backlog');
  if (error !== undefined) throw new Error('The first migrations failed.', { cause: error });

  const rows = await readFile(new URL('database.sql', import.meta.url), 'utf8');
  await sql.raw(rows).execute(db);
}
