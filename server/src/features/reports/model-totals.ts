import type { Company } from '@tracking/domain/schemas/company';
import type { DateRange } from '@tracking/domain/schemas/history';
import type { Instant } from '@tracking/domain/time';
import { sql, type RawBuilder } from 'kysely';
import { endOfDate, isWithinDates, startOfDate } from '../../db/date-range.ts';
import { outagesSql } from './outages-sql.ts';

type Sql = RawBuilder<unknown>;

/** A subquery with a row for each make and model that the company held in the period. */
export function modelTotalsSql(company: Company, period: DateRange, now: Instant): Sql {
  // The assets are read once, and added up by spelling first, so that few rows need `lower`.
  // Full joins, because PostgreSQL never runs one as a nested loop, whatever its statistics say.
  // The `having` drops what they add: the work on machines that were not held in the period.
  return sql`(
    select json_build_array(lower(make), lower(model))::text collate "C" as id,
      (array_agg(make order by machines desc, make, model))[1] as make,
      (array_agg(model order by machines desc, make, model))[1] as model,
      sum(machines)::int as machine_count,
      sum(gone)::int as gone_count,
      sum(faults)::int as fault_count,
      sum(faults)::float8 / sum(machines) as faults_per_machine,
      round(sum(seconds_out)::numeric / 86400, 1)::float8 as days_out_of_order,
      sum(records)::int as record_count,
      sum(records - priced)::int as lacking_cost_count,
      sum(cents)::bigint as cost_cents
    from (
      select make, model, count(*) as machines, count(deleted_at) as gone,
        coalesce(sum(faults), 0) as faults, coalesce(sum(seconds_out), 0) as seconds_out,
        coalesce(sum(records), 0) as records, coalesce(sum(priced), 0) as priced,
        coalesce(sum(cents), 0) as cents
      from ${machinesSql(company, period)} as machines
        full join ${faultsByAssetSql(company, period, now)} as broken on broken.asset_id = id
        full join ${serviceByAssetSql(company, period)} as served on served.asset_id = id
      group by make, model, id is null having count(id) > 0
    ) as by_spelling
    group by lower(make), lower(model)
  )`;
}

/** Those held at any time in the period. One that was entered by mistake never was. */
function machinesSql(company: Company, { from, to }: DateRange): Sql {
  return sql`(
    select id, make, model, deleted_at from assets
    where company_id = ${company.id} and delete_reason is distinct from 'mistake'
      and ${from ? sql`(disposed_on is null or disposed_on >= ${from})` : sql`true`}
      and ${to ? sql`(purchase_date is null or purchase_date <= ${to})` : sql`true`}
  )`;
}

/** A fault counts in the period in which it began, and its time in each that it touches. */
function faultsByAssetSql(company: Company, period: DateRange, now: Instant): Sql {
  const { timeZone } = company;
  const periodStart = period.from ? startOfDate(period.from, timeZone) : null;
  const periodEnd = period.to ? endOfDate(period.to, timeZone) : null;
  const beganInPeriod = isWithinDates('beganAt', period, timeZone);
  // `least` and `greatest` pass over nulls.
  const timeOut = sql`least(ended_at, ${periodEnd}) - greatest(began_at, ${periodStart})`;

  return sql`(
    select asset_id,
      count(*) filter (where is_new_fault and ${beganInPeriod})::int as faults,
      sum(greatest(date_part('epoch', ${timeOut}), 0)) as seconds_out
    from ${outagesSql(company, now)} as outages
    group by asset_id
  )`;
}

function serviceByAssetSql(company: Company, period: DateRange): Sql {
  return sql`(
    select asset_id, count(*)::int as records, count(cost_cents)::int as priced,
      sum(cost_cents::float8) as cents
    from service_records
    where company_id = ${company.id} and removed_at is null
      and ${isWithinDates('doneAt', period, company.timeZone)}
    group by asset_id
  )`;
}
