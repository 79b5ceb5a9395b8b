import { monthOf, type Month } from '../month.ts';
import type { CalendarDate } from '../time.ts';
import { parseDate } from './date-text.ts';
import {
  findRange,
  isWithinOneMonth,
  parseMonth,
  simplifyPeriod,
  wholeMonth,
  type Period,
} from './period-text.ts';

/** `several` is more than one month, with no dates given: "All Dates", or "Q4 2026". */
export type ReportPeriod = Period | 'several';

const SEVERAL_MONTHS = [
  /\b(?:year|quarter|months) end(?:ed|ing)\b/,
  /\b(?:year|quarter) ?- ?(?:to-)?date\b/,
  /\b(?:this|last) (?:fiscal |financial )?(?:year|quarter)\b|\blast \d+ months\b/,
  /\ball dates\b|\bytd\b|\b(?:q[1-4]|fy) ?(?:20)?\d\d\b|\b20\d\d[ -]?q[1-4]\b/,
  /(?:^|\b(?:sales|revenue|customer|for|year) (?:- )?)20\d\d$|^20\d\d (?:sales|revenue)\b/,
];
const MONTH_ENDED = /\bmonth end(?:ed|ing) (?:\d\d? )?m(\d\d?) (?:\d\d? )?(20\d\d)\b/;
/** After a day, it is the date on which the report was run. */
const MONTH_AND_YEAR = /(?<!\d )\bm(\d\d?) (20\d\d)\b/;
const NAMED_DATE = /\p{L}+\.? \d\d?,? \d{4}|\d\d? \p{L}+\.?,? \d{4}|\d{4}-\d\d-\d\d/u;

/** What a report's title lines say that it covers. */
export function periodOfTitles(titles: string[]): ReportPeriod | null {
  const periods = titles.flatMap((title) => periodOfTitle(title) ?? []);
  return periods.find((period) => period !== 'several') ?? periods[0] ?? null;
}

/** The day in a footer such as "Friday, Jan 08, 2027 07:10 AM - Accrual Basis". */
export function dateOfFooter(footer: string, today: CalendarDate): CalendarDate | null {
  const [date] = NAMED_DATE.exec(footer.slice(0, 300)) ?? [];
  return date ? parseDate(date, 'month-first', today) : null;
}

/** The one month that it is in, if it is. */
export function onlyMonthOf(period: ReportPeriod | null): Month | null {
  if (period === null || period === 'several') return null;
  return isWithinOneMonth(period) ? monthOf(period.from) : null;
}

function periodOfTitle(title: string): ReportPeriod | null {
  const range = findRange(title);
  if (range) return range;
  const plain = simplifyPeriod(title);
  if (SEVERAL_MONTHS.some((words) => words.test(plain))) return 'several';

  const [, number, year] = MONTH_ENDED.exec(plain) ?? MONTH_AND_YEAR.exec(plain) ?? [];
  const month = parseMonth(number ? `${number}/${year}` : title);
  return month ? wholeMonth(month) : null;
}
