import { z } from 'zod';
import { assetDeletionSchema, assetFieldsSchema, assetSchema } from './asset.ts';
import { id } from './fields.ts';

/** Few enough for one write to stay well under half a second. */
export const MAX_ASSETS_PER_BULK_CHANGE = 250;

// Assets are named one by one, never by a filter, so that nothing unseen is changed.
const assetIds = z
  .array(id, `Choose from 1 to ${MAX_ASSETS_PER_BULK_CHANGE} assets.`)
  .min(1)
  .max(MAX_ASSETS_PER_BULK_CHANGE);

/** A code and a serial belong to one machine, and a new location is a move. */
export const sharedFieldsSchema = assetFieldsSchema
  .omit({ code: true, serial: true, locationId: true })
  .partial()
  .strict();
export type SharedFields = z.output<typeof sharedFieldsSchema>;

export const bulkEditSchema = z.strictObject({
  assetIds,
  changes: sharedFieldsSchema.refine(
    (changes) => Object.keys(changes).length > 0,
    'Give at least one field.',
  ),
});
export type BulkEdit = z.output<typeof bulkEditSchema>;

const changeIds = z
  .array(
    z.string('This is not a valid id.').regex(/^\d{1,15}$/),
    `Choose from 1 to ${MAX_ASSETS_PER_BULK_CHANGE} changes.`,
  )
  .min(1)
  .max(MAX_ASSETS_PER_BULK_CHANGE);

export const editUndoSchema = z.strictObject({ changeIds });

/** The proceeds are those of each asset, not their total. */
export const bulkDeletionSchema = assetDeletionSchema.extend({ assetIds });
export type BulkDeletion = z.output<typeof bulkDeletionSchema>;

export const bulkRestorationSchema = z.strictObject({ assetIds });

const namedAssetSchema = assetSchema.pick({ id: true, code: true, name: true });
export type NamedAsset = z.output<typeof namedAssetSchema>;

export const matchingAssetsSchema = z.object({ items: z.array(namedAssetSchema) });

/** An asset that is in neither list was as asked already. */
export const bulkResultSchema = z.object({
  changedIds: z.array(z.guid()),
  skipped: z.array(namedAssetSchema.extend({ reason: z.string() })),
});
export type BulkResult = z.output<typeof bulkResultSchema>;

export const bulkEditResultSchema = bulkResultSchema.extend({
  /** The edit's entries in the change log, by which it can be undone. */
  changeIds: z.array(z.string()),
});
export type BulkEditResult = z.output<typeof bulkEditResultSchema>;
