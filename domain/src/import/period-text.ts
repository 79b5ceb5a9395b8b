import { z } from 'zod';
import { withLatinDigits } from '../money.ts';
import { addMonths, firstDayOf, monthOf, type Month } from '../month.ts';
import { plainlyTyped } from '../text.ts';
import { addCalendarDays, type CalendarDate } from '../time.ts';
import { monthNumberOf } from './date-text.ts';

/** Both days are part of it. */
export interface Period {
  from: CalendarDate;
  to: CalendarDate;
}

type Parts = Partial<Record<string, string>>;

const LONGEST_TEXT = 200;

// The patterns are matched after `simplifyPeriod`, which writes October as `m10`.
const year = (name: string): string => `(?<${name}>(?:20)?\\d\\d)`;
const fullYear = (name: string): string => `(?<${name}>20\\d\\d)`;
const named = (name: string): string => `m(?<${name}>\\d\\d?)`;
const digits = (name: string): string => `(?<${name}>\\d\\d?)`;
const UNTIL = ' ?- ?';

const MONTHS = [
  `${named('month')}[ /-]?${year('year')}`,
  `${year('year')}[ /-]${named('month')}`,
  `${fullYear('year')}(?:[ ./-]|[ -]?[mp])${digits('month')}`,
  `${fullYear('year')}(?<month>\\d\\d)`,
  `${digits('month')}[./-]${fullYear('year')}`,
  `${digits('month')}/${year('year')}`,
].map((pattern) => new RegExp(`^${pattern}$`));

const END_MONTH_FIRST = `${named('toMonth')} ${digits('toDay')} ${year('toYear')}`;
const END_DAY_FIRST = `${digits('toDay')} ${named('toMonth')} ${year('toYear')}`;

/** A text fits two of these only when it is unclear whether its day or its month comes first. */
const RANGES = [
  `${named('month')} ${digits('day')}(?: ${year('year')})?${UNTIL}${END_MONTH_FIRST}`,
  `${digits('day')}(?: ${named('month')}(?: ${year('year')})?)?${UNTIL}${END_DAY_FIRST}`,
  `${named('month')} ${digits('day')}${UNTIL}${digits('toDay')} ${year('toYear')}`,
  `${named('month')}(?: ${year('year')})?${UNTIL}${named('toMonth')} ${year('toYear')}(?! \\d)`,
  ...[
    ['year', 'month', 'day'],
    ['month', 'day', 'year'],
    ['day', 'month', 'year'],
  ].map(numericRange),
].map((pattern) => new RegExp(`\\b${pattern}\\b`));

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
    .replace(/(\d)(?:st|nd|rd|th)\b/g, '$1')
    .replace(/(\p{L}+)\.?(\d*)/gu, (whole, word: string, glued: string) => {
      const month = monthNumberOf(word);
      return month === undefined ? whole : `m${month} ${glued}`.trim();
    })
    .replace(/ (?:to|through|thru|until) /g, ' - ')
    .replace(/[\s,'_]+/g, ' ')
    .trim();
}

/** A month with its year and nothing else, such as "Oct 26", "2026-10" or "10/2026". */
export function parseMonth(text: string): Month | null {
  const plain = simplifyPeriod(text);
  const parts = MONTHS.map((pattern) => pattern.exec(plain)?.groups).find(Boolean);
  const date = parts && dateOf(parts.year, parts.month, '1');
  return date ? monthOf(date) : null;
}

/** The range of dates that a text mentions, such as "October - December 2026" or "Dec 1-15, 26". */
export function findRange(text: string): Period | null {
  const plain = simplifyPeriod(text);
  const readings = RANGES.flatMap((pattern) => periodOf(pattern.exec(plain)?.groups) ?? []);
  // Of 12/01 - 12/12, the reading that starts on a month's first day is what a report covers.
  const fromTheFirst = readings.filter(({ from }) => from.endsWith('-01'));
  const [first, ...others] = fromTheFirst.length > 0 ? fromTheFirst : readings;
  if (!first) return null;
  return others.every(({ from, to }) => from === first.from && to === first.to) ? first : null;
}

function numericRange(order: string[]): string {
  const partOf = (name: string, group: string): string => {
    if (name !== 'year') return digits(group);
    return order[0] === 'year' ? fullYear(group) : year(group);
  };
  const start = order.map((name) => partOf(name, name));
  const end = order.map((name) =>
    partOf(name, `to${name.charAt(0).toUpperCase()}${name.slice(1)}`),
  );
  return `${start.join('[./-]')}${UNTIL}${end.join('[./-]')}`;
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
  const wholeYear = yearText.length === 2 ? `20${yearText}` : yearText;
  const date = `${wholeYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return z.regexes.date.test(date) ? date : null;
}
