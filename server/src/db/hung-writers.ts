// A process that hangs in the middle of a write holds its company's lock, and so blocks every scan.
// These two guards roll such a transaction back after 20 seconds.
import { sql, type RawBuilder } from 'kysely';
import type { Database } from './database.ts';

const TIMEOUT = sql.lit('20s');
const CHECK_EVERY_MS = 10_000;

/**
 * Covers a process that hangs between two queries. Select it in the query that takes the lock.
 * It is set for that transaction only, because others, such as an export's, may idle for longer.
 */
export const setIdleTimeout: RawBuilder<string> = sql`
  set_config('idle_in_transaction_session_timeout', ${TIMEOUT}, true)
`;

/**
 * Covers a process that hangs while it sends a query or reads a result. Its session is not idle,
 * `statement_timeout` cannot interrupt a wait for the client, and `transaction_timeout` needs
 * PostgreSQL 17. So each process looks for such sessions, and ends them.
 */
export function watchForHungWriters(db: Database, stopping: AbortSignal): void {
  // A check that fails, as it does while the database is down, is simply made again later.
  const timer = setInterval(() => void endHungWriters(db).catch(() => {}), CHECK_EVERY_MS);
  stopping.addEventListener('abort', () => clearInterval(timer));
}

async function endHungWriters(db: Database): Promise<void> {
  await sql`
    select pg_terminate_backend(pid)
    from pg_stat_activity join pg_locks using (pid)
    where datname = current_database() and usename = current_user
      -- It is inside writeCompany,
      and relation = 'company_counters'::regclass and mode = 'RowExclusiveLock'
      -- and PostgreSQL is waiting for its process in the middle of a query.
      and state = 'active' and wait_event_type = 'Client'
      and state_change < now() - interval ${TIMEOUT}
  `.execute(db);
}
