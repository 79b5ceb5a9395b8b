import type { Company } from '@tracking/domain/schemas/company';
import { id } from '@tracking/domain/schemas/fields';
import type { Page } from '@tracking/domain/schemas/page';
import type {
  PropertyAsset,
  PropertyLocation,
  PropertyQuery,
  PropertyTotals,
} from '@tracking/domain/schemas/property-tax';
import type { LocationWithRate } from '@tracking/domain/schemas/use-tax';
import type { CalendarDate } from '@tracking/domain/time';
import { sql } from 'kysely';
import { z } from 'zod';
import { anyOf } from '../../db/conditions.ts';
import type { Database } from '../../db/database.ts';
import { decodeCursor, sortKey, toPage } from '../../http/cursor.ts';
import { currentLocations, onlyJurisdiction, optimizationFence } from './books.ts';
import { byPurchaseYear, assetsHeldOn, withTotal, type HeldOnDateQuery } from './held-on-date.ts';
import {
  matchesTaxLocationFilter,
  selectLocationsByAccount,
  toLocationPage,
  type WithSortKeys,
} from './list-locations.ts';

const LOCATIONS_TRIED_PER_ROW = 3;
const ASSET_ORDER = sql`account_order, name_order, code_order, held.id`;
const assetPositionSchema = z.tuple([sortKey, sortKey, sortKey, id]);

export async function getPropertyTotals(
  db: Database,
  company: Company,
  date: CalendarDate,
): Promise<PropertyTotals> {
  return withTotal(await byPurchaseYear(assetsHeldOn(db, company, date)).execute());
}

/**
 * Finding every location that held assets on the date means reading all assets. Most locations
 * hold some, so the next few are tried first, and the rest only if those do not fill the page.
 */
export async function listPropertyLocations(
  db: Database,
  company: Company,
  { date, limit, ...query }: PropertyQuery,
): Promise<Page<PropertyLocation>> {
  const held = assetsHeldOn(db, company, date);
  const locations = selectLocationsByAccount(
    await onlyJurisdiction({ db, locations: currentLocations(company.id) }, query),
    query,
    date,
  );

  const tried = LOCATIONS_TRIED_PER_ROW * limit;
  const nextFew = await locations.limit(tried).execute();
  const found = await withHoldings(held, nextFew);
  if (found.length > limit || nextFew.length < tried) return toLocationPage(found, limit);

  const occupied = await locations
    .where('location.id', 'in', held.select('locationId'))
    .limit(limit + 1)
    .execute();
  return toLocationPage(await withHoldings(held, occupied), limit);
}

/** Adds each location's totals, and leaves out those that held nothing. */
async function withHoldings(
  held: HeldOnDateQuery<object>,
  locations: WithSortKeys<LocationWithRate>[],
): Promise<WithSortKeys<PropertyLocation>[]> {
  const years = await byPurchaseYear(held)
    .select('locationId')
    .where('locationId', '=', anyOf(locations.map((location) => location.id)))
    .groupBy('locationId')
    .execute();
  const byLocation = Map.groupBy(years, ({ locationId }) => locationId);

  return locations.flatMap((location) => {
    const yearsThere = byLocation.get(location.id)?.map(({ locationId, ...year }) => year);
    return yearsThere ? { ...location, ...withTotal(yearsThere) } : [];
  });
}

export async function listPropertyAssets(
  db: Database,
  company: Company,
  { date, cursor, limit, ...filter }: PropertyQuery,
): Promise<Page<PropertyAsset>> {
  const { locations } = await onlyJurisdiction(
    { db, locations: currentLocations(company.id) },
    filter,
  );
  // Without the fences, each moved asset's location would be looked up twice.
  let page = db
    .selectFrom(optimizationFence(assetsHeldOn(db, company, date).selectAll()).as('held'))
    .innerJoin(optimizationFence(locations).as('location'), 'location.id', 'held.locationId')
    .select(['held.id', 'code', 'held.name', 'category', 'serial'])
    .select(['purchaseDate', 'costCents', 'isAssumed'])
    .select(['locationId', 'location.name as locationName', 'accountName', 'address'])
    .select(['state', 'county', 'city'])
    .select(['accountOrder', 'nameOrder', 'codeOrder'])
    .where(matchesTaxLocationFilter(filter))
    .orderBy(ASSET_ORDER)
    .limit(limit + 1);
  if (cursor) {
    const last = sql.join(decodeCursor(cursor, assetPositionSchema));
    page = page.where(sql<boolean>`(${ASSET_ORDER}) > (${last})`);
  }

  const { items, nextCursor } = toPage(await page.execute(), limit, (row) => [
    row.accountOrder,
    row.nameOrder,
    row.codeOrder,
    row.id,
  ]);
  return {
    items: items.map(({ accountOrder, nameOrder, codeOrder, ...asset }) => asset),
    nextCursor,
  };
}
