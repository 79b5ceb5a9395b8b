import { rateOn } from '@tracking/domain/dated-rates';
import type { JurisdictionList } from '@tracking/domain/schemas/jurisdiction';
import type { Page } from '@tracking/domain/schemas/page';
import type {
  LocationIds,
  LocationRate,
  RateCounts,
  RateFilter,
  RateQuery,
} from '@tracking/domain/schemas/use-tax-rates';
import { nameOrder } from '@tracking/domain/sort-order';
import type { CalendarDate } from '@tracking/domain/time';
import { sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { z } from 'zod';
import { allOf } from '../../db/conditions.ts';
import type { Database } from '../../db/database.ts';
import type { DB } from '../../db/tables.ts';
import { decodeCursor, sortKey, toPage } from '../../http/cursor.ts';
import { listJurisdictions, matchesJurisdiction } from '../locations/filter-jurisdiction.ts';
import { matchesLocationFilter } from '../locations/filter-locations.ts';
import { hasNoRate, RATE_COLUMNS, ratesOf } from '../locations/stored-rates.ts';

const positionSchema = z.tuple([sortKey, sortKey]);
// Storage has no account, and comes first.
const accountOrder = sql<string>`coalesce(accounts.name_order, '')`;

/** Deactivated locations are listed too, since a past tax year may need their rates. */
export async function listRates(
  db: Database,
  companyId: string,
  { cursor, limit, ...filter }: RateQuery,
  today: CalendarDate,
): Promise<Page<LocationRate>> {
  const isMatch = await matchesRateFilter(db, companyId, filter);
  let locations = ofCompany(db, companyId)
    .where(isMatch)
    .leftJoin('accounts', (join) =>
      join.on('accounts.companyId', '=', companyId).onRef('accounts.id', '=', 'accountId'),
    );
  if (cursor) {
    const after = sql.join(decodeCursor(cursor, positionSchema));
    locations = locations.where(sql<boolean>`(${accountOrder}, locations.name_order) > (${after})`);
  }

  const rows = await locations
    .select(['locations.id', 'locations.name', 'locations.active', ...RATE_COLUMNS])
    .select(['address', 'city', 'county', 'state', 'postalCode'])
    .select(['accountId', 'accounts.name as accountName'])
    .orderBy(accountOrder)
    .orderBy('locations.nameOrder')
    .limit(limit + 1)
    .execute();
  const items = rows.map(({ rateDates, datedRates, ...location }) => {
    const rates = ratesOf({ ...location, rateDates, datedRates });
    return { ...location, useTaxRate: rateOn(rates, today), rates };
  });
  return toPage(items, limit, (row) => [
    row.accountName === null ? '' : nameOrder(row.accountName),
    nameOrder(row.name),
  ]);
}

export async function countRates(
  db: Database,
  companyId: string,
  filter: RateFilter,
): Promise<RateCounts> {
  return ofCompany(db, companyId)
    .where(await matchesRateFilter(db, companyId, filter))
    .select(({ fn }) => [
      fn.countAll<number>().as('all'),
      fn.countAll<number>().filterWhere(hasNoRate('locations')).as('unset'),
    ])
    .executeTakeFirstOrThrow();
}

export async function listMatchingIds(
  db: Database,
  companyId: string,
  filter: RateFilter,
): Promise<LocationIds> {
  const locations = await ofCompany(db, companyId)
    .where(await matchesRateFilter(db, companyId, filter))
    .select('id')
    .execute();
  return { locationIds: locations.map(({ id }) => id) };
}

export async function listRateJurisdictions(
  db: Database,
  companyId: string,
): Promise<JurisdictionList> {
  return { items: await listJurisdictions(db, ofCompany(db, companyId).selectAll()) };
}

function ofCompany(db: Database, companyId: string): SelectQueryBuilder<DB, 'locations', object> {
  return db.selectFrom('locations').where('locations.companyId', '=', companyId);
}

async function matchesRateFilter(
  db: Database,
  companyId: string,
  { q, unset, ...jurisdiction }: RateFilter,
): Promise<Expression<SqlBool>> {
  return allOf([
    matchesLocationFilter({ q }),
    await matchesJurisdiction(db, ofCompany(db, companyId).selectAll(), jurisdiction),
    ...(unset ? [hasNoRate('locations')] : []),
  ]);
}
