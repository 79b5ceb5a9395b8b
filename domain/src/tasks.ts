import { can } from './permissions.ts';
import type { Grants } from './schemas/member.ts';
import type { Task, TaskKind } from './schemas/task.ts';
import type { CalendarDate } from './time.ts';

/** These can ask for a number of machines at a site. A search always names its own. */
export const KINDS_FOR_ANY_MACHINE: TaskKind[] = ['deliver', 'pickUp', 'swap', 'service'];

export const TASK_KINDS: TaskKind[] = [...KINDS_FOR_ANY_MACHINE, 'search'];

/** A task gives nobody a permission. */
export function mayDoTask(member: Grants, kind: TaskKind): boolean {
  if (kind === 'search') return true;
  return can(member, kind === 'service' ? 'serviceAssets' : 'moveAssets');
}

/**
 * A report takes a task off its person's day, so it is only for that person and for those who could
 * have done the work in their place.
 */
export function mayReportFailure(
  member: Grants & { id: string },
  { kind, assigneeId }: Pick<Task, 'kind' | 'assigneeId'>,
  { drivesItsRoute }: { drivesItsRoute: boolean },
): boolean {
  const isOwn = assigneeId === null ? drivesItsRoute : assigneeId === member.id;
  return isOwn || mayDoTask(member, kind);
}

/** A failed task waits for the office, so it is not late as well. */
export function isLate(
  { state, dueOn }: Pick<Task, 'state' | 'dueOn'>,
  today: CalendarDate,
): boolean {
  return state === 'open' && dueOn !== null && dueOn < today;
}
