import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';

export const UNKNOWN_TIME_ZONE =
  'The database server does not know this time zone. Choose another with the same time.';

/** Node and PostgreSQL each have a list of their own, and both work out a company's days. */
export async function databaseKnowsTimeZone(db: Database, timeZone: string): Promise<boolean> {
  const matches = sql`select name from pg_timezone_names where name = ${timeZone}`;
  const { rows } = await matches.execute(db);
  return rows.length > 0;
}
