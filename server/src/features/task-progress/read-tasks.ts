import type {
  ListedTask,
  OpenTask,
  Task,
  TaskFailure,
  TaskKind,
  TaskMachine,
} from '@tracking/domain/schemas/task';
import { TASK_KINDS } from '@tracking/domain/tasks';
import { sql, type RawBuilder } from 'kysely';
import { anyOf } from '../../db/conditions.ts';
import type { CompanyScope } from '../../db/database.ts';
import { nameOf } from '../../db/names.ts';

type TaskWithNamedWork = Omit<Task, 'work'> & Pick<ListedTask, 'work'>;

type NamedWork = Omit<ListedTask['work'][number], 'locationId'>;

/** In the order of the ids. */
export async function readTasks(scope: CompanyScope, ids: string[]): Promise<TaskWithNamedWork[]> {
  if (ids.length === 0) return [];
  const { db, companyId } = scope;
  const tasks = await db
    .selectFrom('tasks')
    .select(['id', 'version', 'kind', 'locationId', 'count', 'assigneeId', 'dueOn', 'note'])
    .select(['createdAt', 'state', 'closedAt', 'closedByHand', 'doneCount', 'wantedCount'])
    .select([
      categoryNameOf(companyId, 'tasks.categoryId').as('category'),
      nameOf('members', companyId, 'tasks.assigneeId').as('assigneeName'),
      nameOf('members', companyId, 'tasks.createdBy').as('createdByName'),
    ])
    .where('companyId', '=', companyId)
    .where('id', '=', anyOf(ids))
    .execute();
  const machinesByTask = await readMachines(scope, ids);
  const workByTask = await readWork(scope, ids);
  const failures = await readLastFailures(scope, ids);

  const tasksById = new Map(tasks.map((task) => [task.id, task]));
  const inOrder = ids.flatMap((id) => tasksById.get(id) ?? []);
  return inOrder.map((task) => {
    const machines = machinesByTask.get(task.id) ?? [];
    const work = workByTask.get(task.id) ?? [];
    return {
      ...task,
      assetIds: machines.map(({ id }) => id),
      machines,
      work: work.map((piece) => ({ ...piece, locationId: task.locationId })),
      failure: failures.get(task.id) ?? null,
    };
  });
}

/** By the asset's id, the oldest unfinished task of these kinds that names it. */
export async function readTasksNaming(
  { db, companyId }: CompanyScope,
  assetIds: string[],
  kinds: TaskKind[] = TASK_KINDS,
): Promise<Map<string, OpenTask>> {
  const rows = await db
    .selectFrom('taskAssets')
    .innerJoin('tasks', 'tasks.id', 'taskAssets.taskId')
    .distinctOn('assetId')
    .select(['assetId', 'id', 'kind', 'state', 'dueOn'])
    .where('taskAssets.companyId', '=', companyId)
    .where('tasks.companyId', '=', companyId)
    .where('assetId', '=', anyOf(assetIds))
    .where('kind', 'in', kinds)
    .where('closedAt', 'is', null)
    .orderBy('assetId')
    .orderBy('createdAt')
    .execute();
  return new Map(rows.map(({ assetId, ...task }) => [assetId, task]));
}

/** The present name. An asset's own copy lags behind while a large rename or merge runs. */
export function categoryNameOf(companyId: string, idColumn: string): RawBuilder<string | null> {
  return sql`(
    select present.name from categories as own, categories as present
    where own.company_id = ${companyId} and own.id = ${sql.ref(idColumn)}
      and present.company_id = ${companyId} and present.id = coalesce(own.merged_into_id, own.id)
  )`;
}

async function readMachines(
  { db, companyId }: CompanyScope,
  taskIds: string[],
): Promise<Map<string, TaskMachine[]>> {
  const rows = await db
    .selectFrom('taskAssets')
    .innerJoin('assets', 'assets.id', 'taskAssets.assetId')
    .select(['taskId', 'id', 'name', 'code', 'category', 'locationId', 'deletedAt'])
    .where('taskAssets.companyId', '=', companyId)
    .where('assets.companyId', '=', companyId)
    .where('taskId', '=', anyOf(taskIds))
    .orderBy('nameOrder')
    .orderBy('codeOrder')
    .execute();
  return groupByTask(rows);
}

async function readWork(
  { db, companyId }: CompanyScope,
  taskIds: string[],
): Promise<Map<string, NamedWork[]>> {
  const rows = await db
    .selectFrom('taskWork')
    .innerJoin('assets', 'assets.id', 'taskWork.assetId')
    .select(['taskId', 'taskWork.id', 'action', 'at', 'assetId', 'category', 'isReplacement'])
    .select(['name as assetName', 'code as assetCode'])
    .select(nameOf('members', companyId, 'taskWork.memberId').as('memberName'))
    .where('taskWork.companyId', '=', companyId)
    .where('assets.companyId', '=', companyId)
    .where('taskId', '=', anyOf(taskIds))
    .orderBy('at')
    .orderBy('taskWork.id')
    .execute();
  return groupByTask(rows);
}

async function readLastFailures(
  { db, companyId }: CompanyScope,
  taskIds: string[],
): Promise<Map<string, TaskFailure>> {
  const rows = await db
    .selectFrom('taskFailures')
    .innerJoin('tasks', 'tasks.id', 'taskFailures.taskId')
    .distinctOn('taskId')
    .select(['taskId', 'failedAt', 'reason'])
    .select(nameOf('members', companyId, 'taskFailures.memberId').as('memberName'))
    .where('taskFailures.companyId', '=', companyId)
    .where('tasks.companyId', '=', companyId)
    .where('taskId', '=', anyOf(taskIds))
    .where((eb) => eb('reopenedAt', 'is', null).or('failedAt', '>', eb.ref('reopenedAt')))
    .orderBy('taskId')
    .orderBy('failedAt', 'desc')
    .orderBy('taskFailures.id')
    .execute();
  return new Map(rows.map(({ taskId, ...failure }) => [taskId, failure]));
}

function groupByTask<Row extends { taskId: string }>(
  rows: Row[],
): Map<string, Omit<Row, 'taskId'>[]> {
  const byTask = new Map<string, Omit<Row, 'taskId'>[]>();
  for (const { taskId, ...row } of rows) {
    const group = byTask.get(taskId) ?? [];
    group.push(row);
    byTask.set(taskId, group);
  }
  return byTask;
}
