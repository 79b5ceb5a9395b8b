import { nameKey } from '@tracking/domain/text';
import { anyOf } from '../../../db/conditions.ts';
import type { Deciding, ListRow, PlaceDetails } from './decision.ts';

export interface PlaceAccount {
  id: string;
  name: string;
  active: boolean;
  /** It is created if a row that names it is stored. */
  isNew: boolean;
  /** By the keys of their names. */
  locations: Map<string, Place>;
}

export interface Place {
  id: string;
  name: string;
  active: boolean;
  isNew: boolean;
  /** Null for company storage. */
  account: PlaceAccount | null;
  /** What the rows say about it, if it is this import that creates it. */
  details?: PlaceDetails;
}

export interface Places {
  /** By the keys of their names. */
  accounts: Map<string, PlaceAccount>;
  /** By the keys of their names: oldest first, and vehicles last. */
  storage: Map<string, Place>;
  /** What the user matched to each unknown place, by its key. */
  matchedAccounts: Map<string, PlaceAccount | undefined>;
  matchedLocations: Map<string, Place | undefined>;
}

/** Every account and location that these rows may mean. */
export async function loadPlaces(deciding: Deciding, rows: ListRow[]): Promise<Places> {
  const { choices, placeCache } = deciding;
  await placeCache.dropIfStale(deciding);
  const accounts = await loadAccounts(deciding, rows);
  const accountsById = new Map(accounts.map((account) => [account.id, account]));
  const locations = await placeCache.locations(deciding, [...accountsById.keys()]);

  const storage = new Map<string, Place>();
  const locationsById = new Map<string, Place>();
  for (const { id, accountId, name, active } of locations) {
    const account = accountsById.get(accountId ?? '') ?? null;
    const place = { id, name, active, account, isNew: false };
    (account?.locations ?? storage).set(nameKey(name), place);
    locationsById.set(id, place);
  }

  const matches = choices.placeMatches;
  return {
    accounts: new Map(accounts.map((account) => [nameKey(account.name), account])),
    storage,
    matchedAccounts: new Map(
      matches.map(({ key, accountId = '' }) => [key, accountsById.get(accountId)]),
    ),
    matchedLocations: new Map(
      matches.map(({ key, locationId = '' }) => [key, locationsById.get(locationId)]),
    ),
  };
}

async function loadAccounts(deciding: Deciding, rows: ListRow[]): Promise<PlaceAccount[]> {
  const { db, companyId, choices, placeCache } = deciding;
  const names = new Set(rows.flatMap(({ values }) => values.accountName ?? []));
  const matchedIds = choices.placeMatches.flatMap((match) => match.accountId ?? []);

  const matchedLocationIds = choices.placeMatches.flatMap((match) => match.locationId ?? []);
  if (matchedLocationIds.length > 0) {
    const locations = await db
      .selectFrom('locations')
      .select('accountId')
      .where('companyId', '=', companyId)
      .where('id', '=', anyOf(matchedLocationIds))
      .execute();
    matchedIds.push(...locations.flatMap((location) => location.accountId ?? []));
  }

  const accounts = await placeCache.accounts(deciding, [...names].map(nameKey), matchedIds);
  return accounts.map(({ id, name, active }) => ({
    id,
    name,
    active,
    isNew: false,
    locations: new Map(),
  }));
}
