import { returnPercentOf, shortfallCentsOf } from '@tracking/domain/account-return';
import { lightLimits } from '@tracking/domain/light';
import { ACCOUNT_FIELDS, fieldNames } from '@tracking/domain/record-fields';
import type { Company } from '@tracking/domain/schemas/company';
import type { AccountGroup, AccountKpis } from '@tracking/domain/schemas/kpis';
import type { Instant } from '@tracking/domain/time';
import {
  sql,
  type Expression,
  type RawBuilder,
  type Selectable,
  type SelectQueryBuilder,
  type SqlBool,
} from 'kysely';
import { anyOf } from '../../db/conditions.ts';
import type { Database } from '../../db/database.ts';
import type { Accounts, DB } from '../../db/tables.ts';
import { matchesFilter } from '../assets/filter-assets.ts';
import { statusSql } from '../assets/status-sql.ts';
import { shortfallCentsSql } from './return-sql.ts';

const TALLIES = ['assetCount', 'green', 'red', 'lackingCostCount', 'loanedValueCents'] as const;

type AccountTotals = Selectable<Accounts> &
  Record<(typeof TALLIES)[number], number> & { shortfallCents: number | null };

/** Conditions on the rows of `fromAccountTotals`. */
export const IS_IN_GROUP: Record<AccountGroup, Expression<SqlBool>> = {
  underPerforming: sql`shortfall_cents > 0`,
  lacksRevenue: sql`annual_revenue_cents is null and asset_count > 0`,
  deactivated: sql`not active`,
};

/**
 * The company's accounts, each with the totals of its assets. Select no more than you need:
 * PostgreSQL adds up only what is asked for, and reads no asset if that is nothing.
 */
export function fromAccountTotals(
  db: Database,
  company: Company,
  now: Instant,
  accountIds?: string[],
): SelectQueryBuilder<DB & { totals: AccountTotals }, 'totals', object> {
  let accounts = db.selectFrom('accounts').where('companyId', '=', company.id);
  let locations = db.selectFrom('locations').where('locations.companyId', '=', company.id);
  let assets = db.selectFrom('assets').where(matchesFilter(company.id, {}));
  if (accountIds) {
    accounts = accounts.where('id', '=', anyOf(accountIds));
    locations = locations.where('accountId', '=', anyOf(accountIds));
    assets = assets.where('locationId', 'in', locations.select('locations.id'));
  }

  // Added up by location first, so that the join has a row for each location and not each asset.
  const status = statusSql(lightLimits(company, now));
  const byLocation = assets
    .groupBy('locationId')
    .select(({ fn }) => [
      'locationId',
      fn.countAll().as('assetCount'),
      fn.countAll().filterWhere(status, '=', 'green').as('green'),
      fn.countAll().filterWhere(status, '=', 'red').as('red'),
      fn.countAll().filterWhere('costCents', 'is', null).as('lackingCostCount'),
      sumOf('costCents').as('loanedValueCents'),
    ]);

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
    .select(TALLIES.map((tally) => sql<number>`coalesce(${sql.ref(tally)}, 0)`.as(tally)));

  const totals = db
    .selectFrom(tallied.as('tallied'))
    .selectAll()
    .select(shortfallCentsSql(company.targetReturnPercent).as('shortfallCents'));
  return db.selectFrom(totals.as('totals'));
}

/** Every figure of these accounts, in the same order as `accountIds`. */
export async function readAccountKpis(
  db: Database,
  company: Company,
  now: Instant,
  accountIds: string[],
): Promise<Required<AccountKpis>[]> {
  const rows = await fromAccountTotals(db, company, now, accountIds)
    .select(['id', 'name', 'active', ...fieldNames(ACCOUNT_FIELDS), ...TALLIES])
    .orderBy(sql`array_position(${accountIds}::uuid[], id)`)
    .execute();

  return rows.map(({ green, red, ...account }) => ({
    ...account,
    lights: { green, yellow: account.assetCount - green - red, red },
    returnPercent: returnPercentOf(account),
    shortfallCents: shortfallCentsOf(account, company.targetReturnPercent),
  }));
}

/** 0 for no rows. Doubles add whole numbers exactly, as far as JavaScript can hold them. */
export function sumOf(column: string): RawBuilder<number> {
  return sql`coalesce(sum(${sql.ref(column)}::float8), 0)::bigint`;
}
