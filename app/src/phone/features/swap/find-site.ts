import type { NamedLocation } from '@tracking/domain/schemas/location';
import { getLocation, readSeenAt } from '../../store/cache/read-locations.ts';
import { positionOf } from '../../store/fixes.ts';
import type { Session } from '../../store/session.ts';
import type { ScannedAsset } from './scanned-asset.ts';

/**
 * Where the broken asset stands. That is where it is assigned, unless a visit says otherwise, or
 * it was scanned far from there and at another customer's.
 */
export async function findSite(
  session: Session,
  { asset: { locationId }, fix }: ScannedAsset,
  visitedLocationId: string | null,
): Promise<NamedLocation> {
  const scan = { ...positionOf(fix), locationId, visitedLocationId };
  const { seenAt, offSiteM } = await readSeenAt(session, scan);
  if (!seenAt?.accountId) return getLocation(session, locationId);

  const isThere = offSiteM !== null || seenAt.locationId === visitedLocationId;
  return getLocation(session, isThere ? seenAt.locationId : locationId);
}
