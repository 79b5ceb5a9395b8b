import type { RevenueField } from '@tracking/domain/import/fields';
import { otherCurrencyOptions } from '@tracking/domain/import/money-column';
import { storableText } from '@tracking/domain/text';
import { textAt } from '../reading/file-rows.ts';
import type { OpenList } from '../reading/open-list.ts';
import { sumOf, type SalesLine } from './sales-line.ts';

// The two-letter types are Sage's: a sales credit, a receipt, and a payment on account.
const CREDIT = /\bcredit(?: memo| note)?$|^(?:(?:cash )?refund(?: receipt)?|return|sc)$/i;
const NO_SALE = [
  /payment\b|\b(?:deposit|check|cheque|transfer)$/i,
  /^(?:(?:customer )?receipt|customer refund|s[rap])$/i,
  /\b(?:estimate|quote|sales order|pro ?forma|delayed|time charge)\b/i,
  /\b(?:bill|expenses?|payable|purchase|supplier|vendor)\b/i,
];
const NOT_ISSUED =
  /^(?:void(?:ed)?|draft|submitted|deleted|cancell?ed|(?:awaiting|pending) approval)$/i;
const CURRENCY_CODE = /^[A-Z]{3}$/;
const LONGEST_WORD = 50;

/** In a list of transactions, finds those that are no revenue, and those that reduce it. */
export function classifyTransactions(list: OpenList, lines: SalesLine[], currency: string): void {
  const sales = lines.filter(({ role }) => role === 'sale');
  ignoreOthers(list, sales);
  countInvoicesOnce(list, sales);
  // Beside columns of months, the type "Credit" is a customer's terms, and sums have their signs.
  if (!list.fields.includes('monthCents')) subtractCredits(list, sales);
  checkCurrencies(list, sales, currency);
}

function textUnder({ fields }: OpenList, field: RevenueField): (line: SalesLine) => string {
  const index = fields.indexOf(field);
  return ({ record }) => storableText(textAt(record, index).slice(0, LONGEST_WORD));
}

function ignoreOthers(list: OpenList, sales: SalesLine[]): void {
  const typeOf = textUnder(list, 'transactionType');
  const statusOf = textUnder(list, 'transactionStatus');
  const isNoSale = (line: SalesLine): boolean => NO_SALE.some((words) => words.test(typeOf(line)));
  const wordOf = (line: SalesLine): string => (isNoSale(line) ? typeOf(line) : statusOf(line));
  const others = sales.filter((line) => isNoSale(line) || NOT_ISSUED.test(statusOf(line)));
  if (others.length === 0) return;

  const words = [...new Set(others.map(wordOf))].slice(0, 5).join('", "');
  const answer = list.questions.about('transactionType')('notSales', {
    title: 'Other transactions',
    message: `Some rows say "${words}". Are those revenue?`,
    options: [
      { value: 'ignore', label: 'No: leave them out' },
      { value: 'count', label: 'Yes: count them' },
    ],
    assumed: 'ignore',
  });
  if (answer !== 'ignore') return;
  for (const line of others) line.whyIgnored = `"${wordOf(line)}" is not revenue.`;
}

/** A list of invoice lines may repeat the invoice's total beside each of them. */
function countInvoicesOnce(list: OpenList, sales: SalesLine[]): void {
  if (!list.fields.includes('invoiceNumber')) return;
  const numberOf = textUnder(list, 'invoiceNumber');
  const typeOf = textUnder(list, 'transactionType');
  const numbered = sales.filter((line) => numberOf(line) !== '' && !line.whyIgnored);
  const invoices = Map.groupBy(numbered, (line) =>
    [numberOf(line), typeOf(line), line.name, line.soldIn].join('\n'),
  );
  const repeated = [...invoices.values()].filter((lines) => lines.length > 1);
  const example = repeated[0]?.[0];
  const hasOneAmount = (lines: SalesLine[]): boolean =>
    new Set(lines.map(({ amounts }) => sumOf(amounts))).size === 1;
  if (!example || !repeated.every(hasOneAmount)) return;

  const answer = list.questions.about('invoiceNumber')('repeats', {
    message: `Invoice ${numberOf(example)} is in several rows with the same amount. What is that amount?`,
    options: [
      { value: 'invoice', label: 'The whole invoice: count it once' },
      { value: 'line', label: 'One line of it: add them up' },
    ],
  });
  if (answer !== 'invoice') return;
  for (const line of repeated.flatMap((lines) => lines.slice(1))) {
    line.whyIgnored = 'This invoice is counted in an earlier row.';
  }
}

/** Some programs list a credit as a positive amount, and leave the sign to its type. */
function subtractCredits(list: OpenList, sales: SalesLine[]): void {
  const typeOf = textUnder(list, 'transactionType');
  const allCredits = sales.filter((line) => CREDIT.test(typeOf(line)) && !line.whyIgnored);
  // One file may give its credit memos a sign, and its refunds none.
  const credits = [...Map.groupBy(allCredits, typeOf).values()]
    .filter((ofType) => ofType.every(({ amounts }) => sumOf(amounts) >= 0))
    .flat();
  const [first] = credits;
  if (!first) return;

  const answer = list.questions.about('transactionType')('credits', {
    title: 'Credits',
    message: `Row ${first.record.row}, "${typeOf(first)}", is a credit with no minus sign. What do such rows do to revenue?`,
    options: [
      { value: 'subtract', label: 'They reduce it' },
      { value: 'add', label: 'They add to it' },
    ],
    assumed: 'subtract',
  });
  if (answer !== 'subtract') return;
  for (const amount of credits.flatMap(({ amounts }) => amounts)) amount.cents *= -1;
}

function checkCurrencies(list: OpenList, sales: SalesLine[], currency: string): void {
  const codeOf = textUnder(list, 'currencyCode');
  const foreign = sales.filter(
    (line) => CURRENCY_CODE.test(codeOf(line)) && codeOf(line) !== currency,
  );
  const [first] = foreign;
  if (!first) return;

  const answer = list.questions.about('currencyCode')('currency', {
    message: `Row ${first.record.row} is in ${codeOf(first)}, but your company counts in ${currency}. Nothing is converted.`,
    options: otherCurrencyOptions(currency),
  });
  if (answer !== 'reject') return;
  for (const line of foreign) {
    line.errors.currencyCode = { cell: codeOf(line), message: `Give the amount in ${currency}.` };
  }
}
