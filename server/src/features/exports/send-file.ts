import { Readable } from 'node:stream';
import type { ExportFormat } from '@tracking/domain/schemas/export';
import type { FastifyReply } from 'fastify';
import { CSV_TYPE } from './csv.ts';
import { XLSX_TYPE } from './xlsx-parts.ts';

export interface NamedFile {
  fileName: string;
  format: ExportFormat;
}

export type Chunks = AsyncGenerator<string | Uint8Array>;

// A client that takes nothing for this long is cut off, to free what its file holds. Node can take
// twice as long to notice.
const STALLED_MS = 60_000;

/**
 * If the chunks fail part-way, Fastify cuts the connection before the reply's closing chunk, so the
 * client sees a failure and not a shorter file.
 */
export function sendFile(
  reply: FastifyReply,
  { fileName, format }: NamedFile,
  chunks: Chunks | Buffer[],
): void {
  reply.raw.setTimeout(STALLED_MS, () => reply.raw.destroy());
  reply
    .type(format === 'csv' ? CSV_TYPE : XLSX_TYPE)
    .header('Content-Disposition', `attachment; filename="${fileName}"`)
    .send(Readable.from(chunks, { objectMode: false }));
}
