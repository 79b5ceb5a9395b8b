import { z } from 'zod';
import { id } from './fields.ts';
import { MAX_SCANS_PER_BATCH, newScanSchema } from './scan.ts';

export const MAX_SWAPS_PER_BATCH = MAX_SCANS_PER_BATCH / 2;

const move = newScanSchema.refine((scan) => scan.kind === 'move', {
  path: ['kind'],
  error: 'Each scan of a swap must be a move.',
});

/** Two moves that are stored together or not at all. */
export const newSwapSchema = z.object({
  clientId: id,
  /** Takes the broken asset to a van or to storage. */
  takenOut: move,
  /** Puts its replacement where it was. */
  putIn: move,
});
export type SwapInput = z.input<typeof newSwapSchema>;
export type NewSwap = z.output<typeof newSwapSchema>;

/** Each swap is checked by itself, so that a bad one blocks no other. */
export const swapBatchSchema = z
  .array(z.unknown(), 'Send an array of swaps.')
  .max(MAX_SWAPS_PER_BATCH, `Send at most ${MAX_SWAPS_PER_BATCH} swaps at a time.`);
