import { isGoodFix, metersFromPlace, type Place } from '@tracking/domain/distance';
import type { NearbyPlace, Sighting } from '@tracking/domain/schemas/attention';
import type { NamedLocation } from '@tracking/domain/schemas/location';
import type { Scan } from '@tracking/domain/schemas/scan';

export type Site = Place &
  Pick<NamedLocation, 'id' | 'name' | 'accountId' | 'accountName' | 'active'>;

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

type Sites = Map<string | null, Site>;

/** Tells a scan by the names of places. `sites` has each location that the scan refers to. */
export function sightingOf(scan: LocatedScan, sites: Sites, radiusMeters: number): Sighting {
  const site = mostTellingSite(scan, sites, radiusMeters);
  return {
    scanId: scan.id,
    scannedAt: scan.scannedAt,
    memberName: scan.memberName,
    lowAccuracy: scan.lat !== null && !isGoodFix(scan.accuracyM),
    place: site ? placeOf(scan, site) : null,
    candidates: candidateSites(scan, sites, radiusMeters)
      .map((candidate) => placeOf(scan, candidate))
      .toSorted((a, b) => (a.distanceM ?? 0) - (b.distanceM ?? 0)),
  };
}

/** The driver's word comes first, then the asset's own location, even if a neighbour is nearer. */
function mostTellingSite(scan: LocatedScan, sites: Sites, radiusMeters: number): Site | undefined {
  const visited = sites.get(scan.visitedLocationId);
  if (visited) return visited;

  const own = sites.get(scan.locationId);
  if (own && (scan.kind === 'move' || isWithin(radiusMeters, scan, own))) return own;

  const [nearestId = null] = scan.nearestIds;
  return sites.get(nearestId);
}

function candidateSites(scan: LocatedScan, sites: Sites, radiusMeters: number): Site[] {
  const inRange = scan.nearestIds
    .flatMap((id) => sites.get(id) ?? [])
    .filter((site) => isGoodFix(scan.accuracyM) && isWithin(radiusMeters, scan, site));

  const visited = sites.get(scan.visitedLocationId);
  return visited?.active && !inRange.includes(visited) ? [visited, ...inRange] : inRange;
}

function isWithin(radiusMeters: number, scan: LocatedScan, site: Site): boolean {
  const distanceM = metersFromPlace(scan, site);
  return distanceM !== null && distanceM <= radiusMeters;
}

function placeOf(scan: LocatedScan, site: Site): NearbyPlace {
  return {
    locationId: site.id,
    locationName: site.name,
    accountId: site.accountId,
    accountName: site.accountName,
    distanceM: metersFromPlace(scan, site),
    visited: site.id === scan.visitedLocationId,
  };
}
