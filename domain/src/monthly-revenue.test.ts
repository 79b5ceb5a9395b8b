import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { addMonths } from './month.ts';
import { summariseRevenue, type RevenueRecords } from './monthly-revenue.ts';

const CURRENT_MONTH = '2027-01';

/** Imported months that end with December. Null is a month with no figure for the account. */
function imported(...amounts: (number | null)[]): RevenueRecords {
  const months = amounts.map((cents, index) => ({
    month: addMonths(CURRENT_MONTH, index - amounts.length),
    cents,
  }));
  return {
    figures: months.flatMap(({ month, cents }) =>
      cents === null ? [] : { month, cents, isTyped: false },
    ),
    importedMonths: months.map(({ month }) => month),
    currentMonth: CURRENT_MONTH,
  };
}

function withTyped(records: RevenueRecords, month: string, cents: number): RevenueRecords {
  return { ...records, figures: [...records.figures, { month, cents, isTyped: true }] };
}

function repeat(count: number, cents: number | null): (number | null)[] {
  return Array.from({ length: count }, () => cents);
}

test.each([
  ['one month stands for twelve', imported(1000), 12_000, 1],
  ['a credit is taken off', imported(120_000, 110_000, -5000), 900_000, 3],
  ['an imported month with no figure is 0', imported(100_000, null, null), 400_000, 3],
  ['months before a new customer’s first sale are dropped', imported(null, 0, 300, 100), 2400, 2],
  ['only the latest twelve months count', imported(999, ...repeat(12, 10)), 120, 12],
  ['an old customer’s quiet season counts', imported(50, ...repeat(11, 0), 70), 70, 12],
  ['a customer gone for over a year has 0', imported(50, ...repeat(12, null)), 0, 12],
  ['nothing but zeros gives 0', imported(0, 0), 0, 2],
  ['credits alone make it negative', imported(-100), -1200, 1],
  ['half a cent is rounded away from zero', imported(-1, ...repeat(7, 0)), -2, 8],
  ['a month that nobody gave is skipped', withTyped(imported(100), '2026-06', 300), 2400, 2],
  ['the twelve end at the latest month', withTyped(imported(), '2021-03', 100), 1200, 1],
  ['the unfinished month is left out', withTyped(imported(100), CURRENT_MONTH, 7), 1200, 1],
])('in annual revenue, %s', (_, records, annualRevenueCents, monthCount) => {
  expect(summariseRevenue(records)).toMatchObject({ annualRevenueCents, monthCount });
});

test.each([
  ['is in no import', imported(null, null)],
  ['has only the unfinished month', withTyped(imported(null), CURRENT_MONTH, 100)],
  ['has a figure only in a month whose import is not done', { ...imported(1), importedMonths: [] }],
])('an account that %s keeps its typed figure', (_, records) => {
  expect(summariseRevenue(records)).toBeNull();
});

test.each([
  [[100, null, 0], true],
  [[100, 0, -20], true],
  [[100, ...repeat(20, null)], true],
  [[100, 100, 0], false],
  [[100, 0, 1], false],
  [[0, 0, 0], false],
  [[-20, 0, 0], false],
])('with months of %j, having stopped buying is %s', (amounts, hasStoppedBuying) => {
  expect(summariseRevenue(imported(...amounts))).toMatchObject({ hasStoppedBuying });
});

test.each([
  [[900, 10, null, 30], 40],
  [[null, 10, 30], null],
])('with months of %j, the latest three come to %s', (amounts, latestThreeCents) => {
  expect(summariseRevenue(imported(...amounts))).toMatchObject({ latestThreeCents });
});

const anySlot = fc.record({
  isImported: fc.boolean(),
  figure: fc.option(
    fc.record({
      cents: fc.oneof(
        fc.constant(0),
        fc.integer({ min: -9, max: 9 }),
        fc.integer({ min: -1e13, max: 1e13 }),
      ),
      isTyped: fc.boolean(),
    }),
    { freq: 2 },
  ),
});
type Slot = typeof anySlot extends fc.Arbitrary<infer Value> ? Value : never;

/** One slot for each month. The last is the current month. */
function recordsOf(slots: Slot[]): RevenueRecords {
  const dated = slots.map((slot, index) => ({
    ...slot,
    month: addMonths(CURRENT_MONTH, index + 1 - slots.length),
  }));
  return {
    figures: dated.flatMap(({ month, figure }) => (figure ? { month, ...figure } : [])),
    importedMonths: dated.filter(({ isImported }) => isImported).map(({ month }) => month),
    currentMonth: CURRENT_MONTH,
  };
}

/** The rule again, by position and with no rounding: annual revenue is `twelveSums / count`. */
function exactFractionOf(slots: Slot[]): { twelveSums: bigint; count: bigint } | null {
  const own = slots
    .slice(0, -1)
    .map((slot, position) => ({ ...slot, position }))
    .filter(({ isImported, figure }) => isImported || figure?.isTyped);
  if (own.every(({ figure }) => figure === null)) return null;

  const latest = Math.max(...own.map(({ position }) => position));
  const first = own.find(({ figure }) => figure && figure.cents !== 0)?.position ?? 0;
  const kept = own.filter(({ position }) => latest - position < 12 && position >= first);
  const sum = kept.reduce((total, { figure }) => total + BigInt(figure?.cents ?? 0), 0n);
  return { twelveSums: sum * 12n, count: BigInt(kept.length) };
}

test('annual revenue is within half a cent of the exact fraction, for any months', async () => {
  await fc.assert(
    fc.property(fc.array(anySlot, { maxLength: 40, size: 'max' }), (slots) => {
      const summary = summariseRevenue(recordsOf(slots));
      const exact = exactFractionOf(slots);

      expect(summary?.monthCount).toBe(exact ? Number(exact.count) : undefined);
      if (summary === null || exact === null) return;
      const error = BigInt(summary.annualRevenueCents) * exact.count - exact.twelveSums;
      expect(2 * Math.abs(Number(error))).toBeLessThanOrEqual(summary.monthCount);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
