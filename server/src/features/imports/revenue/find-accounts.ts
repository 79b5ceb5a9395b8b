import type { ImportChoices } from '@tracking/domain/schemas/import-choices';
import { nameKey } from '@tracking/domain/text';
import type { CompanyScope } from '../../../db/database.ts';
import { errors } from '../../../errors.ts';
import type { NamedAccount } from '../deciding/load-merges.ts';
import type { CurrentAccounts } from './current-accounts.ts';
import type { SalesLine } from './sales-line.ts';

/** With no account, a settled name is ignored, and the user is asked about an unsettled one. */
export interface Customer {
  account: NamedAccount | null;
  isSettled: boolean;
  /** Set unless the name is an account's own, or was remembered from an earlier file. */
  unknown?: { key: string; name: string };
}

interface KnownCustomers {
  /** By `nameKey`. */
  byName: Map<string, Customer>;
  byNumber: Map<string, Customer>;
}

export type FindCustomer = (line: SalesLine) => Customer;

/** An account's own name comes before one that was remembered, which may be older than it. */
export async function createCustomerFinder(
  scope: CompanyScope,
  current: CurrentAccounts,
  matches: ImportChoices['placeMatches'],
): Promise<FindCustomer> {
  const known = await loadKnownCustomers(scope, current);
  const { byName } = known;
  for (const { key, accountId } of matches) {
    const account = accountId === undefined ? null : current.byId.get(accountId);
    if (account === undefined) throw errors.invalid({ placeMatches: 'There is no such account.' });
    const unknown = { key: nameKey(key), name: key };
    if (!byName.has(unknown.key)) byName.set(unknown.key, { account, isSettled: true, unknown });
  }

  return (line) => findCustomer(known, line);
}

function findCustomer({ byName, byNumber }: KnownCustomers, line: SalesLine): Customer {
  const { name, parentName, customerNumber = '' } = line;
  const numbered = byNumber.get(customerNumber);
  const named = byName.get(nameKey(name || customerNumber));
  const parent = parentName ? byName.get(nameKey(parentName)) : undefined;

  const found = chooseAmong({ numbered, named, parent }, name);
  if (found && !found.unknown) return found;

  // The user is asked about a group as a whole, unless they have matched this row's own name.
  const isMatchedItself = found !== undefined && found === named;
  const askedName = (isMatchedItself ? name : (parentName ?? name)) || customerNumber;
  const unknown = { key: nameKey(askedName), name: askedName };
  return { account: found?.account ?? null, isSettled: found?.isSettled ?? false, unknown };
}

function chooseAmong(
  { numbered, named, parent }: Record<'numbered' | 'named' | 'parent', Customer | undefined>,
  name: string,
): Customer | undefined {
  // An account that is called "Birch Markets:North Store" is meant to be apart from its parent.
  if (named && name.includes(':')) return numbered ?? named;
  if (parent?.account) return parent;
  // Ignoring a group does not ignore the accounts that are listed under it.
  if (numbered?.account) return numbered;
  if (named?.account) return named;
  return parent ?? named;
}

async function loadKnownCustomers(
  { db, companyId }: CompanyScope,
  { byId, accounts, merged }: CurrentAccounts,
): Promise<KnownCustomers> {
  const byName = new Map<string, Customer>();
  const byNumber = new Map<string, Customer>();
  function add(
    name: string,
    number: string | null | undefined,
    account: NamedAccount | null,
  ): void {
    byName.set(nameKey(name), { account, isSettled: true });
    if (number) byNumber.set(number, { account, isSettled: true });
  }

  const remembered = await db
    .selectFrom('revenueNames')
    .select(['name', 'accountId'])
    .where('companyId', '=', companyId)
    .execute();
  for (const { name, accountId } of remembered) {
    const account = accountId === null ? null : byId.get(accountId);
    if (account !== undefined) add(name, null, account);
  }
  for (const { id, knownAs } of merged.toReversed()) {
    const survivor = byId.get(id);
    if (survivor) add(knownAs.name, knownAs.customerNumber, survivor);
  }
  for (const account of accounts) add(account.name, account.customerNumber, account);
  return { byName, byNumber };
}
