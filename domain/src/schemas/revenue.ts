import { z } from 'zod';
import { revenueCents } from './account.ts';
import { calendarDate, optionalText } from './fields.ts';

const revenueMonthSchema = z.object({
  /** As `YYYY-MM`. */
  month: z.string(),
  cents: z.int(),
  /** `none` is an imported month with no figure for this account, which is 0. */
  source: z.enum(['typed', 'imported', 'none']),
  /** It is one of the months that annual revenue comes from. */
  isCounted: z.boolean(),
  /** It was typed or imported before it had ended, and so may hold only a part of the month. */
  wasEnteredEarly: z.boolean(),
});
export type RevenueMonth = z.output<typeof revenueMonthSchema>;

export const accountRevenueSchema = z.object({
  /** The figure in force. */
  annualRevenueCents: z.int().nullable(),
  /** How many months it comes from. Null while the typed figure is in force. */
  revenueMonthCount: z.int().nullable(),
  isEstimate: z.boolean(),
  /** Oldest first, from the account's first figure on. */
  months: z.array(revenueMonthSchema),
});
export type AccountRevenue = z.output<typeof accountRevenueSchema>;

export const typedMonthSchema = z.object({
  month: z
    .string('Give a month, as YYYY-MM.')
    .regex(/^(19|[2-9]\d)\d\d-(0[1-9]|1[0-2])$/, 'Give a month, as YYYY-MM.'),
  cents: revenueCents.nullable().describe('Negative for a credit. Null clears the month.'),
});
export type TypedMonth = z.output<typeof typedMonthSchema>;

export const keepSchema = z.object({
  until: calendarDate.describe('The day on which the account is raised again.'),
  note: optionalText(500).optional(),
});
export type Keep = z.output<typeof keepSchema>;

/** An account that has stopped buying, or buys less than its minimum. */
export const accountToReviewSchema = z.object({
  id: z.guid(),
  name: z.string(),
  assetCount: z.int(),
  /** What a pickup would recover: the sum of the costs that are known. */
  valueCents: z.int(),
  unknownCostCount: z.int(),
  /** The latest finished month in which it bought anything. */
  lastBoughtIn: z.string().nullable(),
  /** Of its latest three months. Null while it has fewer. */
  monthlyAverageCents: z.int().nullable(),
  monthlyMinimumCents: z.int().nullable(),
  hasUnfinishedPickup: z.boolean(),
});
export type AccountToReview = z.output<typeof accountToReviewSchema>;

/** The accounts of one group, but for those that are kept, and the assets that they hold. */
export const reviewTallySchema = accountToReviewSchema
  .pick({ assetCount: true, valueCents: true, unknownCostCount: true })
  .extend({ count: z.int(), keptCount: z.int() });
export type ReviewTally = z.output<typeof reviewTallySchema>;

export type ReviewGroup = 'stoppedBuying' | 'belowMinimum';
