import { expect, test } from 'vitest';
import type { TaxAsset } from './schemas/tax.ts';
import { describeDifference } from './tax-difference-words.ts';

const READER = { currency: 'USD', distanceUnit: 'km', locale: 'en-US' } as const;
const BREWER = {
  costCents: 120_000,
  usefulLifeYears: null,
  locationId: 'counter',
  locationName: 'Front counter',
  accountName: 'Harbor Café',
  useTaxRate: 8.875,
  useTaxPaid: false,
} as TaxAsset;
const IN_STORAGE = { locationId: 'shelf', locationName: 'Shelf', accountName: null, useTaxRate: 6 };

test('each corrected fact is a line', () => {
  const now = { ...BREWER, costCents: 135_000, usefulLifeYears: 5 };

  expect(describeDifference({ filed: BREWER, now }, READER)).toEqual([
    'Cost: $1,200.00 → $1,350.00',
    'Useful life: Unknown → 5 years',
  ]);
});

test('another place and rate are told where use tax was owed', () => {
  const now = { ...BREWER, ...IN_STORAGE };

  expect(describeDifference({ filed: BREWER, now }, READER)).toEqual([
    'Assigned to: Harbor Café, Front counter → Shelf',
    'Use-tax rate: 8.875% → 6%',
  ]);
});

test('another place is not told where no use tax was owed', () => {
  const filed = { ...BREWER, useTaxPaid: true };
  const now = { ...filed, ...IN_STORAGE, costCents: null };

  expect(describeDifference({ filed, now }, READER)).toEqual(['Cost: $1,200.00 → Unknown']);
});

test.each([
  ['Added to this year since it was filed', { filed: null, now: BREWER }],
  ['No longer in this year', { filed: BREWER, now: null }],
])('an asset on one side only reads "%s"', (words, difference) => {
  expect(describeDifference(difference, READER)).toEqual([words]);
});
