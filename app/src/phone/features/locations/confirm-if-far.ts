import { formatDistance, metersIfFar, type ScanPosition } from '@tracking/domain/distance';
import { fullPlaceName } from '@tracking/domain/place-name';
import type { NamedLocation } from '@tracking/domain/schemas/location';
import type { Session } from '../../store/session.ts';

/** Asks before a scan places an asset far from where it was made. True to go ahead. */
export async function confirmIfFar(
  session: Session,
  scan: ScanPosition,
  location: NamedLocation,
): Promise<boolean> {
  const distanceM = metersIfFar(scan, location, session.state.getState().company.radiusMeters);
  if (distanceM === null) return true;

  return session.device.confirm({
    title: `Assign it to ${fullPlaceName(location.accountName, location.name)}?`,
    message: `That is ${formatDistance(distanceM)} from where the tag was scanned. Do this only if the asset is there, or is going there now.`,
    confirmLabel: 'Assign anyway',
  });
}
