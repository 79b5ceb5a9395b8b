import type { StatusCounts } from '@tracking/domain/schemas/asset';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { companyWithOneAsset, emptyCompany } from '../../../testing/companies.ts';
import { brewerList, commitList, importList, previewList } from '../../../testing/imports.ts';
import type { Person } from '../../../testing/person.ts';
import { server } from '../../../testing/server-of-this-file.ts';

async function countUnscannedAssets(admin: Person) {
  const { yellow } = await admin.get<StatusCounts>('/assets/counts');
  return yellow;
}

test('a commit with the choices of an earlier preview is refused', async () => {
  const { admin } = await emptyCompany();
  const { id, choices } = await previewList(admin, 'assets', brewerList(1));
  await admin.call('PUT', `/import/${id}`, { updateExisting: true });

  const reply = await admin.attempt('POST', `/import/${id}/commit`, { choices });

  expect(reply.status).toBe(409);
});

test('a commit with the choices of the latest preview starts', async () => {
  const { admin } = await emptyCompany();
  const defaults = { useTaxPaid: true, usefulLifeYears: 7 };
  const { id, choices } = await previewList(admin, 'assets', brewerList(1), { defaults });

  const reply = await admin.attempt('POST', `/import/${id}/commit`, { choices });

  expect(reply.status).toBe(200);
});

test('one import committed twice at once stores its rows once', async () => {
  const { admin } = await emptyCompany();
  const preview = await previewList(admin, 'assets', brewerList(1200));

  const results = await Promise.all([commitList(admin, preview), commitList(admin, preview)]);

  const done = { state: 'done', committedRows: 1200, rejectedRows: 0 };
  expect(results).toMatchObject([done, done]);
  expect(await countUnscannedAssets(admin)).toBe(1200);
});

test('two uploads of one file, committed at once, store its rows once', async () => {
  const { admin } = await emptyCompany();
  const first = await previewList(admin, 'assets', brewerList(400));
  const second = await previewList(admin, 'assets', brewerList(400));

  const [one, other] = await Promise.all([commitList(admin, first), commitList(admin, second)]);

  expect(one.rejectedRows + other.rejectedRows).toBe(400);
  expect(await countUnscannedAssets(admin)).toBe(400);
});

test('committing a finished import again undoes no later edit', async () => {
  const { admin, asset } = await companyWithOneAsset();
  const done = await importList(admin, 'assets', ['Code,Name', 'BR-001,Urn'], {
    updateExisting: true,
  });
  await admin.edit(`/assets/${asset.id}`, { name: 'Kettle' });

  expect(await commitList(admin, done)).toEqual(done);
  expect(await admin.read(asset)).toMatchObject({ name: 'Kettle' });
});

test('a code that was taken after the preview rejects its row at the commit', async () => {
  const { admin, location } = await companyWithOneAsset();
  const preview = await previewList(admin, 'assets', brewerList(2));
  await admin.addAsset(location, { code: 'BR-1000' });

  expect(await commitList(admin, preview)).toMatchObject({
    validRows: 1,
    committedRows: 1,
    rejectedRows: 1,
    errors: [{ row: 2, field: 'code' }],
  });
});

test('a row that the preview rejected is not stored, though its code has become free', async () => {
  const { admin, asset } = await companyWithOneAsset();
  const preview = await previewList(admin, 'assets', ['Code,Name', 'BR-001,Urn']);
  await admin.call('DELETE', `/assets/${asset.id}`);

  await commitList(admin, preview);

  expect(await admin.list('/assets')).toEqual([]);
});

test('an update keeps a move that was made after the preview', async () => {
  const { admin, asset } = await companyWithOneAsset();
  const depot = await admin.addLocation();
  const list = ['Code,Name,Location', 'BR-001,Urn,'];
  const preview = await previewList(admin, 'assets', list, { updateExisting: true });
  await admin.scan(asset, { kind: 'move', locationId: depot.id });

  await commitList(admin, preview);

  expect(await admin.read(asset)).toMatchObject({ name: 'Urn', locationId: depot.id });
});

test('an update that names the old place does not undo a move made after the preview', async () => {
  const { admin } = await emptyCompany();
  const asset = await admin.addAsset(await admin.addLocation({ name: 'Shed' }), { code: 'BR-001' });
  const garage = await admin.addLocation({ name: 'Garage' });
  const list = ['Code,Name,Location', 'BR-001,Urn,Shed'];
  const preview = await previewList(admin, 'assets', list, { updateExisting: true });
  await admin.scan(asset, { kind: 'move', locationId: garage.id });

  const done = await commitList(admin, preview);

  expect(await admin.read(asset)).toMatchObject({ locationId: garage.id });
  expect(done).toMatchObject({ rejectedRows: 1, errors: [{ row: 2, field: 'row' }] });
});

test('a row previewed as new does not overwrite an asset that was added since', async () => {
  const { admin, location } = await companyWithOneAsset();
  const preview = await previewList(admin, 'assets', brewerList(1), { updateExisting: true });
  const asset = await admin.addAsset(location, { code: 'BR-1000', name: 'Kettle' });

  await commitList(admin, preview);

  expect(await admin.read(asset)).toMatchObject({ name: 'Kettle' });
});

test('a row previewed as an update does not bring back an asset that was deleted since', async () => {
  const { admin, asset } = await companyWithOneAsset();
  const list = ['Code,Name', 'BR-001,Urn'];
  const preview = await previewList(admin, 'assets', list, { updateExisting: true });
  await admin.call('DELETE', `/assets/${asset.id}`);

  await commitList(admin, preview);

  expect(await admin.list('/assets')).toEqual([]);
});

test('a commit that failed goes on from where it stopped', async () => {
  const { admin } = await emptyCompany();
  await sql`alter table assets add constraint fault check (name <> 'Faulty')`.execute(server.db);
  const failed = await importList(admin, 'assets', [...brewerList(600), 'URN-1,Faulty']);
  await sql`alter table assets drop constraint fault`.execute(server.db);

  const resumed = await commitList(admin, failed);

  expect(failed).toMatchObject({ state: 'failed', failure: expect.any(String) });
  expect(failed.committedRows).toBeGreaterThan(0);
  expect(resumed).toMatchObject({ state: 'done', committedRows: 601, rejectedRows: 0 });
});

test('a list that moves several pins is stored to its last row', async () => {
  const { admin } = await emptyCompany();
  await importList(admin, 'locations', ['Location', 'Shed', 'Garage']);
  const list = ['Location,Latitude,Longitude', 'Shed,47.1,-122.1', 'Garage,47.2,-122.2', 'Loft,,'];

  const done = await importList(admin, 'locations', list, { updateExisting: true });

  expect(done).toMatchObject({ committedRows: 3, updatedRows: 2 });
});
