import type { Month } from '@tracking/domain/month';
import type { Tie } from '@tracking/domain/schemas/import-revenue';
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

function emptyTie(): Tie {
  return { importedCents: 0, ignoredCents: 0, rejectedCents: 0, fileCents: null };
}

function sumOfRowTotals(lines: SalesLine[]): number | null {
  const totals = lines.flatMap(({ role, rowTotalCents }) =>
    role === 'sale' ? (rowTotalCents ?? []) : [],
  );
  return totals.length === 0 ? null : totals.reduce((sum, cents) => sum + cents);
}
