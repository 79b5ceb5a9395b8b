import type { FastifyReply } from 'fastify';
import { requesterOf, type Requester } from '../../../http/requester.ts';
import { createPdfThread, PDF_TYPE } from '../../../pdf/pdf-thread.ts';
import type { DocumentJob } from './documents.ts';

const draw = createPdfThread<DocumentJob, Uint8Array>(
  new URL('./document-worker.ts', import.meta.url),
);

export async function makeDocument(requester: Requester, job: DocumentJob): Promise<Buffer> {
  return Buffer.from(await draw(requester, job));
}

/** The file's name must be plain letters, digits and dashes. */
export async function sendDocument(
  reply: FastifyReply,
  fileName: string,
  job: DocumentJob,
): Promise<FastifyReply> {
  const pdf = await makeDocument(requesterOf(reply), job);
  return reply
    .type(PDF_TYPE)
    .header('Content-Disposition', `attachment; filename="${fileName}"`)
    .send(pdf);
}
