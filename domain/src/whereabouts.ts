import { metersIfFar, pointOf, type Point } from './distance.ts';
import type { NamedLocation } from './schemas/location.ts';
import type { Scan, Whereabouts } from './schemas/scan.ts';
import type { Tracking } from './schemas/tracking.ts';
import { seenAt, type KnownLocation, type LocatedScan } from './seen-at.ts';
import { wasPlacedByLastScan } from './tracking.ts';

export type NamedKnownLocation = KnownLocation &
  Pick<NamedLocation, 'name' | 'accountId' | 'accountName'>;

/** What a history says of a scan that was made away from its asset's location. */
export function whereaboutsOf(
  scan: LocatedScan & Partial<Pick<Scan, 'kind'>>,
  locations: NamedKnownLocation[],
  radiusMeters: number,
): Whereabouts {
  // A not-found report says where the asset was not.
  if (scan.kind === 'missing') return { seenAt: null, offSiteM: null };

  const own = locations.find(({ id }) => id === scan.locationId);
  const offSiteM = own ? metersIfFar(scan, own, radiusMeters) : null;
  const location = seenAt(scan, locations, radiusMeters);
  if (location === null || location.id === scan.locationId) return { seenAt: null, offSiteM };

  const { id: locationId, name: locationName, accountId, accountName } = location;
  return { seenAt: { locationId, locationName, accountId, accountName }, offSiteM };
}

/** An asset's last scan, set against the location that it is assigned to now. */
export function lastScanOf(asset: Tracking): LocatedScan & Pick<Scan, 'placedAsset'> {
  return {
    lat: asset.lastLat,
    lng: asset.lastLng,
    accuracyM: asset.lastAccuracyM,
    locationId: asset.locationId,
    visitedLocationId: asset.lastVisitedLocationId,
    placedAsset: wasPlacedByLastScan(asset),
  };
}

/** The spot to give directions to, if the scan was made away from its asset's location. */
export function offSiteSpotOf(
  scan: Whereabouts & Pick<Scan, 'lat' | 'lng' | 'placedAsset'> & { mocked?: boolean },
): Point | null {
  const isOffSite = scan.offSiteM !== null || isStray(scan);
  return isOffSite ? pointOf(scan) : null;
}

/** A pickup is made at another location too, but nothing has gone astray. */
export function isStray(scan: Pick<Scan, 'seenAt' | 'placedAsset'>): boolean {
  return scan.seenAt !== null && !scan.placedAsset;
}

/** A web map with a marker on the spot. It needs no token. */
export function mapUrlOf({ lat, lng }: Point): string {
  return `https://www.google.com/maps/search/?api=1&query=${lat.toFixed(5)}%2C${lng.toFixed(5)}`;
}
