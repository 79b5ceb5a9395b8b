import { Piscina } from 'piscina';
import { ApiError, errors } from '../../errors.ts';
import type { PreviewRequest } from './preview-import.ts';
import type { PreviewTask, Refusal } from './preview-worker.ts';

interface Previewer {
  preview(request: PreviewRequest): Promise<void>;
  stop(): Promise<void>;
}

/** Previews run in a worker thread, so that scans are answered while a large file is parsed. */
export function createPreviewer(databaseUrl: string): Previewer {
  const pool = new Piscina<PreviewTask, Refusal | null>({
    filename: new URL('preview-worker.ts', import.meta.url).href,
    // One file at a time bounds the memory, and an idle thread ends to give it back.
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: 10_000,
    // With no limit, V8 lets several times as much garbage gather.
    resourceLimits: { maxOldGenerationSizeMb: 512 },
    // Otherwise the thread sleeps between tasks, while its database connection is still closing.
    atomics: 'disabled',
  });

  return {
    async preview(request) {
      const refusal = await pool.run({ ...request, databaseUrl }).catch(explainLackOfMemory);
      if (refusal === null) return;
      throw new ApiError(refusal.status, refusal.code, refusal.message, refusal.fields);
    },
    stop: () => pool.destroy(),
  };
}

function explainLackOfMemory(error: NodeJS.ErrnoException): never {
  if (error.code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
  throw errors.invalid({ file: 'This has too many cells to read. Split it into smaller files.' });
}
