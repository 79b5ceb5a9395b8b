import { hash, randomUUID } from 'node:crypto';
import type { ImportValues } from '@tracking/domain/import/fields';
import { nameKey } from '@tracking/domain/text';
import type { Deciding, Faults } from './decision.ts';
import type { Place, PlaceAccount, Places } from './load-places.ts';

/** Where a row goes that names only an account, which has no location yet. */
const FIRST_LOCATION_NAME = 'Main location';

/** Either what was looked for, or why there is none. */
export interface Match<Found> {
  found?: Found;
  faults?: Faults;
}

/** No name means company storage, which is null. */
export function matchAccount(
  deciding: Deciding,
  places: Places,
  name: string | undefined,
): Match<PlaceAccount | null> {
  if (name === undefined) return { found: null };
  const known = places.accounts.get(nameKey(name));
  if (known && !known.isNew) return { found: known };

  const matched = places.matchedAccounts.get(noteUnknownPlace(deciding, name, null));
  if (matched) return { found: matched };
  if (!deciding.choices.createPlaces) {
    return { faults: { accountName: 'There is no account with this name.' } };
  }

  const locations = new Map<string, Place>();
  const account = known ?? { id: randomUUID(), name, active: true, isNew: true, locations };
  places.accounts.set(nameKey(name), account);
  return { found: account };
}

/** The location that an asset's row assigns it to. */
export function matchPlace(deciding: Deciding, places: Places, values: ImportValues): Match<Place> {
  const { found: account, faults } = matchAccount(deciding, places, values.accountName);
  if (account === undefined) return { faults };
  if (account?.active === false) return { faults: { accountName: 'This account is deactivated.' } };

  if (values.locationName !== undefined) {
    return matchLocation(deciding, places, account, values.locationName);
  }
  return account === null ? firstStorage(places) : onlyLocation(deciding, places, account);
}

function firstStorage({ storage }: Places): Match<Place> {
  const found = storage.values().find((place) => place.active);
  if (found) return { found };
  return { faults: { locationName: 'There is no active storage location. Name a location.' } };
}

function onlyLocation(deciding: Deciding, places: Places, account: PlaceAccount): Match<Place> {
  const existing = [...account.locations.values()].filter((place) => place.active && !place.isNew);
  const planned = deciding.newLocations.get(nameKey(account.name))?.values() ?? [];
  const names = existing.length > 0 ? existing.map((place) => place.name) : [...planned];

  if (names.length > 1) {
    return { faults: { locationName: `This account has ${names.length} locations. Name one.` } };
  }
  return matchLocation(deciding, places, account, names[0] ?? FIRST_LOCATION_NAME);
}

function matchLocation(
  deciding: Deciding,
  places: Places,
  account: PlaceAccount | null,
  name: string,
): Match<Place> {
  const siblings = account?.locations ?? places.storage;
  const known = siblings.get(nameKey(name));
  if (known && !known.isNew) return ifActive(known);

  // The locations of an unknown account are not listed: they are created with it.
  if (!account?.isNew) {
    const key = noteUnknownPlace(deciding, account?.name ?? null, name);
    const matched = places.matchedLocations.get(key);
    if (matched) return ifActive(matched);
  }
  if (!deciding.choices.createPlaces) {
    const lack = account ? 'This account has no location' : 'There is no storage location';
    return { faults: { locationName: `${lack} with this name.` } };
  }
  if (known) return { found: known };

  const place = { id: randomUUID(), name, active: true, isNew: true, account };
  siblings.set(nameKey(name), place);
  if (account) noteNewLocation(deciding, account, name);
  return { found: place };
}

function ifActive(place: Place): Match<Place> {
  if (place.active) return { found: place };
  return { faults: { locationName: 'This location is deactivated.' } };
}

/** Counts one more row for the place, and gives its key. */
function noteUnknownPlace(
  { unknownPlaces }: Deciding,
  accountName: string | null,
  locationName: string | null,
): string {
  const names = [nameKey(accountName ?? ''), nameKey(locationName ?? '')];
  const key = hash('sha1', JSON.stringify(names));
  const missing = locationName === null ? 'account' : 'location';

  const place = unknownPlaces.get(key) ?? { key, missing, accountName, locationName, rowCount: 0 };
  place.rowCount += 1;
  unknownPlaces.set(key, place);
  return key;
}

function noteNewLocation({ newLocations }: Deciding, account: PlaceAccount, name: string): void {
  const names = newLocations.get(nameKey(account.name)) ?? new Map<string, string>();
  names.set(nameKey(name), name);
  newLocations.set(nameKey(account.name), names);
}
