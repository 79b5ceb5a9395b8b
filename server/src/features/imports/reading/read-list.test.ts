import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from '@tracking/domain/schemas/import-upload';
import { expect, test } from 'vitest';
import { read, refusalOf } from '../../../../testing/lists.ts';
import { zipOf } from '../../../../testing/workbooks.ts';

test('an unused column is listed with examples of what it holds', async () => {
  const { columns } = await read('Code,Colour\nBR-001,Red\nBR-002,\nBR-003,Red\nBR-004,Blue');

  expect(columns[1]).toEqual({ header: 'Colour', field: null, examples: ['Red', 'Blue'] });
});

test('any of four columns called Address can be chosen by its position', async () => {
  const file = 'Location,Address,Address,Address,Address\nDepot,Unit 2,Dock B,4 Elm St,Newark';

  const { rows } = await read(file, {
    kind: 'locations',
    columns: ['locationName', null, null, 'address', null],
  });

  expect(rows[0]?.values).toEqual({ locationName: 'Depot', address: '4 Elm St' });
});

test.each([
  [['code', 'code'], 'Choose only one column for "Code".'],
  [['code', 'lat'], 'A list of assets has no "Latitude".'],
  [['code', null, 'name'], 'The file has only 2 columns.'],
] as const)('the columns %j are refused', async (columns, message) => {
  const refusal = await refusalOf('Code,Name\nBR-001,Urn', { columns: [...columns] });

  expect(refusal).toEqual({ columns: message });
});

test('a bad cell is reported as the file has it, and the rest of its row is still read', async () => {
  const { rows } = await read('Code,Purchase date\nBR-001,2024-02-30');

  expect(rows).toEqual([
    {
      row: 2,
      cells: ['BR-001', '2024-02-30'],
      values: { code: 'BR-001' },
      errors: {
        purchaseDate: { cell: '2024-02-30', message: expect.stringContaining('real date') },
      },
    },
  ]);
});

test('a character that cannot be stored is flagged, and is in nothing that is given back', async () => {
  const list = await read('Code,Name,No\0te\nBR-001,U\0rn,');

  expect(list.rows[0]?.errors.name?.message).toContain('cannot store');
  expect(JSON.stringify(list)).not.toContain('\\u0000');
});

test.each(['N/A', '-'])('%s is not taken for a customer number', async (placeholder) => {
  const file = `Account,Customer number\nHarbor,${placeholder}`;

  const { rows } = await read(file, { kind: 'accounts' });

  expect(rows[0]?.values).toEqual({ accountName: 'Harbor' });
});

test('the rows of a list above a wider one are flagged, and not dropped as titles', async () => {
  const { rows } = await read('Code,Name\nBR-001,Urn\n\nCode,Name,Cost\nBR-002,Kettle,5');

  expect(rows).toMatchObject([
    { row: 2, errors: { row: { message: expect.stringContaining('above the headers in row 4') } } },
    { row: 5, values: { code: 'BR-002', costCents: 5_00 } },
  ]);
});

const TWO_DATES = 'Code,Purchase date,Delivered\nBR-001,03/04/2024,05/06/2024';

test('an answer settles its question', async () => {
  const { questions } = await read(TWO_DATES);

  const list = await read(TWO_DATES, { answers: { [questions[0]?.id ?? '']: 'day-first' } });

  expect(list).toMatchObject({ questions: [], answeredQuestions: questions });
  expect(list.rows[0]?.values.purchaseDate).toBe('2024-04-03');
});

test('an answer does not pass to another column that is given the same field', async () => {
  const { questions } = await read(TWO_DATES);

  const list = await read(TWO_DATES, {
    answers: { [questions[0]?.id ?? '']: 'day-first' },
    columns: ['code', null, 'purchaseDate'],
  });

  expect(list.questions).toHaveLength(1);
});

test('a list without headers keeps its first record, once the user says that it is one', async () => {
  const file = 'BR-001,Urn\nBR-002,Equipment';
  const { questions } = await read(file, { columns: ['code', 'name'] });

  const { rows } = await read(file, {
    columns: ['code', 'name'],
    answers: { [questions[0]?.id ?? '']: 'record' },
  });

  expect(rows.map(({ values }) => values.code)).toEqual(['BR-001', 'BR-002']);
});

test('a default fills a field that has no column, and never an empty cell', async () => {
  const { rows } = await read('Code,Category\nBR-001,', {
    defaults: { usefulLifeYears: 5, category: 'Brewer' },
  });

  expect(rows[0]?.values).toEqual({ code: 'BR-001', usefulLifeYears: 5 });
});

test('a default that its field does not allow is refused', async () => {
  const refusal = await refusalOf('Code\nBR-001', { defaults: { usefulLifeYears: 41 } });

  expect(refusal.defaults).toBe('Useful life (years): Enter a whole number from 1 to 40.');
});

test.each([
  ['Total,900', 'total'],
  ['Account,Revenue', 'repeats the headers'],
  ['-----,-----', 'ruled line'],
])('the row %s does not become an account', async (line, reason) => {
  const { rows } = await read(`Account,Revenue\nBlue Door,900\n${line}`, { kind: 'accounts' });

  expect(rows[1]?.errors.row?.message).toContain(reason);
});

test.each([
  ['an empty file', '', 'empty'],
  ['a file of empty rows', '\ufeff,,\r\n\r\n', 'empty'],
  ['a template that is not filled in', 'Code,Name\n', 'no rows'],
  ['a PDF', '%PDF-1.7\n', 'PDF'],
  ['an .xls', Buffer.from('d0cf11e0a1b11ae1', 'hex'), '(.xls)'],
  ['a web page saved as .xls', '<html><table></table></html>', 'web page'],
  ['a zip that is no workbook', zipOf({ 'content.xml': '<office/>' }), 'not an xlsx'],
  ['a file of 501 columns', 'a,'.repeat(501), 'too many columns'],
])('%s is refused as what it is', async (_, file, reason) => {
  expect(await refusalOf(file)).toEqual({ file: expect.stringContaining(reason) });
});

test('a file over 50 MB is refused', async () => {
  const refusal = await refusalOf(Buffer.alloc(MAX_IMPORT_BYTES + 1));

  expect(refusal.file).toContain('over 50 MB');
});

test('200,000 rows are read', async () => {
  const { rows } = await read(`Code\n${'BR-001\n'.repeat(MAX_IMPORT_ROWS)}`);

  expect(rows.length).toBe(MAX_IMPORT_ROWS);
});

test('200,001 rows are refused', async () => {
  const refusal = await refusalOf(`Code\n${'BR-001\n'.repeat(MAX_IMPORT_ROWS + 1)}`);

  expect(refusal.file).toContain('more than 200,000 rows');
});
