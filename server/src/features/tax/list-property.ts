import type { Company } from '@tracking/domain/schemas/company';
import { id } from '@tracking/domain/schemas/fields';
import type { Page } from '@tracking/domain/schemas/page';
import type {
  PropertyAsset,
  PropertyLocation,
  PropertyQuery,
  PropertyTotals,
} from '@tracking/domain/schemas/property-tax';
import type { CalendarDate } from '@tracking/domain/time';
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import { anyOf } from '../../db/conditions.ts';
import type { Database } from '../../db/database.ts';
import { endOfDate } from '../../db/date-range.ts';
import type { Assets, DB } from '../../db/tables.ts';
import { decodeCursor, sortKey, toPage } from '../../http/cursor.ts';
import { currentPlaces } from './books.ts';
import { listPlaces, matchesPlaceFilter } from './list-places.ts';
import { locationOn } from './location-on.ts';
import { sumFields } from './sum-fields.ts';

type Standing = Pick<
  Selectable<Assets>,
  'id' | 'code' | 'codeKey' | 'name' | 'category' | 'serial' | 'purchaseDate' | 'costCents'
> & { locationId: string; isAssumed: boolean };

type StandingQuery<Row> = SelectQueryBuilder<DB & { standing: Standing }, 'standing', Row>;
type PurchaseYear = PropertyTotals['years'][number];

const ASSET_ORDER = sql`account_key, name_key, code_key, standing.id`;
const assetPositionSchema = z.tuple([sortKey, sortKey, sortKey, id]);

export async function getPropertyTotals(
  db: Database,
  company: Company,
  date: CalendarDate,
): Promise<PropertyTotals> {
  return withTotal(await byPurchaseYear(standingOn(db, company, date)).execute());
}

export async function listPropertyLocations(
  db: Database,
  company: Company,
  { date, ...query }: PropertyQuery,
): Promise<Page<PropertyLocation>> {
  const standing = standingOn(db, company, date);
  const source = { db, places: currentPlaces(company.id) };
  const page = await listPlaces(source, standing.select('locationId'), query);

  const years = await byPurchaseYear(standing)
    .select('locationId')
    .where('locationId', '=', anyOf(page.items.map((place) => place.id)))
    .groupBy('locationId')
    .execute();
  const byPlace = Map.groupBy(years, ({ locationId }) => locationId);

  const items = page.items.map((place) => {
    const yearsThere = (byPlace.get(place.id) ?? []).map(({ locationId, ...year }) => year);
    return { ...place, ...withTotal(yearsThere) };
  });
  return { items, nextCursor: page.nextCursor };
}

export async function listPropertyAssets(
  db: Database,
  company: Company,
  { date, cursor, limit, ...filter }: PropertyQuery,
): Promise<Page<PropertyAsset>> {
  let page = standingOn(db, company, date)
    .innerJoin(currentPlaces(company.id).as('place'), 'place.id', 'standing.locationId')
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

/** What the company held when that day ended, and where. */
function standingOn(db: Database, company: Company, date: CalendarDate): StandingQuery<object> {
  const end = endOfDate(date, company.timeZone);
  const standing = sql<Standing>`(
    select id, code, code_key, name, category, serial, purchase_date, cost_cents,
      ${locationOn(date, company.timeZone)} as location_id,
      created_at >= ${end} and (assigned_at is null or not exists (
        select from placements
        where (company_id, asset_id) = (assets.company_id, assets.id) and placed_at < ${end}
      )) as is_assumed
    from assets
    where company_id = ${company.id}
      and delete_reason is distinct from 'mistake'
      and (purchase_date is null or purchase_date <= ${date})
      and (disposed_on is null or disposed_on > ${date})
  )`;
  return db.selectFrom(standing.as('standing'));
}

function byPurchaseYear(standing: StandingQuery<object>): StandingQuery<PurchaseYear> {
  return standing
    .select(({ fn }) => [
      sql<number | null>`date_part('year', purchase_date)`.as('year'),
      fn.countAll<number>().as('assetCount'),
      fn.sum<number | null>('costCents').as('costCents'),
      fn.countAll<number>().filterWhere('costCents', 'is', null).as('lackingCostCount'),
      fn.countAll<number>().filterWhere('isAssumed', 'is', true).as('assumedCount'),
    ])
    .groupBy('year')
    .orderBy('year', (order) => order.desc().nullsLast());
}

function withTotal(years: PurchaseYear[]): PropertyTotals {
  const counts = sumFields({ assetCount: 0, lackingCostCount: 0, assumedCount: 0 }, years);
  const knownCents = years.reduce((sum, { costCents }) => sum + (costCents ?? 0), 0);
  const hasNoCost = counts.assetCount > 0 && counts.lackingCostCount === counts.assetCount;
  return { ...counts, costCents: hasNoCost ? null : knownCents, years };
}
