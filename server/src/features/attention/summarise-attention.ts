import type { AttentionSummary, Tally } from '@tracking/domain/schemas/attention';
import { sql } from 'kysely';
import { matchesFilter } from '../assets/filter-assets.ts';
import { isInGroup } from './groups.ts';
import type { Inbox } from './inbox.ts';
import { countUnknownTags } from './list-unknown-tags.ts';

const GROUPS = ['wrongPlace', 'missing', 'unconfirmed', 'neverScanned', 'nonWorking'] as const;

export async function summariseAttention({ db, member, limits }: Inbox): Promise<AttentionSummary> {
  // One pass over the assets gives a row for each combination of groups that occurs.
  const rows = await db
    .selectFrom('assets')
    .select(GROUPS.map((group) => isInGroup(group, limits).as(group)))
    .select([
      sql<boolean>`last_scanned_at is not null`.as('scanned'),
      sql<number>`count(*)`.as('count'),
      sql<number>`coalesce(sum(cost_cents), 0)`.as('valueCents'),
      sql<number>`count(*) - count(cost_cents)`.as('unknownCostCount'),
    ])
    .where(matchesFilter(member.companyId, {}))
    .groupBy([...GROUPS, 'scanned'])
    .execute();

  return {
    assetCount: totalOf(rows).count,
    scannedCount: totalOf(rows.filter((row) => row.scanned)).count,
    wrongPlace: totalOf(rows.filter((row) => row.wrongPlace)),
    missing: totalOf(rows.filter((row) => row.missing)),
    unconfirmed: totalOf(rows.filter((row) => row.unconfirmed)),
    neverScanned: totalOf(rows.filter((row) => row.neverScanned)),
    nonWorking: totalOf(rows.filter((row) => row.nonWorking)),
    unknownTags: { count: await countUnknownTags(db, member.companyId) },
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
