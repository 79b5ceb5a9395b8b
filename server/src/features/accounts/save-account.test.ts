import type { Account } from '@tracking/domain/schemas/account';
import { expect, test } from 'vitest';
import { companyWithOneAsset, emptyCompany } from '../../../testing/companies.ts';

test('an account name is unique whatever its case and surrounding spaces', async () => {
  const { admin } = await emptyCompany();
  await admin.addAccount({ name: 'Café Müller' });

  const reply = await admin.attempt('POST', '/accounts', { name: ' CAFÉ MÜLLER ' });

  expect(reply).toMatchObject({ status: 409, body: { fields: { name: expect.any(String) } } });
});

test('revenue that was not given is unknown, not 0', async () => {
  const { admin } = await emptyCompany();

  expect(await admin.addAccount()).toMatchObject({ annualRevenueCents: null });
});

test('revenue is absent for a member who may not edit accounts', async () => {
  const { admin } = await emptyCompany();
  const account = await admin.addAccount({ annualRevenueCents: 1_000_000 });
  const member = await admin.addMember({ canModifyAssets: true, canAddLocations: true });

  expect(await member.get(`/accounts/${account.id}`)).not.toHaveProperty('annualRevenueCents');
});

test('a renamed account is found by its new name', async () => {
  const { admin, account } = await companyWithOneAsset();

  await admin.edit(`/accounts/${account.id}`, { name: 'Pier Diner' });

  expect(await admin.list<Account>('/accounts?q=pier')).toMatchObject([{ id: account.id }]);
});

test('an account that holds an asset cannot be deactivated', async () => {
  const { admin, account } = await companyWithOneAsset();

  const deactivation = admin.edit(`/accounts/${account.id}`, { active: false });

  await expect(deactivation).rejects.toThrow('still holds assets');
});

test("a deactivated account's locations take no new asset", async () => {
  const { admin } = await emptyCompany();
  const account = await admin.addAccount();
  const location = await admin.addLocation({ accountId: account.id });

  await admin.edit(`/accounts/${account.id}`, { active: false });

  await expect(admin.addAsset(location)).rejects.toThrow('deactivated');
});

test("a location is found by its account's new name", async () => {
  const { admin, account, location } = await companyWithOneAsset();

  await admin.edit(`/accounts/${account.id}`, { name: 'Pier Diner' });

  expect(await admin.list('/locations?q=pier')).toMatchObject([
    { id: location.id, accountName: 'Pier Diner' },
  ]);
});

test('a deactivated account leaves the list of active ones', async () => {
  const { admin, account } = await companyWithOneAsset();
  const closed = await admin.addAccount();

  await admin.edit(`/accounts/${closed.id}`, { active: false });

  expect(await admin.list('/accounts?active=true')).toMatchObject([{ id: account.id }]);
});
