import type { Ask } from '@tracking/domain/import/column';
import { expect, test } from 'vitest';
import { decideMonths } from './decide-months.ts';

/** In January 2027, for a file with this many customers in each month. Nothing is answered. */
function decide(customerCounts: Record<string, number>) {
  const figuresOf = (count: number) =>
    new Map(Array.from({ length: count }, (_, index) => [`account ${index}`, 100]));
  const months = Object.entries(customerCounts);
  const asked: (string | undefined)[] = [];
  const ask: Ask = (_topic, { title }) => {
    asked.push(title);
    return null;
  };

  const facts = {
    figures: new Map(months.map(([month, count]) => [month, figuresOf(count)])),
    namedIds: new Set<string>(),
    stored: new Map(),
    currentMonth: '2027-01',
    whyPartial: () => null,
    isFileOfRejectedRows: false,
    isFileRead: true,
  };
  return { actions: Object.fromEntries(decideMonths(facts, ask)), asked };
}

test('a month that is not over is asked about', () => {
  expect(decide({ '2026-12': 10, '2027-01': 10 }).asked).toEqual(['Jan 2027']);
});

test('months to come, and this one while it has no sales, are left out unasked', () => {
  expect(decide({ '2027-01': 0, '2027-02': 10 })).toEqual({
    actions: { '2027-01': 'leaveOut', '2027-02': 'leaveOut' },
    asked: [],
  });
});

test('a month with under half the customers of the one beside it is asked about', () => {
  expect(decide({ '2026-10': 5, '2026-11': 10, '2026-12': 4 }).asked).toEqual(['Dec 2026']);
});

test('empty months in a row share one question', () => {
  expect(decide({ '2026-10': 0, '2026-11': 0, '2026-12': 1 }).asked).toEqual([
    'Oct 2026 to Nov 2026',
  ]);
});
