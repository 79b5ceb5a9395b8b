import { expect, test } from 'vitest';
import { readColumn } from '../../testing/columns.ts';
import { UNANSWERED } from './column.ts';
import { FIELDS_OF } from './fields.ts';

test.each([
  ['code', '1E500', '1E500'],
  ['name', 'Unknown', 'Unknown'],
  ['deleteReason', 'Written off', 'other'],
  ['lat', '40.712', 40.712],
  ['lng', '−74,006°', -74.006],
  ['useTaxRate', '8,875 %', 8.875],
  ['useTaxRate', '0.25', 0.25],
  ['usefulLifeYears', '5 years', 5],
  ['working', 'TRUE', true],
  ['working', 'Nein', false],
  ['working', 'Out of order', false],
  ['useTaxPaid', 'Paid', true],
  ['isVehicle', '0', false],
] as const)('the %s "%s" is %s', (field, text, value) => {
  expect(readColumn(field, [text])).toEqual({ values: [value], questions: [] });
});

test.each([
  ['code', '8.93144E+18', 'lost digits'],
  ['serial', '8,93144E+18', 'lost digits'],
  ['customerNumber', '1E+12', 'lost digits'],
  ['code', '2-Jan', 'into a date'],
  ['code', '42', 'at least 3 characters'],
  ['accountName', '#N/A', 'shows an error'],
  ['lat', '91', '-90 to 90'],
  ['lng', '74.006 W', 'as a number'],
  ['usefulLifeYears', '2.5', 'whole number'],
  ['working', 'maybe', 'yes or no'],
] as const)('the %s "%s" is flagged', (field, text, reason) => {
  expect(readColumn(field, [text]).values).toEqual([{ problem: expect.stringContaining(reason) }]);
});

test('a life under a header that says months is not taken as years', () => {
  expect(readColumn('usefulLifeYears', ['36'], { header: 'Life (months)' }).values).toEqual([3]);
});

test.each([
  [undefined, UNANSWERED],
  ['fraction', 7],
  ['percent', 0.07],
])('a tax rate of 0.07 with no percent sign follows the answer %s', (answer, rate) => {
  expect(readColumn('useTaxRate', ['0.07'], { header: 'Tax rate', answer }).values).toEqual([rate]);
});

test.each([
  [undefined, UNANSWERED],
  ['no', false],
  ['nothing', null],
])('an empty cell in a column of ticks follows the answer %s', (answer, value) => {
  expect(readColumn('working', ['x', ''], { answer }).values).toEqual([true, value]);
});

test.each([
  [undefined, UNANSWERED],
  ['yes', true],
  ['no', false],
])("a company's own word in a status column follows the answer %s", (answer, value) => {
  const { values } = readColumn('working', ['Broken', 'In the shop'], { header: 'Status', answer });

  expect(values).toEqual([false, value]);
});

test('a status that says the machine is gone is flagged, and not asked about', () => {
  expect(readColumn('working', ['Sold'], { header: 'Status' })).toEqual({
    values: [{ problem: expect.stringContaining('disposal date') }],
    questions: [],
  });
});

test('an x beside ticks is not taken as a yes', () => {
  expect(readColumn('working', ['✓', 'X']).values).toEqual([true, { problem: 'Give yes or no.' }]);
});

test.each(FIELDS_OF.assets)('NULL, N/A and a dash give no %s', (field) => {
  expect(readColumn(field, ['NULL', 'n/a', '-'])).toEqual({
    values: [null, null, null],
    questions: [],
  });
});

test('a serial of "unknown" or "none" is no serial', () => {
  expect(readColumn('serial', ['Unknown', 'none']).values).toEqual([null, null]);
});

test.each(['ask Bob', 'ASK BOB', '500 all in', '500 Bob'])(
  'the cost "%s" is flagged, and raises no question about its currency',
  (text) => {
    expect(readColumn('costCents', ['$12', text])).toEqual({
      values: [12_00, { problem: expect.stringContaining('plain digits') }],
      questions: [],
    });
  },
);
