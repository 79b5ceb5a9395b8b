import { dateIn, yearOf } from '@tracking/domain/time';
import { expect, test } from 'vitest';
import type { Person } from '../../../testing/person.ts';
import {
  BREWER,
  companyWithBrewer,
  payAll,
  reportOf,
  sellOn,
  taxRowsOf,
} from '../../../testing/tax.ts';
import { daysAgo } from '../../../testing/values.ts';

function file(admin: Person, year: number) {
  return admin.call('POST', '/tax/filings', { year });
}

async function everythingIn2024(admin: Person) {
  const { filing, ...report } = await reportOf(admin, 2024);
  return {
    report,
    assets: await taxRowsOf(admin, 2024),
    locations: await admin.list('/tax/locations?year=2024'),
  };
}

test('filing changes no figure', async () => {
  const { admin, location } = await companyWithBrewer();
  await admin.addAsset(location, { costCents: null });
  await sellOn(admin, '2024-06-30', await admin.addAsset(location, BREWER), 5000);
  const open = await everythingIn2024(admin);

  await file(admin, 2024);

  expect(await everythingIn2024(admin)).toEqual(open);
});

test('a filed year stays as it stood, whatever is corrected', async () => {
  const { admin, account, location, asset } = await companyWithBrewer();
  await file(admin, 2024);
  const filed = await everythingIn2024(admin);

  await admin.edit(`/assets/${asset.id}`, { name: 'Twin', costCents: 1, usefulLifeYears: 1 });
  await admin.edit(`/locations/${location.id}`, { name: 'Kitchen', useTaxRate: 1 });
  await admin.edit(`/accounts/${account.id}`, { name: 'Harbor Grill' });
  await admin.addAsset(location, BREWER);
  await sellOn(admin, '2024-06-30', asset);

  expect(await everythingIn2024(admin)).toEqual(filed);
});

test('a filed year says who filed it, and at what book value', async () => {
  const { admin } = await companyWithBrewer();

  await file(admin, 2024);

  expect(await reportOf(admin, 2024)).toMatchObject({
    filing: { memberName: 'Ada Admin', bookValueCents: 96_000 },
  });
});

test('the next year opens from corrected records, beside the value that was filed', async () => {
  const { admin, asset } = await companyWithBrewer();
  await file(admin, 2024);

  await admin.edit(`/assets/${asset.id}`, { costCents: 150_000 });

  expect(await reportOf(admin, 2025)).toMatchObject({
    totals: { openingCents: 120_000 },
    filingOfYearBefore: { bookValueCents: 96_000 },
  });
});

test('a filed year is paid at the amounts that were filed', async () => {
  const { admin, location } = await companyWithBrewer();
  await file(admin, 2024);
  await admin.edit(`/locations/${location.id}`, { useTaxRate: 10 });

  expect(await payAll(admin, 2024)).toMatchObject({ amountCents: 10_650 });
});

test('once paid, a filed year keeps its tax and shows that none is left', async () => {
  const { admin } = await companyWithBrewer();
  await file(admin, 2024);

  await payAll(admin, 2024);

  const { useTax } = await reportOf(admin, 2024);
  expect(useTax).toMatchObject({ useTaxCents: 10_650, stillUnpaidCents: 0, stillUnpaidCount: 0 });
});

test('a filed year does not pay again what a later year has paid', async () => {
  const { admin } = await companyWithBrewer();
  await file(admin, 2024);
  await payAll(admin, 2025);

  expect(await payAll(admin, 2024)).toMatchObject({ changedCount: 0, skippedCount: 0 });
});

test('a reopened year follows the records again', async () => {
  const { admin, asset } = await companyWithBrewer();
  await file(admin, 2024);
  await admin.edit(`/assets/${asset.id}`, { costCents: 150_000 });

  await admin.call('DELETE', '/tax/filings?year=2024');

  expect(await reportOf(admin, 2024)).toMatchObject({ depreciationCents: 30_000, filing: null });
});

test('a reopened year can be filed again', async () => {
  const { admin, asset } = await companyWithBrewer();
  await file(admin, 2024);
  await admin.call('DELETE', '/tax/filings?year=2024');
  await admin.edit(`/assets/${asset.id}`, { costCents: 150_000 });

  expect(await file(admin, 2024)).toMatchObject({ bookValueCents: 120_000 });
});

test('a year cannot be filed twice', async () => {
  const { admin } = await companyWithBrewer();
  await file(admin, 2024);

  await expect(file(admin, 2024)).rejects.toThrow('already marked as filed');
});

test('a year cannot be filed before it is over', async () => {
  const { admin } = await companyWithBrewer();
  const thisYear = yearOf(dateIn('UTC', daysAgo(0)));

  await expect(file(admin, thisYear)).rejects.toThrow('once it is over');
});

test("one company's filing leaves another's year open", async () => {
  const one = await companyWithBrewer();
  const other = await companyWithBrewer();

  await file(one.admin, 2024);

  expect(await reportOf(other.admin, 2024)).toMatchObject({
    depreciationCents: 24_000,
    filing: null,
  });
});
