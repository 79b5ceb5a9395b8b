import { expect, test } from 'vitest';
import { companyWithOneAsset } from '../../../testing/companies.ts';
import { BREWER, companyWithBrewer, reportOf, taxRowsOf } from '../../../testing/tax.ts';

const GAPS = [
  { figure: 'costCents', count: 'lacksCost' },
  { figure: 'purchaseDate', count: 'lacksDate' },
  { figure: 'usefulLifeYears', count: 'lacksLife' },
];

test.each(GAPS)(
  'an asset without $figure is listed with unknown book figures',
  async ({ figure }) => {
    const { admin } = await companyWithBrewer({ [figure]: null });

    expect(await taxRowsOf(admin, 2024)).toMatchObject([
      { openingCents: null, depreciationCents: null, accumulatedCents: null, bookValueCents: null },
    ]);
  },
);

test.each(GAPS)('an asset without $figure is counted as $count', async ({ figure, count }) => {
  const { admin } = await companyWithBrewer({ [figure]: null });

  expect(await reportOf(admin, 2024)).toMatchObject({
    totals: { lackingCount: 1 },
    missing: { lacking: 1, [count]: 1 },
  });
});

test('the totals say how much of the cost is in no book figure', async () => {
  const { admin, location } = await companyWithBrewer();
  await admin.addAsset(location, { costCents: 5000 });

  const { totals } = await reportOf(admin, 2024);

  expect(totals).toMatchObject({
    costCents: 125_000,
    lackingCostCents: 5000,
    additionsCents: 120_000,
  });
});

test("today's book value says how many assets it lacks", async () => {
  const { admin } = await companyWithBrewer({ usefulLifeYears: null });

  expect(await admin.get('/tax/book-value')).toMatchObject({ assetCount: 1, lackingCount: 1 });
});

test('the use tax on an unknown cost is unknown', async () => {
  const { admin } = await companyWithBrewer({ costCents: null });

  expect(await taxRowsOf(admin, 2024)).toMatchObject([{ useTaxCents: null }]);
  expect(await admin.list('/tax/locations?year=2024')).toMatchObject([
    { taxableCostCents: null, useTaxCents: null, lackingCount: 1 },
  ]);
});

test('the use tax at a location without a rate is unknown', async () => {
  const { admin } = await companyWithOneAsset({ asset: BREWER });

  expect(await taxRowsOf(admin, 2024)).toMatchObject([{ useTaxCents: null }]);
  expect(await admin.list('/tax/locations?year=2024&lacksRate=true')).toMatchObject([
    { taxableCostCents: 120_000, useTaxCents: null, lackingCount: 1 },
  ]);
});

test('a location without a rate is counted once, and only if tax is due there', async () => {
  const { admin, location } = await companyWithOneAsset({ asset: BREWER });
  await admin.addAsset(location, BREWER);
  await admin.addAsset(await admin.addLocation(), { ...BREWER, useTaxPaid: true });

  expect(await reportOf(admin, 2024)).toMatchObject({ missing: { locationsWithoutRate: 1 } });
});

test('a rate of 0 is not a missing rate', async () => {
  const { admin } = await companyWithOneAsset({ location: { useTaxRate: 0 }, asset: BREWER });

  expect(await admin.list('/tax/locations?year=2024')).toMatchObject([
    { useTaxCents: 0, lackingCount: 0 },
  ]);
});
