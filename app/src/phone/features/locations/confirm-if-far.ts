import { formatDistance, metersIfFar, type ScanPosition } from '@tracking/domain/distance';
import type { NamedLocation } from '@tracking/domain/schemas/location';
import type { Session } from '../../store/session.ts';
import { placeName } from './site-words.ts';

/** Asks before a scan places an asset far from where it was made. True to go ahead. */
export async function confirmIfFar(
  session: Session,
  scan: ScanPosition,
  location: NamedLocation,
): Promise<boolean> {
  const { radiusMeters, distanceUnit } = session.state.getState().company;
  const distanceM = metersIfFar(scan, location, radiusMeters);
  if (distanceM === null) return true;

  return session.device.confirm({
    title: `Assign it to ${placeName(location.accountName, location.name)}?`,
    message: `That is ${formatDistance(distanceM, distanceUnit)} from where the tag was scanned. Do this only if the asset is there, or is going there now.`,
    confirmLabel: 'Assign anyway',
  });
}

/** The same for several assets, with one question for them all. */
export async function confirmIfAnyFar(
  session: Session,
  scans: ScanPosition[],
  location: NamedLocation,
): Promise<boolean> {
  const { radiusMeters, distanceUnit } = session.state.getState().company;
  const distances = scans.flatMap((scan) => metersIfFar(scan, location, radiusMeters) ?? []);
  if (distances.length === 0) return true;

  return session.device.confirm({
    title: `Assign them to ${placeName(location.accountName, location.name)}?`,
    message: `That is up to ${formatDistance(Math.max(...distances), distanceUnit)} from where their tags were scanned. Do this only if they are there, or are going there now.`,
    confirmLabel: 'Assign anyway',
  });
}
