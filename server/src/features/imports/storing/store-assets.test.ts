import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import { expect, test } from 'vitest';
import { companyWithOneAsset, emptyCompany } from '../../../../testing/companies.ts';
import { importList } from '../../../../testing/imports.ts';
import type { Person } from '../../../../testing/person.ts';
import { daysAgo, metersNorthOf, PIN } from '../../../../testing/values.ts';

const UPDATE = { updateExisting: true };

async function importBrewer(admin: Person) {
  await importList(admin, 'assets', ['Code,Name', 'BR-001,Brewer']);
  const [brewer] = await admin.list<AssetWithStatus>('/assets');
  return brewer as AssetWithStatus;
}

test.each([
  ['a new', 'BR-002'],
  ['an existing', 'BR-001'],
])('every field of %s asset is stored', async (_which, code) => {
  const { admin } = await companyWithOneAsset();
  const list = [
    'Code;Name;Category;Serial;Purchase date;Cost;Salvage value;Useful life;Working;Use tax paid',
    `${code};Brewer, twin;Coffee;SN-77;2025-01-01;1.249,50;100;7;no;yes`,
  ];

  await importList(admin, 'assets', list, UPDATE);

  expect(await admin.list('/assets?q=sn-77')).toMatchObject([
    {
      code,
      name: 'Brewer, twin',
      category: 'Coffee',
      serial: 'SN-77',
      purchaseDate: '2025-01-01',
      costCents: 1249_50,
      salvageCents: 100_00,
      usefulLifeYears: 7,
      working: false,
      useTaxPaid: true,
    },
  ]);
});

test('an imported asset is like one made with the form', async () => {
  const { admin } = await emptyCompany();

  const { id, code, createdAt, ...imported } = await importBrewer(admin);

  expect(await admin.addAsset({ id: imported.locationId })).toMatchObject(imported);
});

test('codes that look like numbers are stored as they are written', async () => {
  const { admin } = await emptyCompany();

  await importList(admin, 'assets', ['Code,Name', '000420,Urn', '12.500,Urn']);

  expect(await admin.list('/assets')).toMatchObject([{ code: '12.500' }, { code: '000420' }]);
});

test('an imported asset has a first placement, under which an earlier scan is filed', async () => {
  const { admin, scanner } = await emptyCompany();
  const brewer = await importBrewer(admin);

  await scanner.scan(brewer, { scannedAt: daysAgo(3) });

  expect(await admin.historyOf(brewer)).toMatchObject([{ locationId: brewer.locationId }]);
});

test('an imported asset is logged under whoever committed it', async () => {
  const { admin } = await emptyCompany();

  const brewer = await importBrewer(admin);

  expect(await admin.list(`/changes?recordId=${brewer.id}`)).toMatchObject([
    { action: 'created', memberName: 'Ada Admin', fields: { code: { from: null, to: 'BR-001' } } },
  ]);
});

test('new and updated assets reach a phone with its next sync', async () => {
  const { admin, scanner } = await companyWithOneAsset();
  const { cursor } = await scanner.get<{ cursor: string }>('/sync');

  await importList(admin, 'assets', ['Code,Name', 'BR-001,Urn', 'BR-002,Urn'], UPDATE);

  expect(await scanner.get(`/sync?cursor=${cursor}`)).toMatchObject({
    assets: [{ name: 'Urn' }, { name: 'Urn' }],
  });
});

test('imported assets take the unknown scans of their codes', async () => {
  const { admin, scanner } = await companyWithOneAsset();
  await scanner.scan({ code: 'urn-1' });
  await scanner.scan({ code: 'URN-2' }, { at: metersNorthOf(PIN, 1000) });
  const urns = ['URN-1', 'URN-2', 'URN-3'].map((code) => `${code},Urn,Harbor Café`);

  await importList(admin, 'assets', ['Code,Name,Account', ...urns]);

  const imported = await admin.list<AssetWithStatus>('/assets?q=urn');
  expect(imported.map((urn) => urn.status)).toEqual(['green', 'red', 'yellow']);
});

test("an imported asset takes no unknown scan of another company's", async () => {
  const { admin } = await emptyCompany();
  const { scanner: outsider } = await emptyCompany();
  await admin.scan({ code: 'BR-001' });
  await outsider.scan({ code: 'BR-001' });

  const brewer = await importBrewer(admin);

  expect(await admin.historyOf(brewer)).toHaveLength(1);
  expect(await outsider.allScans()).toMatchObject([{ assetId: null }]);
});

test('a changed location is a reassignment, which leaves past scans where they were', async () => {
  const { admin, scanner, asset, location } = await companyWithOneAsset();
  await scanner.scan(asset, { scannedAt: daysAgo(1) });

  await importList(admin, 'assets', ['Code,Location', 'BR-001,Storage'], UPDATE);

  expect(await admin.read(asset)).toMatchObject({ locationName: 'Storage', status: 'yellow' });
  expect(await admin.historyOf(asset)).toMatchObject([{ locationId: location.id }]);
});

test('an update is logged with its old value', async () => {
  const { admin, asset } = await companyWithOneAsset();

  await importList(admin, 'assets', ['Code,Name', 'BR-001,Urn'], UPDATE);

  const [change] = await admin.list(`/changes?recordId=${asset.id}`);
  expect(change).toHaveProperty('fields', { name: { from: 'Brewer', to: 'Urn' } });
});

test('a form that was open during an update cannot undo it', async () => {
  const { admin, asset } = await companyWithOneAsset();

  await importList(admin, 'assets', ['Code,Name', 'BR-001,Urn'], UPDATE);

  expect(await admin.attempt('PUT', `/assets/${asset.id}`, asset)).toMatchObject({ status: 409 });
});

test('a late report of a fault does not undo an import that says it works again', async () => {
  const { admin, scanner, asset } = await companyWithOneAsset({ asset: { working: false } });
  await importList(admin, 'assets', ['Code,Working', 'BR-001,yes'], UPDATE);

  await scanner.scan(asset, { working: false, scannedAt: daysAgo(1) });

  expect(await admin.read(asset)).toMatchObject({ working: true });
});
