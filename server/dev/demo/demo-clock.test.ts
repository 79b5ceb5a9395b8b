import { expect, test } from 'vitest';
import { createDemoClock } from './demo-clock.ts';

test('on a Monday, the last workday is Friday', () => {
  const clock = createDemoClock('2026-03-09T18:00:00.000Z');

  clock.startWorkday(1);

  expect(clock.now()).toBe('2026-03-06T15:30:00.000Z');
});

test('days are counted from the date in Seattle, not in UTC', () => {
  const wednesdayEveningInSeattle = '2026-03-05T02:00:00.000Z';
  const clock = createDemoClock(wednesdayEveningInSeattle);

  clock.startWorkday(1);

  expect(clock.now()).toBe('2026-03-03T15:30:00.000Z');
});
