import type { LoggedChange } from '@tracking/domain/schemas/history';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { emptyCompany } from '../../../../testing/companies.ts';
import {
  brewerList,
  importList,
  previewList,
  undoList,
  undoPreviewOf,
} from '../../../../testing/imports.ts';
import { server } from '../../../../testing/server-of-this-file.ts';
import { storedRecordsOf } from '../../../../testing/stored-records.ts';
import { updateImport } from '../stored-imports.ts';
import { daysAgo } from '../../../../testing/values.ts';

/** The first import creates an urn in a shed. The second renames it and moves it to a loft. */
async function companyWithTwoImports() {
  const { admin } = await emptyCompany();
  const before = await storedRecordsOf(admin);
  const choices = { updateExisting: true, createPlaces: true };
  const header = 'Code,Name,Location';
  const first = await importList(admin, 'assets', [header, 'UR-1,Urn,Shed'], choices);
  const second = await importList(admin, 'assets', [header, 'UR-1,Tea urn,Loft'], choices);
  return { admin, before, first, second };
}

test('two imports undone newest first leave nothing behind', async () => {
  const { admin, before, first, second } = await companyWithTwoImports();

  await undoList(admin, second);
  await undoList(admin, first);

  expect(await storedRecordsOf(admin)).toEqual(before);
});

test('undoing the older of two imports keeps what the newer one built on', async () => {
  const { admin, first } = await companyWithTwoImports();
  const { laterImportCount } = await undoPreviewOf(admin, first);

  await undoList(admin, first);

  expect(laterImportCount).toBe(1);
  expect(await admin.list('/assets')).toMatchObject([{ name: 'Tea urn' }]);
});

test('once the newer import is undone too, the rest of the older one can be', async () => {
  const { admin, before, first, second } = await companyWithTwoImports();
  await undoList(admin, first);
  await undoList(admin, second);

  await undoList(admin, first, { again: true });

  expect(await storedRecordsOf(admin)).toEqual(before);
});

test('a repeated request takes back nothing more', async () => {
  const { admin, first, second } = await companyWithTwoImports();
  await undoList(admin, first);
  await undoList(admin, second);

  await undoList(admin, first);

  expect(await admin.list('/assets')).toMatchObject([{ name: 'Urn' }]);
});

test('one import undone twice at once is counted once', async () => {
  const { admin } = await emptyCompany();
  const imported = await importList(admin, 'assets', brewerList(600));

  const results = await Promise.all([undoList(admin, imported), undoList(admin, imported)]);

  const undone = { state: 'undone', removedRecords: 600 };
  expect(results).toMatchObject([undone, undone]);
});

test('an import that failed part of the way can be undone', async () => {
  const { admin } = await emptyCompany();
  await sql`alter table assets add constraint fault check (name <> 'Faulty')`.execute(server.db);
  const failed = await importList(admin, 'assets', [...brewerList(260), 'URN-1,Faulty']);
  await sql`alter table assets drop constraint fault`.execute(server.db);

  const undone = await undoList(admin, failed);

  expect(failed.state).toBe('failed');
  expect(undone).toMatchObject({ state: 'undone', removedRecords: failed.committedRows });
  expect(await admin.list('/assets')).toEqual([]);
});

test('an undo that failed goes on from where it stopped', async () => {
  const { admin, first, second } = await companyWithTwoImports();
  await undoList(admin, second);
  await sql`
    alter table removed_records add constraint fault check (record_type <> 'location') not valid
  `.execute(server.db);
  const failed = await undoList(admin, first);
  await sql`alter table removed_records drop constraint fault`.execute(server.db);

  const resumed = await undoList(admin, first);

  expect(failed).toMatchObject({ state: 'undoFailed', removedRecords: 1 });
  expect(resumed).toMatchObject({ state: 'undone', removedRecords: 2 });
});

test.each([
  ['29 days ago', 200, daysAgo(29)],
  ['31 days ago', 409, daysAgo(31)],
  ['by an earlier release', 409, null],
])('an undo of an import made %s is answered with %i', async (_, status, committedAt) => {
  const { admin } = await emptyCompany();
  const { id } = await importList(admin, 'assets', brewerList(1));
  await updateImport(server.db, { companyId: admin.company.id, id }).set({ committedAt }).execute();

  expect(await admin.attempt('POST', `/import/${id}/undo`)).toMatchObject({ status });
});

test('a preview cannot be undone', async () => {
  const { admin } = await emptyCompany();
  const { id } = await previewList(admin, 'assets', brewerList(1));

  expect(await admin.attempt('POST', `/import/${id}/undo`)).toMatchObject({ status: 409 });
});

test('an import that was undone cannot be committed again', async () => {
  const { admin, second } = await companyWithTwoImports();
  await undoList(admin, second);

  expect(await admin.attempt('POST', `/import/${second.id}/commit`)).toMatchObject({ status: 409 });
});

test('the change log says who undid which file, and what it removed and restored', async () => {
  const { admin, second } = await companyWithTwoImports();

  await undoList(admin, second);

  const [whole, loft, ...ofUrn] = await admin.list<LoggedChange>('/changes?limit=5');
  const fields = { undoneImport: { to: 'assets.csv' } };
  expect(whole).toMatchObject({ action: 'undidImport', memberName: 'Ada Admin', fields });
  expect(loft).toMatchObject({ action: 'deleted', recordType: 'location', fields });
  expect(Object.values(loft?.names ?? {})).toEqual([expect.stringContaining('Loft')]);
  expect(ofUrn).toMatchObject([
    { action: 'undidImport', fields },
    { action: 'edited', fields: { locationId: {} } },
    { action: 'edited', fields: { name: { from: 'Tea urn', to: 'Urn' } } },
  ]);
});
