import type { AddressParts } from '@tracking/domain/address';
import { compareAddresses, streetStart } from '@tracking/domain/import/compare-addresses';
import type { MatchedAccount, MatchedLocation } from './load-places.ts';

export function addressOf({ details, stored }: MatchedLocation): AddressParts {
  return details ?? stored ?? {};
}

/** A chain can have thousands of sites, which are too many to compare with each row. */
export function findSitesAt(account: MatchedAccount, address: AddressParts): MatchedLocation[] {
  if (!account.sitesByStreet) {
    account.sitesByStreet = new Map();
    for (const location of account.locations.values()) indexByStreet(location);
  }
  const candidates = [...(account.sitesByStreet.get(streetStart(address)) ?? [])];
  return candidates.filter(
    (site) => site.active && compareAddresses(addressOf(site), address) === 'same',
  );
}

/** Call this when a row has given a location more of its address. */
export function indexByStreet(location: MatchedLocation): void {
  const index = location.account?.sitesByStreet;
  if (!index) return;
  const street = streetStart(addressOf(location));
  index.set(street, (index.get(street) ?? new Set()).add(location));
}
