import type { UnscannedLocation } from '@tracking/domain/schemas/attention';
import { expect, test } from 'vitest';
import { companyWithOneAsset, emptyCompany } from '../../../testing/companies.ts';

test("a location's row tallies its never-scanned assets, beside its progress", async () => {
  const { admin, scanner, location } = await companyWithOneAsset({ asset: { costCents: 120_000 } });
  await admin.addAsset(location, { costCents: null });
  await scanner.scan(await admin.addAsset(location, { costCents: 999 }));

  expect(await admin.list('/attention/never-scanned')).toMatchObject([
    {
      id: location.id,
      count: 2,
      valueCents: 120_000,
      unknownCostCount: 1,
      assetCount: 3,
      scannedCount: 1,
    },
  ]);
});

test('a location leaves the list when its last asset is scanned', async () => {
  const { admin, scanner, asset } = await companyWithOneAsset();

  await scanner.scan(asset);

  expect(await admin.list('/attention/never-scanned')).toEqual([]);
});

test('the pages give each location once, the most value first', async () => {
  const { admin } = await emptyCompany();
  for (const costCents of [500, 100, 90_000, 500]) {
    await admin.addAsset(await admin.addLocation(), { costCents });
  }

  const rows = await admin.listAllPages<UnscannedLocation>('/attention/never-scanned?limit=2');

  expect(rows.map((row) => row.valueCents)).toEqual([90_000, 500, 500, 100]);
});
