import type { Point } from '@tracking/domain/distance';
import type { AssetWithStatus, StatusCounts } from '@tracking/domain/schemas/asset';
import type { Location, NamedLocation } from '@tracking/domain/schemas/location';
import type { Session } from '../session.ts';
import {
  countLights,
  LIGHT_COUNTS,
  limitParams,
  PASSES,
  selectAssetsWithStatus,
  URGENCY,
  type LightFilter,
} from './read-assets.ts';
import { nearestFirst, pointParams } from './read-locations.ts';

export interface DueLocation extends NamedLocation {
  /** Of those of its assets that pass the filter. */
  counts: StatusCounts;
}

export async function listRoutes({ device }: Session): Promise<string[]> {
  const rows = await device.cacheDb.read<{ route: string }>(
    'select distinct route from locations where active and route is not null',
  );
  const collator = new Intl.Collator(undefined, { numeric: true });
  return rows.map(({ route }) => route).sort(collator.compare);
}

export async function countOnRoute(session: Session, route: string): Promise<StatusCounts> {
  return countLights(
    session,
    'assets where location_id in (select id from locations where active and route = ?4)',
    [...limitParams(session), route],
  );
}

/** Red first, then the longest overdue. */
export async function listOnRoute(
  session: Session,
  { filter, route }: { filter: LightFilter; route: string },
  limit: number,
): Promise<AssetWithStatus[]> {
  const { scanIntervalDays } = session.state.getState().company;
  return selectAssetsWithStatus(
    session,
    `where assets.rowid in (
       select rowid from assets indexed by assets_by_location
       where location_id in (select id from locations where active and route = ?5)
         and (${PASSES[filter]})
       order by ${URGENCY} limit ?6
     )
     order by ${URGENCY}`,
    [...limitParams(session), scanIntervalDays, route, limit],
  );
}

/** The locations with an asset that passes the filter, nearest first. Without a point, by name. */
export async function listDueLocations(
  session: Session,
  { filter, route, near }: { filter: LightFilter; route: string | null; near: Point | null },
  limit: number,
): Promise<DueLocation[]> {
  const passingAssets = `assets indexed by assets_by_location
    where location_id = locations.id and (${PASSES[filter]})`;
  const nearest = nearestFirst('?4', '?5', '?6');
  // Looking up every location's account costs as much as the sort, and a distance makes it needless.
  const accountIfNoDistance = `case when lat is null or ?4 is null
    then (select search_text from accounts where id = locations.account_id) end`;

  // `limit -1` makes SQLite sort the locations first, so it looks at assets only until a page is full.
  const rows = await session.device.cacheDb.read<{
    record: string;
    accountName: string | null;
    counts: string;
  }>(
    `select locations.record, accounts.name as accountName,
            (select json_object(${LIGHT_COUNTS}) from ${passingAssets}) as counts
     from locations left join accounts on accounts.id = locations.account_id
     where locations.id in (
       select id from (
         select id from locations where ?7 is null or route = ?7
         order by ${nearest}, ${accountIfNoDistance}, search_text limit -1
       ) as locations
       where exists (select 1 from ${passingAssets}) limit ?8
     )
     order by ${nearest}, accounts.search_text, locations.search_text`,
    [...limitParams(session), ...pointParams(near), route, limit],
  );
  return rows.map(({ record, accountName, counts }) => ({
    ...(JSON.parse(record) as Location),
    accountName,
    counts: JSON.parse(counts) as StatusCounts,
  }));
}
