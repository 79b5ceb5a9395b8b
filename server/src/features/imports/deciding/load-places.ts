import { nameKey } from '@tracking/domain/text';
import { anyOf } from '../../../db/conditions.ts';
import type { ImportContext, ListRow, AddressAndRoute } from './decision.ts';

export interface MatchedAccount {
  id: string;
  name: string;
  active: boolean;
  /** It is created if a row that names it is stored. */
  isNew: boolean;
  /** By `nameKey`. */
  locations: Map<string, MatchedLocation>;
}

export interface MatchedLocation {
  id: string;
  name: string;
  active: boolean;
  isNew: boolean;
  /** Null for company storage. */
  account: MatchedAccount | null;
  /** From the rows, for a location that this import creates. */
  details?: AddressAndRoute;
}

export interface KnownPlaces {
  /** By `nameKey`. */
  accounts: Map<string, MatchedAccount>;
  /** By `nameKey`: oldest first, and vehicles last. */
  storage: Map<string, MatchedLocation>;
  /** What the user matched to each unknown name, by its key. */
  matchedAccounts: Map<string, MatchedAccount | undefined>;
  matchedLocations: Map<string, MatchedLocation | undefined>;
}

/** Loads every account and location that these rows may refer to. */
export async function loadPlaces(context: ImportContext, rows: ListRow[]): Promise<KnownPlaces> {
  const accounts = await loadAccounts(context, rows);
  const accountsById = new Map(accounts.map((account) => [account.id, account]));
  const accountIds = anyOf([...accountsById.keys()]);
  const locations = await context.db
    .selectFrom('locations')
    .select(['id', 'accountId', 'name', 'nameKey as key', 'active'])
    .where('companyId', '=', context.companyId)
    .where((eb) => eb('accountId', 'is', null).or('accountId', '=', accountIds))
    .orderBy('isVehicle')
    .orderBy('createdAt')
    .orderBy('id')
    .execute();

  const storage = new Map<string, MatchedLocation>();
  const locationsById = new Map<string, MatchedLocation>();
  for (const { id, accountId, name, key, active } of locations) {
    const account = accountsById.get(accountId ?? '') ?? null;
    const location = { id, name, active, account, isNew: false };
    (account?.locations ?? storage).set(key, location);
    locationsById.set(id, location);
  }

  const matches = context.choices.placeMatches;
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

async function loadAccounts(context: ImportContext, rows: ListRow[]): Promise<MatchedAccount[]> {
  const { db, companyId, choices } = context;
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

  const nameKeys = [...names].map(nameKey);
  const accounts = await db
    .selectFrom('accounts')
    .select(['id', 'name', 'active'])
    .where('companyId', '=', companyId)
    .where((eb) => eb('nameKey', '=', anyOf(nameKeys)).or('id', '=', anyOf(matchedIds)))
    .execute();
  return accounts.map((account) => ({ ...account, isNew: false, locations: new Map() }));
}

/** Those of these accounts or locations that hold assets, and so cannot be deactivated. */
export async function findIdsWithAssets(
  { db, companyId }: ImportContext,
  kind: 'account' | 'location',
  ids: string[],
): Promise<Set<string | null>> {
  if (ids.length === 0) return new Set();
  const idColumn = kind === 'account' ? 'accountId' : 'id';
  const locations = await db
    .selectFrom('locations')
    .select(['id', 'accountId'])
    .where('companyId', '=', companyId)
    .where(idColumn, '=', anyOf(ids))
    .where((eb) =>
      eb.exists(
        eb
          .selectFrom('assets')
          .select('assets.id')
          .where('assets.companyId', '=', companyId)
          .whereRef('assets.locationId', '=', 'locations.id')
          .where('assets.deletedAt', 'is', null),
      ),
    )
    .execute();
  return new Set(locations.map((location) => location[idColumn]));
}
