import type { LightLimits } from '@tracking/domain/light';
import type {
  DeliveryRoute,
  RouteFigures,
  RoutePerson,
  RouteReport,
} from '@tracking/domain/schemas/delivery-route';
import { compareNames } from '@tracking/domain/sort-order';
import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import { matchesFilter } from '../assets/filter-assets.ts';
import { matchesLocationFilter } from '../locations/filter-locations.ts';
import { IS_ROUTE_IN_USE } from '../locations/route-spellings.ts';
import { isAssetDue, isStopVisited } from '../locations/stops-sql.ts';
import { selectRoutes } from './read-routes.ts';

type Figures = Omit<RouteFigures, keyof DeliveryRoute>;

const NO_STOPS: Figures = {
  stopCount: 0,
  dueCount: 0,
  visitedCount: 0,
  assetCount: 0,
  inTimeCount: 0,
};

export async function readRouteReport(
  db: Database,
  companyId: string,
  limits: LightLimits,
): Promise<RouteReport> {
  const routes = await selectRoutes({ db, companyId }).where(IS_ROUTE_IN_USE).execute();
  const figures = await readFigures(db, companyId, limits);
  const items = routes.map((route) => ({ ...route, ...(figures.get(route.name) ?? NO_STOPS) }));

  return {
    items: items.toSorted(byName),
    people: await listPeople(db, companyId),
    unroutedCount: await countUnrouted(db, companyId),
    inTimeSince: limits.overdueBefore,
  };
}

/** By the route's name. */
async function readFigures(
  db: Database,
  companyId: string,
  limits: LightLimits,
): Promise<Map<string, Figures>> {
  const { rows } = await sql<Figures & { route: string }>`
    select route,
      count(*) as stop_count,
      count(*) filter (where is_due) as due_count,
      count(*) filter (where ${isStopVisited(companyId, limits)}) as visited_count,
      coalesce(sum(asset_count), 0) as asset_count,
      coalesce(sum(in_time_count), 0) as in_time_count
    from locations left join (
      select location_id as held_at,
        bool_or(${isAssetDue(limits)}) as is_due,
        count(*) as asset_count,
        count(*) filter (where last_scanned_at >= ${limits.overdueBefore}) as in_time_count
      from assets where ${matchesFilter(companyId, {})}
      group by location_id
    ) as held on held_at = locations.id
    where locations.company_id = ${companyId} and active and route is not null
    group by route
  `.execute(db);
  return new Map(rows.map(({ route, ...figures }) => [route, figures]));
}

async function listPeople(db: Database, companyId: string): Promise<RoutePerson[]> {
  const people = await db
    .selectFrom('members')
    .select(({ fn }) => ['id', fn.coalesce('name', 'email').as('name'), 'active', 'lastScannedAt'])
    .where('companyId', '=', companyId)
    .execute();
  return people.toSorted(byName);
}

async function countUnrouted(db: Database, companyId: string): Promise<number> {
  const { count } = await db
    .selectFrom('locations')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('companyId', '=', companyId)
    .where(matchesLocationFilter({ active: true, storage: false, lacksRoute: true }))
    .executeTakeFirstOrThrow();
  return count;
}

function byName(one: { name: string }, other: { name: string }): number {
  return compareNames(one.name, other.name);
}
