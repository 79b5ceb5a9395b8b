import { AGREEMENT_FIELDS } from '@tracking/domain/agreement';
import { SITE_FIELDS } from '@tracking/domain/import/fields';
import { nameKey } from '@tracking/domain/text';
import { anyOf } from '../../../db/conditions.ts';
import type { KnownAgreement } from './agreement-gaps.ts';
import type { ImportContext } from './context.ts';
import type { ListRow } from './decision.ts';
import type { SiteDetails } from './site-details.ts';

export interface MatchedAccount {
  id: string;
  name: string;
  customerNumber: string | null;
  active: boolean;
  /** It is created if a row that names it is stored. */
  isNew: boolean;
  /** By `nameKey`. */
  locations: Map<string, MatchedLocation>;
  /** What is stored, and what earlier rows have added. */
  agreement?: KnownAgreement;
  /** By `streetStart`. It is made when a row first needs it. */
  sitesByStreet?: Map<string, Set<MatchedLocation>>;
}

export interface MatchedLocation {
  id: string;
  name: string;
  active: boolean;
  isNew: boolean;
  /** Null for company storage. */
  account: MatchedAccount | null;
  stored?: Record<keyof SiteDetails, string | null>;
  /** From the rows, for a location that this import creates. */
  details?: SiteDetails;
}

interface PlaceMatch {
  account?: MatchedAccount;
  location?: MatchedLocation;
  /** Another name from the file, which means the same account. */
  accountName?: string;
}

/** The company's own, without those that this import creates. */
export interface KnownPlaces {
  /** By `nameKey`. */
  accounts: Map<string, MatchedAccount>;
  accountsByNumber: Map<string | null, MatchedAccount>;
  /** By `nameKey`: oldest first, and vehicles last. New ones follow, as they do in an account. */
  storage: Map<string, MatchedLocation>;
  /** What the user matched to each unknown name, by its key. */
  matches: Map<string, PlaceMatch>;
}

/** Loads every account and location that these rows may refer to. */
export async function loadPlaces(context: ImportContext, rows: ListRow[]): Promise<KnownPlaces> {
  const accounts = await loadAccounts(context, rows);
  const accountsById = new Map(accounts.map((account) => [account.id, account]));
  const accountIds = anyOf([...accountsById.keys()]);
  const locations = await context.db
    .selectFrom('locations')
    .select(['id', 'accountId', 'name', 'nameKey as key', 'active'])
    .select(SITE_FIELDS)
    .where('companyId', '=', context.companyId)
    .where((eb) => eb('accountId', 'is', null).or('accountId', '=', accountIds))
    .orderBy('isVehicle')
    .orderBy('createdAt')
    .orderBy('id')
    .execute();

  const storage = new Map<string, MatchedLocation>();
  const locationsById = new Map<string, MatchedLocation>();
  for (const { id, accountId, name, key, active, ...stored } of locations) {
    const account = accountsById.get(accountId ?? '') ?? null;
    const location = { id, name, active, account, stored, isNew: false };
    (account?.locations ?? storage).set(key, location);
    locationsById.set(id, location);
  }
  // Each batch loads the accounts afresh, so add the locations that earlier batches planned.
  for (const account of [null, ...accounts]) {
    for (const location of context.newLocations.get(account?.id ?? null) ?? []) {
      location.account = account;
      (account?.locations ?? storage).set(nameKey(location.name), location);
    }
  }

  const matches = new Map<string, PlaceMatch>();
  for (const { key, accountId, locationId, accountName } of context.choices.placeMatches) {
    const account = accountsById.get(accountId ?? '');
    matches.set(key, { account, location: locationsById.get(locationId ?? ''), accountName });
  }
  return {
    accounts: new Map(accounts.map((account) => [nameKey(account.name), account])),
    accountsByNumber: new Map(accounts.map((account) => [account.customerNumber, account])),
    storage,
    matches,
  };
}

async function loadAccounts(context: ImportContext, rows: ListRow[]): Promise<MatchedAccount[]> {
  const { db, companyId, choices, customers } = context;
  const named = [...rows.map(({ values }) => values), ...choices.placeMatches];
  const nameKeys = [...new Set(named.flatMap(({ accountName }) => accountName ?? []))].map(nameKey);
  const numbers = [
    ...new Set(rows.flatMap(({ values }) => values.customerNumber ?? [])),
    ...nameKeys.flatMap((key) => customers.numbers.get(key) ?? []),
  ];
  const matchedIds = await loadMatchedAccountIds(context);

  const accounts = await db
    .selectFrom('accounts')
    .select(['id', 'name', 'customerNumber', 'active'])
    .select(AGREEMENT_FIELDS)
    .where('companyId', '=', companyId)
    .where((eb) =>
      eb('nameKey', '=', anyOf(nameKeys))
        .or('customerNumber', '=', anyOf(numbers))
        .or('id', '=', anyOf(matchedIds)),
    )
    .execute();
  return accounts.map(({ id, name, customerNumber, active, ...agreement }) => {
    return { id, name, customerNumber, active, agreement, isNew: false, locations: new Map() };
  });
}

/** The accounts that the user has matched, and those of the locations that they have matched. */
async function loadMatchedAccountIds({ db, companyId, choices }: ImportContext): Promise<string[]> {
  const accountIds = choices.placeMatches.flatMap((match) => match.accountId ?? []);
  const locationIds = choices.placeMatches.flatMap((match) => match.locationId ?? []);
  if (locationIds.length === 0) return accountIds;

  const locations = await db
    .selectFrom('locations')
    .select('accountId')
    .where('companyId', '=', companyId)
    .where('id', '=', anyOf(locationIds))
    .execute();
  return [...accountIds, ...locations.flatMap((location) => location.accountId ?? [])];
}
