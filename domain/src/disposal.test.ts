import { expect, test } from 'vitest';
import { resultOfDisposal } from './disposal.ts';

/** Worth 3,000.00 when it goes. */
const sale = {
  costCents: 600_000,
  salvageCents: 0,
  usefulLifeYears: 5,
  purchaseDate: '2023-01-01',
  disposedOn: '2025-06-30',
  deleteReason: 'sold',
  proceedsCents: null,
} as const;

test('a sale above book value is a gain', () => {
  expect(resultOfDisposal({ ...sale, proceedsCents: 350_000 }).gainCents).toBe(50_000);
});

test('a sale below book value is a loss', () => {
  expect(resultOfDisposal({ ...sale, proceedsCents: 250_000 }).gainCents).toBe(-50_000);
});

test('a sale for an unknown sum has an unknown gain', () => {
  expect(resultOfDisposal(sale)).toEqual({
    proceedsCents: null,
    valueCents: 300_000,
    gainCents: null,
  });
});

test.each(['scrapped', 'lost', 'other'] as const)(
  'a disposal as %s with no proceeds loses the whole book value',
  (deleteReason) => {
    expect(resultOfDisposal({ ...sale, deleteReason }).gainCents).toBe(-300_000);
  },
);

test('proceeds are no gain while the cost is unknown', () => {
  const result = resultOfDisposal({ ...sale, costCents: null, proceedsCents: 5000 });

  expect(result).toEqual({ proceedsCents: 5000, valueCents: null, gainCents: null });
});
