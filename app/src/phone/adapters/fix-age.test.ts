import { DAY_MS, MINUTE_MS } from '@tracking/domain/time';
import { createFixAgeEstimator } from './fix-age.ts';

const START_MS = Date.UTC(2026, 2, 1);

/** Each fix is given as when it was really taken and when it really arrived. */
function agesOf(fixes: [takenMs: number, arrivedMs: number][], clockAheadMs = 0) {
  const ageOf = createFixAgeEstimator();
  return fixes.map(([takenMs, arrivedMs]) =>
    ageOf({ stampedMs: START_MS + takenMs, arrivedMs: START_MS + arrivedMs + clockAheadMs }),
  );
}

test('with a correct clock, the first live fix counts', () => {
  expect(agesOf([[0, 200]])).toEqual([200]);
});

test.each([
  ['31 seconds fast', 31_000],
  ['31 seconds slow', -31_000],
  ['ten years slow', -3650 * DAY_MS],
])('with a clock %s, fixes count from the second on', (_name, clockAheadMs) => {
  const ages = agesOf(
    [
      [0, 100],
      [1000, 1300],
    ],
    clockAheadMs,
  );

  expect(ages).toEqual([null, 0]);
});

test.each([0, 31_000, -DAY_MS])(
  'an old cached first fix does not count, with the clock %d ms ahead',
  (clockAheadMs) => {
    const ages = agesOf(
      [
        [-10 * MINUTE_MS, 0],
        [1000, 1000],
        [2000, 2000],
      ],
      clockAheadMs,
    );

    expect([ages[0], ages[2]]).toEqual([null, 0]);
  },
);

test('a cached fix does not become live by being delivered again', () => {
  expect(
    agesOf([
      [-MINUTE_MS, 0],
      [-MINUTE_MS, 1000],
    ]),
  ).toEqual([null, null]);
});

test('a burst of cached fixes is not taken for live ones', () => {
  expect(
    agesOf([
      [-MINUTE_MS, 0],
      [-MINUTE_MS + 1000, 5],
    ]),
  ).toEqual([null, null]);
});

test('once the clocks have been compared, a cached fix gets its true age', () => {
  const ages = agesOf(
    [
      [0, 0],
      [1000, 1000],
      [35_000, 60_000],
    ],
    -DAY_MS,
  );

  expect(ages.at(-1)).toBe(25_000);
});

test('after the clock is put back, fixes count again from the second on', () => {
  const ages = agesOf([
    [0, 0],
    [1000, 1000 - DAY_MS],
    [2000, 2000 - DAY_MS],
  ]);

  expect(ages).toEqual([0, null, 0]);
});
