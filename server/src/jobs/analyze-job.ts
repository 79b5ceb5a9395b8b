import type { FastifyBaseLogger } from 'fastify';
import { sql } from 'kysely';
import type { PgBoss } from 'pg-boss';
import type { Database } from '../db/database.ts';
import { logFailures } from '../logs/log-failures.ts';

const QUEUE = 'analyze-tables';
const MANY_CHANGED_ROWS = 200;

/**
 * PostgreSQL plans badly for a company that its statistics have not seen. Autovacuum renews them
 * only once a tenth of a table has changed, which a small company beside a huge one never causes.
 */
export async function startAnalyzeJob(
  jobs: PgBoss,
  db: Database,
  log: FastifyBaseLogger,
): Promise<void> {
  // This policy keeps at most one job waiting.
  await jobs.createQueue(QUEUE, { policy: 'short' });
  await jobs.schedule(QUEUE, '* * * * *');
  const analyze = logFailures(log, QUEUE, () => analyzeChangedTables(db));
  await jobs.work(QUEUE, { pollingIntervalSeconds: 10 }, analyze);
}

export async function analyzeChangedTables(db: Database): Promise<void> {
  const { rows: tables } = await sql<{ name: string }>`
    select relname as name from pg_stat_user_tables
    where schemaname = current_schema() and n_mod_since_analyze >= ${MANY_CHANGED_ROWS}
  `.execute(db);
  for (const { name } of tables) await sql`analyze (skip_locked) ${sql.id(name)}`.execute(db);
}
