import { pointOf } from '@tracking/domain/distance';
import type { Scan, Whereabouts } from '@tracking/domain/schemas/scan';
import type { LocatedScan } from '@tracking/domain/seen-at';
import { whereaboutsOf } from '@tracking/domain/whereabouts';
import type { Session } from '../session.ts';
import { listPossibleLocations } from './read-locations.ts';

/** Where a scan was made, going by the phone's own copy of the locations. */
export async function readWhereabouts(
  session: Session,
  scan: LocatedScan & Partial<Pick<Scan, 'kind'>>,
): Promise<Whereabouts> {
  const { radiusMeters } = session.state.getState().company;
  const ids = [scan.locationId, scan.visitedLocationId].filter((id) => id !== null);
  const locations = await listPossibleLocations(session, ids, pointOf(scan));
  return whereaboutsOf(scan, locations, radiusMeters);
}
