import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { minute, naming, taskOf } from '../testing/tasks.ts';
import { countWork, withUnsentWork, workKey } from './task-progress.ts';
import { TASK_KINDS } from './tasks.ts';

const anyAssetId = fc.constantFrom('a', 'b', 'c', 'd');
const anyLocationId = fc.constantFrom('cafe', 'diner');

const anyTask = fc
  .tuple(
    fc.record({
      kind: fc.constantFrom(...TASK_KINDS),
      locationId: anyLocationId,
      createdAt: fc.nat(3).map(minute),
    }),
    fc.oneof(
      fc.uniqueArray(anyAssetId, { minLength: 1 }).map((ids) => naming(...ids)),
      fc.record({
        count: fc.integer({ min: 1, max: 2 }),
        category: fc.constantFrom(null, 'Brewer'),
      }),
    ),
  )
  .map(([where, what]) => taskOf({ ...where, ...what }));

const anyWork = fc.record({
  action: fc.constantFrom('arrived', 'left', 'stayed', 'serviced', 'seen'),
  at: fc.nat(6).map(minute),
  locationId: anyLocationId,
  assetId: anyAssetId,
  category: fc.constantFrom(null, 'Brewer', 'Grinder'),
  isReplacement: fc.boolean(),
  isOnVisit: fc.boolean(),
});

function withIds<Item>(items: Item[]): (Item & { id: string })[] {
  return items.map((item, index) => ({ ...item, id: String(index) }));
}

const anyTasks = fc.array(anyTask, { maxLength: 6 }).map(withIds);
const anyDaysWork = fc.array(anyWork, { minLength: 4, maxLength: 20, size: 'max' }).map(withIds);
const RUNS = { seed: 17, numRuns: 300 };

test('work gives the same tasks in any order, and however often it arrives', async () => {
  const arrivals = anyDaysWork.chain((work) => {
    const twice = [...work, ...work];
    return fc.tuple(fc.constant(work), fc.shuffledSubarray(twice, { minLength: twice.length }));
  });

  await fc.assert(
    fc.property(anyTasks, arrivals, (tasks, [work, shuffled]) => {
      expect(countWork(tasks, shuffled)).toEqual(countWork(tasks, work));
    }),
    RUNS,
  );
});

test('no work counts twice', async () => {
  await fc.assert(
    fc.property(anyTasks, anyDaysWork, (tasks, work) => {
      const keys = countWork(tasks, work).flatMap((task) => task.work.map(workKey));

      expect(new Set(keys).size).toBe(keys.length);
    }),
    RUNS,
  );
});

test('a phone that lays its later work over the tasks sees what the server will', async () => {
  await fc.assert(
    fc.property(anyTasks, anyDaysWork, (tasks, given) => {
      // Only the server knows what spare work can stand in for a move that is taken back.
      const work = given.map((piece) => ({ ...piece, isOnVisit: false }));
      const synced = countWork(
        tasks,
        work.filter(({ at }) => at < minute(3)),
      );
      const unsent = work.filter(({ at }) => at >= minute(3));

      expect(withUnsentWork(synced, unsent, [])).toEqual(countWork(tasks, work));
    }),
    RUNS,
  );
});
