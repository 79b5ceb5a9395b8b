import { sql, type RawBuilder } from 'kysely';

// The same order as the domain's `isAfter`, so the order of arrival plays no part.
const MARKS_IN_ORDER = sql`
  partition by asset_id order by at nulls first, client_id nulls first, desk_id
`;

/**
 * A subquery for every fault, with `asset_id`, `reported_at` and `repaired_at`. A fault begins with
 * a non-working mark on a working machine, and ends with the next word that it works. It has no
 * `reported_at` if the asset was added as non-working, and no `repaired_at` while it is open.
 */
export function faultsSql(companyId: string): RawBuilder<unknown> {
  return sql`(
    with marks as (
      select asset_id, scanned_at as at, id as client_id, 0 as desk_id, working from scans
      where company_id = ${companyId} and asset_id is not null
        and working is not null and kind <> 'missing'
      union all
      select asset_id, done_at, id, 0, true from service_records
      where company_id = ${companyId} and working_again and removed_at is null
      union all
      select asset_id, marked_at, null, id, working from desk_marks
      where company_id = ${companyId}
    ),
    compared as (
      select *, lag(working, 1, true) over in_order as worked_before
      from marks window in_order as (${MARKS_IN_ORDER})
    ),
    turns as (
      select asset_id, working, at, lead(at) over in_order as next_at
      from compared where working <> worked_before window in_order as (${MARKS_IN_ORDER})
    )
    select asset_id, at as reported_at, next_at as repaired_at from turns where not working
  )`;
}
