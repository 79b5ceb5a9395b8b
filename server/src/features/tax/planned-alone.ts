import { sql, type Expression, type RawBuilder } from 'kysely';

/** `offset 0` keeps PostgreSQL from merging a subquery into the query around it. */
export function plannedAlone<Row>(query: Expression<Row>): RawBuilder<Row> {
  return sql`(${query} offset 0)`;
}
