import { FIELD_LABELS } from '@tracking/domain/import/fields';
import type { ImportColumn } from '@tracking/domain/schemas/import';
import { protectCell } from '@tracking/domain/spreadsheet-text';
import type { Database } from '../../db/database.ts';
import { csvFile, csvLines } from '../exports/csv.ts';
import type { DecidedRow } from './deciding/decision.ts';
import type { ImportKey } from './stored-imports.ts';
import { loadRejectedRows } from './stored-rows.ts';

const ROWS_PER_READ = 1000;
const LABELS = new Map(Object.entries(FIELD_LABELS));

/** The rejected rows as CSV, with the file's own columns, ready to fix and upload again. */
export async function* rejectedFile(
  db: Database,
  key: ImportKey,
  columns: ImportColumn[],
): AsyncGenerator<string> {
  yield csvFile([[...columns.map((column) => column.header), 'Why rejected']]);
  let after: number | undefined = 0;
  while (after !== undefined) {
    const rows = await loadRejectedRows(db, key, after, ROWS_PER_READ);
    yield csvLines(rows.map((row) => withReasons(columns, row.content).map(protectCell)));
    after = rows.at(-1)?.position;
  }
}

function withReasons(columns: ImportColumn[], { cells, errors }: DecidedRow): string[] {
  const reasons = Object.entries(errors).map(([field, { message }]) =>
    LABELS.has(field) ? `${LABELS.get(field)}: ${message}` : message,
  );
  const underHeaders = columns.map((_column, index) => cells[index] ?? '');
  return [...underHeaders, reasons.join(' '), ...cells.slice(columns.length)];
}
