import type { Ask } from '@tracking/domain/import/column';
import { formatMoney } from '@tracking/domain/money';
import type { Month } from '@tracking/domain/month';
import type { Tie } from '@tracking/domain/schemas/import-revenue';
import { ROUNDING_PER_ROW } from '../reading/total-label.ts';
import { sumOf, type Amount, type SalesLine } from './sales-line.ts';

export type Share = 'importedCents' | 'ignoredCents' | 'rejectedCents';

/** Adds up what becomes of the file's amounts, to hold beside the totals that the file gives. */
export class TieOut {
  readonly total: Tie = emptyTie();
  private readonly byMonth = new Map<Month | null, Tie>();

  constructor(lines: SalesLine[]) {
    const totals = lines.filter(({ role, amounts }) => role === 'total' && amounts.length > 0);
    // Any earlier one is a subtotal by another name.
    const grandTotal = totals.findLast(({ soldIn }) => soldIn === undefined);
    const monthTotals = totals.filter(({ soldIn }) => soldIn !== undefined);

    for (const { amounts } of grandTotal ? [...monthTotals, grandTotal] : monthTotals) {
      for (const [month, parts] of Map.groupBy(amounts, (amount) => amount.month)) {
        this.of(month).fileCents = sumOf(parts);
      }
    }
    this.total.fileCents = grandTotal
      ? (grandTotal.rowTotalCents ?? sumOf(grandTotal.amounts))
      : sumOfRowTotals(lines);
  }

  add(share: Share, { month, cents }: Amount): void {
    this.total[share] += cents;
    this.of(month)[share] += cents;
  }

  of(month: Month | null): Tie {
    const tie = this.byMonth.get(month) ?? emptyTie();
    this.byMonth.set(month, tie);
    return tie;
  }
}

/**
 * Rows that do not add up to the file's own total have probably been misread, so the user is asked.
 * An amount that cannot be read already explains a difference.
 */
export function mayTrustRows(lines: SalesLine[], currency: string, ask: Ask): boolean {
  const { fileCents } = new TieOut(lines).total;
  const sales = lines.filter(({ role }) => role === 'sale');
  const hasUnreadAmount = sales.some(({ errors }) => errors.amountCents ?? errors.row);
  if (fileCents === null || hasUnreadAmount) return true;

  const amounts = sales.flatMap((line) => line.amounts);
  const rowCents = sumOf(amounts);
  const unitCents =
    amounts.every(({ cents }) => cents % 100 === 0) && fileCents % 100 === 0 ? 100 : 1;
  if (Math.abs(rowCents - fileCents) <= amounts.length * ROUNDING_PER_ROW * unitCents) return true;

  const [rows, file] = [rowCents, fileCents].map((cents) => formatMoney(cents, currency));
  const answer = ask('total', {
    title: 'The file’s total',
    message: `The rows add up to ${rows}, but the file’s own total is ${file}. Look for a subtotal that was taken for a customer, or a credit that was taken for a sale.`,
    options: [
      { value: 'leaveOut', label: 'Import nothing' },
      { value: 'rows', label: 'The rows are right: import them' },
    ],
  });
  return answer === 'rows';
}

function emptyTie(): Tie {
  return { importedCents: 0, ignoredCents: 0, rejectedCents: 0, fileCents: null };
}

function sumOfRowTotals(lines: SalesLine[]): number | null {
  const totals = lines.flatMap(({ role, rowTotalCents }) =>
    role === 'sale' ? (rowTotalCents ?? []) : [],
  );
  return totals.length === 0 ? null : totals.reduce((sum, cents) => sum + cents);
}
