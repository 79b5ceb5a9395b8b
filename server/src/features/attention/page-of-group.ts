import type { LitAsset } from '@tracking/domain/schemas/asset';
import type { Page, PageQuery } from '@tracking/domain/schemas/page';
import { sql } from 'kysely';
import { anyOf } from '../../db/conditions.ts';
import { toPage } from '../../http/cursor.ts';
import { assetComesAfter, rankBy } from '../../http/rank.ts';
import { matchesFilter } from '../assets/filter-assets.ts';
import { fetchLit, selectAssets } from '../assets/read-assets.ts';
import { isInGroup } from './groups.ts';
import type { Inbox } from './inbox.ts';

const latestScanFirst = rankBy(sql`date_part('epoch', last_scanned_at)`, '-lastSeen');
const dearestFirst = rankBy(sql`cost_cents`, '-cost');
const longestBrokenFirst = rankBy(
  sql`date_part('epoch', coalesce(working_set_at, created_at))`,
  'since',
);

const RANKS = {
  wrongPlace: latestScanFirst,
  missing: dearestFirst,
  unconfirmed: latestScanFirst,
  nonWorking: longestBrokenFirst,
};

export async function pageOfGroup(
  { db, member, limits }: Inbox,
  group: keyof typeof RANKS,
  { cursor, limit }: PageQuery,
): Promise<Page<LitAsset>> {
  let ranked = db
    .selectFrom('assets')
    .select(['id', 'codeKey', RANKS[group].as('rank')])
    .where(matchesFilter(member.companyId, {}))
    .where(isInGroup(group, limits))
    .orderBy('rank')
    .orderBy('codeKey')
    .limit(limit + 1);
  if (cursor) ranked = ranked.where(assetComesAfter(cursor, RANKS[group]));
  const page = toPage(await ranked.execute(), limit, (row) => [row.rank, row.codeKey]);

  const ids = page.items.map((asset) => asset.id);
  const assets = selectAssets(db, member)
    .where('assets.id', '=', anyOf(ids))
    .orderBy(sql`array_position(${ids}, assets.id)`);
  return { ...page, items: await fetchLit(assets, member.companyId, limits) };
}
