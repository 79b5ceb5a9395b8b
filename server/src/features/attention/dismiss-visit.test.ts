import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import { expect, test } from 'vitest';
import { companyWithOneAsset } from '../../../testing/companies.ts';
import type { Person } from '../../../testing/person.ts';
import {
  daysAgo,
  FAR_AWAY,
  metersNorthOf,
  PIN,
  type ScanOptions,
} from '../../../testing/values.ts';

async function seenOnVisitNextDoor(scan: ScanOptions = {}) {
  const company = await companyWithOneAsset();
  const { admin, scanner, asset } = company;
  const nextDoor = await admin.addLocation({ name: 'Next door', ...metersNorthOf(PIN, 111) });
  await scanner.scan(asset, { locationId: nextDoor.id, scannedAt: daysAgo(2), ...scan });
  return { ...company, nextDoor, asset: await admin.read(asset) };
}

function dismissVisit(
  admin: Person,
  { id, version, lastScanId }: AssetWithStatus,
): Promise<AssetWithStatus> {
  const path = `/attention/wrong-place/${id}/dismiss-visit`;
  return admin.call('POST', path, { version, scanId: lastScanId });
}

test.each([
  ['within the radius', {}, 'inPlace'],
  ['outside the radius', { at: FAR_AWAY }, 'wrongPlace'],
  ['with a very vague fix', { accuracyM: 3000 }, 'lowAccuracy'],
  ['with no position', { at: null }, 'noPosition'],
])('a scan %s then counts like any other such scan', async (_, scan, reason) => {
  const { admin, asset } = await seenOnVisitNextDoor(scan);

  expect(await dismissVisit(admin, asset)).toMatchObject({ reason });
});

test('the asset leaves Wrong place', async () => {
  const { admin, asset } = await seenOnVisitNextDoor();

  await dismissVisit(admin, asset);

  expect(await admin.list('/attention/wrong-place')).toEqual([]);
});

test('a later scan on a visit elsewhere counts afresh', async () => {
  const { admin, scanner, asset, nextDoor } = await seenOnVisitNextDoor();
  await dismissVisit(admin, asset);

  await scanner.scan(asset, { locationId: nextDoor.id });

  expect(await admin.read(asset)).toMatchObject({ reason: 'seenElsewhere' });
});

test('an older move that arrives late does not bring the visit back', async () => {
  const { admin, asset, location } = await seenOnVisitNextDoor();
  await dismissVisit(admin, asset);

  await admin.scan(asset, { kind: 'move', locationId: location.id, scannedAt: daysAgo(5) });

  expect(await admin.lightOf(asset)).toBe('green');
});

test('the answer is refused when the asset has been scanned again', async () => {
  const { admin, scanner, asset, nextDoor } = await seenOnVisitNextDoor();

  await scanner.scan(asset, { locationId: nextDoor.id });

  await expect(dismissVisit(admin, asset)).rejects.toThrow(/409.*scanned again/);
});

test('the answer is refused when the asset has been reassigned since the scan', async () => {
  const { admin, asset } = await seenOnVisitNextDoor();
  const third = await admin.addLocation();

  const reassigned = await admin.edit<AssetWithStatus>(`/assets/${asset.id}`, {
    locationId: third.id,
  });

  await expect(dismissVisit(admin, reassigned)).rejects.toThrow(/409.*reassigned/);
});

test('the answer is logged once, however often it is sent', async () => {
  const { admin, asset } = await seenOnVisitNextDoor();

  await dismissVisit(admin, asset);
  await dismissVisit(admin, asset);

  expect(await admin.list(`/changes?recordId=${asset.id}`)).toMatchObject([
    { memberName: 'Ada Admin', fields: { dismissedVisit: { to: 'Storage · Next door' } } },
    { action: 'created' },
  ]);
});

test('phones get the answer with their next download', async () => {
  const { admin, scanner, asset } = await seenOnVisitNextDoor();
  const { cursor } = await scanner.get<{ cursor: string }>('/sync');

  await dismissVisit(admin, asset);

  expect(await scanner.get(`/sync?cursor=${cursor}`)).toMatchObject({
    assets: [{ id: asset.id, lastVisitedLocationId: null }],
  });
});
