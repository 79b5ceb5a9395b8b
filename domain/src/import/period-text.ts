import { z } from 'zod';
import { withLatinDigits } from '../money.ts';
import { addMonths, firstDayOf, monthOf, type Month } from '../month.ts';
import { plainlyTyped } from '../text.ts';
import { addCalendarDays, type CalendarDate } from '../time.ts';
import { monthNumberOf } from './date-text.ts';
import { MONTH_PATTERNS, RANGE_PATTERNS } from './period-patterns.ts';

/** Both days are part of it. */
export interface Period {
  from: CalendarDate;
  to: CalendarDate;
}

type Parts = Partial<Record<string, string>>;

const LONGEST_TEXT = 200;

const ORDINAL_ENDING = /(\d)(?:st|nd|rd|th)\b/g;
const WORD_AND_DIGITS = /(\p{L}+)\.?(\d*)/gu;

export function wholeMonth(month: Month): Period {
  return { from: firstDayOf(month), to: lastDayOf(month) };
}

export function lastDayOf(month: Month): CalendarDate {
  return addCalendarDays(firstDayOf(addMonths(month, 1)), -1);
}

export function isWithinOneMonth({ from, to }: Period): boolean {
  return monthOf(from) === monthOf(to);
}

/** In lower case and without commas, with `m10` for October and a dash for "to". */
export function simplifyPeriod(text: string): string {
  return plainlyTyped(withLatinDigits(text.slice(0, LONGEST_TEXT)))
    .toLowerCase()
    .replace(ORDINAL_ENDING, '$1')
    .replace(WORD_AND_DIGITS, withMonthNumber)
    .replace(/ (?:to|through|thru|until) /g, ' - ')
    .replace(/[\s,'_]+/g, ' ')
    .trim();
}

/** A month with its year and nothing else, such as "Oct 26", "2026-10" or "10/2026". */
export function parseMonth(text: string): Month | null {
  const plain = simplifyPeriod(text);
  for (const pattern of MONTH_PATTERNS) {
    const parts = pattern.exec(plain)?.groups;
    if (parts === undefined) continue;
    const firstDay = dateOf(parts.year, parts.month, '1');
    return firstDay === null ? null : monthOf(firstDay);
  }
  return null;
}

/** The range of dates that a text mentions, such as "October - December 2026" or "Dec 1-15, 26". */
export function findRange(text: string): Period | null {
  const plain = simplifyPeriod(text);
  const readings = RANGE_PATTERNS.flatMap((pattern) => periodOf(pattern.exec(plain)?.groups) ?? []);
  // Of 12/01 - 12/12, the reading that starts on a month's first day is what a report covers.
  const fromTheFirst = readings.filter(({ from }) => from.endsWith('-01'));
  const [first, ...others] = fromTheFirst.length > 0 ? fromTheFirst : readings;
  if (!first) return null;
  const isAmbiguous = others.some(({ from, to }) => from !== first.from || to !== first.to);
  return isAmbiguous ? null : first;
}

/** "oct.26" becomes "m10 26". Any other word stays as it is. */
function withMonthNumber(whole: string, word: string, digits: string): string {
  const month = monthNumberOf(word);
  return month === undefined ? whole : `m${month} ${digits}`.trim();
}

/** A month or a year that only one end of the range gives holds for both. */
function periodOf(parts: Parts | undefined): Period | null {
  if (!parts) return null;
  const { day = '1', toDay, toYear } = parts;
  const month = parts.month ?? parts.toMonth;
  const toMonth = parts.toMonth ?? parts.month;
  const startsYearBefore = Number(month) > Number(toMonth);
  const fromYear = parts.year ?? String(Number(toYear) - (startsYearBefore ? 1 : 0));

  const from = dateOf(fromYear, month, day);
  const end = dateOf(toYear, toMonth, toDay ?? '1');
  if (!from || !end || from > end) return null;
  return { from, to: toDay ? end : lastDayOf(monthOf(end)) };
}

function dateOf(yearText = '', month = '', day = ''): CalendarDate | null {
  const year = yearText.length === 2 ? `20${yearText}` : yearText;
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return z.regexes.date.test(date) ? date : null;
}
