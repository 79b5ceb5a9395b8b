import { sql } from 'kysely';
import type { Database } from './database.ts';

const CHECK_EVERY_MS = 10_000;

/**
 * A process that hangs with a large query half sent, or its result half read, is not idle, so
 * `endIfAbandoned` misses it. No timeout of PostgreSQL's covers that, and the other processes must.
 */
export function keepEndingStuckWriters(db: Database, stopping: AbortSignal): void {
  // While the database is away, there is nothing to end.
  const timer = setInterval(() => void endStuckWriters(db).catch(() => {}), CHECK_EVERY_MS);
  stopping.addEventListener('abort', () => clearInterval(timer));
}

async function endStuckWriters(db: Database): Promise<void> {
  await sql`
    select pg_terminate_backend(pid)
    from pg_stat_activity join pg_locks using (pid)
    where datname = current_database() and usename = current_user
      and relation = 'company_counters'::regclass and mode = 'RowExclusiveLock'
      and state = 'active' and wait_event_type = 'Client'
      and state_change < now() - interval '20 seconds'
  `.execute(db);
}
