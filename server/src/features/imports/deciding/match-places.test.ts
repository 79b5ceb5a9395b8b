import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { Import } from '@tracking/domain/schemas/import';
import type { ImportChoices } from '@tracking/domain/schemas/import-choices';
import { expect, test } from 'vitest';
import { companyWithOneAsset, emptyCompany } from '../../../../testing/companies.ts';
import { commitList, importList, previewList } from '../../../../testing/imports.ts';
import type { Person } from '../../../../testing/person.ts';

/** An urn for each "account,location". */
function urnsAt(...places: string[]) {
  const lines = places.map((place, index) => `URN-${1000 + index},Urn,${place}`);
  return ['Code,Name,Account,Location', ...lines];
}

async function placesOfUrns(admin: Person) {
  const urns = await admin.listAllPages<AssetWithStatus>('/assets?q=urn&limit=200');
  return urns.map((urn) => `${urn.accountName ?? ''},${urn.locationName}`);
}

async function matchUnknownPlace(
  admin: Person,
  { id, choices, unknownPlaces }: Import,
  match: Omit<ImportChoices['placeMatches'][number], 'key'>,
) {
  const placeMatches = [{ key: unknownPlaces[0]?.key, ...match }];
  return admin.call<Import>('PUT', `/import/${id}`, { ...choices, placeMatches });
}

test.each([
  ['both names, in any case,', ' HARBOR CAFÉ ,front counter', 'Harbor Café,Front counter'],
  ['an account alone', 'Harbor Café,', 'Harbor Café,Front counter'],
  ['a location alone', ',depot', ',Depot'],
  ['neither', ',', ',Storage'],
])('a row with %s goes from "%s" to "%s"', async (_given, cells, place) => {
  const { admin } = await companyWithOneAsset();
  await admin.addLocation({ name: 'Depot' });

  await importList(admin, 'assets', urnsAt(cells));

  expect(await placesOfUrns(admin)).toEqual([place]);
});

test('an account alone is rejected when it has several locations', async () => {
  const { admin, account } = await companyWithOneAsset();
  await admin.addLocation({ accountId: account.id });

  const preview = await previewList(admin, 'assets', urnsAt('Harbor Café,'));

  expect(preview.errors).toMatchObject([{ message: 'This account has 2 locations. Name one.' }]);
});

test('a deactivated location takes no asset', async () => {
  const { admin } = await emptyCompany();
  const depot = await admin.addLocation({ name: 'Depot' });
  await admin.edit(`/locations/${depot.id}`, { active: false });

  const preview = await previewList(admin, 'assets', urnsAt(',Depot'), { createPlaces: true });

  expect(preview.errors).toMatchObject([{ message: 'This location is deactivated.' }]);
});

test('unknown places reject their rows, and are each listed once', async () => {
  const { admin } = await companyWithOneAsset();
  const list = urnsAt('Pier Diner,Bar', 'pier diner,', 'Harbor Café,Patio', ',Front counter');

  const preview = await previewList(admin, 'assets', list);

  expect(preview.rejectedRows).toBe(4);
  expect(preview.unknownPlaces).toMatchObject([
    { missing: 'account', accountName: 'Pier Diner', rowCount: 2 },
    { missing: 'location', accountName: 'Harbor Café', locationName: 'Patio' },
    { missing: 'location', accountName: null, locationName: 'Front counter' },
  ]);
});

test('one flat sheet creates its accounts, their locations and storage', async () => {
  const { admin } = await emptyCompany();
  const list = urnsAt('Pier Diner,Bar', 'PIER DINER,bar', 'Pier Diner,', 'Inn,', ',Depot');

  await importList(admin, 'assets', list, { createPlaces: true });

  expect(await placesOfUrns(admin)).toEqual([
    'Pier Diner,Bar',
    'Pier Diner,Bar',
    'Pier Diner,Bar',
    'Inn,Main location',
    ',Depot',
  ]);
});

test('a rejected row creates no place', async () => {
  const { admin } = await emptyCompany();

  await importList(admin, 'assets', ['Code,Name,Account', 'URN-1,,Inn'], { createPlaces: true });

  expect(await admin.list('/accounts')).toEqual([]);
});

test('an account alone keeps its previewed location when earlier rows add another', async () => {
  const { admin } = await companyWithOneAsset();
  const list = urnsAt(...Array<string>(300).fill('Harbor Café,Patio'), 'Harbor Café,');

  await importList(admin, 'assets', list, { createPlaces: true });

  expect((await placesOfUrns(admin)).at(300)).toBe('Harbor Café,Front counter');
});

test('an unknown account that is matched to an existing one is not created', async () => {
  const { admin, account } = await companyWithOneAsset();
  const preview = await previewList(admin, 'assets', urnsAt('Harbour,'), { createPlaces: true });

  await commitList(admin, await matchUnknownPlace(admin, preview, { accountId: account.id }));

  expect(await placesOfUrns(admin)).toEqual(['Harbor Café,Front counter']);
});

test('a matched location moves an asset, even from a location of the same name', async () => {
  const { admin, asset, location } = await companyWithOneAsset();
  const inn = await admin.addAccount();
  const { id: locationId } = await admin.addLocation({ accountId: inn.id, name: location.name });
  const list = ['Code,Location', 'BR-001,At the inn'];
  const preview = await previewList(admin, 'assets', list, { updateExisting: true });

  await commitList(admin, await matchUnknownPlace(admin, preview, { locationId }));

  expect(await admin.read(asset)).toMatchObject({ locationId });
});

test("a match to another company's location settles nothing", async () => {
  const { admin } = await companyWithOneAsset();
  const { location } = await companyWithOneAsset();
  const preview = await previewList(admin, 'assets', urnsAt(',Depot'));

  const matched = await matchUnknownPlace(admin, preview, { locationId: location.id });

  expect(matched.rejectedRows).toBe(1);
});

test('names that differ by a doubled or no-break space create one place', async () => {
  const { admin } = await emptyCompany();
  const list = urnsAt('Pier Diner,Top bar', 'Pier\u00a0Diner,Top  bar');

  await importList(admin, 'assets', list, { createPlaces: true });

  expect(await placesOfUrns(admin)).toEqual(['Pier Diner,Top bar', 'Pier Diner,Top bar']);
});
