import { dayCountSchema, type Day, type DayCount } from '@tracking/domain/schemas/day';
import type { CalendarDate } from '@tracking/domain/time';

export const COUNT_LABELS: Record<DayCount, string> = {
  scanned: 'Scanned',
  typed: 'Typed by hand',
  notFound: 'Not found',
  noPosition: 'No position',
  poorPosition: 'Poor position',
  mockedPosition: 'Mocked position',
};

/** The counts that are not 0. */
export function namesCounted({ counts }: Pick<Day, 'counts'>): DayCount[] {
  return dayCountSchema.options.filter((name) => counts[name] > 0);
}

/** With the day of the week, by which rounds are planned. */
export function describeDay(date: CalendarDate): string {
  return new Date(date).toLocaleDateString(undefined, {
    timeZone: 'UTC',
    weekday: 'short',
    year: 'numeric',
    month: 'short',
    day: 'numeric',
  });
}

/** From the first scan to the last, such as "8:05 – 8:20 AM". */
export function describeHours(
  { firstScanAt, lastScanAt }: Pick<Day, 'firstScanAt' | 'lastScanAt'>,
  timeZone: string,
): string {
  const format = new Intl.DateTimeFormat(undefined, { timeZone, timeStyle: 'short' });
  return format.formatRange(new Date(firstScanAt), new Date(lastScanAt));
}
