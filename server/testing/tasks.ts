import { randomUUID } from 'node:crypto';
import type { ListedTask, NewTaskFailure, TaskInput } from '@tracking/domain/schemas/task';
import type { Person } from './person.ts';

/** A pickup of any one machine, unless `fields` say otherwise. */
export function addTask(
  person: Person,
  location: { id: string },
  fields: Partial<TaskInput> = {},
): Promise<ListedTask> {
  return person.call('POST', '/tasks', { kind: 'pickUp', locationId: location.id, ...fields });
}

export function failureOf(
  task: { id: string },
  fields: Partial<NewTaskFailure> = {},
): NewTaskFailure {
  return {
    clientId: randomUUID(),
    taskId: task.id,
    failedAt: new Date().toISOString(),
    reason: 'Closed for the day',
    ...fields,
  };
}
