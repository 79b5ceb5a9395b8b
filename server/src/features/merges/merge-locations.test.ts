import type { LoggedChange } from '@tracking/domain/schemas/history';
import { expect, test } from 'vitest';
import { companyWithOneAsset } from '../../../testing/companies.ts';
import { companyWithTwoLocations, mergeLocation } from '../../../testing/merges.ts';
import { companyWithBrewer, payAll, taxRowsOf } from '../../../testing/tax.ts';
import { daysAgo, FAR_AWAY, scanOf } from '../../../testing/values.ts';

test('the survivor gets the assets, scans and stays, and the other is gone', async () => {
  const { admin, asset, location, kitchen } = await companyWithTwoLocations();
  await admin.scan(asset, { locationId: location.id });

  await mergeLocation(admin, location, kitchen);

  expect(await admin.read(asset)).toMatchObject({ locationId: kitchen.id, status: 'green' });
  expect(await admin.list(`/scans?locationId=${kitchen.id}`)).toMatchObject([
    { visitedLocationId: kitchen.id, seenAt: null },
  ]);
  expect(await admin.list(`/stays?locationId=${kitchen.id}`)).toMatchObject([{ movedInAt: null }]);
  expect(await admin.attempt('GET', `/locations/${location.id}`)).toMatchObject({ status: 404 });
});

test('a move between the two is no longer a move', async () => {
  const { admin, asset, location, kitchen } = await companyWithTwoLocations();
  await admin.scan(asset, { kind: 'move', locationId: kitchen.id });

  await mergeLocation(admin, kitchen, location);

  expect(await admin.list(`/stays?assetId=${asset.id}`)).toHaveLength(1);
});

test("lights go by the survivor's pin, as the preview said", async () => {
  const { admin, asset, location, kitchen } = await companyWithTwoLocations(FAR_AWAY);
  await admin.scan(asset);
  const preview = await admin.get(`/locations/${location.id}/merge/preview?intoId=${kitchen.id}`);

  await mergeLocation(admin, location, kitchen);

  expect(preview).toMatchObject({ lightChanges: [{ from: 'green', to: 'red', count: 1 }] });
  expect(await admin.lightOf(asset)).toBe('red');
});

test("the survivor's asset that was seen on a visit to the other is in place", async () => {
  const { admin, asset, location, kitchen } = await companyWithTwoLocations();
  await admin.scan(asset, { locationId: kitchen.id });

  await mergeLocation(admin, kitchen, location);

  expect(await admin.lightOf(asset)).toBe('green');
});

test("another customer's stray becomes the survivor's", async () => {
  const { admin, location, kitchen } = await companyWithTwoLocations();
  const stray = await admin.addAsset(await admin.addLocation(FAR_AWAY));
  await admin.scan(stray, { locationId: location.id });

  await mergeLocation(admin, location, kitchen);

  expect(await admin.list(`/scans?locationId=${kitchen.id}`)).toMatchObject([
    { assetId: stray.id },
  ]);
  expect(await admin.read(stray)).toMatchObject({ lastVisitedLocationId: kitchen.id });
});

test('a late not-found report for the merged location counts', async () => {
  const { admin, asset, location, kitchen } = await companyWithTwoLocations();
  await mergeLocation(admin, location, kitchen);

  await admin.scan(asset, { kind: 'missing', locationId: location.id, at: null });

  expect(await admin.read(asset)).toMatchObject({ reason: 'notFound' });
});

test('a late move follows its target through two merges', async () => {
  const { admin, account, asset, kitchen } = await companyWithTwoLocations();
  const patio = await admin.addLocation({ accountId: account.id });
  const lobby = await admin.addLocation({ accountId: account.id });
  await mergeLocation(admin, patio, lobby);
  await mergeLocation(admin, lobby, kitchen);

  await admin.scan(asset, { kind: 'move', locationId: patio.id, scannedAt: daysAgo(1) });

  expect(await admin.read(asset)).toMatchObject({ locationId: kitchen.id, status: 'green' });
});

