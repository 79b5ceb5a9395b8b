import { wholeAddress } from '@tracking/domain/address';
import { compareAddresses } from '@tracking/domain/import/compare-addresses';
import { SITE_FIELDS, type ImportValues } from '@tracking/domain/import/fields';
import type { Hold } from '@tracking/domain/schemas/import';
import { nameKey } from '@tracking/domain/text';
import type { ListRow, Problems } from './decision.ts';
import type { MatchedLocation } from './load-places.ts';
import { indexByStreet } from './sites-by-street.ts';

export type SiteDetails = Pick<ImportValues, (typeof SITE_FIELDS)[number]>;

/** Two addresses may be two sites, whose assets must not be measured against one pin. */
export function checkAddress(location: MatchedLocation, { values }: ListRow): Problems {
  const earlier = location.details;
  if (!earlier || compareAddresses(earlier, values) !== 'different') return {};
  return {
    address: `An earlier row puts this location at "${wholeAddress(earlier)}". Give the same address, or another location's name.`,
  };
}

/** The same check for a location that exists, unless the user matched the row to it by hand. */
export function holdsOfAddress(location: MatchedLocation, { values }: ListRow): Hold[] {
  const { name, stored = {} } = location;
  const isFoundByName = nameKey(values.locationName ?? '') === nameKey(name);
  if (!isFoundByName || compareAddresses(stored, values) !== 'different') return [];
  const message = `${name} is at ${wholeAddress(stored)}, but this row says ${wholeAddress(values)}.`;
  return [{ reason: 'otherAddress', message }];
}

/**
 * Puts the location's full name in the row, so that the commit finds the one that the preview
 * showed. A location that this import creates takes the first of each detail that its rows give.
 */
export function withLocation(location: MatchedLocation, row: ListRow): ListRow {
  const values: ImportValues = {
    ...row.values,
    accountName: location.account?.name,
    customerNumber: location.account?.customerNumber ?? undefined,
    locationName: location.name,
  };
  const givenFields = SITE_FIELDS.filter((field) => row.values[field] !== undefined);
  const describesPlace = row.describesPlace ?? (location.isNew && givenFields.length > 0);
  if (!describesPlace) {
    for (const field of givenFields) values[field] = undefined;
    return { ...row, values };
  }

  const details = { ...location.details };
  for (const field of givenFields) details[field] ??= row.values[field];
  location.details = details;
  indexByStreet(location);
  return { ...row, values: { ...values, ...details }, describesPlace };
}
