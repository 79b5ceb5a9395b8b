import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { companyWithOneAsset, emptyCompany } from '../../../testing/companies.ts';
import { xlsxRowsAt } from '../../../testing/exported-files.ts';
import { server } from '../../../testing/server-of-this-file.ts';

test.each(['000420', '12.500', '=1+1', '<b>&amp;"', 'a\u001Db', 'a\r\nb', '_x0041_', 'Łódź ☕'])(
  'the scanned code %j is a text cell that holds just that',
  async (code) => {
    const { admin, scanner } = await emptyCompany();
    await scanner.scan({ code }, { kind: 'unknown' });

    expect(await xlsxRowsAt(admin, '/exports/scans?format=xlsx')).toMatchObject([{ Code: code }]);
  },
);

test.each([
  ['money is a number cell', { costCents: 124_950 }, { Cost: 1249.5 }],
  [
    'a date is a date cell',
    { purchaseDate: '2025-01-01' },
    { 'Purchase date': new Date('2025-01-01') },
  ],
  ['what is unknown is an empty cell', {}, { Cost: null, 'Purchase date': null }],
])('%s', async (_, asset, cells) => {
  const { admin } = await companyWithOneAsset({ asset });

  expect(await xlsxRowsAt(admin, '/exports/assets?format=xlsx')).toMatchObject([cells]);
});

test("a time is a date cell that reads as the company's clocks did", async () => {
  const { admin, scanner } = await emptyCompany();
  await admin.edit('/settings', { timeZone: 'Pacific/Auckland' });
  await scanner.scan({ code: 'NEW-01' }, { scannedAt: '2024-12-31T17:00:00.000Z' });

  const rows = await xlsxRowsAt(admin, '/exports/scans?format=xlsx');

  expect(rows).toMatchObject([{ 'When (Pacific/Auckland)': new Date('2025-01-01T06:00:00Z') }]);
});

test('a list of 100,001 rows is refused, and the reply says what to do', async () => {
  const { admin, asset } = await companyWithOneAsset();
  await sql`
    insert into changes (company_id, changed_at, record_type, record_id, action, fields)
    select ${admin.company.id}, now(), 'asset', ${asset.id}, 'edited', '{}'
    from generate_series(1, 100000)
  `.execute(server.db);

  const reply = await admin.attempt('GET', `/exports/changes?recordId=${asset.id}&format=xlsx`);

  expect(reply).toMatchObject({
    status: 400,
    body: { code: 'too_many_rows', message: expect.stringContaining('Export it as CSV') },
  });
});
