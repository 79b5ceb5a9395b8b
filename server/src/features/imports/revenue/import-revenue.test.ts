import { monthIn } from '@tracking/domain/month';
import type { RevenueName } from '@tracking/domain/schemas/import-revenue';
import { expect, test } from 'vitest';
import { emptyCompany } from '../../../../testing/companies.ts';
import { commitList, importList, previewList, undoList } from '../../../../testing/imports.ts';
import { mergeAccount } from '../../../../testing/merges.ts';
import {
  answer,
  companyWithThreeAccounts,
  importOctober,
  importWith,
  october,
  storedFigures,
} from '../../../../testing/revenue-imports.ts';
import { server } from '../../../../testing/server-of-this-file.ts';
import { getAccountRevenue } from '../../revenue/read-revenue.ts';

const REPORT = [
  'Harbor Beans,,,,',
  'October - December 2025,,,,',
  ',Oct 2025,Nov 2025,Dec 2025,Total',
  'Ash,"1,000.00",600.00,(100.00),"1,500.00"',
  'Elm,,,,0.00',
  '   Lobby,300.00,,,300.00',
  '   Roof,200.00,,,200.00',
  'Total Elm,$500.00,$0.00,$0.00,$500.00',
  'TOTAL,"$1,500.00",$600.00,-$100.00,"$2,000.00"',
  '"Friday, Jan 09, 2026 07:10 AM - Accrual Basis",,,,',
];

test('a report by month gives each account its annual revenue, with no question', async () => {
  const { admin, ash, elm } = await companyWithThreeAccounts();

  await importList(admin, 'revenue', REPORT);

  expect(await admin.get(`/accounts/${ash.id}`)).toMatchObject({ annualRevenueCents: 600_000 });
  expect(await admin.get(`/accounts/${elm.id}`)).toMatchObject({ annualRevenueCents: 200_000 });
});

test("the preview ties what is imported, ignored and rejected to the file's total", async () => {
  const { admin } = await companyWithThreeAccounts();
  const list = [',Oct 2025,Nov 2025', 'Ash,1,1', 'Oak,2,', 'Elm,4,oops', 'TOTAL,7,9'];

  const { revenue } = await previewList(admin, 'revenue', list);

  expect(revenue?.months).toMatchObject([
    { importedCents: 100, ignoredCents: 200, rejectedCents: 400, fileCents: 700 },
    { importedCents: 100, ignoredCents: 0, rejectedCents: 0, fileCents: 900 },
  ]);
});

test.each([
  ['leaveOut', {}],
  ['rows', { 'Ash 2025-10': 100 }],
])("rows that do not add up to the file's total are asked about: %s", async (reply, figures) => {
  const { admin } = await companyWithThreeAccounts();

  await importWith(admin, october('Ash,100', 'TOTAL,90'), reply);

  expect(await storedFigures(admin)).toEqual(figures);
});

test('a total that differs only by rounding to whole dollars raises no question', async () => {
  const { admin } = await companyWithThreeAccounts();
  const list = october('Ash,1', 'Elm,1', 'TOTAL,3');

  expect((await previewList(admin, 'revenue', list)).questions).toEqual([]);
});

test('a month that was imported before its end does not count after it', async () => {
  const { admin, ash } = await companyWithThreeAccounts();
  await importOctober(admin, 'Ash,100');
  const currentMonth = monthIn('UTC', server.clock.now());
  await importWith(admin, [`Customer,${currentMonth}`, 'Ash,1'], 'replace');

  const later = '2099-01-01T00:00:00.000Z';
  const revenue = await getAccountRevenue(server.db, admin.company, later, ash.id);

  expect(revenue.annualRevenueCents).toBe(120_000);
  expect(revenue.months.at(-1)).toMatchObject({ isCounted: false, wasEnteredEarly: true });
});

test('ignoring a group does not ignore an account that is listed under it', async () => {
  const { admin } = await companyWithThreeAccounts();
  const list = october('Oak Group,', '   Ash,5', '   Yew,2', 'Total Oak Group,7');
  await importWith(admin, list, 'ignore');

  await importList(admin, 'revenue', list);

  expect(await storedFigures(admin)).toEqual({ 'Ash 2025-10': 5 });
});

