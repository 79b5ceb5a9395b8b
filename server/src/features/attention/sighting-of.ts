import { isGoodFix, metersFromPlace, metersIfFar } from '@tracking/domain/distance';
import type { NearbyPlace, Sighting } from '@tracking/domain/schemas/attention';
import type { Scan } from '@tracking/domain/schemas/scan';
import { seenAt, usablePointOf } from '@tracking/domain/seen-at';
import type { NamedKnownLocation } from '@tracking/domain/whereabouts';

interface LocatedScan extends Pick<
  Scan,
  'id' | 'kind' | 'scannedAt' | 'lat' | 'lng' | 'accuracyM' | 'mocked'
> {
  memberName: string | null;
  locationId: string | null;
  visitedLocationId: string | null;
  /** The active locations nearest to it, in that order, however far they are. */
  nearestIds: string[];
}

type LocationsById = Map<string | null, NamedKnownLocation>;

/** Describes a scan by location names. `locations` has each location that the scan refers to. */
export function sightingOf(
  scan: LocatedScan,
  locations: LocationsById,
  radiusMeters: number,
): Sighting {
  const possibleIds = [scan.visitedLocationId, scan.locationId, ...scan.nearestIds];
  const possible = possibleIds.flatMap((id) => locations.get(id) ?? []);
  const location = seenAt(scan, possible, radiusMeters);
  const own = locations.get(scan.locationId);
  const visited = location?.id === scan.visitedLocationId ? location : null;

  return {
    scanId: scan.id,
    scannedAt: scan.scannedAt,
    memberName: scan.memberName,
    lowAccuracy: scan.lat !== null && !isGoodFix(scan.accuracyM),
    place: location ? placeOf(scan, location) : null,
    spot: usablePointOf(scan, radiusMeters),
    offSiteM: own ? metersIfFar(scan, own, radiusMeters) : null,
    candidates: candidateLocations(scan, locations, visited, radiusMeters)
      .map((candidate) => placeOf(scan, candidate))
      .toSorted((a, b) => (a.distanceM ?? 0) - (b.distanceM ?? 0)),
  };
}

function candidateLocations(
  scan: LocatedScan,
  locations: LocationsById,
  visited: NamedKnownLocation | null,
  radiusMeters: number,
): NamedKnownLocation[] {
  const inRange = scan.nearestIds
    .flatMap((id) => locations.get(id) ?? [])
    .filter((location) => isGoodFix(scan.accuracyM) && isWithin(radiusMeters, scan, location));

  return visited?.active && !inRange.includes(visited) ? [visited, ...inRange] : inRange;
}

function isWithin(radiusMeters: number, scan: LocatedScan, location: NamedKnownLocation): boolean {
  const distanceM = metersFromPlace(scan, location);
  return distanceM !== null && distanceM <= radiusMeters;
}

function placeOf(scan: LocatedScan, location: NamedKnownLocation): NearbyPlace {
  return {
    locationId: location.id,
    locationName: location.name,
    accountId: location.accountId,
    accountName: location.accountName,
    distanceM: metersFromPlace(scan, location),
    visited: location.id === scan.visitedLocationId,
  };
}
