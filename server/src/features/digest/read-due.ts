import type { LightLimits } from '@tracking/domain/light';
import { sql } from 'kysely';
import { accountNameAt, nameOf } from '../../db/names.ts';
import { matchesFilter } from '../assets/filter-assets.ts';
import { reasonSql, statusSql } from '../assets/status-sql.ts';
import type { AttentionContext } from '../attention/attention-context.ts';
import { MOST_ROWS, type Digest } from './digest.ts';

/** What is not red yet, and is overdue by the later limits. The longest unscanned come first. */
export async function readDue(
  { db, member: { companyId }, limits }: AttentionContext,
  laterLimits: LightLimits,
): Promise<Digest['due']> {
  const due = db
    .selectFrom('assets')
    .where(matchesFilter(companyId, {}))
    .where(statusSql(limits), '<>', 'red')
    .where(reasonSql(laterLimits), 'in', ['overdue', 'longOverdue']);

  const totals = await due
    .select([
      sql<number>`count(distinct location_id)`.as('count'),
      sql<number>`count(*)`.as('assetCount'),
      sql<number>`count(*) filter (where ${reasonSql(limits)} = 'overdue')`.as('overdueCount'),
    ])
    .executeTakeFirstOrThrow();
  const rows = await due
    .select([
      'locationId as id',
      nameOf('locations', companyId, 'assets.locationId').as('locationName'),
      accountNameAt(companyId, 'assets.locationId').as('accountName'),
      sql<number>`count(*)`.as('assetCount'),
    ])
    .groupBy('locationId')
    .orderBy(sql`min(last_scanned_at), location_id`)
    .limit(MOST_ROWS)
    .execute();
  return { ...totals, rows };
}
