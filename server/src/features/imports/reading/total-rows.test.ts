import { expect, test } from 'vitest';
import { read } from '../../../../testing/lists.ts';

/** With the given line as row 4, under two accounts whose revenue comes to 1,500. */
async function readAround(line: string, answers = {}) {
  const above = ['Region,Account,Customer number,Revenue', 'North,Inn,,900', 'North,Pier,,600'];
  const file = [...above, line, 'South,Lodge,,70'].join('\n');
  const { rows, questions } = await read(file, { kind: 'accounts', answers });
  return { questions, totalRows: rows.filter((row) => row.errors.row).map(({ row }) => row) };
}

test.each([
  ',Subtotal,,1500',
  ',TOTAL:,,1500',
  ',** Total **,,',
  'North,Total,,1500',
  ',Sub total North,-,1500',
  ',Total for North,,1500',
  'Total,2 accounts,,1500',
])('the row "%s" in the middle of a list is a total', async (line) => {
  expect(await readAround(line)).toEqual({ questions: [], totalRows: [4] });
});

test.each([
  ',Total Wine,,800',
  ',Total Wine,,',
  ',Total Wine,C-7,1500',
  ',Total,C-7,800',
  ',Total Мир,,800',
  ',Total 24,,800',
  ',Totally Baked,,1500',
])('the row "%s" is a customer', async (line) => {
  expect(await readAround(line)).toEqual({ questions: [], totalRows: [] });
});

test.each([
  ',Total North,,1500',
  ',Total North,,1501',
  ',North Total,,',
  ',Total,2,1500',
  'Subtotal,North,,1500',
])('the row "%s" raises a question', async (line) => {
  const { questions } = await readAround(line);

  expect(questions[0]?.message).toMatch(/^Row 4, .* may be a total/);
});

test.each([
  ['total', [4]],
  ['record', []],
])('a doubtful row is a %s when the user says so', async (answer, totalRows) => {
  const line = ',Total Wine,,1500';
  const { questions } = await readAround(line);

  const answered = await readAround(line, { [questions[0]?.id ?? '']: answer });

  expect(answered).toEqual({ questions: [], totalRows });
});

test('a total of all groups is found under their subtotals', async () => {
  const file = 'Account,Revenue\nInn,900\nSubtotal,900\nPier,600\nSubtotal,600\nTotal sales,1500';

  const { rows } = await read(file, { kind: 'accounts' });

  expect(rows.at(-1)?.errors.row?.message).toContain('total');
});

test('a total of rates does not become a location', async () => {
  const file = 'Location,Tax rate\nBar,8.25\nTotal,8.25\nDepot,10.5';

  const { rows } = await read(file, { kind: 'locations' });

  expect(rows[1]?.errors.row?.message).toContain('total');
});
