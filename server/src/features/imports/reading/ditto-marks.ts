import { textOf, type Cell } from '@tracking/domain/import/cell';
import type { FileRow } from './file-rows.ts';

const DITTO = /^(?:[-–—]* ?["“”„″〃]+ ?[-–—]*|''|’’|ditto|same as above)$/i;

/** Gives each ditto mark the cell above it, so that a row still says the same when it is alone. */
export function fillDittoMarks(records: FileRow[]): void {
  let above: Cell[] = [];
  for (const { cells, problem } of records) {
    for (const [index, cell] of cells.entries()) {
      if (!isDitto(cell)) continue;
      const repeated = above[index] ?? '';
      cells[index] = repeated === '' ? withNothingAbove(textOf(cell)) : repeated;
    }
    above = problem ? [] : cells;
  }
}

function isDitto(cell: Cell): boolean {
  return typeof cell === 'string' && DITTO.test(cell);
}

function withNothingAbove(text: string): Cell {
  return { type: 'unreadable', text, problem: 'This ditto mark has nothing above it to repeat.' };
}
