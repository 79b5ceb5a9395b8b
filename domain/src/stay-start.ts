import type { Stay } from './schemas/history.ts';
import type { Instant } from './time.ts';

interface StayStart {
  /** Null for a stay that was over before its asset was added. */
  at: Instant | null;
  cause: string;
}

/** When and how a stay began, as both the history and its export tell it. */
export function startOfStay({ movedInAt, movedOutAt, assetAddedAt }: Stay): StayStart {
  if (movedInAt !== null) return { at: movedInAt, cause: 'Moved here' };
  const leftBeforeItWasAdded = movedOutAt !== null && movedOutAt < assetAddedAt;
  if (leftBeforeItWasAdded) return { at: null, cause: 'Assumed' };
  return { at: assetAddedAt, cause: 'Added; assumed here before' };
}
