import { expect, test } from 'vitest';
import { callApi } from '../../../testing/call-api.ts';
import { companyWithTwoLocations, mergeAccount, mergeLocation } from '../../../testing/merges.ts';

/** The Kitchen is merged into the Bar, and the asset stays at the Front counter. */
async function companyAfterMerge() {
  const { admin, account, asset, kitchen } = await companyWithTwoLocations();
  const bar = await admin.addLocation({ accountId: account.id, name: 'Bar' });
  await mergeLocation(admin, kitchen, bar);
  return { admin, asset, kitchen, bar };
}

test('a merged location is not found, and names its survivor', async () => {
  const { admin, kitchen, bar } = await companyAfterMerge();

  const reply = await callApi('GET', `/locations/${kitchen.id}`, { token: admin.token });

  expect(reply).toMatchObject({ status: 404, body: { mergedIntoId: bar.id } });
});

test('an asset that is added at a merged location is at the survivor', async () => {
  const { admin, kitchen, bar } = await companyAfterMerge();

  expect(await admin.addAsset(kitchen, { code: 'KT-9' })).toMatchObject({ locationId: bar.id });
});

test('an asset that is edited to be at a merged location is at the survivor', async () => {
  const { admin, asset, kitchen, bar } = await companyAfterMerge();

  await admin.edit(`/assets/${asset.id}`, { locationId: kitchen.id });

  expect(await admin.read(asset)).toMatchObject({ locationId: bar.id });
});

test('an asset that is moved to a merged location is at the survivor', async () => {
  const { admin, asset, kitchen, bar } = await companyAfterMerge();

  await admin.call('POST', '/assets/move', { assetIds: [asset.id], locationId: kitchen.id });

  expect(await admin.read(asset)).toMatchObject({ locationId: bar.id });
});

test("a location that is added to a merged account is the survivor's", async () => {
  const { admin, account } = await companyWithTwoLocations();
  const pier = await admin.addAccount({ name: 'Pier' });
  await mergeAccount(admin, account, pier);

  const location = await admin.addLocation({ accountId: account.id, name: 'Bar' });

  expect(location).toMatchObject({ accountId: pier.id });
});
