import type { AssetDeletion, AssetWithStatus } from '@tracking/domain/schemas/asset';
import { expect, test } from 'vitest';
import { companyWithOneAsset } from '../../../testing/companies.ts';

test('a deleted asset leaves the list', async () => {
  const { admin, asset } = await companyWithOneAsset();

  await admin.call('DELETE', `/assets/${asset.id}`);

  expect(await admin.list('/assets')).toEqual([]);
});

test("a deleted asset's history stays apart from the asset that reuses its code", async () => {
  const { admin, asset, location } = await companyWithOneAsset();
  await admin.scan(asset);
  await admin.call('DELETE', `/assets/${asset.id}`);

  await admin.addAsset(location, { code: asset.code });

  expect(await admin.allScans()).toMatchObject([{ assetId: asset.id }]);
});

test('a deleted asset cannot be restored once its code is taken', async () => {
  const { admin, asset, location } = await companyWithOneAsset();
  await admin.call('DELETE', `/assets/${asset.id}`);
  await admin.addAsset(location, { code: asset.code });

  expect(await admin.attempt('POST', `/assets/${asset.id}/restore`)).toMatchObject({ status: 409 });
});

test('an asset entered by mistake gets no disposal date', async () => {
  const { admin, asset } = await companyWithOneAsset();

  await admin.call('DELETE', `/assets/${asset.id}`, { deleteReason: 'mistake' });

  expect(await admin.read(asset)).toMatchObject({ deleteReason: 'mistake', disposedOn: null });
});

test('a disposal cannot be dated before the purchase', async () => {
  const { admin, asset } = await companyWithOneAsset({ asset: { purchaseDate: '2025-01-01' } });

  const deletion = admin.call('DELETE', `/assets/${asset.id}`, { disposedOn: '2024-12-31' });

  await expect(deletion).rejects.toThrow('before the purchase');
});

test('a misspelt reason is refused, and not taken for a disposal', async () => {
  const { admin, asset } = await companyWithOneAsset();

  const reply = await admin.attempt('DELETE', `/assets/${asset.id}`, { reason: 'mistake' });

  expect(reply.status).toBe(400);
});

test('an asset of a former customer can be restored to another location', async () => {
  const { admin, account, asset } = await companyWithOneAsset();
  const depot = await admin.addLocation();
  await admin.call('DELETE', `/assets/${asset.id}`);
  await admin.edit(`/accounts/${account.id}`, { active: false });

  await admin.call('POST', `/assets/${asset.id}/restore`, { locationId: depot.id });

  expect(await admin.read(asset)).toMatchObject({ deletedAt: null, locationId: depot.id });
});

test('a restore that is sent again succeeds', async () => {
  const { admin, asset, location } = await companyWithOneAsset();
  await admin.call('DELETE', `/assets/${asset.id}`);
  const restore = () =>
    admin.attempt('POST', `/assets/${asset.id}/restore`, { locationId: location.id });
  await restore();

  expect(await restore()).toMatchObject({ status: 200 });
});

test('a restore is refused, naming the place, when someone restored the asset elsewhere', async () => {
  const { admin, asset, location } = await companyWithOneAsset();
  const depot = await admin.addLocation({ name: 'North depot' });
  await admin.call('DELETE', `/assets/${asset.id}`);
  await admin.call('POST', `/assets/${asset.id}/restore`, { locationId: depot.id });

  const restore = admin.call('POST', `/assets/${asset.id}/restore`, { locationId: location.id });

  await expect(restore).rejects.toThrow('North depot');
});

async function companyWithStolenAsset() {
  const company = await companyWithOneAsset();
  const theft = { deleteReason: 'stolen', deleteNote: 'Police report 114' };
  const asset = await company.admin.call<AssetWithStatus>(
    'DELETE',
    `/assets/${company.asset.id}`,
    theft,
  );
  const correct = (changes: AssetDeletion) =>
    company.admin.call('PUT', `/assets/${asset.id}/disposal`, {
      ...changes,
      version: asset.version,
    });
  return { ...company, asset, correct };
}

test("a write-off's note stays when its reason is corrected", async () => {
  const { correct } = await companyWithStolenAsset();

  expect(await correct({ deleteReason: 'lost' })).toMatchObject({
    deleteNote: 'Police report 114',
  });
});

test('a corrected note is in the change log', async () => {
  const { admin, asset, correct } = await companyWithStolenAsset();

  await correct({ deleteNote: 'Police report 141' });

  const [latest] = await admin.list(`/changes?recordId=${asset.id}`);
  expect(latest).toMatchObject({
    fields: { deleteNote: { from: 'Police report 114', to: 'Police report 141' } },
  });
});

test("a restored asset loses its write-off's note", async () => {
  const { admin, asset } = await companyWithStolenAsset();

  await admin.call('POST', `/assets/${asset.id}/restore`);

  expect(await admin.read(asset)).toMatchObject({ deleteNote: null });
});
