import { errors } from '../../../errors.ts';
import type { Requester } from '../../../http/requester.ts';
import { createPdfThread } from '../../../pdf/pdf-thread.ts';
import type { PrintJob, PrintResult } from './print-job.ts';

const print = createPdfThread<PrintJob, PrintResult>(new URL('./pdf-worker.ts', import.meta.url));

export async function makePdf(requester: Requester, job: PrintJob): Promise<Buffer> {
  const result = await print(requester, job);
  if ('refusal' in result) throw errors.invalid({ code: result.refusal });
  if ('unprintableNames' in result) throw errors.invalid(result);
  return Buffer.from(result.pdf);
}
