import type { Company } from '@tracking/domain/schemas/company';
import type { Kpis } from '@tracking/domain/schemas/kpis';
import type { Instant } from '@tracking/domain/time';
import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Database } from '../../db/database.ts';
import {
  ACCOUNT_TOTALS,
  IS_IN_GROUP,
  kpisOf,
  lightsOf,
  sumOf,
  withAccountTotals,
  type AccountTotals,
} from './account-totals.ts';
import { readFirstSteps } from './first-steps.ts';
import { listIdleAssets } from './idle-assets.ts';

const LARGEST_ACCOUNTS = 50;
const SHORT_LIST = 8;

export async function getCompanyKpis(db: Database, company: Company, now: Instant): Promise<Kpis> {
  const [totals, idle, firstSteps] = await Promise.all([
    readTotals(db, company, now),
    listIdleAssets(db, company, now, { sort: '-value', limit: SHORT_LIST }),
    readFirstSteps(db, company.id),
  ]);
  return { ...totals, idle, firstSteps };
}

/** One statement, so that the assets are read once and the figures agree with each other. */
async function readTotals(
  db: Database,
  company: Company,
  now: Instant,
): Promise<Omit<Kpis, 'idle' | 'firstSteps'>> {
  const row = await withAccountTotals(db, company, now)
    .with('owned', (query) =>
      query
        .selectFrom('holdings')
        .select([
          sumOf('assetCount').as('assetCount'),
          sumOf('valueCents').as('totalValueCents'),
          sumOf('lackingCostCount').as('lackingCostCount'),
          sumOf('nonWorkingCount').as('nonWorkingCount'),
          sumOf('green').as('green'),
          sumOf('red').as('red'),
        ]),
    )
    .with('loaned', (query) =>
      query
        .selectFrom('accountTotals')
        .select(({ fn }) => [
          sumOf('assetCount').as('loanedCount'),
          sumOf('loanedValueCents').as('loanedValueCents'),
          sumOf('lackingCostCount').as('loanedLackingCostCount'),
          fn.countAll<number>().filterWhere(IS_IN_GROUP.lacksRevenue).as('lackingRevenueCount'),
        ]),
    )
    .with('behind', (query) =>
      query
        .selectFrom('accountTotals')
        .where(IS_IN_GROUP.underPerforming)
        .select(({ fn }) => [
          fn.countAll<number>().as('behindCount'),
          sumOf('lackingCostCount').as('behindLackingCostCount'),
          sql<number>`coalesce(sum(shortfall_cents), 0)`.as('shortfallCents'),
        ]),
    )
    .selectFrom(['owned', 'loaned', 'behind'])
    .selectAll()
    .select((eb) => {
      const accounts = eb.selectFrom('accountTotals').select(ACCOUNT_TOTALS);
      const largest = accounts
        .where('active', 'is', true)
        .orderBy('loanedValueCents', 'desc')
        .orderBy('assetCount', 'desc')
        .orderBy('nameKey')
        .limit(LARGEST_ACCOUNTS);
      const furthestBehind = accounts
        .where(IS_IN_GROUP.underPerforming)
        .orderBy('shortfallCents', 'desc')
        .orderBy('nameKey')
        .limit(SHORT_LIST);
      return [asJson(largest).as('largest'), asJson(furthestBehind).as('furthestBehind')];
    })
    .executeTakeFirstOrThrow();

  const { assetCount, nonWorkingCount } = row;
  return {
    assetCount,
    totalValueCents: row.totalValueCents,
    lackingCostCount: row.lackingCostCount,
    loanedCount: row.loanedCount,
    loanedValueCents: row.loanedValueCents,
    loanedLackingCostCount: row.loanedLackingCostCount,
    lights: lightsOf(row),
    nonWorkingCount,
    workingRatio: assetCount === 0 ? null : (assetCount - nonWorkingCount) / assetCount,
    targetReturnPercent: company.targetReturnPercent,
    accounts: row.largest.map((account) => kpisOf(account, company)),
    lackingRevenueCount: row.lackingRevenueCount,
    underPerforming: {
      total: row.behindCount,
      shortfallCents: row.shortfallCents,
      lackingCostCount: row.behindLackingCostCount,
      items: row.furthestBehind.map((account) => kpisOf(account, company)),
    },
  };
}

/** Kysely's `jsonArrayFrom` would name the fields as the database does, in snake case. */
function asJson(accounts: Expression<AccountTotals>): RawBuilder<AccountTotals[]> {
  const fields = ACCOUNT_TOTALS.map((name) => sql`${sql.lit(name)}, ${sql.ref(name)}`);
  return sql`to_json(array(select json_build_object(${sql.join(fields)}) from ${accounts} as listed))`;
}
