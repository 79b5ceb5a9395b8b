import { lightLimits } from '@tracking/domain/light';
import type { Company } from '@tracking/domain/schemas/company';
import type { IdlePage, IdleQuery } from '@tracking/domain/schemas/kpis';
import { wholeDaysBetween, type Instant } from '@tracking/domain/time';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../db/database.ts';
import { toPage } from '../../http/cursor.ts';
import { assetComesAfter, rankBy } from '../../http/rank.ts';
import { matchesFilter } from '../assets/filter-assets.ts';
import { statusSql } from '../assets/status-sql.ts';
import { sumOf } from './account-totals.ts';

/**
 * The end of the asset's last loan or, if it had none, the start of its first stay. A move from
 * shelf to van does not count.
 */
function idleSinceSql({ id: companyId, timeZone }: Company): RawBuilder<Instant> {
  const storageIds = sql`select id from locations where company_id = ${companyId} and account_id is null`;
  return sql`coalesce(
    case when assets.assigned_at is not null then (
      select max(ended_at) from (
        select location_id, placed_at,
          lead(placed_at) over (order by placed_at nulls first, scan_id nulls first, id) as ended_at
        from placements where company_id = ${companyId} and asset_id = assets.id
      ) as stays
      -- A placement that another replaced at the same instant never took effect.
      where stays.location_id not in (${storageIds}) and ended_at is distinct from placed_at
    ) end,
    assets.installed_on::timestamp at time zone ${timeZone},
    assets.created_at
  )`;
}

/** Idle assets are green or yellow, and at no account. */
export async function listIdleAssets(
  db: Database,
  company: Company,
  now: Instant,
  { lacksCost, sort, cursor, limit }: IdleQuery,
): Promise<IdlePage> {
  let idle = db
    .selectFrom('assets')
    .innerJoin('locations', 'locations.id', 'assets.locationId')
    .where(matchesFilter(company.id, {}))
    .where('locations.companyId', '=', company.id)
    .where('locations.accountId', 'is', null)
    .where(statusSql(lightLimits(company, now)), '!=', 'red');
  if (lacksCost) idle = idle.where('costCents', 'is', null);

  const totals = idle.select(({ fn }) => [
    fn.countAll<number>().as('total'),
    fn.countAll<number>().filterWhere('costCents', 'is', null).as('lackingCostCount'),
    sumOf('costCents').as('valueCents'),
  ]);

  const idleSince = idleSinceSql(company);
  // Sorts like the days idle, but does not depend on today, so a cursor stays valid tomorrow.
  const idleAge = sql<number>`-date_part('epoch', ${idleSince})`;
  const rank = rankBy(sort.endsWith('days') ? idleAge : sql.ref('costCents'), sort);
  // With the offset, PostgreSQL works out each rank once for both the order and the cursor.
  const ranked = sql<{ rank: number }>`(select ${rank} as rank offset 0)`;
  let page = idle
    .crossJoinLateral(ranked.as('ranked'))
    .select(['assets.id', 'assets.name', 'code', 'codeOrder', 'working', 'costCents', 'locationId'])
    .select(['locations.name as locationName', idleSince.as('idleSince'), 'rank'])
    .orderBy('rank')
    .orderBy('codeOrder')
    .limit(limit + 1);
  if (cursor) page = page.where(assetComesAfter(cursor, sql.ref('rank')));

  const [rows, sums] = await Promise.all([page.execute(), totals.executeTakeFirstOrThrow()]);
  const { items, nextCursor } = toPage(rows, limit, (row) => [row.rank, row.codeOrder]);
  return {
    ...sums,
    items: items.map(({ rank, codeOrder, ...asset }) => ({
      ...asset,
      daysIdle: wholeDaysBetween(asset.idleSince, now),
    })),
    nextCursor,
  };
}
