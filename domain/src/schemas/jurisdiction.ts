import { z } from 'zod';
import { text } from './fields.ts';

export const jurisdictionSchema = z.object({
  state: z.string().nullable(),
  county: z.string().nullable(),
  city: z.string().nullable(),
});
export type Jurisdiction = z.output<typeof jurisdictionSchema>;

/** The parts below its level are null, as is a part that its locations do not have. */
export const subtotalNameSchema = jurisdictionSchema.extend({
  level: z.enum(['state', 'county', 'city']),
});
export type SubtotalName = z.output<typeof subtotalNameSchema>;

/** Case and spaces do not count. An empty name finds the locations that have none. */
export const jurisdictionFilterSchema = z.object({
  state: text(100).optional(),
  county: text(100).optional(),
  city: text(100).optional(),
});
export type JurisdictionFilter = z.output<typeof jurisdictionFilterSchema>;

/** Each state, county and city that some location has, as they are spelled there. */
export const jurisdictionListSchema = z.object({ items: z.array(jurisdictionSchema) });
export type JurisdictionList = z.output<typeof jurisdictionListSchema>;
