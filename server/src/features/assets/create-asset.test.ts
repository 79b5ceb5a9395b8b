import { dateIn } from '@tracking/domain/time';
import { expect, test } from 'vitest';
import { companyWithOneAsset } from '../../../testing/companies.ts';
import { daysAgo } from '../../../testing/values.ts';

test('a new asset is yellow until it is scanned', async () => {
  const { asset } = await companyWithOneAsset();

  expect(asset).toMatchObject({ status: 'yellow', reason: 'neverScanned' });
});

test('figures that were not given are unknown, not 0 or today', async () => {
  const { asset } = await companyWithOneAsset();

  expect(asset).toMatchObject({ costCents: null, purchaseDate: null, usefulLifeYears: null });
});

test('a code is stored as entered, trimmed', async () => {
  const { asset } = await companyWithOneAsset({ asset: { code: ' br-001 ' } });

  expect(asset.code).toBe('br-001');
});

test('a code that differs from another only in case is refused', async () => {
  const { admin, location } = await companyWithOneAsset({ asset: { code: ' br-001 ' } });

  const twin = { code: 'BR-001', name: 'Brewer', locationId: location.id };

  expect(await admin.attempt('POST', '/assets', twin)).toMatchObject({
    status: 409,
    body: { fields: { code: 'Another asset has this code.' } },
  });
});

test("a purchase today in the company's time zone is not in the future", async () => {
  const { admin, location } = await companyWithOneAsset();
  await admin.edit('/settings', { timeZone: 'Pacific/Kiritimati' });
  const purchaseDate = dateIn('Pacific/Kiritimati', daysAgo(0));

  expect(await admin.addAsset(location, { purchaseDate })).toMatchObject({ purchaseDate });
});

test("a purchase on a date that the company's time zone has not reached is refused", async () => {
  const { admin, location } = await companyWithOneAsset();
  await admin.edit('/settings', { timeZone: 'Pacific/Pago_Pago' });
  const purchaseDate = dateIn('Pacific/Kiritimati', daysAgo(0));

  await expect(admin.addAsset(location, { purchaseDate })).rejects.toThrow('in the future');
});

test.each(['costCents', 'salvageCents', 'useTaxPaid'])(
  'a scanner is not sent %s',
  async (field) => {
    const { scanner, asset } = await companyWithOneAsset({ asset: { costCents: 120_000 } });

    expect(await scanner.read(asset)).not.toHaveProperty(field);
  },
);
