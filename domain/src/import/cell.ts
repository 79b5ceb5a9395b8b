import type { CalendarDate } from '../time.ts';

interface NumberCell {
  type: 'number';
  /** A percentage is 8.875, as it is shown, and not 0.08875. */
  value: number;
  /** With any zeros that its format puts in front, and never rounded. */
  text: string;
  /** What its format shows beside the digits, such as `€` or `%`. */
  unit: string;
  shownDecimals: number;
}

interface DateCell {
  type: 'date';
  text: CalendarDate;
}

/** A text file holds only text. A workbook also knows which cells are numbers and dates. */
export type Cell =
  string | NumberCell | DateCell | { type: 'unreadable'; text: string; problem: string };

export function isNumberCell(cell: Cell): cell is NumberCell {
  return typeof cell !== 'string' && cell.type === 'number';
}

export function isDateCell(cell: Cell): cell is DateCell {
  return typeof cell !== 'string' && cell.type === 'date';
}

export function textOf(cell: Cell): string {
  return typeof cell === 'string' ? cell : cell.text;
}

/** A spreadsheet keeps 15 digits. Those after them are noise, as in 1249.4999999999998. */
export function roundTo15Digits(value: number): number {
  return Number.isInteger(value) ? value : Number(value.toPrecision(15));
}
