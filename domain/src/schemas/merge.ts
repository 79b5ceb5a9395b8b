import { z } from 'zod';
import { id } from './fields.ts';
import { changeSchema } from './history.ts';
import { pinPreviewSchema } from './pin.ts';

/** `intoId` is the record that stays. */
export const mergeSchema = z.object({ intoId: id });

const mergePreviewSchema = z.object({
  /** The live assets and the scans that go to the survivor. */
  assetCount: z.int(),
  scanCount: z.int(),
  /** The survivor's details that change, as the change log gives them. */
  changes: changeSchema.shape.fields,
  /** The details that clash. `from` is kept only in the change log, and `to` stays. */
  dropped: changeSchema.shape.fields,
  /** The names of the extra fields among those, by id. */
  names: changeSchema.shape.names,
});
export type MergePreview = z.output<typeof mergePreviewSchema>;

export const accountMergePreviewSchema = mergePreviewSchema.extend({
  locationCount: z.int(),
  /** The locations whose name the survivor already has. */
  renamed: z.array(z.object({ from: z.string(), to: z.string() })),
});
export type AccountMergePreview = z.output<typeof accountMergePreviewSchema>;

export const locationMergePreviewSchema = mergePreviewSchema.extend({
  lightChanges: pinPreviewSchema.shape.lightChanges,
});
export type LocationMergePreview = z.output<typeof locationMergePreviewSchema>;
