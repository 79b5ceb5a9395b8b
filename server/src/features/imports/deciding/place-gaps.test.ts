import type { NewLocation } from '@tracking/domain/schemas/location';
import { expect, test } from 'vitest';
import { emptyCompany } from '../../../../testing/companies.ts';
import { importList, rowsOf, undoList } from '../../../../testing/imports.ts';
import { storedRecordsOf } from '../../../../testing/stored-records.ts';

const HEADERS = 'Code,Name,Customer number,Account,Location,Address,City,Contact';
const ROW = 'KT-1,Urn,C-7,Pier,Bar,1 Dock Rd,Dover,Ann';

/** The account Pier has KT-1 at its Bar. */
async function companyWithPier(site: Partial<NewLocation> = {}) {
  const { admin } = await emptyCompany();
  const account = await admin.addAccount({ name: 'Pier' });
  const location = await admin.addLocation({ accountId: account.id, name: 'Bar', ...site });
  await admin.addAsset(location, { code: 'KT-1', name: 'Urn' });
  return {
    admin,
    update: (...rows: string[]) =>
      importList(admin, 'assets', [HEADERS, ...rows], { updateExisting: true }),
    readAccount: () => admin.get(`/accounts/${account.id}`),
    readSite: () => admin.get(`/locations/${location.id}`),
  };
}

test.each([
  ['an unchanged', ROW],
  ['a new', ROW.replace('KT-1', 'KT-2')],
])('the row of %s asset fills the gaps of its account and site', async (_, row) => {
  const { update, readAccount, readSite } = await companyWithPier();

  await update(row);

  expect(await readAccount()).toMatchObject({ customerNumber: 'C-7' });
  expect(await readSite()).toMatchObject({
    address: '1 Dock Rd',
    city: 'Dover',
    contactName: 'Ann',
  });
});

test('the preview shows what a row fills in', async () => {
  const { admin, update } = await companyWithPier();

  expect(await rowsOf(admin, await update(ROW))).toMatchObject([
    { outcome: 'updated', values: { city: 'Dover' }, oldValues: { city: null } },
  ]);
});

test('a stored value is never replaced', async () => {
  const { update, readSite } = await companyWithPier({ contactName: 'Bo' });

  await update(ROW);

  expect(await readSite()).toMatchObject({ city: 'Dover', contactName: 'Bo' });
});

test('a row with another street gives the site nothing', async () => {
  const { update, readSite } = await companyWithPier({ address: '9 Hill Rd' });

  await update(ROW);

  expect(await readSite()).toMatchObject({ city: null, contactName: null });
});

test('an address that was stored whole does not get its town twice', async () => {
  const { update, readSite } = await companyWithPier({ address: '1 Dock Rd, Dover' });

  await update(ROW);

  expect(await readSite()).toMatchObject({ city: null, contactName: 'Ann' });
});

test("another account's number is not taken", async () => {
  const { admin, update, readAccount } = await companyWithPier();
  await admin.addAccount({ name: 'Quay', customerNumber: 'C-7' });

  await update(ROW);

  expect(await readAccount()).toMatchObject({ customerNumber: null });
});

test('a list that only adds leaves the places as they are', async () => {
  const { admin, readSite } = await companyWithPier();

  await importList(admin, 'assets', [HEADERS, ROW.replace('KT-1', 'KT-2')]);

  expect(await readSite()).toMatchObject({ city: null });
});

test('an undo empties the gaps again', async () => {
  const { admin, update } = await companyWithPier();
  const before = await storedRecordsOf(admin);

  await undoList(admin, await update(ROW));

  expect(await storedRecordsOf(admin)).toEqual(before);
});

test('after an undo, the words that the import gave a place find no asset', async () => {
  const { admin, update } = await companyWithPier();
  const imported = await update(ROW);
  expect(await admin.list('/assets?q=dover')).toHaveLength(1);

  await undoList(admin, imported);

  expect(await admin.list('/assets?q=dover')).toEqual([]);
});
