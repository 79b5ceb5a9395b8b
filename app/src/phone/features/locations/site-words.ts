import { formatDistance, metersBetween, pointOf, type Point } from '@tracking/domain/distance';
import { fullPlaceName, STORAGE } from '@tracking/domain/place-name';
import type { Site } from '../../store/cache/read-sites.ts';

/** People know a stop by the customer's name. */
export function siteHeading(site: Site): string {
  return site.accountName ?? STORAGE;
}

/** Which of the customer's sites is meant. Null where the heading says it all. */
export function whichSite(site: Site): string | null {
  return site.isOnlySite || site.name === siteHeading(site) ? null : site.name;
}

/** The heading and the site in one line. */
export function shortSiteName(site: Site): string {
  return site.isOnlySite ? siteHeading(site) : fullPlaceName(site.accountName, site.name);
}

export function distanceTo(site: Site, from: Point | null): string | null {
  const pin = pointOf(site);
  return from && pin && formatDistance(metersBetween(from, pin));
}
