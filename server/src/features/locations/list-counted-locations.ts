import type { LightLimits } from '@tracking/domain/light';
import { id } from '@tracking/domain/schemas/fields';
import type {
  CountedLocation,
  CountedLocationQuery,
  LocationSort,
} from '@tracking/domain/schemas/location';
import type { Member } from '@tracking/domain/schemas/member';
import type { Page } from '@tracking/domain/schemas/page';
import type { CalendarDate } from '@tracking/domain/time';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../db/database.ts';
import { decodeCursor, sortKey, toPage } from '../../http/cursor.ts';
import { selectLightCounts, withLightCounts } from './count-lights.ts';
import { matchesLocationFilter } from './filter-locations.ts';
import { selectNamedLocations } from './read-locations.ts';
import { isStopDue, isStopVisited } from './stops-sql.ts';

interface SortValue {
  value: RawBuilder<string | number>;
  /** What a cursor may hold for it. */
  schema: z.ZodType<string | number>;
}

const AFTER_ALL_TEXT = '\u{10FFFF}';

export async function listCountedLocations(
  db: Database,
  member: Member,
  limits: LightLimits,
  { sort, cursor, limit, due, visited, ...filter }: CountedLocationQuery,
  today: CalendarDate,
): Promise<Page<CountedLocation>> {
  const { value, schema } = sortValueOf(sort);
  const direction = sort.startsWith('-') ? 'desc' : 'asc';
  const counts = selectLightCounts(db, member.companyId, limits);
  const owners = db
    .selectFrom('accounts')
    .select(['id as ownerId', 'nameOrder as ownerOrder'])
    .where('companyId', '=', member.companyId);

  // PostgreSQL leaves out whichever of the two joins the order does not use.
  let locations = selectNamedLocations(db, member, today)
    .leftJoin(owners.as('owners'), 'owners.ownerId', 'locations.accountId')
    .leftJoin(counts.as('counts'), 'counts.locationId', 'locations.id')
    .select(['nameOrder', value.as('sortValue')])
    .where(matchesLocationFilter(filter));
  if (due !== undefined) locations = locations.where(isStopDue(member.companyId, limits), '=', due);
  if (visited !== undefined) {
    locations = locations.where(isStopVisited(member.companyId, limits), '=', visited);
  }
  if (cursor) {
    const last = decodeCursor(cursor, z.tuple([schema, sortKey, id]));
    const isBeyond = direction === 'asc' ? sql`>` : sql`<`;
    locations = locations.where(
      sql<boolean>`(${value}, name_order, id) ${isBeyond} (${sql.join(last)})`,
    );
  }

  const rows = await locations
    .orderBy('sortValue', direction)
    .orderBy('nameOrder', direction)
    .orderBy('id', direction)
    .limit(limit + 1)
    .execute();
  const page = toPage(rows, limit, (row) => [row.sortValue, row.nameOrder, row.id]);
  const items = page.items.map(({ sortValue, nameOrder, ...location }) => location);
  return { ...page, items: await withLightCounts(items, counts) };
}

function sortValueOf(sort: LocationSort): SortValue {
  const field = sort.replace('-', '');
  if (field === 'name') return { value: sql`name_order`, schema: sortKey };
  if (field === 'account') return { value: sql`coalesce(owner_order, '')`, schema: sortKey };
  if (field === 'route') {
    // Locations on no route come last either way.
    const noRoute = sort === 'route' ? AFTER_ALL_TEXT : '';
    return { value: sql`coalesce(route_order, ${noRoute})`, schema: sortKey };
  }
  return { value: sql`coalesce(${sql.ref(`counts.${field}`)}, 0)`, schema: z.int() };
}
