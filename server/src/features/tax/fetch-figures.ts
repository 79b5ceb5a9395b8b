import type { CalendarDate } from '@tracking/domain/time';
import { sql, type RawBuilder } from 'kysely';
import type { Books, HeldAsset } from './books.ts';

export type Figures = Pick<
  HeldAsset,
  'category' | 'usefulLifeYears' | 'purchaseDate' | 'disposedOn' | 'costCents' | 'salvageCents'
>;

/** What depreciation needs of each asset. They travel as lists, in half the time of a row each. */
export async function fetchFigures({ held }: Books): Promise<Iterable<Figures>> {
  const groups = await held
    .select(['usefulLifeYears', 'disposedOn', 'category'])
    .select(listOf<CalendarDate | null>('purchaseDate').as('purchaseDates'))
    .select(listOf<number | null>('costCents').as('costs'))
    .select(listOf<number>('salvageCents').as('salvages'))
    .groupBy(['usefulLifeYears', 'disposedOn', 'category'])
    .execute();

  return groups.values().flatMap((group) =>
    group.salvages.map((salvageCents, index) => ({
      category: group.category,
      usefulLifeYears: group.usefulLifeYears,
      disposedOn: group.disposedOn,
      purchaseDate: group.purchaseDates[index] ?? null,
      costCents: group.costs[index] ?? null,
      salvageCents,
    })),
  );
}

/** As JSON, which Node reads much faster than PostgreSQL's own arrays. */
export function listOf<Value>(column: string): RawBuilder<Value[]> {
  return sql`to_json(array_agg(${sql.ref(column)}))`;
}
