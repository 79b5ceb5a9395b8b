import { expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { read, refusalOf } from '../../../../testing/lists.ts';
import { claiming, workbookOf } from '../../../../testing/workbooks.ts';

const ASSETS = [
  ['Code', 'Name'],
  ['BR-001', 'Urn'],
];

test("a spreadsheet library's workbook gives its text, numbers, dates and booleans", async () => {
  const file = await writeExcelFile([
    ['Name', 'Cost', 'Purchase date', 'Working'],
    ['Tea & <café>', 1249.5, { value: new Date('2025-01-01'), format: 'mm/dd/yyyy' }, false],
  ]).toBuffer();

  const { rows } = await read(file);

  expect(rows[0]?.values).toEqual({
    name: 'Tea & <café>',
    costCents: 124_950,
    purchaseDate: '2025-01-01',
    working: false,
  });
});

test('rows and columns keep their places past those that a sheet leaves out', async () => {
  const file = workbookOf([
    { rows: [['Our machines'], [], ['', 'Code', 'Serial', 'Name'], [], ['', 'BR-001', '', 'Urn']] },
  ]);

  const { rows } = await read(file);

  expect(rows).toMatchObject([{ row: 5, values: { code: 'BR-001', name: 'Urn' } }]);
});

test.each([
  [420, '000000', '000420'],
  [420, '"BR-"0000', 'BR-0420'],
  [420, '"BR-"General', 'BR-420'],
  [12.5, '0.000', '12.500'],
  [4006381333931, 'General', '4006381333931'],
  [4006381333931, '0.00E+00', '4006381333931'],
])('the number %d in the format %s is the code %s', async (value, format, code) => {
  const { rows } = await read(workbookOf([{ rows: [['Code'], [{ value, format }]] }]));

  expect(rows[0]?.values.code).toBe(code);
});

test.each([
  [1249.4999999999998, 'General', 124_950],
  [19.99, 'General', 1999],
  [1249.5, '#,##0', 124_950],
  [100 / 3, '"$"#,##0.00', 3333],
  [1.005, '0.00', 101],
])('the number %d in the format %s costs %d cents', async (value, format, cents) => {
  const { rows } = await read(workbookOf([{ rows: [['Cost'], [{ value, format }]] }]));

  expect(rows[0]?.values.costCents).toBe(cents);
});

test.each([
  [45_658, false],
  [45_658.999, false],
  [44_196, true],
])('day %d (counted from 1904: %s) is 1 January 2025', async (value, date1904) => {
  const file = workbookOf([{ rows: [['Purchase date'], [{ value, format: 'd/m/yy' }]] }], {
    date1904,
  });

  const { rows } = await read(file);

  expect(rows[0]?.values.purchaseDate).toBe('2025-01-01');
});

test('a cell shown as 8.88% is the rate 8.875 that it holds', async () => {
  const file = workbookOf([{ rows: [['Tax rate'], [{ value: 0.08875, format: '0.00%' }]] }]);

  const { rows } = await read(file, { kind: 'locations' });

  expect(rows[0]?.values.useTaxRate).toBe(8.875);
});

test("another currency in a cell's format raises a question", async () => {
  const file = workbookOf([{ rows: [['Cost'], [{ value: 5, format: '#,##0.00 [$€-407]' }]] }]);

  const { questions } = await read(file);

  expect(questions[0]?.message).toContain('amounts in €');
});

test.each([
  ['Code', 8931440400000000000, 'lost digits'],
  ['Code', { value: 45_658, format: 'd-mmm' }, 'into a date'],
  ['Cost', 1.234, 'fraction of a cent'],
  ['Cost', { type: 'n', xml: '<f>B1*2</f>' }, 'no result'],
  ['Name', { type: 'e', xml: '<v>#REF!</v>' }, 'shows an error'],
  ['Purchase date', { value: 2021, format: 'd/m/yyyy' }, 'real date'],
])('under %s, the cell %j is flagged', async (header, cell, reason) => {
  const { rows } = await read(workbookOf([{ rows: [[header], [cell]] }]));

  expect(Object.values(rows[0]?.errors ?? {})).toMatchObject([
    { message: expect.stringContaining(reason) },
  ]);
});

test('text in two fonts is read whole, without its pronunciation guide', async () => {
  const sharedStrings = '<si><r><t>東京</t></r><r><t> Urn</t></r><rPh><t>トウキョウ</t></rPh></si>';
  const file = workbookOf([{ rows: [['Name'], [{ type: 's', xml: '<v>0</v>' }]] }], {
    sharedStrings,
  });

  const { rows } = await read(file);

  expect(rows[0]?.values.name).toBe('東京 Urn');
});

test('an account merged down beside its assets is the account of each', async () => {
  const cells = [['Code', 'Account'], ['BR-001', 'Blue Door'], ['BR-002'], ['BR-003']];

  const { rows } = await read(workbookOf([{ rows: cells, merged: 'B2:B3' }]));

  expect(rows.map(({ values }) => values.accountName)).toEqual([
    'Blue Door',
    'Blue Door',
    undefined,
  ]);
});

test('a cost merged over two rows is not counted twice', async () => {
  const cells = [['Code', 'Cost'], ['BR-001', 900], ['BR-002']];

  const { rows } = await read(workbookOf([{ rows: cells, merged: 'B2:B3' }]));

  expect(rows[1]?.errors.costCents?.message).toContain('merged');
});

const SEVERAL_SHEETS = workbookOf([
  { name: 'Old', rows: ASSETS, hidden: true },
  { name: 'Customers', rows: [['Name'], ['Blue Door']] },
  { name: 'Machines', rows: ASSETS },
]);

test('the visible sheet whose headers fit best is read', async () => {
  expect(await read(SEVERAL_SHEETS)).toMatchObject({
    sheets: ['Customers', 'Machines'],
    sheet: 'Machines',
  });
});

test('a blank form is passed over for the list on a later sheet', async () => {
  const form = [['Code', 'Name', 'Cost'], [1], [2], ['Total', '', 0], ['Signed:', 'Date:']];

  const { sheet } = await read(workbookOf([{ name: 'Form', rows: form }, { rows: ASSETS }]));

  expect(sheet).toBe('List');
});

test('a workbook is read from where its package says that it is', async () => {
  const { rows } = await read(workbookOf([{ rows: ASSETS }], { folder: '' }));

  expect(rows[0]?.values).toEqual({ code: 'BR-001', name: 'Urn' });
});

test.each([
  [4989.81, '"$"#,##0.00', '$4989.81'],
  [100 / 3, '_("$"* #,##0.00_)', '$33.33'],
  [-50, '"$"#,##0', '-$50'],
  [1250.5, '#,##0.00 [$€-407]', '1250.50 €'],
])('the amount %d in the format %s is given back as %s', async (value, format, text) => {
  const { rows } = await read(workbookOf([{ rows: [['Cost'], [{ value, format }]] }]));

  expect(rows[0]?.cells).toEqual([text]);
});

test('a chosen sheet is read instead', async () => {
  const { rows } = await read(SEVERAL_SHEETS, { sheet: 'Customers' });

  expect(rows[0]?.values).toEqual({ name: 'Blue Door' });
});

test('a sheet that the workbook lacks is refused', async () => {
  expect(await refusalOf(SEVERAL_SHEETS, { sheet: 'Vans' })).toHaveProperty('sheet');
});

test('a chosen sheet that is empty is refused by its name', async () => {
  const file = workbookOf([{ rows: ASSETS }, { name: 'Vans', rows: [] }]);

  expect(await refusalOf(file, { sheet: 'Vans' })).toEqual({
    sheet: 'The sheet "Vans" is empty. Choose one that holds a list.',
  });
});

const WORKBOOK = workbookOf([{ rows: ASSETS }]);

test.each([
  ['says it unpacks to 1 GB', claiming(WORKBOOK, 'size', 2 ** 30), 'more than 250 MB'],
  ['unpacks to more than it says', claiming(WORKBOOK, 'size', 10), 'more than it says'],
  ['fails its checksum', claiming(WORKBOOK, 'checksum', 1), 'damaged'],
  ['is cut short', WORKBOOK.subarray(0, 300), 'damaged'],
])('a workbook that %s is refused', async (_, file, reason) => {
  expect(await refusalOf(file)).toEqual({ file: expect.stringContaining(reason) });
});
