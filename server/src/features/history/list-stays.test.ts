import type { Stay } from '@tracking/domain/schemas/history';
import { expect, test } from 'vitest';
import { companyWithOneAsset } from '../../../testing/companies.ts';
import { csvRowsAt } from '../../../testing/exported-files.ts';
import { encodeCursor } from '../../http/cursor.ts';

const MARCH = '2025-03-10T12:00:00.000Z';
const JUNE = '2025-06-10T12:00:00.000Z';

/** The brewer starts at Harbor Café's Front counter. The depot is storage. */
async function companyWithDepot() {
  const company = await companyWithOneAsset();
  const { admin, asset } = company;
  return {
    ...company,
    depot: await admin.addLocation({ name: 'Depot' }),
    move: (to: { id: string }, scannedAt: string) =>
      admin.scan(asset, { kind: 'move', locationId: to.id, scannedAt }),
    remove: (deletion: object) => admin.call('DELETE', `/assets/${asset.id}`, deletion),
    staysOfAsset: (dates = '') => admin.list<Stay>(`/stays?assetId=${asset.id}&${dates}`),
  };
}

test('the first stay has no start, and says when the asset was added', async () => {
  const { asset, staysOfAsset } = await companyWithDepot();

  expect(await staysOfAsset()).toMatchObject([
    {
      accountName: 'Harbor Café',
      movedInAt: null,
      movedOutAt: null,
      assetAddedAt: asset.createdAt,
    },
  ]);
});

test('each move ends one stay and begins the next, in whatever order they arrive', async () => {
  const { location, depot, move, staysOfAsset } = await companyWithDepot();

  await move(location, JUNE);
  await move(depot, MARCH);

  expect(await staysOfAsset()).toMatchObject([
    { locationName: 'Front counter', movedInAt: JUNE, movedOutAt: null },
    { locationName: 'Depot', movedInAt: MARCH, movedOutAt: JUNE },
    { locationName: 'Front counter', movedInAt: null, movedOutAt: MARCH },
  ]);
});

test('two moves in a row to one location are one stay', async () => {
  const { admin, depot, move } = await companyWithDepot();

  await move(depot, MARCH);
  await move(depot, JUNE);

  expect(await admin.list(`/stays?locationId=${depot.id}`)).toMatchObject([
    { movedInAt: MARCH, movedOutAt: null },
  ]);
});

test('of two moves at one instant, only the one that held is a stay', async () => {
  const { admin, asset, location, depot, move, staysOfAsset } = await companyWithDepot();

  await move(depot, MARCH);
  await move(await admin.addLocation(), MARCH);

  const { locationId } = await admin.read(asset);
  expect(await staysOfAsset()).toMatchObject([{ locationId }, { locationId: location.id }]);
});

test("a customer's history keeps an asset that has left, and says where it went", async () => {
  const { admin, account, depot, move } = await companyWithDepot();

  await move(depot, MARCH);

  expect(await admin.list(`/stays?accountId=${account.id}`)).toMatchObject([
    { assetCode: 'BR-001', movedOutAt: MARCH, nextLocationName: 'Depot' },
  ]);
});

test('a disposal ends the last stay, and no other', async () => {
  const { depot, move, remove, staysOfAsset } = await companyWithDepot();
  await move(depot, MARCH);

  await remove({ deleteReason: 'sold', disposedOn: '2025-03-10' });

  expect(await staysOfAsset()).toMatchObject([
    { locationName: 'Depot', deleteReason: 'sold', disposedOn: '2025-03-10' },
    { locationName: 'Front counter', deleteReason: null, disposedOn: null },
  ]);
});

test('a move dated after the disposal is no stay', async () => {
  const { depot, move, remove, staysOfAsset } = await companyWithDepot();
  await move(depot, JUNE);

  await remove({ deleteReason: 'lost', disposedOn: '2025-04-01' });

  expect(await staysOfAsset()).toMatchObject([
    { locationName: 'Front counter', movedOutAt: null, disposedOn: '2025-04-01' },
  ]);
});

test('an asset stands somewhere on the day of its disposal, and nowhere after it', async () => {
  const { remove, staysOfAsset } = await companyWithDepot();

  await remove({ deleteReason: 'sold', disposedOn: '2025-04-01' });

  expect(await staysOfAsset('from=2025-04-01')).toHaveLength(1);
  expect(await staysOfAsset('from=2025-04-02')).toEqual([]);
});

