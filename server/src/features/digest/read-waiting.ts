import type { WaitingAsset } from '@tracking/domain/schemas/service';
import { sql } from 'kysely';
import { listWaiting, waitingSql, type ServiceContext } from '../service/list-waiting.ts';
import { MOST_ROWS, type ShortList } from './digest.ts';

/** The top of the Service list, and its length. */
export async function readWaitingList(
  context: ServiceContext,
  only: 'broken' | 'due',
): Promise<ShortList<WaitingAsset>> {
  const { db, company, today } = context;
  const { items } = await listWaiting(context, { only, limit: MOST_ROWS });
  const { count } = await db
    .selectFrom(waitingSql(company, today, { only }).as('waiting'))
    .select(sql<number>`count(*)`.as('count'))
    .executeTakeFirstOrThrow();
  return { rows: items, count };
}
