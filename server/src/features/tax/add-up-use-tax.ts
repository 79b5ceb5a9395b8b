import type { UseTaxTotals } from '@tracking/domain/schemas/use-tax';
import type { CalendarDate } from '@tracking/domain/time';
import { purchaseAgeIn, useTaxOn } from '@tracking/domain/use-tax';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { DB } from '../../db/tables.ts';
import {
  assetRate,
  heldWithLocations,
  type Books,
  type HeldAsset,
  type LocationWithAccount,
} from './books.ts';
import { IS_IN_GROUP } from './filter-held.ts';

/** Unpaid assets that differ only in their cost. */
export interface UnpaidGroup {
  rate: number | null;
  /** The first day of the year of purchase. */
  boughtIn: CalendarDate | null;
  useTaxPaidByNow: boolean;
  costs: (number | null)[];
}

export function selectUnpaid(
  books: Books,
): SelectQueryBuilder<
  DB & { held: HeldAsset; location: LocationWithAccount },
  'held' | 'location',
  UnpaidGroup
> {
  const boughtIn = sql<CalendarDate | null>`date_trunc('year', purchase_date::timestamp)::date`;
  return heldWithLocations(books)
    .select([assetRate.as('rate'), 'useTaxPaidByNow', boughtIn.as('boughtIn')])
    .select(sql<(number | null)[]>`json_agg(cost_cents)`.as('costs'))
    .where(IS_IN_GROUP.unpaid)
    .groupBy(['boughtIn', 'useTaxPaidByNow', 'rate']);
}

export async function addUpUseTax(books: Books): Promise<UseTaxTotals> {
  return totalsOf(await selectUnpaid(books).execute(), books.year);
}

/** Each asset's tax is rounded by itself, so that a total is the sum of the rows behind it. */
export function totalsOf(groups: UnpaidGroup[], year: number): UseTaxTotals {
  const totals: UseTaxTotals = {
    assetCount: 0,
    lackingCount: 0,
    taxableCostCents: 0,
    useTaxCents: 0,
    thisYearCents: 0,
    earlierCents: 0,
    undatedCents: 0,
    stillUnpaidCount: 0,
    stillUnpaidCents: 0,
  };

  for (const { rate, boughtIn, useTaxPaidByNow, costs } of groups) {
    const knownCosts = costs.filter((cost) => cost !== null);
    const taxes = rate === null ? [] : knownCosts.map((cost) => useTaxOn(cost, rate));
    const taxCents = sum(taxes);

    totals.assetCount += costs.length;
    totals.lackingCount += costs.length - taxes.length;
    totals.taxableCostCents += sum(knownCosts);
    totals.useTaxCents += taxCents;
    totals[`${purchaseAgeIn(year, boughtIn)}Cents`] += taxCents;
    if (!useTaxPaidByNow) {
      totals.stillUnpaidCount += costs.length;
      totals.stillUnpaidCents += taxCents;
    }
  }
  return totals;
}

function sum(amounts: number[]): number {
  return amounts.reduce((total, amount) => total + amount, 0);
}
