import { randomUUID } from 'node:crypto';
import type { ScanResult } from '@tracking/domain/schemas/scan';
import type {
  ListedTask,
  NewTaskFailure,
  TaskInput,
  TaskState,
} from '@tracking/domain/schemas/task';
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

export function readTask(person: Person, task: { id: string }): Promise<ListedTask> {
  return person.get(`/tasks/${task.id}`);
}

export async function stateOf(person: Person, task: { id: string }): Promise<TaskState> {
  const { state } = await readTask(person, task);
  return state;
}

export async function sendFailures(person: Person, failures: unknown[]): Promise<ScanResult[]> {
  const reply = await person.call<{ results: ScanResult[] }>('POST', '/task-failures', failures);
  return reply.results;
}
