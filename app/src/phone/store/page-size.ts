import { SYNC_PAGE_SIZE } from '@tracking/domain/schemas/sync';

// Well within the client's timeout, in case the signal weakens.
const TARGET_DURATION_MS = 2000;

/**
 * As many records as the signal can carry, going by the last page. Storing a page rewrites much of
 * every index, so a few large pages are stored much sooner than many small ones.
 */
export function nextPageSize(lastSize: number, tookMs: number): number {
  const fitting = Math.floor((lastSize * TARGET_DURATION_MS) / Math.max(tookMs, 1));
  return Math.min(Math.max(fitting, SYNC_PAGE_SIZE.usual), SYNC_PAGE_SIZE.largest);
}
