import { expect, test } from 'vitest';
import { read, refusalOf } from '../../../../testing/lists.ts';
import { workbookOf } from '../../../../testing/workbooks.ts';

const LONG_TEXT = 'x'.repeat(32_000);
const MANY = 2000;

function times<Row>(row: Row): Row[] {
  return Array.from({ length: MANY }, () => row);
}

test.each([
  [
    'a shared string',
    workbookOf([{ rows: [['Name'], ...times([{ type: 's', xml: '<v>0</v>' }])] }], {
      sharedStrings: `<si><t>${LONG_TEXT}</t></si>`,
    }),
  ],
  [
    'a merged cell',
    workbookOf([
      { rows: [['Code', 'Name'], ['A', LONG_TEXT], ...times(['A'])], merged: `B2:B${MANY}` },
    ]),
  ],
  ['ditto marks', ['Name', LONG_TEXT, ...times('〃')].join('\n')],
])('a small file that repeats a long text by %s is refused', async (_, file) => {
  expect(await refusalOf(file)).toEqual({ file: expect.stringContaining('too much') });
});

test.each([
  [40_000, 'Row 3 has a cell of over 32,767 characters.'],
  [2_000_000, 'A cell can hold 32,767 characters'],
])('a file with a cell of %i characters is told so', async (length, message) => {
  const refusal = await refusalOf(`Code,Name\nBR-001,Urn\nBR-002,${'x'.repeat(length)}`);

  expect(refusal.file).toContain(message);
});

test('a long cell in a column that is not used does no harm', async () => {
  const { rows } = await read(`Code,Manual\nBR-001,${LONG_TEXT}`);

  expect(rows).toMatchObject([{ values: { code: 'BR-001' }, errors: {} }]);
});
