import type { LightLimits } from '@tracking/domain/light';
import type { StatusCounts } from '@tracking/domain/schemas/asset';
import type { CountedLocation, NamedLocation } from '@tracking/domain/schemas/location';
import type { SelectQueryBuilder } from 'kysely';
import { anyOf } from '../../db/conditions.ts';
import type { Database } from '../../db/database.ts';
import type { DB } from '../../db/tables.ts';
import { matchesFilter } from '../assets/filter-assets.ts';
import { statusSql } from '../assets/status-sql.ts';

type CountsQuery = SelectQueryBuilder<
  DB,
  'assets',
  StatusCounts & { locationId: string; assets: number }
>;

/** A row for each location that holds assets. */
export function selectLightCounts(
  db: Database,
  companyId: string,
  limits: LightLimits,
): CountsQuery {
  const status = statusSql(limits);
  return db
    .selectFrom('assets')
    .select(({ fn }) => [
      'locationId',
      fn.countAll<number>().as('assets'),
      fn.countAll<number>().filterWhere(status, '=', 'green').as('green'),
      fn.countAll<number>().filterWhere(status, '=', 'yellow').as('yellow'),
      fn.countAll<number>().filterWhere(status, '=', 'red').as('red'),
    ])
    .where(matchesFilter(companyId, {}))
    .groupBy('locationId');
}

export async function withLightCounts(
  locations: NamedLocation[],
  counts: CountsQuery,
): Promise<CountedLocation[]> {
  const ids = locations.map((location) => location.id);
  const rows = await counts.where('locationId', '=', anyOf(ids)).execute();
  const byLocation = new Map(rows.map((row) => [row.locationId, row]));

  return locations.map((location) => {
    const { green = 0, yellow = 0, red = 0 } = byLocation.get(location.id) ?? {};
    return { ...location, counts: { green, yellow, red } };
  });
}
