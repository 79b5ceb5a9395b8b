import { parentPort } from 'node:worker_threads';
import { drawSheets } from './draw-sheets.ts';
import type { PrintJob } from './print-job.ts';

// A failure ends this thread, and reaches the request as the worker's `error` event.
parentPort?.on('message', (job: PrintJob) => {
  void drawSheets(job).then((result) => parentPort?.postMessage(result));
});