test('a total of several months stores nothing', async () => {
  const { admin } = await companyWithThreeAccounts();

  await importList(admin, 'revenue', ['January - December 2025', ',Total', 'Ash,10']);

  expect(await storedFigures(admin)).toEqual({});
});

test('one total is stored for the month that the user names', async () => {
  const { admin } = await companyWithThreeAccounts();
  const preview = await previewList(admin, 'revenue', ['Customer,Sales', 'Ash,10']);
  const month = preview.questions[0]?.options[2]?.value ?? '';

  await commitList(admin, await answer(admin, preview, month));

  expect(await storedFigures(admin)).toEqual({ [`Ash ${month}`]: 10 });
});

test('a customer number finds its account under any name', async () => {
  const { admin } = await companyWithThreeAccounts();

  await importList(admin, 'revenue', ['Customer ID,Name,Oct 2025', 'C-3,Fir Holdings,10']);

  expect(await storedFigures(admin)).toEqual({ 'Fir 2025-10': 10 });
});

test('an unmatched name is asked about, with the account that it probably means', async () => {
  const { admin, ash } = await companyWithThreeAccounts();

  const { questions, revenue } = await previewList(admin, 'revenue', october('1042 Ash Inc.,10'));

  expect(questions).toMatchObject([{ title: 'Unmatched names' }]);
  expect(revenue?.names).toMatchObject([{ name: '1042 Ash Inc.', suggestion: { id: ash.id } }]);
});

test('a match is remembered for the next file', async () => {
  const { admin, ash } = await companyWithThreeAccounts();
  const placeMatches = [{ key: 'oak', accountId: ash.id }];
  await importList(admin, 'revenue', october('Oak,10'), { placeMatches });

  await importList(admin, 'revenue', ['Customer,Nov 2025', 'OAK,1']);

  expect(await storedFigures(admin)).toEqual({ 'Ash 2025-10': 10, 'Ash 2025-11': 1 });
});

test("a merged account's own name and its remembered one count for the survivor", async () => {
  const { admin, ash, elm } = await companyWithThreeAccounts();
  const placeMatches = [{ key: 'oak', accountId: ash.id }];
  await importList(admin, 'revenue', october('Oak,10'), { placeMatches });
  await mergeAccount(admin, ash, elm);

  await importList(admin, 'revenue', ['Customer,Nov 2025', 'Oak,1', 'Ash,2', 'Elm,4']);

  expect(await storedFigures(admin)).toEqual({ 'Elm 2025-10': 10, 'Elm 2025-11': 7 });
  expect(await admin.list('/revenue-names')).toMatchObject([{ name: 'Oak', accountName: 'Elm' }]);
});

test.each([
  ['ignore', 0],
  ['skip', 1],
])('after the answer %s to all the rest, the next file has %i questions', async (reply, count) => {
  const { admin } = await companyWithThreeAccounts();
  const list = october('Ash,1', 'Oak,2', 'Yew,3');
  await importWith(admin, list, reply);

  expect((await previewList(admin, 'revenue', list)).questions).toHaveLength(count);
});

test('an ignored name can be matched later', async () => {
  const { admin, elm } = await companyWithThreeAccounts();
  await importWith(admin, october('Ash,1', 'Oak,2'), 'ignore');
  const [oak] = await admin.list<RevenueName>('/revenue-names?q=oa');

  await admin.call('PUT', `/revenue-names/${oak?.id}`, { accountId: elm.id });
  await importOctober(admin, 'Ash,1', 'Oak,2');

  expect(await storedFigures(admin)).toEqual({ 'Ash 2025-10': 1, 'Elm 2025-10': 2 });
});

test("a name cannot be matched to another company's account", async () => {
  const { admin } = await companyWithThreeAccounts();
  const placeMatches = [{ key: 'oak', accountId: (await companyWithThreeAccounts()).ash.id }];

  const preview = previewList(admin, 'revenue', october('Oak,10'), { placeMatches });

  await expect(preview).rejects.toThrow('no such account');
});

