import { randomUUID } from 'node:crypto';
import type { Location } from '@tracking/domain/schemas/location';
import { expect, test } from 'vitest';
import { companyWithOneAsset, emptyCompany } from '../../../testing/companies.ts';
import { importList } from '../../../testing/imports.ts';
import { daysAgo, FAR_AWAY, PIN } from '../../../testing/values.ts';

const HEADER = 'Account,Location,Latitude,Longitude';

test('a pin from a scan names that scan, its asset, its member and its time', async () => {
  const { admin, scanner, asset, location } = await companyWithOneAsset({
    location: { lat: null, lng: null },
  });
  const scan = { clientId: randomUUID(), scannedAt: daysAgo(2) };

  await scanner.scan(asset, scan);

  const { lastPinChange } = await admin.get<Location>(`/locations/${location.id}`);
  expect(lastPinChange).toEqual({
    source: 'scan',
    changedAt: scan.scannedAt,
    memberName: 'Sam Scanner',
    scan: { id: scan.clientId, assetId: asset.id, assetName: 'Brewer', assetCode: 'BR-001' },
    earlierPin: null,
  });
});

test("a new location's pin names who entered it", async () => {
  const { location } = await companyWithOneAsset();

  expect(location.lastPinChange).toMatchObject({ source: 'entered', memberName: 'Ada Admin' });
});

test('a moved pin names who moved it, and where it was', async () => {
  const { admin, location } = await companyWithOneAsset();
  const editor = await admin.addEditor();

  const moved = await editor.edit<Location>(`/locations/${location.id}`, FAR_AWAY);

  expect(moved.lastPinChange).toMatchObject({ memberName: 'Eddie Editor', earlierPin: PIN });
});

test("saving another field leaves the pin's source", async () => {
  const { admin, location } = await companyWithOneAsset();

  const edited = await admin.edit<Location>(`/locations/${location.id}`, { route: 'North' });

  expect(edited.lastPinChange).toEqual(location.lastPinChange);
});

test('the pin of an imported location says so', async () => {
  const { admin } = await emptyCompany();

  await importList(admin, 'locations', [HEADER, ',Depot,47.5,-122.3']);

  expect(await admin.list('/locations?q=depot')).toMatchObject([
    { lastPinChange: { source: 'imported', memberName: 'Ada Admin' } },
  ]);
});

test('a pin that an import moved says so', async () => {
  const { admin, location } = await companyWithOneAsset();
  const list = [HEADER, 'Harbor Café,Front counter,47.5,-122.3'];

  await importList(admin, 'locations', list, { updateExisting: true });

  expect(await admin.get(`/locations/${location.id}`)).toMatchObject({
    lastPinChange: { source: 'imported', earlierPin: PIN },
  });
});
