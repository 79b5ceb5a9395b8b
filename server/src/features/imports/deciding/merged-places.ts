// A list from before a merge still names the record that went, and must not bring it back.
import { compareAddresses } from '@tracking/domain/import/compare-addresses';
import { SITE_FIELDS, type ImportValues } from '@tracking/domain/import/fields';
import type { Hold } from '@tracking/domain/schemas/import';
import { nameKey } from '@tracking/domain/text';
import type { KnownAs } from '../../removals/merged-names.ts';
import type { ImportContext } from './context.ts';
import type { ListRow } from './decision.ts';
import {
  loadMerges,
  type Merge,
  type Merges,
  type NamedAccount,
  type CurrentLocation,
} from './load-merges.ts';

/**
 * Gives each row the survivor's names, which the commit then finds in it. A row that is itself
 * the merged record would overwrite the survivor's details, so it is marked to be held back.
 */
export async function followMergedPlaces(
  context: ImportContext,
  rows: ListRow[],
): Promise<ListRow[]> {
  const merges = await loadMerges(context, rows);
  if (merges === null) return rows;
  return rows.map((row) => {
    // An export's version tells which of its names are stale.
    const isExported = row.values.recordId && row.values.recordVersion;
    return isExported ? row : follow(context, merges, row);
  });
}

function follow({ kind }: ImportContext, merges: Merges, givenRow: ListRow): ListRow {
  const { account, merge } = findAccount(merges, givenRow.values);
  if (merge && kind === 'accounts') return { ...givenRow, mergeHold: holdOf(merge) };
  const row = merge ? atAccount(merges, givenRow, merge) : givenRow;
  if (account === undefined) return row;

  const locationMerge = findLocationMerge(merges, account?.id ?? null, row.values);
  if (!locationMerge) return row;
  if (kind === 'locations') return { ...row, mergeHold: holdOf(locationMerge) };
  return atLocation(row, locationMerge);
}

/** The account is null for storage, and undefined for one that the company never had. */
function findAccount(
  merges: Merges,
  { accountName, customerNumber }: ImportValues,
): { account?: NamedAccount | null; merge?: Merge<NamedAccount> } {
  if (accountName === undefined && customerNumber === undefined) return { account: null };
  const key = nameKey(accountName ?? '');
  const numbered = merges.accountsByNumber.get(customerNumber ?? '');
  const named = merges.accountsByName.get(key);
  const current = numbered ?? named;

  const mergeOfNumber = numbered
    ? undefined
    : merges.accountMergesByNumber.get(customerNumber ?? '');
  const mergeOfName = named ? undefined : merges.accountMergesByName.get(key);
  const merge = mergeOfNumber ?? mergeOfName;
  if (!merge) return { account: current };

  // A new customer may have taken the name or the number since.
  const isOtherAccount = current && current.id !== merge.survivor.id;
  const hasOtherNumber =
    customerNumber && merge.knownAs.customerNumber && !numbered && !mergeOfNumber;
  if (isOtherAccount || hasOtherNumber) return { account: current };
  return { account: merge.survivor, merge };
}

function atAccount(merges: Merges, row: ListRow, merge: Merge<NamedAccount>): ListRow {
  const values = {
    ...row.values,
    accountName: merge.survivor.name,
    customerNumber: merge.survivor.customerNumber ?? undefined,
    locationName: currentSiteName(merges, merge, row.values) ?? row.values.locationName,
  };
  return { ...row, values, note: describe(merge) };
}

/** A merge renames a location whose name the survivor has too. */
function currentSiteName(
  { locations, locationMerges }: Merges,
  { knownAs, survivor }: Merge<NamedAccount>,
  { locationName = '' }: ImportValues,
): string | undefined {
  const wantedKey = nameKey(locationName);
  const siteId = knownAs.sites?.find(({ key }) => key === wantedKey)?.id;
  const site = locations.get(survivor.id)?.find(({ id }) => id === siteId);
  const mergedSince = locationMerges.get(survivor.id)?.find(({ id }) => id === siteId);
  return site?.name ?? mergedSince?.knownAs.name;
}

function findLocationMerge(
  merges: Merges,
  accountId: string | null,
  values: ImportValues,
): Merge<CurrentLocation> | undefined {
  function isNamedByRow(site: KnownAs): boolean {
    if (values.locationName !== undefined) {
      return nameKey(site.name) === nameKey(values.locationName);
    }
    return accountId !== null && compareAddresses(site, values) === 'same';
  }
  const merge = merges.locationMerges.get(accountId)?.find(({ knownAs }) => isNamedByRow(knownAs));
  // A location that exists may have taken the name or the address since.
  const isTaken = merge && merges.locations.get(accountId)?.some(isNamedByRow);
  return isTaken ? undefined : merge;
}

/** The row's address and contact are those of the location that went. */
function atLocation(row: ListRow, merge: Merge<CurrentLocation>): ListRow {
  const values = { ...row.values, locationName: merge.survivor.name };
  for (const field of SITE_FIELDS) values[field] = undefined;
  return { ...row, values, note: describe(merge) };
}

function holdOf(merge: Merge<{ name: string }>): Hold {
  return { reason: 'removed', message: describe(merge) };
}

function describe({ knownAs, survivor }: Merge<{ name: string }>): string {
  return `${knownAs.name} was merged into ${survivor.name}.`;
}
