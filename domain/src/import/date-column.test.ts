import { expect, test } from 'vitest';
import { readColumn } from '../../testing/columns.ts';
import { UNANSWERED } from './column.ts';

test.each([
  '2024-03-28',
  '2024/3/28',
  '20240328',
  '28.03.2024',
  '28/03/24',
  '3/28/24',
  '28-Mar-24',
  'Thursday, March 28th, 2024',
  '28. März 2024',
  '28 de marzo de 2024',
  '2024年3月28日',
  '２０２４／３／２８',
  '3/28/2024 11:30 PM',
  '2024-03-28T23:30:00-10:00',
])('%s is 28 March 2024', (text) => {
  expect(readColumn('purchaseDate', [text])).toEqual({ values: ['2024-03-28'], questions: [] });
});

test('one date with a single meaning settles the rest of its column', () => {
  expect(readColumn('purchaseDate', ['03/04/2024', '26/04/2024'])).toEqual({
    values: ['2024-04-03', '2024-04-26'],
    questions: [],
  });
});

test('a column in which every date could be either gives no date, and asks', () => {
  const { values, questions } = readColumn('purchaseDate', ['03/04/2024']);

  expect(values).toEqual([UNANSWERED]);
  expect(questions[0]?.options).toEqual([
    { value: 'day-first', label: 'Day first: 3 April 2024' },
    { value: 'month-first', label: 'Month first: 4 March 2024' },
  ]);
});

test('dates that are the same either way raise no question', () => {
  expect(readColumn('purchaseDate', ['01/01/2025'])).toEqual({
    values: ['2025-01-01'],
    questions: [],
  });
});

test('a column written both ways is not read cell by cell', () => {
  const { values } = readColumn('purchaseDate', ['26/04/2024', '04/26/2024']);

  expect(values).toEqual([UNANSWERED, UNANSWERED]);
});

test('a two-digit year far ahead is in the last century', () => {
  expect(readColumn('purchaseDate', ['12/31/98']).values).toEqual(['1998-12-31']);
});

test.each(['2024-02-30', '2023-02-29', '13/13/2024', 'March 2024', '2024', '45000', 'soon'])(
  'no date is invented for %s',
  (text) => {
    expect(readColumn('purchaseDate', [text])).toEqual({
      values: [{ problem: expect.any(String) }],
      questions: [],
    });
  },
);
