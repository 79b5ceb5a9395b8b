import type { Company } from '@tracking/domain/schemas/company';
import { id } from '@tracking/domain/schemas/fields';
import type { Page } from '@tracking/domain/schemas/page';
import type {
  PropertyAsset,
  PropertyLocation,
  PropertyQuery,
  PropertyTotals,
} from '@tracking/domain/schemas/property-tax';
import type { TaxPlace } from '@tracking/domain/schemas/use-tax';
import type { CalendarDate } from '@tracking/domain/time';
import { sql } from 'kysely';
import { z } from 'zod';
import { anyOf } from '../../db/conditions.ts';
import type { Database } from '../../db/database.ts';
import { decodeCursor, sortKey, toPage } from '../../http/cursor.ts';
import { currentPlaces } from './books.ts';
import { matchesPlaceFilter, selectPlaces, toPlacePage, type Keyed } from './list-places.ts';
import { plannedAlone } from './planned-alone.ts';
import { byPurchaseYear, standingOn, withTotal, type StandingQuery } from './standing.ts';

const PLACES_TRIED_PER_ROW = 3;
const ASSET_ORDER = sql`account_key, name_key, code_key, standing.id`;
const assetPositionSchema = z.tuple([sortKey, sortKey, sortKey, id]);

export async function getPropertyTotals(
  db: Database,
  company: Company,
  date: CalendarDate,
): Promise<PropertyTotals> {
  return withTotal(await byPurchaseYear(standingOn(db, company, date)).execute());
}

/**
 * To learn what stood anywhere takes a pass over all assets. Most locations hold something, so the
 * next few are tried first, and all the rest only if those do not fill the page.
 */
export async function listPropertyLocations(
  db: Database,
  company: Company,
  { date, limit, ...query }: PropertyQuery,
): Promise<Page<PropertyLocation>> {
  const standing = standingOn(db, company, date);
  const places = selectPlaces({ db, places: currentPlaces(company.id) }, query);

  const tried = PLACES_TRIED_PER_ROW * limit;
  const nextFew = await places.limit(tried).execute();
  const found = await withHoldings(standing, nextFew);
  if (found.length > limit || nextFew.length < tried) return toPlacePage(found, limit);

  const occupied = await places
    .where('place.id', 'in', standing.select('locationId'))
    .limit(limit + 1)
    .execute();
  return toPlacePage(await withHoldings(standing, occupied), limit);
}

/** Leaves out the places where nothing stood. */
async function withHoldings(
  standing: StandingQuery<object>,
  places: Keyed<TaxPlace>[],
): Promise<Keyed<PropertyLocation>[]> {
  const years = await byPurchaseYear(standing)
    .select('locationId')
    .where('locationId', '=', anyOf(places.map((place) => place.id)))
    .groupBy('locationId')
    .execute();
  const byPlace = Map.groupBy(years, ({ locationId }) => locationId);

  return places.flatMap((place) => {
    const yearsThere = byPlace.get(place.id)?.map(({ locationId, ...year }) => year);
    return yearsThere ? { ...place, ...withTotal(yearsThere) } : [];
  });
}

export async function listPropertyAssets(
  db: Database,
  company: Company,
  { date, cursor, limit, ...filter }: PropertyQuery,
): Promise<Page<PropertyAsset>> {
  // Merged into one join, each moved asset's location would be looked up twice.
  let page = db
    .selectFrom(plannedAlone(standingOn(db, company, date).selectAll()).as('standing'))
    .innerJoin(
      plannedAlone(currentPlaces(company.id)).as('place'),
      'place.id',
      'standing.locationId',
    )
    .select(['standing.id', 'code', 'standing.name', 'category', 'serial'])
    .select(['purchaseDate', 'costCents', 'isAssumed'])
    .select(['locationId', 'place.name as locationName', 'accountName', 'address'])
    .select(['accountKey', 'nameKey', 'codeKey'])
    .where(matchesPlaceFilter(filter))
    .orderBy(ASSET_ORDER)
    .limit(limit + 1);
  if (cursor) {
    const last = sql.join(decodeCursor(cursor, assetPositionSchema));
    page = page.where(sql<boolean>`(${ASSET_ORDER}) > (${last})`);
  }

  const { items, nextCursor } = toPage(await page.execute(), limit, (row) => [
    row.accountKey,
    row.nameKey,
    row.codeKey,
    row.id,
  ]);
  return { items: items.map(({ accountKey, nameKey, codeKey, ...asset }) => asset), nextCursor };
}
