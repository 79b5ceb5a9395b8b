import type { CalendarDate } from '@tracking/domain/time';
import { sql, type RawBuilder } from 'kysely';
import type { Books, HeldAsset } from './books.ts';

export type Figures = Pick<
  HeldAsset,
  'category' | 'usefulLifeYears' | 'purchaseDate' | 'disposedOn' | 'costCents' | 'salvageCents'
>;

/**
 * What depreciation needs of each asset, with its dates cut to the month. Assets that differ only
 * in their amounts travel as one row, which takes half the time of a row for each.
 */
export async function fetchFigures({ held }: Books): Promise<Iterable<Figures>> {
  const groups = await held
    .select(['category', 'usefulLifeYears'])
    .select([monthOf('purchaseDate').as('boughtIn'), monthOf('disposedOn').as('disposedIn')])
    .select(listOf<number | null>('costCents').as('costs'))
    .select(listOf<number>('salvageCents').as('salvages'))
    .groupBy(['boughtIn', 'usefulLifeYears', 'disposedIn', 'category'])
    .execute();

  return groups.values().flatMap((group) =>
    group.costs.map((costCents, index) => ({
      category: group.category,
      usefulLifeYears: group.usefulLifeYears,
      purchaseDate: group.boughtIn,
      disposedOn: group.disposedIn,
      costCents,
      salvageCents: group.salvages[index] ?? 0,
    })),
  );
}

/** As JSON, which Node reads much faster than PostgreSQL's own arrays. */
export function listOf<Value>(column: string): RawBuilder<Value[]> {
  return sql`to_json(array_agg(${sql.ref(column)}))`;
}

function monthOf(dateColumn: string): RawBuilder<CalendarDate | null> {
  return sql`date_trunc('month', ${sql.ref(dateColumn)}::timestamp)::date`;
}
