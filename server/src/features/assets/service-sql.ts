import type { Asset } from '@tracking/domain/schemas/asset';
import type { CalendarDate } from '@tracking/domain/time';
import { sql, type RawBuilder } from 'kysely';
import { nameOf } from '../../db/names.ts';
import { marksSql } from '../tracking/marks-sql.ts';

/** For a row of `assets`. */
export function faultSql(companyId: string): RawBuilder<Asset['fault']> {
  const reportedBy = nameOf('members', companyId, 'report.memberId');
  const photoIds = sql`array(
    select id from attachments
    where company_id = ${companyId} and scan_id = report.id and content_type <> 'application/pdf'
    order by added_at, id
  )`;
  return sql`case when not assets.working then (
    select json_build_object('reportedBy', ${reportedBy}, 'note', report.note, 'photoIds', ${photoIds})
    from scans as report
    where report.company_id = ${companyId} and report.id = assets.working_set_by_scan_id
  ) end`;
}

/** The domain's `serviceDueOn`, for a row of `assets` joined to its row of `locations`. */
export function serviceDueOnSql(companyId: string): RawBuilder<CalendarDate | null> {
  const timeZone = sql`(select time_zone from companies where id = ${companyId})`;
  return sql`case when locations.account_id is not null and assets.deleted_at is null then (
    select ${endOfIntervalSql(timeZone)} from categories
    where categories.company_id = ${companyId} and categories.id = assets.category_id
  ) end`;
}

/** For a row of `assets` joined to its row of `categories`. It holds only for a machine on loan. */
export function endOfIntervalSql(
  timeZone: string | RawBuilder<unknown>,
): RawBuilder<CalendarDate | null> {
  return sql`(categories.service_interval_days + coalesce(
    (coalesce(assets.last_maintained_at, assets.arrived_at) at time zone ${timeZone})::date,
    assets.installed_on,
    (greatest(assets.created_at, categories.service_interval_set_at) at time zone ${timeZone})::date
  ))`;
}

/** For a non-working row of `assets`. A second report of the same fault does not move it. */
export function startOfOpenFaultSql(companyId: string): RawBuilder<unknown> {
  return sql`coalesce(
    case when assets.working_set_at is not null then (
      with marks as (
        select coalesce(at, assets.created_at) as at, working from ${marksSql(companyId)} as marks
        where marks.asset_id = assets.id
      )
      select min(at) from marks where not working and at >= all (select at from marks where working)
    ) end,
    assets.working_set_at,
    assets.created_at
  )`;
}
