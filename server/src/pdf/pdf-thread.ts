import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { createFairQueue } from '../http/fair-queue.ts';
import type { Requester } from '../http/requester.ts';

export const PDF_TYPE = 'application/pdf';

// The worker is slow to start, so it waits a little for the next PDF before it frees its memory.
const KEEP_WORKER_MS = 10_000;

// Reading the fonts makes much short-lived garbage. By default the thread would grow by 100 MB.
const RESOURCE_LIMITS = { maxYoungGenerationSizeMb: 16 };

type PdfThread<Job, Result> = (requester: Requester, job: Job) => Promise<Result>;

/**
 * Drawing many pages takes seconds, so it has a thread of its own and scans go on. The worker is
 * given one job at a time, and answers each with one message.
 */
export function createPdfThread<Job, Result>(workerFile: URL): PdfThread<Job, Result> {
  const queue = createFairQueue({ total: 1, perCompany: 1 });
  let worker: Worker | null = null;
  let idleTimer: NodeJS.Timeout | undefined;

  async function run(job: Job, signal: AbortSignal): Promise<Result> {
    clearTimeout(idleTimer);
    worker ??= new Worker(workerFile, { resourceLimits: RESOURCE_LIMITS });
    // An idle worker must not keep a stopping server alive.
    worker.unref();
    try {
      worker.postMessage(job);
      const [result] = (await once(worker, 'message', { signal })) as [Result];
      idleTimer = setTimeout(stopWorker, KEEP_WORKER_MS).unref();
      return result;
    } catch (error) {
      stopWorker();
      throw error;
    }
  }

  function stopWorker(): void {
    void worker?.terminate();
    worker = null;
  }

  return (requester, job) => queue(requester, () => run(job, requester.signal));
}
