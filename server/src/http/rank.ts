import { sql, type Expression, type RawBuilder } from 'kysely';
import { z } from 'zod';
import { decodeCursor, sortKey } from './cursor.ts';

/** A row's rank, and the unique text that settles a tie. */
export const rankCursor = z.tuple([z.number(), sortKey]);

/**
 * A number that rises along the list, whichever way `sort` goes, so that one kind of cursor serves
 * every figure. Rows whose figure is unknown come last.
 */
export function rankBy(figure: Expression<number | null>, sort: string): RawBuilder<number> {
  const sign = sort.startsWith('-') ? -1 : 1;
  return sql`coalesce((${figure})::float8 * ${sign}, ${Number.MAX_VALUE})`;
}

/** For a list of assets in the order of this rank, and then of their codes. */
export function assetComesAfter(cursor: string, rank: Expression<number>): RawBuilder<boolean> {
  const [lastRank, lastCodeOrder] = decodeCursor(cursor, rankCursor);
  return sql`(${rank}, code_order) > (${lastRank}, ${lastCodeOrder})`;
}
