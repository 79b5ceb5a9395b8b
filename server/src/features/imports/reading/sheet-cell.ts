import type { Cell } from '@tracking/domain/import/cell';
import type { PackedTexts } from './packed-texts.ts';

/** A number is the place of the cell's text among the workbook's shared strings. */
export type SheetCell = Cell | number;

/** The names of a number cell's fields would take more room than their values. */
type ShortNumberCell = [value: string, text: string, unit: string, shownDecimals: number];

export function packCell(cell: SheetCell): string {
  if (cell === '') return '';
  if (typeof cell !== 'object' || cell.type !== 'number') return JSON.stringify(cell);
  const short: ShortNumberCell = [`${cell.value}`, cell.text, cell.unit, cell.shownDecimals];
  return JSON.stringify(short);
}

export function unpackCell(packed: string, sharedStrings: PackedTexts): Cell {
  if (packed === '') return '';
  const cell = JSON.parse(packed) as SheetCell | ShortNumberCell;
  if (typeof cell === 'number') return unpackCell(sharedStrings.get(cell), sharedStrings);
  if (!Array.isArray(cell)) return cell;
  const [value, text, unit, shownDecimals] = cell;
  return { type: 'number', value: Number(value), text, unit, shownDecimals };
}
