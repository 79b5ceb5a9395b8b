import { expect, test } from 'vitest';
import { changeRates, describeRates, rateOn } from './dated-rates.ts';

const FIRST = { from: null, useTaxRate: 8 };
const JULY = { from: '2025-07-01', useTaxRate: 9 };

test('a rate is in force from its own day', () => {
  expect(rateOn([FIRST, JULY], '2025-06-30')).toBe(8);
  expect(rateOn([FIRST, JULY], '2025-07-01')).toBe(9);
});

test('a first rate that has a date also stands for all earlier time', () => {
  expect(rateOn([JULY], '1990-01-01')).toBe(9);
});

test('a correction changes only the rate in force', () => {
  const later = { from: '2030-01-01', useTaxRate: 10 };

  const rates = changeRates([FIRST, JULY, later], { useTaxRate: 9.5 }, '2026-01-01');

  expect(rates).toEqual([FIRST, { ...JULY, useTaxRate: 9.5 }, later]);
});

test('a second rate from the same day replaces the first', () => {
  const rates = changeRates([FIRST, JULY], { ...JULY, useTaxRate: 7 }, '2026-01-01');

  expect(rates).toEqual([FIRST, { ...JULY, useTaxRate: 7 }]);
});

test('an earlier rate can be entered after a later one', () => {
  const earlier = { from: '2024-01-01', useTaxRate: 7 };

  expect(changeRates([JULY], earlier, '2026-01-01')).toEqual([earlier, JULY]);
});

test('clearing leaves no rate for any time', () => {
  expect(changeRates([FIRST, JULY], { useTaxRate: null }, '2026-01-01')).toEqual([]);
});

test('rates are worded in order, each with its date', () => {
  expect(describeRates([FIRST, JULY], 'en-US')).toBe('8%, then 9% from Jul 1, 2025');
});
