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
/** A small workbook can repeat one long text in any number of cells. */
const MAX_CHARACTERS = 150_000_000;

export interface FileRow {
  /** As a spreadsheet numbers it: from 1, with titles and empty rows counted. */
  row: number;
  cells: Cell[];
  /** Why the row as a whole cannot be trusted. */
  problem?: string;
}

/** Collects the rows that are not empty, and refuses a file as soon as it is too large. */
export class FileRows {
  readonly rows: FileRow[] = [];
  private cellCount = 0;
  private characterCount = 0;

  add(row: number, cells: Cell[]): void {
    if (cells.every((cell) => cell === '')) return;
    this.rows.push({ row, cells });
    this.cellCount += cells.length;
    for (const cell of cells) {
      if (typeof cell === 'string') this.characterCount += cell.length;
    }

    if (this.rows.length > MAX_ROWS) throw tooManyRows();
    if (cells.length > MAX_COLUMNS || this.cellCount > MAX_CELLS) throw tooManyColumns();
    if (this.characterCount > MAX_CHARACTERS) throw tooMuchToRead();
  }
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
