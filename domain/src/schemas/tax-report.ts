import { z } from 'zod';
import { exportOptionsSchema } from './export.ts';
import { calendarDate } from './fields.ts';
import { filingSchema } from './tax-filing.ts';
import { yearQuerySchema } from './tax.ts';
import { useTaxTotalsSchema } from './use-tax.ts';

/** Each figure is the sum of the rows that have it. */
const bookTotalsSchema = z.object({
  assetCount: z.int(),
  costCents: z.int(),
  salvageCents: z.int(),
  openingCents: z.int(),
  additionsCents: z.int(),
  depreciationCents: z.int(),
  disposalsCents: z.int(),
  bookValueCents: z.int(),
  accumulatedCents: z.int(),
  /** The assets that lack a cost, date or life, and so are in none of the book figures. */
  lackingCount: z.int(),
  /** Their part of `costCents`. */
  lackingCostCents: z.int(),
});
export type BookTotals = z.output<typeof bookTotalsSchema>;

export const taxReportSchema = z.object({
  year: z.int(),
  depreciationCents: z.int(),
  useTaxCents: z.int(),

  totals: bookTotalsSchema,
  categories: z.array(bookTotalsSchema.extend({ category: z.string().nullable() })),
  disposals: z.object({
    assetCount: z.int(),
    costCents: z.int(),
    proceedsCents: z.int(),
    gainCents: z.int(),
    /** Those whose gain or loss is unknown. */
    lackingCount: z.int(),
  }),
  useTax: useTaxTotalsSchema,
  payments: z.object({ assetCount: z.int(), amountCents: z.int(), toVendorCount: z.int() }),
  /** The counts of assets are named after the `only` filter that lists them. */
  missing: z.object({
    lacking: z.int(),
    lacksCost: z.int(),
    lacksDate: z.int(),
    lacksLife: z.int(),
    lacksProceeds: z.int(),
    /** Of the locations where use tax is due. */
    locationsWithoutRate: z.int(),
  }),

  /** Null while the year is open. */
  filing: filingSchema.nullable(),
  /** Its book value differs from this year's opening by the corrections made since. */
  filingOfYearBefore: filingSchema.nullable(),
});
export type TaxReport = z.output<typeof taxReportSchema>;

export const taxReportQuerySchema = yearQuerySchema.extend({
  /** `csv` gives the rows of `/tax/assets`, and `xlsx` every part as one workbook. */
  format: exportOptionsSchema.shape.format.unwrap().optional(),
  /** Of the workbook's property listing. Unless given, the year's last day, or today if earlier. */
  date: calendarDate.optional(),
});

export const taxYearsSchema = z.object({
  /** The year of the earliest purchase or disposal, if any is known. */
  firstYear: z.int().nullable(),
  filings: z.array(filingSchema),
});
export type TaxYears = z.output<typeof taxYearsSchema>;

export const bookValueSchema = z.object({
  /** Today's, of all live assets that have a cost, a purchase date and a useful life. */
  bookValueCents: z.int(),
  assetCount: z.int(),
  lackingCount: z.int(),
});
export type BookValue = z.output<typeof bookValueSchema>;
