import { z } from 'zod';
import { id, text } from './fields.ts';
import { pageQuery } from './page.ts';

/** What becomes of the amounts in a file. The first three add up to all that it lists. */
const tieSchema = z.object({
  importedCents: z.number(),
  /** Of names that are ignored, rows that are no sales, and rows and months that are left out. */
  ignoredCents: z.number(),
  rejectedCents: z.number(),
  /** The file's own total. Null if it gives none. */
  fileCents: z.number().nullable(),
});
export type Tie = z.output<typeof tieSchema>;

/** `replace` gives the whole month, `change` only the file's customers, and `add` adds to theirs. */
const monthAction = z.enum(['replace', 'change', 'add', 'leaveOut']);
export type MonthAction = z.output<typeof monthAction>;

const previewedMonthSchema = tieSchema.extend({
  month: z.string(),
  action: monthAction,
  /** The accounts to which the file gives a figure other than 0. */
  accountCount: z.int(),
  /** Null for a month that has not been imported before. */
  storedCents: z.number().nullable(),
  /** The typed figures that the file's take the place of. */
  typedCount: z.int(),
});
export type PreviewedMonth = z.output<typeof previewedMonthSchema>;

const unmatchedNameSchema = z.object({
  /** For `placeMatches`. */
  key: z.string(),
  name: z.string(),
  cents: z.number(),
  suggestion: z.object({ id: z.guid(), name: z.string() }).nullable(),
});
export type UnmatchedName = z.output<typeof unmatchedNameSchema>;

export const revenuePreviewSchema = z.object({
  /** Why no row can be imported, when that lies with the file as a whole. */
  problem: z.string().nullable(),
  months: z.array(previewedMonthSchema),
  /** With the rejected rows that have no month. */
  total: tieSchema,
  /** Those that the choices settle, and the first 200 others. */
  names: z.array(unmatchedNameSchema),
  nameCount: z.int(),
});
export type RevenuePreview = z.output<typeof revenuePreviewSchema>;

/** A name in revenue files that is no account's own, and what the user has said that it is. */
export const revenueNameSchema = z.object({
  id: z.guid(),
  name: z.string(),
  /** Both are null for a name that is ignored. */
  accountId: z.guid().nullable(),
  accountName: z.string().nullable(),
});
export type RevenueName = z.output<typeof revenueNameSchema>;

export const revenueNameQuerySchema = pageQuery.extend({ q: text(200).optional() });
export type RevenueNameQuery = z.output<typeof revenueNameQuerySchema>;

export const revenueNameEditSchema = z.object({ accountId: id.nullable() });
