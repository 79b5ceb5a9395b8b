import { sql, type RawBuilder } from 'kysely';

// For filtering, sorting and summing. A property test compares both with the domain's functions.

export const returnPercentSql = sql<number | null>`
  revenue_cents * 100 / nullif(loaned_value_cents, 0)::float8
`;

export function shortfallCentsSql(targetPercent: number): RawBuilder<number | null> {
  // Multiplying numerics is exact. Dividing by 100 would round.
  const neededCents = sql`ceil(loaned_value_cents * (${targetPercent}::numeric * 0.01))`;
  return sql`case
    when revenue_cents is not null and loaned_value_cents > 0
    then greatest(0, ${neededCents} - revenue_cents)
  end`;
}
