import type { Identity } from '@tracking/domain/schemas/auth';
import {
  exportFileName,
  TAX_REPORT_TITLE,
  type ExportFormat,
} from '@tracking/domain/schemas/export';
import type { CalendarDate } from '@tracking/domain/time';
import type { FastifyReply } from 'fastify';
import type { Services } from '../../../services.ts';
import { sendSnapshot } from '../../exports/send-snapshot.ts';
import { exportContextOf } from '../../exports/table.ts';
import { writeCsv } from '../../exports/write-csv.ts';
import { writeXlsx } from '../../exports/write-xlsx.ts';
import { taxAssetListing } from './assets.ts';
import { taxSheets } from './sheets.ts';

interface TaxFileQuery {
  year: number;
  format: ExportFormat;
  date: CalendarDate | undefined;
}

/** As CSV, a row for each asset. As a workbook, every part of the report. */
export function sendTaxReport(
  services: Pick<Services, 'db' | 'clock'>,
  reply: FastifyReply,
  caller: Identity,
  { year, format, date }: TaxFileQuery,
): Promise<FastifyReply> {
  const file = { fileName: exportFileName(TAX_REPORT_TITLE, year, format), format };
  return sendSnapshot(services, reply, file, async (db) => {
    const context = exportContextOf({ ...services, db }, caller);
    return format === 'csv'
      ? writeCsv(await taxAssetListing(context, { year, sort: 'code' }))
      : writeXlsx(await taxSheets(context, year, date));
  });
}
