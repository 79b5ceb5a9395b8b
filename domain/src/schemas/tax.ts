import { z } from 'zod';
import { assetSchema } from './asset.ts';
import { id, text } from './fields.ts';
import { pageQuery } from './page.ts';

const FIRST_TAX_YEAR = 1900;
const LAST_TAX_YEAR = 2100;

const GIVE_A_YEAR = `Give a year from ${FIRST_TAX_YEAR} to ${LAST_TAX_YEAR}, such as 2026.`;

export const taxYear = z.int(GIVE_A_YEAR).min(FIRST_TAX_YEAR).max(LAST_TAX_YEAR);

export const yearQuerySchema = z.object({
  year: z
    .string(GIVE_A_YEAR)
    .regex(/^\d{4}$/)
    .transform(Number)
    .pipe(taxYear),
});
export type YearQuery = z.output<typeof yearQuerySchema>;

/** An asset as a year's report shows it. A figure that cannot be worked out is null, never 0. */
export const taxAssetSchema = assetSchema
  .pick({ id: true, code: true, name: true, category: true })
  .extend({
    purchaseDate: z.iso.date().nullable(),
    costCents: z.int().nullable(),
    salvageCents: z.int(),
    usefulLifeYears: z.int().nullable(),

    openingCents: z.int().nullable(),
    additionsCents: z.int().nullable(),
    depreciationCents: z.int().nullable(),
    /** Its book value on the day of its disposal, if that was in this year. */
    disposalsCents: z.int().nullable(),
    /** At the year's close. */
    bookValueCents: z.int().nullable(),
    accumulatedCents: z.int().nullable(),

    /** These four are null unless it was disposed of in this year. */
    disposedOn: z.iso.date().nullable(),
    deleteReason: assetSchema.shape.deleteReason,
    proceedsCents: z.int().nullable(),
    gainCents: z.int().nullable(),

    /** Where it was assigned at the year's end, or on its disposal. */
    locationId: z.guid(),
    locationName: z.string(),
    accountId: z.guid().nullable(),
    accountName: z.string().nullable(),
    /** That location's on the purchase date, or at the year's end when that date is unknown. */
    useTaxRate: z.number().nullable(),
    useTaxPaid: z.boolean(),
    /** What is due: 0 once it is paid. */
    useTaxCents: z.int().nullable(),
    /** Differs from `useTaxPaid` only in a filed year, whose rows stay as they stood. */
    useTaxPaidByNow: z.boolean(),
  });
export type TaxAsset = z.output<typeof taxAssetSchema>;

const GROUPS = [
  'added',
  'disposed',
  'unpaid',
  'lacking',
  'lacksCost',
  'lacksDate',
  'lacksLife',
  'lacksProceeds',
] as const;
const taxGroupSchema = z.enum(GROUPS, `Choose one of ${GROUPS.join(', ')}.`);
export type TaxGroup = z.output<typeof taxGroupSchema>;

export const taxAssetFilterSchema = z.object({
  q: text(200).optional(),
  /** Empty for the assets that have none. */
  category: text(100).optional(),
  locationId: id.optional(),
  only: taxGroupSchema.optional(),
});
export type TaxAssetFilter = z.output<typeof taxAssetFilterSchema>;

const SORTS = [
  'code',
  'purchased',
  '-purchased',
  'cost',
  '-cost',
  'disposed',
  '-disposed',
] as const;
export const taxAssetSortSchema = z.enum(SORTS, `Sort by one of ${SORTS.join(', ')}.`);

export const taxAssetQuerySchema = pageQuery.extend({
  ...yearQuerySchema.shape,
  ...taxAssetFilterSchema.shape,
  sort: taxAssetSortSchema.default('code'),
});
export type TaxAssetQuery = z.output<typeof taxAssetQuerySchema>;
