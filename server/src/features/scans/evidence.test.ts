import { expect, test } from 'vitest';
import { companyWithOneAsset } from '../../../testing/companies.ts';
import { daysAgo, FAR_AWAY, metersNorthOf, PIN, scanOf } from '../../../testing/values.ts';

const VAN = { lat: null, lng: null, isVehicle: true };

test('a very vague fix near the pin does not turn a red asset green', async () => {
  const { scanner, asset } = await companyWithOneAsset();
  await scanner.scan(asset, { at: FAR_AWAY, scannedAt: daysAgo(1) });

  await scanner.scan(asset, { at: metersNorthOf(PIN, 222), accuracyM: 3000 });

  expect(await scanner.read(asset)).toMatchObject({ status: 'yellow', reason: 'lowAccuracy' });
});

test('an asset scanned on a visit next door is yellow, and names that visit', async () => {
  const { admin, asset } = await companyWithOneAsset();
  const hotel = await admin.addAccount({ name: 'Hotel' });
  const nextDoor = metersNorthOf(PIN, 111);
  const lobby = await admin.addLocation({ accountId: hotel.id, name: 'Lobby', ...nextDoor });

  await admin.scan(asset, { kind: 'quick', locationId: lobby.id, at: nextDoor });

  expect(await admin.read(asset)).toMatchObject({
    status: 'yellow',
    reason: 'seenElsewhere',
    seenOnVisitTo: 'Hotel · Lobby',
  });
});

test("a van's asset that is scanned on a visit to a customer is yellow", async () => {
  const { admin, location } = await companyWithOneAsset();
  const spare = await admin.addAsset(await admin.addLocation(VAN));

  await admin.scan(spare, { kind: 'quick', locationId: location.id });

  expect(await admin.lightOf(spare)).toBe('yellow');
});

test('an asset picked up on a visit is green, and not in the wrong place', async () => {
  const { admin, asset, location } = await companyWithOneAsset();
  const van = await admin.addLocation(VAN);

  await admin.scan(asset, { kind: 'move', locationId: van.id, visitedLocationId: location.id });

  expect(await admin.lightOf(asset)).toBe('green');
  expect(await admin.list('/attention/wrong-place')).toEqual([]);
});

test('assigning an asset to a van at a desk does not turn it green', async () => {
  const { admin, asset } = await companyWithOneAsset();
  const van = await admin.addLocation(VAN);
  await admin.scan(asset, { at: FAR_AWAY, scannedAt: daysAgo(1) });

  await admin.edit(`/assets/${asset.id}`, { locationId: van.id });

  expect(await admin.read(asset)).toMatchObject({ status: 'yellow', reason: 'notConfirmed' });
});

test('a mocked position counts as none', async () => {
  const { scanner, asset } = await companyWithOneAsset();

  await scanner.scan(asset, { mocked: true });

  expect(await scanner.read(asset)).toMatchObject({ reason: 'noPosition', distanceM: null });
});

test('a mocked position is kept and marked in the history', async () => {
  const { scanner, asset } = await companyWithOneAsset();

  await scanner.scan(asset, { mocked: true });

  expect(await scanner.historyOf(asset)).toMatchObject([{ ...PIN, mocked: true, distanceM: null }]);
});

test('a scan at 0,0 has no position', async () => {
  const { scanner, asset } = await companyWithOneAsset();

  await scanner.scan(asset, { at: { lat: 0, lng: 0 } });

  expect(await scanner.read(asset)).toMatchObject({ status: 'yellow', reason: 'noPosition' });
});

test('a move dated before the purchase is rejected, and blocks no other scan', async () => {
  const { admin, asset, location } = await companyWithOneAsset({
    asset: { purchaseDate: '2024-03-01' },
  });
  const depot = await admin.addLocation(FAR_AWAY);
  const move = { kind: 'move', locationId: depot.id, scannedAt: '2016-01-01T00:00:00Z' } as const;

  const results = await admin.send([scanOf(asset, move), scanOf(asset)]);

  expect(results).toMatchObject([
    { outcome: 'rejected', error: { message: expect.stringContaining('bought on 2024-03-01') } },
    { outcome: 'saved' },
  ]);
  expect(await admin.read(asset)).toMatchObject({ locationId: location.id, status: 'green' });
});
