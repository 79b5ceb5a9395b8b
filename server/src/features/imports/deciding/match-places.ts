import { hash, randomUUID } from 'node:crypto';
import type { ImportValues } from '@tracking/domain/import/fields';
import { nameKey } from '@tracking/domain/text';
import type { ImportContext, Problems } from './decision.ts';
import type { MatchedLocation, MatchedAccount, KnownPlaces } from './load-places.ts';

/** For a row that names only an account, when that account has no location yet. */
const FIRST_LOCATION_NAME = 'Main location';

/** Either what was looked for, or why there is none. */
export interface Match<Found> {
  found?: Found;
  problems?: Problems;
}

/** No name means company storage, which is null. */
export function matchAccount(
  context: ImportContext,
  places: KnownPlaces,
  name: string | undefined,
): Match<MatchedAccount | null> {
  if (name === undefined) return { found: null };
  const known = places.accounts.get(nameKey(name));
  if (known && !known.isNew) return { found: known };

  const matched = places.matchedAccounts.get(noteUnknownPlace(context, name, null));
  if (matched) return { found: matched };
  if (!context.choices.createPlaces) {
    return { problems: { accountName: 'There is no account with this name.' } };
  }

  const locations = new Map<string, MatchedLocation>();
  const account = known ?? { id: randomUUID(), name, active: true, isNew: true, locations };
  places.accounts.set(nameKey(name), account);
  return { found: account };
}

/** The location that an asset's row assigns it to. */
export function matchLocation(
  context: ImportContext,
  places: KnownPlaces,
  values: ImportValues,
): Match<MatchedLocation> {
  const { found: account, problems } = matchAccount(context, places, values.accountName);
  if (account === undefined) return { problems };
  if (account?.active === false)
    return { problems: { accountName: 'This account is deactivated.' } };

  if (values.locationName !== undefined) {
    return matchLocationName(context, places, account, values.locationName);
  }
  return account === null ? firstStorage(places) : onlyLocation(context, places, account);
}

function firstStorage({ storage }: KnownPlaces): Match<MatchedLocation> {
  const found = storage.values().find((location) => location.active);
  if (found) return { found };
  return { problems: { locationName: 'There is no active storage location. Name a location.' } };
}

function onlyLocation(
  context: ImportContext,
  places: KnownPlaces,
  account: MatchedAccount,
): Match<MatchedLocation> {
  const existing = [...account.locations.values()].filter(
    (location) => location.active && !location.isNew,
  );
  const planned = context.newLocations.get(nameKey(account.name))?.values() ?? [];
  const names = existing.length > 0 ? existing.map((location) => location.name) : [...planned];

  if (names.length > 1) {
    return { problems: { locationName: `This account has ${names.length} locations. Name one.` } };
  }
  return matchLocationName(context, places, account, names[0] ?? FIRST_LOCATION_NAME);
}

function matchLocationName(
  context: ImportContext,
  places: KnownPlaces,
  account: MatchedAccount | null,
  name: string,
): Match<MatchedLocation> {
  const siblings = account?.locations ?? places.storage;
  const known = siblings.get(nameKey(name));
  if (known && !known.isNew) return ifActive(known);

  // The locations of an unknown account are not listed: they are created with it.
  if (!account?.isNew) {
    const key = noteUnknownPlace(context, account?.name ?? null, name);
    const matched = places.matchedLocations.get(key);
    if (matched) return ifActive(matched);
  }
  if (!context.choices.createPlaces) {
    const subject = account ? 'This account has no location' : 'There is no storage location';
    return { problems: { locationName: `${subject} with this name.` } };
  }
  if (known) return { found: known };

  const location = { id: randomUUID(), name, active: true, isNew: true, account };
  siblings.set(nameKey(name), location);
  if (account) noteNewLocation(context, account, name);
  return { found: location };
}

function ifActive(location: MatchedLocation): Match<MatchedLocation> {
  if (location.active) return { found: location };
  return { problems: { locationName: 'This location is deactivated.' } };
}

/** Counts one more row that names an unknown account or location, and gives its key. */
function noteUnknownPlace(
  { unknownPlaces }: ImportContext,
  accountName: string | null,
  locationName: string | null,
): string {
  const names = [nameKey(accountName ?? ''), nameKey(locationName ?? '')];
  const key = hash('sha1', JSON.stringify(names));
  const missing = locationName === null ? 'account' : 'location';

  const entry = unknownPlaces.get(key) ?? { key, missing, accountName, locationName, rowCount: 0 };
  entry.rowCount += 1;
  unknownPlaces.set(key, entry);
  return key;
}

function noteNewLocation(
  { newLocations }: ImportContext,
  account: MatchedAccount,
  name: string,
): void {
  const names = newLocations.get(nameKey(account.name)) ?? new Map<string, string>();
  names.set(nameKey(name), name);
  newLocations.set(nameKey(account.name), names);
}
