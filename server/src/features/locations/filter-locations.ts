import type { LocationQuery } from '@tracking/domain/schemas/location';
import type { PageQuery } from '@tracking/domain/schemas/page';
import { expressionBuilder, type Expression, type SqlBool } from 'kysely';
import { containing } from '../../db/conditions.ts';
import type { DB } from '../../db/tables.ts';

const eb = expressionBuilder<DB, 'locations'>();

export function matchesLocationFilter(
  filter: Omit<LocationQuery, keyof PageQuery>,
): Expression<SqlBool> {
  const { accountId, q, route, active, storage, lacksPin } = filter;
  const conditions: Expression<SqlBool>[] = [];
  if (accountId) conditions.push(eb('locations.accountId', '=', accountId));
  if (q) conditions.push(eb('locations.searchText', 'like', containing(q)));
  if (route) conditions.push(eb('locations.route', '=', route));
  if (active !== undefined) conditions.push(eb('locations.active', '=', active));
  if (storage !== undefined) {
    conditions.push(eb('locations.accountId', storage ? 'is' : 'is not', null));
  }
  if (lacksPin !== undefined) {
    const needsPin = eb('locations.lat', 'is', null).and('locations.isVehicle', '=', false);
    conditions.push(lacksPin ? needsPin : eb.not(needsPin));
  }
  return eb.and(conditions);
}
