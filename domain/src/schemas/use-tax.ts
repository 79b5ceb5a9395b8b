import { z } from 'zod';
import { calendarDate, id, queryFlag, text } from './fields.ts';
import {
  jurisdictionFilterSchema,
  jurisdictionSchema,
  subtotalNameSchema,
} from './jurisdiction.ts';
import { pageQuery } from './page.ts';
import { yearQuerySchema } from './tax.ts';

export const locationWithRateSchema = z.object({
  id: z.guid(),
  name: z.string(),
  accountId: z.guid().nullable(),
  accountName: z.string().nullable(),
  address: z.string().nullable(),
  ...jurisdictionSchema.shape,
  useTaxRate: z.number().nullable(),
});
export type LocationWithRate = z.output<typeof locationWithRateSchema>;

export const useTaxTotalsSchema = z.object({
  /** The assets whose use tax is due. */
  assetCount: z.int(),
  /** Those of them that lack a cost or a rate, and so are not in the tax. */
  lackingCount: z.int(),
  taxableCostCents: z.int(),
  useTaxCents: z.int(),
  /** `useTaxCents`, split by when the assets were bought. */
  thisYearCents: z.int(),
  earlierCents: z.int(),
  undatedCents: z.int(),
  /** Less than `assetCount` and `useTaxCents` only in a filed year that has been paid since. */
  stillUnpaidCount: z.int(),
  stillUnpaidCents: z.int(),
});
export type UseTaxTotals = z.output<typeof useTaxTotalsSchema>;

/** A sum is null when no asset there has the figure. */
const taxSumsSchema = useTaxTotalsSchema.extend({
  taxableCostCents: z.int().nullable(),
  useTaxCents: z.int().nullable(),
  thisYearCents: z.int().nullable(),
  earlierCents: z.int().nullable(),
  undatedCents: z.int().nullable(),
});
export type TaxSums = z.output<typeof taxSumsSchema>;

/** `useTaxRate` is the one that all its assets share, or else that of the year's end. */
export const taxLocationSchema = locationWithRateSchema.extend({
  ...taxSumsSchema.shape,
  /** The same sums for each rate that its assets were bought under, the lowest first. */
  byRate: z.array(taxSumsSchema.extend({ useTaxRate: z.number().nullable() })),
});
export type TaxLocation = z.output<typeof taxLocationSchema>;

/** Each state is followed by its counties, and each county by its cities. */
export const taxSubtotalsSchema = z.object({
  items: z.array(subtotalNameSchema.extend(taxSumsSchema.shape)),
});
export type TaxSubtotals = z.output<typeof taxSubtotalsSchema>;

export const taxLocationQuerySchema = pageQuery.extend({
  ...yearQuerySchema.shape,
  ...jurisdictionFilterSchema.shape,
  q: text(200).optional(),
  locationId: id.optional(),
  lacksRate: queryFlag.optional(),
});
export type TaxLocationQuery = z.output<typeof taxLocationQuerySchema>;

/** An asset's use tax is paid once, so a payment has its asset's id. */
export const paymentSchema = z.object({
  id: z.guid(),
  code: z.string(),
  name: z.string(),
  locationId: z.guid(),
  locationName: z.string(),
  accountId: z.guid().nullable(),
  accountName: z.string().nullable(),
  costCents: z.int().nullable(),
  /** These three are null for tax that was paid to the vendor. */
  paidOn: z.iso.date().nullable(),
  useTaxRate: z.number().nullable(),
  amountCents: z.int().nullable(),
});
export type Payment = z.output<typeof paymentSchema>;

export const paymentFilterSchema = z.object({
  q: text(200).optional(),
  paidOn: calendarDate.optional(),
});
export type PaymentFilter = z.output<typeof paymentFilterSchema>;

export const paymentQuerySchema = pageQuery.extend({
  ...yearQuerySchema.shape,
  ...paymentFilterSchema.shape,
});
export type PaymentQuery = z.output<typeof paymentQuerySchema>;
