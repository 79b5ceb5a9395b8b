import type { LoggedChange } from '@tracking/domain/schemas/history';
import type { SyncPage } from '@tracking/domain/schemas/sync';
import { expect, test } from 'vitest';
import { companyOnNorth, routeNamed, setDriver } from '../../../testing/delivery-routes.ts';
import { importList } from '../../../testing/imports.ts';
import type { Person } from '../../../testing/person.ts';

async function rename(admin: Person, from: string, name: string) {
  const { id, version } = await routeNamed(admin, from);
  return admin.attempt('PUT', `/routes/${id}`, { version, name });
}

function putOn(admin: Person, route: string | null, ...locations: { id: string }[]) {
  const locationIds = locations.map(({ id }) => id);
  return admin.call('POST', '/locations/set-route', { locationIds, route });
}

/** Gives a function that downloads what has changed since now. */
async function syncedPhone(person: Person): Promise<() => Promise<SyncPage>> {
  const { cursor } = await person.get<SyncPage>('/sync');
  return () => person.get(`/sync?cursor=${cursor}`);
}

test('a name in another case means the same route', async () => {
  const { admin } = await companyOnNorth();

  const location = await admin.addLocation({ route: 'NORTH' });

  expect(location.route).toBe('North');
});

test('a file that only spells a route otherwise changes nothing', async () => {
  const { admin, account, location } = await companyOnNorth();
  const list = ['Account,Location,Route', `${account.name},${location.name},north`];

  const done = await importList(admin, 'locations', list, { updateExisting: true });

  expect(done).toMatchObject({ updatedRows: 0, unchangedRows: 1 });
});

test('a new driver reaches phones at their next sync', async () => {
  const { admin, scanner } = await companyOnNorth();
  const sync = await syncedPhone(scanner);

  await setDriver(admin, 'North', scanner);

  expect((await sync()).routeDrivers).toEqual([{ route: 'North', driverId: scanner.member.id }]);
});

test('a deactivated member stays on their route, but drives nothing', async () => {
  const { admin, scanner } = await companyOnNorth();
  await setDriver(admin, 'North', scanner);
  const sync = await syncedPhone(admin);

  await admin.editMember(scanner.member, { active: false });

  expect((await sync()).routeDrivers).toEqual([]);
  expect(await routeNamed(admin, 'North')).toMatchObject({ driverId: scanner.member.id });
});

test('a deactivated member cannot be made a driver', async () => {
  const { admin, scanner } = await companyOnNorth();
  await admin.editMember(scanner.member, { active: false });

  await expect(setDriver(admin, 'North', scanner)).rejects.toThrow('This person is deactivated.');
});

test('a renamed route keeps its driver and its locations, on phones too', async () => {
  const { admin, scanner, location } = await companyOnNorth();
  await setDriver(admin, 'North', scanner);
  const sync = await syncedPhone(scanner);

  await rename(admin, 'North', 'Uptown');

  expect(await sync()).toMatchObject({
    routeDrivers: [{ route: 'Uptown', driverId: scanner.member.id }],
    locations: [{ id: location.id, route: 'Uptown' }],
  });
});

test("a route cannot take another's name", async () => {
  const { admin } = await companyOnNorth();
  await admin.addLocation({ route: 'South' });

  expect(await rename(admin, 'North', 'south')).toMatchObject({ status: 409 });
});

test('a route with no location and no driver is gone, and its name is free', async () => {
  const { admin } = await companyOnNorth();
  await putOn(admin, null, await admin.addLocation({ route: 'South' }));
  expect(await admin.list('/routes')).toMatchObject([{ name: 'North' }]);

  expect(await rename(admin, 'North', 'SOUTH')).toMatchObject({ body: { name: 'SOUTH' } });
});

test('a route that has lost its locations keeps its driver', async () => {
  const { admin, scanner, location } = await companyOnNorth();
  await setDriver(admin, 'North', scanner);

  await putOn(admin, null, location);

  expect(await admin.list('/routes')).toMatchObject([
    { name: 'North', driverId: scanner.member.id, stopCount: 0 },
  ]);
});

test('many locations are put on a route at once', async () => {
  const { admin, location } = await companyOnNorth();
  const others = [await admin.addLocation(), await admin.addLocation({ route: 'South' })];

  const reply = await putOn(admin, 'north', location, ...others);

  expect(reply).toEqual({ changed: 2 });
  expect(await admin.list('/locations?route=North')).toHaveLength(3);
});

test('the change log names the new driver', async () => {
  const { admin, scanner } = await companyOnNorth();
  await setDriver(admin, 'North', scanner);

  const [change] = await admin.list<LoggedChange>('/changes?recordType=route');

  expect(change?.fields).toEqual({ driverId: { from: null, to: scanner.member.id } });
  expect(Object.values(change?.names ?? {}).toSorted()).toEqual(['North', 'Sam Scanner']);
});
