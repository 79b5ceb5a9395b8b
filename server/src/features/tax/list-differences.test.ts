import type { Difference, DifferencePage } from '@tracking/domain/schemas/tax-filing';
import { expect, test } from 'vitest';
import { categoryNamed } from '../../../testing/definitions.ts';
import { BREWER, companyWithBrewer, moveOn, payAll, sellOn } from '../../../testing/tax.ts';

const DIFFERENCES = '/tax/differences?year=2025';
const NO_EFFECT = { depreciationCents: 0, bookValueCents: 0, gainCents: 0, useTaxCents: 0 };

/** Filed with 240.00 of depreciation, a book value of 720.00 and 106.50 of use tax. */
async function companyThatFiled2025(asset = {}) {
  const company = await companyWithBrewer(asset);
  await company.admin.call('POST', '/tax/filings', { year: 2025 });
  return company;
}

test('a corrected cost is listed as filed, as it is now, and with its effect', async () => {
  const { admin, asset } = await companyThatFiled2025();

  await admin.edit(`/assets/${asset.id}`, { costCents: 160_000 });

  expect(await admin.list(DIFFERENCES)).toMatchObject([
    {
      filed: { costCents: 120_000 },
      now: { costCents: 160_000 },
      effect: { depreciationCents: 8000, bookValueCents: 24_000, useTaxCents: 3550 },
    },
  ]);
});

test('a corrected life changes the book figures alone', async () => {
  const { admin, asset } = await companyThatFiled2025();

  await admin.edit(`/assets/${asset.id}`, { usefulLifeYears: 10 });

  expect(await admin.get(DIFFERENCES)).toMatchObject({
    effect: { ...NO_EFFECT, depreciationCents: -12_000, bookValueCents: 24_000 },
  });
});

test('a corrected rate changes the use tax alone, also once that is paid', async () => {
  const { admin, location } = await companyThatFiled2025();
  await payAll(admin, 2025);

  await admin.edit(`/locations/${location.id}`, { useTaxRate: 10 });

  expect(await admin.get(DIFFERENCES)).toMatchObject({
    effect: { ...NO_EFFECT, useTaxCents: 1350 },
  });
});

test('a corrected rate is no difference where no tax was owed', async () => {
  const { admin, location } = await companyThatFiled2025({ useTaxPaid: true });

  await admin.edit(`/locations/${location.id}`, { useTaxRate: 10 });

  expect(await admin.list(DIFFERENCES)).toEqual([]);
});

test('an asset whose cost and rate were both corrected is listed once', async () => {
  const { admin, asset, location } = await companyThatFiled2025();

  await admin.edit(`/assets/${asset.id}`, { costCents: 160_000 });
  await admin.edit(`/locations/${location.id}`, { useTaxRate: 10 });

  expect(await admin.get(DIFFERENCES)).toMatchObject({ total: 1, items: [{ id: asset.id }] });
});

test('a sale backdated into the year is a difference', async () => {
  const { admin, asset } = await companyThatFiled2025();

  await sellOn(admin, '2025-06-30', asset, 90_000);

  expect(await admin.get(DIFFERENCES)).toMatchObject({
    effect: { depreciationCents: -12_000, bookValueCents: -72_000, gainCents: 6000 },
  });
});

test('an asset that was added to the year since has no filed side', async () => {
  const { admin, location } = await companyThatFiled2025();

  await admin.addAsset(location, BREWER);

  expect(await admin.list(DIFFERENCES)).toMatchObject([
    { filed: null, effect: { bookValueCents: 72_000 } },
  ]);
});

test('an asset that turns out to be a mistake has only its filed side', async () => {
  const { admin, asset } = await companyThatFiled2025();

  await admin.call('DELETE', `/assets/${asset.id}`, { deleteReason: 'mistake' });

  expect(await admin.list(DIFFERENCES)).toMatchObject([
    { now: null, effect: { bookValueCents: -72_000 } },
  ]);
});

test.each([2024, 2025, 2026])(
  'paying the tax in the report for %d is no difference',
  async (year) => {
    const { admin } = await companyThatFiled2025();

    await payAll(admin, year);

    expect(await admin.list(DIFFERENCES)).toEqual([]);
  },
);

test('tax that turns out to have been paid to the vendor is a difference', async () => {
  const { admin } = await companyThatFiled2025();

  await payAll(admin, 2025, { toVendor: true });

  expect(await admin.get(DIFFERENCES)).toMatchObject({
    effect: { ...NO_EFFECT, useTaxCents: -10_650 },
  });
});

test('a later move or sale is no difference', async () => {
  const { admin, asset } = await companyThatFiled2025();

  await moveOn(admin, '2026-01-01', asset, await admin.addLocation());
  await sellOn(admin, '2026-01-01', asset);

  expect(await admin.list(DIFFERENCES)).toEqual([]);
});

test('a new name or sticker is no difference', async () => {
  const { admin, asset } = await companyThatFiled2025();

  await admin.edit(`/assets/${asset.id}`, { name: 'Twin brewer', code: 'BR-900' });

  expect(await admin.list(DIFFERENCES)).toEqual([]);
});

test('an asset that was tagged since, with no figures, is no difference', async () => {
  const { admin, location } = await companyThatFiled2025();

  await admin.addAsset(location);

  expect(await admin.list(DIFFERENCES)).toEqual([]);
});

test('differences come in pages, by code', async () => {
  const { admin, location } = await companyThatFiled2025();
  for (const code of ['BR-003', 'BR-002']) await admin.addAsset(location, { ...BREWER, code });

  const differences = await admin.listAllPages<Difference>(`${DIFFERENCES}&limit=1`);

  expect(differences.map(({ code }) => code)).toEqual(['BR-002', 'BR-003']);
});

test('a page gives the count and the effect of all pages', async () => {
  const { admin, location } = await companyThatFiled2025();
  await admin.addAsset(location, BREWER);
  await admin.addAsset(location, BREWER);

  const page = await admin.get<DifferencePage>(`${DIFFERENCES}&limit=1`);

  expect(page).toMatchObject({ total: 2, effect: { depreciationCents: 48_000 } });
});

test('an open year has no differences to ask for', async () => {
  const { admin } = await companyWithBrewer();

  expect(await admin.attempt('GET', DIFFERENCES)).toMatchObject({ status: 404 });
});

test('a renamed category is no difference, and the filed year keeps the old name', async () => {
  const { admin } = await companyThatFiled2025({ category: 'Brewer' });
  const { id } = await categoryNamed(admin, 'Brewer');

  await admin.edit(`/categories/${id}`, { name: 'Batch brewer' });

  expect(await admin.list(DIFFERENCES)).toEqual([]);
  expect(await admin.get('/tax?year=2025')).toMatchObject({ categories: [{ category: 'Brewer' }] });
});

test('a merged category is no difference', async () => {
  const { admin, location } = await companyThatFiled2025({ category: 'Brewers' });
  await admin.addAsset(location, { category: 'Brewer' });
  const [merged, kept] = [
    await categoryNamed(admin, 'Brewers'),
    await categoryNamed(admin, 'Brewer'),
  ];

  await admin.call('POST', `/categories/${merged.id}/merge`, { intoId: kept.id });

  expect(await admin.list(DIFFERENCES)).toEqual([]);
});

test.each(['Urn', null])('an asset whose category became %s is a difference', async (category) => {
  const { admin, asset } = await companyThatFiled2025({ category: 'Brewer' });

  await admin.edit(`/assets/${asset.id}`, { category });

  expect(await admin.list(DIFFERENCES)).toMatchObject([{ now: { category } }]);
});
