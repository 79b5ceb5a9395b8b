import type { Task } from '@tracking/domain/schemas/task';
import { countWork, MINUTES_TO_TAKE_BACK, workKey } from '@tracking/domain/task-progress';
import { addMinutes, earliest, type Instant } from '@tracking/domain/time';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { anyOf } from '../../db/conditions.ts';
import type { DB } from '../../db/tables.ts';
import type { Write } from '../../db/write.ts';
import { loadWork, type MemberWork } from './load-work.ts';
import { readTasks } from './read-tasks.ts';

/** Call this when these assets' moves changed from `changedAt` on. */
export async function recountTasksOfAssets(
  write: Write,
  assetIds: string[],
  changedAt: Instant,
): Promise<void> {
  if (assetIds.length === 0) return;
  // A move may take back the one that has just closed a task.
  const since = addMinutes(changedAt, -MINUTES_TO_TAKE_BACK);
  await recountTasksAt(write, locationsOfAssets(write, assetIds), since);
}

/** Call this when these assets' service records changed from `since` on. */
export async function recountServiceTasks(
  write: Write,
  assetIds: string[],
  since: Instant,
): Promise<void> {
  const tasks = selectTasksAt(write, locationsOfAssets(write, assetIds), since);
  await recountTasks(write, await tasks.where('kind', '=', 'service').execute());
}

/** Call this when these assets were scanned from `since` on. */
export async function recountSearches(
  write: Write,
  assetIds: string[],
  since: Instant,
): Promise<void> {
  const searches = await write.db
    .selectFrom('taskAssets')
    .innerJoin('tasks', 'tasks.id', 'taskAssets.taskId')
    .select('id')
    .distinct()
    .where('taskAssets.companyId', '=', write.companyId)
    .where('tasks.companyId', '=', write.companyId)
    .where('assetId', '=', anyOf(assetIds))
    .where('kind', '=', 'search')
    .where((eb) => eb('closedAt', 'is', null).or('closedAt', '>=', since))
    .execute();
  await recountTasks(write, searches);
}

/** Where these assets have been, and where a task names or has counted one of them. */
function locationsOfAssets({ companyId }: Write, assetIds: string[]): RawBuilder<string[]> {
  const isOfAssets = sql`company_id = ${companyId} and asset_id = ${anyOf(assetIds)}`;
  return sql`array(
    select location_id from placements where ${isOfAssets}
    union
    select location_id from tasks where company_id = ${companyId} and id = any(array(
      select task_id from task_assets where ${isOfAssets}
      union all
      select task_id from task_work where ${isOfAssets}
    ))
  )`;
}

/** Call this when these assets were deleted or restored, which changes what a task waits for. */
export async function recountTasksNaming(write: Write, assetIds: string[]): Promise<void> {
  const tasks = await write.db
    .selectFrom('taskAssets')
    .innerJoin('tasks', 'tasks.id', 'taskAssets.taskId')
    .select(['id', 'locationId', 'closedAt'])
    .where('taskAssets.companyId', '=', write.companyId)
    .where('tasks.companyId', '=', write.companyId)
    .where('assetId', '=', anyOf(assetIds))
    .where('closedByHand', '=', false)
    // Where the machine's own work is done, its deletion changes nothing.
    .where(
      sql<boolean>`not exists (
        select from task_work as work
        where (work.company_id, work.task_id, work.asset_id)
          = (tasks.company_id, tasks.id, task_assets.asset_id)
      )`,
    )
    .execute();
  if (tasks.length === 0) return;

  const since = earliest(tasks.map(({ closedAt }) => closedAt ?? write.now));
  const locationIds = tasks.map(({ locationId }) => locationId);
  await recountTasksAt(write, locationIds, since);
}

/** Works out afresh the tasks at these locations, but for those that were closed before `since`. */
export async function recountTasksAt(
  write: Write,
  locationIds: string[] | RawBuilder<string[]>,
  since: Instant,
): Promise<void> {
  await recountTasks(write, await selectTasksAt(write, locationIds, since).execute());
}

