import type { PaidAsset } from '@tracking/domain/schemas/tax-balance';
import { expect, test } from 'vitest';
import { csvRowsAt } from '../../../testing/exported-files.ts';
import {
  balanceOf,
  companyWithBrewer,
  moveOn,
  payAll,
  reportOf,
  setRate,
  settleAll,
} from '../../../testing/tax.ts';

/** 88.75 was paid on a cost of 1,000.00, which should have been 10,000.00. */
async function companyWithShortfall() {
  const company = await companyWithBrewer({ costCents: 100_000 });
  await payAll(company.admin, 2024, { paidOn: '2025-01-20' });
  await company.admin.edit(`/assets/${company.asset.id}`, { costCents: 1_000_000 });
  return company;
}

test('a cost that is corrected after its tax was paid shows the shortfall', async () => {
  const { admin } = await companyWithShortfall();

  expect(await balanceOf(admin, 2024)).toMatchObject({
    owedCents: 88_750,
    paidCents: 8875,
    shortfallCents: 79_875,
    unpaidCents: 79_875,
  });
});

test('a rate that is corrected downwards after the payment shows an overpayment', async () => {
  const { admin, location } = await companyWithBrewer();
  await payAll(admin, 2024);

  await setRate(admin, location, 8);

  expect(await balanceOf(admin, 2024)).toMatchObject({
    overpaymentCents: 1050,
    unpaidCents: -1050,
  });
});

test('a purchase date that is corrected into another rate shows the shortfall', async () => {
  const { admin, asset, location } = await companyWithBrewer();
  await setRate(admin, location, 10, '2024-07-01');
  await payAll(admin, 2024);

  await admin.edit(`/assets/${asset.id}`, { purchaseDate: '2024-08-01' });

  expect(await balanceOf(admin, 2024)).toMatchObject({ shortfallCents: 1350 });
});

test('a move after the payment makes no shortfall', async () => {
  const { admin, asset } = await companyWithBrewer();
  await payAll(admin, 2024);

  await moveOn(admin, '2024-06-01', asset, await admin.addLocation({ useTaxRate: 20 }));

  expect(await balanceOf(admin, 2024)).toMatchObject({ owedCents: 10_650, unpaidCents: 0 });
});

test('tax paid for an asset that was entered by mistake is an overpayment', async () => {
  const { admin, asset } = await companyWithBrewer();
  await payAll(admin, 2024);

  await admin.call('DELETE', `/assets/${asset.id}`, { deleteReason: 'mistake' });

  expect(await admin.list('/tax/paid-assets?year=2024')).toMatchObject([
    { isMistake: true, unpaidCents: -10_650 },
  ]);
});

test('an open shortfall shows in later years too', async () => {
  const { admin } = await companyWithShortfall();

  expect(await balanceOf(admin, 2025)).toMatchObject({ shortfallCents: 79_875 });
});

test('a shortfall that is settled from one year is settled in all', async () => {
  const { admin } = await companyWithShortfall();

  await settleAll(admin, 2025);

  expect(await balanceOf(admin, 2024)).toMatchObject({ paidCents: 88_750, unpaidCents: 0 });
  expect(await balanceOf(admin, 2025)).toMatchObject({ paidCents: 88_750, unpaidCents: 0 });
});

test('settling twice at once settles once', async () => {
  const { admin } = await companyWithShortfall();

  const [one, other] = await Promise.all([settleAll(admin, 2024), settleAll(admin, 2025)]);

  expect(one.amountCents + other.amountCents).toBe(79_875);
});

test('settling only overpayments leaves a shortfall', async () => {
  const { admin } = await companyWithShortfall();

  expect(await settleAll(admin, 2024, { only: 'overpayment' })).toMatchObject({ changedCount: 0 });
});

test('one settlement can be taken back, and the others stay', async () => {
  const { admin, asset } = await companyWithShortfall();
  await settleAll(admin, 2024, { paidOn: '2025-02-01' });
  await admin.edit(`/assets/${asset.id}`, { costCents: 900_000 });
  await settleAll(admin, 2024, { paidOn: '2025-03-01' });
  const [paid] = await admin.list<PaidAsset>('/tax/paid-assets?year=2024');
  const settlementId = paid?.settlements[1]?.id;

  await admin.call('POST', '/tax/settlements/undo', { year: 2024, all: true, settlementId });

  expect(await balanceOf(admin, 2024)).toMatchObject({
    settledCents: 79_875,
    overpaymentCents: 8875,
  });
});

test('undoing a payment takes its settlements with it', async () => {
  const { admin } = await companyWithShortfall();
  await settleAll(admin, 2024);

  await admin.call('POST', '/tax/payments/undo', { year: 2024, all: true });

  expect(await balanceOf(admin, 2024)).toMatchObject({ paidCents: 0, neverPaidCents: 88_750 });
});

test('a settlement is in the change log', async () => {
  const { admin, asset } = await companyWithShortfall();

  await settleAll(admin, 2024);

  const [latest] = await admin.list(`/changes?recordId=${asset.id}`);
  expect(latest).toMatchObject({ fields: { useTaxSettledCents: { from: null, to: 79_875 } } });
});

test('a settlement changes nothing that was filed', async () => {
  const { admin } = await companyWithShortfall();
  await admin.call('POST', '/tax/filings', { year: 2024 });
  const filed = await reportOf(admin, 2024);

  await settleAll(admin, 2024);

  expect(await reportOf(admin, 2024)).toEqual(filed);
});

test('last year lists the payment that was made from this year’s report after a move', async () => {
  const { admin, asset } = await companyWithBrewer();
  await admin.call('POST', '/tax/filings', { year: 2024 });
  await moveOn(admin, '2025-03-01', asset, await admin.addLocation({ useTaxRate: 5 }));

  await payAll(admin, 2025);

  expect(await balanceOf(admin, 2024)).toMatchObject({
    reportedCents: 10_650,
    changedCents: -4650,
    owedCents: 6000,
    paidElsewhereCents: 6000,
    unpaidCents: 0,
  });
  expect(await admin.list('/tax/paid-assets?year=2024')).toMatchObject([
    { year: 2025, amountCents: 6000, reportedCents: 10_650 },
  ]);
});

test('a filed year no longer owes what has since been marked paid with no amount', async () => {
  const { admin, asset } = await companyWithBrewer();
  await admin.call('POST', '/tax/filings', { year: 2024 });

  await admin.edit(`/assets/${asset.id}`, { useTaxPaid: true });

  expect(await balanceOf(admin, 2024)).toMatchObject({
    reportedCents: 10_650,
    withoutAmountCents: 10_650,
    owedCents: 0,
    unpaidCents: 0,
  });
});

test('the file has a row for the payment and one for each settlement', async () => {
  const { admin } = await companyWithShortfall();
  await settleAll(admin, 2024);

  expect(await csvRowsAt(admin, '/exports/tax-paid-assets?year=2024')).toMatchObject([
    { Entry: 'Payment', Owed: '887.50', 'Amount paid': '88.75' },
    { Entry: 'Shortfall paid', Owed: '', 'Amount paid': '798.75' },
  ]);
});
