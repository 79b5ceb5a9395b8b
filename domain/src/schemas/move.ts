import { z } from 'zod';
import { assetSchema, newAssetSchema } from './asset.ts';
import { calendarDate, id } from './fields.ts';

export const MAX_ASSETS_PER_MOVE = 200;
/** Fewer, so that the move's own write can usually file every scan since again. */
export const MAX_ASSETS_PER_BACKDATED_MOVE = 50;

export const assetMoveSchema = z.object({
  assetIds: z
    .array(id, 'Give the ids of the assets.')
    .min(1, 'Choose at least one asset.')
    .max(MAX_ASSETS_PER_MOVE, `Move at most ${MAX_ASSETS_PER_MOVE} assets at a time.`),
  locationId: newAssetSchema.shape.locationId,
  /** In the company's time zone. Without it, the move is made now. */
  movedOn: calendarDate.optional(),
});
export type AssetMove = z.output<typeof assetMoveSchema>;

const namedAssets = z.array(assetSchema.pick({ id: true, code: true, name: true }));

/** Each asset is counted or named once. */
export const moveResultSchema = z.object({
  /** How many of the assets were moved, and are assigned to the location now. */
  movedCount: z.int(),
  /** The move is in their history, but a later one still stands. */
  movedSince: namedAssets,
  /** They were at the location on that date already, so nothing was recorded for them. */
  alreadyThere: namedAssets,
});
export type MoveResult = z.output<typeof moveResultSchema>;

export const deskMoveParams = z.object({
  id: z.string().regex(/^\d{1,15}$/, 'Give the deskMoveId of a stay.'),
});

export const moveDateSchema = z.object({ movedOn: calendarDate });
