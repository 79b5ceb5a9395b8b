import { expect, test } from 'vitest';
import { minute, naming, taskOf } from '../testing/tasks.ts';
import type { Task, TaskWork } from './schemas/task.ts';
import { countWork, withUnsentWork } from './task-progress.ts';
import { workOfMove, type RecordedWork } from './task-work.ts';

function did(
  action: TaskWork['action'],
  assetId: string,
  at: number,
  fields: Partial<RecordedWork> = {},
): RecordedWork {
  const usual = { locationId: 'cafe', category: 'Brewer', isReplacement: false };
  return { id: `${assetId} at ${at}`, action, assetId, at: minute(at), ...usual, ...fields };
}

function after(fields: Partial<Task>, ...work: TaskWork[]): Task | undefined {
  return countWork([taskOf(fields)], work)[0];
}

function statesOf(tasks: Task[]): string[] {
  return tasks.map(({ state }) => state);
}

const FAILURE = { failedAt: minute(1), reason: 'Closed', memberName: 'Dee' };
const ON_VISIT = { isOnVisit: true };
const GRINDER = { category: 'Grinder' };

test.each([
  ['deliver', 'arrived'],
  ['pickUp', 'left'],
  ['service', 'serviced'],
] as const)('a task to %s is done when a machine has %s, as of that time', (kind, action) => {
  expect(after({ kind }, did(action, 'a', 5))).toMatchObject({
    state: 'done',
    closedAt: minute(5),
  });
});

test.each<[string, Partial<Task>, TaskWork]>([
  ['done before the task was made', {}, did('left', 'a', -1)],
  ['at another location', {}, did('left', 'a', 1, { locationId: 'diner' })],
  ['of another kind', {}, did('arrived', 'a', 1)],
  ['on another category', GRINDER, did('left', 'a', 1)],
  ['on a machine that is not named', naming('b'), did('left', 'a', 1)],
  ['that leaves a machine where it was', { kind: 'deliver' }, did('stayed', 'a', 1)],
])('work %s does not count', (_, task, work) => {
  expect(after(task, work)).toMatchObject({ state: 'open', doneCount: 0 });
});

test('a named machine that the records already have at the site can still be delivered', () => {
  expect(after({ kind: 'deliver', ...naming('a') }, did('stayed', 'a', 1))?.state).toBe('done');
});

test('a named machine may be serviced in the workshop', () => {
  const repair = did('serviced', 'a', 1, { locationId: 'depot' });

  expect(after({ kind: 'service', ...naming('a') }, repair)?.state).toBe('done');
});

test('a search is done when its machine is seen anywhere', () => {
  const sighting = did('seen', 'a', 1, { locationId: 'depot' });

  expect(after({ kind: 'search', ...naming('a') }, sighting)?.state).toBe('done');
});

test('a machine that is found and then taken away stays found', () => {
  const work = [did('seen', 'a', 1), did('left', 'a', 2, ON_VISIT)];

  expect(after({ kind: 'search', ...naming('a') }, ...work)?.state).toBe('done');
});

test('a machine that is moved twice counts as one', () => {
  const task = after({ count: 3 }, did('left', 'a', 1), did('left', 'a', 2));

  expect(task).toMatchObject({ state: 'open', doneCount: 1, wantedCount: 3 });
});

test.each<[string, RecordedWork, string]>([
  ['at once, on a visit', did('arrived', 'a', 5, ON_VISIT), 'open'],
  ['hours later', did('arrived', 'a', 300, ON_VISIT), 'done'],
  ['on no visit', did('arrived', 'a', 5), 'done'],
])('a machine that is put back %s leaves its pickup as it should', (_, putBack, state) => {
  expect(after(naming('a'), did('left', 'a', 1), putBack)?.state).toBe(state);
});

test('a pickup of any one machine is done when two are picked up and the first is put back', () => {
  const work = [did('left', 'a', 1), did('left', 'b', 2), did('arrived', 'a', 3, ON_VISIT)];

  expect(after({}, ...work)).toMatchObject({ state: 'done', work: [{ assetId: 'b' }] });
});

test('a delivery that is taken away again on the visit is still to do', () => {
  const work = [did('arrived', 'a', 1), did('left', 'a', 5, ON_VISIT)];

  expect(after({ kind: 'deliver' }, ...work)?.state).toBe('open');
});

