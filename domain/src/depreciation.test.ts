import { expect, test } from 'vitest';
import {
  bookValueOn,
  bookYearOf,
  isDepreciable,
  scheduleOf,
  type Depreciable,
} from './depreciation.ts';

function bought(purchaseDate: string, costCents: number, usefulLifeYears: number): Depreciable {
  return { purchaseDate, costCents, usefulLifeYears, salvageCents: 0, disposedOn: null };
}

function yearlyCents(asset: Depreciable) {
  return scheduleOf(asset).map((year) => year.depreciationCents);
}

const withSalvage = { ...bought('2021-01-01', 250_000, 4), salvageCents: 10_000 };
const sold = { ...bought('2023-01-01', 600_000, 5), disposedOn: '2025-06-30' };

test('1,200.00 over 5 years from 1 January loses 240.00 in that year', () => {
  expect(bookYearOf(bought('2024-01-01', 120_000, 5), 2024).depreciationCents).toBe(24_000);
});

test('the salvage value is not depreciated', () => {
  expect(yearlyCents(withSalvage)).toEqual([60_000, 60_000, 60_000, 60_000]);
});

test('after its life, an asset stays at its salvage value', () => {
  expect(bookYearOf(withSalvage, 2025)).toMatchObject({
    depreciationCents: 0,
    bookValueCents: 10_000,
  });
});

test('a cost that does not divide loses no cent', () => {
  expect(yearlyCents(bought('2023-01-01', 100_000, 3))).toEqual([33_333, 33_334, 33_333]);
});

test('a purchase in October gives three months to the first year, and nine to the last', () => {
  expect(yearlyCents(bought('2021-10-15', 120_000, 5))).toEqual([
    6000, 24_000, 24_000, 24_000, 24_000, 18_000,
  ]);
});

test('the year after a part year at the end has no depreciation', () => {
  expect(bookYearOf(bought('2021-10-15', 120_000, 5), 2027).depreciationCents).toBe(0);
});

test('a purchase on 31 December counts December in full', () => {
  expect(bookYearOf(bought('2024-12-31', 120_000, 5), 2024).depreciationCents).toBe(2000);
});

test('half a cent is rounded up', () => {
  expect(yearlyCents(bought('2024-07-01', 101, 1))).toEqual([51, 50]);
});

test('a sold asset leaves at its value in the month of the sale, and closes at 0', () => {
  expect(bookYearOf(sold, 2025)).toEqual({
    openingCents: 360_000,
    additionsCents: 0,
    depreciationCents: 60_000,
    disposalsCents: 300_000,
    bookValueCents: 0,
    accumulatedCents: 300_000,
  });
});

test("a sold asset's schedule ends with the year of the sale", () => {
  expect(yearlyCents(sold)).toEqual([120_000, 120_000, 60_000]);
});

test("a day's book value counts that day's month in full", () => {
  expect(bookValueOn(bought('2024-01-31', 120_000, 5), '2024-03-01')).toBe(114_000);
});

test.each(['costCents', 'usefulLifeYears', 'purchaseDate'])(
  'an asset without %s cannot be depreciated',
  (figure) => {
    expect(isDepreciable({ ...sold, [figure]: null })).toBe(false);
  },
);

test('a cost of 0 is a known cost', () => {
  expect(isDepreciable(bought('2024-01-01', 0, 5))).toBe(true);
});
