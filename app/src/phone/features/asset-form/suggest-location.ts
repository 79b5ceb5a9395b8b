import { isGoodFix, metersFromPlace, pointOf, type ScanPosition } from '@tracking/domain/distance';
import type { NamedLocation } from '@tracking/domain/schemas/location';
import { listLocationsAt } from '../../store/cache/read-locations.ts';
import type { Session } from '../../store/session.ts';

// Indoors a fix is often poor, so its inaccuracy is added to the radius, up to this much.
const MAX_MARGIN_M = 500;

/** The last location if the position fits it, or else the only one in range. Never a guess. */
export async function suggestLocation(
  session: Session,
  position: ScanPosition,
  last: NamedLocation | null,
): Promise<NamedLocation | null> {
  const point = pointOf(position);
  if (point === null) return null;

  const marginM = isGoodFix(position.accuracyM)
    ? 0
    : Math.min(position.accuracyM ?? 0, MAX_MARGIN_M);
  const reachM = session.state.getState().company.radiusMeters + marginM;
  const toLastM = last && !last.isVehicle ? metersFromPlace(point, last) : null;
  if (toLastM !== null && toLastM <= reachM) return last;

  const [nearest, ...others] = await listLocationsAt(session, point);
  return nearest && others.length === 0 && isGoodFix(position.accuracyM) ? nearest : null;
}
