// A flat sheet also fills the empty fields of accounts and locations that exist. It replaces none.
import { compareAddresses } from '@tracking/domain/import/compare-addresses';
import { SITE_FIELDS, type ImportValues } from '@tracking/domain/import/fields';
import { nameKey } from '@tracking/domain/text';
import type { ImportContext } from './context.ts';
import { isAccepted, type DecidedRow, type ListRow } from './decision.ts';
import type { KnownPlaces, MatchedAccount, MatchedLocation } from './load-places.ts';
import type { SiteDetails } from './site-details.ts';
import { indexByStreet } from './sites-by-street.ts';
import { customerKey } from './survey-customers.ts';

const TOWN_FIELDS = ['city', 'state', 'postalCode'];

export type PlaceFills = SiteDetails & Pick<ImportValues, 'customerNumber'>;

export interface FillPlan {
  location: MatchedLocation;
  fills: PlaceFills;
}

/** What the row adds to the place where it leaves its asset. Later rows find those gaps filled. */
export function fillPlaceGaps(
  context: ImportContext,
  places: KnownPlaces,
  given: ListRow,
  decided: DecidedRow,
): FillPlan | undefined {
  const location = findLocation(places, decided);
  if (!location || !context.choices.updateExisting) return undefined;
  // The commit fills no more than the preview showed.
  const offered = context.isPreview ? offeredBy(context, given, location) : (given.fills ?? {});

  const fills: PlaceFills = siteGaps(location, offered);
  location.stored &&= { ...location.stored, ...fills };
  indexByStreet(location);

  const { account } = location;
  const { customerNumber } = offered;
  const lacksNumber = account?.customerNumber === null && !account.isNew;
  if (lacksNumber && customerNumber && isFree(context, places, customerNumber)) {
    fills.customerNumber = customerNumber;
    account.customerNumber = customerNumber;
    places.accountsByNumber.set(customerNumber, account);
  }
  return Object.keys(fills).length > 0 ? { location, fills } : undefined;
}

/** A row that changes only its place is an update too. */
export function showFills(row: DecidedRow, fills: Omit<ImportValues, 'extra'>): DecidedRow {
  const filled = { ...row, values: { ...row.values, ...fills } };
  if (row.outcome === 'new') return filled;
  const empty = Object.fromEntries(Object.keys(fills).map((field) => [field, null]));
  return {
    ...filled,
    outcome: 'updated',
    oldValues: { ...row.oldValues, ...empty },
    mergedValues: { ...row.mergedValues, ...fills },
  };
}

function findLocation(places: KnownPlaces, row: DecidedRow): MatchedLocation | undefined {
  if (!isAccepted(row)) return undefined;
  const { accountName, locationName } = row.mergedValues ?? row.values;
  const siblings = accountName
    ? places.accounts.get(nameKey(String(accountName)))?.locations
    : places.storage;
  return siblings?.get(nameKey(String(locationName)));
}

/** The row's own cells, if they are about this place: an export's row may name an earlier one. */
function offeredBy(
  { columns, customers }: ImportContext,
  row: ListRow,
  { account, name }: MatchedLocation,
): PlaceFills {
  if (!isRowOfAccount(row, account)) return {};

  const { values } = row;
  const { locationName } = values;
  const meansSite =
    locationName === undefined
      ? account !== null && !customers.withSeveralSites.has(customerKey(values))
      : nameKey(locationName) === nameKey(name);
  const offered: PlaceFills = {};
  for (const field of [...(meansSite ? SITE_FIELDS : []), 'customerNumber'] as const) {
    if (columns.some((column) => column.field === field)) offered[field] = values[field];
  }
  return offered;
}

/** Null is storage, which a row means by naming no account. */
export function isRowOfAccount({ values }: ListRow, account: MatchedAccount | null): boolean {
  const { accountName, customerNumber } = values;
  if (account === null) return accountName === undefined && customerNumber === undefined;
  return (
    nameKey(accountName ?? '') === nameKey(account.name) ||
    customerNumber === account.customerNumber
  );
}

function siteGaps({ stored }: MatchedLocation, offered: SiteDetails): SiteDetails {
  if (!stored || compareAddresses(stored, offered) === 'different') return {};
  const gaps: SiteDetails = {};
  for (const field of SITE_FIELDS) {
    const wouldRepeat = TOWN_FIELDS.includes(field) && mayHoldTown(stored.address, offered.address);
    if (offered[field] && stored[field] === null && !wouldRepeat) gaps[field] = offered[field];
  }
  return gaps;
}

/** A whole address may be stored as the street: "12 Main St, Dover, NJ". */
function mayHoldTown(stored: string | null, street: string | undefined): boolean {
  if (stored === null) return false;
  if (street === undefined) return stored.includes(',');
  return compareAddresses({ address: stored }, { address: street }) !== 'same';
}

function isFree(context: ImportContext, places: KnownPlaces, customerNumber: string): boolean {
  return (
    !places.accountsByNumber.has(customerNumber) && !context.newAccountsByNumber.has(customerNumber)
  );
}
