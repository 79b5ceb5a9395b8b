import { lightLimits } from '@tracking/domain/light';
import type { Company } from '@tracking/domain/schemas/company';
import type { IdlePage, IdleQuery } from '@tracking/domain/schemas/kpis';
import { wholeDaysBetween, type Instant } from '@tracking/domain/time';
import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import { toPage } from '../../http/cursor.ts';
import { assetComesAfter, rankBy } from '../../http/rank.ts';
import { matchesFilter } from '../assets/filter-assets.ts';
import { statusSql } from '../assets/status-sql.ts';
import { sumOf } from './account-totals.ts';

/** The end of the asset's last loan, if it had one. A move from shelf to van does not count. */
const idleSince = sql<Instant>`coalesce(
  case when assets.assigned_at is not null then (
    select max(ended_at) from (
      select place.account_id, placed_at,
        lead(placed_at) over (order by placed_at nulls first, scan_id nulls first, placements.id) as ended_at
      from placements
        join locations as place on (place.company_id, place.id) = (placements.company_id, placements.location_id)
      where (placements.company_id, placements.asset_id) = (assets.company_id, assets.id)
    ) as stays
    -- A placement that another replaced at the same instant never took effect.
    where stays.account_id is not null and ended_at is distinct from placed_at
  ) end,
  assets.created_at
)`;

// It grows with the days idle, but stands still, so a cursor means the same tomorrow.
const idleAge = sql<number>`-date_part('epoch', ${idleSince})`;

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

  const rank = rankBy(sort.endsWith('days') ? idleAge : sql.ref('costCents'), sort);
  let page = idle
    .select(['assets.id', 'assets.name', 'code', 'codeKey', 'working', 'costCents', 'locationId'])
    .select(['locations.name as locationName', idleSince.as('idleSince'), rank.as('rank')])
    .orderBy('rank')
    .orderBy('codeKey')
    .limit(limit + 1);
  if (cursor) page = page.where(assetComesAfter(cursor, rank));

  const [rows, sums] = await Promise.all([page.execute(), totals.executeTakeFirstOrThrow()]);
  const { items, nextCursor } = toPage(rows, limit, (row) => [row.rank, row.codeKey]);
  return {
    ...sums,
    items: items.map(({ rank, codeKey, ...asset }) => ({
      ...asset,
      daysIdle: wholeDaysBetween(asset.idleSince, now),
    })),
    nextCursor,
  };
}
