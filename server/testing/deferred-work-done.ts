import { sql } from 'kysely';
import { vi } from 'vitest';
import type { Database } from '../src/db/database.ts';
import { TRACKING_QUEUE } from '../src/features/tracking/defer-work.ts';

/** Waits until the server has run the jobs that the company's writes deferred. */
export async function deferredWorkDone(db: Database, companyId: string): Promise<void> {
  const unfinished = sql`
    select from pgboss.job
    where name = ${TRACKING_QUEUE} and group_id = ${companyId} and state <> 'completed'
  `;
  await vi.waitUntil(async () => (await unfinished.execute(db)).rows.length === 0, 60_000);
}
