import type { Import } from '@tracking/domain/schemas/import';
import type { ImportChoices } from '@tracking/domain/schemas/import-choices';
import { expect, test } from 'vitest';
import { emptyCompany } from '../../../testing/companies.ts';
import { addField } from '../../../testing/definitions.ts';
import { importList, previewList, rowsOf } from '../../../testing/imports.ts';
import type { Person } from '../../../testing/person.ts';
import { server } from '../../../testing/server-of-this-file.ts';
import { clearOldImports } from './clear-old-imports.ts';

const LIST = ['Code,Name,Paid', 'BR-001,Urn,900', 'BR-002,,450'];
const CHOICES: Partial<ImportChoices> = {
  columns: ['code', 'name', 'costCents'],
  defaults: { usefulLifeYears: 7 },
};

async function answerFirstQuestion(admin: Person, list: string[], answer: string): Promise<void> {
  const { id, questions } = await previewList(admin, 'assets', list);
  await admin.call('PUT', `/import/${id}`, { answers: { [questions[0]?.id ?? '']: answer } });
}

async function firstValuesOf(admin: Person, preview: Import): Promise<unknown> {
  return (await rowsOf(admin, preview))[0]?.values;
}

test('the fixed file of rejected rows is read as its list was, even months later', async () => {
  const { admin } = await emptyCompany();
  const { id } = await importList(admin, 'assets', LIST, CHOICES);
  const rejected = await admin.get<string>(`/import/${id}/rejected`);
  await clearOldImports({ ...server, clock: { now: () => '2100-01-01T00:00:00.000Z' } });

  const fixed = await previewList(admin, 'assets', [rejected.replace('BR-002,', 'BR-002,Urn')]);

  expect(fixed).toMatchObject({ isRemembered: true, leftOutColumns: [] });
  expect(await firstValuesOf(admin, fixed)).toMatchObject({
    costCents: 450_00,
    usefulLifeYears: 7,
  });
});

test('a file with other headers is matched afresh', async () => {
  const { admin } = await emptyCompany();
  await previewList(admin, 'assets', LIST, CHOICES);

  const other = await previewList(admin, 'assets', ['Code,Name,Weight', 'BR-003,Urn,12']);

  expect(other).toMatchObject({ isRemembered: false, choices: { columns: null, defaults: {} } });
});

test("one company's choices are not another's", async () => {
  await previewList((await emptyCompany()).admin, 'assets', LIST, CHOICES);
  const { admin } = await emptyCompany();

  expect(await previewList(admin, 'assets', LIST)).toMatchObject({ isRemembered: false });
});

test('choices that were taken back are forgotten', async () => {
  const { admin } = await emptyCompany();
  await previewList(admin, 'assets', LIST, CHOICES);
  await previewList(admin, 'assets', LIST, {});

  expect(await previewList(admin, 'assets', LIST)).toMatchObject({ isRemembered: false });
});

test('the order of day and month is not asked about again', async () => {
  const { admin } = await emptyCompany();
  await answerFirstQuestion(admin, ['Code,Name,Bought', 'BR-001,Urn,03/04/2024'], 'day-first');

  const next = await previewList(admin, 'assets', ['Code,Name,Bought', 'BR-002,Urn,05/06/2024']);

  expect(await firstValuesOf(admin, next)).toMatchObject({ purchaseDate: '2024-06-05' });
});

test("a question about one file's rows is asked again", async () => {
  const { admin } = await emptyCompany();
  const list = ['Code,Name,Status', 'BR-001,Urn,Sold'];
  await answerFirstQuestion(admin, list, 'keep');

  expect((await previewList(admin, 'assets', list)).questions).toHaveLength(1);
});

test('chosen headers are found again in another row', async () => {
  const { admin } = await emptyCompany();
  const list = ['Lager,Nord', 'Nummer,Was', 'BR-001,Urn'];
  await previewList(admin, 'assets', list, { headerRow: 2, columns: ['code', 'name'] });

  const next = await previewList(admin, 'assets', ['Stand,Mai', ...list]);

  expect(next).toMatchObject({ headerRow: 3, validRows: 1 });
});

test('a column that was left out while it was empty is read once it is filled in', async () => {
  const { admin } = await emptyCompany();
  await previewList(admin, 'assets', ['Code,Name,Use tax paid', 'BR-001,Urn,'], {
    columns: ['code', 'name', null],
    defaults: { useTaxPaid: true },
  });

  const next = await previewList(admin, 'assets', ['Code,Name,Use tax paid', 'BR-002,Urn,No']);

  expect(await firstValuesOf(admin, next)).toMatchObject({ useTaxPaid: false });
});

test('the column of an extra field that has been deleted is left out', async () => {
  const { admin } = await emptyCompany();
  const { id } = await addField(admin);
  await previewList(admin, 'assets', LIST, { columns: ['code', 'name', `extra.${id}`] });
  await admin.call('DELETE', `/fields/${id}`);

  const next = await previewList(admin, 'assets', LIST);

  expect(next.leftOutColumns).toMatchObject([{ name: 'Paid' }]);
});
