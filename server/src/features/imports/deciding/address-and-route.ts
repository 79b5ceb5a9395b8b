import { meansUnknown } from '@tracking/domain/import/column';
import { nameKey } from '@tracking/domain/text';
import type { ImportContext, Problems, ListRow, AddressAndRoute } from './decision.ts';
import type { MatchedLocation } from './load-places.ts';

/** Two addresses may be two sites, whose assets must not be measured against one pin. */
export function checkAddress(
  { newLocationDetails }: ImportContext,
  location: MatchedLocation,
  row: ListRow,
): Problems {
  const { address } = detailsOf(row);
  if (address === undefined) return {};
  const earlier = newLocationDetails.get(keyOf(location))?.address;
  if (earlier === undefined || nameKey(earlier) === nameKey(address)) return {};
  return {
    address: `An earlier row puts this location at "${earlier}". Give the same address, or another location's name.`,
  };
}

/**
 * Puts the location's full name in the row, so that the commit finds the one that the preview
 * showed. A location that this import creates takes the first address and route that its rows give.
 */
export function withLocation(
  { newLocationDetails }: ImportContext,
  location: MatchedLocation,
  row: ListRow,
): ListRow {
  const { address, route, ...ownValues } = row.values;
  const values = { ...ownValues, accountName: location.account?.name, locationName: location.name };
  const given = detailsOf(row);
  const givesDetails = given.address !== undefined || given.route !== undefined;
  const describesPlace = row.describesPlace ?? (location.isNew && givesDetails);
  if (!describesPlace) return { ...row, values };

  const earlier = newLocationDetails.get(keyOf(location));
  location.details = {
    address: earlier?.address ?? given.address,
    route: earlier?.route ?? given.route,
  };
  newLocationDetails.set(keyOf(location), location.details);
  return { ...row, values: { ...values, ...location.details }, describesPlace };
}

function detailsOf({ values: { address = '', route = '' } }: ListRow): AddressAndRoute {
  return {
    address: meansUnknown(address) ? undefined : address,
    route: meansUnknown(route) ? undefined : route,
  };
}

function keyOf({ account, name }: MatchedLocation): string {
  return JSON.stringify([nameKey(account?.name ?? ''), nameKey(name)]);
}