test('importing a month again replaces it', async () => {
  const { admin } = await companyWithThreeAccounts();
  await importOctober(admin, 'Ash,1', 'Elm,2');

  await importOctober(admin, 'Ash,5', 'Fir,6');

  expect(await storedFigures(admin)).toEqual({ 'Ash 2025-10': 5, 'Fir 2025-10': 6 });
});

test('an account whose row is rejected keeps the figure that it had', async () => {
  const { admin } = await companyWithThreeAccounts();
  await importOctober(admin, 'Ash,1', 'Elm,2');

  await importOctober(admin, 'Ash,5', 'Elm,oops');

  expect(await storedFigures(admin)).toEqual({ 'Ash 2025-10': 5, 'Elm 2025-10': 2 });
});

test.each([
  ['change', { 'Ash 2025-10': 5, 'Elm 2025-10': 2, 'Fir 2025-10': 3 }],
  ['add', { 'Ash 2025-10': 6, 'Elm 2025-10': 2, 'Fir 2025-10': 3 }],
  ['leaveOut', { 'Ash 2025-10': 1, 'Elm 2025-10': 2, 'Fir 2025-10': 3 }],
  ['replace', { 'Ash 2025-10': 5 }],
])("a file with few of a month's customers is asked about: %s", async (reply, figures) => {
  const { admin } = await companyWithThreeAccounts();
  await importOctober(admin, 'Ash,1', 'Elm,2', 'Fir,3');

  await importWith(admin, october('Ash,5'), reply);

  expect(await storedFigures(admin)).toEqual(figures);
});

test('a change to a month that was undone since the preview is refused', async () => {
  const { admin } = await companyWithThreeAccounts();
  const first = await importOctober(admin, 'Ash,1', 'Elm,2', 'Fir,3');
  const change = await answer(
    admin,
    await previewList(admin, 'revenue', october('Ash,5')),
    'change',
  );
  await undoList(admin, first);

  await expect(commitList(admin, change)).rejects.toThrow('undone since the preview');
});

test.each([
  ['The report ends on Oct 15', ['October 1-15, 2025', ',Total', 'Ash,1']],
  ['The report ends on Oct 15', [',Sep 2025,"Oct 1-15, 2025"', 'Ash,1,1']],
  ['was run on Oct 15', [',Oct 2025', 'Ash,1', '"Wednesday, Oct 15, 2025 07:10 AM",']],
  [
    'dates end on Oct 9',
    ['Name,Date,Amount', 'Ash,2025-09-02,1', 'Ash,2025-09-29,1', 'Ash,2025-10-09,1'],
  ],
])('a part of a month is asked about: %s', async (reason, list) => {
  const { admin } = await companyWithThreeAccounts();

  const { questions } = await previewList(admin, 'revenue', list);

  expect(questions.map(({ message }) => message)).toEqual([expect.stringContaining(reason)]);
});

test('invoices on the same day of each month raise no question', async () => {
  const { admin } = await companyWithThreeAccounts();
  const list = ['Name,Date,Amount', 'Ash,2025-09-15,1', 'Ash,2025-10-15,1'];

  expect((await previewList(admin, 'revenue', list)).questions).toEqual([]);
});

test('a rejected invoice is downloaded with the customer of its heading', async () => {
  const { admin } = await companyWithThreeAccounts();
  const list = [',Date,Amount', 'Ash,,', ',2025-10-01,oops'];
  const { id } = await previewList(admin, 'revenue', list);

  expect(await admin.get(`/import/${id}/rejected`)).toContain('Ash,2025-10-01,oops');
});

test.each([
  ['December 2025', true],
  ['January - December 2025', undefined],
])('a list of accounts with totals for %s looks like revenue: %s', async (title, expected) => {
  const { admin } = await emptyCompany();

  const preview = await previewList(admin, 'accounts', [`${title},`, ',Total', 'Ash,10']);

  expect(preview.looksLikeRevenue).toBe(expected);
});
