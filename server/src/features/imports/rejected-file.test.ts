import { expect, test } from 'vitest';
import { emptyCompany } from '../../../testing/companies.ts';
import { addField } from '../../../testing/definitions.ts';
import { csvRowsAt } from '../../../testing/exported-files.ts';
import { previewList, rowsOf } from '../../../testing/imports.ts';

test("a report's totals and sub-customers are not among the rows to fix", async () => {
  const { admin } = await emptyCompany();
  const report = ['Customer,Sales', 'Inn,ask Bob', 'Mart,', 'East,700', 'Total Mart,700'];
  const { id } = await previewList(admin, 'accounts', report);

  expect(await csvRowsAt(admin, `/import/${id}/rejected`)).toMatchObject([{ Customer: 'Inn' }]);
});

test('a sub-customer is left out, with the reason', async () => {
  const { admin } = await emptyCompany();
  const report = ['Customer,Sales', 'Mart,', 'East,700', 'Total Mart,700'];

  const [, east] = await rowsOf(admin, await previewList(admin, 'accounts', report));

  expect(east).toMatchObject({
    outcome: 'skipped',
    note: 'This row is counted in "Mart", in row 2.',
  });
});

test('a reason names the extra field that it is about', async () => {
  const { admin } = await emptyCompany();
  await addField(admin, { name: 'Volts', type: 'number' });
  const { id } = await previewList(admin, 'assets', ['Code,Name,Volts', 'BR-001,Urn,high']);

  const [row] = await csvRowsAt(admin, `/import/${id}/rejected`);

  expect(row?.['Why rejected']).toMatch(/^Volts: Give a number/);
});

test('a row that is rejected again has only its new reason', async () => {
  const { admin } = await emptyCompany();
  const list = ['Code,Name,Why rejected', 'BR-001,,Code: Fill this in.'];
  const { id } = await previewList(admin, 'assets', list);

  expect(await csvRowsAt(admin, `/import/${id}/rejected`)).toEqual([
    { Code: 'BR-001', Name: '', 'Why rejected': 'Name: Fill this in.' },
  ]);
});
