import type { AssetMove, MoveResult } from '@tracking/domain/schemas/move';
import { dateIn } from '@tracking/domain/time';
import { expect, test } from 'vitest';
import { companyWithOneAsset } from '../../../testing/companies.ts';
import { server } from '../../../testing/server-of-this-file.ts';
import { daysAgo, metersNorthOf } from '../../../testing/values.ts';

/** `move` takes the one asset to the workshop, unless told otherwise. */
async function companyWithWorkshop() {
  const company = await companyWithOneAsset();
  const { admin, asset } = company;
  const workshop = await admin.addLocation({ name: 'Workshop' });
  const toWorkshop = { assetIds: [asset.id], locationId: workshop.id };

  function move(changes: Partial<AssetMove>) {
    return admin.call<MoveResult>('POST', '/assets/move', { ...toWorkshop, ...changes });
  }
  function attemptMove(changes: Partial<AssetMove>) {
    return admin.attempt('POST', '/assets/move', { ...toWorkshop, ...changes });
  }
  return { ...company, workshop, move, attemptMove };
}

test('several assets are moved at once, each of them once', async () => {
  const { admin, asset, location, workshop, move } = await companyWithWorkshop();
  const second = await admin.addAsset(location);

  const result = await move({ assetIds: [asset.id, second.id, asset.id] });

  expect(result).toEqual({ movedCount: 2, movedSince: [], alreadyThere: [] });
  expect(await admin.list(`/assets?locationId=${workshop.id}`)).toHaveLength(2);
});

test('a backdated move takes the scans that fit both locations from the start of its day', async () => {
  const { admin, asset, move } = await companyWithWorkshop();
  await admin.edit('/settings', { timeZone: 'Pacific/Honolulu' });
  await admin.scan(asset, { scannedAt: '2026-02-28T23:59:00-10:00' });
  await admin.scan(asset, { scannedAt: '2026-03-01T00:00:00-10:00' });

  await move({ movedOn: '2026-03-01' });

  const scans = await admin.historyOf(asset);
  expect(scans.map((scan) => scan.locationName)).toEqual(['Workshop', 'Front counter']);
});

test('a later move in the field still stands, and the reply names its asset', async () => {
  const { admin, asset, location, move } = await companyWithWorkshop();
  const second = await admin.addAsset(location);
  const van = await admin.addLocation({ name: 'Van' });
  await admin.scan(asset, { kind: 'move', locationId: van.id });

  const result = await move({ assetIds: [asset.id, second.id], movedOn: '2026-03-01' });

  expect(result).toMatchObject({ movedCount: 1, movedSince: [{ code: 'BR-001' }] });
  expect(await admin.read(asset)).toMatchObject({ locationName: 'Van' });
});

test('a backdated move is logged even where it leaves the location as it is', async () => {
  const { asset, move } = await companyWithWorkshop();
  await move({});

  await move({ movedOn: '2026-03-01' });

  const log = server.db.selectFrom('changes').select('fields').where('recordId', '=', asset.id);
  expect(await log.execute()).toContainEqual({
    fields: {
      movedTo: { from: null, to: 'Storage · Workshop' },
      movedOn: { from: null, to: '2026-03-01' },
    },
  });
});

test("a date that has begun elsewhere, but not in the company's zone, is refused", async () => {
  const { admin, attemptMove } = await companyWithWorkshop();
  await admin.edit('/settings', { timeZone: 'Pacific/Pago_Pago' });

  const reply = await attemptMove({ movedOn: dateIn('Pacific/Kiritimati', daysAgo(0)) });

  expect(reply.body.fields).toEqual({ movedOn: 'The date cannot be in the future.' });
});

test("a move before one asset's purchase names that asset, and moves none", async () => {
  const { admin, asset, location, workshop, attemptMove } = await companyWithWorkshop();
  const newer = await admin.addAsset(location, { code: 'BR-002', purchaseDate: '2026-03-02' });

  const reply = await attemptMove({ assetIds: [asset.id, newer.id], movedOn: '2026-03-01' });

  expect(reply.body.fields).toEqual({
    movedOn: 'Brewer BR-002 was bought on 2026-03-02, and cannot have moved before then.',
  });
  expect(await admin.list(`/assets?locationId=${workshop.id}`)).toEqual([]);
});

