import type { Point } from '@tracking/domain/distance';
import type { AssetWithStatus, StatusCounts } from '@tracking/domain/schemas/asset';
import { compareNames } from '@tracking/domain/sort-order';
import { listOf, sql, type Statement } from '../../device/sql.ts';
import type { Session } from '../session.ts';
import { lightConditions, lightCountsOf, mostUrgentFirst, type LightFilter } from './light-sql.ts';
import { countLights, selectAssetsWithStatus } from './read-assets.ts';
import { nearestFirst } from './read-locations.ts';
import { locationsWithIds, SITE_COLUMNS, siteOf, type Site, type SiteRow } from './read-sites.ts';

interface Area {
  /** Null is all routes. */
  routes: string[] | null;
  near: Point | null;
}

export interface DueLocation extends Site {
  /** Counts only the assets that pass the filter. */
  counts: StatusCounts;
}

export async function listRoutes({ device }: Session): Promise<string[]> {
  const rows = await device.cacheDb.read<{ route: string }>(
    sql`select distinct route from locations where active and route is not null`,
  );
  return rows.map(({ route }) => route).sort(compareNames);
}

export async function countOnRoutes(session: Session, routes: string[]): Promise<StatusCounts> {
  return countLights(
    session,
    sql`assets indexed by assets_by_location where ${isOnRoutes(routes)}`,
  );
}

/** Red first, then the longest overdue. */
export async function listOnRoutes(
  session: Session,
  { filter, routes }: { filter: LightFilter; routes: string[] },
  limit: number,
): Promise<AssetWithStatus[]> {
  const order = mostUrgentFirst(session);
  return selectAssetsWithStatus(
    session,
    sql`where assets.rowid in (
          select rowid from assets indexed by assets_by_location
          where ${isOnRoutes(routes)} and (${lightConditions(session)[filter]})
          order by ${order} limit ${limit}
        )
        order by ${order}`,
  );
}

/** The locations with an asset that passes the filter, nearest first. Without a point, by name. */
export async function listDueLocations(
  session: Session,
  { filter, ...area }: Area & { filter: LightFilter },
  limit: number,
): Promise<DueLocation[]> {
  const assets = assetsAtLocation(session, filter);
  return selectSitesWithCounts(session, assets, nearestLocationsWith(assets, area, limit));
}

/** These locations with the counts of their due assets, also where nothing is due. */
export async function listWithDueCounts(session: Session, ids: string[]): Promise<DueLocation[]> {
  return selectSitesWithCounts(session, assetsAtLocation(session, 'due'), locationsWithIds(ids));
}

function assetsAtLocation(session: Session, filter: LightFilter): Statement {
  return sql`assets indexed by assets_by_location
    where location_id = locations.id and (${lightConditions(session)[filter]})`;
}

async function selectSitesWithCounts(
  session: Session,
  assets: Statement,
  locations: Statement,
): Promise<DueLocation[]> {
  const rows = await session.device.cacheDb.read<SiteRow & { counts: string }>(
    sql`select ${SITE_COLUMNS}, ${lightCountsOf(session, assets)} as counts from ${locations}`,
  );
  return rows.map((row) => ({ ...siteOf(row), counts: JSON.parse(row.counts) as StatusCounts }));
}

/** What follows a query's `from`. So is `assets`, which gives the wanted assets of one location. */
export function nearestLocationsWith(
  assets: Statement,
  { routes, near }: Area,
  limit: number,
): Statement {
  const isWanted = routes === null ? sql`true` : sql`route in ${listOf(routes)}`;
  const nearest = nearestFirst(near);
  // Looking up an account costs as much as the sort, so it is done only where there is no distance.
  const accountIfNoDistance = sql`case when lat is null or ${near?.lat ?? null} is null
    then (select name_order from accounts where id = locations.account_id) end`;

  // `limit -1` makes SQLite sort the locations first, so it looks at assets only until a page is full.
  return sql`
    locations left join accounts on accounts.id = locations.account_id
    where locations.id in (
      select id from (
        select id from locations where ${isWanted}
        order by ${nearest}, ${accountIfNoDistance}, name_order limit -1
      ) as locations
      where exists (select 1 from ${assets}) limit ${limit}
    )
    order by ${nearest}, accounts.name_order, locations.name_order`;
}

function isOnRoutes(routes: string[]): Statement {
  return sql`location_id in (select id from locations where active and route in ${listOf(routes)})`;
}
