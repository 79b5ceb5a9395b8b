import { expect, test } from 'vitest';
import { periodOfTitles } from './report-period.ts';

test.each([
  ['December 2026', '2026-12-01', '2026-12-31'],
  ['Sales by Customer – Dec 2026', '2026-12-01', '2026-12-31'],
  ['For the month ended 31 December 2026', '2026-12-01', '2026-12-31'],
  ['December 1-15, 2026', '2026-12-01', '2026-12-15'],
  ['October - December, 2026', '2026-10-01', '2026-12-31'],
  ['November 2025 through January 2026', '2025-11-01', '2026-01-31'],
  ['Nov - Jan 26', '2025-11-01', '2026-01-31'],
  ['January 1-December 20, 2026', '2026-01-01', '2026-12-20'],
  ['For the period 1 October 2026 to 31 December 2026', '2026-10-01', '2026-12-31'],
  ['For the Period From Oct 1, 2026 to Oct 31, 2026', '2026-10-01', '2026-10-31'],
  ['12/01/2026 - 12/12/2026', '2026-12-01', '2026-12-12'],
  ['2026-10-01 to 2026-11-30', '2026-10-01', '2026-11-30'],
])('"%s" covers %s to %s', (title, from, to) => {
  expect(periodOfTitles(['Larkspur Coffee', title])).toEqual({ from, to });
});

test.each([
  'All Dates',
  'Q4 2026',
  '2026',
  'Sales 2026',
  'For the 3 months ended 31 December 2026',
])('"%s" covers several months', (title) => {
  expect(periodOfTitles([title])).toBe('several');
});

test.each(['Sales by Customer', 'Printed 8 January 2027', '01/08/27'])(
  '"%s" gives no period',
  (title) => {
    expect(periodOfTitles([title])).toBeNull();
  },
);
