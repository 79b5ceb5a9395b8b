import { textOf } from '@tracking/domain/import/cell';
import type { CellReader } from '@tracking/domain/import/column';
import type { ColumnField } from '@tracking/domain/import/column-fields';
import type { ImportKind } from '@tracking/domain/import/fields';
import { findHeader } from '@tracking/domain/import/find-header';
import { matchHeaders } from '@tracking/domain/import/match-headers';
import type { FileRow } from './file-rows.ts';

const RULED_LINE = /^[-–—=_*~`]*$/;

export interface UsedColumn {
  index: number;
  field: ColumnField;
  read: CellReader;
}

interface Table {
  headerRow: FileRow;
  /** One for each column. Empty for a column that has values and no header. */
  headers: string[];
  hasKnownHeader: boolean;
  records: FileRow[];
}

/**
 * Leaves out the titles, and marks the rows under the header that are not records.
 * Null when there are no rows.
 */
export function tableOf(rows: FileRow[], kind: ImportKind): Table | null {
  const header = findHeader(rows, kind);
  const headerRow = header && rows[header.index];
  if (!headerRow) return null;

  const records = rows.slice(header.index + 1);
  const soundRows = [headerRow, ...records].filter((row) => !row.problem);
  const width = soundRows.reduce((widest, row) => Math.max(widest, widthOf(row)), 0);
  const headers = Array.from({ length: width }, (_, index) => textOf(headerRow.cells[index] ?? ''));

  for (const record of records) {
    const repeatsHeaders = headers.every((name, index) => name === (record.cells[index] ?? ''));
    if (repeatsHeaders) record.problem = 'This row repeats the headers.';
    if (isRuledLine(record)) record.problem = 'This row is only a ruled line.';
  }

  const problem = `This row is above the headers in row ${headerRow.row}. Give each list its own file.`;
  const earlierRecords = recordsAmongTitles(rows.slice(0, header.index), kind);
  for (const record of earlierRecords) record.problem = problem;
  records.unshift(...earlierRecords);

  return { headerRow, headers, hasKnownHeader: header.known > 0, records };
}

/** A list with fewer columns, above the one that is read, must not vanish with the titles. */
function recordsAmongTitles(rows: FileRow[], kind: ImportKind): FileRow[] {
  const start = rows.findIndex(({ cells }) => {
    const texts = cells.map(textOf).filter((text) => text !== '');
    const known = matchHeaders(texts, kind).filter((field) => field !== null).length;
    return known > 1 && known > texts.length / 2;
  });
  return start === -1 ? [] : rows.slice(start + 1);
}

function widthOf({ cells }: FileRow): number {
  return cells.findLastIndex((cell) => cell !== '') + 1;
}

function isRuledLine({ cells }: FileRow): boolean {
  return cells.every((cell) => RULED_LINE.test(textOf(cell)));
}
