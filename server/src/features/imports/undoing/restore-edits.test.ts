import type { Stay } from '@tracking/domain/schemas/history';
import type { ImportKind } from '@tracking/domain/import/fields';
import { expect, test } from 'vitest';
import { companyWithOneAsset } from '../../../../testing/companies.ts';
import { addField, categoryNamed } from '../../../../testing/definitions.ts';
import { importList, undoList, undoPreviewOf } from '../../../../testing/imports.ts';
import type { Person } from '../../../../testing/person.ts';
import { storedRecordsOf } from '../../../../testing/stored-records.ts';
import { companyWithBrewer, payAll } from '../../../../testing/tax.ts';
import { daysAgo } from '../../../../testing/values.ts';

async function update(admin: Person, list: string[], kind: ImportKind = 'assets') {
  const imported = await importList(admin, kind, list, {
    updateExisting: true,
    createPlaces: true,
  });
  expect(imported).toMatchObject({ updatedRows: list.length - 1 });
  return imported;
}

/** Undoes the import, and gives the fields that its preview said would be left. */
async function leftByUndoing(admin: Person, imported: { id: string }) {
  const { leftovers } = await undoPreviewOf(admin, imported);
  expect(await undoList(admin, imported)).toMatchObject({ state: 'undone' });
  return leftovers.map(({ fieldLabel, reason }) => [fieldLabel, reason]);
}

test('a field that has changed again is left, and the others are restored', async () => {
  const { admin, asset } = await companyWithBrewer();
  const imported = await update(admin, ['Code,Name,Cost', 'BR-001,Urn,999.00']);
  await admin.edit(`/assets/${asset.id}`, { name: 'Kettle' });

  expect(await leftByUndoing(admin, imported)).toEqual([['Name', 'changed']]);
  expect(await admin.read(asset)).toMatchObject({ name: 'Kettle', costCents: 120_000 });
});

test('a move to a new location is taken out of the history, and the location removed', async () => {
  const { admin, scanner, asset } = await companyWithOneAsset();
  await scanner.scan(asset);
  const before = await storedRecordsOf(admin);
  const imported = await update(admin, ['Code,Name,Location', 'BR-001,Brewer,Shed']);

  expect(await undoPreviewOf(admin, imported)).toMatchObject({
    removed: { location: 1 },
    restored: { asset: 1 },
  });
  await undoList(admin, imported);

  expect(await storedRecordsOf(admin)).toEqual(before);
});

test('a scan made after the undone move belongs to where the asset was', async () => {
  const { admin, scanner, asset, location } = await companyWithOneAsset();
  const imported = await update(admin, ['Code,Name,Location', 'BR-001,Brewer,Shed']);
  await scanner.scan(asset);

  await undoList(admin, imported);

  expect(await admin.historyOf(asset)).toMatchObject([{ locationId: location.id }]);
  expect(await admin.lightOf(asset)).toBe('green');
});

test("an asset that a driver has moved since stays there, without the import's stay", async () => {
  const { admin, asset, location } = await companyWithOneAsset();
  const depot = await admin.addLocation();
  const imported = await update(admin, ['Code,Name,Location', 'BR-001,Brewer,Shed']);
  await admin.scan(asset, { kind: 'move', locationId: depot.id });

  expect(await leftByUndoing(admin, imported)).toEqual([['Assigned to', 'changed']]);
  expect(await admin.list<Stay>(`/stays?assetId=${asset.id}`)).toMatchObject([
    { locationId: depot.id },
    { locationId: location.id },
  ]);
});

test('a mark that a driver has repeated since is left', async () => {
  const { admin, asset } = await companyWithOneAsset();
  const imported = await update(admin, ['Code,Name,Working', 'BR-001,Brewer,No']);
  await admin.scan(asset, { working: false });

  expect(await leftByUndoing(admin, imported)).toEqual([['Condition', 'changed']]);
});

test("a late mark that lost to the import's counts once that is undone", async () => {
  const { admin, asset } = await companyWithOneAsset();
  const imported = await update(admin, ['Code,Name,Working', 'BR-001,Brewer,No']);
  await admin.scan(asset, { working: false, scannedAt: daysAgo(1) });

  await undoList(admin, imported);

  expect(await admin.read(asset)).toMatchObject({ working: false });
});

