import { z } from 'zod';
import { accountSchema } from './account.ts';
import { assetSchema } from './asset.ts';
import { identitySchema } from './auth.ts';
import { categorySchema } from './category.ts';
import { routeDriverSchema } from './delivery-route.ts';
import { extraFieldSchema } from './extra-field.ts';
import { locationSchema } from './location.ts';
import { pageSize } from './page.ts';
import { taskSchema } from './task.ts';

/** The usual page is small enough to load on a weak signal within the client's timeout. */
export const SYNC_PAGE_SIZE = { usual: 1000, largest: 5000 };

export const syncQuerySchema = z.object({
  cursor: z.string().optional(),
  limit: pageSize(SYNC_PAGE_SIZE.largest).default(SYNC_PAGE_SIZE.usual),
});
export type SyncQuery = z.output<typeof syncQuerySchema>;

/** An account, location or asset that is gone for good. */
const removedRecordSchema = z.object({
  id: z.guid(),
  recordType: z.enum(['account', 'location', 'asset']),
  /** The record that took its place, if it was merged. Whatever still names it means that one. */
  mergedIntoId: z.guid().nullable(),
});
export type RemovedRecord = z.output<typeof removedRecordSchema>;

/** A record never arrives in an earlier page than the records it refers to. */
export const syncPageSchema = identitySchema.extend({
  /** These lists come whole, or are null when nothing at all has changed. */
  categories: z.array(categorySchema).nullable(),
  fields: z.array(extraFieldSchema).nullable(),
  routeDrivers: z.array(routeDriverSchema).nullable(),
  accounts: z.array(accountSchema),
  locations: z.array(locationSchema),
  /** Those removed since the copy was started, and all that were ever merged. */
  removed: z.array(removedRecordSchema),
  /** Assets deleted since the copy was started come too, with `deletedAt` set. */
  assets: z.array(assetSchema),
  /** Those deleted before the copy was started. Their stickers may still turn up. */
  deletedAssets: z.array(assetSchema),
  /** The unfinished ones, and those that were closed since the copy was started. */
  tasks: z.array(taskSchema),
  cursor: z.string(),
  hasMore: z.boolean(),
  /** The client's copy is void: it drops the copy, and this page starts a new one. */
  reset: z.boolean(),
  serverTime: z.iso.datetime(),
});
export type SyncPage = z.output<typeof syncPageSchema>;
