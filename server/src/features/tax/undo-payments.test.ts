import { MAX_ASSETS_PER_BATCH } from '@tracking/domain/schemas/tax-actions';
import { expect, test } from 'vitest';
import { emptyCompany } from '../../../testing/companies.ts';
import {
  brewerList,
  commitList,
  importList,
  previewList,
  rowsOf,
} from '../../../testing/imports.ts';
import type { Person } from '../../../testing/person.ts';
import { BREWER, companyWithBrewer, payAll, reportOf } from '../../../testing/tax.ts';

const UNDO_IT_THERE = 'A payment is recorded. Undo it in the tax report for 2024.';

function undoAll(admin: Person, year: number, filter: object = {}) {
  return admin.call('POST', '/tax/payments/undo', { year, all: true, ...filter });
}

test('undoing a payment leaves the report as it was before', async () => {
  const { admin } = await companyWithBrewer();
  const before = await reportOf(admin, 2024);
  await payAll(admin, 2024);

  await undoAll(admin, 2024);

  expect(await reportOf(admin, 2024)).toEqual(before);
});

test("undoing one day's payments leaves the others", async () => {
  const { admin, location } = await companyWithBrewer();
  await payAll(admin, 2024, { paidOn: '2025-01-20' });
  await admin.addAsset(location, BREWER);
  await payAll(admin, 2024, { paidOn: '2025-02-20' });

  await undoAll(admin, 2024, { paidOn: '2025-02-20' });

  expect(await admin.list('/tax/payments?year=2024')).toMatchObject([{ paidOn: '2025-01-20' }]);
});

test("undoing a year's payments leaves those of other years", async () => {
  const { admin } = await companyWithBrewer();
  await payAll(admin, 2024);

  expect(await undoAll(admin, 2025)).toEqual({ changedCount: 0, hasMore: false });
});

test('a payment that its year was filed with cannot be undone', async () => {
  const { admin } = await companyWithBrewer();
  await payAll(admin, 2024);
  await admin.call('POST', '/tax/filings', { year: 2024 });

  await expect(undoAll(admin, 2024)).rejects.toThrow('Reopen the year first.');
});

test('a payment made after filing can be undone', async () => {
  const { admin } = await companyWithBrewer();
  await admin.call('POST', '/tax/filings', { year: 2024 });
  await payAll(admin, 2024);

  await undoAll(admin, 2024);

  expect(await reportOf(admin, 2024)).toMatchObject({ useTax: { stillUnpaidCents: 10_650 } });
});

test('many payments are undone in batches', async () => {
  const { admin } = await emptyCompany();
  await importList(admin, 'assets', brewerList(MAX_ASSETS_PER_BATCH + 1));
  await payAll(admin, 2024, { toVendor: true });
  await payAll(admin, 2024, { toVendor: true });

  expect(await undoAll(admin, 2024)).toEqual({ changedCount: MAX_ASSETS_PER_BATCH, hasMore: true });
  expect(await undoAll(admin, 2024)).toEqual({ changedCount: 1, hasMore: false });
});

test('an edit that says "not paid" cannot undo a payment', async () => {
  const { admin, asset } = await companyWithBrewer();
  await payAll(admin, 2024);

  const edit = admin.edit(`/assets/${asset.id}`, { useTaxPaid: false });

  await expect(edit).rejects.toThrow(UNDO_IT_THERE);
});

test('an import that says "not paid" cannot undo a payment', async () => {
  const { admin, asset } = await companyWithBrewer();
  await payAll(admin, 2024);
  const list = ['Code,Name,Use tax paid', 'BR-001,Brewer,no', 'BR-002,Brewer,no'];

  const done = await importList(admin, 'assets', list, { updateExisting: true });

  expect(JSON.stringify(await rowsOf(admin, done))).toContain(UNDO_IT_THERE);
  expect(await admin.read(asset)).toMatchObject({ useTaxPaid: true });
});

test('a payment made between the preview and the commit of such an import stands too', async () => {
  const { admin, asset } = await companyWithBrewer();
  const list = ['Code,Name,Use tax paid', 'BR-001,Twin brewer,no'];
  const preview = await previewList(admin, 'assets', list, { updateExisting: true });
  await payAll(admin, 2024);

  await commitList(admin, preview);

  expect(await admin.read(asset)).toMatchObject({ useTaxPaid: true });
});

test('a paid flag with no payment behind it can be edited', async () => {
  const { admin, asset } = await companyWithBrewer({ useTaxPaid: true });

  await admin.edit(`/assets/${asset.id}`, { useTaxPaid: false });

  expect(await reportOf(admin, 2024)).toMatchObject({ useTaxCents: 10_650 });
});
