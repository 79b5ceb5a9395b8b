import { z } from 'zod';
import { withLatinDigits } from '../money.ts';
import type { CalendarDate } from '../time.ts';

export const DATE_ORDERS = ['day-first', 'month-first', 'year-first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];
type DateParts = [year: string, month: string, day: string];

const TIME_OF_DAY = /(?:t|,? )\d\d?:\d\d(?::\d\d(?:[.,]\d+)?)? ?(?:[ap]m)? ?(?:z|utc|[+-][\d:]+)?$/;
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const FILLER_WORDS = /(\d)(?:st|nd|rd|th|er)\b|\b(?:of|de)\b/g;
const SEPARATORS = /[ ,./\-年月日]+/;
const RUN_TOGETHER = /^(\d{4})(\d\d)(\d\d)$/;
const LONGEST_DATE = 60;
/** A two-digit year up to this far ahead is taken as a mistyped 20xx, and not as 19xx. */
const YEARS_AHEAD = 20;

const MONTH_NUMBERS = monthNumbersIn(['en-US', 'en-GB', 'de', 'es', 'fr', 'it', 'nl', 'pt']);

/** The day as it is written: a time or a zone after it moves nothing. Null for no real date. */
export function parseDate(
  text: string,
  order: DateOrder,
  today: CalendarDate,
): CalendarDate | null {
  if (text.length > LONGEST_DATE) return null;
  const thisYear = Number(today.slice(0, 4));
  const parts = partsOf(wordsOf(text), order, thisYear);
  if (!parts) return null;

  const [year, month, day] = parts;
  const date = `${fullYear(year, thisYear)}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return z.regexes.date.test(date) ? date : null;
}

/** From 1 to 12, for a month's name in lower case, long or short. */
export function monthNumberOf(name: string): string | undefined {
  return MONTH_NUMBERS.get(name);
}

function wordsOf(text: string): string[] {
  return withLatinDigits(text)
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(TIME_OF_DAY, '')
    .replace(WEEKDAY, '')
    .replace(FILLER_WORDS, '$1')
    .replace(RUN_TOGETHER, '$1-$2-$3')
    .split(SEPARATORS)
    .filter((word) => word !== '');
}

function partsOf(words: string[], order: DateOrder, thisYear: number): DateParts | null {
  const [first, second, third] = words;
  if (!first || !second || !third || words.length > 3) return null;

  const namedFirst = MONTH_NUMBERS.get(first);
  const namedSecond = MONTH_NUMBERS.get(second);
  if (namedFirst) return [third, namedFirst, second];
  if (first.length === 4) return [first, namedSecond ?? second, third];
  if (namedSecond) return [third, namedSecond, first];

  if (order === 'day-first') return [third, second, first];
  if (order === 'month-first') return [third, first, second];
  const isPastYear = Number(fullYear(first, thisYear)) <= thisYear;
  return isPastYear ? [first, second, third] : null;
}

function fullYear(year: string, thisYear: number): string {
  if (year.length !== 2) return year;
  return Number(`20${year}`) <= thisYear + YEARS_AHEAD ? `20${year}` : `19${year}`;
}

function monthNumbersIn(locales: string[]): Map<string, string> {
  const numbers = new Map<string, string>();
  for (const locale of locales) {
    for (const length of ['long', 'short'] as const) {
      const names = new Intl.DateTimeFormat(locale, { month: length, timeZone: 'UTC' });
      for (let month = 1; month <= 12; month++) {
        const name = names.format(Date.UTC(2000, month - 1));
        numbers.set(name.toLowerCase().replace('.', ''), String(month));
      }
    }
  }
  return numbers;
}
