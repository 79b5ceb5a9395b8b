import { wholeAddress, type AddressParts } from '@tracking/domain/address';
import {
  formatDistance,
  metersBetween,
  pointOf,
  type DistanceUnit,
  type Point,
} from '@tracking/domain/distance';
import { FIRST_LOCATION_NAME, fullPlaceName, STORAGE } from '@tracking/domain/place-name';
import type { NamedLocation } from '@tracking/domain/schemas/location';
import type { Site } from '../../store/cache/read-sites.ts';

/** People know a stop by the customer's name. */
export function siteHeading(site: Site): string {
  return site.accountName ?? STORAGE;
}

/** Which of the customer's sites is meant. Null where the heading says it all. */
export function whichSite(site: Site): string | null {
  return site.isOnlySite || site.name === siteHeading(site) ? null : site.name;
}

/** A place in one line. "Main location" is left out, since nobody calls it that. */
export function placeName(accountName: string | null, locationName: string): string {
  if (accountName !== null && locationName === FIRST_LOCATION_NAME) return accountName;
  return fullPlaceName(accountName, locationName);
}

/** For where a location has two lines: whose it is and then which, or the name of a van or depot. */
export function titleAndLineOf({ accountName, name }: NamedLocation): [string, string | null] {
  if (accountName === null) return [name, 'Company storage'];
  return [accountName, name === FIRST_LOCATION_NAME ? null : name];
}

/** The heading and the site in one line. */
export function shortSiteName(site: Site): string {
  return site.isOnlySite ? siteHeading(site) : fullPlaceName(site.accountName, site.name);
}

/** An address without what the name above it says already. An import names a site by its street. */
export function addressUnder(name: string | null, place: AddressParts): string | null {
  const whole = wholeAddress(place);
  if (name === whole) return null;
  return name === place.address ? wholeAddress({ ...place, address: null }) : whole;
}

export function distanceTo(site: Site, from: Point | null, unit: DistanceUnit): string | null {
  const pin = pointOf(site);
  return from && pin && formatDistance(metersBetween(from, pin), unit);
}
