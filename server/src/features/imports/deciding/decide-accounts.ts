import { randomUUID } from 'node:crypto';
import { ACCOUNT_FIELDS, fieldNames } from '@tracking/domain/record-fields';
import type { Account as FullAccount, AccountFields } from '@tracking/domain/schemas/account';
import { nameKey } from '@tracking/domain/text';
import { anyOf } from '../../../db/conditions.ts';
import { stillHoldsAssets } from '../../tracking/active.ts';
import {
  checkDuplicate,
  checkRequired,
  create,
  givenValues,
  hasProblems,
  reject,
  update,
  type ImportContext,
  type Decision,
  type Problems,
  type ListRow,
} from './decision.ts';
import { findIdsWithAssets } from './load-places.ts';

type Account = Omit<FullAccount, 'extra'>;

export interface AccountPlan {
  id: string;
  /** The version of the account to update. Null for a new account. */
  version: number | null;
  fields: AccountFields & { active?: boolean };
}

/** A row is matched to an account by customer number or, failing that, by name. */
export async function decideAccounts(
  context: ImportContext,
  rows: ListRow[],
): Promise<Decision<AccountPlan>[]> {
  const accounts = await loadAccounts(context, rows);
  const byName = new Map(accounts.map((account) => [nameKey(account.name), account]));
  const byNumber = new Map(accounts.map((account) => [account.customerNumber, account]));
  const deactivates = rows.some((row) => row.values.active === false);
  const idsToCheck = deactivates ? accounts.map((account) => account.id) : [];
  const idsWithAssets = await findIdsWithAssets(context, 'account', idsToCheck);

  return rows.map((row) => {
    const { accountName = '', customerNumber = '' } = row.values;
    const numbered = byNumber.get(customerNumber);
    const named = byName.get(nameKey(accountName));
    const account = numbered ?? named;

    const problems: Problems = {
      ...checkMatches(context, row, numbered, named),
      ...checkDuplicate(context, row, 'customerNumber', row.values.customerNumber),
      ...checkDuplicate(context, row, 'accountName', nameKey(accountName) || undefined),
      // One row may reach an account by its number, and another by its name.
      ...checkDuplicate(context, row, 'accountName', account && nameKey(account.name)),
    };
    if (account && row.values.active === false && idsWithAssets.has(account.id)) {
      problems.active = stillHoldsAssets('account');
    }
    if (hasProblems(row, problems)) return reject(context, row, problems);
    return account ? decideUpdate(context, row, account) : decideNew(row, accountName);
  });
}

function checkMatches(
  { choices }: ImportContext,
  row: ListRow,
  numbered: Account | undefined,
  named: Account | undefined,
): Problems {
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
  const { accountName, ...details } = row.values;
  const fields = { name, ...details };
  return create(row, { id: randomUUID(), version: null, fields });
}

function decideUpdate(
  context: ImportContext,
  row: ListRow,
  account: Account,
): Decision<AccountPlan> {
  const { id, version, name, ...stored } = account;
  const before = { accountName: name, ...stored };
  const after = { ...before, ...givenValues(context, row) };
  // A name that only finds the account does not change how it is spelt.
  if (nameKey(after.accountName) === nameKey(name)) after.accountName = name;

  const { accountName, ...details } = after;
  return update(row, before, after, { id, version, fields: { name: accountName, ...details } });
}

async function loadAccounts({ db, companyId }: ImportContext, rows: ListRow[]): Promise<Account[]> {
  const nameKeys = rows.flatMap(({ values }) => values.accountName ?? []).map(nameKey);
  const numbers = rows.flatMap(({ values }) => values.customerNumber ?? []);
  return db
    .selectFrom('accounts')
    .select(['id', 'version', 'name', 'active', ...fieldNames(ACCOUNT_FIELDS)])
    .where('companyId', '=', companyId)
    .where((eb) => eb('nameKey', '=', anyOf(nameKeys)).or('customerNumber', '=', anyOf(numbers)))
    .execute();
}
