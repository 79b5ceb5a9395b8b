import type { Cell } from '@tracking/domain/import/cell';
import { TOP_ROWS } from '@tracking/domain/import/find-header';
import { MAX_IMPORT_ROWS } from '@tracking/domain/schemas/import';
import { errors, type ApiError } from '../../../errors.ts';

/** Excel can save a sheet's empty rows too, down to its last. */
export const ROWS_OF_A_SHEET = 1_048_576;
export const MAX_COLUMNS = 500;
const MAX_ROWS = MAX_IMPORT_ROWS + TOP_ROWS;
/** Bounds the memory that a file can take. */
const MAX_CELLS = 25 * MAX_ROWS;

export interface FileRow {
  /** As a spreadsheet numbers it: from 1, with titles and empty rows counted. */
  row: number;
  cells: Cell[];
  /** Why the row as a whole cannot be trusted. */
  problem?: string;
}

/** Keeps the rows that hold something, and refuses a file as soon as it has too many. */
export class FileRows {
  readonly rows: FileRow[] = [];
  private cellCount = 0;

  add(row: FileRow): void {
    if (row.cells.every((cell) => cell === '')) return;
    this.rows.push(row);
    this.cellCount += row.cells.length;
    if (this.rows.length > MAX_ROWS) throw tooManyRows();
    if (row.cells.length > MAX_COLUMNS || this.cellCount > MAX_CELLS) throw tooManyColumns();
  }
}

export function tooManyRows(): ApiError {
  const limit = MAX_IMPORT_ROWS.toLocaleString('en-US');
  return errors.invalid({ file: `This has more than ${limit} rows. Split it into smaller files.` });
}

export function tooManyColumns(): ApiError {
  return errors.invalid({ file: 'This has too many columns. Delete those that you do not need.' });
}
