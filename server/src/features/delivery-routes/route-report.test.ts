import type { RouteReport } from '@tracking/domain/schemas/delivery-route';
import { expect, test } from 'vitest';
import { companyWithOneAsset } from '../../../testing/companies.ts';
import { companyOnNorth, routeNamed } from '../../../testing/delivery-routes.ts';
import { daysAgo, FAR_AWAY, metersNorthOf, PIN } from '../../../testing/values.ts';

/** One stop is green, one is overdue, and at one a machine of two was passed over. */
async function routeOfThreeStops() {
  const { admin, scanner, account, asset } = await companyOnNorth();
  await scanner.scan(asset);

  const onNorth = { accountId: account.id, route: 'North' };
  const overdue = await admin.addLocation({ ...onNorth, name: 'Overdue', ...FAR_AWAY });
  await scanner.scan(await admin.addAsset(overdue), { at: overdue, scannedAt: daysAgo(40) });

  const half = await admin.addLocation({ ...onNorth, name: 'Half', ...metersNorthOf(PIN, 5000) });
  await scanner.scan(await admin.addAsset(half), { at: half });
  await admin.addAsset(half);
  return admin;
}

test('a route counts its stops that are due and visited, and its machines scanned in time', async () => {
  const admin = await routeOfThreeStops();

  expect(await routeNamed(admin, 'North')).toMatchObject({
    stopCount: 3,
    dueCount: 2,
    visitedCount: 2,
    assetCount: 4,
    inTimeCount: 2,
  });
});

test('the lists behind the figures give the same rows', async () => {
  const admin = await routeOfThreeStops();
  const { inTimeSince } = await admin.get<RouteReport>('/routes');
  const stops = '/locations/counts?route=North&sort=name';

  expect(await admin.list(`${stops}&due=true`)).toMatchObject([
    { name: 'Half' },
    { name: 'Overdue' },
  ]);
  expect(await admin.list(`${stops}&visited=false`)).toMatchObject([{ name: 'Overdue' }]);
  expect(await admin.list(`/assets?route=North&scannedSince=${inTimeSince}`)).toHaveLength(2);
  expect(await admin.list(`/assets?route=North&notScannedSince=${inTimeSince}`)).toHaveLength(2);
});

test('a machine that was scanned far away leaves its stop unvisited', async () => {
  const { admin, scanner, asset } = await companyOnNorth();

  await scanner.scan(asset, { at: FAR_AWAY });

  expect(await routeNamed(admin, 'North')).toMatchObject({ dueCount: 1, visitedCount: 0 });
});

test('a stop at which nothing was found is visited, and still due', async () => {
  const { admin, scanner, asset, location } = await companyOnNorth();

  await scanner.scan(asset, { kind: 'missing', locationId: location.id });

  expect(await routeNamed(admin, 'North')).toMatchObject({ dueCount: 1, visitedCount: 1 });
});

test("customers' locations on no route are counted, but not storage", async () => {
  const { admin } = await companyWithOneAsset();

  expect(await admin.get('/routes')).toMatchObject({ items: [], unroutedCount: 1 });
});
