import { importChoicesSchema } from '@tracking/domain/schemas/import-choices';
import { expect, test } from 'vitest';
import { workbookOf } from '../../../../testing/workbooks.ts';
import { openList, type ReadOptions } from '../reading/open-list.ts';
import { readSales } from './read-sales.ts';
import { isRejected } from './sales-line.ts';

/** `sums` has the dollars of each customer and month. */
async function read(file: string[] | Buffer, answers: Record<string, string> = {}) {
  const options: ReadOptions = {
    kind: 'revenue',
    extraFields: [],
    encoding: 'utf-8',
    choices: importChoicesSchema.parse({ answers }),
    layouts: [],
    today: '2027-01-11',
    currency: 'USD',
  };
  const list = await openList(Array.isArray(file) ? Buffer.from(file.join('\n')) : file, options);
  const { lines, problem } = readSales(list, options);

  const sales = lines.filter(({ role, whyIgnored }) => role === 'sale' && !whyIgnored);
  const sums: Record<string, number> = {};
  for (const { name, parentName, amounts } of sales.filter((line) => !isRejected(line))) {
    for (const { month, cents } of amounts) {
      const key = `${parentName ?? name} ${month}`;
      sums[key] = (sums[key] ?? 0) + cents / 100;
    }
  }
  const errors = sales.filter(isRejected).map((line) => line.errors);
  return { sums, errors, problem, questions: list.questions.open };
}

test('a row for each customer and month is read, however the month is written', async () => {
  const { sums } = await read(['Customer,Month,Sales', 'Elm,2026-10,10', 'Elm,Nov 2026,20']);

  expect(sums).toEqual({ 'Elm 2026-10': 10, 'Elm 2026-11': 20 });
});

test('a month takes its year from the column beside it', async () => {
  const { sums } = await read(['Customer,Year,Month,Sales', 'Elm,2025,12,10', 'Elm,2026,Jan,20']);

  expect(sums).toEqual({ 'Elm 2025-12': 10, 'Elm 2026-01': 20 });
});

test('months that are headed in digits alone are not taken for a row of sums', async () => {
  const { sums } = await read(['Sales', ',2026-10,2026-11', 'Elm,10,20']);

  expect(sums).toEqual({ 'Elm 2026-10': 10, 'Elm 2026-11': 20 });
});

test("a workbook's date cells head months", async () => {
  const october = { value: 46296, format: 'mmm-yy' };
  const rows = [
    ['Customer', october],
    ['Elm', 10],
  ];

  expect((await read(workbookOf([{ rows }]))).sums).toEqual({ 'Elm 2026-10': 10 });
});

test('months with no year take that of the title, and run on over the new year', async () => {
  const { sums } = await read(['December 2025 - January 2026', 'Customer,Dec,Jan', 'Elm,10,20']);

  expect(sums).toEqual({ 'Elm 2025-12': 10, 'Elm 2026-01': 20 });
});

test('months with no year and no title raise a question', async () => {
  const { questions } = await read(['Customer,Oct,Nov', 'Elm,10,20']);

  expect(questions).toMatchObject([{ title: 'First month' }]);
});

test.each(['-50.00', '(50.00)', '-$50.00', '($50.00)', '50.00-', '50.00 CR'])(
  '%s is a credit',
  async (amount) => {
    expect((await read([',Oct 2026', `Elm,${amount}`])).sums).toEqual({ 'Elm 2026-10': -50 });
  },
);

