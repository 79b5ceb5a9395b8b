import type { Scan } from '@tracking/domain/schemas/scan';
import { expect, test } from 'vitest';
import { companyWithOneAsset } from '../../../testing/companies.ts';
import { daysAgo, scanOf } from '../../../testing/values.ts';

test('history names who scanned what, and where it was assigned', async () => {
  const { admin, scanner, asset } = await companyWithOneAsset();

  await scanner.scan(asset);

  expect(await admin.historyOf(asset)).toMatchObject([
    {
      memberName: 'Sam Scanner',
      assetName: 'Brewer',
      accountName: 'Harbor Café',
      locationName: 'Front counter',
    },
  ]);
});

test('a scan with a poor fix is marked as low accuracy', async () => {
  const { scanner, asset } = await companyWithOneAsset();

  await scanner.scan(asset, { accuracyM: 101 });

  expect(await scanner.historyOf(asset)).toMatchObject([{ lowAccuracy: true }]);
});

test('pages give every scan once, newest first, also across scans of one instant', async () => {
  const { scanner, asset } = await companyWithOneAsset();
  const [newest, tied, oldest] = [daysAgo(1), daysAgo(2), daysAgo(3)];
  const times = [tied, oldest, tied, newest, tied];
  await scanner.send(times.map((scannedAt) => scanOf(asset, { scannedAt })));

  const scans = await scanner.listAllPages<Scan>('/scans?limit=2');

  expect(scans.map((scan) => scan.scannedAt)).toEqual([newest, tied, tied, tied, oldest]);
});

test("a range of dates takes whole days in the company's time zone, also one of 23 hours", async () => {
  const { admin, asset } = await companyWithOneAsset();
  await admin.edit('/settings', { timeZone: 'America/Los_Angeles' });
  await admin.send([
    scanOf(asset, { scannedAt: '2025-03-08T23:59:59-08:00', note: 'before' }),
    scanOf(asset, { scannedAt: '2025-03-09T00:00:00-08:00', note: 'first' }),
    scanOf(asset, { scannedAt: '2025-03-09T23:59:59-07:00', note: 'last' }),
    scanOf(asset, { scannedAt: '2025-03-10T00:00:00-07:00', note: 'after' }),
  ]);

  const scans = await admin.list<Scan>('/scans?from=2025-03-09&to=2025-03-09');

  expect(scans.map((scan) => scan.note)).toEqual(['last', 'first']);
});

test('a scan made on a visit elsewhere names the site visited', async () => {
  const { admin, scanner, asset } = await companyWithOneAsset();
  const diner = await admin.addAccount({ name: 'Pine Diner' });
  const kitchen = await admin.addLocation({ accountId: diner.id, name: 'Kitchen' });

  await scanner.scan(asset, { locationId: kitchen.id });

  expect(await scanner.historyOf(asset)).toMatchObject([
    { visitedAccountName: 'Pine Diner', visitedLocationName: 'Kitchen' },
  ]);
});

test('the scan of an unknown tag reads as an ordinary one once an asset has taken it', async () => {
  const { admin, scanner, location } = await companyWithOneAsset();
  await scanner.scan({ code: 'NEW-01' }, { kind: 'unknown' });

  const asset = await admin.addAsset(location, { code: 'NEW-01' });

  expect(await admin.historyOf(asset)).toMatchObject([{ kind: 'confirm' }]);
});

test("an asset entered by mistake keeps its scans, but they leave the customer's history", async () => {
  const { admin, scanner, account, asset } = await companyWithOneAsset();
  await scanner.scan(asset);

  await admin.call('DELETE', `/assets/${asset.id}`, { deleteReason: 'mistake' });

  expect(await admin.historyOf(asset)).toHaveLength(1);
  expect(await admin.list(`/scans?accountId=${account.id}`)).toEqual([]);
});
