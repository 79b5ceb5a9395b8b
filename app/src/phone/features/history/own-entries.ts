import { metersFromPlace } from '@tracking/domain/distance';
import type { Asset } from '@tracking/domain/schemas/asset';
import type { NamedLocation } from '@tracking/domain/schemas/location';
import { getLocation } from '../../store/cache/read-locations.ts';
import { listOwnScansOf } from '../../store/own-history.ts';
import type { QueuedScan } from '../../store/queue/queued-scan.ts';
import type { Session } from '../../store/session.ts';
import type { HistoryEntry } from './merge-history.ts';

/** The part of an asset's history that needs no connection: the scans made on this phone. */
export async function readOwnEntries(session: Session, asset: Asset): Promise<HistoryEntry[]> {
  const entries: HistoryEntry[] = [];
  for (const queued of await listOwnScansOf(session, asset)) {
    const locationId = filedLocationId(queued, asset);
    const location = locationId === null ? null : await getLocation(session, locationId);
    const visitedId = queued.scan.locationId;
    const visited = visitedId === null ? null : await getLocation(session, visitedId);
    entries.push(ownEntry(queued, session.owner.memberName, location, visited));
  }
  return entries;
}

/** Where the server will file a scan. Null when the asset has been reassigned since. */
function filedLocationId({ scan }: QueuedScan, asset: Asset): string | null {
  if (scan.kind === 'move' || scan.kind === 'missing') return scan.locationId;
  return scan.scannedAt >= (asset.assignedAt ?? '') ? asset.locationId : null;
}

function ownEntry(
  { scan, stage }: QueuedScan,
  memberName: string,
  location: NamedLocation | null,
  visited: NamedLocation | null,
): HistoryEntry {
  return {
    ...scan,
    id: scan.clientId,
    memberName,
    locationName: location?.name ?? null,
    accountName: location?.accountName ?? null,
    visitedLocationName: visited?.name ?? null,
    visitedAccountName: visited?.accountName ?? null,
    distanceM: location && metersFromPlace(scan, location),
    isUnsent: stage === 'locating' || stage === 'waiting',
  };
}
