import { expect, test } from 'vitest';
import { dateIn } from './time.ts';

test.each([
  ['Pacific/Honolulu', '2024-12-31'],
  ['UTC', '2025-01-01'],
  ['Pacific/Auckland', '2025-01-01'],
])('at 05:00 UTC on 1 January 2025, the date in %s is %s', (timeZone, date) => {
  expect(dateIn(timeZone, '2025-01-01T05:00:00.000Z')).toBe(date);
});
