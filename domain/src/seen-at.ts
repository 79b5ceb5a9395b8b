import {
  metersBetween,
  metersIfFar,
  pointOf,
  worstUsableAccuracyM,
  type Place,
  type Point,
  type ScanPosition,
} from './distance.ts';

export interface KnownLocation extends Place {
  id: string;
  active?: boolean;
}

export interface LocatedScan extends ScanPosition {
  /** Where its asset is assigned. Null for an unknown tag. */
  locationId: string | null;
  visitedLocationId: string | null;
}

/**
 * The known location at which a scan was made, if any. That is the one being visited, unless the
 * position shows it to be far. Next comes the asset's own, and then the nearest within the radius.
 * `locations` must hold those three.
 */
export function seenAt<Location extends KnownLocation>(
  scan: LocatedScan,
  locations: Location[],
  radiusMeters: number,
): Location | null {
  const visited = locations.find(({ id }) => id === scan.visitedLocationId);
  if (visited && metersIfFar(scan, visited, radiusMeters) === null) return visited;

  const point = usablePointOf(scan, radiusMeters);
  if (point === null) return null;

  const own = locations.find(({ id }) => id === scan.locationId);
  if (own && (own.isVehicle || metersToPin(point, own) <= radiusMeters)) return own;

  const inRange = locations.filter((location) => metersToPin(point, location) <= radiusMeters);
  // Two locations can share a pin. The id decides, so that phone and server name the same one.
  inRange.sort((a, b) => metersToPin(point, a) - metersToPin(point, b) || (a.id < b.id ? -1 : 1));
  // A former customer is named only where there is no present one.
  return inRange.find(({ active }) => active !== false) ?? inRange[0] ?? null;
}

/** Null when the position is missing, mocked, or too vague to tell one location from another. */
export function usablePointOf(scan: ScanPosition, radiusMeters: number): Point | null {
  const isTooVague = (scan.accuracyM ?? 0) > worstUsableAccuracyM(radiusMeters);
  return isTooVague ? null : pointOf(scan);
}

/** A location with no pin is infinitely far. */
export function metersToPin(point: Point, location: Place): number {
  const pin = pointOf(location);
  return pin === null ? Infinity : metersBetween(point, pin);
}
