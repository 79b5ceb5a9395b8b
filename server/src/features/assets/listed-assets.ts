import type { LightLimits } from '@tracking/domain/light';
import type { ListFilter } from '@tracking/domain/schemas/asset';
import type { NamedAsset } from '@tracking/domain/schemas/bulk-assets';
import type { Member } from '@tracking/domain/schemas/member';
import type { SelectQueryBuilder } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { DB } from '../../db/tables.ts';
import { requirePermission } from '../../http/access.ts';
import { matchesFilter } from './filter-assets.ts';
import { assetHasWords } from './search-assets.ts';
import { statusSql } from './status-sql.ts';

export type ListedAssets = SelectQueryBuilder<DB, 'assets', object>;

/** The assets on all pages of the list, for counting or choosing them. */
export function listedAssets(
  db: Database,
  member: Member,
  limits: LightLimits,
  { q, status, ...filter }: ListFilter,
): ListedAssets {
  if (filter.lacksCost !== undefined) requirePermission(member, 'seeCost');

  let assets = db.selectFrom('assets').where(matchesFilter(member.companyId, filter));
  if (status) assets = assets.where(statusSql(limits), '=', status);
  if (q) assets = assets.where(assetHasWords(member, q));
  return assets;
}

/** Of two deleted assets with one code, the later comes first, so that it is the one restored. */
export function nameAssets(assets: ListedAssets): Promise<NamedAsset[]> {
  return assets
    .select(['id', 'code', 'name'])
    .orderBy('codeOrder')
    .orderBy('deletedAt', 'desc')
    .execute();
}
