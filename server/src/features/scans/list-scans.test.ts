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
