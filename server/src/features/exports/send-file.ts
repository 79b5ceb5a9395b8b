import { Readable } from 'node:stream';
import type { ExportFormat } from '@tracking/domain/schemas/export';
import type { FastifyReply } from 'fastify';
import { CSV_TYPE } from './csv.ts';
import { XLSX_TYPE } from './xlsx-parts.ts';

export interface NamedFile {
  fileName: string;
  format: ExportFormat;
}

export type Chunks = AsyncIterable<string | Uint8Array>;

/**
 * If the chunks fail part-way, Fastify cuts the connection before the reply's closing chunk, so the
 * client sees a failure and not a shorter file.
 */
export function sendFile(
  reply: FastifyReply,
  { fileName, format }: NamedFile,
  chunks: Chunks | Buffer[],
): FastifyReply {
  return reply
    .type(format === 'csv' ? CSV_TYPE : XLSX_TYPE)
    .header('Content-Disposition', `attachment; filename="${fileName}"`)
    .send(Readable.from(chunks, { objectMode: false }));
}
