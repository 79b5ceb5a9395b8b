import type { LitAsset } from '@tracking/domain/schemas/asset';
import type { Page, PageQuery } from '@tracking/domain/schemas/page';
import { sql } from 'kysely';
import { z } from 'zod';
import { anyOf } from '../../db/conditions.ts';
import { decodeCursor, sortKey, toPage } from '../../http/cursor.ts';
import { matchesFilter } from '../assets/filter-assets.ts';
import { fetchLit, selectAssets } from '../assets/read-assets.ts';
import { isInGroup } from './groups.ts';
import type { Inbox } from './inbox.ts';

const latestScanFirst = sql<number>`-date_part('epoch', last_scanned_at)`;
const dearestFirst = sql<number>`-coalesce(cost_cents, -1)::float8`;
const longestBrokenFirst = sql<number>`date_part('epoch', coalesce(working_set_at, created_at))`;

/** Each group's order as a number that ascends, so that one kind of cursor serves them all. */
const RANKS = {
  wrongPlace: latestScanFirst,
  missing: dearestFirst,
  unconfirmed: latestScanFirst,
  nonWorking: longestBrokenFirst,
};

const positionSchema = z.object({ rank: z.number(), codeKey: sortKey });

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
  if (cursor) {
    const { rank, codeKey } = decodeCursor(cursor, positionSchema);
    ranked = ranked.where(sql<boolean>`(${RANKS[group]}, code_key) > (${rank}, ${codeKey})`);
  }
  const page = toPage(await ranked.execute(), limit, ({ rank, codeKey }) => ({ rank, codeKey }));

  const ids = page.items.map((asset) => asset.id);
  const assets = selectAssets(db, member)
    .where('assets.id', '=', anyOf(ids))
    .orderBy(sql`array_position(${ids}, assets.id)`);
  return { ...page, items: await fetchLit(assets, member.companyId, limits) };
}
