import { expect, test } from 'vitest';
import { emptyCompany } from '../../../../testing/companies.ts';
import { csvRowsAt } from '../../../../testing/exported-files.ts';
import { importList } from '../../../../testing/imports.ts';
import { storedFigures } from '../../../../testing/revenue-imports.ts';

async function companyWithAccounts() {
  const { admin } = await emptyCompany();
  await admin.addAccount({ name: 'Ash', customerNumber: 'C-1' });
  await admin.addAccount({ name: 'Elm' });
  return admin;
}

const SALES = ['Customer,Oct 2025,Nov 2025', 'Ash,10.50,-2', 'Elm,,7'];

test("a bookkeeper exports each account's months", async () => {
  const admin = await companyWithAccounts();
  await importList(admin, 'revenue', SALES);

  const rows = await csvRowsAt(await admin.addMember({ canViewReports: true }), '/exports/revenue');

  expect(rows).toMatchObject([
    { Account: 'Ash', 'Oct 2025': '10.50', 'Nov 2025': '-2.00' },
    { Account: 'Elm', 'Oct 2025': '', 'Nov 2025': '7.00' },
  ]);
});

test('the exported months can be imported as they are', async () => {
  const [admin, other] = [await companyWithAccounts(), await companyWithAccounts()];
  await importList(admin, 'revenue', SALES);

  await importList(other, 'revenue', [await admin.get<string>('/exports/revenue')]);

  expect(await storedFigures(other)).toEqual(await storedFigures(admin));
});
