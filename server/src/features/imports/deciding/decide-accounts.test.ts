import { expect, test } from 'vitest';
import { emptyCompany } from '../../../../testing/companies.ts';
import { addField } from '../../../../testing/definitions.ts';
import { commitList, importList, previewList, rowsOf } from '../../../../testing/imports.ts';

const HEADER = 'Account,Customer number,Annual revenue';
const UPDATE = { updateExisting: true };

async function adminOfHarborAndPier() {
  const { admin } = await emptyCompany();
  await admin.addAccount({ name: 'Harbor', customerNumber: 'C-1', annualRevenueCents: 100_00 });
  await admin.addAccount({ name: 'Pier' });
  return admin;
}

test('a new account is stored, and can be searched for', async () => {
  const { admin } = await emptyCompany();

  await importList(admin, 'accounts', [HEADER, 'Café Müller,0042,1200.50']);

  expect(await admin.list('/accounts?q=muller')).toMatchObject([
    { name: 'Café Müller', customerNumber: '0042', annualRevenueCents: 1200_50 },
  ]);
});

test.each([
  ['accountName', 'HARBOR,,'],
  ['customerNumber', 'Inn,C-1,'],
])('without "update existing", a known %s rejects the row', async (field, line) => {
  const admin = await adminOfHarborAndPier();

  const preview = await previewList(admin, 'accounts', [HEADER, line]);

  expect(preview.errors).toMatchObject([{ field }]);
});

test.each([
  ['by its number alone', ',C-1,250', { name: 'Harbor', annualRevenueCents: 250_00 }],
  ['by its number, and not renamed', 'Dock,C-1,9', { name: 'Harbor', annualRevenueCents: 9_00 }],
  [
    'by its name',
    'HARBOR,,250',
    { name: 'Harbor', customerNumber: 'C-1', annualRevenueCents: 250_00 },
  ],
])('an account is updated %s', async (_how, line, harbor) => {
  const admin = await adminOfHarborAndPier();

  await importList(admin, 'accounts', [HEADER, line], UPDATE);

  expect(await admin.list('/accounts')).toMatchObject([harbor, { name: 'Pier' }]);
});

test.each([
  ['has no name and an unknown number', [',C-9,250']],
  ["has one account's name and another's number", ['Pier,C-1,']],
  ['gives an account a second number', ['Harbor,C-9,']],
  ['repeats a name', ['Inn,,', 'inn,,']],
  ['repeats a number', ['Inn,C-9,', 'Lodge,C-9,']],
  ['names the account that an earlier row gave by number', [',C-1,250', 'Harbor,,300']],
])('a row that %s is rejected', async (_fault, lines) => {
  const admin = await adminOfHarborAndPier();

  const preview = await previewList(admin, 'accounts', [HEADER, ...lines], UPDATE);

  expect(preview.errors).toMatchObject([{ row: lines.length + 1 }]);
});

test('an account that is found by its number is renamed when asked', async () => {
  const admin = await adminOfHarborAndPier();

  await importList(admin, 'accounts', [HEADER, 'Dock,C-1,'], { ...UPDATE, renameAccounts: true });

  expect(await admin.list('/accounts')).toMatchObject([{ name: 'Dock' }, { name: 'Pier' }]);
});

test('a row that would add an account updates the one that it is matched to', async () => {
  const { admin } = await emptyCompany();
  const { id: accountId } = await admin.addAccount({ name: 'Pier' });
  const preview = await previewList(admin, 'accounts', [HEADER, 'Diner on the Pier,C-2,250']);
  const [row] = await rowsOf(admin, preview);

  const placeMatches = [{ key: row?.placeKey, accountId }];
  await admin.call('PUT', `/import/${preview.id}`, { placeMatches });
  await commitList(admin, preview);

  expect(await admin.list('/accounts')).toMatchObject([
    { name: 'Pier', customerNumber: 'C-2', annualRevenueCents: 250_00 },
  ]);
});

test('extra values are stored for new and existing accounts', async () => {
  const admin = await adminOfHarborAndPier();
  const { id } = await addField(admin, { recordType: 'account', name: 'Roast' });

  await importList(admin, 'accounts', ['Account,Roast', 'Harbor,Dark', 'Inn,Light'], UPDATE);

  expect(await admin.list('/accounts')).toMatchObject([
    { name: 'Harbor', extra: { [id]: 'Dark' } },
    { name: 'Inn', extra: { [id]: 'Light' } },
    { name: 'Pier' },
  ]);
});
