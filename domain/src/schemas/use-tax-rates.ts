import { z } from 'zod';
import { calendarDate, id, queryFlag, text, version } from './fields.ts';
import { jurisdictionFilterSchema, jurisdictionSchema } from './jurisdiction.ts';
import { datedRateSchema, namedLocationSchema, newLocationSchema } from './location.ts';
import { pageQuery } from './page.ts';

/** Few enough for one write to stay well under half a second. */
export const MOST_RATES_AT_ONCE = 250;

/** A rate that changed every quarter would last this many for decades. */
export const MOST_RATES_OF_A_LOCATION = 200;

export const locationRateSchema = namedLocationSchema
  .pick({ id: true, name: true, accountId: true, accountName: true, active: true })
  .extend(namedLocationSchema.pick({ address: true, postalCode: true }).shape)
  .extend(jurisdictionSchema.shape)
  .extend({
    /** The one in force today. */
    useTaxRate: z.number().nullable(),
    rates: z.array(datedRateSchema),
  });
export type LocationRate = z.output<typeof locationRateSchema>;

export const rateFilterSchema = jurisdictionFilterSchema.extend({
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

export const rateEditSchema = z
  .object({
    locationIds: z
      .array(id, `Choose from 1 to ${MOST_RATES_AT_ONCE} locations.`)
      .min(1)
      .max(MOST_RATES_AT_ONCE),
    /** Null clears all their rates, which is not the same as 0. */
    useTaxRate: newLocationSchema.shape.useTaxRate.unwrap(),
    /** The day on which the rate starts. Without it, the rate in force is corrected. */
    from: calendarDate.optional(),
  })
  .refine(({ from, useTaxRate }) => from === undefined || useTaxRate !== null, {
    path: ['useTaxRate'],
    error: 'Give the rate that starts on this date.',
  });
export type RateEdit = z.output<typeof rateEditSchema>;

export const ratesChangedSchema = z.object({ changed: z.int() });
export type RatesChanged = z.output<typeof ratesChangedSchema>;

/** All of a location's rates, the earliest first, with the location's version. */
export const rateHistorySchema = z.object({ version: z.int(), rates: z.array(datedRateSchema) });
export type RateHistory = z.output<typeof rateHistorySchema>;

export const rateHistoryEditSchema = z.object({
  version,
  rates: z
    .array(datedRateSchema, `Give a list of at most ${MOST_RATES_OF_A_LOCATION} rates.`)
    .max(MOST_RATES_OF_A_LOCATION)
    .refine(
      (rates) => new Set(rates.map(({ from }) => from)).size === rates.length,
      'Give each rate its own date. Only the first may have none.',
    ),
});
