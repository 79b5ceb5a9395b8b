import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';
import { errors } from '../../../errors.ts';
import type { PrintJob, PrintResult } from './print-job.ts';

// The worker is slow to start, so it waits a little for the next PDF before it frees its memory.
const KEEP_WORKER_MS = 10_000;

const oneAtATime = pLimit(1);
let worker: Worker | null = null;
let idleTimer: NodeJS.Timeout | undefined;

/** Drawing a thousand labels takes seconds, so it has a thread of its own and scans go on. */
export async function makePdf(job: PrintJob): Promise<Buffer> {
  const result = await oneAtATime(() => printInWorker(job));
  if ('refusal' in result) throw errors.invalid({ code: result.refusal });
  if ('unprintableNames' in result) throw errors.invalid(result);
  return Buffer.from(result.pdf);
}

async function printInWorker(job: PrintJob): Promise<PrintResult> {
  clearTimeout(idleTimer);
  worker ??= new Worker(new URL('./pdf-worker.ts', import.meta.url));
  // An idle worker must not keep a stopping server alive.
  worker.unref();
  try {
    worker.postMessage(job);
    const [result] = (await once(worker, 'message')) as [PrintResult];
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
