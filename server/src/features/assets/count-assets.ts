import type { LightLimits } from '@tracking/domain/light';
import type { AssetFilter, StatusCounts } from '@tracking/domain/schemas/asset';
import type { Member } from '@tracking/domain/schemas/member';
import type { Database } from '../../db/database.ts';
import { listedAssets } from './listed-assets.ts';
import { hasStatus } from './status-sql.ts';

export async function countByStatus(
  db: Database,
  member: Member,
  limits: LightLimits,
  filter: AssetFilter,
): Promise<StatusCounts> {
  const { all, green, red } = await listedAssets(db, member, limits, filter)
    .select(({ fn }) => [
      fn.countAll<number>().as('all'),
      fn.countAll<number>().filterWhere(hasStatus(limits, 'green')).as('green'),
      fn.countAll<number>().filterWhere(hasStatus(limits, 'red')).as('red'),
    ])
    .executeTakeFirstOrThrow();
  return { green, yellow: all - green - red, red };
}
