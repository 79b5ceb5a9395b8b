import { FIELD_LABELS } from '@tracking/domain/import/fields';
import type { ImportColumn } from '@tracking/domain/schemas/import';
import { protectCell } from '@tracking/domain/spreadsheet-text';
import type { Database } from '../../db/database.ts';
import { csvFile, csvLines } from '../exports/csv.ts';
import type { DecidedRow } from './deciding/decision.ts';
import type { ImportKey } from './stored-imports.ts';
import { readRows } from './stored-rows.ts';

const LABELS = new Map(Object.entries(FIELD_LABELS));

/** The rejected rows as CSV, with the file's own columns, ready to fix and upload again. */
export async function* rejectedFile(
  db: Database,
  key: ImportKey,
  columns: ImportColumn[],
): AsyncGenerator<string> {
  yield csvFile([[...columns.map((column) => column.header), 'Why rejected']]);
  for await (const rows of readRows(db, key, 'rejected')) {
    yield csvLines(rows.map((row) => withReasons(columns, row.content).map(protectCell)));
  }
}

function withReasons(columns: ImportColumn[], { cells, errors }: DecidedRow): string[] {
  const reasons = Object.entries(errors).map(([field, { message }]) =>
    LABELS.has(field) ? `${LABELS.get(field)}: ${message}` : message,
  );
  const underHeaders = columns.map((_column, index) => cells[index] ?? '');
  return [...underHeaders, reasons.join(' '), ...cells.slice(columns.length)];
}
