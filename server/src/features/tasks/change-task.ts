import type { Task, TaskEdit, TaskPlanChanges } from '@tracking/domain/schemas/task';
import type { Updateable } from 'kysely';
import { logChanges } from '../../db/change-log.ts';
import { changesOf } from '../../db/edits.ts';
import type { ChangeAction, Tasks } from '../../db/tables.ts';
import { nextVersion, type Write } from '../../db/write.ts';
import { errors } from '../../errors.ts';
import { updateTasks } from '../task-progress/follow-records.ts';
import { readTasks } from '../task-progress/read-tasks.ts';
import { recountTasksAt } from '../task-progress/recount-tasks.ts';
import { requireActive } from '../tracking/active.ts';
import { checkAssignee } from './assignees.ts';
import { taskChange } from './log-tasks.ts';

export async function editTask(write: Write, id: string, edit: TaskEdit): Promise<void> {
  const task = await getTask(write, id);
  const changes = changesOf(task, edit);
  if (Object.keys(changes).length === 0) return;
  requireUnfinished(task);
  await checkAssignee(write, changes.assigneeId);
  await saveChanges(write, 'changedTask', task, changes);
}

/** Repeating it changes nothing. */
export async function closeTask(
  write: Write,
  id: string,
  state: 'done' | 'cancelled',
): Promise<void> {
  const task = await getTask(write, id);
  if (task.state === state) return;
  requireUnfinished(task);

  const closing = { state, closedAt: write.now, closedByHand: true, closedBy: write.memberId };
  await saveChanges(write, state === 'done' ? 'closedTask' : 'cancelledTask', task, closing);
  // The work that counted for a cancelled task may fit another.
  await recountTasksAt(write, [task.locationId], task.createdAt);
}

/** Asks again for a task that failed, or that was closed by hand. It keeps its age and its work. */
export async function reopenTask(write: Write, id: string, plan: TaskPlanChanges): Promise<void> {
  const task = await getTask(write, id);
  if (!task.closedByHand && task.state === 'cancelled') {
    throw errors.conflict('state', 'The machines of this task have been deleted.');
  }
  if (!task.closedByHand) requireUnfinished(task);
  await requireActive(write, 'location', task.locationId);
  const { assigneeId = task.assigneeId } = plan;
  await checkAssignee(write, assigneeId);

  const opening = { state: 'open', closedAt: null, closedByHand: false, closedBy: null } as const;
  await saveChanges(write, 'reopenedTask', task, { ...plan, ...opening, reopenedAt: write.now });
  await recountTasksAt(write, [task.locationId], task.createdAt);
}

function requireUnfinished({ state, closedAt }: Task): void {
  if (closedAt !== null) throw errors.conflict('state', `This task is already ${state}.`);
}

async function saveChanges(
  write: Write,
  action: ChangeAction,
  before: Task,
  changes: Updateable<Tasks>,
): Promise<void> {
  await updateTasks(write)
    .set({ ...changes, version: nextVersion })
    .where('id', '=', before.id)
    .execute();
  await logChanges(write, [taskChange(action, await getTask(write, before.id), before)]);
}

async function getTask(write: Write, id: string): Promise<Task> {
  const [task] = await readTasks(write, [id]);
  if (task === undefined) throw errors.notFound('task');
  return task;
}
