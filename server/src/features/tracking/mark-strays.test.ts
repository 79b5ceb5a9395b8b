import type { Scan } from '@tracking/domain/schemas/scan';
import { expect, test } from 'vitest';
import { companyWithOneAsset } from '../../../testing/companies.ts';
import { deferredWorkDone } from '../../../testing/deferred-work-done.ts';
import { server } from '../../../testing/server-of-this-file.ts';
import { daysAgo, FAR_AWAY, metersNorthOf, PIN, scanOf } from '../../../testing/values.ts';

/** The diner's kitchen is 1 km from the café, to which the brewer is assigned. */
async function companyWithDiner() {
  const company = await companyWithOneAsset();
  const { admin } = company;
  const diner = await admin.addAccount({ name: 'Pine Diner' });
  const kitchen = await admin.addLocation({ accountId: diner.id, name: 'Kitchen', ...FAR_AWAY });
  const scansAt = ({ id }: { id: string }) => admin.list<Scan>(`/scans?locationId=${id}`);
  return { ...company, diner, kitchen, scansAt };
}

test("a location's scans include a stray that was seen there", async () => {
  const { admin, asset, kitchen, scansAt } = await companyWithDiner();

  await admin.scan(asset, { at: kitchen });

  expect(await scansAt(kitchen)).toMatchObject([
    { accountName: 'Harbor Café', seenAt: { locationId: kitchen.id } },
  ]);
});

test("an account's scans include a stray that was seen at one of its locations", async () => {
  const { admin, asset, diner, kitchen } = await companyWithDiner();

  await admin.scan(asset, { at: kitchen });

  expect(await admin.list(`/scans?accountId=${diner.id}`)).toHaveLength(1);
});

test("a stray between an account's own locations is in its scans once", async () => {
  const { admin, account, asset } = await companyWithOneAsset();
  await admin.addLocation({ accountId: account.id, ...FAR_AWAY });

  await admin.scan(asset, { at: FAR_AWAY });

  expect(await admin.list(`/scans?accountId=${account.id}`)).toHaveLength(1);
});

test('a stray scanned on a visit, with no position, is in the scans of the visited location', async () => {
  const { admin, asset, kitchen, scansAt } = await companyWithDiner();

  await admin.scan(asset, { at: null, locationId: kitchen.id });

  expect(await scansAt(kitchen)).toHaveLength(1);
});

test('a move that was recorded at a location is no stray there', async () => {
  const { admin, asset, kitchen, scansAt } = await companyWithDiner();
  const depot = await admin.addLocation();

  await admin.scan(asset, { kind: 'move', locationId: depot.id, at: kitchen });

  expect(await scansAt(kitchen)).toEqual([]);
});

test('pages give own scans and strays once each, newest first', async () => {
  const { admin, asset, kitchen } = await companyWithDiner();
  const own = await admin.addAsset(kitchen);
  for (const scannedAt of [daysAgo(1), daysAgo(2), daysAgo(3)]) {
    await admin.send([own, asset].map((each) => scanOf(each, { at: kitchen, scannedAt })));
  }

  const paged = await admin.listAllPages(`/scans?locationId=${kitchen.id}&limit=1`);

  expect(paged).toEqual(await admin.allScans());
});

test('a stray is listed once after a backdated move makes the location its own', async () => {
  const { admin, asset, kitchen, scansAt } = await companyWithDiner();
  await admin.scan(asset, { at: kitchen });

  const move = { assetIds: [asset.id], locationId: kitchen.id, movedOn: '2026-03-01' };
  await admin.call('POST', '/assets/move', move);

  expect(await scansAt(kitchen)).toMatchObject([{ locationId: kitchen.id, seenAt: null }]);
});

test('an unknown tag becomes a stray when an asset elsewhere takes it', async () => {
  const { admin, location, kitchen, scansAt } = await companyWithDiner();
  await admin.scan({ code: 'NEW-01' }, { at: kitchen });

  await admin.addAsset(location, { code: 'NEW-01' });

  expect(await scansAt(kitchen)).toHaveLength(1);
});

