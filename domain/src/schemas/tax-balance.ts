import { z } from 'zod';
import { text } from './fields.ts';
import { pageQuery } from './page.ts';
import { yearQuerySchema } from './tax.ts';
import { paymentSchema } from './use-tax.ts';

/** What a year owed in use tax, what was paid on that, and what is left. */
export const taxBalanceSchema = z.object({
  /** The tax on the year's assets at the year's locations, paid or not. In a filed year, as filed. */
  reportedCents: z.int(),
  /** The part of it that was filed as owed, and then marked paid with no amount. */
  withoutAmountCents: z.int(),
  /** A paid asset is taxed where it was paid, by today's records. This is the difference. */
  changedCents: z.int(),
  /** The tax on assets of earlier years that have been corrected since they were paid. */
  earlierYearsCents: z.int(),
  /** Reported, less without amount, plus changed and earlier years. */
  owedCents: z.int(),

  /** Payments that were recorded in this year's report, and in another's. */
  paidHereCents: z.int(),
  paidElsewhereCents: z.int(),
  /** Shortfalls paid, less refunds. */
  settledCents: z.int(),
  paidCents: z.int(),

  /** Owed less paid. It is also never paid, plus shortfall, less overpayment. */
  unpaidCents: z.int(),
  neverPaidCents: z.int(),
  shortfallCents: z.int(),
  overpaymentCents: z.int(),

  shortfallCount: z.int(),
  overpaymentCount: z.int(),
  /** Unpaid assets that lack a cost or a rate, and so are in no figure. */
  lackingCount: z.int(),
  /** The rows of `/tax/paid-assets`. */
  paidAssetCount: z.int(),
  /** The assets with a settlement that was recorded in this year's report. */
  settledCount: z.int(),
});
export type TaxBalance = z.output<typeof taxBalanceSchema>;

const settlementSchema = z.object({
  id: z.guid(),
  /** Whose report it was recorded in. */
  year: z.int(),
  paidOn: z.iso.date(),
  /** Below 0 for a refund. */
  amountCents: z.int(),
});
export type Settlement = z.output<typeof settlementSchema>;

/** An asset's payment as it was recorded, beside what today's records make of it. */
export const paidAssetSchema = paymentSchema.extend({
  /** Whose report the payment was recorded in. */
  year: z.int(),
  /** The tax on it in the year that was asked for, if that year owed any. */
  reportedCents: z.int().nullable(),
  costNowCents: z.int().nullable(),
  /** At the payment's location. */
  rateNow: z.number().nullable(),
  /** It was deleted as entered by mistake, and so owes nothing. */
  isMistake: z.boolean(),
  /** While the cost or the rate is unknown, this is what was paid. */
  owedCents: z.int(),
  /** The payment and its settlements. */
  paidCents: z.int(),
  /** A shortfall, or below 0 an overpayment. */
  unpaidCents: z.int(),
  settlements: z.array(settlementSchema),
});
export type PaidAsset = z.output<typeof paidAssetSchema>;

export const paidAssetFilterSchema = z.object({
  q: text(200).optional(),
  only: z.enum(['shortfall', 'overpayment'], 'Choose shortfall or overpayment.').optional(),
});
export type PaidAssetFilter = z.output<typeof paidAssetFilterSchema>;

export const paidAssetQuerySchema = pageQuery.extend({
  ...yearQuerySchema.shape,
  ...paidAssetFilterSchema.shape,
});
export type PaidAssetQuery = z.output<typeof paidAssetQuerySchema>;
