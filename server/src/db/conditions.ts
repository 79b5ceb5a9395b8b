import { searchText } from '@tracking/domain/search';
import { sql, type RawBuilder } from 'kysely';

/** For `= any(...)`. Unlike `in`, it takes an empty list, and one of any length. */
export function anyOf<Value>(values: Value[]): RawBuilder<Value> {
  return sql`any(${values})`;
}

/** A `like` pattern for a `searchText` column, in which the user's % and _ are plain text. */
export function containing(query: string): string {
  return `%${searchText(query).replace(/[\\%_]/g, '\\$&')}%`;
}