test.each([
  ['a total under them', ['Elm,20', 'Lobby,50', 'Roof,30', 'Total Elm,100']],
  ['a heading and a total', ['Elm,', 'Lobby,70', 'Roof,30', 'Total - Elm,100']],
  ['two levels', ['Elm,', 'East,', 'Bar,70', 'Total East,70', 'Roof,30', 'Total for Elm,100']],
  ['indents alone', ['Elm,20', '   Lobby,50', '   Roof,30']],
  ['their sum above them', ['Elm,100', '   Lobby,70', '   Roof,30']],
  ['colons', ['Elm,20', 'Elm:Lobby,50', 'Elm : Roof,30']],
  ['colons and a total', ['Elm:Lobby,70', 'Elm:Roof,30', 'Elm Total,100']],
])('sub-customers with %s add up once', async (_, rows) => {
  const { sums } = await read([',Oct 2026', 'Ash,1', ...rows, 'Fir,2', 'TOTAL,103']);

  expect(sums).toEqual({ 'Ash 2026-10': 1, 'Elm 2026-10': 100, 'Fir 2026-10': 2 });
});

test('names may be indented by columns', async () => {
  const rows = [
    ['', '', '', 'Oct 26', '', 'TOTAL'],
    ['', 'Elm'],
    ['', '', 'Lobby', 70, '', 70],
    ['', '', 'Elm - Other', 30, '', 30],
    ['', 'Total Elm', '', 100, '', 100],
    ['TOTAL', '', '', 100, '', 100],
  ];

  expect((await read(workbookOf([{ rows }]))).sums).toEqual({ 'Elm 2026-10': 100 });
});

test('a customer whose name starts with Total is a customer', async () => {
  const { sums } = await read([',Oct 2026', 'Wine,10', 'Total Wine,500']);

  expect(sums).toEqual({ 'Wine 2026-10': 10, 'Total Wine 2026-10': 500 });
});

test("one total is for the title's month", async () => {
  const { sums } = await read(['Sales by Customer,', 'November 2026,', ',Total', 'Elm,10']);

  expect(sums).toEqual({ 'Elm 2026-11': 10 });
});

test('one total with no title raises the question of its month', async () => {
  const { questions } = await read(['Customer,Sales', 'Elm,10']);

  expect(questions).toMatchObject([{ title: 'Month' }]);
});

test.each([[['January - December 2026', ',Total']], [[',Jan - Dec 26']]])(
  'a total of several months is refused, under %j',
  async (top) => {
    const { problem } = await read([...top, 'Elm,10']);

    expect(problem).toContain('Jan 2026 to Dec 2026');
  },
);

test('invoices under headings are summed for the customer at the top', async () => {
  const { sums, errors } = await read([
    ',Date,Transaction Type,Num,Account,Amount,Balance',
    'Elm,,,,,,',
    ',10/20/2026,Invoice,1,Sales,100.00,100.00',
    'Total for Elm,,,,,$100.00,',
    'Lobby,,,,,,',
    ',10/25/2026,Credit Memo,2,Sales,-30.00,-30.00',
    'Total for Lobby,,,,,-$30.00,',
    'Total for Elm with sub-customers,,,,,$70.00,',
    'Fir,,,,,,',
    ',11/02/2026,Sales Receipt,3,Sales,5.00,5.00',
    'Total for Fir,,,,,$5.00,',
    'TOTAL,,,,,$75.00,',
  ]);

  expect(sums).toEqual({ 'Elm 2026-10': 70, 'Fir 2026-11': 5 });
  expect(errors).toEqual([]);
});

test('a heading may stand in the column of the dates', async () => {
  const { sums } = await read(['Invoice Date,Gross', 'Elm,', '20 Oct 2026,10', 'Total Elm,10']);

  expect(sums).toEqual({ 'Elm 2026-10': 10 });
});

test('invoices that are grouped by product keep their own customers', async () => {
  const { sums } = await read([
    ',Date,Customer,Amount',
    'Beans,,,',
    ',2026-10-20,Elm,10',
    'Total for Beans,,,10',
  ]);

  expect(sums).toEqual({ 'Elm 2026-10': 10 });
});

