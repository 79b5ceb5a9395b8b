import type { Category } from '@tracking/domain/schemas/category';
import type { WaitingAsset } from '@tracking/domain/schemas/service';
import { beforeAll, describe, expect, test } from 'vitest';
import { companyWithOneAsset, emptyCompany } from '../../../testing/companies.ts';
import { categoryNamed } from '../../../testing/definitions.ts';
import { csvRowsAt } from '../../../testing/exported-files.ts';
import type { Person } from '../../../testing/person.ts';
import { logService } from '../../../testing/service.ts';
import { daysAgo } from '../../../testing/values.ts';

async function setServiceInterval(
  admin: Person,
  serviceIntervalDays: number | null,
): Promise<Category> {
  const { id } = await categoryNamed(admin, 'Filter');
  return admin.edit(`/categories/${id}`, { serviceIntervalDays });
}

describe('a company with broken and due machines', () => {
  let admin: Person;

  async function namesAt(query: string): Promise<string[]> {
    const assets = await admin.listAllPages<WaitingAsset>(`/service-list?${query}`);
    return assets.map((asset) => asset.name);
  }

  beforeAll(async () => {
    ({ admin } = await emptyCompany());
    const { id: accountId } = await admin.addAccount();
    const cafe = await admin.addLocation({ accountId });
    const diner = await admin.addLocation({ accountId, route: 'North' });
    const depot = await admin.addLocation();

    for (const [name, location, days] of [
      ['Due at the café', cafe, 100],
      ['Due at the diner', diner, 200],
      ['Not yet due', diner, 89],
      ['Stored', depot, 200],
    ] as const) {
      const asset = await admin.addAsset(location, { name, category: 'Filter' });
      await logService(admin, asset, { kind: 'maintenance', doneAt: daysAgo(days) });
    }
    for (const [name, location, days] of [
      ['Broken at the café', cafe, 3],
      ['Broken in storage', depot, 1],
    ] as const) {
      const asset = await admin.addAsset(location, { name });
      await admin.scan(asset, { working: false, scannedAt: daysAgo(days) });
    }
    const scrapped = await admin.addAsset(cafe, { working: false });
    await admin.call('DELETE', `/assets/${scrapped.id}`);
    await setServiceInterval(admin, 90);
  });

  test('has them site by site, from the site with the oldest fault', async () => {
    expect(await namesAt('limit=1')).toEqual([
      'Broken at the café',
      'Due at the café',
      'Broken in storage',
      'Due at the diner',
    ]);
  });

  test('is told how long each has waited', async () => {
    const assets = await admin.list<WaitingAsset>('/service-list');

    expect(assets.map((asset) => asset.daysWaiting)).toEqual([3, 10, 1, 110]);
  });

  test.each([
    ['only=broken', ['Broken at the café', 'Broken in storage']],
    ['only=due', ['Due at the diner', 'Due at the café']],
    ['route=North', ['Due at the diner']],
  ])('can ask for %s', async (query, names) => {
    expect(await namesAt(query)).toEqual(names);
  });

  test('can export them, in the same order', async () => {
    const rows = await csvRowsAt(admin, '/exports/service-list');

    expect(rows.map((row) => row.Name)).toEqual(await namesAt(''));
  });
});

test('another length of interval keeps the day from which it counts', async () => {
  const { admin } = await companyWithOneAsset({ asset: { category: 'Filter' } });
  const { serviceIntervalSetAt } = await setServiceInterval(admin, 90);

  expect(await setServiceInterval(admin, 60)).toMatchObject({ serviceIntervalSetAt });
});

test('nothing falls due once the interval is taken away', async () => {
  const { admin, asset } = await companyWithOneAsset({ asset: { category: 'Filter' } });
  await setServiceInterval(admin, 90);

  await setServiceInterval(admin, null);

  expect(await admin.read(asset)).toMatchObject({ serviceDueOn: null });
});

test('a second report of an open fault does not restart its wait', async () => {
  const { admin, asset } = await companyWithOneAsset();
  await admin.scan(asset, { working: false, scannedAt: daysAgo(9) });
  await logService(admin, asset, { doneAt: daysAgo(8) });
  await admin.scan(asset, { working: false, scannedAt: daysAgo(5) });

  await admin.scan(asset, { working: false });

  expect(await admin.list('/service-list')).toMatchObject([{ daysWaiting: 5 }]);
});

describe('a filter that was moved to a café 100 days ago', () => {
  async function installedFilter() {
    const company = await companyWithOneAsset({ asset: { category: 'Filter' } });
    const { admin, account, asset } = company;
    const cafe = await admin.addLocation({ accountId: account.id });
    await admin.scan(asset, { kind: 'move', locationId: cafe.id, scannedAt: daysAgo(100) });
    await setServiceInterval(admin, 90);
    return { ...company, cafe };
  }

  test('stays due after a move to that same café', async () => {
    const { admin, asset, cafe } = await installedFilter();

    await admin.scan(asset, { kind: 'move', locationId: cafe.id });

    expect(await admin.list('/service-list')).toMatchObject([{ daysWaiting: 10 }]);
  });

  test('counts from its return, even if the move away arrives last', async () => {
    const { admin, asset, location, cafe } = await installedFilter();
    await admin.scan(asset, { kind: 'move', locationId: cafe.id, scannedAt: daysAgo(93) });

    await admin.scan(asset, { kind: 'move', locationId: location.id, scannedAt: daysAgo(95) });

    expect(await admin.list('/service-list')).toMatchObject([{ daysWaiting: 3 }]);
  });

  test('stays due after a move to a duplicate of the café, once the two are merged', async () => {
    const { admin, account, asset, cafe } = await installedFilter();
    const duplicate = await admin.addLocation({ accountId: account.id });
    await admin.scan(asset, { kind: 'move', locationId: duplicate.id });

    await admin.call('POST', `/locations/${duplicate.id}/merge`, { intoId: cafe.id });

    expect(await admin.list('/service-list')).toMatchObject([{ daysWaiting: 10 }]);
  });
});
