import { sql } from 'kysely';
import { expect, onTestFinished } from 'vitest';
import type { Database } from '../../src/db/database.ts';

interface Block {
  /** Settles once a write, or `count` of them, stands waiting for the table. */
  caughtWrite(count?: number): Promise<void>;
  /** Settles once this many queries stand waiting, for the table or for one another. */
  caughtQueries(count: number): Promise<void>;
  lift(): Promise<void>;
}

/** Holds up all writes to a table, or its reads too, so that a fault can strike at a known point. */
export async function blockTable(
  db: Database,
  table: string,
  what: 'writes' | 'reads' = 'writes',
): Promise<Block> {
  const holder = await db.startTransaction().execute();
  const mode = what === 'writes' ? sql`share` : sql`access exclusive`;
  await sql`lock table ${sql.table(table)} in ${mode} mode`.execute(holder);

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
    caughtQueries: (count) => queriesAreWaiting(db, count),
    lift,
  };
}

export async function queriesAreWaiting(db: Database, count: number): Promise<void> {
  const waiting = sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
  `;
  await expect
    .poll(async () => (await waiting.execute(db)).rows.length)
    .toBeGreaterThanOrEqual(count);
}
