import { z } from 'zod';
import { accountSchema } from './account.ts';
import { statusCountsSchema } from './asset.ts';
import { queryFlag, text } from './fields.ts';
import { pageQuery } from './page.ts';

/** An account and what it holds. A figure that the member may not see is absent. */
export const accountKpisSchema = accountSchema.omit({ version: true, extra: true }).extend({
  assetCount: z.int(),
  lights: statusCountsSchema,
  hasUnfinishedPickup: z.boolean(),
  loanedValueCents: z.int().optional(),
  /** How many of its assets have no known cost, and so are not in the value. */
  lackingCostCount: z.int().optional(),
  returnPercent: z.number().nullable().optional(),
  /** The revenue that it lacks to meet the target: 0 when it does, and null with no return. */
  shortfallCents: z.int().nullable().optional(),
  stoppedBuying: z.boolean().optional(),
  belowMinimum: z.boolean().optional(),
  /** Of its latest three months. Null while it has fewer. */
  monthlyAverageCents: z.int().nullable().optional(),
  /** The day on which a kept account is raised again. Null, like the note, from that day on. */
  keptUntil: z.iso.date().nullable().optional(),
  keptNote: z.string().nullable().optional(),
});
export type AccountKpis = z.output<typeof accountKpisSchema>;

const countedPage = z.object({ nextCursor: z.string().nullable(), total: z.int() });

export const accountKpisPageSchema = countedPage.extend({ items: z.array(accountKpisSchema) });
export type AccountKpisPage = z.output<typeof accountKpisPageSchema>;

const accountColumn = z.enum([
  'name',
  'assets',
  'green',
  'yellow',
  'red',
  'value',
  'revenue',
  'return',
  'shortfall',
]);
export type AccountColumn = z.output<typeof accountColumn>;

export const accountSortSchema = z.templateLiteral(
  [z.enum(['', '-']), accountColumn],
  `Sort by one of ${accountColumn.options.join(', ')}.`,
);
export type AccountSort = z.output<typeof accountSortSchema>;

export const accountGroupSchema = z.enum(
  ['underPerforming', 'stoppedBuying', 'belowMinimum', 'kept', 'lacksRevenue', 'deactivated'],
  'Choose underPerforming, stoppedBuying, belowMinimum, kept, lacksRevenue or deactivated.',
);
export type AccountGroup = z.output<typeof accountGroupSchema>;

/** Whether any account has the monthly sales, the minimum or the date that each group goes by. */
export const groupsInUseSchema = z.object({
  stoppedBuying: z.boolean(),
  belowMinimum: z.boolean(),
  kept: z.boolean(),
});
export type GroupsInUse = z.output<typeof groupsInUseSchema>;

export const accountKpisQuerySchema = pageQuery.extend({
  q: text(200).optional(),
  only: accountGroupSchema.optional(),
  kept: queryFlag.optional().describe('Whether it is kept until a later day. Narrows `only`.'),
  sort: accountSortSchema.default('name'),
});
export type AccountKpisQuery = z.output<typeof accountKpisQuerySchema>;

const idleAssetSchema = z.object({
  id: z.guid(),
  code: z.string(),
  name: z.string(),
  working: z.boolean(),
  costCents: z.int().nullable(),
  locationId: z.guid(),
  locationName: z.string(),
  /** When it last came back from an account, or else when it was added. */
  idleSince: z.iso.datetime(),
  daysIdle: z.int(),
});
export type IdleAsset = z.output<typeof idleAssetSchema>;

/** The totals are those of all pages. */
export const idlePageSchema = countedPage.extend({
  items: z.array(idleAssetSchema),
  valueCents: z.int(),
  lackingCostCount: z.int(),
});
export type IdlePage = z.output<typeof idlePageSchema>;

export const idleSortSchema = z.enum(
  ['value', '-value', 'days', '-days'],
  'Sort by value or days.',
);

export const idleQuerySchema = pageQuery.extend({
  lacksCost: z.literal('true', 'Give true, or leave this out.').optional(),
  sort: idleSortSchema.default('-value'),
});
export type IdleQuery = z.output<typeof idleQuerySchema>;

export const kpisSchema = z.object({
  assetCount: z.int(),
  totalValueCents: z.int(),
  lackingCostCount: z.int(),
  loanedCount: z.int(),
  loanedValueCents: z.int(),
  loanedLackingCostCount: z.int(),
  lights: statusCountsSchema,
  nonWorkingCount: z.int(),
  /** From 0 to 1, and null with no assets. */
  workingRatio: z.number().nullable(),
  targetReturnPercent: z.number(),
  /** The 50 active accounts with the largest loaned value. */
  accounts: z.array(accountKpisSchema.required()),
  /** Accounts that hold equipment and cannot be judged, as their revenue is unknown. */
  lackingRevenueCount: z.int(),
  /** Those that are kept until a date are only in `keptCount`. */
  underPerforming: z.object({
    total: z.int(),
    keptCount: z.int(),
    shortfallCents: z.int(),
    lackingCostCount: z.int(),
    /** The 8 that lack the most. */
    items: z.array(accountKpisSchema.required()),
  }),
  /** With the 8 most valuable. */
  idle: idlePageSchema,
  firstSteps: z.object({ hasAccount: z.boolean(), hasStaff: z.boolean(), hasScan: z.boolean() }),
});
export type Kpis = z.output<typeof kpisSchema>;
