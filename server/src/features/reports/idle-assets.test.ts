import type { IdleAsset } from '@tracking/domain/schemas/kpis';
import { dateIn } from '@tracking/domain/time';
import { expect, test } from 'vitest';
import { companyWithOneAsset, emptyCompany } from '../../../testing/companies.ts';
import { importList } from '../../../testing/imports.ts';
import type { Person } from '../../../testing/person.ts';
import { server } from '../../../testing/server-of-this-file.ts';
import { daysAgo, metersNorthOf } from '../../../testing/values.ts';

async function move(
  person: Person,
  asset: { id: string; code: string },
  to: { id: string },
  days: number,
) {
  await person.scan(asset, { kind: 'move', locationId: to.id, scannedAt: daysAgo(days) });
}

test('green and yellow assets in storage are idle, and red or loaned ones are not', async () => {
  const { admin } = await companyWithOneAsset({ asset: { costCents: 4000 } });
  const storage = await admin.addLocation();
  await admin.scan(await admin.addAsset(storage, { code: 'GREEN', costCents: 20 }));
  await admin.addAsset(storage, { code: 'YELLOW', costCents: 1 });
  const red = await admin.addAsset(storage, { code: 'RED', costCents: 300 });
  await admin.scan(red, { at: metersNorthOf(storage, 1000) });

  expect(await admin.get('/kpis/idle')).toMatchObject({
    items: [{ code: 'GREEN' }, { code: 'YELLOW' }],
    total: 2,
    valueCents: 21,
  });
});

test('an asset that was never loaned is idle from the day it was added', async () => {
  const { admin } = await emptyCompany();
  await admin.addAsset(await admin.addLocation());

  server.clock.daysAhead = 12;

  expect(await admin.list('/kpis/idle')).toMatchObject([{ daysIdle: 12 }]);
});

test('an asset is idle from the end of its last loan', async () => {
  const { admin, asset, location } = await companyWithOneAsset();
  const storage = await admin.addLocation();

  await move(admin, asset, storage, 20);
  await move(admin, asset, location, 15);
  await move(admin, asset, storage, 9);

  expect(await admin.list('/kpis/idle')).toMatchObject([{ daysIdle: 9 }]);
});

test('a move within storage does not start the days idle again', async () => {
  const { admin, asset } = await companyWithOneAsset();
  await move(admin, asset, await admin.addLocation(), 20);

  await move(admin, asset, await admin.addLocation(), 2);

  expect(await admin.list('/kpis/idle')).toMatchObject([{ daysIdle: 20 }]);
});

test.each([
  ['-value', ['DEAR', 'CHEAP', 'UNKNOWN']],
  ['value', ['CHEAP', 'DEAR', 'UNKNOWN']],
  ['-days', ['UNKNOWN', 'CHEAP', 'DEAR']],
  ['days', ['DEAR', 'CHEAP', 'UNKNOWN']],
])('pages of idle assets follow on from each other by %s', async (sort, codes) => {
  const { admin, location } = await companyWithOneAsset();
  const storage = await admin.addLocation();
  await admin.addAsset(storage, { code: 'DEAR', costCents: 900 });
  await move(admin, await admin.addAsset(location, { code: 'CHEAP', costCents: 5 }), storage, 3);
  await move(admin, await admin.addAsset(location, { code: 'UNKNOWN' }), storage, 8);

  const assets = await admin.listAllPages<IdleAsset>(`/kpis/idle?limit=1&sort=${sort}`);

  expect(assets.map((asset) => asset.code)).toEqual(codes);
});

test('a backdated loan that was taken back on the same date does not count as a loan', async () => {
  const { admin, location } = await companyWithOneAsset();
  const depot = await admin.addLocation();
  const spare = await admin.addAsset(depot);
  const move = { assetIds: [spare.id], movedOn: '2025-03-10' };

  await admin.call('POST', '/assets/move', { ...move, locationId: location.id });
  await admin.call('POST', '/assets/move', { ...move, locationId: depot.id });

  expect(await admin.list('/kpis/idle')).toMatchObject([{ idleSince: spare.createdAt }]);
});

test('an asset that was never loaned is idle from its install date, if it has one', async () => {
  const { admin } = await emptyCompany();

  await importList(admin, 'assets', ['Code,Name,Install date', 'KT-1,Urn,2024-03-15']);

  const [asset] = await admin.list<IdleAsset>('/kpis/idle');
  expect(dateIn(admin.company.timeZone, asset?.idleSince ?? '')).toBe('2024-03-15');
});
