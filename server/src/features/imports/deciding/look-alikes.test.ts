import { expect, test } from 'vitest';
import { emptyCompany } from '../../../../testing/companies.ts';
import { commitList, previewList } from '../../../../testing/imports.ts';

const TWO_SPELLINGS = ['Code,Name,Account', 'KT-1,Urn,Joes Garage', "KT-2,Urn,Joe's Garage"];

test.each([
  ['accounts', ['Account', "Joe's Garage"]],
  ['locations', ['Account,Location', "Joe's Garage,Bay"]],
  ['assets', ['Code,Name,Account', "KT-1,Urn,Joe's Garage"]],
] as const)("a list of %s warns of a name like an account's", async (kind, list) => {
  const { admin } = await emptyCompany();
  const { id } = await admin.addAccount({ name: 'Joes Garage' });

  const preview = await previewList(admin, kind, [...list], { createPlaces: true });

  expect(preview.lookAlikes).toMatchObject([
    { row: 2, name: "Joe's Garage", similarName: 'Joes Garage', accountId: id },
  ]);
});

test("a list warns of a name like an earlier row's", async () => {
  const { admin } = await emptyCompany();

  const preview = await previewList(admin, 'assets', TWO_SPELLINGS);

  expect(preview.lookAlikes).toMatchObject([
    { row: 3, similarName: 'Joes Garage', accountId: null },
  ]);
});

test('two spellings in a list make one account once they are matched', async () => {
  const { admin } = await emptyCompany();
  const preview = await previewList(admin, 'assets', TWO_SPELLINGS);
  const placeMatches = [{ key: preview.lookAlikes[0]?.key, accountName: 'Joes Garage' }];
  await admin.call('PUT', `/import/${preview.id}`, { createPlaces: true, placeMatches });

  await commitList(admin, preview);

  expect(await admin.list('/assets')).toMatchObject([
    { accountName: 'Joes Garage' },
    { accountName: 'Joes Garage' },
  ]);
});

test.each([
  ['locations', ['Account,Location', "Pier,Joe's Bar"]],
  ['assets', ['Code,Name,Account,Location', "KT-1,Urn,Pier,Joe's Bar"]],
] as const)("a list of %s warns of a name like a location's", async (kind, list) => {
  const { admin } = await emptyCompany();
  const account = await admin.addAccount({ name: 'Pier' });
  const { id } = await admin.addLocation({ accountId: account.id, name: 'Joes Bar' });

  const preview = await previewList(admin, kind, [...list], { createPlaces: true });

  expect(preview.lookAlikes).toMatchObject([{ row: 2, similarName: 'Joes Bar', locationId: id }]);
});

test('new locations are compared only within their account', async () => {
  const { admin } = await emptyCompany();
  const list = ['Account,Location', 'Pier,Joes Bar', "Quay,Joe's Bar", "Pier,Joe's Bar"];

  const preview = await previewList(admin, 'locations', list, { createPlaces: true });

  expect(preview.lookAlikes).toMatchObject([{ row: 4, recordType: 'location', locationId: null }]);
});
