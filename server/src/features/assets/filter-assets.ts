import { codeKey } from '@tracking/domain/code';
import type { AssetFilter } from '@tracking/domain/schemas/asset';
import { expressionBuilder, type Expression, type SqlBool } from 'kysely';
import { containing } from '../../db/conditions.ts';
import type { DB } from '../../db/tables.ts';
import type { Write } from '../../db/write.ts';

type Condition = Expression<SqlBool>;

const eb = expressionBuilder<DB, 'assets'>();

/** The company's live assets that pass the filter. */
export function matchesFilter(companyId: string, filter: Omit<AssetFilter, 'q'>): Condition {
  const conditions = [eb('assets.companyId', '=', companyId), eb('assets.deletedAt', 'is', null)];
  if (filter.code !== undefined) conditions.push(eb('assets.codeKey', '=', codeKey(filter.code)));
  if (filter.locationId) conditions.push(eb('assets.locationId', '=', filter.locationId));
  if (filter.accountId) {
    const locationsOfAccount = eb
      .selectFrom('locations')
      .select('locations.id')
      .where('locations.companyId', '=', companyId)
      .where('locations.accountId', '=', filter.accountId);
    conditions.push(eb('assets.locationId', 'in', locationsOfAccount));
  }
  return eb.and(conditions);
}

/** The two ways in which a search finds an asset: by its own text, or by where it is assigned. */
export function searchConditions(companyId: string, q: string): [Condition, Condition] {
  const pattern = containing(q);
  const matchingLocations = eb
    .selectFrom('locations')
    .select('locations.id')
    .where('locations.companyId', '=', companyId)
    .where('locations.searchText', 'like', pattern);
  return [
    eb('assets.searchText', 'like', pattern).or('assets.codeKey', '=', codeKey(q)),
    eb('assets.locationId', 'in', matchingLocations),
  ];
}

export async function holdsAssets(
  write: Write,
  holder: { accountId: string } | { locationId: string },
): Promise<boolean> {
  const asset = await write.db
    .selectFrom('assets')
    .select('id')
    .where(matchesFilter(write.companyId, holder))
    .limit(1)
    .executeTakeFirst();
  return asset !== undefined;
}
