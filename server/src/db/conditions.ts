import { searchWords } from '@tracking/domain/search';
import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';

/** For `= any(...)`. Unlike `in`, it takes an empty list, and one of any length. */
export function anyOf<Value>(values: Value[]): RawBuilder<Value> {
  return sql`any(${values})`;
}

/** A `like` pattern for each word of a query. None of them holds a % or _ of the user's. */
export function wordPatterns(query: string): string[] {
  return searchWords(query).map((word) => `%${word}%`);
}

export function allOf(conditions: Expression<SqlBool>[]): RawBuilder<SqlBool> {
  return sql`(${sql.join([sql`true`, ...conditions], sql` and `)})`;
}

/** Each word of the query is in this search text. */
export function hasWords(text: Expression<string>, query: string): RawBuilder<SqlBool> {
  return allOf(wordPatterns(query).map((pattern) => sql`(${text}) like ${pattern}`));
}
