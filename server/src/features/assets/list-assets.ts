import { codeKey } from '@tracking/domain/code';
import type { LightLimits } from '@tracking/domain/light';
import type { AssetQuery, LitAsset } from '@tracking/domain/schemas/asset';
import type { Member } from '@tracking/domain/schemas/member';
import type { Page } from '@tracking/domain/schemas/page';
import { sql, type Expression } from 'kysely';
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
  query: AssetQuery,
): Promise<Page<LitAsset>> {
  const assets = selectAssets(db, member)
    .where('assets.id', 'in', idsOfPage(db, member.companyId, limits, query))
    .orderBy('codeKey')
    .limit(query.limit + 1);
  const rows = await fetchLit(assets, member.companyId, limits);
  return toPage(rows, query.limit, (asset) => codeKey(asset.code));
}

function idsOfPage(
  db: Database,
  companyId: string,
  limits: LightLimits,
  { q, status, cursor, limit, ...filter }: AssetQuery,
): Expression<string> {
  let ids = db
    .selectFrom('assets')
    .select('id')
    .where(matchesFilter(companyId, filter))
    .orderBy('codeKey')
    .limit(limit + 1);
  if (status) ids = ids.where(statusSql(limits), '=', status);
  if (cursor) ids = ids.where('codeKey', '>', decodeCursor(cursor, sortKey));
  if (!q) return ids.$asScalar();

  // A page from each way of matching can use that way's index. An `or` of the two could not.
  const [byOwnText, byPlace] = searchConditions(companyId, q);
  return sql`(${ids.where(byOwnText)} union ${ids.where(byPlace)})`;
}
