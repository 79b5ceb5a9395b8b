import type { LocationQuery } from '@tracking/domain/schemas/location';
import type { PageQuery } from '@tracking/domain/schemas/page';
import { expressionBuilder, sql, type Expression, type SqlBool } from 'kysely';
import { hasWords } from '../../db/conditions.ts';
import type { DB } from '../../db/tables.ts';

const eb = expressionBuilder<DB, 'locations'>();

const SEARCH_TEXT = sql<string>`locations.search_text || locations.contact_search_text`;

export function matchesLocationFilter(
  filter: Omit<LocationQuery, keyof PageQuery>,
): Expression<SqlBool> {
  const { accountId, q, route, lacksRoute, active, storage, lacksPin } = filter;
  const conditions: Expression<SqlBool>[] = [];
  if (accountId) conditions.push(eb('locations.accountId', '=', accountId));
  if (q) conditions.push(hasWords(SEARCH_TEXT, q));
  if (route) conditions.push(eb('locations.route', '=', route));
  if (lacksRoute !== undefined) {
    conditions.push(eb('locations.route', lacksRoute ? 'is' : 'is not', null));
  }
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
