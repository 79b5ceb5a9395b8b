import { dinero, halfUp, multiply, toSnapshot, transformScale } from 'dinero.js';
import { USD } from 'dinero.js/currencies';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { purchaseAgeIn, useTaxOn } from './use-tax.ts';

test.each([
  [8.875, 10_650],
  [7.3125, 8775],
  [0, 0],
])('1,200.00 at a rate of %d owes %d cents', (rate, cents) => {
  expect(useTaxOn(120_000, rate)).toBe(cents);
});

test('half a cent is rounded up, also where floating point falls just short of it', () => {
  expect(useTaxOn(3000, 4.35)).toBe(131);
});

test('the highest cost at the finest rate is still exact', () => {
  expect(useTaxOn(9_999_500_001, 99.9999)).toBe(9_999_490_001);
});

test('the tax is what dinero.js works out', async () => {
  await fc.assert(
    fc.property(fc.nat(1e9), fc.nat(1e6), (costCents, millionths) => {
      const cost = dinero({ amount: costCents, currency: USD });
      const tax = transformScale(multiply(cost, { amount: millionths, scale: 6 }), 2, halfUp);
      expect(useTaxOn(costCents, millionths / 10_000)).toBe(toSnapshot(tax).amount);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test.each([
  ['2025-01-01', 'thisYear'],
  ['2024-12-31', 'earlier'],
  [null, 'undated'],
])('in 2025, a purchase on %s counts as %s', (purchaseDate, age) => {
  expect(purchaseAgeIn(2025, purchaseDate)).toBe(age);
});
