import { Readable } from 'node:stream';
import { exportFileName, MOST_XLSX_ROWS, type ExportFormat } from '@tracking/domain/schemas/export';
import { dateIn, type Instant } from '@tracking/domain/time';
import type { FastifyReply } from 'fastify';
import { errors } from '../../errors.ts';
import { inTimeZone } from './columns.ts';
import { CSV_TYPE } from './csv.ts';
import type { Table } from './table.ts';
import { writeCsv } from './write-csv.ts';
import { writeXlsx } from './write-xlsx.ts';
import { XLSX_TYPE } from './xlsx-parts.ts';

interface FileOptions {
  title: string;
  format: ExportFormat;
  timeZone: string;
  now: Instant;
}

/**
 * Rows are read only as fast as the client takes them. If reading fails part-way, Fastify cuts the
 * connection before the reply's closing chunk, so the client sees a failure and not a shorter file.
 */
export async function sendTable<Row>(
  reply: FastifyReply,
  { columns, rows }: Table<Row>,
  { title, format, timeZone, now }: FileOptions,
): Promise<FastifyReply> {
  if (format === 'xlsx' && (await rows.areMoreThan(MOST_XLSX_ROWS))) {
    throw errors.tooManyForExcel(MOST_XLSX_ROWS);
  }

  const table = { columns: inTimeZone(timeZone, columns), rows };
  const chunks = format === 'csv' ? writeCsv(table) : writeXlsx(title, table);
  const fileName = exportFileName(title, dateIn(timeZone, now), format);
  return reply
    .type(format === 'csv' ? CSV_TYPE : XLSX_TYPE)
    .header('Content-Disposition', `attachment; filename="${fileName}"`)
    .send(Readable.from(chunks, { objectMode: false }));
}
