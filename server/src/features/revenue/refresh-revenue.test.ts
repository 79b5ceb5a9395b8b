import type { Account } from '@tracking/domain/schemas/account';
import type { AccountKpis, Kpis } from '@tracking/domain/schemas/kpis';
import type { AccountRevenue } from '@tracking/domain/schemas/revenue';
import type { SyncPage } from '@tracking/domain/schemas/sync';
import { describe, expect, test } from 'vitest';
import { emptyCompany } from '../../../testing/companies.ts';
import { addCustomer } from '../../../testing/customers.ts';
import { csvRowsAt } from '../../../testing/exported-files.ts';
import { importList, rowsOf, undoList } from '../../../testing/imports.ts';
import { mergeAccount } from '../../../testing/merges.ts';
import type { Person } from '../../../testing/person.ts';
import { typeMonths } from '../../../testing/revenue.ts';

const TYPED = 5_000_000;

/** Its one month gives 1,200.00 a year, unless another amount is given. */
async function customerWithMonth(cents = 10_000) {
  const { admin } = await emptyCompany();
  const fields = { name: 'Alder', annualRevenueCents: TYPED, costs: [480_000] };
  const account = await addCustomer(admin, fields);
  await typeMonths(admin, account, [cents]);
  return { admin, account, path: `/accounts/${account.id}` };
}

/** Clears the one month, which brings the typed figure back into force. */
async function typedRevenueOf(admin: Person, account: Account) {
  await typeMonths(admin, account, [null]);
  return (await admin.get<Account>(`/accounts/${account.id}`)).annualRevenueCents;
}

describe('the annual revenue that comes from months', () => {
  test('is the account’s', async () => {
    const { admin, path } = await customerWithMonth();

    expect(await admin.get(path)).toMatchObject({
      annualRevenueCents: 120_000,
      revenueMonthCount: 1,
    });
  });

  test('decides who is under-performing', async () => {
    const { admin } = await customerWithMonth();

    const { underPerforming } = await admin.get<Kpis>('/kpis');

    expect(underPerforming.items).toMatchObject([{ name: 'Alder', returnPercent: 25 }]);
  });

  test('sorts the accounts table, also when it is negative', async () => {
    const { admin } = await customerWithMonth(-100);
    await admin.addAccount({ name: 'Birch', annualRevenueCents: 0 });

    const rows = await admin.list<AccountKpis>('/kpis/accounts?sort=-revenue');

    expect(rows.map((row) => row.annualRevenueCents)).toEqual([0, -1200]);
  });

  test('is exported, and marked as an estimate', async () => {
    const { admin } = await customerWithMonth();

    expect(await csvRowsAt(admin, '/exports/accounts?format=csv')).toMatchObject([
      { 'Annual revenue': '1200.00', 'Revenue basis': 'Estimate from 1 month' },
    ]);
  });

  test('reaches a phone when it changes', async () => {
    const { admin, account } = await customerWithMonth();
    const { cursor } = await admin.get<SyncPage>('/sync');

    await typeMonths(admin, account, [20_000]);

    const { accounts } = await admin.get<SyncPage>(`/sync?cursor=${cursor}`);
    expect(accounts).toMatchObject([{ annualRevenueCents: 240_000 }]);
  });

  test('is hidden from a driver, with all that follows from it', async () => {
    const { admin, path } = await customerWithMonth();
    const driver = await admin.addMember({ canMove: true });

    const replies = [await driver.get(path), await driver.get(`/kpis${path}`)];

    expect(JSON.stringify(replies)).not.toMatch(/revenue|stopped|minimum|average|kept/i);
  });
});

describe('the typed figure behind the months', () => {
  test('is in force again once they are cleared', async () => {
    const { admin, account } = await customerWithMonth();

    expect(await typedRevenueOf(admin, account)).toBe(TYPED);
  });

  test.each([10_000, -10_000])(
    'survives the saving of a copy with a month of %i',
    async (cents) => {
      const { admin, account, path } = await customerWithMonth(cents);

      await admin.call('PUT', path, { ...(await admin.get<Account>(path)), notes: 'Pays late' });

      expect(await typedRevenueOf(admin, account)).toBe(TYPED);
    },
  );

  test('cannot be changed, since that would have no effect', async () => {
    const { admin, path } = await customerWithMonth();

    await expect(admin.edit(path, { annualRevenueCents: 1 })).rejects.toThrow('from its months');
  });

  test('is not changed by a list of accounts, whose row says so', async () => {
    const { admin, account } = await customerWithMonth();

    const list = ['Account,Annual revenue,Phone', 'Alder,77.00,555 0100'];
    const imported = await importList(admin, 'accounts', list, { updateExisting: true });

    const [row] = await rowsOf(admin, imported);
    expect(row?.note).toContain('annual revenue is not taken');
    expect(await typedRevenueOf(admin, account)).toBe(TYPED);
  });

  test('survives an export that is imported after the months are gone', async () => {
    const { admin, account, path } = await customerWithMonth();
    const file = await admin.get<string>('/exports/accounts?format=csv');
    await typeMonths(admin, account, [null]);

    await importList(admin, 'accounts', file.split('\r\n'), { updateExisting: true });

    expect(await admin.get(path)).toMatchObject({ annualRevenueCents: TYPED });
  });

  test('is what a merge adds up', async () => {
    const { admin, account } = await customerWithMonth();
    const survivor = await admin.addAccount({ annualRevenueCents: 1 });

    await mergeAccount(admin, account, survivor);

    expect(await typedRevenueOf(admin, survivor)).toBe(TYPED + 1);
  });
});

test('an exported account with negative revenue is imported again, not rejected', async () => {
  const { admin } = await customerWithMonth(-100);
  const file = await admin.get<string>('/exports/accounts?format=csv');

  const imported = await importList(admin, 'accounts', file.split('\r\n'), {
    updateExisting: true,
  });

  expect(await rowsOf(admin, imported)).toMatchObject([{ outcome: 'unchanged' }]);
});

test('a merge adds up the two accounts’ months', async () => {
  const { admin, account: survivor, path } = await customerWithMonth(100);
  const merged = await admin.addAccount();
  await typeMonths(admin, merged, [20, 30]);

  await mergeAccount(admin, merged, survivor);

  const { months } = await admin.get<AccountRevenue>(`${path}/revenue`);
  expect(months.map(({ cents }) => cents)).toEqual([120, 30]);
  expect(await admin.get(path)).toMatchObject({ annualRevenueCents: 900 });
});

test('an account that never held an asset is deleted with its months', async () => {
  const { admin } = await emptyCompany();
  const account = await admin.addAccount();
  await typeMonths(admin, account, [100]);

  await admin.call('DELETE', `/accounts/${account.id}`);

  expect(await admin.attempt('GET', `/accounts/${account.id}/revenue`)).toMatchObject({
    status: 404,
  });
});

test('undoing the import that made an account keeps it once it has months', async () => {
  const { admin } = await emptyCompany();
  const imported = await importList(admin, 'accounts', ['Account', 'Gull Diner']);
  for (const account of await admin.list<Account>('/accounts')) {
    await typeMonths(admin, account, [100]);
  }

  await undoList(admin, imported);

  expect(await admin.list('/accounts')).toMatchObject([{ name: 'Gull Diner' }]);
});
