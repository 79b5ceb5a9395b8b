import { textOf } from '@tracking/domain/import/cell';
import type { CellReader } from '@tracking/domain/import/column';
import type { ColumnField } from '@tracking/domain/import/column-fields';
import type { ImportKind } from '@tracking/domain/import/fields';
import { findHeader } from '@tracking/domain/import/find-header';
import { matchHeaders } from '@tracking/domain/import/match-headers';
import { errors } from '../../../errors.ts';
import { textAt, type FileRow } from './file-rows.ts';
import type { FileContent } from './read-file.ts';
import { markShiftedRows } from './shifted-rows.ts';

const RULED_LINE = /^[-–—=_*~`]*$/;

export interface UsedColumn {
  index: number;
  field: ColumnField;
  read: CellReader;
}

export interface Table {
  headerRow: FileRow;
  /** One for each column. Empty for a column that has values and no header. */
  headers: string[];
  /** Whether the user chose the header row, or we know some of its words. */
  isHeaderSure: boolean;
  titles: FileRow[];
  records: FileRow[];
}

/**
 * Leaves out the titles, and marks the rows under the header that are not records.
 * Null when there are no rows.
 */
export function tableOf(
  { rows, delimiter }: FileContent,
  kind: ImportKind,
  chosenRow: number | null,
): Table | null {
  const header = chosenRow === null ? findHeader(rows, kind) : chosenHeader(rows, chosenRow);
  const headerRow = header && rows[header.index];
  if (!headerRow) return null;
  if (delimiter) markShiftedRows(rows.slice(header.index), delimiter);

  const titles = rows.slice(0, header.index);
  const records = rows.slice(header.index + 1);
  const validRows = [headerRow, ...records].filter((row) => !row.problem);
  const width = validRows.reduce((widest, row) => Math.max(widest, widthOf(row)), 0);
  const headers = Array.from({ length: width }, (_, index) => textAt(headerRow, index));

  for (const record of records) {
    const repeatsHeaders = headers.every((name, index) => name === (record.cells[index] ?? ''));
    if (repeatsHeaders) record.problem = 'This row repeats the headers.';
    if (isRuledLine(record)) record.problem = 'This row is only a ruled line.';
  }

  const problem = `This row is above the headers in row ${headerRow.row}. Give each list its own file.`;
  const earlierRecords = recordsAmongTitles(titles, kind);
  for (const record of earlierRecords) record.problem = problem;
  records.unshift(...earlierRecords);

  const isHeaderSure = chosenRow !== null || header.known > 0;
  return { headerRow, headers, isHeaderSure, titles, records };
}

function chosenHeader(rows: FileRow[], chosenRow: number): { index: number; known: number } {
  const index = rows.findIndex(({ row }) => row === chosenRow);
  if (index === -1) {
    throw errors.invalid({ headerRow: `Row ${chosenRow} is empty. Choose the row of headers.` });
  }
  return { index, known: 0 };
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
