import type { Page } from '@tracking/domain/schemas/page';
import type { TaxLocationQuery, TaxPlace } from '@tracking/domain/schemas/use-tax';
import { sql, type Expression, type SqlBool } from 'kysely';
import { z } from 'zod';
import { containing } from '../../db/conditions.ts';
import { decodeCursor, sortKey, toPage } from '../../http/cursor.ts';
import type { Books } from './books.ts';

type PlaceQuery = Omit<TaxLocationQuery, 'year'>;

const positionSchema = z.tuple([sortKey, sortKey]);

/** A page of the places with these ids, in the order of their accounts. */
export async function listPlaces(
  { db, places }: Pick<Books, 'db' | 'places'>,
  ids: Expression<{ locationId: string }>,
  { cursor, limit, ...filter }: PlaceQuery,
): Promise<Page<TaxPlace>> {
  let page = db
    .selectFrom(places.as('place'))
    .select(['id', 'name', 'accountId', 'accountName', 'address', 'useTaxRate'])
    .select(['accountKey', 'nameKey'])
    .where(sql<SqlBool>`place.id in ${ids}`)
    .where(matchesPlaceFilter(filter))
    .orderBy('accountKey')
    .orderBy('nameKey')
    .limit(limit + 1);
  if (cursor) {
    const last = sql.join(decodeCursor(cursor, positionSchema));
    page = page.where(sql<SqlBool>`(account_key, name_key) > (${last})`);
  }

  const rows = await page.execute();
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
