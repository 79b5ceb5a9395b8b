import type { Page } from '@tracking/domain/schemas/page';
import type { TaxLocationQuery, TaxPlace } from '@tracking/domain/schemas/use-tax';
import { sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { z } from 'zod';
import { containing } from '../../db/conditions.ts';
import type { DB } from '../../db/tables.ts';
import { decodeCursor, sortKey, toPage } from '../../http/cursor.ts';
import type { Books, Place } from './books.ts';

type PlaceQuery = Omit<TaxLocationQuery, 'year'>;

const positionSchema = z.tuple([sortKey, sortKey]);

/** With what it is sorted by. */
export type Keyed<Item> = Item & Pick<Place, 'accountKey' | 'nameKey'>;

/** The places past the cursor, in the order of their accounts. */
export function selectPlaces(
  { db, places }: Pick<Books, 'db' | 'places'>,
  { cursor, ...filter }: Omit<PlaceQuery, 'limit'>,
): SelectQueryBuilder<DB & { place: Place }, 'place', Keyed<TaxPlace>> {
  const matching = db
    .selectFrom(places.as('place'))
    .select(['id', 'name', 'accountId', 'accountName', 'address', 'useTaxRate'])
    .select(['accountKey', 'nameKey'])
    .where(matchesPlaceFilter(filter))
    .orderBy('accountKey')
    .orderBy('nameKey');
  if (!cursor) return matching;

  const last = sql.join(decodeCursor(cursor, positionSchema));
  return matching.where(sql<SqlBool>`(account_key, name_key) > (${last})`);
}

export function toPlacePage<Item>(
  rows: Keyed<Item>[],
  limit: number,
): Page<Omit<Keyed<Item>, 'accountKey' | 'nameKey'>> {
  const { items, nextCursor } = toPage(rows, limit, (row) => [row.accountKey, row.nameKey]);
  return { items: items.map(({ accountKey, nameKey, ...place }) => place), nextCursor };
}

export function matchesPlaceFilter({
  q,
  locationId,
  lacksRate,
}: Pick<PlaceQuery, 'q' | 'locationId' | 'lacksRate'>): Expression<SqlBool> {
  const conditions = [sql`true`];
  if (q) conditions.push(sql`place.search_text like ${containing(q)}`);
  if (locationId) conditions.push(sql`place.id = ${locationId}`);
  if (lacksRate) conditions.push(sql`place.use_tax_rate is null`);
  return sql`${sql.join(conditions, sql` and `)}`;
}
