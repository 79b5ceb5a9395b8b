import { textOf } from '@tracking/domain/import/cell';
import type { ColumnField } from '@tracking/domain/import/column-fields';
import { periodOfTitles, type ReportPeriod } from '@tracking/domain/import/report-period';
import { isTotalHeader } from '@tracking/domain/import/revenue-headers';
import type { Table } from '../reading/table.ts';

/** What the title lines, or the header of the amounts, say that the file covers. */
export function statedPeriodOf(
  { titles, headers }: Table,
  fields: (ColumnField | null)[],
): ReportPeriod | null {
  // An unquoted comma splits "December 1-15, 2026" over two cells.
  const lines = titles.map(({ cells }) => cells.map(textOf).join(' ').trim());
  const cells = titles.flatMap((title) => title.cells.filter((cell) => typeof cell === 'string'));
  const amountHeader = headers[fields.indexOf('amountCents')] ?? '';
  // A total beside columns of quarters or years is not one month's.
  const isOneTotal = isTotalHeader(amountHeader) && !fields.includes('monthCents');
  const texts = [amountHeader, ...lines, ...cells, ...(isOneTotal ? headers : [])];
  return periodOfTitles(texts.filter((text) => text !== ''));
}
