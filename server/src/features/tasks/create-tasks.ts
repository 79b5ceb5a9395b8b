import { randomUUID } from 'node:crypto';
import {
  MAX_ASSETS_PER_TASK,
  type NewTask,
  type TaskPlanChanges,
} from '@tracking/domain/schemas/task';
import { sql } from 'kysely';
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

type CheckedTask = NewTask & { id: string };

const MOST_MACHINES_PER_PICKUP = 5000;
const MOST_SITES_PER_PICKUP = 500;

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

/**
 * One pickup for each of the account's sites, naming the machines that are there now. Those that
 * a pickup already names are left out, so asking twice makes no second task.
 */
export async function pickUpEverything(
  write: Write,
  accountId: string,
  plan: TaskPlanChanges,
): Promise<string[]> {
  const presentId = await presentIdOf(write, accountId);
  await requireActive(write, 'account', presentId);
  await checkAssignee(write, plan.assigneeId);

  const machines = await listMachinesToPickUp(write, presentId);
  const bySite = Map.groupBy(machines, ({ locationId }) => locationId);
  if (machines.length > MOST_MACHINES_PER_PICKUP || bySite.size > MOST_SITES_PER_PICKUP) {
    throw errors.conflict('id', 'This account is too large for one request. Ask site by site.');
  }

  const tasks: CheckedTask[] = [];
  for (const [locationId, atSite] of bySite) {
    for (let start = 0; start < atSite.length; start += MAX_ASSETS_PER_TASK) {
      const assetIds = atSite.slice(start, start + MAX_ASSETS_PER_TASK).map(({ id }) => id);
      const request = {
        kind: 'pickUp',
        locationId,
        assetIds,
        category: null,
        count: null,
      } as const;
      tasks.push({ id: randomUUID(), ...request, ...plan });
    }
  }
  await insertTasks(write, tasks);
  return tasks.map(({ id }) => id);
}

async function listMachinesToPickUp(
  { db, companyId }: Write,
  accountId: string,
): Promise<{ id: string; locationId: string }[]> {
  const { rows } = await sql<{ id: string; locationId: string }>`
    select assets.id, assets.location_id
    from assets join locations on locations.company_id = ${companyId} and locations.id = location_id
    where assets.company_id = ${companyId} and account_id = ${accountId} and deleted_at is null
      and not exists (
        select from task_assets join tasks on tasks.company_id = ${companyId} and tasks.id = task_id
        where task_assets.company_id = ${companyId} and asset_id = assets.id
          and tasks.location_id = assets.location_id and kind = 'pickUp' and closed_at is null
      )
    order by locations.name_order, assets.code_order
    limit ${MOST_MACHINES_PER_PICKUP + 1}
  `.execute(db);
  return rows;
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

async function insertTasks(write: Write, tasks: CheckedTask[]): Promise<void> {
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
