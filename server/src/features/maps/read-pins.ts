import type { LightLimits } from '@tracking/domain/light';
import type { MapPins, Pin } from '@tracking/domain/schemas/map';
import type { Status } from '@tracking/domain/schemas/tracking';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../db/database.ts';
import { statusSql } from '../assets/status-sql.ts';
import { matchesLocationFilter } from '../locations/filter-locations.ts';

/** Not paged: the browser needs every pin to cluster them. */
export async function readPins(
  db: Database,
  companyId: string,
  limits: LightLimits,
): Promise<MapPins> {
  const [pins, unpinnedCount] = await Promise.all([
    listPins(db, companyId, limits),
    countUnpinned(db, companyId),
  ]);
  return { pins, unpinnedCount };
}

async function listPins(db: Database, companyId: string, limits: LightLimits): Promise<Pin[]> {
  const severity = sql`case ${statusSql(limits)} when 'green' then 1 when 'yellow' then 2 else 3 end`;
  const worstStatus = sql<Status>`(array['green', 'yellow', 'red'])[max(${severity})]`;
  const lights = db
    .selectFrom('assets')
    .select(['locationId', worstStatus.as('status')])
    .where('companyId', '=', companyId)
    .where('deletedAt', 'is', null)
    .groupBy('locationId');

  return db
    .selectFrom('locations')
    .leftJoin(lights.as('lights'), 'lights.locationId', 'locations.id')
    .leftJoin('accounts', (join) =>
      join.on('accounts.companyId', '=', companyId).onRef('accounts.id', '=', 'accountId'),
    )
    .select(['locations.id', 'locations.name', 'accounts.name as accountName'])
    .select([shortened('lat').as('lat'), shortened('lng').as('lng'), 'status'])
    .where('locations.companyId', '=', companyId)
    .where('locations.active', '=', true)
    .where('lat', 'is not', null)
    .execute();
}

/** Six decimals are about 10 cm. More would only add to a large reply. */
function shortened(coordinate: 'lat' | 'lng'): RawBuilder<number> {
  return sql`round(${sql.ref(coordinate)} * 1e6) / 1e6`;
}

async function countUnpinned(db: Database, companyId: string): Promise<number> {
  const { count } = await db
    .selectFrom('locations')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('companyId', '=', companyId)
    .where(matchesLocationFilter({ active: true, lacksPin: true }))
    .executeTakeFirstOrThrow();
  return count;
}
