import type { CalendarDate } from '@tracking/domain/time';
import { sql } from 'kysely';
import type { HeldAsset, HeldQuery } from './books.ts';

const SHARED = ['category', 'usefulLifeYears', 'disposedOn'] as const;

/** What an asset's depreciation is worked out from, and its category. */
export type Figures = Pick<
  HeldAsset,
  (typeof SHARED)[number] | 'costCents' | 'salvageCents' | 'purchaseDate'
>;

/**
 * In no particular order. They are fetched as a few rows of lists, which Node reads several times
 * as fast as a row for each asset.
 */
export async function readFigures(held: HeldQuery): Promise<Iterable<Figures>> {
  const groups = await held
    .select(SHARED)
    .select([
      sql<(number | null)[]>`json_agg(cost_cents)`.as('costs'),
      sql<number[]>`json_agg(salvage_cents)`.as('salvages'),
      sql<(CalendarDate | null)[]>`json_agg(purchase_date)`.as('purchaseDates'),
    ])
    .groupBy(SHARED)
    .execute();

  return groups.values().flatMap(({ category, usefulLifeYears, disposedOn, ...lists }) =>
    lists.costs.map((costCents, index) => ({
      category,
      usefulLifeYears,
      disposedOn,
      costCents,
      salvageCents: lists.salvages[index] ?? 0,
      purchaseDate: lists.purchaseDates[index] ?? null,
    })),
  );
}
