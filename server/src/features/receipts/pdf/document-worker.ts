import { parentPort } from 'node:worker_threads';
import type { DocumentJob } from './documents.ts';
import { drawReceipt } from './draw-receipt.ts';
import { drawStatement } from './draw-statement.ts';

// A failure ends this thread, and reaches the request as the worker's `error` event.
parentPort?.on('message', (job: DocumentJob) => {
  const drawing =
    'receipt' in job ? drawReceipt(job.receipt, job.distanceUnit) : drawStatement(job.statement);
  void drawing.then((pdf) => parentPort?.postMessage(pdf));
});
