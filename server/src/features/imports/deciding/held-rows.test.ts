import { expect, test } from 'vitest';
import { companyWithOneAsset, type CompanyWithOneAsset } from '../../../../testing/companies.ts';
import { importList, previewList, rowsOf } from '../../../../testing/imports.ts';

const UPDATE = { updateExisting: true };
const OLD_LIST = [
  'Code,Name,Account,Location,Working',
  'BR-001,Brewer,Harbor Café,Front counter,Yes',
];

async function moveToDepot({ admin, asset }: CompanyWithOneAsset) {
  const depot = await admin.addLocation({ name: 'Depot' });
  await admin.scan(asset, { kind: 'move', locationId: depot.id });
}

function markBroken({ scanner, asset }: CompanyWithOneAsset) {
  return scanner.scan(asset, { working: false });
}

function sell({ admin, asset }: CompanyWithOneAsset) {
  return admin.call('DELETE', `/assets/${asset.id}`, { deleteReason: 'sold' });
}

function replaceSticker({ admin, asset }: CompanyWithOneAsset) {
  return admin.edit(`/assets/${asset.id}`, { code: 'BR-900' });
}

test.each([
  ['fieldMove', moveToDepot],
  ['fieldMark', markBroken],
  ['disposed', sell],
  ['newSticker', replaceSticker],
])('an old list changes nothing, and says why: %s', async (reason, doNewerWork) => {
  const company = await companyWithOneAsset();
  const { admin } = company;
  await doNewerWork(company);
  const before = await admin.list('/assets');

  const done = await importList(admin, 'assets', OLD_LIST, UPDATE);

  expect(done).toMatchObject({ heldRows: 1, committedRows: 0, holds: [{ reason, rows: [2] }] });
  expect(await admin.list('/assets')).toEqual(before);
});

test.each([
  ['000420', '420'],
  ['420', '000420'],
])('beside the code %s, a row with %s is held back', async (code, cell) => {
  const { admin } = await companyWithOneAsset({ asset: { code } });

  const preview = await previewList(admin, 'assets', ['Code,Name', `${cell},Brewer`]);

  expect(preview).toMatchObject({ heldRows: 1, holds: [{ reason: 'leadingZeros' }] });
});

test('a disposal from before the last scan is held back', async () => {
  const { admin, scanner, asset } = await companyWithOneAsset();
  await scanner.scan(asset);
  const list = ['Code,Disposal date', 'BR-001,2025-11-20'];

  const preview = await previewList(admin, 'assets', list, UPDATE);

  expect(preview).toMatchObject({ heldRows: 1, holds: [{ reason: 'scannedSince' }] });
});

test('a held row shows what it would change, and what stands against that', async () => {
  const company = await companyWithOneAsset();
  const { admin } = company;
  await moveToDepot(company);

  const rows = await rowsOf(admin, await previewList(admin, 'assets', OLD_LIST, UPDATE));

  expect(rows).toMatchObject([
    {
      outcome: 'held',
      oldValues: { locationName: 'Depot' },
      holds: [{ message: 'A scan put it at Storage · Depot.' }],
    },
  ]);
});

test.each([
  ['its reason', { letThrough: ['fieldMove' as const] }],
  ['its number', { letThroughRows: [2] }],
])('a row is let through by %s', async (_how, choices) => {
  const company = await companyWithOneAsset();
  const { admin, asset } = company;
  await moveToDepot(company);

  await importList(admin, 'assets', OLD_LIST, { ...UPDATE, ...choices });

  expect(await admin.read(asset)).toMatchObject({ locationName: 'Front counter' });
});

test('a row with two reasons stays held back while only one is let through', async () => {
  const company = await companyWithOneAsset();
  await moveToDepot(company);
  await markBroken(company);

  const choices = { ...UPDATE, letThrough: ['fieldMove' as const] };
  const preview = await previewList(company.admin, 'assets', OLD_LIST, choices);

  expect(preview.heldRows).toBe(1);
});

test("an old row stays held back when the file's moves are given an earlier day", async () => {
  const company = await companyWithOneAsset();
  await moveToDepot(company);

  const choices = { ...UPDATE, movedOn: '2024-06-01' };
  const preview = await previewList(company.admin, 'assets', OLD_LIST, choices);

  expect(preview).toMatchObject({ heldRows: 1, rejectedRows: 0 });
});
