import type { Stay } from './schemas/history.ts';
import type { Instant } from './time.ts';

interface StayStart {
  /** Null for a stay that is only assumed. */
  at: Instant | null;
  cause: string;
}

/** When and how a stay began, as both the history and its export tell it. */
export function startOfStay(stay: Stay): StayStart {
  const { movedInAt, beganWithInstall, assumed, assetAddedAt } = stay;
  if (beganWithInstall) return { at: movedInAt, cause: 'Installed' };
  if (movedInAt !== null) return { at: movedInAt, cause: 'Moved here' };
  if (assumed) return { at: null, cause: 'Assumed' };
  return { at: assetAddedAt, cause: 'Added; assumed here before' };
}
