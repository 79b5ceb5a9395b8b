import type { LoggedChange, Stay } from '@tracking/domain/schemas/history';
import { expect, test } from 'vitest';
import { companyWithOneAsset } from '../../../testing/companies.ts';
import { daysAgo, FAR_AWAY } from '../../../testing/values.ts';

/** The café's brewer, bought in 2025, was moved to the depot from a desk as of 10 March 2026. */
async function companyWithDeskMove() {
  const company = await companyWithOneAsset({ asset: { purchaseDate: '2025-06-01' } });
  const { admin, asset } = company;
  const depot = await admin.addLocation({ name: 'Depot', ...FAR_AWAY });
  const stays = () => admin.list<Stay>(`/stays?assetId=${asset.id}`);

  /** Gives the address of the move that began the asset's latest stay. */
  async function move(to: { id: string }, movedOn: string) {
    await admin.call('POST', '/assets/move', { assetIds: [asset.id], locationId: to.id, movedOn });
    const [latest] = await stays();
    return `/moves/${latest?.deskMoveId}`;
  }
  async function lastChange() {
    const [change] = await admin.list<LoggedChange>(`/changes?recordId=${asset.id}`);
    return change?.fields;
  }
  return { ...company, depot, stays, move, lastChange, path: await move(depot, '2026-03-10') };
}

test.each(['2026-03-01', '2026-03-20'])(
  'the stays follow a move redated to %s',
  async (movedOn) => {
    const { admin, path, stays } = await companyWithDeskMove();

    await admin.call('PUT', path, { movedOn });

    const time = `${movedOn}T00:00:00.000Z`;
    expect(await stays()).toMatchObject([{ movedInAt: time }, { movedOutAt: time }]);
  },
);

test('a later date gives the scans before it back to the old location', async () => {
  const { admin, asset, path } = await companyWithDeskMove();
  await admin.scan(asset, { scannedAt: '2026-03-15T12:00:00Z' });

  await admin.call('PUT', path, { movedOn: '2026-03-15' });

  expect(await admin.historyOf(asset)).toMatchObject([{ locationName: 'Front counter' }]);
});

test('a machine that a wrong date turned red is yellow once the date is right', async () => {
  const { admin, asset, path } = await companyWithDeskMove();
  await admin.scan(asset, { scannedAt: daysAgo(5) });

  await admin.call('PUT', path, { movedOn: daysAgo(0).slice(0, 10) });

  expect(await admin.lightOf(asset)).toBe('yellow');
});

test('the property listing follows a move that is redated into another year', async () => {
  const { admin, path } = await companyWithDeskMove();

  await admin.call('PUT', path, { movedOn: '2025-12-31' });

  const held = await admin.list('/tax/property/assets?date=2025-12-31');
  expect(held).toMatchObject([{ locationName: 'Depot' }]);
});

test('a move that was entered twice can be redated to after both', async () => {
  const { admin, depot, move, stays } = await companyWithDeskMove();
  const path = await move(depot, '2026-03-01');

  await admin.call('PUT', path, { movedOn: '2026-03-20' });

  expect(await stays()).toMatchObject([{ movedInAt: '2026-03-20T00:00:00.000Z' }, {}]);
});

test.each([
  ['2999-01-01', 'The date cannot be in the future.'],
  ['2025-05-31', 'Brewer BR-001 was bought on 2025-06-01, and cannot have moved before then.'],
])('a move cannot be redated to %s', async (movedOn, problem) => {
  const { admin, path } = await companyWithDeskMove();

  const reply = await admin.attempt('PUT', path, { movedOn });

  expect(reply.body.fields).toEqual({ movedOn: problem });
});

test('a new date is logged with the old one', async () => {
  const { admin, path, lastChange } = await companyWithDeskMove();

  await admin.call('PUT', path, { movedOn: '2026-03-01' });

  expect(await lastChange()).toEqual({
    redatedMoveTo: { from: null, to: 'Storage · Depot' },
    moveDate: { from: '2026-03-10', to: '2026-03-01' },
  });
});

test('a machine that never left is in place again once its move is removed', async () => {
  const { admin, asset, path } = await companyWithDeskMove();
  await admin.scan(asset);

  await admin.call('DELETE', path);

  expect(await admin.read(asset)).toMatchObject({ locationName: 'Front counter', status: 'green' });
  expect(await admin.historyOf(asset)).toMatchObject([{ locationName: 'Front counter' }]);
});

test('removing an earlier move lengthens the stay before it', async () => {
  const { admin, path, move, stays } = await companyWithDeskMove();
  await move(await admin.addLocation({ name: 'Hotel' }), '2026-04-01');

  await admin.call('DELETE', path);

  expect(await stays()).toMatchObject([
    { locationName: 'Hotel' },
    { locationName: 'Front counter', movedOutAt: '2026-04-01T00:00:00.000Z' },
  ]);
});

test('removing a move that was entered twice removes its stay', async () => {
  const { admin, depot, move, stays } = await companyWithDeskMove();

  await admin.call('DELETE', await move(depot, '2026-03-01'));

  expect(await stays()).toMatchObject([{ locationName: 'Front counter' }]);
});

test('removing a move does not bring back the one that it replaced', async () => {
  const { admin, move, stays } = await companyWithDeskMove();

  await admin.call('DELETE', await move(await admin.addLocation(), '2026-03-10'));

  expect(await stays()).toMatchObject([{ locationName: 'Front counter' }]);
});

test('a removal is logged with the place and date of the move', async () => {
  const { admin, path, lastChange } = await companyWithDeskMove();

  await admin.call('DELETE', path);

  expect(await lastChange()).toEqual({
    removedMoveTo: { from: null, to: 'Storage · Depot' },
    movedOn: { from: null, to: '2026-03-10' },
  });
});

test('a move that a colleague has just removed is not found', async () => {
  const { admin, path } = await companyWithDeskMove();
  await admin.call('DELETE', path);

  expect(await admin.attempt('DELETE', path)).toMatchObject({ status: 404 });
});

test("neither a phone's move nor an asset's first location can be removed", async () => {
  const { admin, asset, location, stays } = await companyWithDeskMove();
  await admin.scan(asset, { kind: 'move', locationId: location.id });

  const [byPhone, , first] = await stays();

  expect([byPhone?.deskMoveId, first?.deskMoveId]).toEqual([null, null]);
  expect(await admin.attempt('DELETE', `/moves/${byPhone?.id}`)).toMatchObject({ status: 404 });
  expect(await admin.attempt('DELETE', `/moves/${first?.id}`)).toMatchObject({ status: 404 });
});

test("a deleted asset's moves stay as they are", async () => {
  const { admin, asset, path } = await companyWithDeskMove();
  await admin.call('DELETE', `/assets/${asset.id}`);

  expect(await admin.attempt('DELETE', path)).toMatchObject({ body: { code: 'asset_deleted' } });
});
