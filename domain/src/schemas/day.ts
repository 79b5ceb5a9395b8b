import { z } from 'zod';
import { calendarDate, id } from './fields.ts';
import { dateRange, datesInOrder } from './history.ts';
import { pageQuery } from './page.ts';

/** What a day's machines are counted by. One machine can be in several of these. */
export const dayCountSchema = z.enum(
  ['scanned', 'typed', 'notFound', 'noPosition', 'poorPosition', 'mockedPosition'],
  'Choose scanned, typed, notFound, noPosition, poorPosition or mockedPosition.',
);
export type DayCount = z.output<typeof dayCountSchema>;

const workSchema = z.object({
  firstScanAt: z.iso.datetime(),
  lastScanAt: z.iso.datetime(),
  /** A machine counts once, however often it was scanned. */
  counts: z.record(dayCountSchema, z.int()),
});

/** A day on which a member scanned, in the company's time zone. */
const daySchema = workSchema.extend({
  /** Its date. */
  id: z.iso.date(),
  stopCount: z.int(),
});
export type Day = z.output<typeof daySchema>;

export const dayPageSchema = z.object({
  memberName: z.string(),
  items: z.array(daySchema),
  nextCursor: z.string().nullable(),
});
export type DayPage = z.output<typeof dayPageSchema>;

/** Scans made one after another at one location. */
export const stopSchema = workSchema.extend({
  /** The id of its first scan. */
  id: z.guid(),
  /** From 1, in the order of the day. */
  number: z.int(),
  /** Null, like the names, for scans made at no known location. */
  locationId: z.guid().nullable(),
  locationName: z.string().nullable(),
  accountId: z.guid().nullable(),
  accountName: z.string().nullable(),
});
export type Stop = z.output<typeof stopSchema>;

const personQuery = pageQuery.extend({
  memberId: id.optional().describe('Your own, if left out. Only administrators see another.'),
});

export const daysQuerySchema = personQuery.extend(dateRange.shape).check(datesInOrder);
export type DaysQuery = z.output<typeof daysQuerySchema>;

export const stopsQuerySchema = personQuery.extend({ date: calendarDate });
export type StopsQuery = z.output<typeof stopsQuerySchema>;

export const dayScansQuerySchema = stopsQuerySchema.extend({ only: dayCountSchema.optional() });
export type DayScansQuery = z.output<typeof dayScansQuerySchema>;
