import { expect, test } from 'vitest';
import { companyWithOneAsset, emptyCompany } from '../../../testing/companies.ts';
import { daysAgo, FAR_AWAY } from '../../../testing/values.ts';

const NONE = { count: 0, valueCents: 0, unknownCostCount: 0 };
const EMPTY_GROUPS = {
  wrongPlace: NONE,
  missing: NONE,
  unconfirmed: NONE,
  neverScanned: NONE,
  nonWorking: NONE,
  unknownTags: { count: 0 },
  lateTasks: { count: 0 },
  failedTasks: { count: 0 },
  endingAgreements: { count: 0 },
  stoppedBuying: { ...NONE, assetCount: 0, keptCount: 0 },
  belowMinimum: { ...NONE, assetCount: 0, keptCount: 0 },
};

test.each([
  ['wrongPlace', { at: FAR_AWAY }],
  ['missing', { scannedAt: daysAgo(61) }],
  ['unconfirmed', { at: null }],
  ['nonWorking', { working: false }],
])('%s gives its count, its value and how many costs it lacks', async (group, scan) => {
  const { admin, scanner, asset, location } = await companyWithOneAsset();
  await scanner.scan(asset);

  for (const costCents of [120_001, 4999, null]) {
    await scanner.scan(await admin.addAsset(location, { costCents }), scan);
  }

  expect(await admin.get('/attention')).toMatchObject({
    ...EMPTY_GROUPS,
    [group]: { count: 3, valueCents: 125_000, unknownCostCount: 1 },
  });
});

test('a green asset seen on a visit next door counts as in the wrong place', async () => {
  const { admin, scanner, asset } = await companyWithOneAsset();
  const nextDoor = await admin.addLocation();

  await scanner.scan(asset, { locationId: nextDoor.id });

  expect(await admin.get('/attention')).toMatchObject({ wrongPlace: { count: 1 } });
});

test('an asset with two troubles counts in both groups', async () => {
  const { admin, scanner, asset } = await companyWithOneAsset();

  await scanner.scan(asset, { at: FAR_AWAY, working: false });

  expect(await admin.get('/attention')).toMatchObject({
    wrongPlace: { count: 1 },
    nonWorking: { count: 1 },
  });
});

test("the roll-out's progress is the assets that were scanned at least once", async () => {
  const { admin, scanner, location } = await companyWithOneAsset();

  await scanner.scan(await admin.addAsset(location));

  expect(await admin.get('/attention')).toMatchObject({
    assetCount: 2,
    scannedCount: 1,
    neverScanned: { count: 1 },
  });
});

test("an asset that was only ever reported not found is no part of the roll-out's progress", async () => {
  const { admin, scanner, asset } = await companyWithOneAsset();

  await scanner.scan(asset, { kind: 'missing', locationId: asset.locationId });

  expect(await admin.get('/attention')).toMatchObject({ assetCount: 1, scannedCount: 0 });
});

test('an unknown tag counts once, however often it was scanned', async () => {
  const { admin, scanner } = await emptyCompany();

  await scanner.scan({ code: 'NEW-01' });
  await scanner.scan({ code: 'new-01' });

  expect(await admin.get('/attention')).toMatchObject({ unknownTags: { count: 1 } });
});

test('a written-off asset counts nowhere', async () => {
  const { admin, asset } = await companyWithOneAsset({ asset: { working: false } });

  await admin.call('DELETE', `/assets/${asset.id}`, { deleteReason: 'lost' });

  expect(await admin.get('/attention')).toEqual({
    ...EMPTY_GROUPS,
    assetCount: 0,
    scannedCount: 0,
  });
});
