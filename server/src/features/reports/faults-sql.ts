import type { Company } from '@tracking/domain/schemas/company';
import type { Instant } from '@tracking/domain/time';
import { sql, type RawBuilder } from 'kysely';
import { endOfDate } from '../../db/date-range.ts';

// The same order as the domain's `isAfter`, so the order of arrival plays no part.
const MARKS_IN_ORDER = sql`
  partition by asset_id order by at nulls first, client_id nulls first, desk_id
`;

/**
 * A subquery for every fault, with `asset_id`, `began_at` and `ended_at`. A fault begins when a
 * working machine is marked non-working, or a non-working one is added. It ends with the next word
 * that the machine works, or else with its disposal. One that is still open lasts until now.
 */
export function faultsSql({ id: companyId, timeZone }: Company, now: Instant): RawBuilder<unknown> {
  return sql`(
    with compared as (
      select *, lag(working, 1, true) over in_order as worked_before
      from ${marksSql(companyId)} as marks
      window in_order as (${MARKS_IN_ORDER})
    ),
    turns as (
      select asset_id, working, at, lead(at) over in_order as next_at
      from compared where working <> worked_before
      window in_order as (${MARKS_IN_ORDER})
    ),
    disposals as (
      select id, least(deleted_at, ${endOfDate(sql.ref('disposedOn'), timeZone)}) as gone_at
      from assets where company_id = ${companyId} and deleted_at is not null
    ),
    spans as (
      select asset_id, least(next_at, gone_at, ${now}) as ended_at,
        coalesce(at, (
          select created_at from assets where company_id = ${companyId} and id = asset_id
        )) as began_at
      from turns left join disposals on disposals.id = asset_id
      where not working
      -- Or PostgreSQL would look up each asset again wherever began_at is used.
      offset 0
    )
    select * from spans where began_at <= ended_at
  )`;
}

/** All that was ever said of whether a machine works: by a scan, a service record or a desk. */
function marksSql(companyId: string): RawBuilder<unknown> {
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
