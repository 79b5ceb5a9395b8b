import { expect, test } from 'vitest';
import { companyWithOneAsset } from '../../../testing/companies.ts';
import { companyWithTwoLocations, mergeAccount, mergeLocation } from '../../../testing/merges.ts';
import { signFor } from '../../../testing/receipts.ts';

test('a merged location’s receipt is found on the survivor, under its old name', async () => {
  const { admin, location, kitchen, asset } = await companyWithTwoLocations();
  await signFor(admin, location, [asset]);

  await mergeLocation(admin, location, kitchen);

  expect(await admin.list(`/receipts?locationId=${kitchen.id}`)).toMatchObject([
    { locationName: 'Front counter' },
  ]);
});

test('a merged account’s receipt is found on the survivor, under its old name', async () => {
  const { admin, account, location, asset } = await companyWithOneAsset();
  await signFor(admin, location, [asset]);
  const survivor = await admin.addAccount();

  await mergeAccount(admin, account, survivor);

  expect(await admin.list(`/receipts?accountId=${survivor.id}`)).toMatchObject([
    { accountName: 'Harbor Café' },
  ]);
});

test('a location with a receipt cannot be erased', async () => {
  const { admin, kitchen, asset } = await companyWithTwoLocations();
  await signFor(admin, kitchen, [asset]);

  const { status, body } = await admin.attempt('DELETE', `/locations/${kitchen.id}`);

  expect(status).toBe(409);
  expect(body.message).toContain('has a signed receipt');
});

test('a receipt keeps the line of a machine that is erased', async () => {
  const { admin, location, kitchen } = await companyWithTwoLocations();
  const mistake = await admin.addAsset(kitchen, { code: 'XX-001' });
  const { id } = await signFor(admin, location, [mistake]);
  await admin.call('DELETE', `/assets/${mistake.id}`, { deleteReason: 'mistake' });

  await admin.call('DELETE', `/locations/${kitchen.id}`);

  expect(await admin.get(`/receipts/${id}`)).toMatchObject({
    lines: [{ assetId: null, code: 'XX-001' }],
  });
});
