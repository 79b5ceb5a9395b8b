import type { Location } from '@tracking/domain/schemas/location';
import { expect, test } from 'vitest';
import { companyWithOneAsset, emptyCompany } from '../../../testing/companies.ts';
import type { Person } from '../../../testing/person.ts';
import { FAR_AWAY, metersNorthOf, PIN } from '../../../testing/values.ts';

const NO_PIN = { lat: null, lng: null };

function edit(person: Person, { id }: Location, changes: object): Promise<Location> {
  return person.edit(`/locations/${id}`, changes);
}

function undo(person: Person, { id, version }: Location): Promise<Location> {
  return person.call('POST', `/locations/${id}/pin/undo`, { version });
}

test.each([
  ['moved', FAR_AWAY],
  ['removed', NO_PIN],
])('a pin that was %s comes back with its source', async (_, change) => {
  const { admin, scanner, asset, location } = await companyWithOneAsset({ location: NO_PIN });
  await scanner.scan(asset);
  const { lastPinChange } = await admin.get<Location>(`/locations/${location.id}`);
  const changed = await edit(admin, location, change);

  expect(await undo(admin, changed)).toMatchObject({ ...PIN, lastPinChange });
});

test('the lights follow the pin back', async () => {
  const { admin, scanner, asset, location } = await companyWithOneAsset();
  await scanner.scan(asset, { at: FAR_AWAY });

  await undo(admin, await edit(admin, location, FAR_AWAY));

  expect(await admin.lightOf(asset)).toBe('red');
});

test('two moves are undone one after the other', async () => {
  const { admin, location } = await companyWithOneAsset();
  await edit(admin, location, FAR_AWAY);
  const movedTwice = await edit(admin, location, metersNorthOf(PIN, 5000));

  expect(await undo(admin, await undo(admin, movedTwice))).toMatchObject(PIN);
});

test('an undo is refused when someone has moved the pin again', async () => {
  const { admin, location } = await companyWithOneAsset();
  const moved = await edit(admin, location, FAR_AWAY);
  await edit(admin, location, metersNorthOf(PIN, 5000));

  await expect(undo(admin, moved)).rejects.toThrow('stale_edit');
});

test("a location's first pin has nothing to go back to", async () => {
  const { admin, location } = await companyWithOneAsset();

  await expect(undo(admin, location)).rejects.toThrow('no earlier pin');
});

test('a vehicle does not get back the pin that it had as storage', async () => {
  const { admin } = await emptyCompany();
  const van = await edit(admin, await admin.addLocation(), { isVehicle: true });

  await expect(undo(admin, van)).rejects.toThrow(/answered 4.*vehicle/);
});

test('an undo is logged', async () => {
  const { admin, location } = await companyWithOneAsset();

  await undo(admin, await edit(admin, location, FAR_AWAY));

  const [lastChange] = await admin.list(`/changes?recordId=${location.id}`);
  expect(lastChange).toMatchObject({ fields: { lat: { from: FAR_AWAY.lat, to: PIN.lat } } });
});
