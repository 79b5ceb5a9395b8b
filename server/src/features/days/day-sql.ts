import type { Company } from '@tracking/domain/schemas/company';
import { dayCountSchema, type DayCount } from '@tracking/domain/schemas/day';
import type { CalendarDate } from '@tracking/domain/time';
import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Database } from '../../db/database.ts';
import { endOfDate, startOfDate } from '../../db/date-range.ts';
import { HAS_GOOD_FIX, stopOfScan } from '../locations/stops-sql.ts';

/** Whose days are being read. */
export interface DayContext {
  db: Database;
  company: Company;
  memberId: string;
}

type DateValue = CalendarDate | Expression<unknown>;

/** After a pause this long, a scan at the same location begins a new stop. */
const LONGEST_PAUSE = sql`interval '2 hours'`;

const isSighting = sql`scans.asset_id is not null and scans.kind <> 'missing'`;

/** For a row of `scans`. The counts and the lists behind them both ask here. */
export const IS_COUNTED_AS: Record<DayCount, RawBuilder<boolean>> = {
  scanned: sql`(${isSighting})`,
  typed: sql`(${isSighting} and typed)`,
  notFound: sql`(scans.asset_id is not null and scans.kind = 'missing')`,
  noPosition: sql`(${isSighting} and not mocked and lat is null)`,
  poorPosition: sql`(${isSighting} and not mocked and lat is not null and not ${HAS_GOOD_FIX})`,
  mockedPosition: sql`(${isSighting} and mocked)`,
};

const machineCounts = dayCountSchema.options.map(
  (name) => sql`${sql.lit(name)}, count(distinct asset_id) filter (where ${IS_COUNTED_AS[name]})`,
);

/** What a day and a stop both say of a group of `scans`. */
export const WORK_COLUMNS: RawBuilder<unknown> = sql`
  min(scanned_at) as first_scan_at,
  max(scanned_at) as last_scan_at,
  json_build_object(${sql.join(machineCounts)}) as counts`;

export function isByMember({ company, memberId }: DayContext): RawBuilder<boolean> {
  return sql`scans.company_id = ${company.id} and scans.member_id = ${memberId}`;
}

export function isOfDay(context: DayContext, date: DateValue): RawBuilder<boolean> {
  const { timeZone } = context.company;
  return sql`${isByMember(context)}
    and scanned_at >= ${startOfDate(date, timeZone)} and scanned_at < ${endOfDate(date, timeZone)}`;
}

/** The member's scans of one day, each with its `stop_id` and whether it `begins_stop`. */
export function scansOfDay(context: DayContext, date: DateValue): RawBuilder<unknown> {
  return sql`(
    select *,
      stop_id is distinct from lag(stop_id) over in_order
        or (scanned_at - lag(scanned_at) over in_order <= ${LONGEST_PAUSE}) is not true
        as begins_stop
    from (
      select id, scanned_at, asset_id, kind, typed, mocked, lat, accuracy_m,
        ${stopOfScan(context.company.radiusMeters)} as stop_id
      from scans where ${isOfDay(context, date)}
    ) as scans
    window in_order as (order by scanned_at, id)
  )`;
}
