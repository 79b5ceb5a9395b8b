import type { UnknownTag } from '@tracking/domain/schemas/attention';
import { expect, test } from 'vitest';
import { companyWithOneAsset, emptyCompany } from '../../../testing/companies.ts';
import { daysAgo, metersNorthOf, PIN } from '../../../testing/values.ts';

const TAGS = '/attention/unknown-tags';

test('the scans of one code key are one tag, as it was last read', async () => {
  const { admin, scanner } = await emptyCompany();

  await scanner.scan({ code: 'NEW-01' });
  await scanner.scan({ code: ']C1new-01\r\n' }, { scannedAt: daysAgo(3) });

  expect(await admin.list(TAGS)).toMatchObject([{ code: 'NEW-01', scanCount: 2 }]);
});

test('a tag says who last scanned it, when, and near which location', async () => {
  const { admin, scanner } = await companyWithOneAsset();
  const scannedAt = daysAgo(1);

  await admin.scan({ code: 'NEW-01' }, { scannedAt: daysAgo(5) });
  await scanner.scan({ code: 'NEW-01' }, { scannedAt, at: metersNorthOf(PIN, 40) });

  const place = { accountName: 'Harbor Café', distanceM: expect.closeTo(40) };
  expect(await admin.list(TAGS)).toMatchObject([
    { sighting: { memberName: 'Sam Scanner', scannedAt, place } },
  ]);
});

test('a tag leaves the list when an asset takes its code', async () => {
  const { admin, scanner, asset } = await companyWithOneAsset();
  await scanner.scan({ code: 'NEW-01' });

  await admin.edit(`/assets/${asset.id}`, { code: 'new-01' });

  expect(await admin.list(TAGS)).toEqual([]);
});

test('a tag names the last deleted asset that had its code', async () => {
  const { admin, scanner, asset, location } = await companyWithOneAsset();
  await admin.call('DELETE', `/assets/${asset.id}`);
  const successor = await admin.addAsset(location, { code: asset.code });
  await admin.call('DELETE', `/assets/${successor.id}`, { deleteReason: 'lost' });

  await scanner.scan({ code: asset.code });

  expect(await admin.list(TAGS)).toMatchObject([
    { deletedAsset: { id: successor.id, locationIsActive: true } },
  ]);
});

test("a tag says when its deleted asset's location has been deactivated", async () => {
  const { admin, scanner, asset, location } = await companyWithOneAsset();
  await admin.call('DELETE', `/assets/${asset.id}`);
  await admin.edit(`/locations/${location.id}`, { active: false });

  await scanner.scan({ code: asset.code });

  expect(await admin.list(TAGS)).toMatchObject([{ deletedAsset: { locationIsActive: false } }]);
});

test('a replaced sticker names the asset that it was on', async () => {
  const { admin, scanner, asset } = await companyWithOneAsset();
  await admin.edit(`/assets/${asset.id}`, { code: 'SECOND' });

  await scanner.scan({ code: asset.code });

  expect(await admin.list(TAGS)).toMatchObject([{ relabeledAsset: { code: 'SECOND' } }]);
});

test('a not-found report for a deleted asset is no tag', async () => {
  const { admin, scanner, asset, location } = await companyWithOneAsset();
  await admin.call('DELETE', `/assets/${asset.id}`);

  await scanner.scan({ code: asset.code }, { kind: 'missing', locationId: location.id });

  expect(await admin.list(TAGS)).toEqual([]);
});

test('the pages give every kind of code once and unchanged, the latest first', async () => {
  const { admin, scanner } = await emptyCompany();
  const codes = ['', 'x'.repeat(7000), '<b>Urn</b>', 'https://example.com/?a=1&b=2'];
  for (const [days, code] of codes.entries()) {
    await scanner.scan({ code }, { scannedAt: daysAgo(days), at: null });
  }

  const tags = await admin.listAllPages<UnknownTag>(`${TAGS}?limit=1`);

  expect(tags.map((tag) => tag.code)).toEqual(codes);
});
