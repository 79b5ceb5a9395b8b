import { expect, test } from 'vitest';
import { attach, PDF } from '../../../testing/attachments.ts';
import { companyWithOneAsset } from '../../../testing/companies.ts';
import { companyWithTwoLocations } from '../../../testing/merges.ts';

test("a merged account's documents go to the survivor", async () => {
  const { admin, account } = await companyWithOneAsset();
  const twin = await admin.addAccount();
  const { id } = await attach(admin, { accountId: twin.id }, PDF);

  await admin.call('POST', `/accounts/${twin.id}/merge`, { intoId: account.id });

  expect(await admin.list(`/attachments?accountId=${account.id}`)).toMatchObject([{ id }]);
});

test("a merged location's photos go to the survivor, even one that arrives late", async () => {
  const { admin, location, kitchen } = await companyWithTwoLocations();
  await attach(admin, { locationId: kitchen.id });
  await admin.call('POST', `/locations/${kitchen.id}/merge`, { intoId: location.id });

  await attach(admin, { locationId: kitchen.id });

  expect(await admin.list(`/attachments?locationId=${location.id}`)).toHaveLength(2);
});

test('an account is deleted only once its document has been removed', async () => {
  const { admin } = await companyWithOneAsset();
  const account = await admin.addAccount();
  const agreement = await attach(admin, { accountId: account.id }, PDF);
  await expect(admin.call('DELETE', `/accounts/${account.id}`)).rejects.toThrow('documents');

  await admin.call('DELETE', `/attachments/${agreement.id}`);

  expect(await admin.attempt('DELETE', `/accounts/${account.id}`)).toMatchObject({ status: 204 });
});

test('deleting a location does not erase the photo of an asset that was a mistake', async () => {
  const { admin, location, asset } = await companyWithOneAsset();
  await attach(admin, { assetId: asset.id });
  await admin.call('DELETE', `/assets/${asset.id}`, { deleteReason: 'mistake' });

  await expect(admin.call('DELETE', `/locations/${location.id}`)).rejects.toThrow('photos');
});
