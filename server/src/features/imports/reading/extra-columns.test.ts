import { extraField } from '@tracking/domain/testing/columns';
import { expect, test } from 'vitest';
import { read, refusalOf } from '../../../../testing/lists.ts';
import { workbookOf } from '../../../../testing/workbooks.ts';

test.each([
  ['text', '0230', '0230'],
  ['number', '"1,250.5"', 1250.5],
  ['date', '9/15/2026', '2026-09-15'],
  ['choice', 'LEASED', 'Leased'],
  ['choice', 'n/a', 'N/A'],
] as const)('in an extra field of %s, the cell %s is %j', async (type, cell, value) => {
  const field = extraField({ type, options: ['Leased', 'N/A'] });

  const { rows } = await read(`Code,Voltage\nBR-001,${cell}`, { extraFields: [field] });

  expect(rows[0]?.values.extra).toEqual({ [field.id]: value });
});

test.each(['number', 'date', 'choice'] as const)(
  'a cell that is no %s is flagged under its extra field',
  async (type) => {
    const field = extraField({ type, options: ['Leased'] });

    const { rows } = await read('Code,Voltage\nBR-001,ask Bob', { extraFields: [field] });

    expect(rows[0]?.errors).toMatchObject({ [`extra.${field.id}`]: { cell: 'ask Bob' } });
  },
);

test("a workbook's date is kept in an extra field of text", async () => {
  const field = extraField({});
  const file = workbookOf([{ rows: [['Voltage'], [{ value: 45_658, format: 'd/m/yy' }]] }]);

  const { rows } = await read(file, { extraFields: [field] });

  expect(rows[0]?.values.extra).toEqual({ [field.id]: '2025-01-01' });
});

test('a column cannot be given an extra field that the company lacks', async () => {
  const refusal = await refusalOf('Code\nBR-001', { columns: [`extra.${extraField({}).id}`] });

  expect(refusal).toEqual({ columns: 'A list of assets has no such extra field.' });
});

test('the columns that hold something and are not used are listed, with a type', async () => {
  const { leftOutColumns } = await read('Code,Spare,Min lbs,Reason\nBR-001,,40,Trial');

  expect(leftOutColumns).toEqual([
    { position: 2, name: 'Min lbs', type: 'number' },
    { position: 3, name: 'Reason', type: 'text' },
  ]);
});

test('a left-out column is offered under a name that no other field has', async () => {
  const { leftOutColumns } = await read('Code,Address,Address,Address,\nBR-001,a,b,c,d');

  expect(leftOutColumns.map(({ name }) => name)).toEqual(['Address 2', 'Address 3', 'Column 5']);
});

test.each(['Short of target', 'Revenue lacking'])(
  'the shortfall that an export of accounts calls "%s" is not offered as an extra field',
  async (header) => {
    const file = `Account,${header},Revenue basis\nPier,10.00,Typed`;

    const { leftOutColumns } = await read(file, { kind: 'accounts' });

    expect(leftOutColumns).toEqual([]);
  },
);
