import type { FastifyBaseLogger } from 'fastify';
import { fromKysely, type Job, type PgBoss } from 'pg-boss';
import type { Database } from '../../db/database.ts';
import type { ImportState } from '../../db/tables.ts';
import { retryDuringOutage } from '../../jobs/retry-during-outage.ts';
import type { Services } from '../../services.ts';
import { updateImport, type ImportKey } from './stored-imports.ts';

// By the heartbeat, another server takes over the job of one that died and stays down.
const OPTIONS = { retryLimit: 2, retryDelay: 1, heartbeatSeconds: 30, expireInSeconds: 4 * 3600 };
const WORKERS = {
  localConcurrency: 2,
  batchSize: 1,
  pollingIntervalSeconds: 1,
  burstWhenBatchFull: true,
};

/** A commit or an undo: long work that is done in many writes, and goes on after a restart. */
export interface ImportWork {
  queue: string;
  /** The import's state while the work is under way. */
  state: ImportState;
  failedState: ImportState;
  /** Says whether it got to the end. */
  run(services: Services, key: ImportKey, pause: AbortSignal): Promise<boolean>;
}

interface ImportQueue {
  start(): Promise<void>;
  add(transaction: Database, key: ImportKey): Promise<void>;
  /** Spares a job that has just been added the wait for the next poll. */
  wake(): void;
  pause(): void;
}

export function createImportQueue(
  jobs: PgBoss,
  services: Services,
  log: FastifyBaseLogger,
  work: ImportWork,
): ImportQueue {
  const { db } = services;
  const { queue, state, failedState } = work;
  const pausing = new AbortController();
  let workerId = '';

  async function runJob({ data: key, retryCount }: Job<ImportKey>): Promise<void> {
    try {
      const isFinished = await retryDuringOutage(pausing.signal, () =>
        work.run(services, key, pausing.signal),
      );
      if (!isFinished) await jobs.send(queue, key);
    } catch (error) {
      log.error({ job: queue, err: error }, 'Job failed');
      if (retryCount < OPTIONS.retryLimit) throw error;
      await updateImport(db, key).set({ state: failedState }).where('state', '=', state).execute();
    }
  }

  /** A killed server's job would be retried only minutes later, and a second one does no harm. */
  async function resume(): Promise<void> {
    const unfinished = await db
      .selectFrom('imports')
      .select(['companyId', 'id'])
      .where('state', '=', state)
      .execute();
    for (const key of unfinished) await jobs.send(queue, key);
  }

  return {
    async start() {
      await jobs.createQueue(queue, OPTIONS);
      await resume();
      workerId = await jobs.work<ImportKey>(queue, WORKERS, async (batch) => {
        for (const job of batch) await runJob(job);
      });
    },
    async add(transaction, key) {
      await jobs.send(queue, key, { db: fromKysely(transaction.withoutPlugins()) });
    },
    wake: () => jobs.notifyWorker(workerId),
    pause: () => pausing.abort(),
  };
}