/** A company that uses no tasks pays only for this query. */
function selectTasksAt(
  write: Write,
  locationIds: string[] | RawBuilder<string[]>,
  unfinishedAt: Instant,
): SelectQueryBuilder<DB, 'tasks', { id: string }> {
  return write.db
    .selectFrom('tasks')
    .select('id')
    .where('companyId', '=', write.companyId)
    .where('locationId', '=', sql<string>`any(${locationIds})`)
    .where((eb) => eb('closedAt', 'is', null).or('closedAt', '>=', unfinishedAt));
}

async function recountTasks(write: Write, tasks: { id: string }[]): Promise<void> {
  if (tasks.length === 0) return;
  const ids = tasks.map(({ id }) => id);
  const before = await readTasks(write, [...ids, ...(await findRivals(write, ids))]);
  const work = await loadWork(write, before);
  const summaries = new Set(before.map(summaryOf));
  const changed = countWork(before, work).filter((task) => !summaries.has(summaryOf(task)));
  if (changed.length === 0) return;

  await saveStates(write, changed);
  await saveWork(write, changed, work);
}

/** Other tasks that took the work on a machine that one of these names, and may yet pass it on. */
async function findRivals({ db, companyId }: Write, taskIds: string[]): Promise<string[]> {
  const { rows } = await sql<{ taskId: string }>`
    select distinct work.task_id
    from task_assets as named
      join tasks on tasks.company_id = ${companyId} and tasks.id = named.task_id
      join task_work as work on work.company_id = ${companyId} and work.asset_id = named.asset_id
      join tasks as rival on rival.company_id = ${companyId} and rival.id = work.task_id
    where named.company_id = ${companyId} and named.task_id = ${anyOf(taskIds)}
      and rival.location_id = tasks.location_id and work.at >= tasks.created_at
      and not rival.id = ${anyOf(taskIds)}
  `.execute(db);
  return rows.map(({ taskId }) => taskId);
}

/** All that a recount can change. */
function summaryOf({ id, state, closedAt, doneCount, wantedCount, work }: Task): string {
  const pieces = work.map((piece) => [workKey(piece), piece.at, piece.isReplacement].join());
  return [id, state, closedAt, doneCount, wantedCount, ...pieces.toSorted()].join();
}

async function saveStates(write: Write, tasks: Task[]): Promise<void> {
  await sql`
    update tasks set state = new.state, closed_at = new."closedAt", change_seq = ${write.seq},
      done_count = new."doneCount", wanted_count = new."wantedCount"
    from json_to_recordset(${JSON.stringify(tasks)}) as new (
      id uuid, state task_state, "closedAt" timestamptz, "doneCount" int, "wantedCount" int
    )
    where company_id = ${write.companyId} and tasks.id = new.id
      -- For the index, as in saveTracking.
      and tasks.id = ${anyOf(tasks.map(({ id }) => id))}
  `.execute(write.db);
}

async function saveWork(write: Write, tasks: Task[], allWork: MemberWork[]): Promise<void> {
  await write.db
    .deleteFrom('taskWork')
    .where('companyId', '=', write.companyId)
    .where('taskId', '=', anyOf(tasks.map(({ id }) => id)))
    .execute();

  const memberIds = new Map(allWork.map(({ id, memberId }) => [id, memberId]));
  const rows = tasks.flatMap(({ id: taskId, work }) =>
    work.map((piece) => ({ ...piece, taskId, memberId: memberIds.get(piece.id) })),
  );
  await sql`
    insert into task_work (company_id, id, action, task_id, at, asset_id, is_replacement, member_id)
    select ${write.companyId}, new.* from json_to_recordset(${JSON.stringify(rows)}) as new (
      id text, action work_action, "taskId" uuid, at timestamptz, "assetId" uuid,
      "isReplacement" boolean, "memberId" uuid
    )
  `.execute(write.db);
}