test('a new location gets the strays that were seen there before', async () => {
  const { admin, asset, scansAt } = await companyWithDiner();
  const spot = metersNorthOf(PIN, 9000);
  await admin.scan(asset, { at: spot });

  const hotel = await admin.addLocation(metersNorthOf(spot, 299));

  await expect.poll(() => scansAt(hotel)).toHaveLength(1);
});

test('a location loses its strays when its pin is corrected to somewhere else', async () => {
  const { admin, asset, kitchen, scansAt } = await companyWithDiner();
  await admin.scan(asset, { at: kitchen });

  await admin.edit(`/locations/${kitchen.id}`, metersNorthOf(kitchen, 5000));

  await expect.poll(() => scansAt(kitchen)).toEqual([]);
});

test('a location loses its strays when its pin is removed', async () => {
  const { admin, asset, kitchen, scansAt } = await companyWithDiner();
  const own = await admin.addAsset(kitchen);
  await admin.send([own, asset].map((each) => scanOf(each, { at: kitchen })));

  await admin.edit(`/locations/${kitchen.id}`, { lat: null, lng: null });

  await expect.poll(() => scansAt(kitchen)).toMatchObject([{ assetId: own.id }]);
});

test('a location gets the earlier strays when a scan sets its first pin', async () => {
  const { admin, asset, scansAt } = await companyWithDiner();
  const spot = metersNorthOf(PIN, 9000);
  const shop = await admin.addLocation({ lat: null, lng: null });
  await admin.scan(asset, { at: spot });

  await admin.scan(await admin.addAsset(shop), { at: spot });

  await expect.poll(() => scansAt(shop)).toHaveLength(2);
});

test('a location gets its strays back when a change of its pin is undone', async () => {
  const { admin, asset, kitchen, scansAt } = await companyWithDiner();
  await admin.scan(asset, { at: kitchen });
  await admin.edit(`/locations/${kitchen.id}`, metersNorthOf(kitchen, 5000));
  await deferredWorkDone(server.db, admin.company.id);

  await admin.call('POST', `/locations/${kitchen.id}/pin/undo`, { version: kitchen.version + 1 });

  await expect.poll(() => scansAt(kitchen)).toHaveLength(1);
});

test('a stray passes to the location next door when its account is deactivated', async () => {
  const { admin, asset, diner, kitchen, scansAt } = await companyWithDiner();
  const nextDoor = await admin.addLocation(metersNorthOf(kitchen, 100));
  await admin.scan(asset, { at: kitchen });

  await admin.edit(`/accounts/${diner.id}`, { active: false });

  await expect.poll(() => scansAt(nextDoor)).toHaveLength(1);
});

test('the scan that set a wrong pin becomes a stray once the pin is corrected', async () => {
  const { admin, kitchen, scansAt } = await companyWithDiner();
  const shop = await admin.addLocation({ lat: null, lng: null });
  await admin.scan(await admin.addAsset(shop), { at: kitchen });

  await admin.edit(`/locations/${shop.id}`, metersNorthOf(kitchen, 5000));

  await expect.poll(() => scansAt(kitchen)).toHaveLength(1);
});

test('a visit that was out of range counts once its pin is corrected to next door', async () => {
  const { admin, asset, kitchen, scansAt } = await companyWithDiner();
  await admin.scan(asset, { locationId: kitchen.id });

  await admin.edit(`/locations/${kitchen.id}`, metersNorthOf(PIN, 100));

  await expect.poll(() => scansAt(kitchen)).toHaveLength(1);
});

test('strays follow a change of the radius', async () => {
  const { admin, asset, kitchen, scansAt } = await companyWithDiner();
  await admin.scan(asset, { at: metersNorthOf(kitchen, 400) });

  await admin.edit('/settings', { radiusMeters: 500 });

  await expect.poll(() => scansAt(kitchen)).toHaveLength(1);
});
