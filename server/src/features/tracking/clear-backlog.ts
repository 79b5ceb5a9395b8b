import { setTimeout } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import { isDatabaseOutage } from '../../db/outage.ts';
import type { BacklogTask } from '../../db/tables.ts';
import { writeCompany, type Write } from '../../db/write.ts';
import type { Services } from '../../services.ts';
import { markStrays, markStraysAround } from './mark-strays.ts';
import { reattributeScans } from './reattribute-scans.ts';
import { remeasureAssets } from './remeasure.ts';
import { retrackBackdatedMoves } from './retrack-assets.ts';

const CHECK_EVERY_MS = 1000;

/** Each goes by the records as they are when it runs, so a change made since does no harm. */
const TASKS: Record<BacklogTask, (write: Write, ids: string[]) => Promise<void>> = {
  remeasureAssets,
  refileScans: reattributeScans,
  retrackBackdatedMoves,
  markStrays,
  markStraysAround,
};

/** Does the work that was put off, a chunk to a write, so that scans get in between. */
export async function keepClearingBacklog(
  services: Services,
  log: FastifyBaseLogger,
  stopping: AbortSignal,
): Promise<void> {
  while (!stopping.aborted) {
    try {
      await clearBacklog(services, stopping);
    } catch (error) {
      if (!isDatabaseOutage(error)) log.error({ job: 'clear-backlog', err: error }, 'Job failed');
    }
    await setTimeout(CHECK_EVERY_MS, undefined, { signal: stopping }).catch(() => {});
  }
}

/** Companies take turns. */
async function clearBacklog(services: Services, stopping: AbortSignal): Promise<void> {
  const companies = services.db.selectFrom('backlog').select('companyId').distinct();
  while (!stopping.aborted) {
    const waiting = await companies.execute();
    if (waiting.length === 0) return;
    for (const { companyId } of waiting) {
      await writeCompany(services, { companyId, id: null }, clearOldestChunk);
    }
  }
}

async function clearOldestChunk(write: Write): Promise<void> {
  const oldest = write.db
    .selectFrom('backlog')
    .select(({ fn }) => fn.min('id').as('id'))
    .where('companyId', '=', write.companyId);
  const chunk = await write.db
    .deleteFrom('backlog')
    .where('companyId', '=', write.companyId)
    .where('id', '=', oldest)
    .returning(['task', 'recordIds'])
    .executeTakeFirst();
  // Another process may have taken the last one.
  if (chunk) await TASKS[chunk.task](write, chunk.recordIds);
}
