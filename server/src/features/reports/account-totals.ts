import { lightLimits } from '@tracking/domain/light';
import type { Company } from '@tracking/domain/schemas/company';
import type { AccountGroup } from '@tracking/domain/schemas/kpis';
import type { Instant } from '@tracking/domain/time';
import {
  sql,
  type AliasableExpression,
  type Expression,
  type RawBuilder,
  type Selectable,
  type SelectQueryBuilder,
  type SqlBool,
} from 'kysely';
import { anyOf } from '../../db/conditions.ts';
import type { Database } from '../../db/database.ts';
import type { Accounts, DB } from '../../db/tables.ts';
import { revenueInForce } from '../accounts/revenue-in-force.ts';
import { matchesFilter } from '../assets/filter-assets.ts';
import { hasStatus } from '../assets/status-sql.ts';
import { IS_IN_REVIEW_GROUP } from '../revenue/review-sql.ts';
import { shortfallCentsSql } from './return-sql.ts';

export const TALLIES = [
  'assetCount',
  'green',
  'red',
  'lackingCostCount',
  'loanedValueCents',
] as const;

export type Tallies = Record<(typeof TALLIES)[number], number>;

type AccountTotals = Selectable<Accounts> &
  Tallies & { revenueCents: number | null; shortfallCents: number | null };
type LocationTotals = Tallies & { locationId: string; nonWorkingCount: number };

/** Conditions on the rows of `fromAccountTotals`. */
export const IS_IN_GROUP: Record<Exclude<AccountGroup, 'kept'>, Expression<SqlBool>> = {
  ...IS_IN_REVIEW_GROUP,
  underPerforming: sql`shortfall_cents > 0`,
  lacksRevenue: sql`revenue_cents is null and asset_count > 0`,
  deactivated: sql`not active`,
};

/** A row for each location that holds assets, at these accounts or anywhere. */
export function totalsByLocation(
  db: Database,
  company: Company,
  now: Instant,
  accountIds?: string[],
): SelectQueryBuilder<DB, 'assets', LocationTotals> {
  let assets = db.selectFrom('assets').where(matchesFilter(company.id, {}));
  if (accountIds) {
    assets = assets.where('locationId', 'in', locationsOf(db, company, accountIds).select('id'));
  }

  const limits = lightLimits(company, now);
  return assets
    .groupBy('locationId')
    .select(({ fn }) => [
      'locationId',
      fn.countAll<number>().as('assetCount'),
      fn.countAll<number>().filterWhere(hasStatus(limits, 'green')).as('green'),
      fn.countAll<number>().filterWhere(hasStatus(limits, 'red')).as('red'),
      fn.countAll<number>().filterWhere('working', 'is', false).as('nonWorkingCount'),
      fn.countAll<number>().filterWhere('costCents', 'is', null).as('lackingCostCount'),
      sumOf('costCents').as('loanedValueCents'),
    ]);
}

/**
 * The company's accounts, each with the totals of its assets. Select no more than you need:
 * PostgreSQL adds up only what is asked for, and reads no asset if that is nothing.
 */
export function fromAccountTotals(
  db: Database,
  company: Company,
  byLocation: AliasableExpression<LocationTotals>,
  accountIds?: string[],
): SelectQueryBuilder<DB & { totals: AccountTotals }, 'totals', object> {
  const locations = locationsOf(db, company, accountIds);
  let accounts = db.selectFrom('accounts').where('companyId', '=', company.id);
  if (accountIds) accounts = accounts.where('id', '=', anyOf(accountIds));

  // A full join, because PostgreSQL never runs one as a nested loop. For a company that is not in
  // its statistics yet, it would otherwise add up all the assets again for each location.
  const byAccount = db
    .selectFrom(locations.select(['id', 'accountId']).as('locations'))
    .fullJoin(byLocation.as('byLocation'), 'byLocation.locationId', 'locations.id')
    .groupBy('accountId')
    .select('accountId')
    .select(TALLIES.map((tally) => sumOf(tally).as(tally)));

  const tallied = accounts
    .leftJoin(byAccount.as('byAccount'), 'byAccount.accountId', 'accounts.id')
    .selectAll('accounts')
    .select(revenueInForce.as('revenueCents'))
    .select(TALLIES.map((tally) => sql<number>`coalesce(${sql.ref(tally)}, 0)`.as(tally)));

  const totals = db
    .selectFrom(tallied.as('tallied'))
    .selectAll()
    .select(shortfallCentsSql(company.targetReturnPercent).as('shortfallCents'));
  return db.selectFrom(totals.as('totals'));
}

function locationsOf(
  db: Database,
  company: Company,
  accountIds?: string[],
): SelectQueryBuilder<DB, 'locations', object> {
  const all = db.selectFrom('locations').where('locations.companyId', '=', company.id);
  return accountIds ? all.where('accountId', '=', anyOf(accountIds)) : all;
}

/** 0 for no rows. Doubles add whole numbers exactly, as far as JavaScript can hold them. */
export function sumOf(column: string): RawBuilder<number> {
  return sql`coalesce(sum(${sql.ref(column)}::float8), 0)::bigint`;
}
