import { textOf } from '@tracking/domain/import/cell';
import { wholeMonth, type Period } from '@tracking/domain/import/period-text';
import {
  dateOfFooter,
  onlyMonthOf,
  type ReportPeriod,
} from '@tracking/domain/import/report-period';
import { addMonths, formatMonth, monthOf, type Month } from '@tracking/domain/month';
import type { CalendarDate } from '@tracking/domain/time';
import type { OpenList, ReadOptions } from '../reading/open-list.ts';
import { fillAndCheckSize } from '../reading/prepare-records.ts';
import { markReportLines, onlyTextOf } from '../reading/report-lines.ts';
import { classifyTransactions } from './classify-transactions.ts';
import { periodsOfColumns, repeatsMonthWithoutYear } from './column-months.ts';
import { findTotals } from './find-totals.ts';
import { nameCustomers } from './name-customers.ts';
import { readLines, type AmountColumn } from './read-lines.ts';
import type { SalesLine } from './sales-line.ts';
import { statedPeriodOf } from './stated-period.ts';

const MONTHS_OFFERED = 36;
const QUANTITY = /^(?:qty|quantity|units|count)$/i;

export interface Sales {
  lines: SalesLine[];
  /** Why no row can be imported. */
  problem: string | null;
  /** What each column of amounts covers. Empty when the rows have their own dates. */
  columnPeriods: Period[];
  stated: ReportPeriod | null;
  /** The day on which the report was run, by its footer. */
  printedOn: CalendarDate | null;
}

/** Reads any layout of a revenue file as lines that each give a customer some months' amounts. */
export function readSales(list: OpenList, options: ReadOptions): Sales {
  const { table, fields, questions } = list;
  const { today, currency } = options;
  const askAboutRows = questions.about('accountName');
  fillAndCheckSize(table);
  markReportLines(table, askAboutRows);

  const stated = statedPeriodOf(table, fields);
  const hasMonthColumns = fields.includes('monthCents');
  const hasDates = !hasMonthColumns && fields.includes('soldIn');
  const amountField = hasMonthColumns ? 'monthCents' : 'amountCents';
  const indexes = [...fields.keys()].filter((index) => fields[index] === amountField);
  const headers = indexes.map((index) => table.headers[index] ?? '');
  let problem = whyUnusable(list, hasMonthColumns || hasDates, stated);
  if (hasMonthColumns) problem ??= whyNotMonthlyAmounts(list, indexes, headers);

  let columnPeriods: Period[] = [];
  if (hasMonthColumns && problem === null) {
    columnPeriods = periodsOfColumns(headers, { stated, today, ask: questions.about('soldIn') });
  } else if (!hasDates && problem === null) {
    const month = askForMonth(list, stated, today);
    columnPeriods = month === null ? [] : [wholeMonth(month)];
  }
  const columns = indexes.map((index, position): AmountColumn => {
    const period = columnPeriods[position];
    return { index, month: period ? monthOf(period.from) : null };
  });

  const lines = readLines(list, options, columns);
  nameCustomers(lines, findTotals(lines, hasDates), hasDates, askAboutRows);
  classifyTransactions(list, lines, currency);
  return { lines, problem, columnPeriods, stated, printedOn: printedOnOf(lines, today) };
}

function whyUnusable(
  { fields }: OpenList,
  hasMonths: boolean,
  stated: ReportPeriod | null,
): string | null {
  if (!fields.includes('monthCents') && !fields.includes('amountCents')) {
    return 'No column holds the amounts. Choose it under "Columns".';
  }
  if (!fields.includes('accountName') && !fields.includes('customerNumber')) {
    return 'No column holds the customers. Choose it under "Columns".';
  }
  if (hasMonths || stated === null || onlyMonthOf(stated) !== null) return null;

  const span =
    stated === 'several'
      ? 'more than one month'
      : [stated.from, stated.to].map((day) => formatMonth(monthOf(day), 'en-US')).join(' to ');
  return `These totals cover ${span}, so they cannot be stored as one month. Run the report again with a column for each month.`;
}

function whyNotMonthlyAmounts(
  { table }: OpenList,
  indexes: number[],
  headers: string[],
): string | null {
  if (repeatsMonthWithoutYear(headers)) {
    return 'Several columns are for the same month. Run the report again with one column for each month.';
  }
  const secondHeaders = indexes.map((index) => textOf(table.records[0]?.cells[index] ?? ''));
  if (secondHeaders.some((header) => QUANTITY.test(header))) {
    return 'The columns under the months hold quantities. Run the report again with amounts alone.';
  }
  return null;
}

function askForMonth(
  { questions }: OpenList,
  stated: ReportPeriod | null,
  today: CalendarDate,
): Month | null {
  const ofTitle = onlyMonthOf(stated) ?? undefined;
  const recent = Array.from({ length: MONTHS_OFFERED + 1 }, (_, ago) =>
    addMonths(monthOf(today), -ago),
  );
  const months = [...new Set(ofTitle ? [...recent, ofTitle] : recent)].sort().reverse();
  return questions.about('soldIn')('month', {
    title: 'Month',
    message: 'The file has one total for each customer. Which month are they for?',
    options: months.map((month) => ({ value: month, label: formatMonth(month, 'en-US') })),
    assumed: ofTitle,
  });
}

function printedOnOf(lines: SalesLine[], today: CalendarDate): CalendarDate | null {
  const footer = lines.findLast(({ record }) => record.isNoRecord);
  return footer ? dateOfFooter(onlyTextOf(footer.record) ?? '', today) : null;
}
