import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import { expect, test } from 'vitest';
import { companyWithOneAsset, emptyCompany } from '../../../testing/companies.ts';
import { csvRowsAt } from '../../../testing/exported-files.ts';
import { importList } from '../../../testing/imports.ts';
import { moveOn } from '../../../testing/tax.ts';

const INSTALLED = { movedInAt: '2022-04-02T00:00:00.000Z', beganWithInstall: true, assumed: false };

async function companyWithInstalledUrn() {
  const { admin } = await emptyCompany();
  const list = ['Code,Name,Purchase date,Install date', 'KT-1,Urn,2022-03-14,2022-04-02'];
  await importList(admin, 'assets', list);
  const [urn] = await admin.list<AssetWithStatus>('/assets');
  return { admin, urn: urn as AssetWithStatus };
}

test('the first stay is on record from the install date, long before the import', async () => {
  const { admin, urn } = await companyWithInstalledUrn();

  const stays = await admin.list(`/stays?assetId=${urn.id}&to=2022-04-02&assumed=false`);

  expect(stays).toMatchObject([INSTALLED]);
});

test('there is no stay before the install date', async () => {
  const { admin, urn } = await companyWithInstalledUrn();

  expect(await admin.list(`/stays?assetId=${urn.id}&to=2022-04-01`)).toEqual([]);
});

test.each([
  ['2022-04-01', true],
  ['2022-04-02', false],
])("on %s, the property listing's place is assumed: %s", async (date, isAssumed) => {
  const { admin } = await companyWithInstalledUrn();

  expect(await admin.list(`/tax/property/assets?date=${date}`)).toMatchObject([{ isAssumed }]);
});

test('a move that is dated earlier overrules the install date', async () => {
  const { admin, urn } = await companyWithInstalledUrn();

  await moveOn(admin, '2022-03-20', urn, await admin.addLocation());

  expect(await admin.list(`/stays?assetId=${urn.id}`)).toMatchObject([
    { movedInAt: '2022-03-20T00:00:00.000Z' },
    { movedInAt: null, beganWithInstall: false },
  ]);
});

test('an update gives an existing asset its install date', async () => {
  const { admin, asset } = await companyWithOneAsset();
  const list = ['Code,Install date', 'BR-001,2022-04-02'];

  await importList(admin, 'assets', list, { updateExisting: true });

  expect(await admin.list(`/stays?assetId=${asset.id}`)).toMatchObject([INSTALLED]);
});

test('the export of an asset that has moved gives the day on which it came to its location', async () => {
  const { admin, urn } = await companyWithInstalledUrn();
  await moveOn(admin, '2024-06-01', urn, await admin.addLocation());

  expect(await csvRowsAt(admin, '/exports/assets')).toMatchObject([
    { 'Install date': '2024-06-01' },
  ]);
});
