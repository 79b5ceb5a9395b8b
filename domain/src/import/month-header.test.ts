import { expect, test } from 'vitest';
import { monthOfHeader } from './month-header.ts';

test.each([
  ...['Oct 2026', 'October 2026', 'Oct. 2026', 'OCT2026', 'Oktober 2026', '2026 Oct'],
  ...[
    'Oct 26',
    'Oct-26',
    "Oct '26",
    '26-Oct',
    '2026-10',
    '2026/10',
    '2026 10',
    '202610',
    '2026M10',
  ],
  ...['10/2026', '10.2026', '10/26', 'Sales Oct 2026', 'Oct 2026 (USD)', 'Oct 1-31, 2026'],
  ...['2026-10-01', '10/1/2026', '01/10/2026', '10/31/26', '31 Oct 2026'],
])('%s heads October 2026', (header) => {
  expect(monthOfHeader(header)).toEqual({ from: '2026-10-01', to: '2026-10-31' });
});

test.each(['Oct', 'October', '1-Oct', '2027-10-26'])(
  '%s heads October of no sure year',
  (header) => {
    expect(monthOfHeader(header)).toBe(10);
  },
);

test.each(['Oct 1-15, 2026', 'Oct 1 - 15, 26', '1-15 Oct, 2026'])('%s heads a part', (header) => {
  expect(monthOfHeader(header)).toEqual({ from: '2026-10-01', to: '2026-10-15' });
});

test.each(['', 'Total', '2026', 'Oct - Dec 26', 'Oct 2025 (PY)', '10.26', '13/2026', 'Marketing'])(
  '"%s" heads no month',
  (header) => {
    expect(monthOfHeader(header)).toBeNull();
  },
);
