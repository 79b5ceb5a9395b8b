import {
  addDays,
  addMinutes,
  dateIn,
  startOfDayIn,
  type CalendarDate,
  type Instant,
} from '@tracking/domain/time';

const SENDING_HOUR = 7;

export interface DigestWeek {
  monday: CalendarDate;
  startsAt: Instant;
}

/** The week that `now` is in. One starts each Monday at the sending hour. */
export function digestWeekAt(timeZone: string, now: Instant): DigestWeek {
  const today = dateIn(timeZone, now);
  const daysSinceMonday = (new Date(today).getUTCDay() + 6) % 7;
  const week = weekOf(timeZone, daysBefore(today, daysSinceMonday));
  return week.startsAt <= now ? week : weekOf(timeZone, daysBefore(week.monday, 7));
}

function weekOf(timeZone: string, monday: CalendarDate): DigestWeek {
  return { monday, startsAt: addMinutes(startOfDayIn(timeZone, monday), SENDING_HOUR * 60) };
}

function daysBefore(date: CalendarDate, days: number): CalendarDate {
  return dateIn('UTC', addDays(date, -days));
}
