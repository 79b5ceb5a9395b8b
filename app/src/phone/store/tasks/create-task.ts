import { taskSchema, type Task, type TaskInput } from '@tracking/domain/schemas/task';
import type { AxiosInstance } from 'axios';
import { failureOf } from '../../../common/api-failure.ts';
import { createId } from '../../../common/record-saver.ts';
import { addTaskStatement } from '../cache/task-statements.ts';
import type { Session } from '../session.ts';

/** `earlier` is a task from a try whose reply was lost, and which asked for something else. */
type CreateResult = { outcome: 'saved' | 'earlier'; task: Task };

/**
 * Gives a function that creates one task, and may be called again after any failure. Every try
 * sends the same id, so a try whose reply was lost makes no second task.
 */
export function taskCreator(api: AxiosInstance): (task: TaskInput) => Promise<CreateResult> {
  let id = createId();
  const tries = new Set<string>();

  return async (fields) => {
    try {
      const { data } = await api.post<unknown>('/tasks', { ...fields, id });
      return { outcome: 'saved', task: taskSchema.parse(data) };
    } catch (error) {
      const failure = failureOf(error);
      if (failure.code === 'unreachable') tries.add(JSON.stringify(fields));
      const wasCreatedEarlier = failure.fields?.id !== undefined;
      if (!wasCreatedEarlier) throw error;
    }

    const task = taskSchema.parse((await api.get<unknown>(`/tasks/${id}`)).data);
    const isSame = [...tries].every((tried) => tried === JSON.stringify(fields));
    if (isSame) return { outcome: 'saved', task };

    id = createId();
    tries.clear();
    return { outcome: 'earlier', task };
  };
}

/** Puts a new task in the phone's list, so that it shows even if no download follows. */
export async function cacheTask(session: Session, task: Task): Promise<void> {
  // After a sign-out the cache is empty, or someone else's.
  if (session.isClosed) return;
  try {
    await session.device.cacheDb.write([addTaskStatement(task)]);
    await session.showChanges();
  } catch {
    // The server has the task, so the save must not look failed. The next download brings it.
  }
}
