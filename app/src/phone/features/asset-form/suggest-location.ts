import { isGoodFix, metersFromPlace, pointOf } from '@tracking/domain/distance';
import type { NamedLocation } from '@tracking/domain/schemas/location';
import type { NewScan } from '@tracking/domain/schemas/scan';
import { listLocationsAt } from '../../store/cache/read-locations.ts';
import type { Session } from '../../store/session.ts';

// Indoors a fix is often poor. It gets the benefit of the doubt, but only this much.
const MAX_MARGIN_M = 500;

/** Where the tag was scanned or, with no scan, where the phone stands. */
export type Spot = Pick<NewScan, 'lat' | 'lng' | 'accuracyM'>;

/** The last location if the spot fits it, or else the only one in range. Never a guess. */
export async function suggestLocation(
  session: Session,
  spot: Spot,
  last: NamedLocation | null,
): Promise<NamedLocation | null> {
  const point = pointOf(spot);
  if (point === null) return null;

  const marginM = isGoodFix(spot.accuracyM) ? 0 : Math.min(spot.accuracyM ?? 0, MAX_MARGIN_M);
  const reachM = session.state.getState().company.radiusMeters + marginM;
  const toLastM = last && !last.isVehicle ? metersFromPlace(point, last) : null;
  if (toLastM !== null && toLastM <= reachM) return last;

  const [nearest, ...others] = await listLocationsAt(session, point);
  return nearest && others.length === 0 && isGoodFix(spot.accuracyM) ? nearest : null;
}
