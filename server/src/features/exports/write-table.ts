import { MOST_XLSX_ROWS } from '@tracking/domain/schemas/export';
import { errors } from '../../errors.ts';
import { inTimeZone } from './columns.ts';
import type { Chunks, NamedFile } from './send-file.ts';
import type { Listing, Table } from './table.ts';
import { writeCsv } from './write-csv.ts';
import { writeXlsx } from './write-xlsx.ts';
import { listingSheet } from './xlsx-sheet.ts';

export interface FileOptions extends NamedFile {
  title: string;
  timeZone: string;
}

export async function writeTable<Row>(table: Table<Row>, file: FileOptions): Promise<Chunks> {
  if (file.format === 'xlsx' && (await table.rows.areMoreThan(MOST_XLSX_ROWS))) {
    throw errors.tooManyForExcel(MOST_XLSX_ROWS);
  }
  return writeListing(table, file);
}

export function writeListing<Row>(
  { columns, rows }: Listing<Row>,
  { title, format, timeZone }: FileOptions,
): Chunks {
  const listing = { columns: inTimeZone(timeZone, columns), rows };
  return format === 'csv' ? writeCsv(listing) : writeXlsx([listingSheet(title, listing)]);
}
