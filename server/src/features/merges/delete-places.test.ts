import { expect, test } from 'vitest';
import { companyWithOneAsset } from '../../../testing/companies.ts';
import { companyWithTwoLocations } from '../../../testing/merges.ts';
import { companyWithBrewer, payAll, sellOn } from '../../../testing/tax.ts';

const MISTAKE = { deleteReason: 'mistake' };

test('an account whose only asset was a mistake goes, with its location and that asset', async () => {
  const { admin, account, asset } = await companyWithOneAsset();
  await admin.call('DELETE', `/assets/${asset.id}`, MISTAKE);

  await admin.call('DELETE', `/accounts/${account.id}`);

  expect(await admin.list('/accounts')).toEqual([]);
  expect(await admin.list('/locations?storage=false')).toEqual([]);
  expect(await admin.list('/assets?deleted=true')).toEqual([]);
});

test('the scans of an erased asset are kept, as an unknown tag', async () => {
  const { admin, location, asset } = await companyWithOneAsset();
  await admin.scan(asset, { kind: 'move', locationId: location.id });
  await admin.call('DELETE', `/assets/${asset.id}`, MISTAKE);

  await admin.call('DELETE', `/locations/${location.id}`);

  expect(await admin.list('/attention/unknown-tags')).toMatchObject([{ code: asset.code }]);
});

test('a location that an asset has left is refused, with the ways out', async () => {
  const { admin, location, asset, kitchen } = await companyWithTwoLocations();
  await admin.scan(asset, { kind: 'move', locationId: kitchen.id });

  expect(await admin.attempt('DELETE', `/locations/${location.id}`)).toMatchObject({
    status: 409,
    body: { message: expect.stringContaining('Deactivate it, or merge it') },
  });
});

test('an account whose asset was sold is refused', async () => {
  const { admin, account, asset } = await companyWithBrewer();
  await sellOn(admin, '2025-01-01', asset);

  expect(await admin.attempt('DELETE', `/accounts/${account.id}`)).toMatchObject({ status: 409 });
});

test('a recorded payment is not erased, though its asset was a mistake', async () => {
  const { admin, location, asset } = await companyWithBrewer();
  await payAll(admin, 2024);
  await admin.call('DELETE', `/assets/${asset.id}`, MISTAKE);

  await expect(admin.call('DELETE', `/locations/${location.id}`)).rejects.toThrow('Use tax');
});

test('a scan on a visit to the deleted location stays, and counts by its position', async () => {
  const { admin, asset, kitchen } = await companyWithTwoLocations();
  await admin.scan(asset, { locationId: kitchen.id });

  await admin.call('DELETE', `/locations/${kitchen.id}`);

  expect(await admin.historyOf(asset)).toMatchObject([{ visitedLocationId: null }]);
  expect(await admin.lightOf(asset)).toBe('green');
});

test('a late move to a deleted location is kept as a sighting', async () => {
  const { admin, asset, location, kitchen } = await companyWithTwoLocations();
  await admin.call('DELETE', `/locations/${kitchen.id}`);

  await admin.scan(asset, { kind: 'move', locationId: kitchen.id });

  expect(await admin.historyOf(asset)).toMatchObject([
    { kind: 'confirm', locationId: location.id },
  ]);
});

test('the change log still names a deleted location', async () => {
  const { admin, kitchen } = await companyWithTwoLocations();

  await admin.call('DELETE', `/locations/${kitchen.id}`);

  const names = { [kitchen.id]: 'Harbor Café · Kitchen' };
  expect(await admin.list(`/changes?recordId=${kitchen.id}`)).toMatchObject([
    { action: 'deleted', names },
    { action: 'created', names },
  ]);
});
