import type { Company } from '@tracking/domain/schemas/company';
import type { DateRange } from '@tracking/domain/schemas/history';
import type { Instant } from '@tracking/domain/time';
import { sql, type RawBuilder } from 'kysely';
import { endOfDate, isWithinDates, startOfDate } from '../../db/date-range.ts';
import { faultsSql } from './faults-sql.ts';

type Sql = RawBuilder<unknown>;

/** A subquery with a row for each make and model that the company held in the period. */
export function modelTotalsSql(company: Company, period: DateRange, now: Instant): Sql {
  const machines = machinesSql(company, period);

  // Each part is added up by spelling first, so that only a few rows are put into lower case.
  return sql`(
    select json_build_array(lower(make), lower(model))::text collate "C" as id,
      (array_agg(make order by machines desc, make, model))[1] as make,
      (array_agg(model order by machines desc, make, model))[1] as model,
      sum(machines)::int as machine_count,
      sum(gone)::int as gone_count,
      sum(faults)::int as fault_count,
      sum(faults)::float8 / sum(machines) as faults_per_machine,
      round(extract(epoch from sum(time_out)) / 86400, 1)::float8 as days_out_of_order,
      sum(records)::int as record_count,
      sum(records - priced)::int as lacking_cost_count,
      sum(cents)::bigint as cost_cents
    from (
      select make, model, count(*) as machines, count(deleted_at) as gone,
        0 as faults, interval '0' as time_out, 0 as records, 0 as priced, 0 as cents
      from ${machines} as machines
      group by make, model
      union all
      select make, model, 0, 0, count(*) filter (where began_in_period), sum(time_out), 0, 0, 0
      from ${faultsInPeriodSql(company, machines, period, now)} as faults
      group by make, model
      union all
      select make, model, 0, 0, 0, interval '0', count(*), count(cost_cents),
        coalesce(sum(cost_cents::float8), 0)
      from service_records join ${machines} as machines on machines.id = asset_id
      where company_id = ${company.id} and removed_at is null
        and ${isWithinDates('doneAt', period, company.timeZone)}
      group by make, model
    ) as by_spelling
    group by lower(make), lower(model)
  )`;
}

/** Those held at any time in the period. One entered by mistake never was. */
function machinesSql(company: Company, { from, to }: DateRange): Sql {
  return sql`(
    select id, make, model, created_at, deleted_at, disposed_on from assets
    where company_id = ${company.id} and delete_reason is distinct from 'mistake'
      and ${from ? sql`(disposed_on is null or disposed_on >= ${from})` : sql`true`}
      and ${to ? sql`(purchase_date is null or purchase_date <= ${to})` : sql`true`}
  )`;
}

/** A fault that was never repaired lasts until now, or until its machine was disposed of. */
function faultsInPeriodSql(company: Company, machines: Sql, period: DateRange, now: Instant): Sql {
  const { timeZone } = company;
  const periodStart = period.from ? startOfDate(period.from, timeZone) : null;
  const periodEnd = period.to ? endOfDate(period.to, timeZone) : null;
  const endOfDisposalDay = endOfDate(sql.ref('disposedOn'), timeZone);

  // `least` and `greatest` pass over nulls.
  return sql`(
    select make, model, ${isWithinDates('beganAt', period, timeZone)} as began_in_period,
      greatest(least(ended_at, ${periodEnd}) - greatest(began_at, ${periodStart}), '0') as time_out
    from (
      select make, model, coalesce(reported_at, created_at) as began_at,
        least(repaired_at, deleted_at, ${endOfDisposalDay}, ${now}) as ended_at
      from ${faultsSql(company.id)} as faults
        join ${machines} as machines on machines.id = asset_id
    ) as dated
    where began_at <= ended_at
  )`;
}
