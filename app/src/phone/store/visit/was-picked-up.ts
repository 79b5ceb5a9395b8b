import type { Asset } from '@tracking/domain/schemas/asset';
import { listScansById } from '../outbox/scans.ts';
import type { Session } from '../session.ts';
import type { SavedVisit } from './saved-visit.ts';

/** Whether the asset is assigned elsewhere because the member took it away on this visit. */
export async function wasPickedUp(
  { device }: Session,
  visit: SavedVisit,
  { locationId, assignedByScanId }: Asset,
): Promise<boolean> {
  if (locationId === visit.locationId || assignedByScanId === null) return false;
  const [stored] = await listScansById(device.outboxDb, [assignedByScanId]);
  if (stored === undefined) return false;
  const { scannedAt, visitedLocationId } = stored.scan;
  return scannedAt >= visit.startedAt && visitedLocationId === visit.locationId;
}
