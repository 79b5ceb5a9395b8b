import { isGoodFix, metersFromPlace, metersIfFar, type Place } from '@tracking/domain/distance';
import type { NearbyPlace, Sighting } from '@tracking/domain/schemas/attention';
import type { NamedLocation } from '@tracking/domain/schemas/location';
import type { Scan } from '@tracking/domain/schemas/scan';
import { seenAt, usablePointOf } from '@tracking/domain/seen-at';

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

/** Describes a scan by location names. `sites` has each location that the scan refers to. */
export function sightingOf(scan: LocatedScan, sites: Sites, radiusMeters: number): Sighting {
  const possibleIds = [scan.visitedLocationId, scan.locationId, ...scan.nearestIds];
  const possibleSites = possibleIds.flatMap((id) => sites.get(id) ?? []);
  const site = seenAt(scan, possibleSites, radiusMeters);
  const ownSite = sites.get(scan.locationId);
  const visitedSite = site?.id === scan.visitedLocationId ? site : null;

  return {
    scanId: scan.id,
    scannedAt: scan.scannedAt,
    memberName: scan.memberName,
    lowAccuracy: scan.lat !== null && !isGoodFix(scan.accuracyM),
    place: site ? placeOf(scan, site) : null,
    spot: usablePointOf(scan, radiusMeters),
    offSiteM: ownSite ? metersIfFar(scan, ownSite, radiusMeters) : null,
    candidates: candidateSites(scan, sites, visitedSite, radiusMeters)
      .map((candidate) => placeOf(scan, candidate))
      .toSorted((a, b) => (a.distanceM ?? 0) - (b.distanceM ?? 0)),
  };
}

function candidateSites(
  scan: LocatedScan,
  sites: Sites,
  visited: Site | null,
  radiusMeters: number,
): Site[] {
  const inRange = scan.nearestIds
    .flatMap((id) => sites.get(id) ?? [])
    .filter((site) => isGoodFix(scan.accuracyM) && isWithin(radiusMeters, scan, site));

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
