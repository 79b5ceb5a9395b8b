import type { MisplacedAsset } from '@tracking/domain/schemas/attention';
import { expect, test } from 'vitest';
import { companyWithOneAsset } from '../../../testing/companies.ts';
import type { Person } from '../../../testing/person.ts';
import { daysAgo, metersNorthOf, PIN } from '../../../testing/values.ts';

const SPOT = metersNorthOf(PIN, 1000);

async function twoAssetsSeenAtOneSpot() {
  const company = await companyWithOneAsset();
  const { admin, scanner, asset, location } = company;
  await scanner.scan(asset, { at: SPOT, accuracyM: 5 });
  await scanner.scan(await admin.addAsset(location), {
    at: metersNorthOf(SPOT, 30),
    accuracyM: 40,
  });
  return company;
}

async function suggestedPin(admin: Person) {
  const [row] = await admin.list<MisplacedAsset>('/attention/wrong-place');
  return row?.pinCorrection;
}

test('assets seen together away from the pin suggest the most accurate of their fixes', async () => {
  const { admin } = await twoAssetsSeenAtOneSpot();

  expect(await suggestedPin(admin)).toMatchObject({ ...SPOT, assetCount: 2 });
});

test('saving the suggested pin turns them all green', async () => {
  const { admin, location } = await twoAssetsSeenAtOneSpot();

  await admin.call('PUT', `/locations/${location.id}`, await suggestedPin(admin));

  expect(await admin.get('/assets/counts')).toMatchObject({ green: 2, red: 0 });
});

test('one asset alone suggests no pin', async () => {
  const { admin, scanner, asset } = await companyWithOneAsset();

  await scanner.scan(asset, { at: SPOT });

  expect(await suggestedPin(admin)).toBeNull();
});

test.each([
  ['is confirmed in place', { at: PIN }],
  ['was last seen in place, and is overdue', { at: PIN, scannedAt: daysAgo(45) }],
  ['was seen at yet another spot', { at: metersNorthOf(SPOT, 400) }],
])('no pin is suggested when a third asset %s', async (_, scan) => {
  const { admin, scanner, location } = await twoAssetsSeenAtOneSpot();

  await scanner.scan(await admin.addAsset(location), scan);

  expect(await suggestedPin(admin)).toBeNull();
});

test('no pin is suggested when the driver was visiting another location at that spot', async () => {
  const { admin, scanner, location } = await twoAssetsSeenAtOneSpot();
  const other = await admin.addLocation(SPOT);

  await scanner.scan(await admin.addAsset(location), { at: SPOT, locationId: other.id });

  expect(await suggestedPin(admin)).toBeNull();
});

test('an asset that was never scanned does not speak against the new pin', async () => {
  const { admin, location } = await twoAssetsSeenAtOneSpot();

  await admin.addAsset(location);

  expect(await suggestedPin(admin)).toMatchObject(SPOT);
});
