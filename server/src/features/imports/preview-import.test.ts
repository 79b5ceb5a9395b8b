import type { Import } from '@tracking/domain/schemas/import';
import { MAX_IMPORT_BYTES } from '@tracking/domain/schemas/import-upload';
import { expect, test } from 'vitest';
import { companyWithOneAsset, emptyCompany } from '../../../testing/companies.ts';
import {
  brewerList,
  commitList,
  importForm,
  importList,
  previewList,
  rowsOf,
} from '../../../testing/imports.ts';
import { storedRowsOf } from '../../../testing/route-requests.ts';
import { server } from '../../../testing/server-of-this-file.ts';

const AMBIGUOUS_DATE = ['Code,Name,Purchase date', 'BR-001,Brewer,03/04/2024'];

test('a preview changes no record', async () => {
  const { admin } = await companyWithOneAsset();
  const before = (await storedRowsOf(server.db, admin.company.id)) as object;
  const list = ['Code,Name,Account', 'BR-001,Urn,Inn', 'BR-002,Urn,Lodge'];

  await previewList(admin, 'assets', list, { updateExisting: true, createPlaces: true });

  expect(await storedRowsOf(server.db, admin.company.id)).toEqual({
    ...before,
    imports: expect.anything(),
    import_rows: expect.anything(),
  });
});

test("errors go by the spreadsheet's own row numbers, and quote the cell", async () => {
  const { admin } = await emptyCompany();

  const preview = await previewList(admin, 'assets', [
    'Our equipment',
    '',
    'Code,Name',
    '',
    'B1,Urn',
  ]);

  expect(await admin.list(`/import/${preview.id}/rows?outcome=rejected`)).toMatchObject([
    { row: 5, errors: { code: { cell: 'B1' } } },
  ]);
});

test('the pages of a long preview hold each row once', async () => {
  const { admin } = await emptyCompany();

  const rows = await rowsOf(admin, await previewList(admin, 'assets', brewerList(2100)));

  expect(rows.map(({ row }) => row)).toEqual(Array.from({ length: 2100 }, (_, index) => index + 2));
});

test('a duplicate is found thousands of rows after its first occurrence', async () => {
  const { admin } = await emptyCompany();

  const preview = await previewList(admin, 'assets', [...brewerList(2100), 'BR-1000,Urn']);

  expect(preview.errors).toEqual([{ row: 2102, field: 'code', message: 'Duplicate of row 2.' }]);
});

test('a Windows-1252 file is refused until its encoding is given, and then matches', async () => {
  const { admin } = await emptyCompany();
  const account = await admin.addAccount({ name: 'Café Müller' });
  await admin.addLocation({ accountId: account.id });
  const file = Buffer.from('Code,Name,Account\nBR-001,Brewer,Café Müller', 'latin1');

  const refusal = await admin.attempt('POST', '/import', importForm('assets', file));
  const form = importForm('assets', file, 'windows-1252');
  await commitList(admin, await admin.call('POST', '/import', form));

  expect(refusal).toMatchObject({
    status: 400,
    body: { fields: { encoding: expect.any(String) } },
  });
  expect(await admin.list('/assets')).toMatchObject([{ accountId: account.id }]);
});

test('a refused file is not kept', async () => {
  const { admin } = await emptyCompany();

  const reply = await admin.attempt('POST', '/import', importForm('assets', []));

  expect(reply.status).toBe(400);
  expect(await admin.list('/import')).toEqual([]);
});

test.each([1, 1_000_000])('a file of 50 MB + %i B gets a 413', async (excess) => {
  const { admin } = await emptyCompany();
  const form = importForm('assets', new Uint8Array(MAX_IMPORT_BYTES + excess));

  const reply = await admin.attempt('POST', '/import', form);

  expect(reply).toMatchObject({ status: 413, body: { message: expect.stringContaining('50 MB') } });
});

test('a form without a file is refused by that field', async () => {
  const { admin } = await emptyCompany();
  const form = new FormData();
  form.set('kind', 'assets');

  const reply = await admin.attempt('POST', '/import', form);

  expect(reply).toMatchObject({ status: 400, body: { fields: { file: 'Choose a file.' } } });
});

test('nothing is committed while a question is open', async () => {
  const { admin } = await emptyCompany();
  const { id } = await previewList(admin, 'assets', AMBIGUOUS_DATE);

  expect(await admin.attempt('POST', `/import/${id}/commit`)).toMatchObject({ status: 409 });
});

test('each answer to a question gives its own preview', async () => {
  const { admin } = await emptyCompany();
  const preview = await previewList(admin, 'assets', AMBIGUOUS_DATE);
  const { id, options } = preview.questions[0] as Import['questions'][number];

  const dates = [];
  for (const { value } of options) {
    await admin.call('PUT', `/import/${preview.id}`, { answers: { [id]: value } });
    dates.push(...(await rowsOf(admin, preview)).map((row) => row.values.purchaseDate));
  }

  expect(dates.toSorted()).toEqual(['2024-03-04', '2024-04-03']);
});

test('the choices of a committed import cannot be changed', async () => {
  const { admin } = await emptyCompany();
  const { id } = await importList(admin, 'assets', brewerList(1));

  expect(await admin.attempt('PUT', `/import/${id}`, {})).toMatchObject({ status: 409 });
});

test("rejected rows download with the file's own columns and their reasons", async () => {
  const { admin } = await emptyCompany();
  const list = ['Asset Tag,Name,Colour', 'BR-001,Brewer,red', 'BR-002,,=blue'];
  const { id } = await previewList(admin, 'assets', list);

  expect(await admin.get(`/import/${id}/rejected`)).toBe(
    "\uFEFFAsset Tag,Name,Colour,Why rejected\r\nBR-002,,'=blue,Name: Fill this in.\r\n",
  );
});

test('the rejected rows, once fixed, can be uploaded again', async () => {
  const { admin } = await emptyCompany();
  const { id } = await importList(admin, 'assets', ['Code;Name;Cost', 'B1;Urn;1249,50']);
  const rejected = await admin.get<string>(`/import/${id}/rejected`);

  await importList(admin, 'assets', [rejected.replace('B1', 'BR-001')]);

  expect(await admin.list('/assets')).toMatchObject([{ code: 'BR-001', costCents: 1249_50 }]);
});
