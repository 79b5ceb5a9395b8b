import { monthOf } from '../month.ts';
import { parseDate } from './date-text.ts';
import { currencyOfHeader } from './header-text.ts';
import {
  findRange,
  isWithinOneMonth,
  lastDayOf,
  parseMonth,
  simplifyPeriod,
  wholeMonth,
  type Period,
} from './period-text.ts';

/** A month or a part of one, or else a month from 1 to 12 whose year is not given. */
export type MonthHeader = Period | number;

const FILLER_WORDS = /\b(?:net|total|sales|revenue|income|amount|actuals?)\b|[():]/gi;
/** "Oct", or what a spreadsheet makes of "Oct 1" when it takes that for a date: "1-Oct". */
const WITHOUT_YEAR = /^(?:0?1[ -])?m(\d\d?)$/;
const ISO_DATE = /^\d{4}-(\d\d)-\d\d$/;
/** Stands in for today, so that a two-digit year is read as 20xx. */
const SOME_DAY_THIS_CENTURY = '2050-01-01';

/** The month whose sales a column with this header holds. */
export function monthOfHeader(header: string): MonthHeader | null {
  const text = header
    .replace(currencyOfHeader(header) ?? '', '')
    .replace(FILLER_WORDS, ' ')
    .trim();
  const [, withoutYear] = WITHOUT_YEAR.exec(simplifyPeriod(text)) ?? [];
  if (withoutYear && Number(withoutYear) <= 12) return Number(withoutYear);

  const month = parseMonth(text) ?? monthOfFirstOrLastDay(text);
  if (month) return wholeMonth(month);

  // A workbook takes a typed "Oct 26" for the 26th, in whatever year it was typed.
  const [, ofOtherDay] = ISO_DATE.exec(text) ?? [];
  if (ofOtherDay) return Number(ofOtherDay);

  const range = /\d$/.test(text) ? findRange(text) : null;
  return range && isWithinOneMonth(range) ? range : null;
}

/** A header of 10/1/2026 or 31/10/2026 means October: only one reading is a first or last day. */
function monthOfFirstOrLastDay(text: string): string | null {
  const dates = (['month-first', 'day-first'] as const).flatMap(
    (order) => parseDate(text, order, SOME_DAY_THIS_CENTURY) ?? [],
  );
  const date = dates.find((day) => day.endsWith('-01') || day === lastDayOf(monthOf(day)));
  return date ? monthOf(date) : null;
}
