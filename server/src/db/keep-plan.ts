import { hash } from 'node:crypto';
import {
  sql,
  type PostgresCursor,
  type PostgresPool,
  type PostgresPoolClient,
  type PostgresQueryResult,
  type RawBuilder,
} from 'kysely';
import type pg from 'pg';

const MARK = '/* keep plan */';

/**
 * For `modifyEnd`. The query becomes a prepared statement, planned once for each connection. That
 * suits a look-up by key that runs all the time, and not a search, whose best plan varies.
 */
export const keepPlan = sql.raw(MARK);

/**
 * `anyOf`, for a kept plan. PostgreSQL plans anew for each list whose length it can see, and reads
 * whole tables for a long one. The subquery hides the length, so each key is simply looked up.
 */
export function anyKeyOf(keys: string[], type: 'uuid' | 'text'): RawBuilder<string> {
  return sql`any(array(select unnest(${keys}::${sql.raw(type)}[])))`;
}

/** Kysely never names a statement, which is how pg is asked to prepare one. */
export function withKeptPlans(pool: pg.Pool): PostgresPool {
  return {
    options: pool.options,
    connect: async () => nameMarkedStatements(await pool.connect()),
    end: () => pool.end(),
  };
}

function nameMarkedStatements(client: pg.PoolClient): PostgresPoolClient {
  function query<Row>(text: string, values: readonly unknown[]): Promise<PostgresQueryResult<Row>>;
  function query<Row>(cursor: PostgresCursor<Row>): PostgresCursor<Row>;
  function query(text: unknown, values: readonly unknown[] = []): unknown {
    if (typeof text !== 'string') throw new Error('This pool does not stream through cursors.');
    const name = text.includes(MARK) ? hash('sha1', text) : undefined;
    return client.query({ name, text, values: [...values] });
  }
  return { query, release: (destroy) => client.release(destroy) };
}
