import { z } from 'zod';
import { id, queryFlag, text } from './fields.ts';
import { namedLocationSchema, newLocationSchema } from './location.ts';
import { pageQuery } from './page.ts';

/** Few enough for one write to stay well under half a second. */
export const MOST_RATES_AT_ONCE = 250;

export const locationRateSchema = namedLocationSchema
  .pick({ id: true, name: true, accountId: true, accountName: true, active: true })
  .extend(
    namedLocationSchema.pick({ address: true, city: true, state: true, postalCode: true }).shape,
  )
  .extend({ useTaxRate: z.number().nullable() });
export type LocationRate = z.output<typeof locationRateSchema>;

export const rateFilterSchema = z.object({
  q: text(200).optional(),
  /** Only the locations that have no rate. */
  unset: queryFlag.optional(),
});
export type RateFilter = z.output<typeof rateFilterSchema>;

export const rateQuerySchema = pageQuery.extend(rateFilterSchema.shape);
export type RateQuery = z.output<typeof rateQuerySchema>;

export const rateCountsSchema = z.object({ all: z.int(), unset: z.int() });
export type RateCounts = z.output<typeof rateCountsSchema>;

export const locationIdsSchema = z.object({ locationIds: z.array(z.guid()) });
export type LocationIds = z.output<typeof locationIdsSchema>;

export const rateEditSchema = z.object({
  locationIds: z
    .array(id, `Choose from 1 to ${MOST_RATES_AT_ONCE} locations.`)
    .min(1)
    .max(MOST_RATES_AT_ONCE),
  /** Null clears the rate, which is not the same as 0. */
  useTaxRate: newLocationSchema.shape.useTaxRate.unwrap(),
});
export type RateEdit = z.output<typeof rateEditSchema>;

export const ratesChangedSchema = z.object({ changed: z.int() });
export type RatesChanged = z.output<typeof ratesChangedSchema>;
