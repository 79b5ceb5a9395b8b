import { expect, test } from 'vitest';
import { dateIn, startOfDayIn } from './time.ts';

test.each([
  ['Pacific/Honolulu', '2024-12-31'],
  ['UTC', '2025-01-01'],
  ['Pacific/Auckland', '2025-01-01'],
])('at 05:00 UTC on 1 January 2025, the date in %s is %s', (timeZone, date) => {
  expect(dateIn(timeZone, '2025-01-01T05:00:00.000Z')).toBe(date);
});

test.each([
  ['Pacific/Auckland', '2025-01-01', '2024-12-31T11:00:00.000Z'],
  ['Asia/Kathmandu', '2025-01-01', '2024-12-31T18:15:00.000Z'],
  // The clocks went from midnight straight to one.
  ['America/Santiago', '2025-09-07', '2025-09-07T04:00:00.000Z'],
])('in %s, %s starts at %s', (timeZone, date, start) => {
  expect(startOfDayIn(timeZone, date)).toBe(start);
});
