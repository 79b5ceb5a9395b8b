import type { RouteDriver } from '@tracking/domain/schemas/delivery-route';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../db/database.ts';

/** A deactivated member stays on their routes, in case they come back, but drives none. */
function drivenRoutes(companyId: string): RawBuilder<RouteDriver> {
  return sql`
    select routes.name as route, routes.driver_id from routes
    join members as driver on (driver.company_id, driver.id) = (routes.company_id, routes.driver_id)
    where routes.company_id = ${companyId} and driver.active`;
}

export async function listRouteDrivers(db: Database, companyId: string): Promise<RouteDriver[]> {
  const { rows } = await sql<RouteDriver>`${drivenRoutes(companyId)} order by route`.execute(db);
  return rows;
}

/** The id of the member who drives the route of the location that `idColumn` points to. */
export function routeDriverAt(companyId: string, idColumn: string): RawBuilder<string | null> {
  return sql`(
    select driven.driver_id from locations as stop
    join (${drivenRoutes(companyId)}) as driven on driven.route = stop.route
    where stop.company_id = ${companyId} and stop.id = ${sql.ref(idColumn)}
  )`;
}
