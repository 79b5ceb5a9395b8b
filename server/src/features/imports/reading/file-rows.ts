import { textOf, type Cell } from '@tracking/domain/import/cell';
import { TOP_ROWS } from '@tracking/domain/import/find-header';
import { MAX_IMPORT_ROWS } from '@tracking/domain/schemas/import-upload';
import { errors, type ApiError } from '../../../errors.ts';

/** Excel can save a sheet's empty rows too, down to its last. */
export const ROWS_OF_A_SHEET = 1_048_576;
export const MAX_COLUMNS = 500;
const MAX_ROWS = MAX_IMPORT_ROWS + TOP_ROWS;
/** Bounds the memory that a file can take. */
const MAX_CELLS = 25 * MAX_ROWS;
/** A little more than the largest text file holds. The preview stores them all. */
const MAX_CHARACTERS = 60_000_000;
/** As much as a cell of Excel holds. */
const LONGEST_CELL = 32_767;

export interface FileRow {
  /** As a spreadsheet numbers it: from 1, with titles and empty rows counted. */
  row: number;
  cells: Cell[];
  /** In a text file, the spaces before its first value. */
  indent?: number;
  /** Why the row as a whole cannot be trusted. */
  problem?: string;
  /**
   * A footer or a part of a total. It is left out and not rejected, because in the file of rejected
   * rows it would look like a record.
   */
  isNoRecord?: true;
}

/** Empty past the row's end, and for the -1 of a column that the file lacks. */
export function textAt({ cells }: FileRow, index: number): string {
  return textOf(cells[index] ?? '');
}

export function markAsNoRecord(row: FileRow, problem: string): void {
  row.problem = problem;
  row.isNoRecord = true;
}

/** Collects the rows that are not empty, and refuses a file as soon as it is too large. */
export class FileRows {
  readonly rows: FileRow[] = [];
  private cellCount = 0;
  private characterCount = 0;

  add(row: number, cells: Cell[], indent = 0): void {
    if (cells.every((cell) => cell === '')) return;
    this.rows.push(indent > 0 ? { row, cells, indent } : { row, cells });
    this.cellCount += cells.length;
    for (const cell of cells) {
      if (typeof cell !== 'string') continue;
      if (cell.length > LONGEST_CELL) throw cellTooLong(row);
      this.characterCount += cell.length;
    }

    if (this.rows.length > MAX_ROWS) throw tooManyRows();
    if (cells.length > MAX_COLUMNS) throw tooManyColumns();
    if (this.cellCount > MAX_CELLS || this.characterCount > MAX_CHARACTERS) throw tooMuchToRead();
  }
}

/**
 * Counts the records as the preview will store them. A small file can repeat one long text without
 * end, by merged cells, ditto marks or a number's format, and its short rows are filled to `width`.
 */
export function checkExpandedSize(records: FileRow[], width: number): void {
  let size = records.length * width;
  for (const { cells } of records) {
    for (const cell of cells) size += textOf(cell).length;
    if (size > MAX_CHARACTERS) throw tooMuchToRead();
  }
}

function cellTooLong(row: number): ApiError {
  const limit = LONGEST_CELL.toLocaleString('en-US');
  return errors.invalid({ file: `Row ${row} has a cell of over ${limit} characters. Shorten it.` });
}

export function rowTooLong(): ApiError {
  const limit = LONGEST_CELL.toLocaleString('en-US');
  return errors.invalid({
    file: `A row of this file is far too long. A cell can hold ${limit} characters, and a row ${MAX_COLUMNS} cells.`,
  });
}

export function tooManyRows(): ApiError {
  const limit = MAX_IMPORT_ROWS.toLocaleString('en-US');
  return errors.invalid({ file: `This has more than ${limit} rows. Split it into smaller files.` });
}

export function tooManyColumns(): ApiError {
  return errors.invalid({ file: 'This has too many columns. Delete those that you do not need.' });
}

export function tooMuchToRead(): ApiError {
  return errors.invalid({ file: 'This holds too much to read. Split it into smaller files.' });
}
