import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  describeReturn,
  returnAfterService,
  returnPercentOf,
  shortfallCentsOf,
} from './account-return.ts';

test('the return is the revenue over the loaned value', () => {
  expect(returnPercentOf({ annualRevenueCents: 1_000_000, loanedValueCents: 4_000_000 })).toBe(25);
});

test.each([
  ['unknown revenue', { annualRevenueCents: null, loanedValueCents: 100 }],
  ['no loaned value', { annualRevenueCents: 100, loanedValueCents: 0 }],
])('an account with %s has neither a return nor a shortfall', (_, account) => {
  expect([returnPercentOf(account), shortfallCentsOf(account, 100)]).toEqual([null, null]);
});

test.each([
  { target: 100, value: 4_000_000, revenue: 1_000_000, lacks: 3_000_000 },
  { target: 25, value: 4_000_000, revenue: 1_000_000, lacks: 0 },
  { target: 0, value: 100, revenue: 0, lacks: 0 },
  { target: 33.3, value: 100, revenue: 0, lacks: 34 },
  { target: 1.1, value: 3000, revenue: 0, lacks: 33 },
  { target: 1e-7, value: 100, revenue: 0, lacks: 1 },
])(
  'at a target of $target, $revenue cents on $value lack $lacks',
  ({ target, value, revenue, lacks }) => {
    const account = { annualRevenueCents: revenue, loanedValueCents: value };

    expect(shortfallCentsOf(account, target)).toBe(lacks);
  },
);

test('adding the shortfall meets the target, and a cent less does not', async () => {
  const cents = fc.integer({ min: 1, max: 1e12 });
  const hundredthsOfPercent = fc.integer({ min: 0, max: 10_000_000 });

  await fc.assert(
    fc.asyncProperty(cents, cents, hundredthsOfPercent, (revenue, value, target) => {
      const meetsTarget = (amount: number) =>
        BigInt(amount) * 10_000n >= BigInt(value) * BigInt(target);
      const account = { annualRevenueCents: revenue, loanedValueCents: value };

      const shortfall = Number(shortfallCentsOf(account, target / 100));

      expect(meetsTarget(revenue + shortfall)).toBe(true);
      if (shortfall > 0) expect(meetsTarget(revenue + shortfall - 1)).toBe(false);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test.each([
  ['no return is not 0%', null, 0, 'n/a'],
  ['no revenue is 0%', 0, 0, '0%'],
  ['a return has one decimal at most', 66.666, 0, '66.7%'],
  ['a return below the target never reads as the target', 99.99, 0, '99.9%'],
  ['an unknown cost makes the return an upper limit', 25, 1, 'at most 25%'],
  ['an upper limit is rounded up', 25.01, 1, 'at most 25.1%'],
])('%s', (_, returnPercent, lackingCostCount, words) => {
  expect(describeReturn({ returnPercent, lackingCostCount }, 100, 'en-US')).toBe(words);
});

test.each([
  [0, '20%'],
  [1, 'at most 20%'],
])('after service cost, with %i jobs lacking a cost, a return of 25%% is %s', (lacking, words) => {
  const account = { annualRevenueCents: 1000, loanedValueCents: 4000, lackingCostCount: 0 };

  const figures = returnAfterService(account, { costCents: 200, lackingCostCount: lacking });

  expect(describeReturn(figures, 100, 'en-US')).toBe(words);
});
