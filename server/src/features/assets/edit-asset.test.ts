import { expect, test } from 'vitest';
import { companyWithOneAsset } from '../../../testing/companies.ts';
import { server } from '../../../testing/server-of-this-file.ts';
import { daysAgo, metersNorthOf } from '../../../testing/values.ts';

test('a field that an edit leaves out stays as it is', async () => {
  const { admin, asset } = await companyWithOneAsset({ asset: { costCents: 245_000 } });

  await admin.call('PUT', `/assets/${asset.id}`, { version: asset.version, name: 'Urn' });

  expect(await admin.read(asset)).toMatchObject({ name: 'Urn', costCents: 245_000 });
});

test('a form opened before a move in the field cannot undo it', async () => {
  const { admin, asset } = await companyWithOneAsset();
  const depot = await admin.addLocation();
  await admin.scan(asset, { kind: 'move', locationId: depot.id });

  const reply = await admin.attempt('PUT', `/assets/${asset.id}`, { ...asset, name: 'Urn' });

  expect(reply).toMatchObject({ status: 409, body: { code: 'stale_edit' } });
});

test('reassigning an asset to where it was seen turns it green', async () => {
  const { admin, asset, location } = await companyWithOneAsset();
  const diner = await admin.addLocation(metersNorthOf(location, 1000));
  await admin.scan(asset, { at: diner, scannedAt: daysAgo(1) });

  await admin.edit(`/assets/${asset.id}`, { locationId: diner.id });

  expect(await admin.lightOf(asset)).toBe('green');
});

test('reassigning an asset away from where it was seen leaves it unconfirmed, not red', async () => {
  const { admin, asset, location } = await companyWithOneAsset();
  const diner = await admin.addLocation(metersNorthOf(location, 1000));
  await admin.scan(asset, { at: location, scannedAt: daysAgo(1) });

  await admin.edit(`/assets/${asset.id}`, { locationId: diner.id });

  expect(await admin.read(asset)).toMatchObject({ status: 'yellow', reason: 'notConfirmed' });
});

test('a member who may only add locations can reassign an asset', async () => {
  const { admin, asset } = await companyWithOneAsset();
  const mover = await admin.addMember({ canAddLocations: true });
  const depot = await mover.addLocation();

  await mover.edit(`/assets/${asset.id}`, { locationId: depot.id });

  expect(await admin.read(asset)).toMatchObject({ locationId: depot.id });
});

test('a member who may only add locations cannot rename an asset', async () => {
  const { admin, asset } = await companyWithOneAsset();
  const mover = await admin.addMember({ canAddLocations: true });

  await expect(mover.edit(`/assets/${asset.id}`, { name: 'Urn' })).rejects.toThrow('403');
});

test('only an administrator marks use tax as paid', async () => {
  const { admin, asset } = await companyWithOneAsset();
  const editor = await admin.addEditor();

  await expect(editor.edit(`/assets/${asset.id}`, { useTaxPaid: true })).rejects.toThrow('403');
});

test('the change log holds who changed which field, from what to what', async () => {
  const { admin, asset } = await companyWithOneAsset();

  await admin.edit(`/assets/${asset.id}`, { name: 'Urn' });

  const edits = await server.db
    .selectFrom('changes')
    .select(['memberId', 'fields'])
    .where('recordId', '=', asset.id)
    .where('action', '=', 'edited')
    .execute();
  expect(edits).toEqual([
    { memberId: admin.member.id, fields: { name: { from: 'Brewer', to: 'Urn' } } },
  ]);
});

test("a save that changes nothing does not make a colleague's open form stale", async () => {
  const { admin, asset } = await companyWithOneAsset();

  expect(await admin.edit(`/assets/${asset.id}`, {})).toMatchObject({ version: asset.version });
});
