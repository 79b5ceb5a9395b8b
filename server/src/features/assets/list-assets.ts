import type { LightLimits } from '@tracking/domain/light';
import type { AssetQuery, AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { Member } from '@tracking/domain/schemas/member';
import type { Page, PageQuery } from '@tracking/domain/schemas/page';
import { sql } from 'kysely';
import { allOf, anyOf } from '../../db/conditions.ts';
import type { Database } from '../../db/database.ts';
import { requirePermission } from '../../http/access.ts';
import { toPage } from '../../http/cursor.ts';
import { matchesFilter } from './filter-assets.ts';
import { listedAssets } from './listed-assets.ts';
import { fetchWithStatus, selectAssets } from './read-assets.ts';
import { assetHasWords, findFirstMatches } from './search-assets.ts';
import { firstIdsOfFew, orderOf, sortableBy } from './sort-assets.ts';
import { statusSql } from './status-sql.ts';

export async function listAssets(
  db: Database,
  member: Member,
  limits: LightLimits,
  { q, status, sort, cursor, limit, ...filter }: AssetQuery,
): Promise<Page<AssetWithStatus>> {
  // The order and the cursor would give the hidden figures away.
  if (sort.endsWith('cost') || filter.lacksCost !== undefined) requirePermission(member, 'seeCost');

  const order = orderOf(sort, limits, filter);
  const count = limit + 1;

  const conditions = [matchesFilter(member.companyId, filter)];
  if (status) conditions.push(sql`${statusSql(limits)} = ${status}`);
  if (cursor) conditions.push(order.comesAfter(cursor));
  const listed = sortableBy(sort, member.companyId, db.selectFrom('assets')).where(
    allOf(conditions),
  );

  let page = sortableBy(sort, member.companyId, selectAssets(db, member))
    .orderBy(order.orderBy)
    .limit(count);
  if (q) {
    const matches = assetHasWords(member, q);
    const ids = await findFirstMatches(db, listed, { matches, order, count });
    page = page.where('assets.id', '=', anyOf(ids));
  } else if (filter.route) {
    // A route holds a small share of the assets, so a page of them lies far along any index.
    page = page.where(sql<boolean>`assets.id in ${firstIdsOfFew(listed, order, count)}`);
  } else if (order.isIndexed) {
    page = page.where(allOf(conditions));
  } else {
    // With no index to follow, every asset is sorted. That is quicker on ids than on joined rows.
    page = page.where('assets.id', 'in', listed.select('id').orderBy(order.orderBy).limit(count));
  }

  const rows = await fetchWithStatus(page, member.companyId, limits);
  return toPage(rows, limit, order.positionOf);
}

/** The ids of the assets on all pages of that list, in its order. */
export async function listAssetIds(
  db: Database,
  member: Member,
  limits: LightLimits,
  { sort, ...filter }: Omit<AssetQuery, keyof PageQuery>,
): Promise<string[]> {
  const rows = await sortableBy(sort, member.companyId, listedAssets(db, member, limits, filter))
    .select('id')
    .orderBy(orderOf(sort, limits, filter).orderBy)
    .execute();
  return rows.map(({ id }) => id);
}
