import { expect, test } from 'vitest';
import { read } from '../../../../testing/lists.ts';
import { emptyFieldsOf } from './empty-cells.ts';

test('a column of tags is the code when the column of barcodes is empty', async () => {
  const { rows } = await read('Asset Tag,Barcode\nBR-001,\nBR-002,N/A');

  expect(rows.map(({ values }) => values.code)).toEqual(['BR-001', 'BR-002']);
});

test.each(['Code,Name,Cost', 'Code,Was,Wert', 'Nummer,Was,Wert'])(
  'a row of sums above the headers %s is not the header',
  async (headers) => {
    const list = await read(`2,1300.00,260.00\n${headers}\nBR-001,Urn,900`);

    expect(list).toMatchObject({ headerRow: 2, rowCount: 1 });
  },
);

test('a chosen header row is taken, and raises no question', async () => {
  const file = 'Lager,Nord\nNummer,Was\nBR-001,Urn';

  const list = await read(file, { headerRow: 2, columns: ['code', 'name'] });

  expect(list).toMatchObject({ questions: [], rows: [{ values: { code: 'BR-001' } }] });
});

test('a cell that says NULL is not among the empty ones', async () => {
  const { columns, rows } = await read('Code,Serial,Make\nBR-001,NULL,');

  expect(rows.map((row) => emptyFieldsOf(columns, row))).toEqual([['make']]);
});

test.each(['""""', '〃', "''", 'Ditto'])('the mark %s repeats the cell above', async (mark) => {
  const { rows } = await read(`Code,Account\nBR-001,Inn\nBR-002,${mark}\nBR-003,${mark}`);

  expect(rows[2]).toMatchObject({ cells: ['BR-003', 'Inn'], values: { accountName: 'Inn' } });
});

test('a ditto mark under nothing is flagged', async () => {
  const { rows } = await read('Code,Account\nBR-001,〃');

  expect(rows[0]?.errors.accountName?.message).toContain('ditto');
});

test.each([
  ['07801', 'NJ', '07801'],
  ['7801', 'NJ', '07801'],
  ['6000', 'WA', '6000'],
])('the postal code %s in %s is %s', async (given, state, postalCode) => {
  const { rows } = await read(`Code,State,Zip\nBR-001,${state},${given}`);

  expect(rows[0]?.values.postalCode).toBe(postalCode);
});

test('in a list with no names, an asset is named by its model', async () => {
  const { rows } = await read('Tag,Model\nBR-001,CBS-2152');

  expect(rows[0]?.values).toEqual({ code: 'BR-001', name: 'CBS-2152', model: 'CBS-2152' });
});

const REGISTER = [
  'Code,Status,Disposal date',
  'BR-001,Registered,',
  'BR-002,Disposed,2025-11-20',
  'BR-003,Disposed,',
].join('\n');

test('an asset that is called disposed of, with no date, raises a question', async () => {
  const { questions } = await read(REGISTER);

  expect(questions).toMatchObject([{ message: expect.stringMatching(/^Row 4 says "Disposed"/) }]);
});

test.each([
  ['reject', [4]],
  ['keep', []],
])('with the answer %s about such an asset, the rows %j are rejected', async (answer, rejected) => {
  const { questions } = await read(REGISTER);

  const { rows } = await read(REGISTER, { answers: { [questions[0]?.id ?? '']: answer } });

  expect(rows.filter(({ errors }) => errors.row).map(({ row }) => row)).toEqual(rejected);
});
