import type { MisplacedAsset } from '@tracking/domain/schemas/attention';
import { describe, expect, test } from 'vitest';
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

test('an asset that was moved in from far off does not speak for the old pin', async () => {
  const { admin, location } = await twoAssetsSeenAtOneSpot();
  const delivered = await admin.addAsset(await admin.addLocation());

  await admin.scan(delivered, { kind: 'move', locationId: location.id, at: SPOT });

  expect(await suggestedPin(admin)).toMatchObject(SPOT);
});

describe('a pin that one scan set', () => {
  async function pinnedByScan({ isOnVisit = false } = {}) {
    const company = await companyWithOneAsset({ location: { lat: null, lng: null } });
    const locationId = isOnVisit ? company.location.id : null;
    await company.scanner.scan(company.asset, { scannedAt: daysAgo(9), locationId });
    return { ...company, other: await company.admin.addAsset(company.location) };
  }

  test('is doubted when one other asset is seen elsewhere, though the first is in place', async () => {
    const { admin, scanner, asset, other } = await pinnedByScan();
    await scanner.scan(asset);

    await scanner.scan(other, { at: SPOT });

    expect(await suggestedPin(admin)).toMatchObject({
      ...SPOT,
      assetCount: 1,
      unconfirmedPin: { scan: { assetId: asset.id } },
    });
  });

  test('is doubted when the next scan of that same asset is elsewhere', async () => {
    const { admin, scanner, asset } = await pinnedByScan();

    await scanner.scan(asset, { at: SPOT });

    expect(await suggestedPin(admin)).toMatchObject(SPOT);
  });

  test('is trusted when that asset was seen at the pin again before it left', async () => {
    const { admin, scanner, asset } = await pinnedByScan();
    await scanner.scan(asset, { scannedAt: daysAgo(5) });

    await scanner.scan(asset, { at: SPOT });

    expect(await suggestedPin(admin)).toBeNull();
  });

  test('is trusted once another asset has been scanned there', async () => {
    const { admin, scanner, other } = await pinnedByScan();
    await scanner.scan(other, { scannedAt: daysAgo(5) });

    await scanner.scan(other, { at: SPOT });

    expect(await suggestedPin(admin)).toBeNull();
  });

  test('is trusted when the scan was made on a visit to the location', async () => {
    const { admin, scanner, other } = await pinnedByScan({ isOnVisit: true });

    await scanner.scan(other, { at: SPOT });

    expect(await suggestedPin(admin)).toBeNull();
  });

  test('is not confirmed by a scan with no position', async () => {
    const { admin, scanner, other } = await pinnedByScan();
    await scanner.scan(other, { at: null, scannedAt: daysAgo(5) });

    await scanner.scan(other, { at: SPOT });

    expect(await suggestedPin(admin)).toMatchObject(SPOT);
  });
});
