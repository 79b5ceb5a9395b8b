import { expect, test } from 'vitest';
import { companyWithOneAsset } from '../../../testing/companies.ts';
import { metersNorthOf, PIN, scanOf } from '../../../testing/values.ts';

const farFromThePin = { kind: 'unknown', at: metersNorthOf(PIN, 1000) } as const;

test('an asset created from a scan is green by that scan', async () => {
  const { admin, location } = await companyWithOneAsset();
  const scan = scanOf({ code: 'NEW-01' }, farFromThePin);
  await admin.send([scan]);

  const asset = await admin.addAsset(location, { code: 'NEW-01', scanClientId: scan.clientId });

  expect(asset).toMatchObject({ status: 'green', distanceM: 0, lastScanId: scan.clientId });
});

test('an asset created from a scan that arrives later is green once it does', async () => {
  const { admin, location } = await companyWithOneAsset();
  const scan = scanOf({ code: 'NEW-01' }, farFromThePin);
  const asset = await admin.addAsset(location, { code: 'NEW-01', scanClientId: scan.clientId });

  await admin.send([scan]);

  expect(await admin.lightOf(asset)).toBe('green');
});

test('a new asset takes the unknown scans of its code, measured from its location', async () => {
  const { admin, account, location } = await companyWithOneAsset();
  await admin.scan({ code: 'new-01' }, farFromThePin);

  const asset = await admin.addAsset(location, { code: 'NEW-01' });

  expect(await admin.historyOf(asset)).toMatchObject([
    { accountId: account.id, distanceM: expect.closeTo(1000) },
  ]);
});

test('an asset given a replacement sticker takes its scans', async () => {
  const { admin, asset } = await companyWithOneAsset();
  await admin.scan({ code: 'NEW-01' });

  await admin.edit(`/assets/${asset.id}`, { code: 'NEW-01' });

  expect(await admin.lightOf(asset)).toBe('green');
});

test('a restored asset takes the scans made while it was deleted', async () => {
  const { admin, asset } = await companyWithOneAsset();
  await admin.call('DELETE', `/assets/${asset.id}`);
  await admin.scan({ code: asset.code });

  await admin.call('POST', `/assets/${asset.id}/restore`);

  expect(await admin.lightOf(asset)).toBe('green');
});

test("another company's unknown scans of the code are left alone", async () => {
  const ours = await companyWithOneAsset();
  const theirs = await companyWithOneAsset();
  await theirs.scanner.scan({ code: 'NEW-01' });

  await ours.admin.addAsset(ours.location, { code: 'NEW-01' });

  expect(await theirs.admin.allScans()).toMatchObject([{ assetId: null }]);
});

test('an asset takes the scan it was created from, though the code was mistyped', async () => {
  const { admin, location } = await companyWithOneAsset();
  const scan = scanOf({ code: 'NEW-O1' }, { typed: true });
  await admin.send([scan]);

  const asset = await admin.addAsset(location, { code: 'NEW-01', scanClientId: scan.clientId });

  expect(asset.status).toBe('green');
});

test('a move made while the code was unknown takes effect once an asset has the code', async () => {
  const { admin, asset } = await companyWithOneAsset();
  const depot = await admin.addLocation();
  await admin.call('DELETE', `/assets/${asset.id}`);
  await admin.scan(asset, { kind: 'move', locationId: depot.id });

  await admin.call('POST', `/assets/${asset.id}/restore`);

  expect(await admin.read(asset)).toMatchObject({ locationId: depot.id });
});

test('an asset made at a desk from an unknown tag is measured like any other', async () => {
  const { admin, location } = await companyWithOneAsset();
  const scan = scanOf({ code: 'NEW-O1' }, farFromThePin);
  await admin.send([scan]);

  const asset = await admin.addAsset(location, { code: 'NEW-01', unknownScanId: scan.clientId });

  expect(asset).toMatchObject({ status: 'red', distanceM: expect.closeTo(1000) });
});

test("another member's scan does not place a new asset", async () => {
  const { admin, scanner, location } = await companyWithOneAsset();
  const scan = scanOf({ code: 'NEW-01' }, farFromThePin);
  await scanner.send([scan]);

  const asset = await admin.addAsset(location, { code: 'NEW-01', scanClientId: scan.clientId });

  expect(asset.status).toBe('red');
});

test('attaching a misread tag under its right code leaves no unknown tag', async () => {
  const { admin, asset } = await companyWithOneAsset();
  const scan = scanOf({ code: 'NEW-O1' });
  await admin.send([scanOf({ code: 'NEW-O1' }), scan]);

  await admin.edit(`/assets/${asset.id}`, { code: 'NEW-01', unknownScanId: scan.clientId });

  expect(await admin.list('/attention/unknown-tags')).toEqual([]);
});
