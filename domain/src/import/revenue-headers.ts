import { FIELD_LABELS, type RevenueField } from './fields.ts';
import { headerKey } from './header-text.ts';
import { monthOfHeader } from './month-header.ts';
import { findRange } from './period-text.ts';
import { usualNamesOf } from './usual-names.ts';

type Fields = (RevenueField | null)[];

/** If a file has two, the first here wins. So an amount before tax comes before one with it. */
const USUAL_NAMES: Partial<Record<RevenueField, string>> = {
  accountName: `${usualNamesOf('accountName').join(', ')}, customer/job, customer/project, customer:job, contact name, name, contact, account name, sold to, bill to, to, row labels`,
  customerNumber:
    'customer number, cust number, client number, customer id, cust id, client id, customer code, customer ref, account number, acct number, account ref, a/c ref, a/c',
  soldIn:
    'invoice date, transaction date, txn date, date, posting date, document date, issue date, sale date, sales date, month, year-month, sales month, period, posting period, accounting period',
  salesYear: 'year',
  amountCents:
    'line amount, net amount, amount (net), net sales, net, invoice net, subtotal, amount, sales, revenue, income, sales amount, total sales, total revenue, monthly sales, monthly revenue, turnover, sum of amount, invoice amount, total amount, invoice total, total, grand total, gross, gross amount, value',
  transactionType: 'transaction type, document type, type, tp, source',
  transactionStatus: 'status, invoice status',
  invoiceNumber: 'invoice number, invoice, document number, num, number',
  currencyCode: 'currency, currency code',
};

const FIGURE_FIELDS: RevenueField[] = ['monthCents', 'amountCents'];
const BESIDE_MONTH_COLUMNS: RevenueField[] = ['accountName', 'customerNumber', 'transactionType'];

const KEYS = Object.entries(USUAL_NAMES).map(([name, names]) => {
  const field = name as RevenueField;
  // "Account" is left to the end, since in a ledger's report it is the ledger's account.
  const label = field === 'accountName' ? [] : [FIELD_LABELS[field]];
  return { field, keys: [...names.split(', '), ...label].map(headerKey) };
});

/** The field of each column of a revenue file. Only `monthCents` may have several. */
export function matchRevenueHeaders(headers: string[], emptyColumns: number[]): Fields {
  const keys = headers.map(headerKey);
  const fields = monthColumnsOf(headers);
  const hasMonthColumns = fields.includes('monthCents');

  for (const { field, keys: wanted } of KEYS) {
    if (hasMonthColumns && !BESIDE_MONTH_COLUMNS.includes(field)) continue;
    const positions = wanted.map((key) => keys.indexOf(key)).filter((at) => fields[at] === null);
    const position = positions.find((at) => !emptyColumns.includes(at)) ?? positions[0];
    if (position !== undefined) fields[position] = field;
  }

  if (!fields.includes('amountCents')) {
    const total = headers.findLastIndex((header, at) => !fields[at] && isTotalHeader(header));
    if (total !== -1) fields[total] = 'amountCents';
  }
  if (!fields.includes('accountName')) {
    // Names stand left of their figures. Otherwise the title "December 2026," would be a header.
    const firstFigure = fields.findIndex((field) => field && FIGURE_FIELDS.includes(field));
    const unheaded = headers.slice(0, Math.max(firstFigure, 0)).indexOf('');
    const accountColumn = keys.indexOf('account');
    const position = unheaded === 0 || accountColumn === -1 ? unheaded : accountColumn;
    if (position !== -1) fields[position] = 'accountName';
  }
  return fields;
}

/** A second column for one month holds something else, such as a quantity. */
function monthColumnsOf(headers: string[]): Fields {
  const taken = new Set<string>();
  return headers.map((header) => {
    const month = monthOfHeader(header);
    if (month === null) return null;
    if (typeof month === 'number') return 'monthCents';
    const isFirst = !taken.has(month.from);
    taken.add(month.from);
    return isFirst ? 'monthCents' : null;
  });
}

/** "Total", or "Jan - Dec 26". */
export function isTotalHeader(header: string): boolean {
  return /^(?:grand )?totals?$/i.test(header) || (/\d$/.test(header) && findRange(header) !== null);
}
