import { MAX_ASSETS_PER_BATCH } from '@tracking/domain/schemas/tax-actions';
import { dateIn } from '@tracking/domain/time';
import { expect, test } from 'vitest';
import { emptyCompany } from '../../../testing/companies.ts';
import { brewerList, importList } from '../../../testing/imports.ts';
import { BREWER, companyWithBrewer, moveOn, payAll, reportOf } from '../../../testing/tax.ts';
import { daysAgo } from '../../../testing/values.ts';

test('a payment records the date, rate, amount and place', async () => {
  const { admin, location } = await companyWithBrewer();

  await payAll(admin, 2024, { paidOn: '2025-01-20' });

  expect(await admin.list('/tax/payments?year=2024')).toMatchObject([
    { paidOn: '2025-01-20', useTaxRate: 8.875, amountCents: 10_650, locationId: location.id },
  ]);
});

test('a payment is dated today unless a date is given', async () => {
  const { admin } = await companyWithBrewer();

  await payAll(admin, 2024);

  expect(await admin.list('/tax/payments?year=2024')).toMatchObject([
    { paidOn: dateIn('UTC', daysAgo(0)) },
  ]);
});

test("a payment moves the tax from the year's due to its paid", async () => {
  const { admin } = await companyWithBrewer();

  await payAll(admin, 2024);

  expect(await reportOf(admin, 2024)).toMatchObject({
    useTaxCents: 0,
    payments: { assetCount: 1, amountCents: 10_650 },
  });
});

test('the next year shows paid tax neither as due nor as its own payment', async () => {
  const { admin } = await companyWithBrewer();

  await payAll(admin, 2024, { paidOn: '2025-01-20' });

  expect(await reportOf(admin, 2025)).toMatchObject({
    useTaxCents: 0,
    payments: { assetCount: 0 },
  });
});

test('marking paid twice at once pays once', async () => {
  const { admin } = await companyWithBrewer();

  const [one, other] = await Promise.all([payAll(admin, 2024), payAll(admin, 2025)]);

  expect(one.amountCents + other.amountCents).toBe(10_650);
});

test("paying a location takes what stood there at the year's end, and nothing else", async () => {
  const { admin, asset, location } = await companyWithBrewer();
  const depot = await admin.addLocation({ useTaxRate: 5 });
  await moveOn(admin, '2025-03-01', asset, depot);
  await moveOn(admin, '2025-03-01', await admin.addAsset(depot, BREWER), location);

  await admin.call('POST', '/tax/payments', { year: 2024, locationIds: [location.id] });

  expect(await admin.list('/tax/payments?year=2024')).toMatchObject([{ id: asset.id }]);
});

test('paying a selection leaves the other assets due', async () => {
  const { admin, location } = await companyWithBrewer();
  const chosen = await admin.addAsset(location, BREWER);

  await admin.call('POST', '/tax/payments', { year: 2024, assetIds: [chosen.id] });

  expect(await admin.list('/tax/assets?year=2024&only=unpaid')).toMatchObject([{ code: 'BR-001' }]);
});

test('"all" pays only the locations that the search finds', async () => {
  const { admin } = await companyWithBrewer();
  await admin.addAsset(await admin.addLocation({ useTaxRate: 5 }), BREWER);

  expect(await payAll(admin, 2024, { q: 'harbor' })).toMatchObject({
    changedCount: 1,
    amountCents: 10_650,
  });
});

test('assets without a cost or a rate are skipped, not paid at 0', async () => {
  const { admin, location } = await companyWithBrewer();
  await admin.addAsset(location, { costCents: null });
  await admin.addAsset(await admin.addLocation({ useTaxRate: null }), BREWER);

  expect(await payAll(admin, 2024)).toMatchObject({ changedCount: 1, skippedCount: 2 });
});

test('tax paid to the vendor needs no cost, and records no amount', async () => {
  const { admin } = await companyWithBrewer({ costCents: null });

  await payAll(admin, 2024, { toVendor: true });

  expect(await admin.list('/tax/payments?year=2024')).toMatchObject([
    { paidOn: null, useTaxRate: null, amountCents: null },
  ]);
});

test('a payment keeps its figures when cost, rate and place are corrected', async () => {
  const { admin, asset, location } = await companyWithBrewer();
  await payAll(admin, 2024);
  const recorded = await admin.list('/tax/payments?year=2024');

  await admin.edit(`/assets/${asset.id}`, { costCents: 1 });
  await admin.edit(`/locations/${location.id}`, { useTaxRate: 1 });
  await moveOn(admin, '2024-06-01', asset, await admin.addLocation());

  expect(await admin.list('/tax/payments?year=2024')).toEqual(recorded);
});

test('payments are listed newest first, and those to the vendor last', async () => {
  const { admin, location } = await companyWithBrewer();
  await payAll(admin, 2024, { toVendor: true });
  for (const paidOn of ['2025-01-20', '2025-02-20']) {
    await admin.addAsset(location, BREWER);
    await payAll(admin, 2024, { paidOn });
  }

  expect(await admin.listAllPages('/tax/payments?year=2024&limit=1')).toMatchObject([
    { paidOn: '2025-02-20' },
    { paidOn: '2025-01-20' },
    { paidOn: null },
  ]);
});

test.each([
  [{ paidOn: '2099-01-01' }, 'cannot be in the future'],
  [{ year: 2099 }, 'has not begun'],
  [{ paidOn: '2025-01-20', toVendor: true }, 'takes no date'],
  [{ all: undefined }, 'Give one of'],
])('a payment with %o is refused', async (how, message) => {
  const { admin } = await companyWithBrewer();

  await expect(payAll(admin, 2024, how)).rejects.toThrow(message);
});

test('many assets are paid in batches', async () => {
  const { admin } = await emptyCompany();
  await importList(admin, 'assets', brewerList(MAX_ASSETS_PER_BATCH + 1));

  const first = await payAll(admin, 2024, { toVendor: true });
  const second = await payAll(admin, 2024, { toVendor: true });

  expect(first).toMatchObject({
    changedCount: MAX_ASSETS_PER_BATCH,
    skippedCount: 0,
    hasMore: true,
  });
  expect(second).toMatchObject({ changedCount: 1, skippedCount: 0, hasMore: false });
});
