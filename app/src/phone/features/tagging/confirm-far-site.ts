import type { CapturedScan } from '@tracking/domain/captured-scan';
import { findLocation } from '../../store/cache/read-locations.ts';
import type { Session } from '../../store/session.ts';
import { confirmIfFar } from '../locations/confirm-if-far.ts';

/** True unless a newly tagged machine's site is far from its scan and the user backs out. */
export async function confirmFarSite(
  session: Session,
  scan: CapturedScan,
  locationId: string,
): Promise<boolean> {
  const location = await findLocation(session, locationId);
  return location === null || confirmIfFar(session, scan, location);
}
