import type {
  PropertyAsset,
  PropertyLocation,
  PropertyTotals,
} from '@tracking/domain/schemas/property-tax';
import type { DifferencePage } from '@tracking/domain/schemas/tax-filing';
import type { Payment, TaxLocation } from '@tracking/domain/schemas/use-tax';
import { dateBetween } from '@tracking/domain/testing/dates';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyCompanyPlan, buildCompany, type PlannedCompany } from '../../../testing/tax-plans.ts';
import { moveOn, payAll, reportOf, sellOn, taxRowsOf } from '../../../testing/tax.ts';

const RUNS = { seed: 1, numRuns: 4, endOnFailure: true };

const BOOK_FIGURES = [
  'costCents',
  'salvageCents',
  'openingCents',
  'additionsCents',
  'depreciationCents',
  'disposalsCents',
  'bookValueCents',
  'accumulatedCents',
] as const;

function forAnyCompany(check: (company: PlannedCompany) => Promise<void>) {
  return fc.assert(
    fc.asyncProperty(anyCompanyPlan, async (plan) => check(await buildCompany(plan))),
    RUNS,
  );
}

function sumOf<Field extends string>(rows: Record<NoInfer<Field>, number | null>[], field: Field) {
  return rows.reduce((sum, row) => sum + (row[field] ?? 0), 0);
}

test('each book total is the sum of the listed rows, overall and by category', async () => {
  await forAnyCompany(async ({ admin }) => {
    const { totals, categories } = await reportOf(admin, 2024);
    const rows = await taxRowsOf(admin, 2024);

    for (const figure of BOOK_FIGURES) {
      expect(totals[figure]).toBe(sumOf(rows, figure));
      for (const subtotals of categories) {
        const itsRows = rows.filter((row) => row.category === subtotals.category);
        expect(subtotals[figure]).toBe(sumOf(itsRows, figure));
      }
    }
  });
});

test("the disposals' totals are the sums of the listed rows", async () => {
  await forAnyCompany(async ({ admin }) => {
    const { disposals } = await reportOf(admin, 2024);
    const rows = await taxRowsOf(admin, 2024);
    const disposed = rows.filter(({ disposedOn }) => disposedOn !== null);

    expect(disposals.costCents).toBe(sumOf(disposed, 'costCents'));
    expect(disposals.proceedsCents).toBe(sumOf(rows, 'proceedsCents'));
    expect(disposals.gainCents).toBe(sumOf(rows, 'gainCents'));
  });
});

test('the use tax is the same in the total, by location, by asset and once paid', async () => {
  await forAnyCompany(async ({ admin }) => {
    const { useTaxCents } = await reportOf(admin, 2024);
    const locations = await admin.listAllPages<TaxLocation>('/tax/locations?year=2024&limit=2');
    const assets = await taxRowsOf(admin, 2024);
    await payAll(admin, 2024);
    const payments = await admin.list<Payment>('/tax/payments?year=2024');

    expect(sumOf(locations, 'useTaxCents')).toBe(useTaxCents);
    expect(sumOf(assets, 'useTaxCents')).toBe(useTaxCents);
    expect(sumOf(payments, 'amountCents')).toBe(useTaxCents);
  });
});

test("the property listing's cost is the same in the total, by location and by asset", async () => {
  await forAnyCompany(async ({ admin }) => {
    const query = 'date=2024-07-01';
    const { costCents } = await admin.get<PropertyTotals>(`/tax/property?${query}`);
    const locations = await admin.list<PropertyLocation>(`/tax/property/locations?${query}`);
    const assets = await admin.list<PropertyAsset>(`/tax/property/assets?${query}`);

    expect(sumOf(locations, 'costCents')).toBe(costCents);
    expect(sumOf(assets, 'costCents')).toBe(costCents);
  });
});

test('the roll-forward balances', async () => {
  await forAnyCompany(async ({ admin }) => {
    const { totals } = await reportOf(admin, 2024);

    const change = totals.additionsCents - totals.depreciationCents - totals.disposalsCents;
    expect(totals.openingCents + change).toBe(totals.bookValueCents);
  });
});

test("a year's closing value is the next year's opening", async () => {
  await forAnyCompany(async ({ admin }) => {
    for (const year of [2022, 2023, 2024]) {
      const closed = await reportOf(admin, year);
      const next = await reportOf(admin, year + 1);
      expect(next.totals.openingCents).toBe(closed.totals.bookValueCents);
    }
  });
});

test("a filed closing value and its differences add up to the next year's opening", async () => {
  await forAnyCompany(async ({ admin, liveAssets }) => {
    await admin.call('POST', '/tax/filings', { year: 2024 });
    for (const { id } of liveAssets) await admin.edit(`/assets/${id}`, { usefulLifeYears: 7 });

    const filed = await reportOf(admin, 2024);
    const { effect } = await admin.get<DifferencePage>('/tax/differences?year=2024');
    const next = await reportOf(admin, 2025);
    expect(filed.totals.bookValueCents + effect.bookValueCents).toBe(next.totals.openingCents);
  });
});

test('moves and disposals dated after a year do not change it', async () => {
  const laterDate = dateBetween('2025-01-01', '2025-12-31');
  await fc.assert(
    fc.asyncProperty(anyCompanyPlan, laterDate, async (plan, date) => {
      const { admin, liveAssets } = await buildCompany(plan);
      const elsewhere = await admin.addLocation({ useTaxRate: 50 });
      const report = await reportOf(admin, 2024);
      const rows = await taxRowsOf(admin, 2024);

      for (const asset of liveAssets) {
        await moveOn(admin, date, asset, elsewhere);
        await sellOn(admin, date, asset, 5000);
      }

      expect(await reportOf(admin, 2024)).toEqual(report);
      expect(await taxRowsOf(admin, 2024)).toEqual(rows);
    }),
    RUNS,
  );
});
