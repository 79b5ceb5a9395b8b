import type { TaskSites } from '@tracking/domain/schemas/task';
import { expect, test } from 'vitest';
import { companyWithOneAsset, emptyCompany } from '../../../testing/companies.ts';
import { setDriver } from '../../../testing/delivery-routes.ts';
import type { Person } from '../../../testing/person.ts';

function driversOf(person: Person, sites: TaskSites): Promise<unknown> {
  return person.call('POST', '/tasks/drivers', sites);
}

const ONE_WITHOUT_DRIVER = { items: [{ driverId: null, siteCount: 1 }] };

test('a location on a route that nobody drives has no driver', async () => {
  const { admin, location } = await companyWithOneAsset({ location: { route: 'North' } });

  expect(await driversOf(admin, { locationId: location.id })).toEqual(ONE_WITHOUT_DRIVER);
});

test('machines are counted by the sites at which they stand', async () => {
  const { admin, scanner, location, asset } = await companyWithOneAsset({
    location: { route: 'North' },
  });
  await setDriver(admin, 'North', scanner);
  const neighbor = await admin.addAsset(location);
  const spare = await admin.addAsset(await admin.addLocation());

  expect(await driversOf(admin, { assetIds: [asset.id, neighbor.id, spare.id] })).toEqual({
    items: [
      { driverId: scanner.member.id, siteCount: 1 },
      { driverId: null, siteCount: 1 },
    ],
  });
});

test('an account’s empty site is left out, since it would get no pickup', async () => {
  const { admin, account } = await companyWithOneAsset();
  await admin.addLocation({ accountId: account.id });

  expect(await driversOf(admin, { accountId: account.id })).toEqual(ONE_WITHOUT_DRIVER);
});

test('another company’s records are no sites', async () => {
  const { account, location, asset } = await companyWithOneAsset();
  const { admin: stranger } = await emptyCompany();
  const sites = { accountId: account.id, locationId: location.id, assetIds: [asset.id] };

  expect(await driversOf(stranger, sites)).toEqual({ items: [] });
});
