import { expect, test } from 'vitest';
import { read } from '../../../../testing/lists.ts';

async function accountsIn(lines: string[], answers = {}) {
  const { rows, questions } = await read(lines.join('\n'), { kind: 'accounts', answers });
  expect(questions).toEqual([]);
  const accounts = rows.filter(({ errors }) => !errors.row);
  return accounts.map(({ values }) => [values.accountName, values.annualRevenueCents]);
}

const GROUPED = ['Customer,Sales', 'Inn,100', 'Mart,', ' East,700', ' West,300', 'Total Mart,1000'];

test('a report of sales gives its customers, and not its titles, totals or footer', async () => {
  const report = [
    'Bean Supply,',
    'Sales by Customer,',
    ',',
    ',Total',
    'Inn,"1,200.00"',
    'Lodge,200.00',
    '   Lobby,50.00',
    'Total Lodge,$250.00',
    'TOTAL,"$1,450.00"',
    'All figures are before tax,',
  ];

  expect(await accountsIn(report)).toEqual([
    ['Inn', 1200_00],
    ['Lodge', 250_00],
  ]);
});

test('a customer with sub-customers is one account, with their total', async () => {
  expect(await accountsIn(GROUPED)).toEqual([
    ['Inn', 100_00],
    ['Mart', 1000_00],
  ]);
});

test('each sub-customer is an account when the user says so', async () => {
  const { answeredQuestions } = await read(GROUPED.join('\n'), { kind: 'accounts' });

  expect(await accountsIn(GROUPED, { [answeredQuestions[0]?.id ?? '']: 'each' })).toEqual([
    ['Inn', 100_00],
    ['East', 700_00],
    ['West', 300_00],
  ]);
});

test('a group inside another is counted once', async () => {
  const inner = ['East,', 'Deli,700', 'Total for East,700'];

  const accounts = await accountsIn([
    'Customer,Sales',
    'Mart,',
    ...inner,
    'West,300',
    'Total for Mart,1000',
  ]);

  expect(accounts).toEqual([['Mart', 1000_00]]);
});

test('a group with a credit and decimal commas still adds up', async () => {
  const lines = ['Customer;Sales', 'Mart;', 'East;1.700,50', 'West;-300', 'Total Mart;1.400,50'];

  expect(await accountsIn(lines)).toEqual([['Mart', 1400_50]]);
});

test('a customer called "Total Wine" stays one when the figures do not add up', async () => {
  const lines = ['Customer,Sales', 'Wine,100', 'Inn,200', 'Total Wine,800'];

  expect(await accountsIn(lines)).toHaveLength(3);
});

test.each([
  'Bean Supply',
  'Page 2 of 3',
  'Printed on 1/8/2027',
  '"Friday, Jan 08, 2027 07:10 AM - Accrual Basis"',
])('the line %s is no account, unlike a customer with no sales', async (line) => {
  const lines = ['Bean Supply', 'Customer,Sales', 'Inn,100', line, 'Lodge,'];

  expect(await accountsIn(lines)).toEqual([
    ['Inn', 100_00],
    ['Lodge', undefined],
  ]);
});

test('a customer whose name looks like a footer is read when the user says so', async () => {
  const list = ['Customer,Sales', 'Inn,100', 'Page 1,'];

  expect(await accountsIn(list, { 'accountName:footers:0': 'record' })).toEqual([
    ['Inn', 100_00],
    ['Page 1', undefined],
  ]);
});
