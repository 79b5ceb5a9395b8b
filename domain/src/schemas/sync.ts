import { z } from 'zod';
import { accountSchema } from './account.ts';
import { assetSchema } from './asset.ts';
import { identitySchema } from './auth.ts';
import { locationSchema } from './location.ts';
import { pageSize } from './page.ts';

export const syncQuerySchema = z.object({
  cursor: z.string().optional(),
  // By default a page is small enough to load on a weak signal within the client's timeout.
  limit: pageSize(5000).default(1000),
});
export type SyncQuery = z.output<typeof syncQuerySchema>;

/** A record never arrives in an earlier page than the records it refers to. */
export const syncPageSchema = identitySchema.extend({
  accounts: z.array(accountSchema),
  locations: z.array(locationSchema),
  /** Deleted assets come too, with `deletedAt` set. */
  assets: z.array(assetSchema),
  cursor: z.string(),
  hasMore: z.boolean(),
  /** The client's copy is void: it drops the copy, and this page starts a new one. */
  reset: z.boolean(),
  serverTime: z.iso.datetime(),
});
export type SyncPage = z.output<typeof syncPageSchema>;
