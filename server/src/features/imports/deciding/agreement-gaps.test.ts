import { expect, test } from 'vitest';
import { companyWithOneAsset, emptyCompany } from '../../../../testing/companies.ts';
import { importList, previewList, undoList } from '../../../../testing/imports.ts';

const HEADER = 'Tag #,Description,Customer,Agreement #,Contract Start,Contract End,Monthly Minimum';
const CREATE = { createPlaces: true };
const UPDATE = { updateExisting: true };

test('a list of assets gives a new account its agreement, from whichever rows have it', async () => {
  const { admin } = await emptyCompany();

  await importList(
    admin,
    'assets',
    [
      HEADER,
      'KT-1,Brewer,Alder Bakery,A-77,,,',
      'KT-2,Grinder,Alder Bakery,A-77,2026-01-01,2027-12-31,$400.00',
    ],
    CREATE,
  );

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

  const done = await importList(
    admin,
    'assets',
    [HEADER, 'KT-1,Brewer,Alder Bakery,A-77,,,', 'KT-2,Grinder,Alder Bakery,A-78,,2027-12-31,'],
    CREATE,
  );

  expect(done).toMatchObject({ errors: [], warnings: [{ row: 3, field: 'agreementNumber' }] });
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

  const preview = await previewList(admin, 'assets', [HEADER, line], CREATE);

  expect(preview).toMatchObject({ errors: [], warningCount: 1 });
});

const BREWER_WITH_AGREEMENT = [HEADER, 'BR-001,Brewer,Harbor Café,A-77,,,'];

test("an unchanged asset's row fills its account's agreement", async () => {
  const { admin, account } = await companyWithOneAsset();

  await importList(admin, 'assets', BREWER_WITH_AGREEMENT, UPDATE);

  expect(await admin.get(`/accounts/${account.id}`)).toMatchObject({ agreementNumber: 'A-77' });
});

test('an undo empties the agreement that the import filled', async () => {
  const { admin, account } = await companyWithOneAsset();
  const done = await importList(admin, 'assets', BREWER_WITH_AGREEMENT, UPDATE);

  const undone = await undoList(admin, done);

  expect(undone.restoredRecords).toBe(1);
  expect(await admin.get(`/accounts/${account.id}`)).toMatchObject({ agreementNumber: null });
});

test('an undo removes the account that it gave an agreement', async () => {
  const { admin } = await emptyCompany();
  const done = await importList(
    admin,
    'assets',
    [HEADER, 'KT-1,Brewer,Alder Bakery,A-77,,,'],
    CREATE,
  );

  await undoList(admin, done);

  expect(await admin.list('/accounts')).toEqual([]);
});

test("a distributor's master list leaves only its minimum by weight without a field", async () => {
  const { admin } = await emptyCompany();
  const header =
    'Tag #,Description,Make,Model,S/N,Type,Cust #,Customer,Address,City,State,Zip,Contact,Phone,Route,Date Bought,Amount Paid,Install Date,Last Filter Change,Agreement #,Min Lbs/Month,Notes';
  const line =
    'KT-1,Brewer,Fetco,CBS,FC-1,Brewer,C-10,Alder,12 Main St,Dover,NJ,07801,Desk,555-0100,North,3/14/2022,2450,4/20/2022,9/15/2025,A-77,40,Key';

  const { columns } = await previewList(admin, 'assets', [header, line], CREATE);

  expect(columns.filter(({ field }) => field === null)).toMatchObject([
    { header: 'Min Lbs/Month' },
  ]);
});
