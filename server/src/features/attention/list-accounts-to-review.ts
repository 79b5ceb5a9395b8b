import { monthOf } from '@tracking/domain/month';
import type { Page, PageQuery } from '@tracking/domain/schemas/page';
import type { AccountToReview, ReviewGroup, ReviewTally } from '@tracking/domain/schemas/revenue';
import type { CalendarDate } from '@tracking/domain/time';
import { sql, type RawBuilder } from 'kysely';
import { decodeCursor, toPage } from '../../http/cursor.ts';
import { rankBy, rankCursor } from '../../http/rank.ts';
import {
  IS_IN_REVIEW_GROUP,
  isBelowMinimum,
  isKeptOn,
  monthlyAverageCents,
} from '../revenue/review-sql.ts';
import type { AttentionContext } from './attention-context.ts';
import { hasUnfinishedPickup, holdingsOfAccount } from './holdings-sql.ts';

const mostValueFirst = rankBy(sql`value_cents`, '-value');

/** The accounts of a group that are not kept, with the most value to recover first. */
export async function listAccountsToReview(
  { db, member: { companyId } }: AttentionContext,
  group: ReviewGroup,
  today: CalendarDate,
  { cursor, limit }: PageQuery,
): Promise<Page<AccountToReview>> {
  const afterCursor = cursor
    ? sql`(${mostValueFirst}, name_order) > (${sql.join(decodeCursor(cursor, rankCursor))})`
    : sql`true`;
  const { rows } = await sql<AccountToReview & { rank: number; nameOrder: string }>`
    select page.*, (
      select max(month) from revenue_figures
      where company_id = ${companyId} and account_id = page.id
        and cents > 0 and month < ${monthOf(today)}
    ) as last_bought_in, ${hasUnfinishedPickup(companyId, 'page.id')} as has_unfinished_pickup
    from (
      select id, name, name_order, asset_count, value_cents, unknown_cost_count,
        monthly_minimum_cents, ${monthlyAverageCents} as monthly_average_cents,
        ${mostValueFirst} as rank
      from ${candidatesOf(companyId)}
      where ${IS_IN_REVIEW_GROUP[group]} and not ${isKeptOn(today)} and ${afterCursor}
      order by rank, name_order limit ${limit + 1}
    ) as page
    order by rank, name_order
  `.execute(db);

  const page = toPage(rows, limit, (row) => [row.rank, row.nameOrder]);
  return { ...page, items: page.items.map(({ rank, nameOrder, ...account }) => account) };
}

interface TallyRow extends Omit<ReviewTally, 'keptCount'>, Record<ReviewGroup, boolean> {
  isKept: boolean;
}

export async function tallyAccountsToReview(
  { db, member: { companyId } }: AttentionContext,
  today: CalendarDate,
): Promise<Record<ReviewGroup, ReviewTally>> {
  // One pass gives a row for each combination that occurs.
  const { rows } = await sql<TallyRow>`
    select ${IS_IN_REVIEW_GROUP.stoppedBuying} as stopped_buying,
      ${IS_IN_REVIEW_GROUP.belowMinimum} as below_minimum,
      ${isKeptOn(today)} as is_kept,
      count(*),
      sum(asset_count)::bigint as asset_count,
      sum(value_cents)::bigint as value_cents,
      sum(unknown_cost_count)::bigint as unknown_cost_count
    from ${candidatesOf(companyId)}
    group by stopped_buying, below_minimum, is_kept
  `.execute(db);
  return {
    stoppedBuying: totalOf(rows.filter((row) => row.stoppedBuying)),
    belowMinimum: totalOf(rows.filter((row) => row.belowMinimum)),
  };
}

/** The few accounts whose months give cause, each with the totals of its assets. */
function candidatesOf(companyId: string): RawBuilder<unknown> {
  return sql`(
    select * from accounts, lateral ${holdingsOfAccount(companyId)} as held
    where company_id = ${companyId} and (has_stopped_buying or ${isBelowMinimum})
  ) as candidates`;
}

function totalOf(rows: TallyRow[]): ReviewTally {
  const total = { count: 0, keptCount: 0, assetCount: 0, valueCents: 0, unknownCostCount: 0 };
  for (const row of rows) {
    if (row.isKept) {
      total.keptCount += row.count;
      continue;
    }
    total.count += row.count;
    total.assetCount += row.assetCount;
    total.valueCents += row.valueCents;
    total.unknownCostCount += row.unknownCostCount;
  }
  return total;
}
