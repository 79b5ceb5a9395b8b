import type { TaxAsset } from '@tracking/domain/schemas/tax';
import { dateIn } from '@tracking/domain/time';
import { expect, test } from 'vitest';
import { emptyCompany } from '../../../testing/companies.ts';
import { BREWER, companyWithBrewer, reportOf, sellOn, taxRowsOf } from '../../../testing/tax.ts';
import { daysAgo } from '../../../testing/values.ts';

test('1,200.00 over 5 years from 1 January shows 240.00 for that year', async () => {
  const { admin } = await companyWithBrewer();

  expect(await reportOf(admin, 2024)).toMatchObject({ depreciationCents: 24_000 });
});

test.each([
  {
    asset: {
      costCents: 250_000,
      salvageCents: 10_000,
      usefulLifeYears: 4,
      purchaseDate: '2021-01-01',
    },
    years: { 2021: 60_000, 2022: 60_000, 2023: 60_000, 2024: 60_000, 2025: 0 },
  },
  {
    asset: { costCents: 100_000, usefulLifeYears: 3, purchaseDate: '2023-01-01' },
    years: { 2023: 33_333, 2024: 33_334, 2025: 33_333 },
  },
  {
    asset: { ...BREWER, purchaseDate: '2021-10-15' },
    years: { 2021: 6000, 2022: 24_000, 2025: 24_000, 2026: 18_000, 2027: 0 },
  },
  { asset: { ...BREWER, purchaseDate: '2024-12-31' }, years: { 2024: 2000 } },
])(
  'total and row both give the years of $asset.costCents cents from $asset.purchaseDate',
  async ({ asset, years }) => {
    const { admin } = await companyWithBrewer(asset);

    for (const [year, depreciationCents] of Object.entries<number | undefined>(years)) {
      expect(await reportOf(admin, Number(year))).toMatchObject({ depreciationCents });
      expect(await taxRowsOf(admin, Number(year))).toMatchObject([{ depreciationCents }]);
    }
  },
);

test('an asset past its life is still listed, at its salvage value', async () => {
  const { admin } = await companyWithBrewer({
    costCents: 250_000,
    salvageCents: 10_000,
    usefulLifeYears: 4,
    purchaseDate: '2021-01-01',
  });

  expect(await taxRowsOf(admin, 2025)).toMatchObject([{ bookValueCents: 10_000 }]);
});

test('categories are totalled by name, and assets without one come last', async () => {
  const { admin, location } = await companyWithBrewer();
  for (const category of ['Grinder', 'Cooler', 'Grinder']) {
    await admin.addAsset(location, { ...BREWER, category });
  }

  const { categories } = await reportOf(admin, 2024);

  expect(categories).toMatchObject([
    { category: 'Cooler', depreciationCents: 24_000 },
    { category: 'Grinder', depreciationCents: 48_000 },
    { category: null, depreciationCents: 24_000 },
  ]);
});

test("a location's use tax is split by when its assets were bought", async () => {
  const { admin, location } = await companyWithBrewer();
  await admin.addAsset(location, { costCents: 200_000, purchaseDate: '2025-01-01' });
  await admin.addAsset(location, { costCents: 400_000 });

  expect(await admin.list('/tax/locations?year=2025')).toMatchObject([
    { earlierCents: 10_650, thisYearCents: 17_750, undatedCents: 35_500, useTaxCents: 63_900 },
  ]);
});

test.each([
  [8.875, 10_650],
  [7.3125, 8775],
])('1,200.00 at a rate of %d owes %d cents', async (useTaxRate, useTaxCents) => {
  const { admin, location } = await companyWithBrewer();

  await admin.edit(`/locations/${location.id}`, { useTaxRate });

  expect(await reportOf(admin, 2024)).toMatchObject({ useTaxCents });
});

test('an asset that was entered as paid owes no use tax', async () => {
  const { admin } = await companyWithBrewer({ useTaxPaid: true });

  expect(await admin.list('/tax/locations?year=2024')).toEqual([]);
});

test.each([
  ['sort=code', ['BR-001', 'CO-001', 'GR-001']],
  ['sort=cost', ['GR-001', 'BR-001', 'CO-001']],
  ['sort=-cost', ['BR-001', 'GR-001', 'CO-001']],
  ['sort=-purchased', ['GR-001', 'BR-001', 'CO-001']],
  ['q=gr-0', ['GR-001']],
  ['category=Grinder', ['GR-001']],
  ['category=', ['BR-001', 'CO-001']],
  ['only=added', ['GR-001']],
  ['only=unpaid', ['BR-001', 'GR-001']],
  ['only=lacksCost', ['CO-001']],
])('page by page, %s lists %j', async (query, codes) => {
  const { admin, location } = await companyWithBrewer();
  await admin.addAsset(location, { code: 'CO-001', useTaxPaid: true });
  await admin.addAsset(location, {
    code: 'GR-001',
    category: 'Grinder',
    costCents: 5000,
    purchaseDate: '2025-01-01',
  });

  const rows = await admin.listAllPages<TaxAsset>(`/tax/assets?year=2025&limit=1&${query}`);

  expect(rows.map((row) => row.code)).toEqual(codes);
});

test("today's book value is that of the live assets, after this month", async () => {
  const today = dateIn('UTC', daysAgo(0));
  const { admin, location } = await companyWithBrewer({ purchaseDate: today });
  await sellOn(admin, today, await admin.addAsset(location, { ...BREWER, purchaseDate: today }));

  expect(await admin.get('/tax/book-value')).toEqual({
    bookValueCents: 118_000,
    assetCount: 1,
    lackingCount: 0,
  });
});

test('the years start with the earliest purchase', async () => {
  const { admin, location } = await companyWithBrewer();
  await admin.addAsset(location, { purchaseDate: '2019-12-31' });

  expect(await admin.get('/tax/years')).toEqual({ firstYear: 2019, filings: [] });
});

test("another company's assets are in no total", async () => {
  await companyWithBrewer();
  const { admin } = await emptyCompany();

  expect(await reportOf(admin, 2024)).toMatchObject({
    totals: { assetCount: 0 },
    useTax: { assetCount: 0 },
  });
});

test.each([
  '',
  'year=',
  'year=last',
  'year=2024.5',
  'year=2e3',
  'year=-2024',
  'year=1899',
  'year=2101',
])('the query "%s" is told what a year looks like', async (query) => {
  const { admin } = await emptyCompany();

  expect(await admin.attempt('GET', `/tax?${query}`)).toMatchObject({
    status: 400,
    body: { fields: { year: 'Give a year from 1900 to 2100, such as 2026.' } },
  });
});

test("a location's use tax is listed with its whole address", async () => {
  const { admin, location } = await companyWithBrewer();
  const parts = { address: '12 Main St', city: 'Dover', state: 'NJ', postalCode: '07801' };

  await admin.edit(`/locations/${location.id}`, parts);

  expect(await admin.list('/tax/locations?year=2025')).toMatchObject([
    { address: '12 Main St, Dover, NJ 07801' },
  ]);
});
