import { expect, test } from 'vitest';
import { companyWithBrewer, reportOf, sellOn, taxRowsOf } from '../../../testing/tax.ts';

/** It is worth 3,000.00 when it goes. */
async function companyWithSale(proceedsCents: number | null = 250_000) {
  const company = await companyWithBrewer({ costCents: 600_000, purchaseDate: '2023-01-01' });
  const asset = await sellOn(company.admin, '2025-06-30', company.asset, proceedsCents);

  function correct(changes: object) {
    const edit = { version: asset.version, ...changes };
    return company.admin.attempt('PUT', `/assets/${asset.id}/disposal`, edit);
  }
  return { ...company, asset, correct };
}

test('a sale is listed with its date, reason, proceeds and loss', async () => {
  const { admin } = await companyWithSale();

  expect(await admin.list('/tax/assets?year=2025&only=disposed')).toMatchObject([
    { disposedOn: '2025-06-30', deleteReason: 'sold', proceedsCents: 250_000, gainCents: -50_000 },
  ]);
});

test('a sale on 30 June takes half a year, and closes the year at 0', async () => {
  const { admin } = await companyWithSale();

  const { totals } = await reportOf(admin, 2025);

  expect(totals).toMatchObject({
    depreciationCents: 60_000,
    disposalsCents: 300_000,
    bookValueCents: 0,
  });
});

test('the year before a sale shows nothing of it', async () => {
  const { admin } = await companyWithSale();

  expect(await taxRowsOf(admin, 2024)).toMatchObject([
    { depreciationCents: 120_000, disposedOn: null, deleteReason: null, proceedsCents: null },
  ]);
});

test('a sale for an unknown sum is counted as lacking, not as a loss', async () => {
  const { admin } = await companyWithSale(null);

  expect(await reportOf(admin, 2025)).toMatchObject({
    disposals: { assetCount: 1, gainCents: 0, lackingCount: 1 },
    missing: { lacksProceeds: 1 },
  });
});

test('corrected proceeds change the gain, and leave the date and reason', async () => {
  const { admin, correct } = await companyWithSale();

  await correct({ proceedsCents: 350_000 });

  expect(await taxRowsOf(admin, 2025)).toMatchObject([
    { disposedOn: '2025-06-30', deleteReason: 'sold', gainCents: 50_000 },
  ]);
});

test('a corrected date takes the disposal to that year', async () => {
  const { admin, correct } = await companyWithSale();

  await correct({ disposedOn: '2024-12-31' });

  expect(await reportOf(admin, 2024)).toMatchObject({ disposals: { gainCents: -110_000 } });
});

test('a disposal corrected to a mistake leaves the earlier years too', async () => {
  const { admin, correct } = await companyWithSale();

  await correct({ deleteReason: 'mistake' });

  expect(await taxRowsOf(admin, 2024)).toEqual([]);
});

test.each([
  ['2022-12-31', 'The date cannot be before the purchase date.'],
  ['2099-01-01', 'The date cannot be in the future.'],
])('a disposal cannot be corrected to %s', async (disposedOn, message) => {
  const { correct } = await companyWithSale();

  expect(await correct({ disposedOn })).toMatchObject({
    status: 400,
    body: { fields: { disposedOn: message } },
  });
});

test('a correction made from an older version is refused', async () => {
  const { correct } = await companyWithSale();
  await correct({ proceedsCents: 1 });

  expect(await correct({ proceedsCents: 2 })).toMatchObject({ body: { code: 'stale_edit' } });
});

test('a live asset has no disposal to correct', async () => {
  const { admin, asset } = await companyWithBrewer();

  const correction = admin.call('PUT', `/assets/${asset.id}/disposal`, { version: asset.version });

  await expect(correction).rejects.toThrow('This asset is not deleted.');
});

test('a restored asset is depreciated as if it had never gone', async () => {
  const { admin, asset } = await companyWithSale();

  await admin.call('POST', `/assets/${asset.id}/restore`);

  expect(await taxRowsOf(admin, 2025)).toMatchObject([
    { depreciationCents: 120_000, proceedsCents: null },
  ]);
});

test('a member who may not see cost does not see proceeds', async () => {
  const { scanner, asset } = await companyWithSale();

  expect(await scanner.read(asset)).not.toHaveProperty('proceedsCents');
});
