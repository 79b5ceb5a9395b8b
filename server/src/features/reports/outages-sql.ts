import type { Company } from '@tracking/domain/schemas/company';
import type { Instant } from '@tracking/domain/time';
import { sql, type RawBuilder } from 'kysely';
import { endOfDate } from '../../db/date-range.ts';
import { marksSql } from '../tracking/marks-sql.ts';

/**
 * A subquery for every stretch of time that a machine was out of order. One begins (`began_at`)
 * when a machine is marked non-working, or added so. It ends (`ended_at`) with the next word on
 * whether it works, with its disposal, or else now. Only a stretch that finds the machine working
 * is a new fault (`is_new_fault`): the others are further reports of the same one.
 */
export function outagesSql(
  { id: companyId, timeZone }: Company,
  now: Instant,
): RawBuilder<unknown> {
  const addedAt = sql`(select created_at from assets where company_id = ${companyId} and id = asset_id)`;

  return sql`(
    with compared as (
      select asset_id, at, working,
        lag(working, 1, true) over in_order as worked_before, lead(at) over in_order as next_at
      from ${marksSql(companyId)} as marks
      -- The same order as the domain's isAfter, so the order of arrival plays no part.
      window in_order as (
        partition by asset_id order by at nulls first, client_id nulls first, desk_id
      )
    ),
    disposals as (
      select id, least(deleted_at, ${endOfDate(sql.ref('disposedOn'), timeZone)}) as gone_at
      from assets where company_id = ${companyId} and deleted_at is not null
    ),
    outages as (
      select asset_id, worked_before as is_new_fault,
        coalesce(at, least(${addedAt}, next_at)) as began_at,
        least(next_at, gone_at, ${now}) as ended_at
      from compared left join disposals on disposals.id = asset_id
      where not working
      -- Or PostgreSQL would look up the asset again wherever began_at is used.
      offset 0
    )
    select * from outages where began_at <= ended_at
  )`;
}