test('an asset entered by mistake stood nowhere', async () => {
  const { admin, account, remove } = await companyWithDepot();

  await remove({ deleteReason: 'mistake' });

  expect(await admin.list(`/stays?accountId=${account.id}`)).toEqual([]);
});

test('a range of dates gives the stay that spans it', async () => {
  const { location, depot, move, staysOfAsset } = await companyWithDepot();
  await move(depot, MARCH);
  await move(location, JUNE);

  expect(await staysOfAsset('from=2025-04-01&to=2025-04-30')).toMatchObject([
    { locationName: 'Depot' },
  ]);
});

test('the first stay is assumed back to the purchase date, and no further', async () => {
  const { admin, asset, staysOfAsset } = await companyWithDepot();

  await admin.edit(`/assets/${asset.id}`, { purchaseDate: '2020-05-01' });

  expect(await staysOfAsset('to=2020-05-01')).toHaveLength(1);
  expect(await staysOfAsset('to=2020-04-30')).toEqual([]);
});

test('a stay is only assumed for dates before its asset was added', async () => {
  const { staysOfAsset } = await companyWithDepot();

  expect(await staysOfAsset('from=2015-01-01&to=2015-12-31')).toMatchObject([{ assumed: true }]);
  expect(await staysOfAsset('from=2015-01-01')).toMatchObject([{ assumed: false }]);
});

test('a stay that was over before its asset was added is only assumed', async () => {
  const { depot, move, staysOfAsset } = await companyWithDepot();

  await move(depot, MARCH);

  expect(await staysOfAsset()).toMatchObject([{ assumed: false }, { assumed: true }]);
});

test('recorded and assumed stays can be listed apart', async () => {
  const { admin, asset, depot, move } = await companyWithDepot();
  const addedToday = await admin.addAsset(depot);
  await move(depot, MARCH);

  const path = `/stays?locationId=${depot.id}&to=2025-12-31`;

  expect(await admin.list(`${path}&assumed=false`)).toMatchObject([{ assetId: asset.id }]);
  expect(await admin.list(`${path}&assumed=true`)).toMatchObject([{ assetId: addedToday.id }]);
});

test('the export marks an assumed stay, and gives it no start', async () => {
  const { admin } = await companyWithDepot();

  const rows = await csvRowsAt(admin, '/exports/stays?to=2015-12-31');

  expect(rows).toMatchObject([{ Assumed: 'Yes', 'From (UTC)': '' }]);
});

test("a move falls on its day in the company's time zone", async () => {
  const { admin, depot, move, staysOfAsset } = await companyWithDepot();
  await admin.edit('/settings', { timeZone: 'Pacific/Auckland' });

  await move(depot, '2025-03-11T01:00:00+13:00');

  expect(await staysOfAsset('from=2025-03-10&to=2025-03-10')).toHaveLength(1);
  expect(await staysOfAsset('from=2025-03-11&to=2025-03-11')).toHaveLength(2);
});

test('a first stay is listed by when its asset was added, among the moves', async () => {
  const { admin, asset, depot, move } = await companyWithDepot();
  const addedToday = await admin.addAsset(depot);
  await move(depot, MARCH);

  const stays = await admin.list(`/stays?locationId=${depot.id}`);

  expect(stays).toMatchObject([{ assetId: addedToday.id }, { assetId: asset.id }]);
});

test('pages give every stay once', async () => {
  const { admin, asset, location, depot, move, staysOfAsset } = await companyWithDepot();
  await move(depot, MARCH);
  await move(location, JUNE);

  const paged = await admin.listAllPages(`/stays?assetId=${asset.id}&limit=1`);

  expect(paged).toEqual(await staysOfAsset());
});

test('a range that ends before it starts is refused', async () => {
  const { staysOfAsset } = await companyWithDepot();

  await expect(staysOfAsset('from=2025-04-02&to=2025-04-01')).rejects.toThrow('before the first');
});

test('stays are asked for by asset, account or location', async () => {
  const { admin } = await companyWithDepot();

  await expect(admin.list('/stays')).rejects.toThrow('Name an asset');
});

test('a cursor whose time has more digits than PostgreSQL reads is refused', async () => {
  const { staysOfAsset } = await companyWithDepot();

  const cursor = encodeCursor({ sortedAt: `2025-03-10T12:00:00.${'0'.repeat(200)}Z`, id: 1 });

  await expect(staysOfAsset(`cursor=${cursor}`)).rejects.toThrow('Use a cursor exactly');
});
