import { yearOf, type CalendarDate } from './time.ts';

const MILLION = 1_000_000n;

/** Rounded half up. A rate has four decimals of a percent, so it is a whole number of millionths. */
export function useTaxOn(costCents: number, ratePercent: number): number {
  const millionths = BigInt(Math.round(ratePercent * 10_000));
  return Number((BigInt(costCents) * millionths + MILLION / 2n) / MILLION);
}

export type PurchaseAge = 'thisYear' | 'earlier' | 'undated';

/** How a year's report splits the use tax that is due. */
export const PURCHASE_AGE_WORDS: Record<PurchaseAge, string> = {
  thisYear: 'Bought this year',
  earlier: 'Earlier, still unpaid',
  undated: 'Purchase date unknown',
};

export function purchaseAgeIn(year: number, purchaseDate: CalendarDate | null): PurchaseAge {
  if (purchaseDate === null) return 'undated';
  return yearOf(purchaseDate) === year ? 'thisYear' : 'earlier';
}
