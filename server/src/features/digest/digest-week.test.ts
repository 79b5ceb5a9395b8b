import { expect, test } from 'vitest';
import { digestWeekAt } from './digest-week.ts';

test.each([
  ['UTC', '2027-01-11T06:59:59.000Z', '2027-01-04'],
  ['UTC', '2027-01-11T07:00:00.000Z', '2027-01-11'],
  ['UTC', '2027-01-17T23:59:00.000Z', '2027-01-11'],
  ['Pacific/Auckland', '2027-01-10T18:00:00.000Z', '2027-01-11'],
  ['America/Los_Angeles', '2027-01-11T14:59:00.000Z', '2027-01-04'],
  // The day after the clocks go forward.
  ['America/Los_Angeles', '2027-03-15T14:00:00.000Z', '2027-03-15'],
])('in %s, %s is in the week of %s', (timeZone, now, monday) => {
  expect(digestWeekAt(timeZone, now).monday).toBe(monday);
});
