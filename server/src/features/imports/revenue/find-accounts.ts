import type { ImportChoices } from '@tracking/domain/schemas/import-choices';
import { nameKey } from '@tracking/domain/text';
import type { CompanyScope } from '../../../db/database.ts';
import { errors } from '../../../errors.ts';
import type { NamedAccount, PresentAccounts } from './present-accounts.ts';
import type { SalesLine } from './sales-line.ts';

/** With no account, the name is ignored if it `isSettled`, and else still to be asked about. */
export interface Customer {
  account: NamedAccount | null;
  isSettled: boolean;
  /** Set unless the name is an account's own, or was remembered from an earlier file. */
  unknown?: { key: string; name: string };
}

export type FindCustomer = (line: SalesLine) => Customer;

/** An account's own name comes before one that was remembered, which may be older than it. */
export async function createCustomerFinder(
  scope: CompanyScope,
  present: PresentAccounts,
  matches: ImportChoices['placeMatches'],
): Promise<FindCustomer> {
  const { byName, byNumber } = await loadKnownCustomers(scope, present);
  for (const { key, accountId } of matches) {
    const account = accountId === undefined ? null : present.byId.get(accountId);
    if (account === undefined) throw errors.invalid({ placeMatches: 'There is no such account.' });
    const unknown = { key: nameKey(key), name: key };
    if (!byName.has(unknown.key)) byName.set(unknown.key, { account, isSettled: true, unknown });
  }

  return ({ name, parentName, customerNumber }) => {
    const numbered = customerNumber ? byNumber.get(customerNumber) : undefined;
    const own = byName.get(nameKey(name || (customerNumber ?? '')));
    const parent = parentName ? byName.get(nameKey(parentName)) : undefined;
    // An account that is called "Birch Markets:North Store" is meant to be apart from its parent.
    const isApart = name.includes(':') && own;
    // Ignoring a group does not ignore the accounts that are listed under it.
    const ownAccount = [numbered, own].find((customer) => customer?.account);
    const byParent = parent?.account ? parent : (ownAccount ?? parent);
    const found = isApart ? (numbered ?? own) : (byParent ?? own);
    if (found && !found.unknown) return found;

    const askedName = found && found === own ? name : (parentName ?? name);
    const shown = askedName || (customerNumber ?? '');
    return {
      account: null,
      isSettled: false,
      ...found,
      unknown: { key: nameKey(shown), name: shown },
    };
  };
}

async function loadKnownCustomers(
  { db, companyId }: CompanyScope,
  { byId, accounts, merged }: PresentAccounts,
): Promise<Record<'byName' | 'byNumber', Map<string, Customer>>> {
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
