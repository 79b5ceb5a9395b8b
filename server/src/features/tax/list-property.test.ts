import { dateIn } from '@tracking/domain/time';
import { expect, test } from 'vitest';
import type { Person } from '../../../testing/person.ts';
import { BREWER, companyWithBrewer, moveOn, sellOn } from '../../../testing/tax.ts';
import { daysAgo } from '../../../testing/values.ts';

function standingOn(admin: Person, date: string) {
  return admin.listAllPages(`/tax/property/assets?date=${date}&limit=1`);
}

test.each([
  ['2024-05-31', 'Front counter'],
  ['2024-06-01', 'Depot'],
  ['2025-02-28', 'Depot'],
  ['2025-03-01', 'Workshop'],
])('on %s, an asset that moved twice is listed at: %s', async (date, name) => {
  const { admin, asset } = await companyWithBrewer();
  await moveOn(admin, '2024-06-01', asset, await admin.addLocation({ name: 'Depot' }));
  await moveOn(admin, '2025-03-01', asset, await admin.addLocation({ name: 'Workshop' }));

  expect(await admin.list(`/tax/property/locations?date=${date}`)).toMatchObject([{ name }]);
});

test('an asset is listed from the day of its purchase', async () => {
  const { admin } = await companyWithBrewer({ purchaseDate: '2024-01-01' });

  expect(await standingOn(admin, '2023-12-31')).toHaveLength(0);
  expect(await standingOn(admin, '2024-01-01')).toHaveLength(1);
});

test('an asset is listed until the day before its disposal', async () => {
  const { admin, asset } = await companyWithBrewer();

  await sellOn(admin, '2025-06-30', asset);

  expect(await standingOn(admin, '2025-06-29')).toHaveLength(1);
  expect(await standingOn(admin, '2025-06-30')).toHaveLength(0);
});

test('an asset entered by mistake never stood anywhere', async () => {
  const { admin, asset } = await companyWithBrewer();

  await admin.call('DELETE', `/assets/${asset.id}`, { deleteReason: 'mistake' });

  expect(await standingOn(admin, '2025-01-01')).toEqual([]);
});

test("a location's cost is split by year of purchase, newest first and unknown last", async () => {
  const { admin, location } = await companyWithBrewer();
  await admin.addAsset(location, BREWER);
  await admin.addAsset(location, { costCents: 700 });
  await admin.addAsset(location, { costCents: 5000, purchaseDate: '2025-01-01' });

  expect(await admin.list('/tax/property/locations?date=2025-01-01')).toMatchObject([
    {
      costCents: 245_700,
      years: [
        { year: 2025, costCents: 5000 },
        { year: 2024, costCents: 240_000 },
        { year: null, costCents: 700 },
      ],
    },
  ]);
});

test('an unknown cost is counted, and not added up as 0', async () => {
  const { admin } = await companyWithBrewer({ costCents: null });

  expect(await admin.get('/tax/property?date=2025-01-01')).toMatchObject({
    costCents: null,
    lackingCostCount: 1,
  });
});

test('the place is assumed only for the days before the asset was entered', async () => {
  const { admin } = await companyWithBrewer();

  expect(await standingOn(admin, '2025-01-01')).toMatchObject([{ isAssumed: true }]);
  expect(await standingOn(admin, dateIn('UTC', daysAgo(0)))).toMatchObject([{ isAssumed: false }]);
});

test('a place that a backdated move gave is not assumed', async () => {
  const { admin, asset } = await companyWithBrewer();

  await moveOn(admin, '2024-06-01', asset, await admin.addLocation());

  expect(await standingOn(admin, '2025-01-01')).toMatchObject([{ isAssumed: false }]);
});

test('assets are listed by place and then by code, with storage first', async () => {
  const { admin, location } = await companyWithBrewer();
  await admin.addAsset(location, { code: 'AA-001' });
  await admin.addAsset(await admin.addLocation(), { code: 'ZZ-001' });

  expect(await standingOn(admin, '2025-01-01')).toMatchObject([
    { code: 'ZZ-001' },
    { code: 'AA-001' },
    { code: 'BR-001' },
  ]);
});

test('a run of empty locations does not end the list', async () => {
  const { admin } = await companyWithBrewer();
  await admin.addAsset(await admin.addLocation({ name: 'Attic' }));
  for (const name of ['Barn', 'Cellar', 'Depot']) await admin.addLocation({ name });

  const listed = await admin.listAllPages('/tax/property/locations?date=2025-01-01&limit=1');

  expect(listed).toMatchObject([{ name: 'Attic' }, { name: 'Front counter' }]);
});
