import type { Cell } from '@tracking/domain/import/cell';
import { TOP_ROWS } from '@tracking/domain/import/find-header';
import { MAX_IMPORT_ROWS } from '@tracking/domain/schemas/import';
import { errors, type ApiError } from '../../../errors.ts';
import { FileRow } from './file-row.ts';
import { PackedTexts } from './packed-texts.ts';

/** Excel can save a sheet's empty rows too, down to its last. */
export const ROWS_OF_A_SHEET = 1_048_576;
export const MAX_COLUMNS = 500;
const MAX_ROWS = MAX_IMPORT_ROWS + TOP_ROWS;
/** Bounds the memory that a file can take. */
const MAX_CELLS = 25 * MAX_ROWS;

/** Keeps the rows that hold something, and refuses a file as soon as it has too many. */
export class FileRows {
  readonly rows: FileRow[] = [];
  private readonly texts = new PackedTexts();
  private readonly unpack: (position: number) => Cell;

  /** Each cell is added as a text. `cellOf` gives the cell that such a text stands for. */
  constructor(cellOf: (text: string) => Cell = (text) => text) {
    this.unpack = (position) => cellOf(this.texts.get(position));
  }

  add(row: number, cells: string[]): void {
    if (cells.every((cell) => cell === '')) return;
    const range = { start: this.texts.length, length: cells.length, unpack: this.unpack };
    this.rows.push(new FileRow(row, range));
    for (const cell of cells) this.texts.add(cell);
    if (this.rows.length > MAX_ROWS) throw tooManyRows();
    if (cells.length > MAX_COLUMNS || this.texts.length > MAX_CELLS) throw tooManyColumns();
  }
}

export function tooManyRows(): ApiError {
  const limit = MAX_IMPORT_ROWS.toLocaleString('en-US');
  return errors.invalid({ file: `This has more than ${limit} rows. Split it into smaller files.` });
}

export function tooManyColumns(): ApiError {
  return errors.invalid({ file: 'This has too many columns. Delete those that you do not need.' });
}
