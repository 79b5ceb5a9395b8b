import type { DateRange } from '@tracking/domain/schemas/history';
import type { CalendarDate, Instant } from '@tracking/domain/time';
import { sql, type Expression, type RawBuilder } from 'kysely';

type DateValue = CalendarDate | Expression<unknown>;

export function startOfDate(date: DateValue, timeZone: string): RawBuilder<Instant> {
  return sql`(${date}::date::timestamp at time zone ${timeZone})`;
}

/** The first instant of the next day. */
export function endOfDate(date: DateValue, timeZone: string): RawBuilder<Instant> {
  return startOfDate(sql`(${date}::date + 1)`, timeZone);
}

export function isWithinDates(
  timeColumn: string,
  { from, to }: DateRange,
  timeZone: string,
): RawBuilder<boolean> {
  const time = sql.ref(timeColumn);
  const isLateEnough = from ? sql`${time} >= ${startOfDate(from, timeZone)}` : sql`true`;
  const isEarlyEnough = to ? sql`${time} < ${endOfDate(to, timeZone)}` : sql`true`;
  return sql`${isLateEnough} and ${isEarlyEnough}`;
}
