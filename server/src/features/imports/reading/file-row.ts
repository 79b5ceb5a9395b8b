import type { Cell } from '@tracking/domain/import/cell';

/** Where a row's cells are among all those of its file. */
interface CellRange {
  start: number;
  length: number;
  unpack: (position: number) => Cell;
}

/** Its cells stay packed, and are unpacked each time that they are asked for. */
export class FileRow {
  /** As a spreadsheet numbers it: from 1, with titles and empty rows counted. */
  readonly row: number;
  /** Why the row as a whole cannot be trusted. */
  problem?: string;
  private readonly range: CellRange;
  private filledIn?: Cell[];

  constructor(row: number, range: CellRange) {
    this.row = row;
    this.range = range;
  }

  get length(): number {
    return Math.max(this.range.length, this.filledIn?.length ?? 0);
  }

  get cells(): Cell[] {
    const cells: Cell[] = [];
    for (let index = 0; index < this.length; index++) cells.push(this.cell(index));
    return cells;
  }

  /** Empty beyond the row's end. */
  cell(index: number): Cell {
    const { start, length, unpack } = this.range;
    return this.filledIn?.[index] ?? (index >= 0 && index < length ? unpack(start + index) : '');
  }

  fillIn(index: number, cell: Cell): void {
    this.filledIn ??= [];
    this.filledIn[index] = cell;
  }
}
