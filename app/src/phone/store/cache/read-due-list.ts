import type { Point } from '@tracking/domain/distance';
import type { AssetWithStatus, StatusCounts } from '@tracking/domain/schemas/asset';
import type { Location, NamedLocation } from '@tracking/domain/schemas/location';
import { compareNames } from '@tracking/domain/sort-order';
import { sql, type Statement } from '../../device/sql.ts';
import type { Session } from '../session.ts';
import { lightConditions, lightCountsOf, mostUrgentFirst, type LightFilter } from './light-sql.ts';
import { countLights, selectAssetsWithStatus } from './read-assets.ts';
import { nearestFirst } from './read-locations.ts';

export interface DueLocation extends NamedLocation {
  /** Counts only the assets that pass the filter. */
  counts: StatusCounts;
}

export async function listRoutes({ device }: Session): Promise<string[]> {
  const rows = await device.cacheDb.read<{ route: string }>(
    sql`select distinct route from locations where active and route is not null`,
  );
  return rows.map(({ route }) => route).sort(compareNames);
}

export async function countOnRoute(session: Session, route: string): Promise<StatusCounts> {
  return countLights(session, sql`assets where ${isOnRoute(route)}`);
}

/** Red first, then the longest overdue. */
export async function listOnRoute(
  session: Session,
  { filter, route }: { filter: LightFilter; route: string },
  limit: number,
): Promise<AssetWithStatus[]> {
  const order = mostUrgentFirst(session);
  return selectAssetsWithStatus(
    session,
    sql`where assets.rowid in (
          select rowid from assets indexed by assets_by_location
          where ${isOnRoute(route)} and (${lightConditions(session)[filter]})
          order by ${order} limit ${limit}
        )
        order by ${order}`,
  );
}

/** The locations with an asset that passes the filter, nearest first. Without a point, by name. */
export async function listDueLocations(
  session: Session,
  { filter, route, near }: { filter: LightFilter; route: string | null; near: Point | null },
  limit: number,
): Promise<DueLocation[]> {
  const passingAssets = sql`assets indexed by assets_by_location
    where location_id = locations.id and (${lightConditions(session)[filter]})`;
  const rows = await session.device.cacheDb.read<{
    record: string;
    accountName: string | null;
    counts: string;
  }>(sql`
    select locations.record, accounts.name as accountName,
           ${lightCountsOf(session, passingAssets)} as counts
    from ${nearestLocationsWith(passingAssets, { route, near }, limit)}`);
  return rows.map(({ record, accountName, counts }) => ({
    ...(JSON.parse(record) as Location),
    accountName,
    counts: JSON.parse(counts) as StatusCounts,
  }));
}

/** What follows a query's `from`. So is `assets`, which gives the wanted assets of one location. */
export function nearestLocationsWith(
  assets: Statement,
  { route, near }: { route: string | null; near: Point | null },
  limit: number,
): Statement {
  const nearest = nearestFirst(near);
  // Looking up an account costs as much as the sort, so it is done only where there is no distance.
  const accountIfNoDistance = sql`case when lat is null or ${near?.lat ?? null} is null
    then (select name_order from accounts where id = locations.account_id) end`;

  // `limit -1` makes SQLite sort the locations first, so it looks at assets only until a page is full.
  return sql`
    locations left join accounts on accounts.id = locations.account_id
    where locations.id in (
      select id from (
        select id from locations where ${route} is null or route = ${route}
        order by ${nearest}, ${accountIfNoDistance}, name_order limit -1
      ) as locations
      where exists (select 1 from ${assets}) limit ${limit}
    )
    order by ${nearest}, accounts.name_order, locations.name_order`;
}

function isOnRoute(route: string): Statement {
  return sql`location_id in (select id from locations where active and route = ${route})`;
}
