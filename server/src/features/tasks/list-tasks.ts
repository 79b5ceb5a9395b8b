import type { Company } from '@tracking/domain/schemas/company';
import { calendarDate, id, instant } from '@tracking/domain/schemas/fields';
import type { Page } from '@tracking/domain/schemas/page';
import type { ListedTask, TaskFilter, TaskQuery } from '@tracking/domain/schemas/task';
import { isLate, mayDoTask } from '@tracking/domain/tasks';
import { dateIn, type CalendarDate, type Instant } from '@tracking/domain/time';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import { anyOf } from '../../db/conditions.ts';
import type { Database } from '../../db/database.ts';
import { nameOf } from '../../db/names.ts';
import type { DB } from '../../db/tables.ts';
import { errors } from '../../errors.ts';
import { decodeCursor, toPage } from '../../http/cursor.ts';
import { routeDriverAt } from '../locations/route-drivers.ts';
import { selectMembers } from '../members/read-members.ts';
import { readTasks } from '../task-progress/read-tasks.ts';

interface TaskContext {
  db: Database;
  company: Company;
  now: Instant;
}

const positionSchema = z.object({ dueOn: calendarDate, createdAt: instant, id });

/** A task with no date comes after all that have one. */
const DUE_ON = sql<CalendarDate>`coalesce(due_on, '9999-12-31')`;

/** Unfinished tasks come by their date. Any other list has the newest first. */
export async function listTasks(
  context: TaskContext,
  { cursor, limit, ...filter }: TaskQuery,
): Promise<Page<ListedTask>> {
  const last = cursor ? decodeCursor(cursor, positionSchema) : undefined;
  let tasks = matchingTasks(context, filter).select([DUE_ON.as('dueOn'), 'createdAt', 'id']);

  if (isOnlyUnfinished(filter)) {
    const order = sql`${DUE_ON}, created_at, id`;
    tasks = tasks.orderBy(order);
    if (last) {
      tasks = tasks.where(
        sql<boolean>`(${order}) > (${last.dueOn}, ${last.createdAt}, ${last.id})`,
      );
    }
  } else {
    tasks = tasks.orderBy('createdAt', 'desc').orderBy('id', 'desc');
    if (last) tasks = tasks.where(sql<boolean>`(created_at, id) < (${last.createdAt}, ${last.id})`);
  }

  const rows = await tasks.limit(limit + 1).execute();
  const page = toPage(rows, limit, (position) => position);
  const ids = page.items.map((task) => task.id);
  return { ...page, items: await readListedTasks(context, ids) };
}

function isOnlyUnfinished({ state, late }: TaskFilter): boolean {
  return late === true || state === 'open' || state === 'failed' || state === 'unfinished';
}

export function matchingTasks(
  { db, company, now }: TaskContext,
  { state, late, kind, personId, accountId, locationId, assetId }: TaskFilter,
): SelectQueryBuilder<DB, 'tasks', object> {
  const ofCompany = sql`company_id = ${company.id}`;
  let tasks = db.selectFrom('tasks').where('companyId', '=', company.id);

  // The index is on the time of closing.
  if (isOnlyUnfinished({ state, late })) tasks = tasks.where('closedAt', 'is', null);
  if (state && state !== 'unfinished') tasks = tasks.where('state', '=', state);
  if (late !== undefined) {
    const today = dateIn(company.timeZone, now);
    tasks = tasks.where(isLateSql(today), '=', late);
  }
  if (kind) tasks = tasks.where('kind', '=', kind);
  if (personId) tasks = tasks.where(personIdSql(company.id), '=', personId);
  if (locationId) tasks = tasks.where('locationId', '=', locationId);
  if (accountId) {
    tasks = tasks.where(sql<boolean>`location_id in (
      select id from locations where ${ofCompany} and account_id = ${accountId}
    )`);
  }
  if (assetId) {
    tasks = tasks.where(sql<boolean>`id in (
      select task_id from task_assets where ${ofCompany} and asset_id = ${assetId}
      union all
      select task_id from task_work where ${ofCompany} and asset_id = ${assetId}
    )`);
  }
  return tasks;
}

/** The domain's `isLate`. */
export function isLateSql(today: CalendarDate): RawBuilder<boolean> {
  return sql`(state = 'open' and ${DUE_ON} < ${today})`;
}

/** Today's driver of a route may not have driven it when a task was closed. */
function personIdSql(companyId: string): RawBuilder<string | null> {
  const driverId = routeDriverAt(companyId, 'tasks.locationId');
  return sql`coalesce(assignee_id, case when closed_at is null then ${driverId} end)`;
}

export async function getListedTask(context: TaskContext, taskId: string): Promise<ListedTask> {
  const [task] = await readListedTasks(context, [taskId]);
  if (task === undefined) throw errors.notFound('task');
  return task;
}

/** In the order of the ids. */
export async function readListedTasks(
  { db, company, now }: TaskContext,
  ids: string[],
): Promise<ListedTask[]> {
  const tasks = await readTasks({ db, companyId: company.id }, ids);
  if (tasks.length === 0) return [];

  const rows = await db
    .selectFrom('tasks')
    .innerJoin('locations', 'locations.id', 'tasks.locationId')
    .select(['tasks.id', 'locations.name as locationName', 'accountId'])
    .select([
      nameOf('accounts', company.id, 'locations.accountId').as('accountName'),
      nameOf('members', company.id, 'tasks.closedBy').as('closedByName'),
      personIdSql(company.id).as('personId'),
    ])
    .where('tasks.companyId', '=', company.id)
    .where('locations.companyId', '=', company.id)
    .where('tasks.id', '=', anyOf(ids))
    .execute();
  const people = await selectMembers(db, company.id)
    .where('id', '=', anyOf(rows.flatMap(({ personId }) => personId ?? [])))
    .execute();

  const rowsById = new Map(rows.map((row) => [row.id, row]));
  const today = dateIn(company.timeZone, now);
  return tasks.flatMap((task) => {
    const row = rowsById.get(task.id);
    if (row === undefined) return [];
    const person = people.find((member) => member.id === row.personId);
    return {
      ...task,
      ...row,
      personName: person?.name ?? null,
      personMayDoIt: person === undefined || mayDoTask(person, task.kind),
      isLate: isLate(task, today),
    };
  });
}
