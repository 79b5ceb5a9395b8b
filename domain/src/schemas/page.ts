import { z } from 'zod';
import { wholeNumber } from './fields.ts';

export function pageSize(max: number): z.ZodType<number, number> {
  return z.coerce.number<number>('Give a number.').pipe(wholeNumber(1, max));
}

export const pageQuery = z.object({
  limit: pageSize(200).default(50),
  cursor: z.string().optional(),
});
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item>(item: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
