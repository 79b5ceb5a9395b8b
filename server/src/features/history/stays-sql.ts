import type { Company } from '@tracking/domain/schemas/company';
import { sql, type RawBuilder } from 'kysely';
import { endOfDate, startOfDate } from '../../db/date-range.ts';

/** For a row of `assets`. Null if it has never moved. */
function firstMoveSql(companyId: string): RawBuilder<unknown> {
  return sql`case when assigned_at is not null then (
    select min(placed_at) from placements as moves
    where moves.company_id = ${companyId} and moves.asset_id = assets.id
  ) end`;
}

/** For a row of `assets`. A move or a disposal that was dated earlier overrules the install date. */
function installedAtSql({ id, timeZone }: Company): RawBuilder<unknown> {
  const start = startOfDate(sql.ref('installedOn'), timeZone);
  return sql`case when installed_on is not null
    and (disposed_on < installed_on or ${firstMoveSql(id)} < ${start}) is not true
  then ${start} end`;
}

/** A subquery for every placement, with what is known of the stay that it may begin. */
export function startsSql(company: Company): RawBuilder<unknown> {
  return sql`(
    select placements.id, asset_id, placements.location_id, placed_at, scan_id, purchase_date,
      coalesce(placed_at, installed_at) as moved_in_at,
      coalesce(placed_at, installed_at, first_known_at) as sorted_at
    from placements left join lateral (
      select purchase_date, ${installedAtSql(company)} as installed_at,
        -- A move can be backdated to before the asset was added.
        least(created_at, ${firstMoveSql(company.id)}) as first_known_at
      from assets
      where placed_at is null and assets.company_id = ${company.id} and assets.id = asset_id
      -- With a limit, PostgreSQL looks up the asset only for a first placement.
      limit 1
    ) as asset on true
    where placements.company_id = ${company.id}
  )`;
}

/** A subquery for every stay of these assets, made from their placements. */
export function staysSql(company: Company, assetIds: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`(
    -- The placements that took effect: the last of each instant, and none after the disposal.
    with effective as (
      select distinct on (asset_id, placed_at)
        placements.id, asset_id, placements.location_id, placed_at, scan_id,
        created_at as asset_added_at, disposed_on, delete_reason,
        case when placed_at is null then ${installedAtSql(company)} end as installed_at
      from placements
        join assets on assets.company_id = ${company.id} and assets.id = asset_id
      where placements.company_id = ${company.id}
        and asset_id in (${assetIds})
        and delete_reason is distinct from 'mistake'
        and (placed_at >= ${endOfDate(sql.ref('disposedOn'), company.timeZone)}) is not true
      order by asset_id, placed_at nulls first, scan_id desc nulls last, placements.id desc
    ),
    compared as (
      select *, lag(location_id) over in_order as previous_location_id
      from effective
      window in_order as (partition by asset_id order by placed_at nulls first)
    )
    -- Each placement that changed the location begins a stay, and ends the one before.
    select id, asset_id, location_id, asset_added_at,
      coalesce(placed_at, installed_at) as moved_in_at,
      installed_at is not null as began_with_install,
      case when placed_at is not null and scan_id is null and delete_reason is null
        then id::text
      end as desk_move_id,
      lead(placed_at) over in_order as moved_out_at,
      lead(location_id) over in_order as next_location_id,
      case when lead(id) over in_order is null then disposed_on end as disposed_on,
      case when lead(id) over in_order is null then delete_reason end as delete_reason
    from compared
    where location_id is distinct from previous_location_id
    window in_order as (partition by asset_id order by placed_at nulls first)
  )`;
}
