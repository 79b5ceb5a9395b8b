import type { AssetDeletion } from '@tracking/domain/schemas/asset';
import type { BulkResult } from '@tracking/domain/schemas/bulk-assets';
import { expect, test } from 'vitest';
import { companyWithOneAsset } from '../../../testing/companies.ts';
import type { Person } from '../../../testing/person.ts';
import { companyWithBrewer, reportOf } from '../../../testing/tax.ts';

const SALE = { deleteReason: 'sold', disposedOn: '2025-06-01', proceedsCents: 5000 } as const;

function deleteAll(person: Person, assets: { id: string }[], deletion: AssetDeletion = {}) {
  const assetIds = assets.map(({ id }) => id);
  return person.call<BulkResult>('POST', '/assets/delete', { assetIds, ...deletion });
}

function restoreAll(person: Person, assets: { id: string }[]) {
  const assetIds = assets.map(({ id }) => id);
  return person.call<BulkResult>('POST', '/assets/restore', { assetIds });
}

test('each chosen asset gets the disposal, and no other', async () => {
  const { admin, asset, location } = await companyWithOneAsset();
  const second = await admin.addAsset(location);
  await admin.addAsset(location);

  await deleteAll(admin, [asset, second], SALE);

  expect(await admin.list('/assets?deleted=true')).toMatchObject([SALE, SALE]);
});

test('each deletion and each restoration is logged', async () => {
  const { admin, asset, location } = await companyWithOneAsset();
  const assets = [asset, await admin.addAsset(location)];

  await deleteAll(admin, assets);
  await restoreAll(admin, assets);

  const changes = await admin.list<{ action: string }>('/changes?limit=4');
  expect(changes.map(({ action }) => action)).toEqual([
    'restored',
    'restored',
    'deleted',
    'deleted',
  ]);
});

test('an asset that was bought after the disposal date is skipped', async () => {
  const { admin, asset, location } = await companyWithOneAsset();
  const newer = await admin.addAsset(location, { purchaseDate: '2025-07-01' });

  expect(await deleteAll(admin, [asset, newer], SALE)).toMatchObject({
    changedIds: [asset.id],
    skipped: [{ id: newer.id, reason: 'The date cannot be before the purchase date.' }],
  });
});

test('a disposal date in the future is refused for all', async () => {
  const { admin, asset } = await companyWithOneAsset();

  const deletion = deleteAll(admin, [asset], { disposedOn: '2999-01-01' });

  await expect(deletion).rejects.toThrow('cannot be in the future');
});

test('an asset that was deleted already keeps its own disposal', async () => {
  const { admin, asset } = await companyWithOneAsset();
  await admin.call('DELETE', `/assets/${asset.id}`, SALE);

  const { changedIds } = await deleteAll(admin, [asset], { deleteReason: 'mistake' });

  expect(changedIds).toEqual([]);
  expect(await admin.read(asset)).toMatchObject(SALE);
});

test('restoring what was deleted gives back the tax figures', async () => {
  const { admin, asset } = await companyWithBrewer();
  const before = await reportOf(admin, 2025);
  await deleteAll(admin, [asset], SALE);
  expect(await reportOf(admin, 2025)).not.toEqual(before);

  await restoreAll(admin, [asset]);

  expect(await reportOf(admin, 2025)).toEqual(before);
});

test('a restored asset takes the scans that were made while it was deleted', async () => {
  const { admin, asset } = await companyWithOneAsset();
  await deleteAll(admin, [asset], { deleteReason: 'mistake' });
  await admin.scan({ code: asset.code });

  await restoreAll(admin, [asset]);

  expect(await admin.lightOf(asset)).toBe('green');
});

test('an asset whose code is taken stays deleted', async () => {
  const { admin, asset, location } = await companyWithOneAsset();
  await deleteAll(admin, [asset]);
  await admin.addAsset(location, { code: asset.code });

  expect(await restoreAll(admin, [asset])).toMatchObject({
    changedIds: [],
    skipped: [{ reason: 'Another asset has its code.' }],
  });
});

test('of two deleted assets with one code, the first is restored', async () => {
  const { admin, asset, location } = await companyWithOneAsset();
  await deleteAll(admin, [asset]);
  const successor = await admin.addAsset(location, { code: asset.code });
  await deleteAll(admin, [successor]);

  expect(await restoreAll(admin, [successor, asset])).toMatchObject({
    changedIds: [successor.id],
    skipped: [{ id: asset.id }],
  });
});

test('an asset is not restored to a deactivated location', async () => {
  const { admin, asset, location } = await companyWithOneAsset();
  await deleteAll(admin, [asset]);
  await admin.edit(`/locations/${location.id}`, { active: false });

  const { skipped } = await restoreAll(admin, [asset]);

  expect(skipped[0]?.reason).toContain('Its location is deactivated');
});

test('restoring a second time changes nothing', async () => {
  const { admin, asset } = await companyWithOneAsset();
  await deleteAll(admin, [asset]);
  await restoreAll(admin, [asset]);

  expect(await restoreAll(admin, [asset])).toEqual({ changedIds: [], skipped: [] });
});
