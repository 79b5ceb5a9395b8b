import { lastDayOf, type Period } from '@tracking/domain/import/period-text';
import { isDate } from '@tracking/domain/import/sales-readers';
import { formatDate } from '@tracking/domain/formats';
import { firstDayOf, monthOf, type Month } from '@tracking/domain/month';
import type { CalendarDate } from '@tracking/domain/time';
import type { Sales } from './read-sales.ts';

/** A holiday week may pass with no invoice. */
const QUIET_DAYS = 7;

/** Why the file seems to hold only some days of a month, or null if it does not. */
export function createPartialMonthCheck(sales: Sales): (month: Month) => string | null {
  const { stated, printedOn, columnPeriods, lines } = sales;
  const statedPeriod = stated === 'several' ? null : stated;
  const dates = lines.flatMap(({ role, soldIn }) =>
    role === 'sale' && soldIn && isDate(soldIn) ? soldIn : [],
  );
  const invoiceDates = [...new Set(dates)].sort();

  return (month) => {
    const columns = columnPeriods.filter(({ from }) => monthOf(from) === month);
    const starts = columns.map(({ from }) => from).sort();
    const ends = columns.map(({ to }) => to).sort();
    const ofColumns = starts[0] && { from: starts[0], to: ends.at(-1) ?? starts[0] };

    for (const period of [ofColumns, statedPeriod]) {
      const reason = period && whyPeriodIsPartial(month, period);
      if (reason) return reason;
    }
    if (printedOn && monthOf(printedOn) === month && printedOn < lastDayOf(month)) {
      return `The report was run on ${spell(printedOn)}.`;
    }
    const isStated =
      statedPeriod && statedPeriod.from <= firstDayOf(month) && statedPeriod.to >= lastDayOf(month);
    return isStated ? null : whyDatesArePartial(month, invoiceDates);
  };
}

function whyPeriodIsPartial(month: Month, { from, to }: Period): string | null {
  if (monthOf(to) === month && to < lastDayOf(month)) return `The report ends on ${spell(to)}.`;
  const startsLate = monthOf(from) === month && from > firstDayOf(month);
  return startsLate ? `The report starts on ${spell(from)}.` : null;
}

/** Judged by the file's other months, since some companies bill on the same few days of each. */
function whyDatesArePartial(month: Month, dates: CalendarDate[]): string | null {
  const first = dates[0];
  const last = dates.at(-1);
  if (!first || !last) return null;
  const standForMonths =
    dates.every((date) => date === firstDayOf(monthOf(date))) ||
    dates.every((date) => date === lastDayOf(monthOf(date)));
  if (standForMonths) return null;

  const otherDays = dates.filter((date) => monthOf(date) !== month).map(dayOf);
  const lastDay = dayOf(lastDayOf(month));
  const usualDays = otherDays.length > 0 ? otherDays : [1, lastDay];
  const usualEnd = Math.min(Math.max(...usualDays), lastDay);
  if (monthOf(last) === month && dayOf(last) + QUIET_DAYS < usualEnd) {
    return `The file's dates end on ${spell(last)}.`;
  }
  const startsLate = monthOf(first) === month && dayOf(first) - QUIET_DAYS > Math.min(...usualDays);
  return startsLate ? `The file's dates start on ${spell(first)}.` : null;
}

function dayOf(date: CalendarDate): number {
  return Number(date.slice(8));
}

function spell(date: CalendarDate): string {
  return formatDate(date, 'en-US');
}
