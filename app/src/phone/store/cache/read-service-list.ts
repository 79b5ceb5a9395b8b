import type { Point } from '@tracking/domain/distance';
import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { Location, NamedLocation } from '@tracking/domain/schemas/location';
import { sql, type Statement } from '../../device/sql.ts';
import type { Session } from '../session.ts';
import { selectAssetsWithStatus } from './read-assets.ts';
import { nearestLocationsWith } from './read-due-list.ts';
import { isDueCondition } from './service-sql.ts';

const ASSETS = sql`assets indexed by assets_by_service`;

interface WaitingAtSite {
  site: NamedLocation;
  asset: AssetWithStatus;
}

export async function countNeedingService(session: Session): Promise<number> {
  const [row] = await session.device.cacheDb.read<{ count: number }>(
    sql`select count(*) as count from ${ASSETS} where ${await needsServiceCondition(session)}`,
  );
  return row?.count ?? 0;
}

/** The machines that are broken or due: the nearest site's first, and there the broken ones. */
export async function listNeedingService(
  session: Session,
  near: Point | null,
  limit: number,
): Promise<WaitingAtSite[]> {
  const needsService = await needsServiceCondition(session);
  const atSite = sql`${ASSETS} where location_id = locations.id and ${needsService}`;
  const rows = await session.device.cacheDb.read<{ record: string; accountName: string | null }>(
    sql`select locations.record, accounts.name as accountName
        from ${nearestLocationsWith(atSite, { routes: null, near }, limit)}`,
  );
  const sites = rows.map(({ record, accountName }) => ({
    ...(JSON.parse(record) as Location),
    accountName,
  }));

  const brokenFirst = sql`is_broken desc, assets.name_order`;
  const assets = await selectAssetsWithStatus(
    session,
    sql`where assets.rowid in (
          select assets.rowid from json_each(${JSON.stringify(sites.map(({ id }) => id))}) as site
          cross join ${ASSETS} on location_id = site.value
          where ${needsService} order by site.key, ${brokenFirst} limit ${limit}
        )
        order by ${brokenFirst}`,
  );
  return sites.flatMap((site) =>
    assets.filter(({ locationId }) => locationId === site.id).map((asset) => ({ site, asset })),
  );
}

async function needsServiceCondition(session: Session): Promise<Statement> {
  return sql`(is_broken or ${await isDueCondition(session)})`;
}
