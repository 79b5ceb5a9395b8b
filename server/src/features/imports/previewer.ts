import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import { ApiError } from '../../errors.ts';
import type { PreviewRequest } from './preview-import.ts';
import type { PreviewResult, PreviewTask } from './preview-worker.ts';
import { tooMuchToRead } from './reading/packed-texts.ts';

const LARGE_THREAD_BYTES = 100 * 1024 * 1024;

interface Previewer {
  preview(request: PreviewRequest): Promise<void>;
  stop(): Promise<void>;
}

/** Previews run in a worker thread, so that scans are answered while a large file is parsed. */
export function createPreviewer(databaseUrl: string): Previewer {
  // One file at a time bounds the memory.
  const inTurn = pLimit(1);
  let pool = createPool();

  async function preview(request: PreviewRequest): Promise<void> {
    const transferList = request.upload ? [request.upload.file.buffer] : [];
    const { refusal, threadBytes } = await pool
      .run({ ...request, databaseUrl }, { transferList })
      .catch(explainLackOfMemory);

    // What a large file left in the thread would add to what its commit or next preview takes.
    if (threadBytes > LARGE_THREAD_BYTES) {
      await pool.destroy();
      pool = createPool();
    }
    if (refusal) throw new ApiError(refusal.status, refusal.code, refusal.message, refusal.fields);
  }

  return {
    preview: (request) => inTurn(preview, request),
    stop: () => pool.destroy(),
  };
}

function createPool(): Piscina<PreviewTask, PreviewResult> {
  return new Piscina({
    filename: new URL('preview-worker.ts', import.meta.url).href,
    // An idle thread ends, to give its memory back.
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: 10_000,
    // With no limit, V8 lets several times as much garbage gather.
    resourceLimits: { maxOldGenerationSizeMb: 352 },
    // Otherwise the thread sleeps between tasks, while its database connection is still closing.
    atomics: 'disabled',
  });
}

function explainLackOfMemory(error: NodeJS.ErrnoException): never {
  if (error.code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
  throw tooMuchToRead();
}
