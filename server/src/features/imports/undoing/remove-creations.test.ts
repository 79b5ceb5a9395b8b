import type { Account } from '@tracking/domain/schemas/account';
import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { Location } from '@tracking/domain/schemas/location';
import type { SyncPage } from '@tracking/domain/schemas/sync';
import { assert, expect, test } from 'vitest';
import { attach } from '../../../../testing/attachments.ts';
import { companyWithOneAsset, emptyCompany } from '../../../../testing/companies.ts';
import { categoryNamed } from '../../../../testing/definitions.ts';
import { brewerList, importList, undoList, undoPreviewOf } from '../../../../testing/imports.ts';
import { signFor } from '../../../../testing/receipts.ts';
import { logService } from '../../../../testing/service.ts';
import { serviceOf } from '../../../../testing/service.ts';
import { storedRecordsOf } from '../../../../testing/stored-records.ts';
import { addTask } from '../../../../testing/tasks.ts';
import { payAll, reportOf, taxRowsOf } from '../../../../testing/tax.ts';
import { daysAgo } from '../../../../testing/values.ts';

const LIST = [
  'Code,Name,Category,Account,Location,Purchase date,Cost,Useful life,Use tax paid',
  'UR-1,Urn,Urns,Gull Diner,Patio,2024-01-01,1200.00,5,No',
];

/** One asset, with its category, account and location, all made by one import. */
async function companyWithImportedUrn() {
  const { admin, scanner } = await emptyCompany();
  const before = await storedRecordsOf(admin);
  const imported = await importList(admin, 'assets', LIST, { createPlaces: true });
  const [urn] = await admin.list<AssetWithStatus>('/assets');
  assert(urn);
  return { admin, scanner, before, imported, urn, patio: { id: urn.locationId } };
}

test('the preview counts what would be removed, and removes nothing', async () => {
  const { admin, imported } = await companyWithImportedUrn();

  const preview = await undoPreviewOf(admin, imported);

  expect(preview.removed).toEqual({ asset: 1, location: 1, account: 1, category: 1 });
  expect(await admin.list('/assets')).toHaveLength(1);
});

test('an undo removes the assets, locations, accounts and categories that were created', async () => {
  const { admin, imported, before } = await companyWithImportedUrn();

  const undone = await undoList(admin, imported);

  expect(undone).toMatchObject({ state: 'undone', removedRecords: 4, restoredRecords: 0 });
  expect(await storedRecordsOf(admin)).toEqual(before);
});

test.each([
  ['asset', 'assetId', 'id'],
  ['location', 'locationId', 'locationId'],
  ['account', 'accountId', 'accountId'],
] as const)('an imported %s that has got a photo is kept', async (recordType, owner, idField) => {
  const { admin, imported, urn } = await companyWithImportedUrn();
  await attach(admin, { [owner]: urn[idField] });

  await undoList(admin, imported);

  const { leftovers } = await undoPreviewOf(admin, imported);
  expect(leftovers[0]).toMatchObject({ recordType, reason: 'hasFiles' });
});

test('an imported asset that a task names is kept', async () => {
  const { admin, imported, urn } = await companyWithImportedUrn();
  await addTask(admin, { id: urn.locationId }, { assetIds: [urn.id] });

  await undoList(admin, imported);

  const { leftovers } = await undoPreviewOf(admin, imported);
  expect(leftovers[0]).toMatchObject({ recordId: urn.id, reason: 'hasTasks' });
});

test('an asset is kept if its imported service has got a photo', async () => {
  const { admin } = await emptyCompany();
  const list = ['Code,Name,Last serviced', 'UR-1,Urn,2024-01-15'];
  const imported = await importList(admin, 'assets', list);
  const [urn] = await admin.list<AssetWithStatus>('/assets');
  assert(urn);
  const [maintenance] = await serviceOf(admin, urn);
  await attach(admin, { serviceRecordId: maintenance?.id });

  await undoList(admin, imported);

  const { leftovers } = await undoPreviewOf(admin, imported);
  expect(leftovers[0]).toMatchObject({ recordId: urn.id, reason: 'hasFiles' });
});

test('an asset that was scanned since is kept, with all that it needs', async () => {
  const { admin, scanner, imported, urn } = await companyWithImportedUrn();
  await scanner.scan(urn, { at: null });
  const before = await storedRecordsOf(admin);

  await undoList(admin, imported);

  expect(await storedRecordsOf(admin)).toEqual(before);
  expect((await undoPreviewOf(admin, imported)).leftovers).toMatchObject([
    { name: 'Urn (UR-1)', reason: 'scanned' },
    { name: 'Gull Diner · Patio', reason: 'inUse' },
    { name: 'Gull Diner', reason: 'inUse' },
    { name: 'Urns', reason: 'inUse' },
  ]);
});

test('an asset that was edited since is kept', async () => {
  const { admin, imported, urn } = await companyWithImportedUrn();
  await admin.edit(`/assets/${urn.id}`, { serial: 'S-1' });

  const { leftovers } = await undoPreviewOf(admin, imported);

  expect(leftovers[0]).toMatchObject({ recordId: urn.id, field: null, reason: 'changed' });
});

test('an asset that was serviced since is kept', async () => {
  const { admin, imported, urn } = await companyWithImportedUrn();
  await logService(admin, urn);

  const { leftovers } = await undoPreviewOf(admin, imported);

  expect(leftovers[0]).toMatchObject({ recordId: urn.id, reason: 'serviced' });
});

