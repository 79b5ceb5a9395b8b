import { Piscina } from 'piscina';
import { ApiError } from '../../errors.ts';
import { createFairQueue } from '../../http/fair-queue.ts';
import type { Requester } from '../../http/requester.ts';
import type { PreviewRequest } from './preview-import.ts';
import type { PreviewTask, Refusal } from './preview-worker.ts';
import { tooMuchToRead } from './reading/file-rows.ts';

interface Previewer {
  preview(requester: Requester, request: PreviewRequest): Promise<void>;
  stop(): Promise<void>;
}

/** Previews run in a worker thread, so that scans are answered while a large file is parsed. */
export function createPreviewer(databaseUrl: string): Previewer {
  const pool = new Piscina<PreviewTask, Refusal | null>({
    filename: new URL('preview-worker.ts', import.meta.url).href,
    // One file at a time, in a limited heap, keeps the server within its memory.
    maxThreads: 1,
    resourceLimits: { maxOldGenerationSizeMb: 512 },
    // An idle thread ends, to give its memory back.
    minThreads: 0,
    idleTimeout: 10_000,
    // Otherwise the thread sleeps between tasks, while its database connection is still closing.
    atomics: 'disabled',
  });

  const queuePreview = createFairQueue({ total: 1, perCompany: 1 });

  async function preview(requester: Requester, request: PreviewRequest): Promise<void> {
    // The signal ends the thread, and PostgreSQL then rolls back what it had saved.
    const refusal = await queuePreview(requester, () =>
      pool.run({ ...request, databaseUrl }, { signal: requester.signal }).catch(explainOutOfMemory),
    );
    if (refusal) throw new ApiError(refusal.status, refusal.code, refusal.message, refusal.fields);
  }

  return { preview, stop: () => pool.destroy() };
}

function explainOutOfMemory(error: NodeJS.ErrnoException): never {
  if (error.code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
  throw tooMuchToRead();
}
