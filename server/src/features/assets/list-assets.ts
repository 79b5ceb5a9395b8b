import type { LightLimits } from '@tracking/domain/light';
import type { AssetQuery, AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { Member } from '@tracking/domain/schemas/member';
import type { Page, PageQuery } from '@tracking/domain/schemas/page';
import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import { requirePermission } from '../../http/access.ts';
import { toPage } from '../../http/cursor.ts';
import { matchesFilter, searchConditions } from './filter-assets.ts';
import { fetchWithStatus, selectAssets } from './read-assets.ts';
import { orderOf } from './sort-assets.ts';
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
  const page = selectAssets(db, member)
    .orderBy(order.orderBy)
    .limit(limit + 1);

  let assets = page.where(matchesFilter(member.companyId, filter));
  if (status) assets = assets.where(statusSql(limits), '=', status);
  if (cursor) assets = assets.where(order.comesAfter(cursor));

  const ids = assets.clearSelect().select('id');
  if (q) {
    // A page from each way of matching can use that way's index. An `or` of the two could not.
    const [byOwnText, byLocation] = searchConditions(member.companyId, q);
    const found = sql<string>`(${ids.where(byOwnText)} union ${ids.where(byLocation)})`;
    assets = page.where('assets.id', 'in', found);
  } else if (!sort.endsWith('code')) {
    // With no index to follow, every asset is sorted. That is quicker on ids than on joined rows.
    assets = page.where('assets.id', 'in', ids);
  }

  const rows = await fetchWithStatus(assets, member.companyId, limits);
  return toPage(rows, limit, order.positionOf);
}

/** The ids of the assets on all pages of that list, in its order. */
export async function listAssetIds(
  db: Database,
  companyId: string,
  limits: LightLimits,
  { q, status, sort, ...filter }: Omit<AssetQuery, keyof PageQuery>,
): Promise<string[]> {
  let assets = db
    .selectFrom('assets')
    .select('id')
    .where(matchesFilter(companyId, filter))
    .orderBy(orderOf(sort, limits, filter).orderBy);
  if (status) assets = assets.where(statusSql(limits), '=', status);
  if (q) assets = assets.where((eb) => eb.or(searchConditions(companyId, q)));

  const rows = await assets.execute();
  return rows.map(({ id }) => id);
}
