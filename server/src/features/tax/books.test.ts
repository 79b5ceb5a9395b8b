import { expect, test } from 'vitest';
import { companyWithBrewer, moveOn, sellOn, taxRowsOf } from '../../../testing/tax.ts';

test('an asset is in no year before its purchase', async () => {
  const { admin } = await companyWithBrewer({ purchaseDate: '2024-01-01' });

  expect(await taxRowsOf(admin, 2023)).toEqual([]);
});

test('an asset is in no year after its disposal', async () => {
  const { admin, asset } = await companyWithBrewer();

  await sellOn(admin, '2024-12-31', asset);

  expect(await taxRowsOf(admin, 2025)).toEqual([]);
});

test('an asset sold on 1 January has one month in that year', async () => {
  const { admin, asset } = await companyWithBrewer();

  await sellOn(admin, '2025-01-01', asset);

  expect(await taxRowsOf(admin, 2025)).toMatchObject([{ depreciationCents: 2000 }]);
});

test('an asset entered by mistake is in no year', async () => {
  const { admin, asset } = await companyWithBrewer();

  await admin.call('DELETE', `/assets/${asset.id}`, { deleteReason: 'mistake' });

  expect(await taxRowsOf(admin, 2024)).toEqual([]);
});

test("an asset is taxed where it stood at the year's end", async () => {
  const { admin, asset, location } = await companyWithBrewer();
  const depot = await admin.addLocation({ useTaxRate: 5 });

  await moveOn(admin, '2024-12-31', asset, depot);
  await moveOn(admin, '2025-01-01', asset, location);

  expect(await taxRowsOf(admin, 2024)).toMatchObject([{ locationId: depot.id, useTaxCents: 6000 }]);
});

test('a disposed asset is shown where it stood on the day it went', async () => {
  const { admin, asset, location } = await companyWithBrewer();
  await moveOn(admin, '2024-09-01', asset, await admin.addLocation());

  await sellOn(admin, '2024-06-30', asset);

  expect(await taxRowsOf(admin, 2024)).toMatchObject([{ locationId: location.id }]);
});

test.each([
  ['Pacific/Honolulu', '2025-01-01T09:59:59.999Z', 'Depot'],
  ['Pacific/Honolulu', '2025-01-01T10:00:00.000Z', 'Front counter'],
  ['Pacific/Auckland', '2024-12-31T10:59:59.999Z', 'Depot'],
  ['Pacific/Auckland', '2024-12-31T11:00:00.000Z', 'Front counter'],
])(
  'in %s, an asset moved to the depot at %s ends 2024 at: %s',
  async (timeZone, scannedAt, locationName) => {
    const { admin, asset } = await companyWithBrewer();
    await admin.edit('/settings', { timeZone });
    const depot = await admin.addLocation({ name: 'Depot' });

    await admin.scan(asset, { kind: 'move', locationId: depot.id, scannedAt });

    expect(await taxRowsOf(admin, 2024)).toMatchObject([{ locationName }]);
  },
);

test.each(['Pacific/Honolulu', 'Pacific/Auckland'])(
  'in %s, a purchase on 1 January belongs to that year',
  async (timeZone) => {
    const { admin } = await companyWithBrewer({ purchaseDate: '2024-01-01' });

    await admin.edit('/settings', { timeZone });

    expect(await taxRowsOf(admin, 2024)).toMatchObject([
      { additionsCents: 120_000, depreciationCents: 24_000 },
    ]);
  },
);