test('an earlier category comes back under the name that it has now', async () => {
  const { admin, asset } = await companyWithOneAsset({ asset: { category: 'Brewers' } });
  const imported = await update(admin, ['Code,Name,Category', 'BR-001,Brewer,Urns']);
  const { id, version } = await categoryNamed(admin, 'Brewers');
  await admin.call('PUT', `/categories/${id}`, { version, name: 'Drip' });

  await undoList(admin, imported);

  expect(await admin.read(asset)).toMatchObject({ category: 'Drip' });
  expect(await admin.list('/categories')).toHaveLength(1);
});

test('a cost is left if a salvage value entered since would exceed the earlier one', async () => {
  const { admin, asset } = await companyWithBrewer();
  const imported = await update(admin, ['Code,Name,Cost', 'BR-001,Brewer,5000.00']);
  await admin.edit(`/assets/${asset.id}`, { salvageCents: 200_000 });

  expect(await leftByUndoing(admin, imported)).toEqual([['Cost', 'conflict']]);
});

test('use tax that has been paid since stays paid', async () => {
  const { admin, asset } = await companyWithBrewer();
  const imported = await update(admin, ['Code,Name,Use tax paid', 'BR-001,Brewer,Yes']);
  await admin.edit(`/assets/${asset.id}`, { useTaxPaid: false });
  await payAll(admin, 2024);

  expect(await leftByUndoing(admin, imported)).toEqual([['Use tax', 'taxPaid']]);
});

test('an account that the import deactivated comes back with its locations', async () => {
  const { admin } = await companyWithOneAsset();
  await admin.addLocation({ accountId: (await admin.addAccount({ name: 'Gull Diner' })).id });
  const before = await storedRecordsOf(admin);
  const imported = await update(admin, ['Account,Active', 'Gull Diner,No'], 'accounts');

  expect(await leftByUndoing(admin, imported)).toEqual([]);
  expect(await storedRecordsOf(admin)).toEqual(before);
});

test('a location that the import activated stays active once it holds an asset', async () => {
  const { admin } = await companyWithOneAsset();
  const shed = await admin.addLocation({ name: 'Shed' });
  await admin.edit(`/locations/${shed.id}`, { active: false });
  const imported = await update(admin, ['Location,Active', 'Shed,Yes'], 'locations');
  await admin.addAsset(shed);

  expect(await leftByUndoing(admin, imported)).toEqual([['Status', 'holdsAssets']]);
});

test('a pin comes back with its source, and with the lights that it gave', async () => {
  const { admin, scanner, asset } = await companyWithOneAsset();
  await scanner.scan(asset);
  const before = await storedRecordsOf(admin);
  const list = ['Account,Location,Latitude,Longitude', 'Harbor Café,Front counter,45.5,-122.6'];
  const imported = await update(admin, list, 'locations');
  expect(await admin.lightOf(asset)).toBe('red');

  await undoList(admin, imported);

  expect(await storedRecordsOf(admin)).toEqual(before);
});

test('a choice that has been taken off its list does not come back', async () => {
  const { admin, asset } = await companyWithOneAsset();
  const field = await addField(admin, { name: 'Plug', type: 'choice', options: ['A', 'B'] });
  await admin.edit(`/assets/${asset.id}`, { extra: { [field.id]: 'A' } });
  const imported = await update(admin, ['Code,Name,Plug', 'BR-001,Brewer,B']);
  await admin.call('PUT', `/fields/${field.id}`, { version: field.version, options: ['B'] });

  expect(await leftByUndoing(admin, imported)).toEqual([['Plug', 'deleted']]);
});

test('a customer number that another account has taken is left', async () => {
  const { admin } = await companyWithOneAsset();
  const { id } = await admin.addAccount({ name: 'Gull Diner', customerNumber: 'C1' });
  const list = ['Account,Customer number,Record ID', `Gull Diner,C2,${id}`];
  const imported = await update(admin, list, 'accounts');
  await admin.addAccount({ customerNumber: 'C1' });

  expect(await leftByUndoing(admin, imported)).toEqual([['Customer number', 'taken']]);
});
