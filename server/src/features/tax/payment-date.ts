import { dateIn, NOT_IN_THE_FUTURE, yearOf, type CalendarDate } from '@tracking/domain/time';
import type { Write } from '../../db/write.ts';
import { errors } from '../../errors.ts';

/** Today, unless a date is given. A date or a year that is still to come is refused. */
export function dateOfPayment(
  { company, now }: Write,
  { year, paidOn }: { year: number; paidOn?: CalendarDate },
): CalendarDate {
  const today = dateIn(company.timeZone, now);
  if (year > yearOf(today)) throw errors.invalid({ year: 'This year has not begun.' });
  if (paidOn && paidOn > today) throw errors.invalid({ paidOn: NOT_IN_THE_FUTURE });
  return paidOn ?? today;
}
