import type { Task, TaskMachine } from '../src/schemas/task.ts';
import { addMinutes } from '../src/time.ts';

export function minute(count: number): string {
  return addMinutes('2026-03-02T12:00:00.000Z', count);
}

/** A pickup of any one machine at the café, made at minute 0. */
export function taskOf(fields: Partial<Task> = {}): Task {
  return {
    id: 'task',
    version: 1,
    kind: 'pickUp',
    locationId: 'cafe',
    assetIds: [],
    machines: [],
    category: null,
    count: 1,
    assigneeId: null,
    assigneeName: null,
    dueOn: null,
    note: null,
    createdAt: minute(0),
    createdByName: null,
    state: 'open',
    closedAt: null,
    closedByHand: false,
    failure: null,
    work: [],
    doneCount: 0,
    wantedCount: 1,
    ...fields,
  };
}

export function naming(
  ...given: (string | (Partial<TaskMachine> & { id: string }))[]
): Partial<Task> {
  const usual = { name: 'Brewer', code: '', category: 'Brewer', locationId: 'cafe' };
  const machines = given.map((machine) => ({
    ...usual,
    deletedAt: null,
    ...(typeof machine === 'string' ? { id: machine } : machine),
  }));
  return { machines, assetIds: machines.map(({ id }) => id), count: null };
}
