import { randomUUID } from 'node:crypto';
import type { Account, NewAccount } from '@tracking/domain/schemas/account';
import { nameKey } from '@tracking/domain/text';
import { anyOf } from '../../../db/conditions.ts';
import { stillHoldsAssets } from '../../locations/active.ts';
import {
  checkRepeat,
  checkRequired,
  create,
  givenValues,
  isFaulty,
  reject,
  update,
  type Deciding,
  type Decision,
  type Faults,
  type ListRow,
} from './decision.ts';
import { loadHolders } from './load-holders.ts';

export interface AccountPlan {
  id: string;
  /** Of the account to update. Null for a new one. */
  version: number | null;
  fields: NewAccount & { active?: boolean };
}

/** A row means the account with its customer number, or failing that the one with its name. */
export async function decideAccounts(
  deciding: Deciding,
  rows: ListRow[],
): Promise<Decision<AccountPlan>[]> {
  const accounts = await loadAccounts(deciding, rows);
  const byName = new Map(accounts.map((account) => [nameKey(account.name), account]));
  const byNumber = new Map(accounts.map((account) => [account.customerNumber, account]));
  const deactivates = rows.some((row) => row.values.active === false);
  const idsToCheck = deactivates ? accounts.map((account) => account.id) : [];
  const holders = await loadHolders(deciding, 'account', idsToCheck);

  return rows.map((row) => {
    const { accountName = '', customerNumber = '' } = row.values;
    const numbered = byNumber.get(customerNumber);
    const named = byName.get(nameKey(accountName));
    const account = numbered ?? named;

    const faults: Faults = {
      ...checkMatches(deciding, row, numbered, named),
      ...checkRepeat(deciding, row, 'customerNumber', row.values.customerNumber),
      ...checkRepeat(deciding, row, 'accountName', nameKey(accountName) || undefined),
      // One row may reach an account by its number, and another by its name.
      ...checkRepeat(deciding, row, 'accountName', account && nameKey(account.name)),
    };
    if (account && row.values.active === false && holders.has(account.id)) {
      faults.active = stillHoldsAssets('account');
    }
    if (isFaulty(row, faults)) return reject(deciding, row, faults);
    return account ? decideUpdate(deciding, row, account) : decideNew(row, accountName);
  });
}

function checkMatches(
  { choices }: Deciding,
  row: ListRow,
  numbered: Account | undefined,
  named: Account | undefined,
): Faults {
  const { accountName, customerNumber } = row.values;
  if (!numbered && !named) {
    if (accountName !== undefined || customerNumber === undefined) {
      return checkRequired(row, 'accountName');
    }
    return { accountName: 'No account has this customer number. Give a name to add one.' };
  }

  if (!choices.updateExisting) {
    if (named) return { accountName: 'An account with this name already exists.' };
    return { customerNumber: 'An account with this number already exists.' };
  }
  if (numbered && named && numbered !== named) {
    return {
      accountName: `Another account has this name. The number belongs to ${numbered.name}.`,
    };
  }
  if (!numbered && customerNumber !== undefined && named?.customerNumber) {
    return { customerNumber: `The account with this name has the number ${named.customerNumber}.` };
  }
  return {};
}

function decideNew(row: ListRow, name: string): Decision<AccountPlan> {
  const { customerNumber, annualRevenueCents, active } = row.values;
  const fields = { name, customerNumber, annualRevenueCents, active };
  return create(row, { id: randomUUID(), version: null, fields });
}

function decideUpdate(deciding: Deciding, row: ListRow, account: Account): Decision<AccountPlan> {
  const { id, version, name, customerNumber, annualRevenueCents, active } = account;
  const before = { accountName: name, customerNumber, annualRevenueCents, active };
  const after = { ...before, ...givenValues(deciding, row) };
  // A name that only finds the account does not change how it is spelt.
  if (nameKey(after.accountName) === nameKey(name)) after.accountName = name;

  const { accountName, ...figures } = after;
  return update(row, before, after, { id, version, fields: { name: accountName, ...figures } });
}

async function loadAccounts({ db, companyId }: Deciding, rows: ListRow[]): Promise<Account[]> {
  const nameKeys = rows.flatMap(({ values }) => values.accountName ?? []).map(nameKey);
  const numbers = rows.flatMap(({ values }) => values.customerNumber ?? []);
  return db
    .selectFrom('accounts')
    .select(['id', 'version', 'name', 'customerNumber', 'annualRevenueCents', 'active'])
    .where('companyId', '=', companyId)
    .where((eb) => eb('nameKey', '=', anyOf(nameKeys)).or('customerNumber', '=', anyOf(numbers)))
    .execute();
}
