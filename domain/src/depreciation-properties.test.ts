import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { dateBetween } from '../testing/dates.ts';
import { bookValueOn, bookYearOf, scheduleOf } from './depreciation.ts';

const RUNS = { seed: 1, numRuns: 1000 };

const keptAsset = fc.oneof(fc.nat(1000), fc.integer({ min: 0, max: 1e10 })).chain((costCents) =>
  fc.record({
    costCents: fc.constant(costCents),
    salvageCents: fc.integer({ min: 0, max: costCents }),
    usefulLifeYears: fc.integer({ min: 1, max: 40 }),
    purchaseDate: dateBetween('2015-01-01', '2024-12-31'),
    disposedOn: fc.constant(null),
  }),
);
const disposedAsset = keptAsset.chain((asset) =>
  dateBetween(asset.purchaseDate, '2029-12-31').map((disposedOn) => ({ ...asset, disposedOn })),
);
const anyAsset = fc.oneof(keptAsset, disposedAsset);
const anyYear = fc.integer({ min: 2014, max: 2031 });

test("an asset's years add up to its cost less salvage", async () => {
  await fc.assert(
    fc.property(keptAsset, (asset) => {
      const total = scheduleOf(asset).reduce((sum, year) => sum + year.depreciationCents, 0);
      expect(total).toBe(asset.costCents - asset.salvageCents);
    }),
    RUNS,
  );
});

test('no figure of any year is negative', async () => {
  await fc.assert(
    fc.property(anyAsset, anyYear, (asset, year) => {
      for (const cents of Object.values(bookYearOf(asset, year))) {
        expect(cents).toBeGreaterThanOrEqual(0);
      }
    }),
    RUNS,
  );
});

test('the roll-forward balances', async () => {
  await fc.assert(
    fc.property(anyAsset, anyYear, (asset, year) => {
      const book = bookYearOf(asset, year);
      const change = book.additionsCents - book.depreciationCents - book.disposalsCents;
      expect(book.openingCents + change).toBe(book.bookValueCents);
    }),
    RUNS,
  );
});

test("a year's closing value is the next year's opening", async () => {
  await fc.assert(
    fc.property(anyAsset, anyYear, (asset, year) => {
      expect(bookYearOf(asset, year + 1).openingCents).toBe(bookYearOf(asset, year).bookValueCents);
    }),
    RUNS,
  );
});

test("the book value on 31 December is that year's closing value", async () => {
  await fc.assert(
    fc.property(anyAsset, anyYear, (asset, year) => {
      expect(bookValueOn(asset, `${year}-12-31`)).toBe(bookYearOf(asset, year).bookValueCents);
    }),
    RUNS,
  );
});

test('a disposal dated after a year does not change it', async () => {
  await fc.assert(
    fc.property(disposedAsset, anyYear, (asset, year) => {
      fc.pre(asset.disposedOn > `${year}-12-31`);
      expect(bookYearOf(asset, year)).toEqual(bookYearOf({ ...asset, disposedOn: null }, year));
    }),
    RUNS,
  );
});