test('a scan that is sent again after the merge is a duplicate', async () => {
  const { admin, asset, location, kitchen } = await companyWithTwoLocations();
  const scan = scanOf(asset, { locationId: location.id });
  await admin.send([scan]);
  await mergeLocation(admin, location, kitchen);

  expect(await admin.send([scan])).toMatchObject([{ outcome: 'duplicate' }]);
});

test("the survivor's change log has the other's, and the details that clashed", async () => {
  const { admin, location, kitchen } = await companyWithTwoLocations({ route: 'South' });
  await admin.edit(`/locations/${location.id}`, { route: 'North' });

  await mergeLocation(admin, location, kitchen);

  const [last] = await admin.list<LoggedChange>(`/changes?recordId=${kitchen.id}`);
  expect(last).toMatchObject({
    action: 'merged',
    fields: { mergedInto: { to: 'Kitchen' }, route: { from: 'North', to: 'South' } },
    names: { [location.id]: 'Harbor Café · Front counter' },
  });
});

test('storage is merged into other storage', async () => {
  const { admin } = await companyWithOneAsset();
  const [depot, van] = [await admin.addLocation(), await admin.addLocation()];
  const asset = await admin.addAsset(van);

  await mergeLocation(admin, van, depot);

  expect(await admin.read(asset)).toMatchObject({ locationId: depot.id });
});

test('a location is not merged into itself', async () => {
  const { admin, location } = await companyWithOneAsset();

  await expect(mergeLocation(admin, location, location)).rejects.toThrow('Choose another');
});

test('a location is not merged into one of another owner', async () => {
  const { admin, location } = await companyWithOneAsset();
  const depot = await admin.addLocation();

  await expect(mergeLocation(admin, location, depot)).rejects.toThrow('of the same account');
});

test('an active location is not merged into a deactivated one', async () => {
  const { admin, location, kitchen } = await companyWithTwoLocations();
  await admin.edit(`/locations/${kitchen.id}`, { active: false });

  await expect(mergeLocation(admin, location, kitchen)).rejects.toThrow('Reactivate it first');
});

async function mergedAfterFiling(survivorRate: number) {
  const { admin, account, location } = await companyWithBrewer();
  const kitchen = await admin.addLocation({ accountId: account.id, useTaxRate: survivorRate });
  await admin.call('POST', '/tax/filings', { year: 2024 });
  const filedRows = await taxRowsOf(admin, 2024);
  await mergeLocation(admin, location, kitchen);
  return { admin, kitchen, filedRows };
}

test("a filed year keeps what it filed, and an open one takes the survivor's rate", async () => {
  const { admin, filedRows } = await mergedAfterFiling(10);

  expect(await taxRowsOf(admin, 2024)).toEqual(filedRows);
  expect(await taxRowsOf(admin, 2025)).toMatchObject([{ useTaxRate: 10 }]);
});

test('a merge that leaves the rate alone is no difference from the filed year', async () => {
  const { admin } = await mergedAfterFiling(8.875);

  expect(await admin.list('/tax/differences?year=2024')).toEqual([]);
});

test("a filed year's use tax can be paid after its location was merged", async () => {
  const { admin, kitchen } = await mergedAfterFiling(10);

  await payAll(admin, 2024);

  expect(await admin.list('/tax/payments?year=2024')).toMatchObject([
    { locationId: kitchen.id, amountCents: 10_650 },
  ]);
});

test('a payment keeps its rate', async () => {
  const { admin, account, location } = await companyWithBrewer();
  const kitchen = await admin.addLocation({ accountId: account.id, useTaxRate: 10 });
  await payAll(admin, 2024);

  await mergeLocation(admin, location, kitchen);

  expect(await admin.list('/tax/payments?year=2024')).toMatchObject([
    { locationId: kitchen.id, useTaxRate: 8.875 },
  ]);
});
