import type { LightLimits } from '@tracking/domain/light';
import type { Member } from '@tracking/domain/schemas/member';
import { LACKS_FILTER_OF } from '@tracking/domain/counted-fields';
import {
  MAX_COUNTED_VALUES,
  type ValueCount,
  type ValueCountQuery,
  type ValueCounts,
} from '@tracking/domain/schemas/value-counts';
import { compareNames } from '@tracking/domain/sort-order';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../db/database.ts';
import { listedAssets, type ListedAssets } from './listed-assets.ts';

/** How many assets each category, model or route would leave, beside the other filters. */
export async function countByValue(
  db: Database,
  member: Member,
  limits: LightLimits,
  { by, ...filter }: ValueCountQuery,
): Promise<ValueCounts> {
  const otherFilters = { ...filter, [by]: undefined, [LACKS_FILTER_OF[by]]: undefined };
  const assets = listedAssets(db, member, limits, otherFilters);
  const counts = { category: byCategory, model: byModel, route: byRoute }[by];

  const { rows } = await sql<ValueCount>`
    ${counts(assets, member.companyId)} order by count desc, value limit ${MAX_COUNTED_VALUES + 1}
  `.execute(db);
  return {
    items: rows.slice(0, MAX_COUNTED_VALUES).toSorted(byName),
    hasMore: rows.length > MAX_COUNTED_VALUES,
  };
}

function byName({ value: one }: ValueCount, { value: other }: ValueCount): number {
  if (one === null || other === null) return one === null ? 1 : -1;
  return compareNames(one, other);
}

function countedBy(
  assets: ListedAssets,
  column: 'categoryId' | 'model' | 'locationId',
): RawBuilder<unknown> {
  return sql`${assets.select([column, sql`count(*)`.as('assetCount')]).groupBy(column)} as counted`;
}

function byCategory(assets: ListedAssets, companyId: string): RawBuilder<ValueCount> {
  return sql`
    select name as value, asset_count as count from ${countedBy(assets, 'categoryId')}
    left join categories on company_id = ${companyId} and id = category_id
  `;
}

/** Spellings that differ only in case are one model, named by the commonest. */
function byModel(assets: ListedAssets): RawBuilder<ValueCount> {
  return sql`
    select (array_agg(model order by asset_count desc, model))[1] as value, sum(asset_count)::int as count
    from ${countedBy(assets, 'model')}
    group by lower(model)
  `;
}

function byRoute(assets: ListedAssets, companyId: string): RawBuilder<ValueCount> {
  return sql`
    select route as value, sum(asset_count)::int as count from ${countedBy(assets, 'locationId')}
    join locations on company_id = ${companyId} and id = location_id
    group by route
  `;
}
