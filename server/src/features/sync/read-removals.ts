import type { RemovedRecord } from '@tracking/domain/schemas/sync';
import type { Database } from '../../db/database.ts';
import { changedAfter, positionPast, type Position, type SyncCursor } from './sync-cursor.ts';

/**
 * The client never had a record that was removed before its first download. It is still told of a
 * merged one, which its unsent work may name.
 */
export async function readRemovals(
  db: Database,
  companyId: string,
  { removedRecords: from, startedAt }: SyncCursor,
  limit: number,
): Promise<{ removed: RemovedRecord[]; position: Position }> {
  const rows = await db
    .selectFrom('removedRecords')
    .select(['id', 'recordType', 'mergedIntoId', 'changeSeq'])
    .where('companyId', '=', companyId)
    .where(changedAfter(from))
    .where((eb) => eb('changeSeq', '>', startedAt).or('mergedIntoId', 'is not', null))
    .orderBy('changeSeq')
    .orderBy('id')
    .limit(limit)
    .execute();
  const removed = rows.map(({ changeSeq, ...record }) => record);

  const position = positionPast(rows.at(-1) ?? from, startedAt, rows.length < limit);
  return { removed, position };
}
