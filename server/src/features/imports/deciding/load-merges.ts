import type { AddressParts } from '@tracking/domain/address';
import { nameKey } from '@tracking/domain/text';
import { anyOf } from '../../../db/conditions.ts';
import { listMerged, type KnownAs, type MergedRecord } from '../../removals/merged-names.ts';
import type { ImportContext } from './context.ts';
import type { ListRow } from './decision.ts';

export interface NamedAccount {
  id: string;
  name: string;
  customerNumber: string | null;
}

export interface CurrentLocation extends AddressParts {
  id: string;
  accountId: string | null;
  name: string;
}

export interface Merge<Survivor> {
  /** Of the record that went. */
  id: string;
  knownAs: KnownAs;
  survivor: Survivor;
}

/** The company's merges, and the records of today that a batch of rows may name instead. */
export interface Merges {
  /** By `nameKey`. */
  accountsByName: Map<string, NamedAccount>;
  accountsByNumber: Map<string | null, NamedAccount>;
  accountMergesByName: Map<string, Merge<NamedAccount>>;
  accountMergesByNumber: Map<string | null | undefined, Merge<NamedAccount>>;
  /** By the id of an account that had a merge. Storage is under null. */
  locations: Map<string | null, CurrentLocation[]>;
  locationMerges: Map<string | null, Merge<CurrentLocation>[]>;
}

/** Null for a company that has merged nothing. */
export async function loadMerges(context: ImportContext, rows: ListRow[]): Promise<Merges | null> {
  const { db, companyId } = context;
  const mergedAccounts = await listMerged(context, 'account');
  const mergedLocations = await listMerged(context, 'location');
  if (mergedAccounts.length + mergedLocations.length === 0) return null;

  const accountIds = anyOf(mergedAccounts.map(({ survivorId }) => survivorId));
  const nameKeys = rows.flatMap(({ values }) => values.accountName ?? []).map(nameKey);
  const numbers = rows.flatMap(({ values }) => values.customerNumber ?? []);
  const accounts = await db
    .selectFrom('accounts')
    .select(['id', 'name', 'customerNumber'])
    .where('companyId', '=', companyId)
    .where((eb) =>
      eb('id', '=', accountIds)
        .or('nameKey', '=', anyOf(nameKeys))
        .or('customerNumber', '=', anyOf(numbers)),
    )
    .execute();

  const ofCompany = db.selectFrom('locations').where('companyId', '=', companyId);
  const ownerIds = ofCompany
    .select('accountId')
    .where('id', '=', anyOf(mergedLocations.map(({ survivorId }) => survivorId)));
  const locations = await ofCompany
    .select(['id', 'accountId', 'name', 'address', 'city', 'state', 'postalCode'])
    .where((eb) =>
      eb('accountId', 'is', null).or('accountId', '=', accountIds).or('accountId', 'in', ownerIds),
    )
    .execute();

  // Reversed, so that of two merges of one name the later is kept.
  const accountMerges = withSurvivors(mergedAccounts, accounts).toReversed();
  const locationMerges = withSurvivors(mergedLocations, locations);
  return {
    accountsByName: new Map(accounts.map((account) => [nameKey(account.name), account])),
    accountsByNumber: new Map(accounts.map((account) => [account.customerNumber, account])),
    accountMergesByName: new Map(accountMerges.map((each) => [nameKey(each.knownAs.name), each])),
    accountMergesByNumber: new Map(
      accountMerges.map((each) => [each.knownAs.customerNumber, each]),
    ),
    locations: Map.groupBy(locations, ({ accountId }) => accountId),
    locationMerges: Map.groupBy(locationMerges, ({ survivor }) => survivor.accountId),
  };
}

/** Leaves out a merge whose survivor has been deleted since. */
function withSurvivors<Survivor extends { id: string }>(
  merged: MergedRecord[],
  records: Survivor[],
): Merge<Survivor>[] {
  const byId = new Map(records.map((record) => [record.id, record]));
  return merged.flatMap(({ id, knownAs, survivorId }) => {
    const survivor = byId.get(survivorId);
    return survivor ? { id, knownAs, survivor } : [];
  });
}
