import { sql } from 'kysely';
import { expect, onTestFinished } from 'vitest';
import type { Database } from '../../src/db/database.ts';

interface Block {
  /** Settles once a write, or `count` of them, stands waiting for the table. */
  caughtWrite(count?: number): Promise<void>;
  lift(): Promise<void>;
}

/** Holds up all writes to a table, so that a fault can strike at a known point. */
export async function blockTable(db: Database, table: string): Promise<Block> {
  const holder = await db.startTransaction().execute();
  await sql`lock table ${sql.table(table)} in share mode`.execute(holder);

  async function countWaiting(): Promise<number> {
    const { rows } = await sql`
      select from pg_locks join pg_database on pg_database.oid = database
      where datname = current_database() and relation = ${table}::regclass
        and mode = 'RowExclusiveLock' and not granted
    `.execute(db);
    return rows.length;
  }

  async function lift(): Promise<void> {
    if (!holder.isRolledBack) await holder.rollback().execute();
  }
  onTestFinished(lift);

  return {
    async caughtWrite(count = 1) {
      await expect.poll(countWaiting).toBeGreaterThanOrEqual(count);
    },
    lift,
  };
}
