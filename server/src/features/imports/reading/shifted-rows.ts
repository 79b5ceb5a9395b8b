import { textOf, type Cell } from '@tracking/domain/import/cell';
import { countOf } from '@tracking/domain/text';
import type { FileRow } from './file-rows.ts';

/** Marks the rows of a text file whose cells may not be under the header that they belong to. */
export function markShiftedRows([header, ...records]: FileRow[], delimiter: string): void {
  const width = header?.cells.length ?? 0;
  // Some programs end every record with a delimiter. In only some rows, it is a sign of a shift.
  const shortest = records.reduce((least, { cells }) => Math.min(least, cells.length), Infinity);

  for (const record of records) {
    const { cells } = record;
    const hasExtraCells =
      cells.length > width &&
      (cells.length > shortest || cells.slice(width).some((cell) => cell !== ''));

    if (holdsSeveralRecords(cells, width, delimiter)) {
      record.problem = 'A stray quote (") has joined several lines into this row. Remove it.';
    } else if (hasExtraCells) {
      record.problem = `This row has ${cells.length} cells under ${countOf(width, 'header')}, so its values may be in the wrong columns. Put quotes around a value that was split.`;
    }
  }
}

/** A quote that is left open is closed by the next one, such as the inch mark of `Monitor 27"`. */
function holdsSeveralRecords(cells: Cell[], width: number, delimiter: string): boolean {
  if (!cells.some((cell) => textOf(cell).includes('\n'))) return false;
  const lines = cells.map(textOf).join(delimiter).split(/\n+/);
  return lines.every((line) => line.split(delimiter).length >= width);
}
