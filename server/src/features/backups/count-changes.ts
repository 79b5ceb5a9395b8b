import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';

/**
 * Both only grow, and only at a commit. So a dump holds every change that was counted before it
 * began, which comparing times would not promise for a slow transaction.
 */
export interface ChangeCounts {
  writes: number;
  accessLosses: number;
}

export function countChanges(db: Database): Promise<ChangeCounts> {
  return db
    .selectNoFrom([
      sql<number>`(select coalesce(sum(change_seq), 0) from company_counters)`.as('writes'),
      sql<number>`(select count(*) from access_losses)`.as('accessLosses'),
    ])
    .executeTakeFirstOrThrow();
}

/** False when `npm run backup` meets a database of an earlier version, which it leaves as it is. */
export async function canCountChanges(db: Database): Promise<boolean> {
  const { rows } = await sql`select where to_regclass('access_losses') is not null`.execute(db);
  return rows.length > 0;
}
