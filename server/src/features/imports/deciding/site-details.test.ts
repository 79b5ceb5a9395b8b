import { expect, test } from 'vitest';
import { companyWithOneAsset, emptyCompany } from '../../../../testing/companies.ts';
import { importList, previewList, rowsOf } from '../../../../testing/imports.ts';

const HEADER = 'Code,Name,Account,Location,Address,Route';
const CREATE = { createPlaces: true };
const BAR = { name: 'Bar', address: '1 Dock St', route: 'North' };

/** An urn for each "account,location,address,route". */
function urnsAt(...places: string[]) {
  return [HEADER, ...places.map((place, index) => `URN-${1000 + index},Urn,${place}`)];
}

test.each([0, 1, 600])(
  'a new location takes its address and route from the sheet, after %i rows without them',
  async (count) => {
    const { admin } = await emptyCompany();
    const list = urnsAt(...Array<string>(count).fill('Inn,Bar,,'), 'Inn,Bar,1 Dock St,North');

    await importList(admin, 'assets', list, CREATE);

    expect(await admin.list('/locations?q=dock')).toMatchObject([BAR]);
  },
);

test('a location that is created for a moved asset takes its address', async () => {
  const { admin } = await companyWithOneAsset();
  const list = [HEADER, 'BR-001,,Inn,Bar,1 Dock St,North'];

  await importList(admin, 'assets', list, { ...CREATE, updateExisting: true });

  expect(await admin.list('/locations?q=dock')).toMatchObject([BAR]);
});

test('a second address for one new location rejects its row', async () => {
  const { admin } = await emptyCompany();
  const list = urnsAt('Inn,Bar,1 Dock St,', 'Inn,Bar,1 DOCK  STREET,', 'Inn,Bar,9 Hill Rd,');

  const preview = await previewList(admin, 'assets', list, CREATE);

  expect(preview.errors).toMatchObject([{ row: 4, field: 'address' }]);
});

test('the row with the second address is held back when it is uploaded again', async () => {
  const { admin } = await emptyCompany();
  const list = urnsAt('Inn,Bar,1 Dock St,', 'Inn,Bar,9 Hill Rd,');
  await importList(admin, 'assets', list, CREATE);

  const again = await importList(admin, 'assets', list, CREATE);

  expect(again.holds).toEqual([{ reason: 'otherAddress', rowCount: 1, rows: [3] }]);
  expect(await admin.list('/assets')).toHaveLength(1);
});

test('"n/a" is no address', async () => {
  const { admin } = await emptyCompany();

  await importList(admin, 'assets', urnsAt('Inn,Bar,n/a,-', 'Inn,Bar,1 Dock St,North'), CREATE);

  expect(await admin.list('/locations?q=dock')).toMatchObject([BAR]);
});

test('an existing location keeps its address and route', async () => {
  const { admin, location } = await companyWithOneAsset({ location: { address: '5 Quay St' } });

  await importList(admin, 'assets', urnsAt('Harbor Café,,5 Quay Street,North'), CREATE);

  expect(await admin.get(`/locations/${location.id}`)).toMatchObject({
    address: '5 Quay St',
    route: location.route,
  });
});

test('the preview shows only the addresses that will be stored', async () => {
  const { admin } = await companyWithOneAsset();
  const list = urnsAt('Harbor Café,,5 Quay St,', 'Inn,Bar,1 Dock St,');

  const rows = await rowsOf(admin, await previewList(admin, 'assets', list, CREATE));

  expect(rows.map((row) => row.values.address)).toEqual([undefined, '1 Dock St']);
});
