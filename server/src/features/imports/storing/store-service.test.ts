import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import { expect, test } from 'vitest';
import { attach, PDF } from '../../../../testing/attachments.ts';
import { companyWithOneAsset, emptyCompany } from '../../../../testing/companies.ts';
import { csvRowsAt } from '../../../../testing/exported-files.ts';
import { importList, rowsOf, undoList, undoPreviewOf } from '../../../../testing/imports.ts';
import type { Person } from '../../../../testing/person.ts';
import { logService, serviceOf } from '../../../../testing/service.ts';

const LIST = ['Code,Name,Last Filter Change', 'BR-001,Brewer,9/15/2024'];
const UPDATE = { updateExisting: true };

async function onlyAssetOf(admin: Person): Promise<AssetWithStatus> {
  const [asset] = await admin.list<AssetWithStatus>('/assets');
  if (asset === undefined) throw new Error('The company has no asset.');
  return asset;
}

async function exportedList(admin: Person): Promise<string[]> {
  const [row = {}] = await csvRowsAt(admin, '/exports/assets');
  const headers = ['Code', 'Last serviced', 'Record ID', 'Record version'];
  return [headers.join(), headers.map((header) => row[header]).join()];
}

test('a "last serviced" date becomes maintenance on that day in the company’s zone', async () => {
  const { admin } = await emptyCompany();
  await admin.edit('/settings', { timeZone: 'America/Chicago' });

  await importList(admin, 'assets', LIST);

  expect(await serviceOf(admin, await onlyAssetOf(admin))).toMatchObject([
    { kind: 'maintenance', doneAt: '2024-09-15T05:00:00.000Z', imported: true },
  ]);
});

test('an export gives the date back', async () => {
  const { admin } = await companyWithOneAsset();
  await importList(admin, 'assets', LIST, UPDATE);

  expect(await csvRowsAt(admin, '/exports/assets')).toMatchObject([
    { 'Last serviced': '2024-09-15' },
  ]);
});

test('importing it again adds nothing', async () => {
  const { admin, asset } = await companyWithOneAsset();
  await importList(admin, 'assets', LIST, UPDATE);

  expect(await importList(admin, 'assets', LIST, UPDATE)).toMatchObject({ unchangedRows: 1 });
  expect(await serviceOf(admin, asset)).toHaveLength(1);
});

test('later maintenance is kept, and the row says so', async () => {
  const { admin, asset } = await companyWithOneAsset();
  await logService(admin, asset, { kind: 'maintenance' });

  const imported = await importList(admin, 'assets', LIST, UPDATE);

  expect(await rowsOf(admin, imported)).toMatchObject([
    { outcome: 'unchanged', note: 'The later maintenance on record is kept.' },
  ]);
});

test('an earlier export does not bring back maintenance that was removed since', async () => {
  const { admin, asset } = await companyWithOneAsset();
  const record = await logService(admin, asset, { kind: 'maintenance' });
  const exported = await exportedList(admin);
  await admin.call('DELETE', `/service-records/${record.id}`);

  await importList(admin, 'assets', exported, UPDATE);

  expect(await serviceOf(admin, asset)).toEqual([]);
});

test('a date in the future rejects its row', async () => {
  const { admin } = await emptyCompany();
  const list = ['Code,Name,Last serviced', 'BR-001,Brewer,2099-01-15', 'BR-002,Brewer,2024-01-15'];

  expect(await importList(admin, 'assets', list)).toMatchObject({ rejectedRows: 1 });
});

test('an undo takes the date back', async () => {
  const { admin, asset } = await companyWithOneAsset();
  const imported = await importList(admin, 'assets', LIST, UPDATE);

  await undoList(admin, imported);

  expect(await serviceOf(admin, asset)).toEqual([]);
  expect(await admin.read(asset)).toMatchObject({ lastMaintainedAt: null });
});

test('an undo leaves imported maintenance that has been given a document since', async () => {
  const { admin, asset } = await companyWithOneAsset();
  const imported = await importList(admin, 'assets', LIST, UPDATE);
  const [record] = await serviceOf(admin, asset);
  await attach(admin, { serviceRecordId: record?.id }, PDF);

  await undoList(admin, imported);

  expect(await serviceOf(admin, asset)).toEqual([record]);
  expect(await undoPreviewOf(admin, imported)).toMatchObject({
    leftovers: [{ fieldLabel: 'Last serviced', reason: 'hasFiles' }],
  });
});

test('an undo removes a new asset whose only service came with it', async () => {
  const { admin } = await emptyCompany();
  const imported = await importList(admin, 'assets', LIST);

  await undoList(admin, imported);

  expect(await admin.list('/assets')).toEqual([]);
});

test('an undo keeps a new asset whose imported maintenance has been corrected', async () => {
  const { admin } = await emptyCompany();
  const imported = await importList(admin, 'assets', LIST);
  const [record] = await serviceOf(admin, await onlyAssetOf(admin));

  await admin.edit(`/service-records/${record?.id}`, { costCents: 1200 });

  expect(await undoPreviewOf(admin, imported)).toMatchObject({
    leftovers: [{ reason: 'serviced' }],
  });
});
