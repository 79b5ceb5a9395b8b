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

export const moveResultSchema = z.object({
  /** How many of the assets are assigned to the location now. */
  movedCount: z.int(),
  /** The others. The move is in their history, but a later one still stands. */
  movedSince: z.array(assetSchema.pick({ id: true, code: true, name: true })),
});
export type MoveResult = z.output<typeof moveResultSchema>;
