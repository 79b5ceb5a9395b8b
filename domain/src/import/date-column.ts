import type { CalendarDate } from '../time.ts';
import { isDateCell, textOf } from './cell.ts';
import { chooseFormat } from './choose-format.ts';
import { meansUnknown, type CellReader, type Column } from './column.ts';
import { parseDate, type DateOrder } from './date-text.ts';

const ORDERS: { id: DateOrder; label: string }[] = [
  { id: 'day-first', label: 'Day first' },
  { id: 'month-first', label: 'Month first' },
  { id: 'year-first', label: 'Year first' },
];

// Spreadsheets count days from 1900 or from 1904, and the bare count does not say which.
const DAY_COUNT = /^\d{5}(?:[.,]\d+)?$/;
const ADVICE = 'Give a real date with its day, month and year, such as 2024-03-26.';

export function dateReader(column: Column, advice = ADVICE): CellReader {
  const readText = chooseFormat(column, {
    formats: ORDERS.map((order) => ({
      ...order,
      parse: (text) => parseDate(text, order.id, column.today),
    })),
    spell: spellDate,
    advice,
  });

  return (cell) => {
    if (isDateCell(cell)) return { value: cell.text };
    const text = textOf(cell);
    if (meansUnknown(text)) return null;
    if (DAY_COUNT.test(text)) {
      return { problem: 'This is a number. Format the column as dates and save the file again.' };
    }
    return readText(text);
  };
}

function spellDate(date: CalendarDate): string {
  return new Date(date).toLocaleDateString('en-GB', { dateStyle: 'long', timeZone: 'UTC' });
}
