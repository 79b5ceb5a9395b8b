import { formatDate } from '@tracking/domain/formats';
import type { CalendarDate } from '@tracking/domain/time';

/** For controls that take a `Date`. Noon, because a change of the clocks can skip a midnight. */
export function localNoonOf(date: CalendarDate): Date {
  const [year = 0, month = 1, day = 1] = date.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}

/** The day that a `Date` falls on in the device's own time zone. */
export function calendarDateOf(local: Date): CalendarDate {
  const month = String(local.getMonth() + 1).padStart(2, '0');
  const day = String(local.getDate()).padStart(2, '0');
  return `${local.getFullYear()}-${month}-${day}`;
}

export function formatCalendarDate(date: CalendarDate): string {
  return formatDate(date);
}
