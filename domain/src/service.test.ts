import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { NEVER_SCANNED } from '../testing/tracking.ts';
import type { Tracking } from './schemas/tracking.ts';
import {
  applyServiceRecord,
  isServiceDue,
  isUnderWarranty,
  serviceDueOn,
  startOfLastTwelveMonths,
} from './service.ts';
import { applyMark } from './tracking.ts';

const ON_LOAN = {
  accountId: 'cafe',
  deletedAt: null,
  lastMaintainedAt: null,
  arrivedAt: null,
  installedOn: null,
  createdAt: '2025-01-01T12:00:00.000Z',
};
const TEN_DAYS = { serviceIntervalDays: 10, serviceIntervalSetAt: '2026-06-01T12:00:00.000Z' };

test.each([
  [
    'its last maintenance, by the day in the time zone',
    { lastMaintainedAt: '2026-03-02T03:00:00.000Z', arrivedAt: '2026-04-01T12:00:00.000Z' },
    '2026-03-11',
  ],
  [
    'it came to where it is',
    { arrivedAt: '2026-04-01T12:00:00.000Z', installedOn: '2026-02-01' },
    '2026-04-11',
  ],
  ['its install date', { installedOn: '2026-02-20' }, '2026-03-02'],
  ['the interval was set', {}, '2026-06-11'],
  ['it was added, if that was later', { createdAt: '2026-07-01T12:00:00.000Z' }, '2026-07-11'],
])('a machine falls due an interval after %s', (_start, facts, dueOn) => {
  expect(serviceDueOn({ ...ON_LOAN, ...facts }, TEN_DAYS, 'America/Chicago')).toBe(dueOn);
});

test('a machine in storage never falls due', () => {
  expect(serviceDueOn({ ...ON_LOAN, accountId: null }, TEN_DAYS, 'UTC')).toBeNull();
});

test('a machine is due from its due date on', () => {
  expect(isServiceDue('2026-06-11', '2026-06-10')).toBe(false);
  expect(isServiceDue('2026-06-11', '2026-06-11')).toBe(true);
});

test.each([
  ['2026-06-11', true],
  ['2026-06-10', false],
  [null, null],
])('on 11 June, a warranty that ends on %s gives %s', (warrantyEndsOn, expected) => {
  expect(isUnderWarranty({ warrantyEndsOn }, '2026-06-11')).toBe(expected);
});

const anyEvent = fc.record({
  id: fc.uuid(),
  kind: fc.constantFrom('scan', 'repair', 'maintenance'),
  at: fc.constantFrom('2026-01-01T00:00:00.000Z', '2026-01-02T00:00:00.000Z'),
  working: fc.boolean(),
});
type Event = typeof anyEvent extends fc.Arbitrary<infer Value> ? Value : never;

function apply(asset: Tracking, { id, kind, at, working }: Event): Tracking {
  if (kind === 'scan') return applyMark(asset, { scanId: id, at, working });
  return applyServiceRecord(asset, { clientId: id, kind, doneAt: at, workingAgain: working });
}

test('marks and service records give the same asset in any order, and twice over', async () => {
  const anyDelivery = fc.uniqueArray(anyEvent, { selector: ({ id }) => id }).chain((events) => {
    const twice = [...events, ...events];
    return fc.tuple(fc.constant(events), fc.shuffledSubarray(twice, { minLength: twice.length }));
  });

  await fc.assert(
    fc.property(anyDelivery, ([events, shuffled]) => {
      expect(shuffled.reduce(apply, NEVER_SCANNED)).toEqual(events.reduce(apply, NEVER_SCANNED));
    }),
    { seed: 1 },
  );
});

test.each([
  ['2027-01-11', '2026-01-12'],
  ['2026-12-31', '2026-01-01'],
  ['2028-02-29', '2027-03-01'],
])('the twelve months that end on %s begin on %s', (today, start) => {
  expect(startOfLastTwelveMonths(today)).toBe(start);
});
