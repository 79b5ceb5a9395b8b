import { expect, test } from 'vitest';
import { companyWithOneAsset, emptyCompany } from '../../../testing/companies.ts';
import { csvRowsAt } from '../../../testing/exported-files.ts';

test('an empty list is a byte-order mark and the header', async () => {
  const { admin } = await emptyCompany();

  const file = await admin.get('/exports/use-tax-rates?q=nowhere');

  expect(file).toBe(
    '\uFEFFAccount,Location,Address,Use-tax rate (%),Active,State,County,City,Rates by date\r\n',
  );
});

test('money is exact to the cent', async () => {
  const { admin } = await companyWithOneAsset({
    asset: { costCents: 9_999_999_999, salvageCents: 5 },
  });

  const rows = await csvRowsAt(admin, '/exports/assets');

  expect(rows).toMatchObject([{ Cost: '99999999.99', 'Salvage value': '0.05' }]);
});

test('what is unknown is an empty cell', async () => {
  const { admin } = await companyWithOneAsset();

  const rows = await csvRowsAt(admin, '/exports/assets');

  expect(rows).toMatchObject([
    { Cost: '', 'Purchase date': '', 'Useful life (years)': '', 'Last seen (UTC)': '' },
  ]);
});

test('a scanned code cannot run as a formula', async () => {
  const { admin, scanner } = await emptyCompany();
  await scanner.scan({ code: '=1+1' }, { kind: 'unknown' });

  expect(await csvRowsAt(admin, '/exports/scans')).toMatchObject([{ Code: "'=1+1" }]);
});

test.each([
  [-122.3321, '-122.3321'],
  [8.875, '8.8750'],
  [1e-7, '0.0000001'],
  [47.61519320363725, '47.61519320363725'],
])('the number %d is written %s', async (lng, cell) => {
  const { admin } = await companyWithOneAsset({ location: { lng } });

  const rows = await csvRowsAt(admin, '/exports/locations?storage=false');

  expect(rows).toMatchObject([{ Longitude: cell }]);
});

test("times are in the company's zone, in summer and in winter", async () => {
  const { admin, scanner } = await emptyCompany();
  await admin.edit('/settings', { timeZone: 'America/Los_Angeles' });
  await scanner.scan({ code: 'NEW-01' }, { scannedAt: '2025-01-01T03:00:00.000Z' });
  await scanner.scan({ code: 'NEW-01' }, { scannedAt: '2025-07-01T07:00:00.000Z' });

  const rows = await csvRowsAt(admin, '/exports/scans');

  const times = rows.map((row) => row['When (America/Los Angeles)']);
  expect(times).toEqual(['2025-07-01 00:00:00', '2024-12-31 19:00:00']);
});
