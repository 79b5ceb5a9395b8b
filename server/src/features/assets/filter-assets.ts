import { codeKey } from '@tracking/domain/code';
import type { AssetFilter } from '@tracking/domain/schemas/asset';
import { nameKey } from '@tracking/domain/text';
import { expressionBuilder, sql, type Expression, type SqlBool } from 'kysely';
import type { DB } from '../../db/tables.ts';
import type { Write } from '../../db/write.ts';

type Filter = Omit<AssetFilter, 'q'>;
type Condition = Expression<SqlBool>;

const eb = expressionBuilder<DB, 'assets'>();

/** The company's assets that pass the filter: its live ones, unless the filter says otherwise. */
export function matchesFilter(companyId: string, filter: Filter): Condition {
  const { code, working, lacksCost, scanned, deleted, deletedSince } = filter;
  const conditions = [
    eb('assets.companyId', '=', companyId),
    eb('assets.deletedAt', deleted ? 'is not' : 'is', null),
    ...kindConditions(companyId, filter),
    ...placeConditions(companyId, filter),
  ];
  if (deletedSince) conditions.push(eb('assets.deletedAt', '>=', deletedSince));
  if (code !== undefined) conditions.push(eb('assets.codeKey', '=', codeKey(code)));
  if (working !== undefined) conditions.push(eb('assets.working', '=', working));
  if (lacksCost !== undefined) {
    conditions.push(eb('assets.costCents', lacksCost ? 'is' : 'is not', null));
  }
  if (scanned !== undefined) {
    conditions.push(eb('assets.lastScannedAt', scanned ? 'is not' : 'is', null));
  }
  if (filter.scannedSince) conditions.push(eb('assets.lastScannedAt', '>=', filter.scannedSince));
  if (filter.notScannedSince) {
    conditions.push(sql`(assets.last_scanned_at >= ${filter.notScannedSince}) is not true`);
  }
  return eb.and(conditions);
}

function kindConditions(companyId: string, filter: Filter): Condition[] {
  const { category, make, model, lacksCategory, lacksMake, lacksModel } = filter;
  const conditions: Condition[] = [];
  if (category) {
    const named = eb
      .selectFrom('categories')
      .select('categories.id')
      .where('categories.companyId', '=', companyId)
      .where('categories.nameKey', '=', nameKey(category))
      .where('categories.mergedIntoId', 'is', null);
    conditions.push(eb('assets.categoryId', 'in', named));
  }
  if (make) conditions.push(sql`lower(assets.make) = lower(${make})`);
  if (model) conditions.push(sql`lower(assets.model) = lower(${model})`);
  if (lacksCategory !== undefined) {
    conditions.push(eb('assets.categoryId', lacksCategory ? 'is' : 'is not', null));
  }
  if (lacksMake !== undefined) {
    conditions.push(eb('assets.make', lacksMake ? 'is' : 'is not', null));
  }
  // The index is on the model in lower case.
  if (lacksModel !== undefined) {
    conditions.push(eb(sql`lower(assets.model)`, lacksModel ? 'is' : 'is not', null));
  }
  return conditions;
}

function placeConditions(companyId: string, filter: Filter): Condition[] {
  const { accountId, locationId, placed, route, lacksRoute, unsigned } = filter;
  const locations = eb
    .selectFrom('locations')
    .select('locations.id')
    .where('locations.companyId', '=', companyId);
  const storage = locations.where('locations.accountId', 'is', null);

  const conditions: Condition[] = [];
  if (locationId) conditions.push(eb('assets.locationId', '=', locationId));
  if (accountId) {
    const ofAccount = locations.where('locations.accountId', '=', accountId);
    conditions.push(eb('assets.locationId', 'in', ofAccount));
  }
  if (placed) {
    conditions.push(eb('assets.locationId', placed === 'storage' ? 'in' : 'not in', storage));
  }
  if (unsigned !== undefined) {
    conditions.push(eb('assets.signedFor', '=', !unsigned));
    conditions.push(eb('assets.locationId', 'not in', storage));
  }
  if (route) {
    conditions.push(eb('assets.locationId', 'in', locations.where('locations.route', '=', route)));
  }
  if (lacksRoute !== undefined) {
    const wanted = locations.where('locations.route', lacksRoute ? 'is' : 'is not', null);
    conditions.push(eb('assets.locationId', 'in', wanted));
  }
  return conditions;
}

export async function holdsAssets(
  write: Write,
  accountOrLocation: { accountId: string } | { locationId: string },
): Promise<boolean> {
  const asset = await write.db
    .selectFrom('assets')
    .select('id')
    .where(matchesFilter(write.companyId, accountOrLocation))
    .limit(1)
    .executeTakeFirst();
  return asset !== undefined;
}
