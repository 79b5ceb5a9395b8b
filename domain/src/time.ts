import { dateFormat } from './formats.ts';

/** A moment as `Date.toISOString` writes it. Two of them compare as plain strings. */
export type Instant = string;

/** A calendar date, `YYYY-MM-DD`. It passes through no time zone. */
export type CalendarDate = string;

export const NOT_IN_THE_FUTURE = 'The date cannot be in the future.';

export const MINUTE_MS = 60 * 1000;
export const DAY_MS = 24 * 60 * MINUTE_MS;
const QUARTER_HOUR_MS = 15 * MINUTE_MS;

/** A day is always 24 hours here, also across a change of daylight saving time. */
export function addDays(instant: Instant, days: number): Instant {
  return new Date(Date.parse(instant) + days * DAY_MS).toISOString();
}

export function addCalendarDays(date: CalendarDate, days: number): CalendarDate {
  return addDays(date, days).slice(0, 10);
}

export function addMinutes(instant: Instant, minutes: number): Instant {
  return new Date(Date.parse(instant) + minutes * MINUTE_MS).toISOString();
}

export function wholeDaysBetween(from: Instant, to: Instant): number {
  return Math.floor((Date.parse(to) - Date.parse(from)) / DAY_MS);
}

export function yearOf(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

export function dateIn(timeZone: string, instant: Instant): CalendarDate {
  const format = dateFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });
  const [month, day, year] = format.format(new Date(instant)).split('/');
  return `${year}-${month}-${day}`;
}

/** A change of the clocks can skip a midnight, so the day's first moment is searched for. */
export function startOfDayIn(timeZone: string, date: CalendarDate): Instant {
  let time = Date.parse(date) - DAY_MS;
  while (dateIn(timeZone, new Date(time).toISOString()) < date) time += QUARTER_HOUR_MS;
  return new Date(time).toISOString();
}

/** UTC, or Area/Place. PostgreSQL reads `+05:00` or `CET` otherwise than JavaScript does. */
export function isTimeZone(name: string): boolean {
  if (name !== 'UTC' && !name.includes('/')) return false;
  try {
    new Intl.DateTimeFormat('en-US', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}

export function earliest(instants: Instant[]): Instant {
  return instants.reduce((first, instant) => (instant < first ? instant : first));
}
