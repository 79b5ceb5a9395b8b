import { metersFromPlace } from '@tracking/domain/distance';
import type { Asset } from '@tracking/domain/schemas/asset';
import { locationsNamedBy } from '@tracking/domain/tracking';
import { getLocation } from '../../store/cache/read-locations.ts';
import { readWhereabouts } from '../../store/cache/read-whereabouts.ts';
import { listOwnScansOf } from '../../store/own-history.ts';
import type { QueuedScan } from '../../store/queue/queued-scan.ts';
import type { Session } from '../../store/session.ts';
import type { HistoryEntry } from './merge-history.ts';

/** The part of an asset's history that needs no connection: the scans made on this phone. */
export async function readOwnEntries(session: Session, asset: Asset): Promise<HistoryEntry[]> {
  const entries: HistoryEntry[] = [];
  for (const queued of await listOwnScansOf(session, asset)) {
    entries.push(await readOwnEntry(session, queued, asset));
  }
  return entries;
}

/** Where the server will file a scan. Null when the asset has been reassigned since. */
function attributedLocationId({ scan }: QueuedScan, asset: Asset): string | null {
  if (scan.kind === 'move' || scan.kind === 'missing') return scan.locationId;
  return scan.scannedAt >= (asset.assignedAt ?? '') ? asset.locationId : null;
}

async function readOwnEntry(
  session: Session,
  queued: QueuedScan,
  asset: Asset,
): Promise<HistoryEntry> {
  const { scan, stage } = queued;
  const locationId = attributedLocationId(queued, asset);
  const { visitedLocationId } = locationsNamedBy(scan);
  const attributed = { ...scan, id: scan.clientId, locationId, visitedLocationId };
  const location = locationId === null ? null : await getLocation(session, locationId);
  const visited = visitedLocationId === null ? null : await getLocation(session, visitedLocationId);

  return {
    ...attributed,
    ...(await readWhereabouts(session, attributed)),
    memberName: session.owner.memberName,
    locationName: location?.name ?? null,
    accountName: location?.accountName ?? null,
    visitedLocationName: visited?.name ?? null,
    visitedAccountName: visited?.accountName ?? null,
    distanceM: location && metersFromPlace(scan, location),
    placedAsset: scan.kind === 'move' || scan.clientId === asset.assignedByScanId,
    isUnsent: stage === 'locating' || stage === 'waiting',
  };
}