test("invoice lines count by their own amounts, and a voided invoice's do not", async () => {
  const { sums } = await read([
    '*ContactName,*InvoiceNumber,*InvoiceDate,*DueDate,Total,LineAmount,Status',
    'Elm,INV-1,20/10/2026,20/11/2026,33,10,Paid',
    'Elm,INV-1,20/10/2026,20/11/2026,33,20,Paid',
    'Elm,INV-2,21/10/2026,21/11/2026,55,50,Voided',
  ]);

  expect(sums).toEqual({ 'Elm 2026-10': 30 });
});

test("an invoice's total that is repeated on its lines can be counted once", async () => {
  const file = ['Customer,Invoice,Date,Total', 'Elm,7,2026-10-20,33', 'Elm,7,2026-10-20,33'];

  const { sums } = await read(file, { 'invoiceNumber:repeats:0': 'invoice' });

  expect(sums).toEqual({ 'Elm 2026-10': 33 });
});

test('a credit note with no sign is subtracted, and a payment is no sale', async () => {
  const { sums } = await read([
    'Type,Date,Name,Net Amount',
    'Invoice,2026-10-20,Elm,100',
    'Credit Note,2026-10-21,Elm,30',
    'Payment,2026-10-22,Elm,70',
  ]);

  expect(sums).toEqual({ 'Elm 2026-10': 70 });
});

test.each(['Receivable Overpayment', 'Customer Receipt', 'Deposit', 'Payable Credit Note'])(
  'a row of the type %s is no sale',
  async (type) => {
    const { sums } = await read(['Type,Date,Name,Amount', `${type},2026-10-22,Elm,70`]);

    expect(sums).toEqual({});
  },
);

test('a refund with no sign is subtracted, also beside credit memos that have one', async () => {
  const { sums } = await read([
    'Type,Date,Name,Amount',
    'Credit Memo,2026-10-21,Elm,-30',
    'Refund Receipt,2026-10-22,Elm,5',
  ]);

  expect(sums).toEqual({ 'Elm 2026-10': -35 });
});

test('a customer on credit terms keeps the sign of its months', async () => {
  const { sums } = await read(['Customer,Type,Oct 2026', 'Elm,Credit,100']);

  expect(sums).toEqual({ 'Elm 2026-10': 100 });
});

test("a contact's expenses are left out of its months", async () => {
  const { sums } = await read(['Contact,Type,Oct 2026', 'Elm,Income,100', 'Elm,Expense,7']);

  expect(sums).toEqual({ 'Elm 2026-10': 100 });
});

test.each([
  ['for the same month', [',2026-10-01,2026-10-02,2026-10-03', 'Elm,1,2,3']],
  ['hold quantities', [',Oct 2026,,Nov 2026,', 'Customer,Qty,Amount,Qty,Amount', 'Elm,1,9,2,18']],
])('columns are refused that are no monthly amounts: %s', async (reason, file) => {
  expect((await read(file)).problem).toContain(reason);
});

test('dates that read two ways raise a question', async () => {
  const { questions } = await read(['Customer,Date,Amount', 'Elm,03/04/2026,10']);

  expect(questions).toMatchObject([{ field: 'soldIn' }]);
});

test('amounts that read two ways raise one question for all the months', async () => {
  const { questions } = await read(['Customer;Oct 2026;Nov 2026', 'Elm;1.200;1.300']);

  expect(questions).toMatchObject([{ field: 'amountCents' }]);
});

test('an amount that cannot be read names its month', async () => {
  const { errors } = await read([',Oct 2026,Nov 2026', 'Elm,10,ask Bob']);

  expect(errors[0]?.amountCents?.message).toContain('Under Nov 2026');
});

test('a total beside columns of quarters is refused', async () => {
  const { problem } = await read(['Customer,Q1 2026,Q2 2026,Total', 'Elm,10,20,30']);

  expect(problem).toContain('more than one month');
});

test('a file with no column of customers says so', async () => {
  const { problem } = await read(['Oct 2026,Nov 2026', '10,20']);

  expect(problem).toContain('No column holds the customers');
});
