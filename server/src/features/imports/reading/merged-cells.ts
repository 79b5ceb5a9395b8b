import { isNumberCell, type Cell } from '@tracking/domain/import/cell';
import { columnIndexOf, rowNumberOf } from './cell-address.ts';
import type { FileRow } from './file-rows.ts';

/** A customer's name merged down beside its assets, as `A2:A9`, is stored in the top row alone. */
export function fillMergedCells(rows: FileRow[], ranges: string[]): void {
  if (ranges.length === 0) return;
  const indexOfRow = new Map(rows.map(({ row }, index) => [row, index]));

  for (const range of ranges) {
    const [first = '', last = first] = range.split(':');
    const column = columnIndexOf(first);
    const top = indexOfRow.get(rowNumberOf(first));
    if (top === undefined) continue;
    const cell = rows[top]?.cells[column];
    if (!cell) continue;

    for (let index = top + 1; index < rows.length; index++) {
      const below = rows[index];
      if (!below || below.row > rowNumberOf(last) || below.cells[column]) break;
      while (below.cells.length < column) below.cells.push('');
      below.cells[column] = repeated(cell);
    }
  }
}

function repeated(cell: Cell): Cell {
  if (!isNumberCell(cell)) return cell;
  const problem =
    'This number is merged over several rows, and may be their total. Give each its own.';
  return { type: 'unreadable', text: cell.text, problem };
}
