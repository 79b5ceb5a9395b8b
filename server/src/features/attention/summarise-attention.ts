import type { AttentionSummary, Tally } from '@tracking/domain/schemas/attention';
import type { CalendarDate } from '@tracking/domain/time';
import { sql } from 'kysely';
import { matchesFilter } from '../assets/filter-assets.ts';
import type { AttentionContext } from './attention-context.ts';
import { countTasks } from './count-tasks.ts';
import { isInGroup, needsNoAttention } from './groups.ts';
import { tallyAccountsToReview } from './list-accounts-to-review.ts';
import { countEndingAgreements } from './list-ending-agreements.ts';
import { countUnknownTags } from './list-unknown-tags.ts';

const GROUPS = ['wrongPlace', 'missing', 'unconfirmed', 'neverScanned', 'nonWorking'] as const;

export const TALLY_COLUMNS = [
  sql<number>`count(*)`.as('count'),
  sql<number>`coalesce(sum(cost_cents), 0)`.as('valueCents'),
  sql<number>`count(*) - count(cost_cents)`.as('unknownCostCount'),
];

export async function summariseAttention(
  context: AttentionContext,
  today: CalendarDate,
): Promise<AttentionSummary> {
  const { db, member, limits } = context;
  const assets = db.selectFrom('assets').where(matchesFilter(member.companyId, {}));

  const { assetCount } = await assets
    .select(({ fn }) => fn.countAll<number>().as('assetCount'))
    .executeTakeFirstOrThrow();

  // One pass gives a row for each combination of groups that occurs.
  const rows = await assets
    .select(GROUPS.map((group) => isInGroup(group, limits).as(group)))
    .select(TALLY_COLUMNS)
    .select(({ fn }) =>
      fn.countAll<number>().filterWhere('lastScannedAt', 'is', null).as('unscannedCount'),
    )
    .where((eb) => eb.not(needsNoAttention(limits)))
    .groupBy(GROUPS)
    .execute();

  // An asset that nobody has scanned is always in a group.
  const unscannedCount = rows.reduce((sum, row) => sum + row.unscannedCount, 0);

  return {
    assetCount,
    scannedCount: assetCount - unscannedCount,
    wrongPlace: totalOf(rows.filter((row) => row.wrongPlace)),
    missing: totalOf(rows.filter((row) => row.missing)),
    unconfirmed: totalOf(rows.filter((row) => row.unconfirmed)),
    neverScanned: totalOf(rows.filter((row) => row.neverScanned)),
    nonWorking: totalOf(rows.filter((row) => row.nonWorking)),
    unknownTags: { count: await countUnknownTags(db, member.companyId) },
    ...(await countTasks(context, today)),
    endingAgreements: { count: await countEndingAgreements(context, today) },
    ...(await tallyAccountsToReview(context, today)),
  };
}

function totalOf(tallies: Tally[]): Tally {
  const total = { count: 0, valueCents: 0, unknownCostCount: 0 };
  for (const tally of tallies) {
    total.count += tally.count;
    total.valueCents += tally.valueCents;
    total.unknownCostCount += tally.unknownCostCount;
  }
  return total;
}
