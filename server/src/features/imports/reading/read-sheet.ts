import type { Cell } from '@tracking/domain/import/cell';
import { damagedWorkbook, type Attributes } from './archive.ts';
import { columnIndexOf } from './cell-address.ts';
import {
  FileRows,
  MAX_COLUMNS,
  ROWS_OF_A_SHEET,
  tooManyColumns,
  type FileRow,
} from './file-rows.ts';
import { fillMergedCells } from './merged-cells.ts';
import { generalStyle } from './number-styles.ts';
import { plainText, RichText } from './rich-text.ts';
import type { Sheet, Workbook } from './workbook.ts';

/** A `<c>` element: `r` is its address, `t` its type and `s` its style. */
interface StoredCell {
  attributes: Attributes;
  value: string | null;
  hasFormula: boolean;
}

const UNCALCULATED: Cell = {
  type: 'unreadable',
  text: '#N/A',
  problem: 'This formula has no result yet. Open the workbook and save it again.',
};

/** With `enoughRows`, stops soon after it has that many. */
export async function readSheet(
  workbook: Workbook,
  sheet: Sheet,
  enoughRows = Infinity,
): Promise<FileRow[]> {
  const found = new FileRows();
  const mergedRanges: string[] = [];
  const richText = new RichText();
  let current: { row: number; cells: Cell[] } = { row: 0, cells: [] };
  let stored: StoredCell = { attributes: {}, value: null, hasFormula: false };

  await workbook.archive.readXml(sheet.path, {
    open: (element, attributes) => {
      if (element === 'c') stored = { attributes, value: null, hasFormula: false };
      if (element === 'row') current = { row: rowAfter(current.row, attributes.r), cells: [] };
      if (element === 'mergeCell' && attributes.ref) mergedRanges.push(attributes.ref);
    },
    close: (element, text) => {
      if (element === 'v') stored.value = text;
      else if (element === 'f') stored.hasFormula = true;
      else if (element === 'is') stored.value = richText.take();
      else if (element === 'c') put(cellOf(stored, workbook), stored.attributes.r, current.cells);
      else if (element === 'row') found.add(current.row, current.cells);
      else richText.add(element, text);
    },
    hasEnough: () => found.rows.length >= enoughRows,
  });

  fillMergedCells(found.rows, mergedRanges);
  return found.rows;
}

function rowAfter(previous: number, stated: string | undefined): number {
  const row = stated ? Number(stated) : previous + 1;
  if (!Number.isInteger(row) || row <= previous || row > ROWS_OF_A_SHEET) throw damagedWorkbook();
  return row;
}

function cellOf({ attributes, value, hasFormula }: StoredCell, workbook: Workbook): Cell {
  const { t: type = 'n', s: style = '0' } = attributes;
  if (type === 'str' && value !== null) return plainText(value);
  if (!value) return hasFormula ? UNCALCULATED : '';

  switch (type) {
    case 's': {
      const text = workbook.strings[Number(value)];
      if (text === undefined) throw damagedWorkbook();
      return text;
    }
    case 'n': {
      const cellFor = workbook.styles[Number(style)] ?? generalStyle;
      return Number.isFinite(Number(value)) ? cellFor(Number(value)) : value;
    }
    case 'b':
      return value === '1' || value === 'true' ? 'TRUE' : 'FALSE';
    case 'd':
      return { type: 'date', text: value.slice(0, 10) };
    default:
      return value;
  }
}

/** A sheet leaves its empty cells out. A cell with no address follows the one before. */
function put(cell: Cell, address: string | undefined, cells: Cell[]): void {
  if (address && cell === '') return;
  const index = address ? columnIndexOf(address) : cells.length;
  if (index >= MAX_COLUMNS) throw tooManyColumns();
  while (cells.length < index) cells.push('');
  cells[index] = cell;
}