test('an asset that was moved away and back is kept', async () => {
  const { admin, imported, urn, patio } = await companyWithImportedUrn();
  for (const { id } of [await admin.addLocation(), patio]) {
    await admin.call('POST', '/assets/move', { assetIds: [urn.id], locationId: id });
  }

  const { leftovers } = await undoPreviewOf(admin, imported);

  expect(leftovers[0]).toMatchObject({ recordId: urn.id, reason: 'changed' });
});

test('an asset whose use tax has been recorded as paid is kept', async () => {
  const { admin, imported, urn } = await companyWithImportedUrn();
  await payAll(admin, 2024, { toVendor: true });

  const { leftovers } = await undoPreviewOf(admin, imported);

  expect(leftovers[0]).toMatchObject({ recordId: urn.id, reason: 'taxPaid' });
});

test('an asset that was deleted as a mistake since is removed with the rest', async () => {
  const { admin, imported, urn, before } = await companyWithImportedUrn();
  await admin.call('DELETE', `/assets/${urn.id}`, { deleteReason: 'mistake' });

  await undoList(admin, imported);

  expect(await storedRecordsOf(admin)).toEqual(before);
});

test('renaming a category keeps the category, and not its assets', async () => {
  const { admin, imported } = await companyWithImportedUrn();
  const { id, version } = await categoryNamed(admin, 'Urns');
  await admin.call('PUT', `/categories/${id}`, { version, name: 'Tea urns' });

  const { leftovers } = await undoPreviewOf(admin, imported);

  expect(leftovers).toMatchObject([{ name: 'Tea urns', reason: 'changed' }]);
});

test('a location that another asset has been at is kept, with its account', async () => {
  const { admin, imported, patio } = await companyWithImportedUrn();
  await admin.addAsset(patio, { code: 'BR-1' });

  await undoList(admin, imported);

  expect(await admin.list('/assets')).toMatchObject([{ code: 'BR-1', locationId: patio.id }]);
  expect(await admin.list<Account>('/accounts')).toMatchObject([{ name: 'Gull Diner' }]);
});

test('a location that a later chunk filled in is still removed', async () => {
  const { admin } = await emptyCompany();
  const rows = brewerList(260).map((row) => `${row},Shed,`);
  const list = ['Code,Name,Location,Address', ...rows.slice(1), 'UR-1,Urn,Shed,1 Pike St'];
  const imported = await importList(admin, 'assets', list, { createPlaces: true });

  await undoList(admin, imported);

  expect(await admin.list('/locations')).toMatchObject([{ name: 'Storage' }]);
});

test('scans of an unknown tag that an imported asset took over become unknown again', async () => {
  const { admin, scanner } = await emptyCompany();
  await scanner.scan({ code: 'UR-1' }, { kind: 'unknown', scannedAt: daysAgo(1) });
  const before = await storedRecordsOf(admin);
  const imported = await importList(admin, 'assets', LIST, { createPlaces: true });

  await undoList(admin, imported);

  expect(await storedRecordsOf(admin)).toEqual(before);
});

test('a scan that waited on a phone for a removed asset is stored as an unknown tag', async () => {
  const { admin, imported, urn, patio } = await companyWithImportedUrn();
  await undoList(admin, imported);

  await admin.scan(urn, { kind: 'move', locationId: patio.id, visitedLocationId: patio.id });

  expect(await admin.allScans()).toMatchObject([{ rawCode: 'UR-1', assetId: null }]);
});

test('a phone is told of the removed records at its next sync', async () => {
  const { admin, scanner, imported } = await companyWithImportedUrn();
  const { cursor } = await scanner.get<SyncPage>('/sync');
  await undoList(admin, imported);

  const { removed, categories } = await scanner.get<SyncPage>(`/sync?cursor=${cursor}`);

  expect(removed.map(({ recordType }) => recordType)).toEqual(['asset', 'location', 'account']);
  expect(categories).toEqual([]);
});

test('a filed year keeps what it filed', async () => {
  const { admin, imported } = await companyWithImportedUrn();
  await admin.call('POST', '/tax/filings', { year: 2024 });
  const filed = [await reportOf(admin, 2024), await taxRowsOf(admin, 2024)];

  await undoList(admin, imported);

  expect([await reportOf(admin, 2024), await taxRowsOf(admin, 2024)]).toEqual(filed);
  expect(await admin.list('/tax/differences?year=2024')).toMatchObject([{ now: null }]);
});

test('no payment is recorded for a removed asset of a filed year', async () => {
  const { admin, imported } = await companyWithImportedUrn();
  await admin.call('POST', '/tax/filings', { year: 2024 });
  await undoList(admin, imported);

  expect(await payAll(admin, 2024, { toVendor: true })).toMatchObject({ changedCount: 0 });
});

test('undoing an import keeps a machine that a receipt names', async () => {
  const { admin, location } = await companyWithOneAsset();
  const imported = await importList(admin, 'assets', brewerList(1));
  await signFor(admin, location, await admin.list<AssetWithStatus>('/assets'));

  const { leftovers } = await undoPreviewOf(admin, imported);

  expect(leftovers[0]).toMatchObject({ recordType: 'asset', reason: 'signedFor' });
});

test('undoing an import keeps a location at which a receipt was signed', async () => {
  const { admin, asset } = await companyWithOneAsset();
  const imported = await importList(admin, 'locations', ['Account,Location', 'Harbor Café,Patio']);
  for (const patio of await admin.list<Location>('/locations?q=Patio')) {
    await signFor(admin, patio, [asset]);
  }

  const { leftovers } = await undoPreviewOf(admin, imported);

  expect(leftovers).toMatchObject([{ recordType: 'location', reason: 'signedFor' }]);
});
