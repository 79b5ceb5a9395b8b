import { z } from 'zod';
import { pageQuery } from './page.ts';
import { taxAssetSchema, taxYear, yearQuerySchema } from './tax.ts';

export const newFilingSchema = z.object({ year: taxYear });

export const filingSchema = z.object({
  year: z.int(),
  filedAt: z.iso.datetime(),
  memberName: z.string().nullable(),
  /** At the year's close. */
  bookValueCents: z.int(),
});
export type Filing = z.output<typeof filingSchema>;

/** Now less filed. */
const effectSchema = z.object({
  depreciationCents: z.int(),
  bookValueCents: z.int(),
  gainCents: z.int(),
  useTaxCents: z.int(),
});
export type Effect = z.output<typeof effectSchema>;

/** Here `useTaxCents` is what the year owed, whether or not it has been paid. */
const differenceSchema = taxAssetSchema.pick({ id: true, code: true, name: true }).extend({
  /** Null for an asset that has been added to the year since. */
  filed: taxAssetSchema.nullable(),
  /** Null for an asset that no longer belongs to the year. */
  now: taxAssetSchema.nullable(),
  effect: effectSchema,
});
export type Difference = z.output<typeof differenceSchema>;

export const differenceQuerySchema = pageQuery.extend(yearQuerySchema.shape);
export type DifferenceQuery = z.output<typeof differenceQuerySchema>;

/** The total and the effect are those of all pages. */
export const differencePageSchema = z.object({
  items: z.array(differenceSchema),
  nextCursor: z.string().nullable(),
  total: z.int(),
  effect: effectSchema,
});
export type DifferencePage = z.output<typeof differencePageSchema>;
