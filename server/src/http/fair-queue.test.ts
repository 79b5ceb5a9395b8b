import { expect, test } from 'vitest';
import { createFairQueue } from './fair-queue.ts';

const STAYS = new AbortController().signal;

/** A queue for one piece of work at a time, whose first piece runs until `release` is called. */
function busyQueue() {
  const queue = createFairQueue({ total: 1, perCompany: 1 });
  const { promise, resolve: release } = Promise.withResolvers<void>();
  void queue({ companyId: 'busy', signal: STAYS }, () => promise);

  const started: string[] = [];
  function add(companyId: string, signal = STAYS) {
    return queue({ companyId, signal }, () => Promise.resolve(started.push(companyId)));
  }
  return { add, release, started };
}

test("a company does not wait for the rest of another's line", async () => {
  const { add, release, started } = busyQueue();
  const all = Promise.all([add('busy'), add('busy'), add('other')]);

  release();
  await all;

  expect(started).toEqual(['other', 'busy', 'busy']);
});

test.each(['busy', 'other'])(
  'waiting work of the %s company is dropped when it leaves',
  async (company) => {
    const { add, release, started } = busyQueue();
    const leaving = new AbortController();
    const work = add(company, leaving.signal);

    leaving.abort(new Error('Left.'));
    release();

    await expect(work).rejects.toThrow('Left.');
    expect(started).toEqual([]);
  },
);
