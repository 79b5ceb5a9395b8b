import type { SitesOfDriver, TaskSites } from '@tracking/domain/schemas/task';
import { sql } from 'kysely';
import { anyOf } from '../../db/conditions.ts';
import type { CompanyScope } from '../../db/database.ts';
import { routeDriverAt } from '../locations/route-drivers.ts';

/** Who would get the tasks at these sites, if they named nobody. */
export async function countSitesByDriver(
  { db, companyId }: CompanyScope,
  { locationId, accountId, assetIds = [] }: TaskSites,
): Promise<SitesOfDriver[]> {
  const { rows } = await sql<SitesOfDriver>`
    with sites as (
      select id from locations where company_id = ${companyId} and id = ${locationId ?? null}
      union
      select id from locations
      where company_id = ${companyId} and account_id = ${accountId ?? null} and exists (
        select from assets
        where company_id = ${companyId} and location_id = locations.id and deleted_at is null
      )
      union
      select location_id from assets where company_id = ${companyId} and id = ${anyOf(assetIds)}
    )
    select ${routeDriverAt(companyId, 'sites.id')} as driver_id, count(*) as site_count
    from sites group by 1 order by 1
  `.execute(db);
  return rows;
}
