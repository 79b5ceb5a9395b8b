import type { Task } from '@tracking/domain/schemas/task';
import { dateIn, startOfDayIn, type Instant } from '@tracking/domain/time';
import { listOf, sql, type Statement } from '../../device/sql.ts';
import type { Session } from '../session.ts';

export async function listTasksById(session: Session, ids: string[]): Promise<Task[]> {
  return selectTasks(session, sql`id in ${listOf(ids)}`);
}

/** Everyone's tasks at a location: those still to do, then those that were closed today. */
export async function listTasksAt(session: Session, locationId: string): Promise<Task[]> {
  return selectTasks(
    session,
    sql`location_id = ${locationId} and (closed_at is null or closed_at >= ${startOfToday(session)})`,
  );
}

/**
 * The member's tasks, and those on their routes that name nobody. One that was closed, or that
 * could not be done and so waits for the office, stays until the end of that day.
 */
export async function listOwnTasks(session: Session, ownRoutes: string[]): Promise<Task[]> {
  const isOwn = sql`(
    assignee_id = ${session.owner.memberId}
    or (assignee_id is null and (select route from locations where id = location_id) in ${listOf(ownRoutes)})
  )`;
  const endedAt = sql`coalesce(closed_at, failed_at)`;
  return selectTasks(
    session,
    sql`${isOwn} and (state = 'open' or ${endedAt} >= ${startOfToday(session)})`,
  );
}

function startOfToday({ state, device }: Session): Instant {
  const { timeZone } = state.getState().company;
  return startOfDayIn(timeZone, dateIn(timeZone, device.clock.now()));
}

/** Unfinished ones first, and among those the earliest date, then the oldest. */
async function selectTasks({ device }: Session, condition: Statement): Promise<Task[]> {
  const rows = await device.cacheDb.read<{ record: string }>(sql`
    select record from tasks where ${condition}
    order by closed_at is not null, record ->> 'dueOn' nulls last, record ->> 'createdAt', id`);
  return rows.map(({ record }) => JSON.parse(record) as Task);
}
