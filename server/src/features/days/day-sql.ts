import type { Company } from '@tracking/domain/schemas/company';
import { dayCountSchema, type DayCount } from '@tracking/domain/schemas/day';
import type { CalendarDate } from '@tracking/domain/time';
import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Database } from '../../db/database.ts';
import { endOfDate, startOfDate } from '../../db/date-range.ts';
import { HAS_GOOD_FIX, stopOfScan } from '../locations/stops-sql.ts';
import { isNearPin } from '../tracking/nearest-pins.ts';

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

/**
 * The member's scans of one day, each with its `stop_id` and whether it `begins_stop`. An unknown
 * tag names a location only on a visit, so any other would only split the stop that it was read at.
 */
export function scansOfDay(context: DayContext, date: DateValue): RawBuilder<unknown> {
  const { radiusMeters } = context.company;
  return sql`(
    select *,
      stop_id is distinct from lag(stop_id) over in_order
        or (scanned_at - lag(scanned_at) over in_order <= ${LONGEST_PAUSE}) is not true
        as begins_stop
    from (
      select id, scanned_at, asset_id, kind, typed, mocked, lat, accuracy_m,
        case
          when asset_id is null then visited_location_id
          when kind = 'move' and account_id is null and visited_location_id is null
            then coalesce(${siteTakenFrom(radiusMeters)}, location_id)
          else ${stopOfScan(radiusMeters)}
        end as stop_id
      from scans
      where ${isOfDay(context, date)} and (asset_id is not null or visited_location_id is not null)
    ) as scans
    window in_order as (order by scanned_at, id)
  )`;
}

/**
 * For a move in `scans` to a van or storage: the customer's site that the machine left, which is
 * where the member stood. It is null if the position shows that they were somewhere else.
 */
function siteTakenFrom(radiusMeters: number): RawBuilder<string | null> {
  return sql`(
    select locations.id from locations
    where locations.company_id = scans.company_id and locations.account_id is not null
      and locations.id = (
        select location_id from placements
        where (company_id, asset_id) = (scans.company_id, scans.asset_id)
          and (placed_at is null or placed_at < scans.scanned_at)
        order by placed_at desc nulls last, scan_id desc nulls last, placements.id desc
        limit 1
      )
      and (
        scans.lat is null or locations.lat is null
        or ${isNearPin('scans.lat', 'scans.lng', radiusMeters)}
      )
  )`;
}
