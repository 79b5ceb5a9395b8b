import type { Member } from '@tracking/domain/schemas/member';
import { sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { DB } from '../../db/tables.ts';
import { hasWordsWithExtra } from '../fields/search-extra.ts';
import { firstIdsOfFew, type AssetOrder } from './sort-assets.ts';

type AssetsQuery = SelectQueryBuilder<DB, 'assets', object>;

/** How many assets are read in order, each time, before the search index is asked. */
const ASSETS_TRIED = { atFirst: 500, atMost: 5000 };

export function assetHasWords(member: Member, query: string): Expression<SqlBool> {
  return hasWordsWithExtra(member, sql`assets.search_text || assets.place_search_text`, query);
}

/**
 * The ids of the first assets that match. Common words fill a page from the next few assets, and
 * rare ones are found by the search index. PostgreSQL cannot tell the two apart: it would read
 * every asset in order for two common words that never go together.
 */
export async function findFirstMatches(
  db: Database,
  assets: AssetsQuery,
  { matches, order, count }: { matches: Expression<SqlBool>; order: AssetOrder; count: number },
): Promise<string[]> {
  async function firstAmongNext(assetCount: number): Promise<string[]> {
    const next = assets.selectAll().orderBy(order.orderBy).limit(assetCount);
    const { rows } = await sql<{ id: string }>`
      select id from ${next} as assets where ${matches} order by ${order.orderBy} limit ${count}
    `.execute(db);
    return rows.map(({ id }) => id);
  }

  if (order.isIndexed) {
    let ids = await firstAmongNext(ASSETS_TRIED.atFirst);
    const expected = (ids.length * ASSETS_TRIED.atMost) / ASSETS_TRIED.atFirst;
    if (ids.length < count && expected > count) ids = await firstAmongNext(ASSETS_TRIED.atMost);
    if (ids.length === count) return ids;
  }
  const { rows } = await firstIdsOfFew(assets.where(matches), order, count).execute(db);
  return rows.map(({ id }) => id);
}
