import type { RemovedRecord } from '@tracking/domain/schemas/sync';
import type { Database } from '../../db/database.ts';
import { changedAfter, type Position, type SyncCursor } from './sync-cursor.ts';

const LAST_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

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

  const { changeSeq, id } = rows.at(-1) ?? from;
  // Or every later sync would read past the same older removals again.
  const hasPassedOlder = rows.length < limit && changeSeq <= startedAt;
  const position = hasPassedOlder ? { changeSeq: startedAt, id: LAST_ID } : { changeSeq, id };
  return { removed, position };
}
