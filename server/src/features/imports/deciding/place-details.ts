import { saysNotKnown } from '@tracking/domain/import/column';
import { nameKey } from '@tracking/domain/text';
import type { Deciding, Faults, ListRow, PlaceDetails } from './decision.ts';
import type { Place } from './load-places.ts';

/** Two addresses may be two sites, whose assets must not be measured against one pin. */
export function checkAddress({ placeDetails }: Deciding, place: Place, row: ListRow): Faults {
  const { address } = detailsOf(row);
  if (address === undefined) return {};
  const earlier = placeDetails.get(keyOf(place))?.address;
  if (earlier === undefined || nameKey(earlier) === nameKey(address)) return {};
  return {
    address: `An earlier row puts this location at "${earlier}". Give the same address, or another location's name.`,
  };
}

/**
 * Names the place in full, so that the commit finds the very one that the preview showed. A
 * location that this import creates takes the first address and route that its rows give.
 */
export function placeRow({ placeDetails }: Deciding, place: Place, row: ListRow): ListRow {
  const { address, route, ...ownValues } = row.values;
  const values = { ...ownValues, accountName: place.account?.name, locationName: place.name };
  const given = detailsOf(row);
  const givesDetails = given.address !== undefined || given.route !== undefined;
  const describesPlace = row.describesPlace ?? (place.isNew && givesDetails);
  if (!describesPlace) return { ...row, values };

  const earlier = placeDetails.get(keyOf(place));
  place.details = {
    address: earlier?.address ?? given.address,
    route: earlier?.route ?? given.route,
  };
  placeDetails.set(keyOf(place), place.details);
  return { ...row, values: { ...values, ...place.details }, describesPlace };
}

function detailsOf({ values: { address = '', route = '' } }: ListRow): PlaceDetails {
  return {
    address: saysNotKnown(address) ? undefined : address,
    route: saysNotKnown(route) ? undefined : route,
  };
}

function keyOf({ account, name }: Place): string {
  return JSON.stringify([nameKey(account?.name ?? ''), nameKey(name)]);
}
