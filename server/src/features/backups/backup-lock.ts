import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';

// PostgreSQL frees the lock when its connection ends, so a killed process leaves nothing stuck.
const LOCK = sql`hashtext('backup')`;

/** Waits for a backup that another process is making, then does the work. */
export function withBackupLock<Result>(db: Database, work: () => Promise<Result>): Promise<Result> {
  return db.connection().execute(async (connection) => {
    await sql`select pg_advisory_lock(${LOCK})`.execute(connection);
    return work().finally(() => unlock(connection));
  });
}

/** Does nothing while another process is making a backup. */
export function withBackupLockIfFree(db: Database, work: () => Promise<void>): Promise<void> {
  return db.connection().execute(async (connection) => {
    const { rows } = await sql`select where pg_try_advisory_lock(${LOCK})`.execute(connection);
    if (rows.length > 0) await work().finally(() => unlock(connection));
  });
}

async function unlock(connection: Database): Promise<void> {
  await sql`select pg_advisory_unlock(${LOCK})`.execute(connection);
}
