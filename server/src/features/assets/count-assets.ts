import type { LightLimits } from '@tracking/domain/light';
import type { AssetFilter, StatusCounts } from '@tracking/domain/schemas/asset';
import type { Member } from '@tracking/domain/schemas/member';
import type { Database } from '../../db/database.ts';
import { requirePermission } from '../../http/access.ts';
import { matchesFilter } from './filter-assets.ts';
import { assetHasWords } from './search-assets.ts';
import { statusSql } from './status-sql.ts';

export async function countByStatus(
  db: Database,
  member: Member,
  limits: LightLimits,
  { q, ...filter }: AssetFilter,
): Promise<StatusCounts> {
  if (filter.lacksCost !== undefined) requirePermission(member, 'seeCost');

  const { companyId } = member;
  let assets = db.selectFrom('assets').where(matchesFilter(companyId, filter));
  if (q) assets = assets.where(assetHasWords(member, q));

  const { all, green, red } = await assets
    .select(({ fn }) => [
      fn.countAll<number>().as('all'),
      fn.countAll<number>().filterWhere(statusSql(limits), '=', 'green').as('green'),
      fn.countAll<number>().filterWhere(statusSql(limits), '=', 'red').as('red'),
    ])
    .executeTakeFirstOrThrow();
  return { green, yellow: all - green - red, red };
}
