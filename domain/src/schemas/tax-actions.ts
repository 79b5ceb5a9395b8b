import { z } from 'zod';
import { assetCents, usefulLife } from './asset.ts';
import { calendarDate, flag, id, text } from './fields.ts';
import { jurisdictionFilterSchema } from './jurisdiction.ts';
import { paidAssetFilterSchema } from './tax-balance.ts';
import { taxAssetFilterSchema, taxYear } from './tax.ts';
import { paymentFilterSchema } from './use-tax.ts';

/** Few enough for one write to stay well under half a second. */
export const MAX_ASSETS_PER_BATCH = 500;
const MOST_IDS = 5000;

const ids = z.array(id, `Choose from 1 to ${MOST_IDS} rows.`).min(1).max(MOST_IDS);

const selectionSchema = z.object({
  assetIds: ids.optional(),
  locationIds: ids.optional(),
  /** Every row that passes the filter. */
  all: z.literal(true, 'Give true, or leave this out.').optional(),
});
export type TaxSelection = z.output<typeof selectionSchema>;

const selectsOneWay = z.refine<TaxSelection>(
  ({ assetIds, locationIds, all }) => [assetIds, locationIds, all].filter(Boolean).length === 1,
  { path: ['assetIds'], error: 'Give one of assetIds, locationIds and all.' },
);

// Each is strict, because a misspelt filter would widen `all`.
const actionSchema = z.strictObject({ year: taxYear, ...selectionSchema.shape });

export const newPaymentsSchema = actionSchema
  .extend({
    ...jurisdictionFilterSchema.shape,
    /** Searches the locations. */
    q: text(200).optional(),
    /** Today, unless given. */
    paidOn: calendarDate.optional(),
    toVendor: flag.optional(),
  })
  .check(selectsOneWay)
  .refine(({ paidOn, toVendor }) => !(paidOn && toVendor), {
    path: ['paidOn'],
    error: 'Tax that was paid to the vendor takes no date.',
  });
export type NewPayments = z.output<typeof newPaymentsSchema>;

export const paymentUndoSchema = actionSchema
  .extend(paymentFilterSchema.shape)
  .check(selectsOneWay);
export type PaymentUndo = z.output<typeof paymentUndoSchema>;

export const newSettlementsSchema = actionSchema
  .extend({
    ...paidAssetFilterSchema.shape,
    /** Today, unless given. */
    paidOn: calendarDate.optional(),
  })
  .check(selectsOneWay);
export type NewSettlements = z.output<typeof newSettlementsSchema>;

export const settlementUndoSchema = actionSchema
  .extend({ settlementId: id.optional() })
  .check(selectsOneWay);
export type SettlementUndo = z.output<typeof settlementUndoSchema>;

export const gapFillSchema = actionSchema
  .extend({
    ...taxAssetFilterSchema.shape,
    /** Each goes only to the assets that lack it. */
    figures: z
      .strictObject({
        costCents: assetCents.optional(),
        purchaseDate: calendarDate.optional(),
        usefulLifeYears: usefulLife.optional(),
        proceedsCents: assetCents.optional(),
      })
      .refine((figures) => Object.keys(figures).length > 0, 'Fill in at least one figure.'),
  })
  .check(selectsOneWay);
export type GapFill = z.output<typeof gapFillSchema>;

/** One call changes at most `MAX_ASSETS_PER_BATCH` assets. Repeat it while `hasMore`. */
export const batchResultSchema = z.object({ changedCount: z.int(), hasMore: z.boolean() });
export type BatchResult = z.output<typeof batchResultSchema>;

export const paymentBatchResultSchema = batchResultSchema.extend({
  amountCents: z.int(),
  /** Chosen, but left unpaid for lack of a cost or a rate. Counted in the last batch. */
  skippedCount: z.int(),
});
export type PaymentBatchResult = z.output<typeof paymentBatchResultSchema>;

/** The amount is that of the shortfalls, less that of the overpayments. */
export const settlementBatchResultSchema = batchResultSchema.extend({ amountCents: z.int() });
export type SettlementBatchResult = z.output<typeof settlementBatchResultSchema>;
