import type { Company } from '@tracking/domain/schemas/company';
import type { Kpis } from '@tracking/domain/schemas/kpis';
import { dateIn, type Instant } from '@tracking/domain/time';
import { sql, type Expression, type RawBuilder } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import type { Database } from '../../db/database.ts';
import { isKeptOn } from '../revenue/review-sql.ts';
import {
  fromAccountTotals,
  IS_IN_GROUP,
  sumOf,
  TALLIES,
  totalsByLocation,
} from './account-totals.ts';
import { listIdleAssets } from './idle-assets.ts';
import { completeKpis, type TalliedAccount } from './read-account-kpis.ts';

const LARGEST_ACCOUNTS = 50;
const SHORT_LIST = 8;

type Totals = Omit<Kpis, 'idle' | 'firstSteps'>;

export async function getCompanyKpis(db: Database, company: Company, now: Instant): Promise<Kpis> {
  return {
    ...(await readTotals(db, company, now)),
    idle: await listIdleAssets(db, company, now, { sort: '-value', limit: SHORT_LIST }),
    firstSteps: await readFirstSteps(db, company.id),
  };
}

async function readTotals(db: Database, company: Company, now: Instant): Promise<Totals> {
  const isKept = isKeptOn(dateIn(company.timeZone, now));
  const isBehind = sql<boolean>`${IS_IN_GROUP.underPerforming} and not ${isKept}`;
  const isKeptBehind = sql<boolean>`${IS_IN_GROUP.underPerforming} and ${isKept}`;

  // One statement, so that the assets are added up only once, for the company and its accounts.
  const row = await db
    .with('placed', () => totalsByLocation(db, company, now))
    .with('valued', (creator) =>
      fromAccountTotals(db, company, creator.selectFrom('placed').selectAll())
        .select(['id', 'nameOrder', 'active', 'revenueCents', 'keptUntil'])
        .select([...TALLIES, 'shortfallCents']),
    )
    .with('accountFigures', (creator) =>
      creator.selectFrom('valued').select(({ fn }) => [
        sumOf('assetCount').as('loanedCount'),
        sumOf('loanedValueCents').as('loanedValueCents'),
        sumOf('lackingCostCount').as('loanedLackingCostCount'),
        fn
          .sum<number | null>(sql`shortfall_cents::float8`)
          .filterWhere(isBehind)
          .as('shortfallCents'),
        fn.countAll<number>().filterWhere(IS_IN_GROUP.lacksRevenue).as('lackingRevenueCount'),
        fn.countAll<number>().filterWhere(isBehind).as('underPerformingCount'),
        fn.countAll<number>().filterWhere(isKeptBehind).as('keptCount'),
        fn
          .sum<number | null>('lackingCostCount')
          .filterWhere(isBehind)
          .as('underPerformingNoCostCount'),
      ]),
    )
    // Over every location, at an account or not.
    .with('companyFigures', (creator) =>
      creator
        .selectFrom('placed')
        .select([
          sumOf('assetCount').as('assetCount'),
          sumOf('green').as('green'),
          sumOf('red').as('red'),
          sumOf('nonWorkingCount').as('nonWorkingCount'),
          sumOf('lackingCostCount').as('lackingCostCount'),
          sumOf('loanedValueCents').as('totalValueCents'),
        ]),
    )
    .selectFrom(['companyFigures', 'accountFigures'])
    .selectAll()
    .select((eb) => {
      const accounts = eb.selectFrom('valued').select(['id', ...TALLIES]);
      const largest = accounts
        .where('active', 'is', true)
        .orderBy('loanedValueCents', 'desc')
        .orderBy('assetCount', 'desc')
        .orderBy('nameOrder')
        .limit(LARGEST_ACCOUNTS);
      const furthestBehind = accounts
        .where(isBehind)
        .orderBy('shortfallCents', 'desc')
        .orderBy('nameOrder')
        .limit(SHORT_LIST);
      return [arrayOf(largest).as('largest'), arrayOf(furthestBehind).as('furthestBehind')];
    })
    .executeTakeFirstOrThrow();

  const { assetCount, green, red, nonWorkingCount } = row;
  return {
    assetCount,
    totalValueCents: row.totalValueCents,
    lackingCostCount: row.lackingCostCount,
    lights: { green, yellow: assetCount - green - red, red },
    nonWorkingCount,
    workingRatio: assetCount === 0 ? null : (assetCount - nonWorkingCount) / assetCount,
    loanedCount: row.loanedCount,
    loanedValueCents: row.loanedValueCents,
    loanedLackingCostCount: row.loanedLackingCostCount,
    targetReturnPercent: company.targetReturnPercent,
    accounts: await completeKpis(db, company, now, row.largest),
    lackingRevenueCount: row.lackingRevenueCount,
    underPerforming: {
      total: row.underPerformingCount,
      keptCount: row.keptCount,
      shortfallCents: row.shortfallCents ?? 0,
      lackingCostCount: row.underPerformingNoCostCount ?? 0,
      items: await completeKpis(db, company, now, row.furthestBehind),
    },
  };
}

function arrayOf(accounts: Expression<TalliedAccount>): RawBuilder<TalliedAccount[]> {
  // Named one by one, since the keys of a JSON value are not turned into camel case.
  const fields = Object.fromEntries(['id', ...TALLIES].map((name) => [name, sql.ref(name)]));
  return sql`array(select ${jsonBuildObject(fields)} from ${accounts} as account)`;
}

async function readFirstSteps(db: Database, companyId: string): Promise<Kpis['firstSteps']> {
  const ofCompany = sql`company_id = ${companyId}`;
  return db
    .selectNoFrom([
      sql<boolean>`exists (select from accounts where ${ofCompany})`.as('hasAccount'),
      sql<boolean>`(select count(*) > 1 from members where ${ofCompany})`.as('hasStaff'),
      sql<boolean>`(select max(scanned_at) is not null from scans where ${ofCompany})`.as(
        'hasScan',
      ),
    ])
    .executeTakeFirstOrThrow();
}
