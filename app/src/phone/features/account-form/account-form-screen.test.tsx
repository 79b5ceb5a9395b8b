import { screen } from '@testing-library/react-native';
import { companyWithOneAsset } from '../../../../../server/testing/companies.ts';
import { typeMonths } from '../../../../../server/testing/revenue.ts';
import { unavailable } from '../../../../testing/faults.ts';
import { phoneOf } from '../../../../testing/phone.tsx';

test("an account's revenue is saved to the cent", async () => {
  const { admin, account } = await companyWithOneAsset();
  const phone = await phoneOf(await admin.addMember({ canEdit: true }));
  await phone.follow(`/account-form?id=${account.id}`);

  await phone.type('Annual revenue (USD)', '10,000.10');
  await phone.saveForm();

  expect(await admin.list('/accounts')).toMatchObject([{ annualRevenueCents: 1_000_010 }]);
});

test('an account whose revenue comes from months has no field for it', async () => {
  const { admin, account } = await companyWithOneAsset();
  await typeMonths(admin, account, [-100]);
  const phone = await phoneOf(admin);
  await phone.follow(`/account-form?id=${account.id}`);

  await phone.type('Customer number', 'C-7');
  expect(screen.queryByLabelText('Annual revenue (USD)')).not.toBeOnTheScreen();
  await phone.saveForm();

  expect(await admin.list('/accounts')).toMatchObject([{ customerNumber: 'C-7' }]);
});

test('a new account with a name that is taken is refused', async () => {
  const { admin } = await companyWithOneAsset();
  const phone = await phoneOf(admin);
  await phone.follow('/account-form');

  await phone.type('Account name', 'Harbor Café');
  await phone.tap('Save');

  expect(await screen.findByText('Another account has this name.')).toBeVisible();
});

test('a new account is listed though the download after it fails', async () => {
  const { admin } = await companyWithOneAsset();
  const phone = await phoneOf(admin);
  await phone.follow('/account-form');
  phone.faults.set('/sync', unavailable);

  await phone.type('Account name', 'Pier Diner');
  await phone.saveForm();

  await phone.openTab('Accounts');
  expect(await screen.findByText('Pier Diner')).toBeVisible();
});

test('a look-alike of an account is saved only after a warning', async () => {
  const { admin } = await companyWithOneAsset();
  const phone = await phoneOf(admin);
  await phone.follow('/account-form');
  await phone.type('Account name', 'Harbor Cafe');

  await phone.tap('Save');
  expect(await screen.findByText(/There is already “Harbor Café”/)).toBeVisible();
  expect(await admin.list('/accounts')).toHaveLength(1);

  await phone.saveForm();
  expect(await admin.list('/accounts')).toHaveLength(2);
});

test('correcting the accent in an account’s own name brings no warning', async () => {
  const { admin, account } = await companyWithOneAsset();
  const phone = await phoneOf(admin);
  await phone.follow(`/account-form?id=${account.id}`);

  await phone.type('Account name', 'Harbor Cafe');
  await phone.saveForm();

  expect(await admin.list('/accounts')).toMatchObject([{ name: 'Harbor Cafe' }]);
});
