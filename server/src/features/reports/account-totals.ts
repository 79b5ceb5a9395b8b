import { returnPercentOf, shortfallCentsOf } from '@tracking/domain/account-return';
import { lightLimits } from '@tracking/domain/light';
import type { StatusCounts } from '@tracking/domain/schemas/asset';
import type { Company } from '@tracking/domain/schemas/company';
import type { AccountGroup, AccountKpis } from '@tracking/domain/schemas/kpis';
import type { Instant } from '@tracking/domain/time';
import { sql, type Expression, type QueryCreator, type RawBuilder, type SqlBool } from 'kysely';
import { containing } from '../../db/conditions.ts';
import type { Database } from '../../db/database.ts';
import type { DB } from '../../db/tables.ts';
import { matchesFilter } from '../assets/filter-assets.ts';
import { statusSql } from '../assets/status-sql.ts';
import { shortfallCentsSql } from './return-sql.ts';

const TALLIES = [
  'assetCount',
  'green',
  'red',
  'nonWorkingCount',
  'lackingCostCount',
  'valueCents',
] as const;

/** What one account holds. The row with no account is the company's storage. */
type Holding = Record<(typeof TALLIES)[number], number> & { accountId: string | null };

export interface AccountTotals {
  id: string;
  name: string;
  customerNumber: string | null;
  active: boolean;
  annualRevenueCents: number | null;
  assetCount: number;
  green: number;
  red: number;
  lackingCostCount: number;
  loanedValueCents: number;
}

export const ACCOUNT_TOTALS = [
  'id',
  'name',
  'customerNumber',
  'active',
  'annualRevenueCents',
  'assetCount',
  'green',
  'red',
  'lackingCostCount',
  'loanedValueCents',
] as const satisfies (keyof AccountTotals)[];

type TotalsTables = DB & {
  holdings: Holding;
  accountTotals: AccountTotals & { nameKey: string; shortfallCents: number | null };
};

/** Conditions on `accountTotals`. */
export const IS_IN_GROUP: Record<AccountGroup, Expression<SqlBool>> = {
  underPerforming: sql`shortfall_cents > 0`,
  lacksRevenue: sql`annual_revenue_cents is null and asset_count > 0`,
  deactivated: sql`not active`,
};

/** Starts a query that can read `holdings` and `accountTotals`, from one pass over the assets. */
export function withAccountTotals(
  db: Database,
  company: Company,
  now: Instant,
  { accountId, q }: { accountId?: string; q?: string } = {},
): QueryCreator<TotalsTables> {
  const status = statusSql(lightLimits(company, now));
  // Added up by location first, so that the join has a row for each location and not each asset.
  const byLocation = db
    .selectFrom('assets')
    .where(matchesFilter(company.id, { accountId }))
    .groupBy('locationId')
    .select(({ fn }) => [
      'locationId',
      fn.countAll().as('assetCount'),
      fn.countAll().filterWhere(status, '=', 'green').as('green'),
      fn.countAll().filterWhere(status, '=', 'red').as('red'),
      fn.countAll().filterWhere('working', 'is', false).as('nonWorkingCount'),
      fn.countAll().filterWhere('costCents', 'is', null).as('lackingCostCount'),
      sumOf('costCents').as('valueCents'),
    ]);

  const holdings = db
    .selectFrom(byLocation.as('byLocation'))
    .innerJoin('locations', 'locations.id', 'byLocation.locationId')
    .where('locations.companyId', '=', company.id)
    .groupBy('accountId')
    .select('accountId')
    .select(TALLIES.map((tally) => sumOf(tally).as(tally)));

  return db
    .with('holdings', () => holdings)
    .with('accountTotals', (query) => {
      let accounts = query
        .selectFrom('accounts')
        .leftJoin('holdings', 'holdings.accountId', 'accounts.id')
        .where('companyId', '=', company.id);
      if (accountId) accounts = accounts.where('id', '=', accountId);
      if (q) accounts = accounts.where('searchText', 'like', containing(q));

      const totals = accounts
        .select(['id', 'name', 'nameKey', 'customerNumber', 'active', 'annualRevenueCents'])
        .select([
          orZero('assetCount').as('assetCount'),
          orZero('green').as('green'),
          orZero('red').as('red'),
          orZero('lackingCostCount').as('lackingCostCount'),
          orZero('valueCents').as('loanedValueCents'),
        ]);
      return query
        .selectFrom(totals.as('totals'))
        .selectAll()
        .select(shortfallCentsSql(company.targetReturnPercent).as('shortfallCents'));
    });
}

export function kpisOf(totals: AccountTotals, company: Company): Required<AccountKpis> {
  const { green, red, ...account } = totals;
  return {
    ...account,
    lights: lightsOf(totals),
    returnPercent: returnPercentOf(account),
    shortfallCents: shortfallCentsOf(account, company.targetReturnPercent),
  };
}

export function lightsOf({
  assetCount,
  green,
  red,
}: Pick<Holding, 'assetCount' | 'green' | 'red'>): StatusCounts {
  return { green, yellow: assetCount - green - red, red };
}

/** 0 for no rows. Doubles add whole numbers exactly, as far as JavaScript does, and much faster. */
export function sumOf(column: string): RawBuilder<number> {
  return sql`coalesce(sum(${sql.ref(column)}::float8), 0)::bigint`;
}

function orZero(column: keyof Holding): RawBuilder<number> {
  return sql`coalesce(${sql.ref(column)}, 0)`;
}
