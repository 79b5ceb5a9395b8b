import { isDeepStrictEqual } from 'node:util';
import type { ImportChoices } from '@tracking/domain/schemas/import';
import type { FastifyBaseLogger } from 'fastify';
import { fromKysely, type Job, type PgBoss } from 'pg-boss';
import { errors } from '../../errors.ts';
import { retryDuringOutage } from '../../jobs/retry-during-outage.ts';
import { logFailures } from '../../logs/log-failures.ts';
import type { Services } from '../../services.ts';
import { clearOldImports } from './clear-old-imports.ts';
import { commitImport } from './commit-import.ts';
import { lockImport, updateImport, type ImportKey } from './stored-imports.ts';

const COMMIT_QUEUE = 'commit-import';
const CLEAR_QUEUE = 'clear-imports';

// By the heartbeat, another server takes over the job of one that died and stays down.
const COMMITS = { retryLimit: 2, retryDelay: 1, heartbeatSeconds: 30, expireInSeconds: 4 * 3600 };
const WORKERS = { localConcurrency: 2, batchSize: 1, pollingIntervalSeconds: 1 };

export interface ImportJobs {
  start(): Promise<void>;
  /** Starts the commit, or has it go on. A finished import is left as it is. */
  commit(key: ImportKey, memberId: string, shownChoices?: ImportChoices): Promise<void>;
  /** Before the server stops: each commit ends with its current chunk, and queues the rest. */
  pause(): void;
}

export function createImportJobs(
  jobs: PgBoss,
  services: Services,
  log: FastifyBaseLogger,
): ImportJobs {
  const { db } = services;
  const pausing = new AbortController();
  let workerId = '';

  async function runCommit({ data: key, retryCount }: Job<ImportKey>): Promise<void> {
    try {
      const isFinished = await retryDuringOutage(pausing.signal, () =>
        commitImport(services, key, pausing.signal),
      );
      if (!isFinished) await jobs.send(COMMIT_QUEUE, key);
    } catch (error) {
      log.error({ job: COMMIT_QUEUE, err: error }, 'Job failed');
      if (retryCount < COMMITS.retryLimit) throw error;
      await updateImport(db, key).set({ state: 'failed' }).where('state', '=', 'running').execute();
    }
  }

  /** A killed server's job would be retried only minutes later, and a second one does no harm. */
  async function resumeCommits(): Promise<void> {
    const running = await db
      .selectFrom('imports')
      .select(['companyId', 'id'])
      .where('state', '=', 'running')
      .execute();
    for (const key of running) await jobs.send(COMMIT_QUEUE, key);
  }

  return {
    async start() {
      await jobs.createQueue(COMMIT_QUEUE, COMMITS);
      await resumeCommits();
      workerId = await jobs.work<ImportKey>(COMMIT_QUEUE, WORKERS, async (batch) => {
        for (const job of batch) await runCommit(job);
      });

      await jobs.createQueue(CLEAR_QUEUE);
      await jobs.schedule(CLEAR_QUEUE, '0 * * * *');
      const clear = logFailures(log, CLEAR_QUEUE, () => clearOldImports(services));
      await jobs.work(CLEAR_QUEUE, { pollingIntervalSeconds: 60 }, clear);
    },

    async commit(key, committedBy, shownChoices) {
      await db.transaction().execute(async (transaction) => {
        const { state, preview } = await lockImport(transaction, key);
        if (state === 'done') return;
        if (shownChoices && !isDeepStrictEqual(shownChoices, preview.choices)) {
          throw errors.conflict('choices', 'This preview has changed. Check it, and then import.');
        }
        if (preview.questions.length > 0) {
          throw errors.conflict('answers', 'Answer the questions about this file first.');
        }
        await updateImport(transaction, key).set({ state: 'running', committedBy }).execute();
        await jobs.send(COMMIT_QUEUE, key, { db: fromKysely(transaction.withoutPlugins()) });
      });
      jobs.notifyWorker(workerId);
    },

    pause: () => pausing.abort(),
  };
}
