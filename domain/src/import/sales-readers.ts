import { textOf, type Cell } from './cell.ts';
import type { CellReader, Column } from './column.ts';
import { dateReader } from './date-column.ts';
import { monthNumberOf } from './date-text.ts';
import { moneyReader } from './money-column.ts';
import { parseMonth } from './period-text.ts';

/** As ledgers write a credit: "50.00-" or "50.00 CR". */
const CREDIT_AFTER = /^(.*\d) ?(?:-|cr)$/i;
const ADVICE = 'Give a month or a date with its year, such as Oct 2026 or 2026-10-26.';

/** Reads amounts of which some are credits. */
export function salesReader(column: Column): CellReader {
  const read = moneyReader({ ...column, cells: column.cells.map(withMinusFirst) });
  return (cell) => read(withMinusFirst(cell));
}

/** Gives a `Month` for a cell that names one, and a `CalendarDate` for a date. */
export function monthOrDateReader(column: Column): CellReader {
  const readDate = dateReader(column, ADVICE);
  return (cell) => {
    const month = parseMonth(textOf(cell));
    return month ? { value: month } : readDate(cell);
  };
}

/** Joins a month that stands alone, as "Oct" or "10", with the year from another column. */
export function withYear(month: Cell, year: Cell): Cell {
  const text = textOf(month);
  const number = /^\d\d?$/.test(text) ? text : monthNumberOf(text.toLowerCase());
  return number && year !== '' ? `${number}/${textOf(year)}` : month;
}

export function isDate(monthOrDate: string): boolean {
  return monthOrDate.length > 'YYYY-MM'.length;
}

function withMinusFirst(cell: Cell): Cell {
  return typeof cell === 'string' ? cell.replace(CREDIT_AFTER, '-$1') : cell;
}
