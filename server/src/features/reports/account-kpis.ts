import { canListAccountsBy, columnOf } from '@tracking/domain/account-list';
import { can } from '@tracking/domain/permissions';
import type { Identity } from '@tracking/domain/schemas/auth';
import type {
  AccountColumn,
  AccountKpis,
  AccountKpisPage,
  AccountKpisQuery,
} from '@tracking/domain/schemas/kpis';
import type { Grants } from '@tracking/domain/schemas/member';
import { dateIn, type Instant } from '@tracking/domain/time';
import { sql, type Expression, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { DB } from '../../db/tables.ts';
import { errors } from '../../errors.ts';
import { decodeCursor, toPage } from '../../http/cursor.ts';
import { rankBy, rankCursor } from '../../http/rank.ts';
import { accountHasWords } from '../accounts/read-accounts.ts';
import { isKeptOn } from '../revenue/review-sql.ts';
import { fromAccountTotals, IS_IN_GROUP, totalsByLocation } from './account-totals.ts';
import { readAccountKpis } from './read-account-kpis.ts';
import { returnPercentSql } from './return-sql.ts';

type AccountView = Pick<AccountKpisQuery, 'q' | 'only' | 'kept' | 'sort'>;

interface RankedAccount {
  id: string;
  nameOrder: string;
  rank: number;
  total: number;
}

const FIGURES: Record<AccountColumn, Expression<number | null>> = {
  // All tie, which leaves the order to their names.
  name: sql`0`,
  assets: sql`asset_count`,
  green: sql`green`,
  yellow: sql`asset_count - green - red`,
  red: sql`red`,
  // Unknown where the account holds assets and none of them has a cost.
  value: sql`case when asset_count = 0 or asset_count > lacking_cost_count then loaned_value_cents end`,
  revenue: sql`revenue_cents`,
  return: returnPercentSql,
  shortfall: sql`shortfall_cents`,
};

export async function getAccountKpis(
  db: Database,
  { member, company }: Identity,
  now: Instant,
  accountId: string,
): Promise<AccountKpis> {
  const [account] = await readAccountKpis(db, company, now, [accountId]);
  if (account === undefined) throw errors.notFound('account');
  return visibleTo(member, account);
}

/** Ranks all accounts by one figure, and works out the other figures only for the page. */
export async function listAccountKpis(
  db: Database,
  { member, company }: Identity,
  now: Instant,
  { q, only, kept, sort, cursor, limit }: AccountKpisQuery,
): Promise<AccountKpisPage> {
  if (!canListAccountsBy(member, columnOf(sort))) throw errors.forbidden();
  if (only && !canListAccountsBy(member, only)) throw errors.forbidden();
  if (kept !== undefined && !canListAccountsBy(member, 'kept')) throw errors.forbidden();

  let accounts = rankAccounts(db, { member, company }, now, { q, only, kept, sort }).limit(
    limit + 1,
  );
  if (cursor) {
    const [rank, nameOrder] = decodeCursor(cursor, rankCursor);
    accounts = accounts.where((eb) =>
      eb(eb.refTuple('rank', 'nameOrder'), sort === '-name' ? '<' : '>', eb.tuple(rank, nameOrder)),
    );
  }

  const rows = await accounts.execute();
  const { items, nextCursor } = toPage(rows, limit, (row) => [row.rank, row.nameOrder]);
  const ids = items.map((row) => row.id);
  const kpis = await readAccountKpis(db, company, now, ids);
  return {
    items: kpis.map((account) => visibleTo(member, account)),
    nextCursor,
    total: rows[0]?.total ?? 0,
  };
}

/** The ids of the accounts on all pages of that list, in its order. */
export async function listAccountIds(
  db: Database,
  identity: Identity,
  now: Instant,
  view: AccountView,
): Promise<string[]> {
  const rows = await rankAccounts(db, identity, now, view).execute();
  return rows.map(({ id }) => id);
}

function rankAccounts(
  db: Database,
  { member, company }: Identity,
  now: Instant,
  { q, only, kept, sort }: AccountView,
): SelectQueryBuilder<DB & { matches: RankedAccount }, 'matches', RankedAccount> {
  let matches = fromAccountTotals(db, company, totalsByLocation(db, company, now))
    .select(['id', 'nameOrder', rankBy(FIGURES[columnOf(sort)], sort).as('rank')])
    .select(({ fn }) => fn.countAll<number>().over().as('total'));
  if (q) matches = matches.where(accountHasWords(member, q));
  const isKept = isKeptOn(dateIn(company.timeZone, now));
  if (only) matches = matches.where(only === 'kept' ? isKept : IS_IN_GROUP[only]);
  if (kept !== undefined) matches = matches.where(isKept, '=', kept);

  return db
    .selectFrom(matches.as('matches'))
    .selectAll()
    .orderBy('rank')
    .orderBy('nameOrder', sort === '-name' ? 'desc' : 'asc');
}

function visibleTo(member: Grants, all: AccountKpis): AccountKpis {
  if (can(member, 'seeRevenue')) return all;

  const {
    annualRevenueCents,
    revenueMonthCount,
    monthlyMinimumCents,
    monthlyAverageCents,
    stoppedBuying,
    belowMinimum,
    keptUntil,
    keptNote,
    returnPercent,
    shortfallCents,
    ...withoutRevenue
  } = all;
  if (can(member, 'seeCost')) return withoutRevenue;

  const { loanedValueCents, lackingCostCount, ...withoutMoney } = withoutRevenue;
  return withoutMoney;
}
