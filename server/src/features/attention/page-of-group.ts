import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { Page, PageQuery } from '@tracking/domain/schemas/page';
import { sql, type SelectQueryBuilder } from 'kysely';
import { anyOf } from '../../db/conditions.ts';
import type { DB } from '../../db/tables.ts';
import { toPage } from '../../http/cursor.ts';
import { assetComesAfter, rankBy } from '../../http/rank.ts';
import { matchesFilter } from '../assets/filter-assets.ts';
import { fetchWithStatus, selectAssets } from '../assets/read-assets.ts';
import type { AttentionContext } from './attention-context.ts';
import { isInGroup } from './groups.ts';

const latestScanFirst = rankBy(sql`date_part('epoch', last_scanned_at)`, '-lastSeen');
const highestCostFirst = rankBy(sql`cost_cents`, '-cost');
const longestBrokenFirst = rankBy(
  sql`date_part('epoch', coalesce(working_set_at, created_at))`,
  'since',
);

const RANKS = {
  wrongPlace: latestScanFirst,
  missing: highestCostFirst,
  unconfirmed: latestScanFirst,
  nonWorking: longestBrokenFirst,
};

export type RankedGroup = keyof typeof RANKS;

export async function pageOfGroup(
  context: AttentionContext,
  group: RankedGroup,
  { cursor, limit }: PageQuery,
): Promise<Page<AssetWithStatus>> {
  const { db, member, limits } = context;
  let ranked = rankGroup(context, group).limit(limit + 1);
  if (cursor) ranked = ranked.where(assetComesAfter(cursor, RANKS[group]));
  const page = toPage(await ranked.execute(), limit, (row) => [row.rank, row.codeOrder]);

  const ids = page.items.map((asset) => asset.id);
  const assets = selectAssets(db, member)
    .where('assets.id', '=', anyOf(ids))
    .orderBy(sql`array_position(${ids}, assets.id)`);
  return { ...page, items: await fetchWithStatus(assets, member.companyId, limits) };
}

/** The ids of the assets on all pages of the group, in its order. */
export async function idsOfGroup(context: AttentionContext, group: RankedGroup): Promise<string[]> {
  const rows = await rankGroup(context, group).execute();
  return rows.map(({ id }) => id);
}

function rankGroup(
  { db, member, limits }: AttentionContext,
  group: RankedGroup,
): SelectQueryBuilder<DB, 'assets', { id: string; codeOrder: string; rank: number }> {
  return db
    .selectFrom('assets')
    .select(['id', 'codeOrder', RANKS[group].as('rank')])
    .where(matchesFilter(member.companyId, {}))
    .where(isInGroup(group, limits))
    .orderBy('rank')
    .orderBy('codeOrder');
}
