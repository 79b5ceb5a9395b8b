import { MAX_ASSETS_PER_BATCH } from '@tracking/domain/schemas/tax-actions';
import { expect, test } from 'vitest';
import { emptyCompany } from '../../../testing/companies.ts';
import { brewerList, importList } from '../../../testing/imports.ts';
import type { Person } from '../../../testing/person.ts';
import { BREWER, companyWithBrewer, sellOn, taxRowsOf } from '../../../testing/tax.ts';

function fill(admin: Person, figures: object, chosen: object = { all: true }) {
  return admin.call('POST', '/tax/missing', { year: 2024, ...chosen, figures });
}

test('an asset is depreciated once its gaps are filled', async () => {
  const { admin } = await companyWithBrewer({
    costCents: null,
    purchaseDate: null,
    usefulLifeYears: null,
  });

  await fill(admin, BREWER);

  expect(await taxRowsOf(admin, 2024)).toMatchObject([{ depreciationCents: 24_000 }]);
});

test('filling replaces no figure that is known', async () => {
  const { admin, asset } = await companyWithBrewer({ usefulLifeYears: null });

  await fill(admin, { costCents: 1, purchaseDate: '2020-01-01', usefulLifeYears: 7 });

  expect(await admin.read(asset)).toMatchObject({ ...BREWER, usefulLifeYears: 7 });
});

test('only the chosen assets are filled', async () => {
  const { admin, asset, location } = await companyWithBrewer({ costCents: null });
  await admin.addAsset(location, { code: 'BR-002' });

  await fill(admin, { costCents: 5000 }, { assetIds: [asset.id] });

  expect(await taxRowsOf(admin, 2024)).toMatchObject([{ costCents: 5000 }, { costCents: null }]);
});

test('"all" fills only what passes the filter', async () => {
  const { admin, location } = await companyWithBrewer({ costCents: null });
  await admin.addAsset(location, { code: 'GR-001', category: 'Grinder' });

  await fill(admin, { costCents: 5000 }, { all: true, category: 'Grinder' });

  expect(await taxRowsOf(admin, 2024)).toMatchObject([{ costCents: null }, { costCents: 5000 }]);
});

test('a misspelt filter is refused, and does not widen "all"', async () => {
  const { admin } = await companyWithBrewer({ costCents: null });

  const filling = fill(admin, { costCents: 5000 }, { all: true, categroy: 'Grinder' });

  await expect(filling).rejects.toThrow('answered 400');
});

test("a sold asset's gaps can be filled", async () => {
  const { admin, asset } = await companyWithBrewer({ costCents: null });
  await sellOn(admin, '2024-12-31', asset);

  await fill(admin, { costCents: 120_000, proceedsCents: 100_000 });

  expect(await taxRowsOf(admin, 2024)).toMatchObject([{ gainCents: 4000 }]);
});

test('an asset that was not sold takes no proceeds', async () => {
  const { admin, asset } = await companyWithBrewer({ costCents: null });

  await fill(admin, { costCents: 120_000, proceedsCents: 100_000 });

  expect(await admin.read(asset)).toMatchObject({ costCents: 120_000, proceedsCents: null });
});

test("a cost below an asset's salvage value is refused, naming the asset", async () => {
  const { admin } = await companyWithBrewer({ costCents: null, salvageCents: 10_000 });

  await expect(fill(admin, { costCents: 9999 })).rejects.toThrow('salvage value of Brewer BR-001');
});

test("a purchase date after an asset's disposal is refused, naming the asset", async () => {
  const { admin, asset } = await companyWithBrewer({ purchaseDate: null });
  await sellOn(admin, '2024-06-30', asset);

  await expect(fill(admin, { purchaseDate: '2024-07-01' })).rejects.toThrow(
    'disposal of Brewer BR-001',
  );
});

test('a purchase date is also refused when the disposal before it is in a later year', async () => {
  const { admin, asset } = await companyWithBrewer({ purchaseDate: null });
  await sellOn(admin, '2025-06-30', asset);

  await expect(fill(admin, { purchaseDate: '2025-07-01' })).rejects.toThrow(
    'disposal of Brewer BR-001',
  );
});

test('a purchase date in the future is refused', async () => {
  const { admin } = await companyWithBrewer({ purchaseDate: null });

  await expect(fill(admin, { purchaseDate: '2099-01-01' })).rejects.toThrow('in the future');
});

test('a form that was open meanwhile cannot empty a filled figure', async () => {
  const { admin, asset } = await companyWithBrewer({ costCents: null });

  await fill(admin, { costCents: 5000 });

  expect(await admin.attempt('PUT', `/assets/${asset.id}`, asset)).toMatchObject({ status: 409 });
});

test('many assets are filled in batches', async () => {
  const { admin } = await emptyCompany();
  await importList(admin, 'assets', brewerList(MAX_ASSETS_PER_BATCH + 1));

  const first = await fill(admin, { usefulLifeYears: 5 });
  const second = await fill(admin, { usefulLifeYears: 5 });

  expect(first).toEqual({ changedCount: MAX_ASSETS_PER_BATCH, hasMore: true });
  expect(second).toEqual({ changedCount: 1, hasMore: false });
});