test('a move can be backdated to the day of the purchase', async () => {
  const { admin, asset, move } = await companyWithWorkshop();
  await admin.edit(`/assets/${asset.id}`, { purchaseDate: '2026-03-01' });

  expect(await move({ movedOn: '2026-03-01' })).toMatchObject({ movedCount: 1 });
});

test('a misplaced asset stays red when it is moved to where it is assigned already', async () => {
  const { admin, asset, location, move } = await companyWithWorkshop();
  await admin.scan(asset, { at: metersNorthOf(location, 1000), scannedAt: daysAgo(1) });

  await move({ locationId: location.id });

  expect(await admin.lightOf(asset)).toBe('red');
});

test('an asset that is there already is named, and not counted as moved', async () => {
  const { admin, asset, workshop, move } = await companyWithWorkshop();
  const urn = await admin.addAsset(workshop, { code: 'UR-001' });

  const result = await move({ assetIds: [asset.id, urn.id] });

  expect(result).toMatchObject({ movedCount: 1, alreadyThere: [{ code: 'UR-001' }] });
});

test.each(['2026-03-01', '2026-03-05'])(
  'repeating a move of 1 March with the date %s moves nothing',
  async (movedOn) => {
    const { move } = await companyWithWorkshop();
    await move({ movedOn: '2026-03-01' });

    const result = await move({ movedOn });

    expect(result).toMatchObject({ movedCount: 0, alreadyThere: [{ code: 'BR-001' }] });
  },
);

test('a backdated move that moves nothing is not logged', async () => {
  const { admin, asset, location, move } = await companyWithWorkshop();

  await move({ locationId: location.id, movedOn: '2026-03-01' });

  expect(await admin.list(`/changes?recordId=${asset.id}`)).toMatchObject([{ action: 'created' }]);
});

test('a deleted asset is named, and none of the others is moved', async () => {
  const { admin, asset, location, attemptMove } = await companyWithWorkshop();
  const urn = await admin.addAsset(location, { code: 'UR-001', name: 'Urn' });
  await admin.call('DELETE', `/assets/${urn.id}`);

  const reply = await attemptMove({ assetIds: [asset.id, urn.id] });

  expect(reply).toMatchObject({ status: 409, body: { message: 'Urn UR-001 has been deleted.' } });
  expect(await admin.read(asset)).toMatchObject({ locationId: location.id });
});

test("another company's asset cannot be moved to one's own location", async () => {
  const { attemptMove } = await companyWithWorkshop();
  const other = await companyWithOneAsset();

  expect(await attemptMove({ assetIds: [other.asset.id] })).toMatchObject({ status: 404 });
});

test('nothing is moved to a deactivated location', async () => {
  const { admin, workshop, attemptMove } = await companyWithWorkshop();
  await admin.edit(`/locations/${workshop.id}`, { active: false });

  const reply = await attemptMove({});

  expect(reply.body.fields).toEqual({ locationId: 'This location is deactivated.' });
});

test('more than 200 assets are refused, with the limit', async () => {
  const { attemptMove } = await companyWithWorkshop();

  const reply = await attemptMove({
    assetIds: Array.from({ length: 201 }, () => crypto.randomUUID()),
  });

  expect(reply.body.fields).toEqual({ assetIds: 'Move at most 200 assets at a time.' });
});

test('backdating more than 50 assets is refused, with the limit', async () => {
  const { admin, location, attemptMove } = await companyWithWorkshop();
  const assets = await Promise.all(Array.from({ length: 51 }, () => admin.addAsset(location)));

  const reply = await attemptMove({ assetIds: assets.map(({ id }) => id), movedOn: '2026-03-01' });

  expect(reply.body.fields).toEqual({ movedOn: 'Backdate at most 50 assets at a time.' });
});
