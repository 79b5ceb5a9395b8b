import type { Scan } from '@tracking/domain/schemas/scan';
import { isAfter, momentOf } from '@tracking/domain/tracking';

/** What the history shows of a scan, whether it comes from the server or from this phone. */
export interface HistoryEntry extends Pick<
  Scan,
  | 'id'
  | 'kind'
  | 'scannedAt'
  | 'memberName'
  | 'lat'
  | 'lng'
  | 'accuracyM'
  | 'mocked'
  | 'distanceM'
  | 'placedAsset'
  | 'seenAt'
  | 'offSiteM'
  | 'locationId'
  | 'locationName'
  | 'accountName'
  | 'visitedLocationId'
  | 'visitedLocationName'
  | 'visitedAccountName'
  | 'working'
  | 'note'
  | 'typed'
> {
  isUnsent?: boolean;
}

/** Newest first, and each scan once. Where both have a scan, the server's copy wins. */
export function mergeHistory(
  server: { entries: HistoryEntry[]; hasMore: boolean },
  own: HistoryEntry[],
): HistoryEntry[] {
  const serverIds = new Set(server.entries.map(({ id }) => id));
  // A scan from beyond the pages loaded so far waits for its page, so that the list has no gap.
  const edge = server.hasMore ? server.entries.at(-1) : undefined;
  const additions = own
    .filter(({ id }) => !serverIds.has(id))
    .filter((entry) => edge === undefined || isNewer(entry, edge));
  return [...server.entries, ...additions].sort((a, b) => (isNewer(a, b) ? -1 : 1));
}

function isNewer(entry: HistoryEntry, other: HistoryEntry): boolean {
  return isAfter(momentOf(entry), momentOf(other));
}
