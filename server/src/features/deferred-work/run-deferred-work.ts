import type { FastifyBaseLogger } from 'fastify';
import type { PgBoss } from 'pg-boss';
import { isDatabaseOutage } from '../../db/outage.ts';
import { writeCompany, type Write } from '../../db/write.ts';
import type { Services } from '../../services.ts';
import { renewPlaceSearchText } from '../assets/place-search-text.ts';
import { copyCategoryNames } from '../categories/copy-category-names.ts';
import { adoptScansOfCodes } from '../tracking/adopt-unknown-scans.ts';
import { continueMerges } from '../merges/continue-merges.ts';
import {
  defer,
  TRACKING_QUEUE,
  type TrackingJob,
  type TrackingTask,
} from '../tracking/defer-work.ts';
import { markStrays, markStraysAround } from '../tracking/mark-strays.ts';
import { reattributeScans } from '../tracking/reattribute-scans.ts';
import { recomputeBackdatedMoves } from '../tracking/recompute-tracking.ts';
import { remeasureAssets } from '../tracking/remeasure.ts';
import { renewSignedFor } from '../tracking/signed-loans.ts';

/** Each reads the records afresh, so jobs may run late, twice or in any order. */
const TASKS: Record<TrackingTask, (write: Write, ids: string[]) => Promise<void>> = {
  remeasureAssets,
  reattributeScans,
  markStrays,
  markStraysAround,
  recomputeBackdatedMoves,
  adoptScansOfCodes,
  copyCategoryNames,
  continueMerges,
  renewPlaceSearchText,
  renewSignedFor,
};

const QUEUE_OPTIONS = {
  retryLimit: 1000,
  retryDelay: 1,
  retryBackoff: true,
  retryDelayMax: 3600,
  // The job of a killed process runs again once it has been silent for this long.
  heartbeatSeconds: 10,
  // Ten years, so that the jobs in an old backup still run after a restore.
  retentionSeconds: 10 * 365 * 24 * 3600,
  deleteAfterSeconds: 3600,
};

const WORKERS = {
  // A company's jobs are one group. They take one worker, and leave the other to other companies.
  localConcurrency: 2,
  localGroupConcurrency: 1,
  batchSize: 1,
  pollingIntervalSeconds: 1,
  // No pause between jobs while more are waiting.
  burstWhenBatchFull: true,
};

/** Runs each deferred job in a write of its own, so that scans get in between. */
export async function startTrackingJobs(
  jobs: PgBoss,
  services: Services,
  log: FastifyBaseLogger,
): Promise<void> {
  async function run({ companyId, task, ids }: TrackingJob): Promise<void> {
    try {
      await writeCompany(services, { companyId, id: null }, (write) => TASKS[task](write, ids));
    } catch (error) {
      if (!isDatabaseOutage(error)) log.error({ job: task, err: error }, 'Job failed');
      throw error;
    }
  }

  await jobs.createQueue(TRACKING_QUEUE, QUEUE_OPTIONS);
  await queueUpgradeTasks(services);
  await jobs.work<TrackingJob>(TRACKING_QUEUE, WORKERS, async (batch) => {
    for (const job of batch) await run(job.data);
  });
}

/** Migrations run before pg-boss has started, so they leave their tasks in a table. */
async function queueUpgradeTasks(services: Services): Promise<void> {
  const companies = services.db.selectFrom('upgradeTasks').select('companyId').distinct();
  for (const { companyId } of await companies.execute()) {
    await writeCompany(services, { companyId, id: null }, async (write) => {
      const tasks = await write.db
        .deleteFrom('upgradeTasks')
        .where('companyId', '=', companyId)
        .returning(['task', 'recordIds'])
        .execute();
      for (const { task, recordIds } of tasks) await defer(write, task, recordIds);
    });
  }
}
