import type { Asset } from '@tracking/domain/schemas/asset';
import type { CalendarDate } from '@tracking/domain/time';
import { sql, type RawBuilder } from 'kysely';
import { nameOf } from '../../db/names.ts';

/** For a row of `assets`. */
export function faultSql(companyId: string): RawBuilder<Asset['fault']> {
  const reportedBy = nameOf('members', companyId, 'report.memberId');
  return sql`case when not assets.working then (
    select json_build_object('reportedBy', ${reportedBy}, 'note', report.note) from scans as report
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
    (coalesce(assets.last_maintained_at, assets.assigned_at) at time zone ${timeZone})::date,
    assets.installed_on,
    (greatest(assets.created_at, categories.service_interval_set_at) at time zone ${timeZone})::date
  ))`;
}
