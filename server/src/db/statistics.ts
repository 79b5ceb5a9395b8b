import { sql } from 'kysely';
import type { Database } from './database.ts';

const FIRST_WRITE_WORTH_IT = 64;

/**
 * PostgreSQL takes a company that its statistics have not seen to have one row in each table, and
 * then picks plans that are a thousand times too slow. Autovacuum does not notice a small company
 * that grows beside a large one, so each doubling of a company's writes refreshes them.
 */
export function refreshStatisticsIfDue(db: Database, writeNumber: number): void {
  const isDue = writeNumber >= FIRST_WRITE_WORTH_IT && Number.isInteger(Math.log2(writeNumber));
  if (!isDue) return;

  // Nobody waits for it, and a failure costs only speed.
  sql`analyze (skip_locked) accounts, locations, assets, placements, scans, changes`
    .execute(db)
    .catch(() => {});
}
