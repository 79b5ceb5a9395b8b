import { isOwnField } from '@tracking/domain/import/column-fields';
import { FIELD_LABELS } from '@tracking/domain/import/fields';
import { REASON_HEADER } from '@tracking/domain/import/find-header';
import type { ImportColumn } from '@tracking/domain/schemas/import';
import { protectCell } from '@tracking/domain/spreadsheet-text';
import type { Database } from '../../db/database.ts';
import { csvFile, csvLines } from '../exports/csv.ts';
import type { DecidedRow } from './deciding/decision.ts';
import type { ImportKey } from './stored-imports.ts';
import { loadRejectedRows } from './stored-rows.ts';

const ROWS_PER_READ = 1000;

/** The rejected rows as CSV, with the file's own columns, ready to fix and upload again. */
export async function* rejectedFile(
  db: Database,
  key: ImportKey,
  columns: ImportColumn[],
): AsyncGenerator<string> {
  const own = withoutOldReasons(columns);
  yield csvFile([[...own.map((column) => column.header), REASON_HEADER]]);
  let after: number | undefined = 0;
  while (after !== undefined) {
    const rows = await loadRejectedRows(db, key, after, ROWS_PER_READ);
    yield csvLines(rows.map((row) => withReasons(columns, row.content).map(protectCell)));
    after = rows.at(-1)?.position;
  }
}

/** A file of rejected rows may itself have rows rejected, and then keeps one column of reasons. */
function withoutOldReasons(columns: ImportColumn[]): ImportColumn[] {
  return columns.at(-1)?.header === REASON_HEADER ? columns.slice(0, -1) : columns;
}

function withReasons(columns: ImportColumn[], { cells, errors }: DecidedRow): string[] {
  const reasons = Object.entries(errors).map(([field, { message }]) => {
    const column = columns.find((candidate) => candidate.field === field);
    const label = isOwnField(field) ? FIELD_LABELS[field] : column?.header;
    return label ? `${label}: ${message}` : message;
  });
  const underHeaders = withoutOldReasons(columns).map((_column, index) => cells[index] ?? '');
  return [...underHeaders, reasons.join(' '), ...cells.slice(columns.length)];
}
