import { randomUUID } from 'node:crypto';
import { wholeAddress } from '@tracking/domain/address';
import { compareAddresses, hasAddress } from '@tracking/domain/import/compare-addresses';
import type { ImportValues } from '@tracking/domain/import/fields';
import { FIRST_LOCATION_NAME } from '@tracking/domain/place-name';
import { nameKey } from '@tracking/domain/text';
import type { ImportContext } from './context.ts';
import type { ListRow } from './decision.ts';
import type { MatchedLocation, MatchedAccount, KnownPlaces } from './load-places.ts';
import { matchAccount, type Match } from './match-account.ts';
import { checkAddress } from './site-details.ts';
import { addressOf, findSitesAt } from './sites-by-street.ts';
import { customerKey } from './survey-customers.ts';
import { noteUnknownLocation, noteUnknownPlace } from './unknown-places.ts';

const LONGEST_NAME = 200;

/** The location that an asset's row assigns it to. */
export function matchLocation(
  context: ImportContext,
  places: KnownPlaces,
  row: ListRow,
): Match<MatchedLocation> {
  // A name that could not be read must not be taken for an empty cell, which means storage.
  const placeFields = ['accountName', 'customerNumber', 'locationName', 'row'];
  if (placeFields.some((field) => field in row.errors)) return {};

  const { found: account, problems } = matchAccount(context, places, row);
  if (account === undefined) return { problems };
  if (account?.active === false) {
    return { problems: { accountName: 'This account is deactivated.' } };
  }

  const name = row.values.locationName;
  const named = (account?.locations ?? places.storage).get(nameKey(name ?? ''));
  if (name !== undefined && !named) noteUnknownLocation(context, row, account, name);

  const match = matchWithin(context, places, account, row.values);
  return match.found ? { ...match, problems: checkAddress(match.found, row) } : match;
}

function matchWithin(
  context: ImportContext,
  places: KnownPlaces,
  account: MatchedAccount | null,
  values: ImportValues,
): Match<MatchedLocation> {
  if (values.locationName !== undefined) {
    return matchLocationName(context, places, account, values.locationName);
  }
  if (account === null) return firstStorage(places);

  const names = hasAddress(values) ? sitesAt(context, account, values) : sitesOf(account);
  if (names.length > 1) {
    return { problems: { locationName: `This account has ${names.length} locations. Name one.` } };
  }
  return matchLocationName(context, places, account, names[0] ?? FIRST_LOCATION_NAME);
}

function firstStorage({ storage }: KnownPlaces): Match<MatchedLocation> {
  const found = storage.values().find((location) => location.active && !location.isNew);
  if (found) return { found };
  return { problems: { locationName: 'There is no active storage location. Name a location.' } };
}

/** The names of the locations that an account alone may mean. */
function sitesOf(account: MatchedAccount): string[] {
  const active = [...account.locations.values()].filter((location) => location.active);
  const existing = active.filter((location) => !location.isNew);
  return (existing.length > 0 ? existing : active).map(({ name }) => name);
}

/** The names of the locations that may be at this address, or else the name for a new one. */
function sitesAt(context: ImportContext, account: MatchedAccount, values: ImportValues): string[] {
  const same = findSitesAt(account, values);
  if (same.length > 0) return same.map(({ name }) => name);

  if (!context.customers.withSeveralSites.has(customerKey(values))) {
    const active = [...account.locations.values()].filter((site) => site.active);
    if (active.length === 0) return [FIRST_LOCATION_NAME];
    const unknown = active.filter(
      (site) => compareAddresses(addressOf(site), values) === 'unknown',
    );
    if (unknown.length > 0) return unknown.map(({ name }) => name);
  }
  return [nameAfterAddress(account, values)];
}

/** The street, unless another site has that name, as one in the next town may. */
function nameAfterAddress(account: MatchedAccount, values: ImportValues): string {
  const whole = wholeAddress(values) ?? '';
  const short = values.address ?? values.city ?? whole;
  const namesake = account.locations.get(nameKey(short));
  const isTaken = namesake && compareAddresses(addressOf(namesake), values) === 'different';
  return (isTaken ? whole : short).slice(0, LONGEST_NAME).toWellFormed().trim();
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
    const matched = places.matches.get(key)?.location;
    if (matched) return ifActive(matched);
  }
  if (!context.choices.createPlaces) {
    const subject = account ? 'This account has no location' : 'There is no storage location';
    return { problems: { locationName: `${subject} with this name.` } };
  }
  if (known) return { found: known };

  const location = { id: randomUUID(), name, active: true, isNew: true, account };
  siblings.set(nameKey(name), location);
  const planned = context.newLocations.get(account?.id ?? null) ?? [];
  planned.push(location);
  context.newLocations.set(account?.id ?? null, planned);
  return { found: location };
}

function ifActive(location: MatchedLocation): Match<MatchedLocation> {
  if (location.active) return { found: location };
  return { problems: { locationName: 'This location is deactivated.' } };
}
