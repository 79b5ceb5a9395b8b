import { dateIn, type CalendarDate, type Instant } from './time.ts';

/** A calendar month, `YYYY-MM`. Two of them compare as plain strings. */
export type Month = string;

export function monthOf(date: CalendarDate): Month {
  return date.slice(0, 7);
}

export function monthIn(timeZone: string, instant: Instant): Month {
  return monthOf(dateIn(timeZone, instant));
}

export function firstDayOf(month: Month): CalendarDate {
  return `${month}-01`;
}

export function addMonths(month: Month, count: number): Month {
  const date = new Date(firstDayOf(month));
  date.setUTCMonth(date.getUTCMonth() + count);
  return monthOf(date.toISOString());
}

/** Such as "Oct 2026". Without a locale, the device's own is used. */
export function formatMonth(month: Month, locale?: string): string {
  const date = new Date(firstDayOf(month));
  return date.toLocaleDateString(locale, { month: 'short', year: 'numeric', timeZone: 'UTC' });
}
