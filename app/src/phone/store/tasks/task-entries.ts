import { describeTask } from '@tracking/domain/task-words';
import type { OutboxEntry } from '../outbox-entries.ts';
import { listUnsyncedTaskFailures } from '../outbox/task-failures.ts';
import type { Session } from '../session.ts';
import { listTasksById } from './read-tasks.ts';

export async function readTaskFailureEntries(session: Session): Promise<OutboxEntry[]> {
  const unsynced = await listUnsyncedTaskFailures(session.device.outboxDb, session.owner);
  const taskIds = unsynced.map(({ failure }) => failure.taskId);
  const tasks = await listTasksById(session, taskIds);

  return unsynced.map(({ failure, ...progress }) => {
    const task = tasks.find(({ id }) => id === failure.taskId);
    return {
      ...progress,
      id: failure.clientId,
      noun: 'Task report',
      madeAt: failure.failedAt,
      name: task ? describeTask(task) : 'A task that is not in your list',
      code: null,
    };
  });
}
