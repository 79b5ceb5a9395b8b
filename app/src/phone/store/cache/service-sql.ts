import { addCalendarDays, dateIn, startOfDayIn, type CalendarDate } from '@tracking/domain/time';
import { sql, type Statement } from '../../device/sql.ts';
import type { Session } from '../session.ts';
import { listCategories } from './read-definitions.ts';

const IS_ON_LOAN = sql`location_id not in (select id from locations where account_id is null)`;

// `startOfDayIn` formats a hundred dates, which is slow on a phone, and this runs after every scan.
const startsOfDays = new Map<string, number>();

export function todayOf({ state, device }: Session): CalendarDate {
  return dateIn(state.getState().company.timeZone, device.clock.now());
}

/** The rule of due maintenance as a condition on `assets`. A property test holds it to the domain's. */
export async function isDueCondition(session: Session): Promise<Statement> {
  const { timeZone } = session.state.getState().company;
  const today = todayOf(session);
  let branches = sql``;

  for (const { name, serviceIntervalDays, serviceIntervalSetAt } of await listCategories(session)) {
    if (!serviceIntervalDays || !serviceIntervalSetAt) continue;
    // An interval that began on this day, or later, is still running.
    const day = addCalendarDays(today, 1 - serviceIntervalDays);
    const dayMs = startOfDayMs(timeZone, day);
    branches = sql`${branches} when ${name} then coalesce(
      maintained_or_moved_ms < ${dayMs},
      installed_on < ${day},
      max(created_ms, ${Date.parse(serviceIntervalSetAt)}) < ${dayMs}
    )`;
  }
  if (branches.text === '') return sql`false`;
  return sql`(case category ${branches} else false end and ${IS_ON_LOAN})`;
}

function startOfDayMs(timeZone: string, day: CalendarDate): number {
  const key = `${day} ${timeZone}`;
  const start = startsOfDays.get(key) ?? Date.parse(startOfDayIn(timeZone, day));
  startsOfDays.set(key, start);
  return start;
}
