import { earliest } from '@tracking/domain/time';
import { sql, type UpdateQueryBuilder, type UpdateResult } from 'kysely';
import { anyOf } from '../../db/conditions.ts';
import type { DB } from '../../db/tables.ts';
import { nextVersion, type Write } from '../../db/write.ts';
import { errors } from '../../errors.ts';
import { recountTasksAt } from './recount-tasks.ts';

// What becomes of tasks when a record that they point to changes.

/** Phones download the tasks that this changes. */
export function updateTasks(write: Write): UpdateQueryBuilder<DB, 'tasks', 'tasks', UpdateResult> {
  return write.db
    .updateTable('tasks')
    .set({ changeSeq: write.seq })
    .where('companyId', '=', write.companyId);
}

/** Nobody is sent to a location that has been deactivated. */
export async function cancelTasksAt(write: Write, locationIds: string[]): Promise<void> {
  await updateTasks(write)
    .set({ state: 'cancelled', closedAt: write.now, version: nextVersion })
    .set({ closedByHand: true, closedBy: write.memberId })
    .where('locationId', '=', anyOf(locationIds))
    .where('closedAt', 'is', null)
    .execute();
  await recountTasksAt(write, locationIds, write.now);
}

/** The unfinished tasks of a member who is deactivated fall to their routes' drivers. */
export async function unassignTasksOf(write: Write, memberId: string): Promise<void> {
  await updateTasks(write)
    .set({ assigneeId: null, version: nextVersion })
    .where('assigneeId', '=', memberId)
    .where('closedAt', 'is', null)
    .execute();
}

/** Call this after a rename, or with the survivor after a merge. */
export async function followCategory(write: Write, id: string, survivorId = id): Promise<void> {
  const tasks = await updateTasks(write)
    .set({ categoryId: survivorId })
    .where('categoryId', '=', anyOf([id, survivorId]))
    .returning('locationId')
    .execute();
  const locationIds = tasks.map(({ locationId }) => locationId);
  if (survivorId !== id) await recountTasksAt(write, locationIds, write.now);
}

/** For a category that is being deleted. Refuses while a task still asks for it. */
export async function releaseCategory(write: Write, id: string): Promise<void> {
  const tasks = await updateTasks(write)
    .set({ categoryId: null })
    .where('categoryId', '=', id)
    .returning('closedAt')
    .execute();
  if (tasks.some(({ closedAt }) => closedAt === null)) {
    throw errors.conflict('id', 'An unfinished task asks for this category. Cancel it first.');
  }
}

/** Call this once the survivor of a merge has the location's stays. */
export async function handOverTasks(write: Write, id: string, survivorId: string): Promise<void> {
  await updateTasks(write).set({ locationId: survivorId }).where('locationId', '=', id).execute();
  await recountTasksAt(write, [survivorId], write.now);
}

/** For assets that are being erased, once their moves and service records are gone. */
export async function removeFromTasks(write: Write, assetIds: string[]): Promise<void> {
  const isOfAssets = sql`company_id = ${write.companyId} and asset_id = ${anyOf(assetIds)}`;
  const { rows } = await sql<{ taskId: string }>`
    with named as (delete from task_assets where ${isOfAssets} returning task_id),
      counted as (delete from task_work where ${isOfAssets} returning task_id)
    select * from named union select * from counted
  `.execute(write.db);
  if (rows.length === 0) return;

  const tasks = await updateTasks(write)
    .where('id', '=', anyOf(rows.map(({ taskId }) => taskId)))
    .returning(['locationId', 'closedAt'])
    .execute();
  const since = earliest(tasks.map(({ closedAt }) => closedAt ?? write.now));
  const locationIds = tasks.map(({ locationId }) => locationId);
  await recountTasksAt(write, locationIds, since);
}
