import { lightLimits } from '@tracking/domain/light';
import type { Company } from '@tracking/domain/schemas/company';
import type { Kpis } from '@tracking/domain/schemas/kpis';
import type { Instant } from '@tracking/domain/time';
import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import { matchesFilter } from '../assets/filter-assets.ts';
import { statusSql } from '../assets/status-sql.ts';
import { fromAccountTotals, IS_IN_GROUP, readAccountKpis, sumOf } from './account-totals.ts';
import { listIdleAssets } from './idle-assets.ts';

const LARGEST_ACCOUNTS = 50;
const SHORT_LIST = 8;

type OwnedKpis = Pick<
  Kpis,
  | 'assetCount'
  | 'totalValueCents'
  | 'lackingCostCount'
  | 'lights'
  | 'nonWorkingCount'
  | 'workingRatio'
>;
type LoanedKpis = Omit<Kpis, keyof OwnedKpis | 'idle' | 'firstSteps'>;

export async function getCompanyKpis(db: Database, company: Company, now: Instant): Promise<Kpis> {
  const [loaned, owned, idle, firstSteps] = await Promise.all([
    readLoaned(db, company, now),
    readOwned(db, company, now),
    listIdleAssets(db, company, now, { sort: '-value', limit: SHORT_LIST }),
    readFirstSteps(db, company.id),
  ]);
  return { ...owned, ...loaned, idle, firstSteps };
}

async function readOwned(db: Database, company: Company, now: Instant): Promise<OwnedKpis> {
  const status = statusSql(lightLimits(company, now));
  const { green, red, ...totals } = await db
    .selectFrom('assets')
    .where(matchesFilter(company.id, {}))
    .select(({ fn }) => [
      fn.countAll<number>().as('assetCount'),
      fn.countAll<number>().filterWhere(status, '=', 'green').as('green'),
      fn.countAll<number>().filterWhere(status, '=', 'red').as('red'),
      fn.countAll<number>().filterWhere('working', 'is', false).as('nonWorkingCount'),
      fn.countAll<number>().filterWhere('costCents', 'is', null).as('lackingCostCount'),
      sumOf('costCents').as('totalValueCents'),
    ])
    .executeTakeFirstOrThrow();

  const { assetCount, nonWorkingCount } = totals;
  return {
    ...totals,
    lights: { green, yellow: assetCount - green - red, red },
    workingRatio: assetCount === 0 ? null : (assetCount - nonWorkingCount) / assetCount,
  };
}

async function readLoaned(db: Database, company: Company, now: Instant): Promise<LoanedKpis> {
  // One statement, so that the assets are added up by account only once.
  const row = await db
    .with('valued', () =>
      fromAccountTotals(db, company, now)
        .select(['id', 'nameOrder', 'active', 'annualRevenueCents'])
        .select(['assetCount', 'loanedValueCents', 'lackingCostCount', 'shortfallCents']),
    )
    .selectFrom('valued')
    .select(({ fn }) => [
      sumOf('assetCount').as('loanedCount'),
      sumOf('loanedValueCents').as('loanedValueCents'),
      sumOf('lackingCostCount').as('loanedLackingCostCount'),
      sumOf('shortfallCents').as('shortfallCents'),
      fn.countAll<number>().filterWhere(IS_IN_GROUP.lacksRevenue).as('lackingRevenueCount'),
      fn.countAll<number>().filterWhere(IS_IN_GROUP.underPerforming).as('underPerformingCount'),
      fn
        .sum<number | null>('lackingCostCount')
        .filterWhere(IS_IN_GROUP.underPerforming)
        .as('underPerformingNoCostCount'),
    ])
    .select((eb) => {
      const ids = eb.selectFrom('valued').select('id');
      const largest = ids
        .where('active', 'is', true)
        .orderBy('loanedValueCents', 'desc')
        .orderBy('assetCount', 'desc')
        .orderBy('nameOrder')
        .limit(LARGEST_ACCOUNTS);
      const furthestBehind = ids
        .where(IS_IN_GROUP.underPerforming)
        .orderBy('shortfallCents', 'desc')
        .orderBy('nameOrder')
        .limit(SHORT_LIST);
      return [
        sql<string[]>`array ${largest}`.as('largestIds'),
        sql<string[]>`array ${furthestBehind}`.as('furthestBehindIds'),
      ];
    })
    .executeTakeFirstOrThrow();

  // Read together, because an account with very many assets tends to be in both lists.
  const listedIds = [...row.largestIds, ...row.furthestBehindIds];
  const listed = await readAccountKpis(db, company, now, listedIds);
  const byId = new Map(listed.map((account) => [account.id, account]));
  return {
    loanedCount: row.loanedCount,
    loanedValueCents: row.loanedValueCents,
    loanedLackingCostCount: row.loanedLackingCostCount,
    targetReturnPercent: company.targetReturnPercent,
    accounts: row.largestIds.flatMap((id) => byId.get(id) ?? []),
    lackingRevenueCount: row.lackingRevenueCount,
    underPerforming: {
      total: row.underPerformingCount,
      shortfallCents: row.shortfallCents,
      lackingCostCount: row.underPerformingNoCostCount ?? 0,
      items: row.furthestBehindIds.flatMap((id) => byId.get(id) ?? []),
    },
  };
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
