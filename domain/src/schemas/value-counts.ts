import { z } from 'zod';
import { listFilterSchema } from './asset.ts';

export const MAX_COUNTED_VALUES = 1000;

export const valueCountQuerySchema = listFilterSchema.extend({
  by: z.enum(['category', 'model', 'route'], 'Choose category, model or route.'),
});
export type ValueCountQuery = z.output<typeof valueCountQuerySchema>;

const valueCountSchema = z.object({ value: z.string().nullable(), count: z.int() });
export type ValueCount = z.output<typeof valueCountSchema>;

export const valueCountsSchema = z.object({
  /** By name. The assets with no value come last, under null. */
  items: z.array(valueCountSchema),
  /** The rarest values were left out. */
  hasMore: z.boolean(),
});
export type ValueCounts = z.output<typeof valueCountsSchema>;
