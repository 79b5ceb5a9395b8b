import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { Page } from '@tracking/domain/schemas/page';
import { expect, test } from 'vitest';
import { companyWithOneAsset, emptyCompany } from '../../../testing/companies.ts';
import { daysAgo } from '../../../testing/values.ts';

/** AAA and DDD tie in everything, and so do BBB and EEE, of which nothing is known. */
async function companyWithTies() {
  const { admin } = await emptyCompany();
  const site = await admin.addLocation();
  const urn = { name: 'Urn', category: 'Urns', costCents: 90_000 };
  const lastWeek = daysAgo(7);

  await admin.addAsset(site, { code: 'EEE', name: 'Éclair case' });
  await admin.addAsset(site, { code: 'BBB', name: 'Éclair case' });
  await admin.scan(await admin.addAsset(site, { code: 'DDD', ...urn }), { scannedAt: lastWeek });
  await admin.scan(await admin.addAsset(site, { code: 'AAA', ...urn }), { scannedAt: lastWeek });
  const grinder = { code: 'CCC', name: 'grinder', category: 'grinders', costCents: 0 };
  await admin.scan(await admin.addAsset(site, grinder), { scannedAt: daysAgo(90) });
  return admin;
}

test.each([
  ['-code', 'EEE DDD CCC BBB AAA'],
  ['name', 'BBB EEE CCC AAA DDD'],
  ['-name', 'AAA DDD CCC BBB EEE'],
  ['category', 'CCC AAA DDD BBB EEE'],
  ['-category', 'AAA DDD CCC BBB EEE'],
  ['light', 'CCC BBB EEE AAA DDD'],
  ['-light', 'AAA DDD BBB EEE CCC'],
  ['lastSeen', 'CCC AAA DDD BBB EEE'],
  ['-lastSeen', 'AAA DDD CCC BBB EEE'],
  ['cost', 'CCC AAA DDD BBB EEE'],
  ['-cost', 'AAA DDD CCC BBB EEE'],
  ['-cost&q=site', 'AAA DDD CCC BBB EEE'],
])('the pages of sort=%s give %s', async (sort, expected) => {
  const admin = await companyWithTies();

  const assets = await admin.listAllPages<AssetWithStatus>(`/assets?limit=1&sort=${sort}`);

  expect(assets.map(({ code }) => code).join(' ')).toBe(expected);
});

test('the pages of sort=location keep two locations of one name apart', async () => {
  const { admin } = await emptyCompany();
  const sites = [];
  for (const name of ['Lobby', 'Lobby', 'Éclair bar']) {
    sites.push(await admin.addLocation({ name, accountId: (await admin.addAccount()).id }));
  }
  for (const site of [...sites, ...sites]) await admin.addAsset(site);

  const assets = await admin.listAllPages<AssetWithStatus>('/assets?limit=1&sort=location');

  const [first, second] = sites
    .slice(0, 2)
    .map(({ id }) => id)
    .toSorted();
  const bar = sites[2]?.id;
  expect(assets.map(({ locationId }) => locationId)).toEqual([
    bar,
    bar,
    first,
    first,
    second,
    second,
  ]);
});

test.each([
  ['location', 'BBB DDD AAA CCC'],
  ['-location', 'AAA CCC BBB DDD'],
  ['-location&q=brewer', 'AAA CCC BBB DDD'],
  ['-location&route=North', 'AAA CCC BBB DDD'],
  ['-code&route=North', 'DDD CCC BBB AAA'],
])('over two locations, the pages of sort=%s give %s', async (sort, expected) => {
  const { admin } = await emptyCompany();
  const { id: accountId } = await admin.addAccount();
  const lobby = await admin.addLocation({ name: 'Lobby', accountId, route: 'North' });
  const bar = await admin.addLocation({ name: 'Bar', accountId, route: 'North' });
  for (const code of ['CCC', 'AAA']) await admin.addAsset(lobby, { code });
  for (const code of ['DDD', 'BBB']) await admin.addAsset(bar, { code });

  const assets = await admin.listAllPages<AssetWithStatus>(`/assets?limit=1&sort=${sort}`);

  expect(assets.map(({ code }) => code).join(' ')).toBe(expected);
});

test('deleted assets that had the same code are each listed once', async () => {
  const { admin, asset, location } = await companyWithOneAsset();
  await admin.call('DELETE', `/assets/${asset.id}`);
  const successor = await admin.addAsset(location, { code: asset.code });
  await admin.call('DELETE', `/assets/${successor.id}`);

  const deleted = await admin.listAllPages<AssetWithStatus>('/assets?limit=1&deleted=true');

  expect(deleted.map(({ id }) => id)).toEqual([asset.id, successor.id].toSorted());
});

test("one order's cursor is refused in another", async () => {
  const admin = await companyWithTies();
  const { nextCursor } = await admin.get<Page<AssetWithStatus>>('/assets?limit=1&sort=name');

  const reply = await admin.attempt('GET', `/assets?sort=lastSeen&cursor=${nextCursor}`);

  expect(reply).toMatchObject({ status: 400, body: { fields: { cursor: expect.any(String) } } });
});

test.each(['/assets?sort=-cost', '/assets?lacksCost=true', '/assets/counts?lacksCost=true'])(
  'a member who may not see cost is refused %s',
  async (path) => {
    const { scanner } = await emptyCompany();

    expect(await scanner.attempt('GET', path)).toMatchObject({ status: 403 });
  },
);