test('a pickup that was asked for does not take back the delivery before it', () => {
  const delivery = taskOf({ id: 'delivery', kind: 'deliver' });
  const work = [did('arrived', 'a', 1), did('left', 'a', 5, ON_VISIT)];

  expect(statesOf(countWork([delivery, taskOf()], work))).toEqual(['done', 'done']);
});

test('work counts only for the oldest task that it fits', () => {
  const newer = taskOf({ id: 'newer', createdAt: minute(1) });

  expect(statesOf(countWork([newer, taskOf()], [did('left', 'a', 2)]))).toEqual(['open', 'done']);
});

test('a task for any machine passes on one that a newer task names, once it has another', () => {
  const named = taskOf({ id: 'newer', createdAt: minute(1), ...naming('a') });

  const tasks = countWork([taskOf(), named], [did('left', 'a', 2), did('left', 'b', 3)]);

  expect(tasks).toMatchObject([
    { state: 'done', work: [{ assetId: 'b' }] },
    { state: 'done', work: [{ assetId: 'a' }] },
  ]);
});

test('a swap passes on a replacement that a newer delivery names, once it has another', () => {
  const swap = taskOf({ kind: 'swap', ...naming('old') });
  const delivery = taskOf({ id: 'newer', kind: 'deliver', createdAt: minute(1), ...naming('a') });
  const work = [did('arrived', 'a', 2), did('left', 'old', 3), did('arrived', 'b', 4)];

  expect(statesOf(countWork([swap, delivery], work))).toEqual(['done', 'done']);
});

test('a move from one customer to the next does a pickup and a delivery', () => {
  const delivery = taskOf({ id: 'delivery', kind: 'deliver', locationId: 'diner' });
  const { action, locationId, ...move } = did('left', 'a', 1);
  const places = { fromLocationId: 'cafe', toLocationId: 'diner', visitedLocationId: null };
  const work = workOfMove({ ...move, ...places });

  expect(statesOf(countWork([taskOf(), delivery], work))).toEqual(['done', 'done']);
});

test.each<[string, TaskWork, string]>([
  ['another of its category', did('arrived', 'b', 2), 'done'],
  ['one of another category', did('arrived', 'b', 2, GRINDER), 'open'],
  ['whatever a swap puts in', did('arrived', 'b', 2, { ...GRINDER, isReplacement: true }), 'done'],
  ['the same machine again', did('arrived', 'a', 2), 'open'],
])('after its machine has left, %s leaves a swap as it should', (_, arrival, state) => {
  expect(after({ kind: 'swap', ...naming('a') }, did('left', 'a', 1), arrival)?.state).toBe(state);
});

test('a named machine that is deleted is no longer waited for', () => {
  const task = after(naming('a', { id: 'sold', deletedAt: minute(2) }), did('left', 'a', 1));

  expect(task).toMatchObject({ state: 'done', wantedCount: 1 });
});

test('a task whose machines are all deleted is cancelled', () => {
  const task = after(naming({ id: 'sold', deletedAt: minute(2) }));

  expect(task).toMatchObject({ state: 'cancelled', closedAt: minute(2) });
});

test('a failed task stays failed until the work is finished', () => {
  const task = { count: 2, failure: FAILURE };

  expect(after(task, did('left', 'a', 2))?.state).toBe('failed');
  expect(after(task, did('left', 'a', 2), did('left', 'b', 3))?.state).toBe('done');
});

test.each([
  ['cancelled', 'done'],
  ['done', 'open'],
] as const)('beside an older task that is %s by hand later, work leaves a task %s', (by, state) => {
  const closed = taskOf({ state: by, closedByHand: true, closedAt: minute(3) });
  const newer = taskOf({ id: 'newer', createdAt: minute(1) });

  expect(statesOf(countWork([closed, newer], [did('left', 'a', 2)]))).toEqual([by, state]);
});

test('unsent work adds to what the server has counted, and repeats none of it', () => {
  const sent = did('left', 'a', 1);
  const tasks = countWork([taskOf({ count: 3 })], [sent]);

  expect(withUnsentWork(tasks, [sent, did('left', 'b', 2)], [])[0]?.doneCount).toBe(2);
});

test('an unsent report makes its task failed', () => {
  const [task] = withUnsentWork([taskOf()], [], [{ ...FAILURE, taskId: 'task' }]);

  expect(task).toMatchObject({ state: 'failed', failure: FAILURE });
});
