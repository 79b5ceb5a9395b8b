import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { errors } from '../../../errors.ts';
import { createFairQueue } from '../../../http/fair-queue.ts';
import type { Requester } from '../../../http/requester.ts';
import type { PrintJob, PrintResult } from './print-job.ts';

// The worker is slow to start, so it waits a little for the next PDF before it frees its memory.
const KEEP_WORKER_MS = 10_000;

const queuePdf = createFairQueue({ total: 1, perCompany: 1 });
let worker: Worker | null = null;
let idleTimer: NodeJS.Timeout | undefined;

/** Drawing a thousand labels takes seconds, so it has a thread of its own and scans go on. */
export async function makePdf(requester: Requester, job: PrintJob): Promise<Buffer> {
  const result = await queuePdf(requester, () => printInWorker(job, requester.signal));
  if ('refusal' in result) throw errors.invalid({ code: result.refusal });
  if ('unprintableNames' in result) throw errors.invalid(result);
  return Buffer.from(result.pdf);
}

async function printInWorker(job: PrintJob, signal: AbortSignal): Promise<PrintResult> {
  clearTimeout(idleTimer);
  worker ??= new Worker(new URL('./pdf-worker.ts', import.meta.url));
  // An idle worker must not keep a stopping server alive.
  worker.unref();
  try {
    worker.postMessage(job);
    const [result] = (await once(worker, 'message', { signal })) as [PrintResult];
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
