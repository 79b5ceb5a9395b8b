import { Piscina } from 'piscina';
import { ApiError } from '../../errors.ts';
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
    idleTimeout: 60_000,
    // Otherwise the thread sleeps between tasks, while its database connection is still closing.
    atomics: 'disabled',
  });

  return {
    async preview(request) {
      const refusal = await pool.run({ ...request, databaseUrl });
      if (refusal === null) return;
      throw new ApiError(refusal.status, refusal.code, refusal.message, refusal.fields);
    },
    stop: () => pool.destroy(),
  };
}
