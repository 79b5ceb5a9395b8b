import type { Page } from '@tracking/domain/schemas/page';
import type { TaxLocationQuery, LocationWithRate } from '@tracking/domain/schemas/use-tax';
import type { CalendarDate } from '@tracking/domain/time';
import { sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { z } from 'zod';
import { hasWords } from '../../db/conditions.ts';
import type { DB } from '../../db/tables.ts';
import { decodeCursor, sortKey, toPage } from '../../http/cursor.ts';
import { hasNoRate, rateOnSql } from '../locations/stored-rates.ts';
import type { Books, LocationWithAccount } from './books.ts';

type LocationListQuery = Omit<TaxLocationQuery, 'year'>;

const positionSchema = z.tuple([sortKey, sortKey]);

/** An item with the keys that locations are sorted by. */
export type WithSortKeys<Item> = Item & Pick<LocationWithAccount, 'accountOrder' | 'nameOrder'>;

/** The locations past the cursor, in the order of their accounts, with their rates on that date. */
export function selectLocationsByAccount(
  { db, locations }: Pick<Books, 'db' | 'locations'>,
  { cursor, ...filter }: Omit<LocationListQuery, 'limit'>,
  date: CalendarDate,
): SelectQueryBuilder<
  DB & { location: LocationWithAccount },
  'location',
  WithSortKeys<LocationWithRate>
> {
  const matching = db
    .selectFrom(locations.as('location'))
    .select(['id', 'name', 'accountId', 'accountName', 'address', 'state', 'county', 'city'])
    .select(rateOnSql('location', date).as('useTaxRate'))
    .select(['accountOrder', 'nameOrder'])
    .where(matchesTaxLocationFilter(filter))
    .orderBy('accountOrder')
    .orderBy('nameOrder');
  if (!cursor) return matching;

  const last = sql.join(decodeCursor(cursor, positionSchema));
  return matching.where(sql<SqlBool>`(account_order, name_order) > (${last})`);
}

export function toLocationPage<Item>(
  rows: WithSortKeys<Item>[],
  limit: number,
): Page<Omit<WithSortKeys<Item>, 'accountOrder' | 'nameOrder'>> {
  const { items, nextCursor } = toPage(rows, limit, (row) => [row.accountOrder, row.nameOrder]);
  return { items: items.map(({ accountOrder, nameOrder, ...location }) => location), nextCursor };
}

export function matchesTaxLocationFilter({
  q,
  locationId,
  lacksRate,
}: Pick<LocationListQuery, 'q' | 'locationId' | 'lacksRate'>): Expression<SqlBool> {
  const conditions = [sql`true`];
  if (q) conditions.push(hasWords(sql`location.search_text`, q));
  if (locationId) conditions.push(sql`location.id = ${locationId}`);
  if (lacksRate) conditions.push(hasNoRate('location'));
  return sql`${sql.join(conditions, sql` and `)}`;
}
