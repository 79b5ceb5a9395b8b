import type { Day, DayPage, DaysQuery } from '@tracking/domain/schemas/day';
import { calendarDate } from '@tracking/domain/schemas/fields';
import { sql, type RawBuilder } from 'kysely';
import { isWithinDates, startOfDate } from '../../db/date-range.ts';
import { decodeCursor, toPage } from '../../http/cursor.ts';
import { getMember } from '../members/read-members.ts';
import { isByMember, isOfDay, scansOfDay, WORK_COLUMNS, type DayContext } from './day-sql.ts';

/** The days on which the member scanned, newest first. */
export async function listDays(
  context: DayContext,
  { from, to, cursor, limit }: DaysQuery,
): Promise<DayPage> {
  const { db, company, memberId } = context;
  const { timeZone } = company;
  const member = await getMember(db, company.id, memberId);

  function lastDayBefore(time: RawBuilder<unknown>): RawBuilder<unknown> {
    return sql`(
      select (max(scanned_at) at time zone ${timeZone})::date from scans
      where ${isByMember(context)} and ${isWithinDates('scannedAt', { from, to }, timeZone)}
        and scanned_at < ${time}
    )`;
  }

  const end = cursor ? startOfDate(decodeCursor(cursor, calendarDate), timeZone) : sql`'infinity'`;
  // Each step finds the day before in the index, so only the page's scans are read.
  const { rows } = await sql<Day>`
    with recursive days (day, number) as (
      select ${lastDayBefore(end)}, 1
      union all
      select ${lastDayBefore(startOfDate(sql`day`, timeZone))}, number + 1
      from days where day is not null and number <= ${limit}
    )
    select day as id, work.* from days cross join lateral (
      select ${WORK_COLUMNS},
        (select count(*) from ${scansOfDay(context, sql`day`)} as scans where begins_stop)
          as stop_count
      from scans where ${isOfDay(context, sql`day`)}
    ) as work
    where day is not null
    order by day desc
  `.execute(db);
  return { memberName: member.name ?? member.email, ...toPage(rows, limit, (day) => day.id) };
}
