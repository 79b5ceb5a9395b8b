import { fieldsVisibleTo, LOCATION_FIELDS } from '@tracking/domain/record-fields';
import { id } from '@tracking/domain/schemas/fields';
import type {
  Location,
  LocationQuery,
  NamedLocation,
  RouteNames,
} from '@tracking/domain/schemas/location';
import type { Member } from '@tracking/domain/schemas/member';
import type { Page } from '@tracking/domain/schemas/page';
import { compareNames, nameOrder } from '@tracking/domain/sort-order';
import type { CalendarDate } from '@tracking/domain/time';
import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../db/database.ts';
import { nameOf } from '../../db/names.ts';
import type { DB } from '../../db/tables.ts';
import { decodeCursor, sortKey, toPage } from '../../http/cursor.ts';
import { missingRecordError } from '../tracking/follow-merges.ts';
import { lastPinChange } from '../tracking/pin-changes.ts';
import { matchesLocationFilter } from './filter-locations.ts';
import { rateOnSql } from './stored-rates.ts';

const positionSchema = z.object({ nameOrder: sortKey, id });

/**
 * The locations of the member's company, with the fields that the member may see. The use-tax rate
 * is the one in force `today`, and is left out without that date.
 */
export function selectLocations(
  db: Database,
  member: Member,
  today?: CalendarDate,
): SelectQueryBuilder<DB, 'locations', Location> {
  const fields = fieldsVisibleTo(member, LOCATION_FIELDS);
  const locations = db
    .selectFrom('locations')
    .select(['id', 'version', 'accountId', 'name', 'active'])
    .select(fields.filter((field) => field !== 'useTaxRate'))
    .select(lastPinChange(member.companyId).as('lastPinChange'))
    .where('companyId', '=', member.companyId);
  if (today === undefined || !fields.includes('useTaxRate')) return locations;
  return locations.select(rateOnSql('locations', today).as('useTaxRate'));
}

export function selectNamedLocations(
  db: Database,
  member: Member,
  today?: CalendarDate,
): SelectQueryBuilder<DB, 'locations', NamedLocation> {
  const accountName = nameOf('accounts', member.companyId, 'locations.accountId');
  return selectLocations(db, member, today).select(accountName.as('accountName'));
}

export async function getLocation(
  db: Database,
  member: Member,
  id: string,
  today?: CalendarDate,
): Promise<NamedLocation> {
  const location = await selectNamedLocations(db, member, today)
    .where('id', '=', id)
    .executeTakeFirst();
  if (location) return location;
  throw await missingRecordError({ db, companyId: member.companyId }, 'location', id);
}

export async function listLocations(
  db: Database,
  member: Member,
  { cursor, limit, ...filter }: LocationQuery,
  today: CalendarDate,
): Promise<Page<NamedLocation>> {
  let locations = selectNamedLocations(db, member, today).where(matchesLocationFilter(filter));
  if (cursor) {
    const after = decodeCursor(cursor, positionSchema);
    locations = locations.where(sql<boolean>`(name_order, id) > (${after.nameOrder}, ${after.id})`);
  }

  const rows = await locations
    .orderBy('nameOrder')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, (location) => ({
    nameOrder: nameOrder(location.name),
    id: location.id,
  }));
}

export async function listRouteNames(db: Database, companyId: string): Promise<RouteNames> {
  const rows = await db
    .selectFrom('locations')
    .select('route')
    .distinct()
    .where('companyId', '=', companyId)
    .where('route', 'is not', null)
    .$narrowType<{ route: string }>()
    .execute();
  const routes = rows.map(({ route }) => route);
  return { routes: routes.toSorted(compareNames) };
}
