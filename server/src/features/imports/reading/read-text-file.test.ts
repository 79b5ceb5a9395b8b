import { expect, test } from 'vitest';
import { read, refusalOf } from '../../../../testing/lists.ts';
import { PIECE_BYTES } from './decode-text.ts';

test.each([
  ['commas', 'code,name\nBR-001,"Brewer, twin"'],
  ['semicolons', 'code;name\nBR-001;Brewer, twin'],
  ['tabs', 'code\tname\nBR-001\tBrewer, twin'],
  ["Excel's sep= line", 'sep=^\r\ncode^name\r\nBR-001^Brewer, twin'],
  ['a byte-order mark', '\ufeff"code";name\nBR-001;Brewer, twin'],
  ['old Mac line endings', 'code;name\rBR-001;Brewer, twin\r'],
  ['mixed line endings', 'code;name\r\nBR-001;Brewer, twin\n\r'],
  ['CRLF after a quoted cell', 'code;"name"\r\n\r\nBR-001;"Brewer, twin"\r\n'],
  ['a title full of commas', 'Brewers, urns, grinders, 2024\ncode;name\nBR-001;Brewer, twin'],
  ['a title that is a header too', 'Customer;Blue Door\ncode;name\nBR-001;Brewer, twin'],
  ['a delimiter after every record', 'code;name\nBR-001;Brewer, twin;'],
  ['spaces around cells', ' code ; name \n BR-001 ; Brewer, twin '],
])('a file with %s reads like a clean one', async (_, file) => {
  const { rows } = await read(file);

  expect(rows.map(({ values, errors }) => ({ values, errors }))).toEqual([
    { values: { code: 'BR-001', name: 'Brewer, twin' }, errors: {} },
  ]);
});

test("rows keep the spreadsheet's numbers past titles, empty rows and line breaks in cells", async () => {
  const { rows } = await read(
    'sep=,\nOur machines\n\nCode,Name\nBR-001,"Twin\nbrewer"\n,\n\nBR-002,Urn',
  );

  expect(rows.map(({ row }) => row)).toEqual([4, 7]);
});

const ACCOUNTS = 'Account\nCafé Müller';

test.each([
  ['Windows-1252', Buffer.from(ACCOUNTS, 'latin1')],
  ['UTF-16', Buffer.from(`\ufeff${ACCOUNTS}`, 'utf16le')],
  ['UTF-16 with no mark and no accent', Buffer.from('Account\nBlue Door', 'utf16le')],
])('a file in %s is said not to be UTF-8', async (_, file) => {
  expect(await refusalOf(file)).toEqual({ encoding: expect.stringContaining('UTF-8') });
});

test.each([
  ['windows-1252', Buffer.from(ACCOUNTS, 'latin1')],
  ['utf-16le', Buffer.from(`\ufeff${ACCOUNTS}`, 'utf16le')],
])('accents come through whole once %s is named', async (encoding, file) => {
  const { rows } = await read(file, { kind: 'accounts', encoding });

  expect(rows[0]?.values).toEqual({ accountName: 'Café Müller' });
});

test.each([
  ['000420', '000420'],
  ['12.500', '12.500'],
  ['="000420"', '000420'],
  ["'=1+2", '=1+2'],
  ["'68-A", "'68-A"],
])('the cell %s is the code %s', async (cell, code) => {
  const { rows } = await read(`Code,Name\n${cell},Brewer`);

  expect(rows[0]?.values.code).toBe(code);
});

test('an unclosed quote refuses the file and names its row', async () => {
  const refusal = await refusalOf('Code,Name\nBR-001,Urn\nBR-002,"Brewer\nBR-003,Urn');

  expect(refusal.file).toMatch(/^Row 3 .* quote/);
});

test('an open quote that a later inch mark closes is flagged', async () => {
  const { rows } = await read('Code,Name\nBR-001,"Brewer\nBR-002,Monitor 27"\nBR-003,Urn');

  expect(rows[0]?.errors.row?.message).toContain('stray quote');
});

test('a line break inside quotes is part of the text', async () => {
  const { rows } = await read('Location,Address\r\nDepot,"4 Elm St\r\nNewark"', {
    kind: 'locations',
  });

  expect(rows[0]?.values.address).toBe('4 Elm St\nNewark');
  expect(rows[0]?.errors).toEqual({});
});

test.each([
  ['holds a value', 'BR-002,Brewer,1,249.50'],
  ['is empty', 'BR-002,Brewer, twin,'],
])('a row with a cell too many is flagged when that cell %s', async (_, line) => {
  const { rows } = await read(`Code,Name,Cost\nBR-001,Urn,5\n${line}`);

  expect(rows.map(({ errors }) => errors.row?.message)).toEqual([
    undefined,
    expect.stringContaining('4 cells under 3 headers'),
  ]);
});

test('a row with a cell too many keeps it, and adds no column', async () => {
  const { rows, columns } = await read('Code,Name\nBR-001,Brewer, twin');

  expect(rows[0]?.cells).toEqual(['BR-001', 'Brewer', 'twin']);
  expect(columns).toHaveLength(2);
});

test.each([
  ['a CRLF', '\r\nBR-002'],
  ['a letter of several bytes', '’'],
  ['a quoted cell of two lines', '""urn'],
])('a piece of the file may end inside %s', async (_, split) => {
  const lines = '\r\nBR-002,"Joe’s\r\n""urn"""';
  const bytesInFirstPiece = Buffer.from(lines).indexOf(split) + 1;
  const top = 'Code,Name\r\nBR-001,Urn'.padEnd(PIECE_BYTES - bytesInFirstPiece);

  const { rows } = await read(top + lines);

  expect(rows).toMatchObject([
    { row: 2, cells: ['BR-001', 'Urn'] },
    { row: 3, cells: ['BR-002', 'Joe’s\n"urn"'] },
  ]);
});

test('a wrong encoding is noticed far down a file', async () => {
  const longRow = 'BR-001,Urn'.padEnd(PIECE_BYTES);
  const file = Buffer.from(`Code,Name\n${longRow}\n${longRow}\nBR-002,Café\n`, 'latin1');

  expect(await refusalOf(file)).toHaveProperty('encoding');
});

test('a quote that stays open for megabytes is refused by its row', async () => {
  const rows = `BR-003,${'Urn '.repeat(250)}\n`.repeat(6000);

  const refusal = await refusalOf(`Code,Name\nBR-001,Urn\nBR-002,"Urn\n${rows}BR-004,Monitor 27"`);

  expect(refusal.file).toContain('Row 3 has a cell that starts with a quote');
});
