import { expect, test } from 'vitest';
import { companyWithOneAsset, emptyCompany } from '../../../testing/companies.ts';
import { metersNorthOf } from '../../../testing/values.ts';

const NO_PIN = { lat: null, lng: null };

test('a new company has one storage location, with no tax rate', async () => {
  const { admin } = await emptyCompany();

  expect(await admin.list('/locations')).toMatchObject([{ accountId: null, useTaxRate: null }]);
});

test('a location name is unique in its account', async () => {
  const { admin, account } = await companyWithOneAsset();

  const twin = admin.addLocation({ accountId: account.id, name: 'FRONT COUNTER' });

  await expect(twin).rejects.toThrow('has a location with this name');
});

test('two accounts can each have a location of the same name', async () => {
  const { admin, location } = await companyWithOneAsset();
  const other = await admin.addAccount();

  const namesake = await admin.addLocation({ accountId: other.id, name: location.name });

  expect(namesake.name).toBe(location.name);
});

test('a tax rate keeps its four decimals', async () => {
  const { admin } = await emptyCompany();

  expect(await admin.addLocation({ useTaxRate: 7.3125 })).toMatchObject({ useTaxRate: 7.3125 });
});

test('only an administrator sets a tax rate', async () => {
  const { admin, location } = await companyWithOneAsset();
  const editor = await admin.addEditor();

  await expect(editor.edit(`/locations/${location.id}`, { useTaxRate: 0 })).rejects.toThrow('403');
});

test("an editor's save leaves the tax rate that they cannot see", async () => {
  const { admin, location } = await companyWithOneAsset({ location: { useTaxRate: 8.875 } });
  const editor = await admin.addEditor();

  await editor.edit(`/locations/${location.id}`, { notes: 'Use the back door' });

  expect(await admin.get(`/locations/${location.id}`)).toMatchObject({ useTaxRate: 8.875 });
});

test('correcting the pin measures its assets again', async () => {
  const { admin, asset, location } = await companyWithOneAsset();
  const realSpot = metersNorthOf(location, 1000);
  await admin.scan(asset, { at: realSpot });

  await admin.edit(`/locations/${location.id}`, realSpot);

  expect(await admin.lightOf(asset)).toBe('green');
});

test('removing the pin leaves its assets unconfirmed', async () => {
  const { admin, asset, location } = await companyWithOneAsset();
  await admin.scan(asset);

  await admin.edit(`/locations/${location.id}`, NO_PIN);

  expect(await admin.read(asset)).toMatchObject({ reason: 'notConfirmed', distanceM: null });
});

test('a form that was opened before a scan set the pin cannot remove it', async () => {
  const { admin, asset, location } = await companyWithOneAsset({ location: NO_PIN });
  await admin.scan(asset);

  const reply = await admin.attempt('PUT', `/locations/${location.id}`, location);

  expect(reply).toMatchObject({ status: 409, body: { code: 'stale_edit' } });
});

test('a location cannot change account', async () => {
  const { admin, location } = await companyWithOneAsset();

  const change = admin.edit(`/locations/${location.id}`, { accountId: null });

  await expect(change).rejects.toThrow('stays with its account');
});

test('a location that holds an asset cannot be deactivated', async () => {
  const { admin, location } = await companyWithOneAsset();

  const deactivation = admin.edit(`/locations/${location.id}`, { active: false });

  await expect(deactivation).rejects.toThrow('still holds assets');
});

test('storage that turns out to be a vehicle loses its pin', async () => {
  const { admin } = await emptyCompany();
  const van = await admin.addLocation();

  const edited = await admin.edit(`/locations/${van.id}`, { isVehicle: true });

  expect(edited).toMatchObject({ isVehicle: true, lat: null });
});
