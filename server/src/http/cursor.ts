import type { Page } from '@tracking/domain/schemas/page';
import { storableText } from '@tracking/domain/text';
import { z, type ZodType } from 'zod';
import { errors } from '../errors.ts';

/** The text that a list is ordered by, as a cursor holds it. Trimming it would skip or repeat rows. */
export const sortKey = z.string().refine((key) => key === storableText(key));

export function encodeCursor(position: unknown): string {
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

export function decodeCursor<Position>(cursor: string, schema: ZodType<Position>): Position {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw errors.invalid({ cursor: 'Use a cursor exactly as the last reply gave it.' });
  }
}

/** Fetch `limit + 1` rows: the extra one only shows that another page follows. */
export function toPage<Row>(
  rows: Row[],
  limit: number,
  positionOf: (row: Row) => unknown,
): Page<Row> {
  const items = rows.slice(0, limit);
  const last = items.at(-1);
  const hasMore = rows.length > limit && last !== undefined;
  return { items, nextCursor: hasMore ? encodeCursor(positionOf(last)) : null };
}
