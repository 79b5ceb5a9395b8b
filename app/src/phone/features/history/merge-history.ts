import type { Scan } from '@tracking/domain/schemas/scan';
import type { Instant } from '@tracking/domain/time';
import { isAfter, momentOf } from '@tracking/domain/tracking';
import type { ServiceEntry } from './service-entries.ts';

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
  | 'swap'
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

/** Newest first. Service from before the oldest scan waits until there are no more pages of scans. */
export function amongScans(
  service: ServiceEntry[],
  scans: { entries: HistoryEntry[]; hasMore: boolean },
): (HistoryEntry | ServiceEntry)[] {
  const edge = scans.hasMore ? scans.entries.at(-1)?.scannedAt : undefined;
  const shown = service.filter(({ doneAt }) => doneAt >= (edge ?? ''));
  return [...shown, ...scans.entries].sort((a, b) => Date.parse(timeOf(b)) - Date.parse(timeOf(a)));
}

function timeOf(entry: HistoryEntry | ServiceEntry): Instant {
  return 'doneAt' in entry ? entry.doneAt : entry.scannedAt;
}

function isNewer(entry: HistoryEntry, other: HistoryEntry): boolean {
  return isAfter(momentOf(entry), momentOf(other));
}
