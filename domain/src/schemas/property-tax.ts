import { z } from 'zod';
import { calendarDate, id, text } from './fields.ts';
import {
  jurisdictionFilterSchema,
  jurisdictionSchema,
  subtotalNameSchema,
} from './jurisdiction.ts';
import { pageQuery } from './page.ts';
import { taxAssetSchema } from './tax.ts';
import { locationWithRateSchema } from './use-tax.ts';

const holdingSchema = z.object({
  assetCount: z.int(),
  /** Null when no asset has a cost. */
  costCents: z.int().nullable(),
  lackingCostCount: z.int(),
  /** The assets that were entered only after the date, and are taken to have stood here already. */
  assumedCount: z.int(),
});
export type Holding = z.output<typeof holdingSchema>;

export const propertyTotalsSchema = holdingSchema.extend({
  /** By year of purchase: the newest first, and an unknown one last. */
  years: z.array(holdingSchema.extend({ year: z.int().nullable() })),
});
export type PropertyTotals = z.output<typeof propertyTotalsSchema>;

export const propertyLocationSchema = locationWithRateSchema.extend(propertyTotalsSchema.shape);
export type PropertyLocation = z.output<typeof propertyLocationSchema>;

/** Each state is followed by its counties, and each county by its cities. */
export const propertySubtotalsSchema = z.object({
  items: z.array(subtotalNameSchema.extend(propertyTotalsSchema.shape)),
});
export type PropertySubtotals = z.output<typeof propertySubtotalsSchema>;

export const propertyAssetSchema = taxAssetSchema
  .pick({ id: true, code: true, name: true, category: true, purchaseDate: true, costCents: true })
  .extend({
    serial: z.string().nullable(),
    locationId: z.guid(),
    locationName: z.string(),
    accountName: z.string().nullable(),
    address: z.string().nullable(),
    ...jurisdictionSchema.shape,
    isAssumed: z.boolean(),
  });
export type PropertyAsset = z.output<typeof propertyAssetSchema>;

export const propertyDateSchema = z.object({ date: calendarDate });

export const propertyQuerySchema = pageQuery.extend({
  ...propertyDateSchema.shape,
  ...jurisdictionFilterSchema.shape,
  /** Searches the locations. */
  q: text(200).optional(),
  locationId: id.optional(),
});
export type PropertyQuery = z.output<typeof propertyQuerySchema>;
