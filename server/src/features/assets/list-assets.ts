import { codeKey } from '@tracking/domain/code';
import type { LightLimits } from '@tracking/domain/light';
import type { AssetQuery, LitAsset } from '@tracking/domain/schemas/asset';
import type { Member } from '@tracking/domain/schemas/member';
import type { Page } from '@tracking/domain/schemas/page';
import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import { decodeCursor, sortKey, toPage } from '../../http/cursor.ts';
import { matchesFilter, searchConditions } from './filter-assets.ts';
import { fetchLit, selectAssets } from './read-assets.ts';
import { statusSql } from './status-sql.ts';

/** Live assets, in the order of their codes. */
export async function listAssets(
  db: Database,
  member: Member,
  limits: LightLimits,
  { q, status, cursor, limit, ...filter }: AssetQuery,
): Promise<Page<LitAsset>> {
  let assets = selectAssets(db, member)
    .where(matchesFilter(member.companyId, filter))
    .orderBy('codeKey')
    .limit(limit + 1);
  if (status) assets = assets.where(statusSql(limits), '=', status);
  if (cursor) assets = assets.where('codeKey', '>', decodeCursor(cursor, sortKey));

  if (q) {
    // A page from each way of matching can use that way's index. An `or` of the two could not.
    const [byOwnText, byPlace] = searchConditions(member.companyId, q);
    const ids = assets.clearSelect().select('id');
    const found = sql<string>`(${ids.where(byOwnText)} union ${ids.where(byPlace)})`;
    assets = selectAssets(db, member)
      .where('assets.id', 'in', found)
      .orderBy('codeKey')
      .limit(limit + 1);
  }

  const rows = await fetchLit(assets, member.companyId, limits);
  return toPage(rows, limit, (asset) => codeKey(asset.code));
}
