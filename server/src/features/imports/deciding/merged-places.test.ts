import type { Account } from '@tracking/domain/schemas/account';
import type { Location } from '@tracking/domain/schemas/location';
import { expect, test } from 'vitest';
import { emptyCompany } from '../../../../testing/companies.ts';
import { importList, previewList } from '../../../../testing/imports.ts';
import { mergeAccount, mergeLocation } from '../../../../testing/merges.ts';
import type { Person } from '../../../../testing/person.ts';

const HEADERS = 'Code,Name,Customer number,Account,Location,Address';
const SHEET = [HEADERS, 'KT-1,Urn,7,Pier,Main,1 Dock Rd', 'KT-2,Urn,8,Harbor,Main,2 Quay St'];
const ALL = { createPlaces: true, updateExisting: true };

/** Harbor, number 8, is merged into Pier. Its site is then "Main (Harbor)". */
async function adminAfterMerge(): Promise<Person> {
  const { admin } = await emptyCompany();
  await importList(admin, 'assets', SHEET, ALL);
  const [harbor, pier] = (await admin.list('/accounts')) as [Account, Account];
  await mergeAccount(admin, harbor, pier);
  return admin;
}

async function mergeTheSites(admin: Person): Promise<void> {
  const [main, other] = (await admin.list('/locations?q=Pier')) as [Location, Location];
  await mergeLocation(admin, other, main);
}

test('the sheet from before a merge of accounts changes nothing', async () => {
  const admin = await adminAfterMerge();

  expect(await previewList(admin, 'assets', SHEET, ALL)).toMatchObject({ unchangedRows: 2 });
});

test('the sheet from before a merge of locations changes nothing', async () => {
  const admin = await adminAfterMerge();
  await mergeTheSites(admin);

  expect(await previewList(admin, 'assets', SHEET, ALL)).toMatchObject({ unchangedRows: 2 });
});

test('a site is still found when a second merge has renamed it', async () => {
  const { admin } = await emptyCompany();
  await importList(admin, 'assets', SHEET, ALL);
  const [harbor, pier] = (await admin.list('/accounts')) as [Account, Account];
  const quay = await admin.addAccount({ name: 'Quay' });
  await mergeAccount(admin, harbor, quay);
  await mergeAccount(admin, quay, pier);

  expect(await previewList(admin, 'assets', SHEET, ALL)).toMatchObject({ unchangedRows: 2 });
});

test.each([
  ['name', 'KT-3,Urn,,Harbor,Main,'],
  ['number', 'KT-3,Urn,8,,Main,'],
  ['address', 'KT-3,Urn,,Harbor,,2 Quay St'],
])("a new asset finds a merged account's site by its old %s", async (_, row) => {
  const admin = await adminAfterMerge();

  await importList(admin, 'assets', [HEADERS, row]);

  expect(await admin.list('/assets?code=KT-3')).toMatchObject([
    { accountName: 'Pier', locationName: 'Main (Harbor)' },
  ]);
});

test("a merged location's address finds the survivor", async () => {
  const admin = await adminAfterMerge();
  await mergeTheSites(admin);

  await importList(admin, 'assets', [HEADERS, 'KT-3,Urn,,Pier,,2 Quay St']);

  expect(await admin.list('/assets?code=KT-3')).toMatchObject([{ locationName: 'Main' }]);
});

test('an account that has taken the name since keeps its own rows', async () => {
  const admin = await adminAfterMerge();
  await admin.addAccount({ name: 'Harbor' });

  await importList(admin, 'assets', [HEADERS, 'KT-3,Urn,,Harbor,Main,'], ALL);

  expect(await admin.list('/assets?code=KT-3')).toMatchObject([{ accountName: 'Harbor' }]);
});

test('the old name with another number is a new customer', async () => {
  const admin = await adminAfterMerge();

  await importList(admin, 'assets', [HEADERS, 'KT-3,Urn,9,Harbor,Main,'], ALL);

  expect(await admin.list('/assets?code=KT-3')).toMatchObject([{ accountName: 'Harbor' }]);
});

test("a merged account's own row is held back", async () => {
  const admin = await adminAfterMerge();

  const preview = await previewList(admin, 'accounts', ['Account', 'Harbor']);

  expect(preview).toMatchObject({ validRows: 0, holds: [{ reason: 'removed', rows: [2] }] });
});

test("a merged location's own row is held back", async () => {
  const admin = await adminAfterMerge();
  await mergeTheSites(admin);

  const preview = await previewList(admin, 'locations', ['Account,Location', 'Harbor,Main'], ALL);

  expect(preview).toMatchObject({ validRows: 0, holds: [{ reason: 'removed', rows: [2] }] });
});
