import { randomUUID } from 'node:crypto';
import { nameKey } from '@tracking/domain/text';
import type { ImportContext } from './context.ts';
import type { ListRow, Problems } from './decision.ts';
import type { KnownPlaces, MatchedAccount } from './load-places.ts';
import { noteUnknownAccount, noteUnknownPlace } from './unknown-places.ts';

/** Either what was looked for, or why there is none. */
export interface Match<Found> {
  found?: Found;
  problems?: Problems;
}

type NameAndNumber = Pick<MatchedAccount, 'name' | 'customerNumber'>;

export const NUMBER_WITHOUT_NAME = 'No account has this customer number. Give a name to add one.';

/** By customer number or, failing that, by name. Neither means company storage, which is null. */
export function matchAccount(
  context: ImportContext,
  places: KnownPlaces,
  row: ListRow,
): Match<MatchedAccount | null> {
  const { accountName, customerNumber } = row.values;
  if (accountName === undefined && customerNumber === undefined) return { found: null };

  const named = findByName(context, places, accountName ?? '');
  // A later row may give the number of a name that the company does not know.
  const surveyed = named ? undefined : context.customers.numbers.get(nameKey(accountName ?? ''));
  const number = customerNumber ?? surveyed;
  const numbered = findByNumber(context, places, number ?? '');
  const problems = checkNumberAgainstName(customerNumber, numbered, named);
  if (Object.keys(problems).length > 0) return { problems };

  const known = numbered ?? named;
  if (known && !known.isNew) return { found: known };
  const name = known?.name ?? accountName;
  if (name === undefined) return { problems: { accountName: NUMBER_WITHOUT_NAME } };

  noteUnknownAccount(context, row, name);
  const match = places.matches.get(noteUnknownPlace(context, name, null));
  if (match?.account) return { found: match.account };
  return findOrPlan(context, places, match?.accountName ?? name, number ?? null);
}

/** A row must not have the number of one account and the name of another. */
export function checkNumberAgainstName(
  number: string | undefined,
  numbered: NameAndNumber | undefined,
  named: NameAndNumber | undefined,
): Problems {
  if (numbered && named && numbered !== named) {
    return {
      accountName: `Another account has this name. The number belongs to ${numbered.name}.`,
    };
  }
  if (!numbered && number !== undefined && named?.customerNumber) {
    return { customerNumber: `The account with this name has the number ${named.customerNumber}.` };
  }
  return {};
}

function findOrPlan(
  context: ImportContext,
  places: KnownPlaces,
  name: string,
  customerNumber: string | null,
): Match<MatchedAccount> {
  const known = findByName(context, places, name);
  if (known) return { found: known };
  if (!context.choices.createPlaces) {
    return { problems: { accountName: 'There is no account with this name.' } };
  }

  const account: MatchedAccount = {
    id: randomUUID(),
    name,
    customerNumber,
    active: true,
    isNew: true,
    locations: new Map(),
  };
  context.newAccounts.set(nameKey(name), account);
  if (customerNumber !== null) context.newAccountsByNumber.set(customerNumber, account);
  return { found: account };
}

function findByName(
  { newAccounts }: ImportContext,
  { accounts }: KnownPlaces,
  name: string,
): MatchedAccount | undefined {
  const key = nameKey(name);
  return accounts.get(key) ?? newAccounts.get(key);
}

function findByNumber(
  { newAccountsByNumber }: ImportContext,
  { accountsByNumber }: KnownPlaces,
  number: string,
): MatchedAccount | undefined {
  return accountsByNumber.get(number) ?? newAccountsByNumber.get(number);
}
