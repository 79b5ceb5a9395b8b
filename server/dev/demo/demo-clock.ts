import { addDays, dateIn, type CalendarDate, type Instant } from '@tracking/domain/time';
import type { Clock } from '../../src/services.ts';
import { COMPANY } from './data/company.ts';

/** 7:30 in Seattle in winter, and 8:30 in summer. */
const START_OF_WORK = 'T15:30:00.000Z';
const SUNDAY = 0;
const SATURDAY = 6;

export interface DemoClock extends Clock {
  /** Goes to the morning of an earlier weekday. 1 is the last one before today. */
  startWorkday(workdaysAgo: number): void;
  pass(seconds: number): void;
  dateDaysAgo(days: number): CalendarDate;
}

export function createDemoClock(realNow: Instant): DemoClock {
  const thisMorning = dateIn(COMPANY.timeZone, realNow) + START_OF_WORK;
  let now = thisMorning;

  return {
    now: () => now,
    startWorkday(workdaysAgo) {
      now = thisMorning;
      for (let day = 0; day < workdaysAgo; day++) now = workdayBefore(now);
    },
    pass(seconds) {
      now = new Date(Date.parse(now) + seconds * 1000).toISOString();
    },
    dateDaysAgo: (days) => dateIn(COMPANY.timeZone, addDays(now, -days)),
  };
}

function workdayBefore(morning: Instant): Instant {
  const dayBefore = addDays(morning, -1);
  const isWeekend = [SATURDAY, SUNDAY].includes(new Date(dayBefore).getUTCDay());
  return isWeekend ? workdayBefore(dayBefore) : dayBefore;
}
