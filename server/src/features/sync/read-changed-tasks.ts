import type { Task } from '@tracking/domain/schemas/task';
import type { Database } from '../../db/database.ts';
import { readTasks } from '../task-progress/read-tasks.ts';
import { changedAfter, positionPast, type Position, type SyncCursor } from './sync-cursor.ts';

/** The client never had a task that was closed before its first download. */
export async function readChangedTasks(
  db: Database,
  companyId: string,
  { tasks: from, startedAt }: SyncCursor,
  limit: number,
): Promise<{ tasks: Task[]; position: Position }> {
  const rows = await db
    .selectFrom('tasks')
    .select(['changeSeq', 'id'])
    .where('companyId', '=', companyId)
    .where(changedAfter(from))
    .where((eb) => eb('changeSeq', '>', startedAt).or('closedAt', 'is', null))
    .orderBy('changeSeq')
    .orderBy('id')
    .limit(limit)
    .execute();
  const ids = rows.map(({ id }) => id);
  const tasks = await readTasks({ db, companyId }, ids);

  return {
    tasks: tasks.map((task) => ({
      ...task,
      work: task.work.map(({ assetName, assetCode, memberName, ...piece }) => piece),
    })),
    position: positionPast(rows.at(-1) ?? from, startedAt, rows.length < limit),
  };
}
