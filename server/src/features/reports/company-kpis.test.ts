import type { Kpis } from '@tracking/domain/schemas/kpis';
import { expect, test } from 'vitest';
import { companyWithOneAsset, emptyCompany, newCompanyLink } from '../../../testing/companies.ts';
import { addCustomer } from '../../../testing/customers.ts';
import { Person } from '../../../testing/person.ts';
import { metersNorthOf } from '../../../testing/values.ts';

function kpisOf(admin: Person) {
  return admin.get<Kpis>('/kpis');
}

test('revenue of 10,000.00 on 40,000.00 loaned is a return of 25%', async () => {
  const { admin } = await emptyCompany();
  const { id, name } = await addCustomer(admin, {
    annualRevenueCents: 1_000_000,
    costs: [1_500_000, 2_500_000],
  });

  expect(await kpisOf(admin)).toMatchObject({
    loanedValueCents: 4_000_000,
    accounts: [{ id, name, loanedValueCents: 4_000_000, returnPercent: 25 }],
  });
});

test('an asset in storage is in the total value, and not in the loaned value', async () => {
  const { admin } = await companyWithOneAsset({ asset: { costCents: 100 } });
  await admin.addAsset(await admin.addLocation(), { costCents: 20 });

  expect(await kpisOf(admin)).toMatchObject({
    assetCount: 2,
    totalValueCents: 120,
    loanedCount: 1,
    loanedValueCents: 100,
  });
});

test('each total says how many of its assets lack a cost', async () => {
  const { admin } = await emptyCompany();
  await addCustomer(admin, { annualRevenueCents: 0, costs: [100, null, null] });
  await admin.addAsset(await admin.addLocation());

  expect(await kpisOf(admin)).toMatchObject({
    lackingCostCount: 3,
    loanedLackingCostCount: 2,
    accounts: [{ lackingCostCount: 2 }],
    underPerforming: { lackingCostCount: 2 },
    idle: { lackingCostCount: 1 },
  });
});

test('a deleted asset is in no figure', async () => {
  const { admin, asset } = await companyWithOneAsset({ asset: { costCents: 100 } });

  await admin.call('DELETE', `/assets/${asset.id}`);

  expect(await kpisOf(admin)).toMatchObject({
    assetCount: 0,
    totalValueCents: 0,
    workingRatio: null,
    accounts: [{ loanedValueCents: 0, returnPercent: null }],
  });
});

test('the working ratio is the working assets over all assets', async () => {
  const { admin, location } = await companyWithOneAsset();
  await admin.addAsset(location);
  await admin.addAsset(location);
  await admin.addAsset(await admin.addLocation(), { working: false });

  expect(await kpisOf(admin)).toMatchObject({ workingRatio: 0.75, nonWorkingCount: 1 });
});

test('assets are counted by light', async () => {
  const { admin, asset, location } = await companyWithOneAsset();
  await admin.scan(asset);
  await admin.addAsset(location);
  await admin.addAsset(await admin.addLocation());
  await admin.scan(await admin.addAsset(location), { at: metersNorthOf(location, 1000) });

  expect((await kpisOf(admin)).lights).toEqual({ green: 1, yellow: 2, red: 1 });
});

test('the accounts are the 50 largest, largest first', async () => {
  const { admin } = await emptyCompany();
  await Promise.all(Array.from({ length: 50 }, () => admin.addAccount()));
  await addCustomer(admin, { name: 'Small', costs: [100] });
  await addCustomer(admin, { name: 'Vast', costs: [200] });

  const { accounts } = await kpisOf(admin);

  expect(accounts).toHaveLength(50);
  expect(accounts.slice(0, 2)).toMatchObject([{ name: 'Vast' }, { name: 'Small' }]);
});

test('accounts below the target are listed by the revenue that they lack', async () => {
  const { admin } = await emptyCompany();
  await addCustomer(admin, { name: 'Close', annualRevenueCents: 999, costs: [1000] });
  await addCustomer(admin, { name: 'Far', annualRevenueCents: 300, costs: [1000] });
  await addCustomer(admin, { name: 'On target', annualRevenueCents: 1000, costs: [1000] });
  await addCustomer(admin, { name: 'No equipment', annualRevenueCents: 0, costs: [] });

  expect((await kpisOf(admin)).underPerforming).toMatchObject({
    total: 2,
    shortfallCents: 701,
    items: [
      { name: 'Far', shortfallCents: 700 },
      { name: 'Close', shortfallCents: 1 },
    ],
  });
});

test('an account with unknown revenue is counted apart, and not as under-performing', async () => {
  const { admin } = await companyWithOneAsset({ asset: { costCents: 100 } });

  expect(await kpisOf(admin)).toMatchObject({
    accounts: [{ returnPercent: null }],
    lackingRevenueCount: 1,
    underPerforming: { total: 0 },
  });
});

test.each([
  ['its whole shortfall meets the target', 0, 0],
  ['a cent less than its shortfall is still under-performing', 1, 1],
])('an account that gains %s', async (_, centsLess, total) => {
  const { admin } = await emptyCompany();
  await admin.edit('/settings', { targetReturnPercent: 133.3 });
  const account = await addCustomer(admin, { annualRevenueCents: 500, costs: [124_951] });
  const { shortfallCents } = (await kpisOf(admin)).underPerforming;

  const annualRevenueCents = 500 + shortfallCents - centsLess;
  await admin.edit(`/accounts/${account.id}`, { annualRevenueCents });

  expect((await kpisOf(admin)).underPerforming.total).toBe(total);
});

test('a new company has taken none of its first steps', async () => {
  const admin = await Person.fromInvite(await newCompanyLink(), 'Ada Admin');

  const { firstSteps } = await kpisOf(admin);

  expect(firstSteps).toEqual({ hasAccount: false, hasStaff: false, hasScan: false });
});

test('an account, an invite and a scan each tick off a first step', async () => {
  const { admin, scanner, asset } = await companyWithOneAsset();
  await scanner.scan(asset);

  const { firstSteps } = await kpisOf(admin);

  expect(firstSteps).toEqual({ hasAccount: true, hasStaff: true, hasScan: true });
});
