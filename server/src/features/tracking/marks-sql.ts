import { sql, type RawBuilder } from 'kysely';

/** All that was ever said of whether a machine works: by a scan, a service record or a desk. */
export function marksSql(companyId: string): RawBuilder<unknown> {
  return sql`(
    select asset_id, scanned_at as at, id as client_id, 0::bigint as desk_id, working from scans
    where company_id = ${companyId} and working is not null and kind <> 'missing'
    union all
    select asset_id, done_at, id, 0::bigint, true from service_records
    where company_id = ${companyId} and working_again and removed_at is null
    union all
    select asset_id, marked_at, null, id, working from desk_marks where company_id = ${companyId}
  )`;
}
