import type { Location } from '@tracking/domain/schemas/location';
import { expect, test } from 'vitest';
import { companyWithOneAsset } from '../../../testing/companies.ts';
import { daysAgo, FAR_AWAY, metersNorthOf, PIN, scanOf } from '../../../testing/values.ts';

const NO_PIN = { lat: null, lng: null };

async function companyWithUnpinnedSite() {
  const company = await companyWithOneAsset({ location: NO_PIN });
  const readSite = () => company.admin.get<Location>(`/locations/${company.location.id}`);
  return { ...company, readSite };
}

test('the first good fix sets a missing pin', async () => {
  const { scanner, asset, readSite } = await companyWithUnpinnedSite();

  await scanner.send([
    scanOf(asset, { at: metersNorthOf(PIN, 50) }),
    scanOf(asset, { at: PIN, scannedAt: daysAgo(1) }),
  ]);

  expect(await readSite()).toMatchObject(PIN);
});

test('the scan that sets the pin turns its asset green', async () => {
  const { scanner, asset } = await companyWithUnpinnedSite();

  await scanner.scan(asset);

  expect(await scanner.lightOf(asset)).toBe('green');
});

test("a new pin measures the location's other assets", async () => {
  const { admin, asset, location } = await companyWithUnpinnedSite();
  const neighbour = await admin.addAsset(location);
  await admin.scan(neighbour, { accuracyM: 150 });

  await admin.scan(asset);

  expect(await admin.lightOf(neighbour)).toBe('green');
});

test('a scan that arrives late does not bring back a pin that was removed since', async () => {
  const { admin, asset, location } = await companyWithOneAsset();
  await admin.edit(`/locations/${location.id}`, NO_PIN);

  await admin.scan(asset, { scannedAt: daysAgo(1) });

  expect(await admin.get(`/locations/${location.id}`)).toMatchObject(NO_PIN);
});

test('a poor fix sets no pin', async () => {
  const { scanner, asset, readSite } = await companyWithUnpinnedSite();

  await scanner.scan(asset, { accuracyM: 1500 });

  expect(await readSite()).toMatchObject(NO_PIN);
});

test('a scan made on a visit elsewhere sets no pin', async () => {
  const { admin, asset, readSite } = await companyWithUnpinnedSite();
  const elsewhere = await admin.addLocation();

  await admin.scan(asset, { kind: 'quick', locationId: elsewhere.id });

  expect(await readSite()).toMatchObject(NO_PIN);
});

test('a move to a location that the server lacks sets no pin at the old one', async () => {
  const { admin, asset, readSite } = await companyWithUnpinnedSite();

  await admin.scan(asset, { kind: 'move', locationId: crypto.randomUUID() });

  expect(await readSite()).toMatchObject(NO_PIN);
});

test('the scan that an asset is created from sets the pin', async () => {
  const { admin, location, readSite } = await companyWithUnpinnedSite();
  const scan = scanOf({ code: 'NEW-01' }, { kind: 'unknown' });
  await admin.send([scan]);

  await admin.addAsset(location, { code: 'NEW-01', scanClientId: scan.clientId });

  expect(await readSite()).toMatchObject(PIN);
});

test('a move made at its target sets the pin', async () => {
  const { admin, location, readSite } = await companyWithUnpinnedSite();
  const spare = await admin.addAsset(await admin.addLocation(FAR_AWAY));

  await admin.scan(spare, {
    kind: 'move',
    locationId: location.id,
    visitedLocationId: location.id,
  });

  expect(await readSite()).toMatchObject(PIN);
});

test("a move to storage made at a customer's sets no pin", async () => {
  const { admin, asset, location } = await companyWithOneAsset();
  const depot = await admin.addLocation(NO_PIN);

  await admin.scan(asset, { kind: 'move', locationId: depot.id, visitedLocationId: location.id });

  expect(await admin.get(`/locations/${depot.id}`)).toMatchObject(NO_PIN);
});

test("a quick scan beside another location's pin sets none, and leaves the asset yellow", async () => {
  const { admin, asset, readSite } = await companyWithUnpinnedSite();
  await admin.addLocation(metersNorthOf(PIN, 90));

  await admin.scan(asset, { kind: 'quick' });

  expect(await readSite()).toMatchObject(NO_PIN);
  expect(await admin.lightOf(asset)).toBe('yellow');
});

test('a quick scan over 100 m from every pin sets one', async () => {
  const { admin, asset, readSite } = await companyWithUnpinnedSite();
  await admin.addLocation(metersNorthOf(PIN, 110));

  await admin.scan(asset, { kind: 'quick' });

  expect(await readSite()).toMatchObject(PIN);
});

test('a pin set earlier in the same batch keeps a stray from pinning its own site there', async () => {
  const { admin, asset: stray, readSite } = await companyWithUnpinnedSite();
  const local = await admin.addAsset(await admin.addLocation(NO_PIN));

  await admin.send([
    scanOf(stray, { kind: 'quick' }),
    scanOf(local, { kind: 'quick', scannedAt: daysAgo(0.01) }),
  ]);

  expect(await readSite()).toMatchObject(NO_PIN);
});

test('an asset made at a desk from an unknown tag sets no pin', async () => {
  const { admin, location, readSite } = await companyWithUnpinnedSite();
  const scan = scanOf({ code: 'NEW-01' });
  await admin.send([scan]);

  await admin.addAsset(location, { code: 'NEW-01', unknownScanId: scan.clientId });

  expect(await readSite()).toMatchObject(NO_PIN);
});

test('attaching an unknown tag to an asset sets no pin', async () => {
  const { admin, asset, readSite } = await companyWithUnpinnedSite();
  await admin.scan({ code: 'NEW-01' });

  await admin.edit(`/assets/${asset.id}`, { code: 'NEW-01' });

  expect(await readSite()).toMatchObject(NO_PIN);
});

test('an asset in a vehicle is in place wherever it is scanned', async () => {
  const { admin } = await companyWithOneAsset();
  const van = await admin.addLocation({ ...NO_PIN, isVehicle: true });
  const spare = await admin.addAsset(van);
  await admin.scan(spare, { at: PIN, scannedAt: daysAgo(1) });

  await admin.scan(spare, { at: metersNorthOf(PIN, 20_000) });

  expect(await admin.lightOf(spare)).toBe('green');
});
