import type { Ask } from '@tracking/domain/import/column';
import { monthOfHeader, type MonthHeader } from '@tracking/domain/import/month-header';
import { wholeMonth, type Period } from '@tracking/domain/import/period-text';
import type { ReportPeriod } from '@tracking/domain/import/report-period';
import { addMonths, formatMonth, monthOf, type Month } from '@tracking/domain/month';
import { storableText } from '@tracking/domain/text';
import { yearOf, type CalendarDate } from '@tracking/domain/time';
import { errors } from '../../../errors.ts';

const YEARS_OFFERED = 6;

interface Context {
  stated: ReportPeriod | null;
  today: CalendarDate;
  ask: Ask;
}

/** What the columns with these headers cover. Empty until the user has said in which year. */
export function periodsOfColumns(headers: string[], context: Context): Period[] {
  const months = headers.map(monthOrRefusal);
  const periods = months.filter((month) => typeof month !== 'number');
  const nextYear = yearOf(context.today) + 1;
  // "31-Oct" reads as October 2031, but is a day.
  const haveYears = periods.every(({ from }) => yearOf(from) <= nextYear);
  if (periods.length === months.length && haveYears) return periods;

  const numbers = months.map(numberOf);
  const first = firstMonthOf(numbers[0] ?? 1, context);
  return first === null ? [] : monthsFrom(first, numbers).map(wholeMonth);
}

function monthOrRefusal(header: string): MonthHeader {
  const month = monthOfHeader(header);
  if (month !== null) return month;
  const name = storableText(header.slice(0, 100));
  throw errors.invalid({
    columns: `The header "${name}" names no month. Choose Amount for it, or head it like Oct 2026.`,
  });
}

function numberOf(month: MonthHeader): number {
  return typeof month === 'number' ? month : Number(month.from.slice(5, 7));
}

function firstMonthOf(number: number, { stated, today, ask }: Context): Month | null {
  const inYear = (year: number): Month => `${year}-${String(number).padStart(2, '0')}`;
  const ofTitle = stated !== null && stated !== 'several' ? monthOf(stated.from) : undefined;
  const offered = Array.from({ length: YEARS_OFFERED }, (_, ago) => inYear(yearOf(today) - ago));
  return ask('year', {
    title: 'First month',
    message: 'The headers of the months give no sure year. Which month is in the first of them?',
    options: offered
      .filter((month) => month <= monthOf(today))
      .map((month) => ({ value: month, label: formatMonth(month, 'en-US') })),
    assumed: ofTitle,
  });
}

/** Columns run on over the new year. Some reports put the latest month first. */
function monthsFrom(first: Month, numbers: number[]): Month[] {
  const stepsForward = (from: number, to: number): number => (to - from + 12) % 12 || 12;
  const [firstNumber = 1, secondNumber = 1] = numbers;
  const runsBackward = numbers.length > 1 && stepsForward(secondNumber, firstNumber) === 1;

  const months = [first];
  for (const [index, number] of numbers.slice(1).entries()) {
    const previous = numbers[index] ?? number;
    const step = runsBackward ? -stepsForward(number, previous) : stepsForward(previous, number);
    months.push(addMonths(months[index] ?? first, step));
  }
  return months;
}

/** Columns of days, or of a quantity and an amount, would otherwise be read as years apart. */
export function repeatsMonthWithoutYear(headers: string[]): boolean {
  const months = headers.map(monthOrRefusal);
  return months.some((month, index) => {
    const previous = months[index - 1];
    return typeof month === 'number' && previous !== undefined && numberOf(previous) === month;
  });
}
