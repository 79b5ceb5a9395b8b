import { codeKey } from '@tracking/domain/code';
import type { AssetFilter } from '@tracking/domain/schemas/asset';
import { expressionBuilder, type Expression, type SqlBool } from 'kysely';
import type { DB } from '../../db/tables.ts';
import type { Write } from '../../db/write.ts';

type Condition = Expression<SqlBool>;

const eb = expressionBuilder<DB, 'assets'>();

/** The company's assets that pass the filter: its live ones, unless the filter says otherwise. */
export function matchesFilter(companyId: string, filter: Omit<AssetFilter, 'q'>): Condition {
  const { code, accountId, locationId, working, placed, lacksCost, scanned, deleted } = filter;
  const locations = eb
    .selectFrom('locations')
    .select('locations.id')
    .where('locations.companyId', '=', companyId);

  const conditions = [
    eb('assets.companyId', '=', companyId),
    eb('assets.deletedAt', deleted ? 'is not' : 'is', null),
  ];
  if (code !== undefined) conditions.push(eb('assets.codeKey', '=', codeKey(code)));
  if (working !== undefined) conditions.push(eb('assets.working', '=', working));
  if (lacksCost !== undefined) {
    conditions.push(eb('assets.costCents', lacksCost ? 'is' : 'is not', null));
  }
  if (scanned !== undefined) {
    conditions.push(eb('assets.lastScannedAt', scanned ? 'is not' : 'is', null));
  }
  if (locationId) conditions.push(eb('assets.locationId', '=', locationId));
  if (accountId) {
    const ofAccount = locations.where('locations.accountId', '=', accountId);
    conditions.push(eb('assets.locationId', 'in', ofAccount));
  }
  if (placed) {
    const storage = locations.where('locations.accountId', 'is', null);
    conditions.push(eb('assets.locationId', placed === 'storage' ? 'in' : 'not in', storage));
  }
  return eb.and(conditions);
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
