import { randomUUID } from 'node:crypto';
import type { NewTask } from '@tracking/domain/schemas/task';
import { logChanges } from '../../db/change-log.ts';
import { anyOf } from '../../db/conditions.ts';
import type { Write } from '../../db/write.ts';
import { errors } from '../../errors.ts';
import { matchCategories } from '../assets/match-categories.ts';
import { readTasks } from '../task-progress/read-tasks.ts';
import { requireActive } from '../tracking/active.ts';
import { presentIdOf } from '../tracking/follow-merges.ts';
import { checkAssignee } from './assignees.ts';
import { taskChange } from './log-tasks.ts';

export type CheckedTask = NewTask & { id: string };

export async function createTask(write: Write, given: NewTask): Promise<string> {
  const task = {
    ...given,
    id: given.id ?? randomUUID(),
    locationId: await presentIdOf(write, given.locationId),
    assetIds: [...new Set(given.assetIds)],
  };
  await refuseUsedId(write, task.id);
  await requireActive(write, 'location', task.locationId);
  await checkAssignee(write, task.assigneeId);
  await checkMachines(write, task);
  await insertTasks(write, [task]);
  return task.id;
}

async function refuseUsedId(write: Write, id: string): Promise<void> {
  const task = await write.db
    .selectFrom('tasks')
    .select('id')
    .where('companyId', '=', write.companyId)
    .where('id', '=', id)
    .executeTakeFirst();
  if (task) throw errors.conflict('id', 'A task with this id has already been created.');
}

/** Refuses a machine for which the work could never be done. */
async function checkMachines(write: Write, task: CheckedTask): Promise<void> {
  const assets = await write.db
    .selectFrom('assets')
    .select(['name', 'code', 'locationId', 'deletedAt'])
    .where('companyId', '=', write.companyId)
    .where('id', '=', anyOf(task.assetIds))
    .orderBy('codeOrder')
    .execute();
  if (assets.length < task.assetIds.length) throw errors.unknownReference('assetIds', 'asset');

  for (const { name, code, locationId, deletedAt } of assets) {
    const refusal = (problem: string): Error =>
      errors.conflict('assetIds', `${name} ${code} ${problem}.`);
    const isThere = locationId === task.locationId;
    if (deletedAt !== null) throw refusal('has been deleted');
    if (task.kind === 'deliver' && isThere) throw refusal('is already at this location');
    if (task.kind !== 'deliver' && !isThere) throw refusal('is not at this location');
  }
}

export async function insertTasks(write: Write, tasks: CheckedTask[]): Promise<void> {
  if (tasks.length === 0) return;
  const { db, companyId } = write;
  const categoryNames = tasks.map(({ category }) => category);
  const categoryNamed = await matchCategories(write, categoryNames);

  const made = { companyId, changeSeq: write.seq, createdAt: write.now, createdBy: write.memberId };
  const rows = tasks.map(({ assetIds, category, ...task }) => {
    // With no machine named and no count, any one machine will do.
    const count = assetIds.length > 0 ? null : (task.count ?? 1);
    const categoryId = categoryNamed(category)?.id;
    return { ...task, ...made, categoryId, count, wantedCount: count ?? assetIds.length };
  });
  await db.insertInto('tasks').values(rows).execute();

  const named = tasks.flatMap(({ id: taskId, assetIds }) =>
    assetIds.map((assetId) => ({ companyId, taskId, assetId })),
  );
  if (named.length > 0) await db.insertInto('taskAssets').values(named).execute();

  const ids = tasks.map(({ id }) => id);
  const created = await readTasks(write, ids);
  await logChanges(
    write,
    created.map((task) => taskChange('addedTask', task)),
  );
}
