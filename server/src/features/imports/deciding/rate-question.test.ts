import { RATE_QUESTION_ID } from '@tracking/domain/schemas/import-choices';
import { addDays, dateIn } from '@tracking/domain/time';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { companyWithOneAsset } from '../../../../testing/companies.ts';
import { csvRowsAt } from '../../../../testing/exported-files.ts';
import { importList, previewList, undoList } from '../../../../testing/imports.ts';
import { server } from '../../../../testing/server-of-this-file.ts';
import { companyWithBrewer, ratesOf, setRate } from '../../../../testing/tax.ts';

const UPDATE = { updateExisting: true };
const FROM_JULY = { ...UPDATE, answers: { [RATE_QUESTION_ID]: 'new' }, ratesFrom: '2025-07-01' };
const FIRST = { from: null, useTaxRate: 8.875 };

function listWithRate({ name }: { name: string }, rate: number): string[] {
  return ['Account,Location,Use-tax rate', `Harbor Café,${name},${rate}%`];
}

test('a file that changes a rate asks what kind of change it is', async () => {
  const { admin, location } = await companyWithBrewer();

  const preview = await previewList(admin, 'locations', listWithRate(location, 9), UPDATE);

  expect(preview.questions).toMatchObject([{ id: RATE_QUESTION_ID }]);
});

test('a file that gives a location its first rate asks nothing', async () => {
  const { admin, location } = await companyWithOneAsset();

  const preview = await previewList(admin, 'locations', listWithRate(location, 9), UPDATE);

  expect(preview).toMatchObject({ updatedRows: 1, questions: [] });
});

test('as a correction, it replaces the rate in force', async () => {
  const { admin, location } = await companyWithBrewer();
  await setRate(admin, location, 10, '2025-01-01');
  const choices = { ...UPDATE, answers: { [RATE_QUESTION_ID]: 'correction' } };

  await importList(admin, 'locations', listWithRate(location, 9), choices);

  expect(await ratesOf(admin, location)).toEqual([FIRST, { from: '2025-01-01', useTaxRate: 9 }]);
});

test('as a new rate, it keeps the earlier one', async () => {
  const { admin, location } = await companyWithBrewer();

  await importList(admin, 'locations', listWithRate(location, 9), FROM_JULY);

  expect(await ratesOf(admin, location)).toEqual([FIRST, { from: '2025-07-01', useTaxRate: 9 }]);
});

test('undoing the import takes the new rate back', async () => {
  const { admin, location } = await companyWithBrewer();
  const done = await importList(admin, 'locations', listWithRate(location, 9), FROM_JULY);

  await undoList(admin, done);

  expect(await ratesOf(admin, location)).toEqual([FIRST]);
});

test('undoing a correction leaves a rate that was added since', async () => {
  const { admin, location } = await companyWithBrewer();
  const choices = { ...UPDATE, answers: { [RATE_QUESTION_ID]: 'correction' } };
  const done = await importList(admin, 'locations', listWithRate(location, 9), choices);
  await setRate(admin, location, 10, '2025-01-01');

  await undoList(admin, done);

  expect(await ratesOf(admin, location)).toEqual([FIRST, { from: '2025-01-01', useTaxRate: 10 }]);
});

test('an export from before a rate came into force does not bring the old one back', async () => {
  const { admin, location } = await companyWithBrewer();
  await setRate(admin, location, 10, dateIn('UTC', addDays(server.clock.now(), 2)));
  const file = Papa.unparse(await csvRowsAt(admin, '/exports/locations'));
  server.clock.daysAhead = 2;

  const preview = await previewList(admin, 'locations', [file], UPDATE);

  expect(await admin.get(`/locations/${location.id}`)).toMatchObject({ useTaxRate: 10 });
  expect(preview).toMatchObject({ updatedRows: 0, questions: [] });
});
