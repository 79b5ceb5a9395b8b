import type { TaxBalance } from './schemas/tax-balance.ts';

export interface BalanceLine {
  label: string;
  /** What is taken away is below 0. */
  cents: number;
  /** A sum of the lines above it. */
  isTotal?: boolean;
}

/** The steps from what a year owed to what is unpaid. A step that changes nothing is left out. */
export function balanceLines(balance: TaxBalance, year: number, isFiled: boolean): BalanceLine[] {
  const changes = withoutZeros([
    { label: 'Since marked paid with no amount', cents: -balance.withoutAmountCents },
    { label: 'Paid at another location, or corrected since', cents: balance.changedCents },
    { label: 'Earlier years’ assets, corrected after payment', cents: balance.earlierYearsCents },
  ]);
  const reported = {
    label: `Use tax on the assets of ${year}${isFiled ? ', as filed' : ''}`,
    cents: balance.reportedCents,
  };
  return [
    ...(changes.length > 0 ? [reported, ...changes] : []),
    { label: 'Owed', cents: balance.owedCents, isTotal: true },
    // Subtracting from 0 never gives -0, which would be shown with its sign.
    { label: `Paid from the report for ${year}`, cents: 0 - balance.paidHereCents },
    ...withoutZeros([
      { label: 'Paid from another year’s report', cents: -balance.paidElsewhereCents },
      { label: 'Shortfalls paid, less refunds', cents: -balance.settledCents },
    ]),
    { label: 'Unpaid', cents: balance.unpaidCents, isTotal: true },
  ];
}

function withoutZeros(lines: BalanceLine[]): BalanceLine[] {
  return lines.filter(({ cents }) => cents !== 0);
}
