import { monthOfHeader } from '@tracking/domain/import/month-header';
import { onlyMonthOf } from '@tracking/domain/import/report-period';
import { matchRevenueHeaders } from '@tracking/domain/import/revenue-headers';
import type { Table } from '../reading/table.ts';
import { statedPeriodOf } from './stated-period.ts';

/** Whether a list of accounts holds sales by month, or one month's, which are no annual revenue. */
export function looksLikeRevenue(table: Table): boolean {
  const { headers } = table;
  if (headers.some((header) => monthOfHeader(header) !== null)) return true;

  const fields = matchRevenueHeaders(headers, []);
  if (!fields.includes('amountCents')) return false;
  return fields.includes('soldIn') || onlyMonthOf(statedPeriodOf(table, fields)) !== null;
}
