import type { Page } from '@tracking/domain/schemas/page';
import type { TaxLocationQuery, LocationWithRate } from '@tracking/domain/schemas/use-tax';
import { sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { z } from 'zod';
import { containing } from '../../db/conditions.ts';
import type { DB } from '../../db/tables.ts';
import { decodeCursor, sortKey, toPage } from '../../http/cursor.ts';
import type { Books, LocationWithAccount } from './books.ts';

type LocationListQuery = Omit<TaxLocationQuery, 'year'>;

const positionSchema = z.tuple([sortKey, sortKey]);

/** An item with the keys that locations are sorted by. */
export type WithSortKeys<Item> = Item & Pick<LocationWithAccount, 'accountKey' | 'nameKey'>;

/** The locations past the cursor, in the order of their accounts. */
export function selectLocationsByAccount(
  { db, locations }: Pick<Books, 'db' | 'locations'>,
  { cursor, ...filter }: Omit<LocationListQuery, 'limit'>,
): SelectQueryBuilder<
  DB & { location: LocationWithAccount },
  'location',
  WithSortKeys<LocationWithRate>
> {
  const matching = db
    .selectFrom(locations.as('location'))
    .select(['id', 'name', 'accountId', 'accountName', 'address', 'useTaxRate'])
    .select(['accountKey', 'nameKey'])
    .where(matchesTaxLocationFilter(filter))
    .orderBy('accountKey')
    .orderBy('nameKey');
  if (!cursor) return matching;

  const last = sql.join(decodeCursor(cursor, positionSchema));
  return matching.where(sql<SqlBool>`(account_key, name_key) > (${last})`);
}

export function toLocationPage<Item>(
  rows: WithSortKeys<Item>[],
  limit: number,
): Page<Omit<WithSortKeys<Item>, 'accountKey' | 'nameKey'>> {
  const { items, nextCursor } = toPage(rows, limit, (row) => [row.accountKey, row.nameKey]);
  return { items: items.map(({ accountKey, nameKey, ...location }) => location), nextCursor };
}

export function matchesTaxLocationFilter({
  q,
  locationId,
  lacksRate,
}: Pick<LocationListQuery, 'q' | 'locationId' | 'lacksRate'>): Expression<SqlBool> {
  const conditions = [sql`true`];
  if (q) conditions.push(sql`location.search_text like ${containing(q)}`);
  if (locationId) conditions.push(sql`location.id = ${locationId}`);
  if (lacksRate) conditions.push(sql`location.use_tax_rate is null`);
  return sql`${sql.join(conditions, sql` and `)}`;
}
