import { isDeepStrictEqual } from 'node:util';
import type { ImportChoices } from '@tracking/domain/schemas/import-choices';
import type { FastifyBaseLogger } from 'fastify';
import type { PgBoss } from 'pg-boss';
import { errors } from '../../errors.ts';
import { logFailures } from '../../logs/log-failures.ts';
import type { Services } from '../../services.ts';
import { clearOldImports } from './clear-old-imports.ts';
import { commitImport } from './commit-import.ts';
import { createImportQueue, type ImportWork } from './import-queue.ts';
import { checkMonthsToChange } from './revenue/commit-revenue.ts';
import { lockImport, updateImport, type ImportKey } from './stored-imports.ts';
import { startUndo, type UndoRequest } from './undoing/start-undo.ts';
import { undoImport } from './undoing/undo-import.ts';

const CLEAR_QUEUE = 'clear-imports';

const COMMITS: ImportWork = {
  queue: 'commit-import',
  state: 'running',
  failedState: 'failed',
  run: commitImport,
};
const UNDOS: ImportWork = {
  queue: 'undo-import',
  state: 'undoing',
  failedState: 'undoFailed',
  run: undoImport,
};

export interface ImportJobs {
  start(): Promise<void>;
  /** Starts the commit, or has it go on. A finished import is left as it is. */
  commit(key: ImportKey, memberId: string, shownChoices?: ImportChoices): Promise<void>;
  /** Starts the undo, or has it go on. */
  undo(key: ImportKey, request: UndoRequest): Promise<void>;
  /** Before the server stops: each job ends with its current chunk, and queues the rest. */
  pause(): void;
}

export function createImportJobs(
  jobs: PgBoss,
  services: Services,
  log: FastifyBaseLogger,
): ImportJobs {
  const { db, clock } = services;
  const commits = createImportQueue(jobs, services, log, COMMITS);
  const undos = createImportQueue(jobs, services, log, UNDOS);

  return {
    async start() {
      await commits.start();
      await undos.start();

      await jobs.createQueue(CLEAR_QUEUE);
      await jobs.schedule(CLEAR_QUEUE, '0 * * * *');
      const clear = logFailures(log, CLEAR_QUEUE, () => clearOldImports(services));
      await jobs.work(CLEAR_QUEUE, { pollingIntervalSeconds: 60 }, clear);
    },

    async commit(key, committedBy, shownChoices) {
      await db.transaction().execute(async (transaction) => {
        const stored = await lockImport(transaction, key);
        const { state, preview } = stored;
        if (state === 'done') return;
        if (['undoing', 'undoFailed', 'undone'].includes(state)) {
          throw errors.conflict('state', 'This import has been undone. Upload the file again.');
        }
        if (shownChoices && !isDeepStrictEqual(shownChoices, preview.choices)) {
          throw errors.conflict('choices', 'This preview has changed. Check it, and then import.');
        }
        if (preview.questions.length > 0) {
          throw errors.conflict('answers', 'Answer the questions about this file first.');
        }
        await checkMonthsToChange(transaction, stored);
        const committedAt = state === 'preview' ? clock.now() : undefined;
        await updateImport(transaction, key)
          .set({ state: 'running', committedBy, committedAt })
          .execute();
        await commits.add(transaction, key);
      });
      commits.wake();
    },

    async undo(key, request) {
      await db.transaction().execute(async (transaction) => {
        const hasWork = await startUndo(transaction, key, request, clock.now());
        if (hasWork) await undos.add(transaction, key);
      });
      undos.wake();
    },

    pause() {
      commits.pause();
      undos.pause();
    },
  };
}
