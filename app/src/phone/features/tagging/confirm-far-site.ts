import { formatDistance, metersIfFar } from '@tracking/domain/distance';
import type { NewScan } from '@tracking/domain/schemas/scan';
import { findLocation } from '../../store/cache/read-locations.ts';
import type { Session } from '../../store/session.ts';
import { placeName } from '../../ui/place-name.ts';

/** True unless a newly tagged machine's site is far from its scan and the user backs out. */
export async function confirmFarSite(
  session: Session,
  scan: NewScan,
  locationId: string,
): Promise<boolean> {
  const location = await findLocation(session, locationId);
  if (location === null) return true;
  const distanceM = metersIfFar(scan, location, session.state.getState().company.radiusMeters);
  if (distanceM === null) return true;

  return session.device.confirm({
    title: `Assign it to ${placeName(location.accountName, location.name)}?`,
    message: `That is ${formatDistance(distanceM)} from where the tag was scanned. The asset will show as in place there.`,
    confirmLabel: 'Assign anyway',
  });
}
