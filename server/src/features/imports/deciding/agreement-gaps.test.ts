import { expect, test } from 'vitest';
import { companyWithOneAsset, emptyCompany } from '../../../../testing/companies.ts';
import { importList, previewList, undoList } from '../../../../testing/imports.ts';

const HEADER = 'Tag #,Description,Customer,Agreement #,Contract Start,Contract End,Monthly Minimum';
const UPDATE = { updateExisting: true };

test('a list of assets gives a new account its agreement, from whichever rows have it', async () => {
  const { admin } = await emptyCompany();

  await importList(admin, 'assets', [
    HEADER,
    'KT-1,Brewer,Alder Bakery,A-77,,,',
    'KT-2,Grinder,Alder Bakery,A-77,2026-01-01,2027-12-31,$400.00',
  ]);

  expect(await admin.list('/accounts')).toMatchObject([
    {
      agreementNumber: 'A-77',
      agreementStartsOn: '2026-01-01',
      agreementEndsOn: '2027-12-31',
      monthlyMinimumCents: 400_00,
    },
  ]);
});

test("another agreement is pointed out, and lends the account's own no dates", async () => {
  const { admin } = await emptyCompany();

  const done = await importList(admin, 'assets', [
    HEADER,
    'KT-1,Brewer,Alder Bakery,A-77,,,',
    'KT-2,Grinder,Alder Bakery,A-78,,2027-12-31,',
  ]);

  expect(done).toMatchObject({ newRows: 2, warnings: [{ row: 3, field: 'agreementNumber' }] });
  expect(await admin.list('/accounts')).toMatchObject([
    { agreementNumber: 'A-77', agreementEndsOn: null },
  ]);
});

test.each([
  ['ends before it starts', 'KT-1,Brewer,Alder Bakery,,2027-01-01,2026-01-01,'],
  ['names no account', 'KT-1,Brewer,,A-77,,,'],
  ['is for an account that is not to be updated', 'KT-1,Brewer,Harbor Café,A-77,,,'],
])('an agreement that %s is pointed out, and its asset is still stored', async (_, line) => {
  const { admin } = await companyWithOneAsset();

  const preview = await previewList(admin, 'assets', [HEADER, line]);

  expect(preview).toMatchObject({ newRows: 1, warningCount: 1 });
});

test("an unchanged asset's row fills its account's agreement, until that is undone", async () => {
  const { admin, account } = await companyWithOneAsset();
  const list = [HEADER, 'BR-001,Brewer,Harbor Café,A-77,,,'];

  const done = await importList(admin, 'assets', list, UPDATE);
  expect(await admin.get(`/accounts/${account.id}`)).toMatchObject({ agreementNumber: 'A-77' });

  await undoList(admin, done);
  expect(await admin.get(`/accounts/${account.id}`)).toMatchObject({ agreementNumber: null });
});

test('an undo removes the account that it gave an agreement', async () => {
  const { admin } = await emptyCompany();
  const done = await importList(admin, 'assets', [HEADER, 'KT-1,Brewer,Alder Bakery,A-77,,,']);

  await undoList(admin, done);

  expect(await admin.list('/accounts')).toEqual([]);
});
