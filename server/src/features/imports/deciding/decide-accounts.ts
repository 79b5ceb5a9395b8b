import { randomUUID } from 'node:crypto';
import { ENDS_BEFORE_START, endsBeforeStart } from '@tracking/domain/agreement';
import type { AccountEdit } from '@tracking/domain/schemas/account';
import { nameKey } from '@tracking/domain/text';
import type { AccountToInsert } from '../../accounts/save-account.ts';
import { stillHoldsAssets } from '../../tracking/active.ts';
import { asRecordChanges, changesTo, extraColumnsOf } from './changes.ts';
import type { ImportContext } from './context.ts';
import {
  checkDuplicate,
  checkRequired,
  create,
  hasProblems,
  reject,
  unlessHeld,
  update,
  type Decision,
  type ListRow,
  type Problems,
} from './decision.ts';
import { loadAccountRecords, type AccountRecords, type StoredAccount } from './load-accounts.ts';
import { checkNumberAgainstName, NUMBER_WITHOUT_NAME } from './match-account.ts';
import { loadRemovalHolds } from './removal-holds.ts';
import { holdsOfConflicts, intendedChanges, noteOfKept } from './since-export.ts';
import { noteUnknownAccount } from './unknown-places.ts';

const REVENUE_NOT_TAKEN =
  'The file’s annual revenue is not taken, since this account’s comes from its months.';

export type AccountPlan =
  | { action: 'create'; account: AccountToInsert }
  | { action: 'update'; id: string; edit: AccountEdit };

/** A row is matched to an account by an export's id, else by customer number, else by name. */
export async function decideAccounts(
  context: ImportContext,
  rows: ListRow[],
): Promise<Decision<AccountPlan>[]> {
  const records = await loadAccountRecords(context, rows);
  const removalHoldsOf = await loadRemovalHolds(context, rows);
  return rows.map((row) =>
    unlessHeld(context, decideRow(context, records, row), removalHoldsOf(row)),
  );
}

function decideRow(
  context: ImportContext,
  records: AccountRecords,
  row: ListRow,
): Decision<AccountPlan> {
  const { accountName, customerNumber, recordId = '' } = row.values;
  const exported = records.byId.get(recordId);
  const numbered = records.byNumber.get(customerNumber ?? '');
  const named = records.byName.get(nameKey(accountName ?? ''));
  const found = exported ?? numbered ?? named;
  const isUnknown = !found && accountName !== undefined && !('row' in row.errors);
  const placeKey = isUnknown ? noteUnknownAccount(context, row, accountName) : null;
  const account = found ?? records.matches.get(placeKey ?? '');

  const problems: Problems = {
    ...(exported ? {} : checkNumberAgainstName(customerNumber, numbered, named)),
    ...(found && !context.choices.updateExisting ? alreadyExists(found, named) : {}),
    ...checkDuplicate(context, row, 'customerNumber', customerNumber),
    ...checkDuplicate(context, row, 'accountName', accountName && nameKey(accountName)),
    // One row may reach an account by its number, and another by its name.
    ...checkDuplicate(context, row, 'accountName', account && nameKey(account.name)),
  };
  const keyedRow = { ...withoutOverriddenError(row, account), placeKey };
  if (hasProblems(keyedRow, problems)) return reject(context, keyedRow, problems);
  return account ? decideUpdate(context, records, keyedRow, account) : decideNew(context, keyedRow);
}

/** The cell is not stored, so an export's negative figure does not reject its row. */
function withoutOverriddenError(row: ListRow, account: StoredAccount | undefined): ListRow {
  if (account === undefined || account.summedRevenueCents === null) return row;
  const { annualRevenueCents, ...errors } = row.errors;
  return { ...row, errors };
}

function alreadyExists(found: StoredAccount, named: StoredAccount | undefined): Problems {
  if (named) return { accountName: 'An account with this name already exists.' };
  if (found.customerNumber === null) return { accountName: 'This account already exists.' };
  return { customerNumber: 'An account with this number already exists.' };
}

function decideNew(context: ImportContext, row: ListRow): Decision<AccountPlan> {
  const { accountName: name, recordId, recordVersion, ...details } = row.values;
  if (name === undefined) {
    const hasNumber = details.customerNumber !== undefined;
    const problems = hasNumber ? { accountName: NUMBER_WITHOUT_NAME } : {};
    return reject(context, row, { ...checkRequired(row, 'accountName'), ...problems });
  }
  if (!context.choices.addNew) {
    return reject(context, row, { accountName: 'There is no account with this name.' });
  }
  if (endsBeforeStart(details)) return reject(context, row, { agreementEndsOn: ENDS_BEFORE_START });
  return create(row, { action: 'create', account: { id: randomUUID(), name, ...details } });
}

function decideUpdate(
  context: ImportContext,
  records: AccountRecords,
  row: ListRow,
  account: StoredAccount,
): Decision<AccountPlan> {
  const { id, version, name, extra, summedRevenueCents, ...own } = account;
  own.annualRevenueCents = summedRevenueCents ?? own.annualRevenueCents;
  const before = { accountName: name, ...own, ...extraColumnsOf(context, extra) };
  const since = records.sinceExport.get(row.row);
  const differing = changesTo(context, row, before);
  const isOverridden = summedRevenueCents !== null && 'annualRevenueCents' in differing;
  if (isOverridden) delete differing.annualRevenueCents;
  const { changes, kept, conflicts } = intendedChanges(differing, since);

  // A name that only finds the account does not change how it is spelt. One that was edited in
  // an export was meant.
  const { accountName, ...details } = changes;
  const hasOtherName = typeof accountName === 'string' && nameKey(accountName) !== nameKey(name);
  const renames = since !== undefined || (hasOtherName && context.choices.renameAccounts);
  const newName = renames && typeof accountName === 'string' ? accountName : name;

  const edit = { ...asRecordChanges<AccountEdit>(details), name: newName, version };
  const problems = checkEdit(records, account, edit);
  if (hasProblems(row, problems)) return reject(context, row, problems);

  const shownRow: ListRow = { ...row, note: noteOfKept(context, kept) };
  if (hasOtherName && since === undefined) shownRow.hasOtherName = true;
  if (hasOtherName && !renames) shownRow.note = `The file calls it ${accountName}.`;
  if (isOverridden) shownRow.note = `${shownRow.note ?? ''} ${REVENUE_NOT_TAKEN}`.trim();
  const after = { ...before, ...details, accountName: newName };
  const decision = update<AccountPlan>(shownRow, before, after, { action: 'update', id, edit });
  return unlessHeld(context, decision, holdsOfConflicts(context, conflicts));
}

function checkEdit(records: AccountRecords, account: StoredAccount, edit: AccountEdit): Problems {
  const named = records.byName.get(nameKey(edit.name ?? '')) ?? account;
  const numbered = records.byNumber.get(edit.customerNumber ?? '') ?? account;

  const problems: Problems = {};
  if (named !== account) problems.accountName = 'Another account has this name.';
  if (numbered !== account) problems.customerNumber = `This number belongs to ${numbered.name}.`;
  if (endsBeforeStart({ ...account, ...edit })) problems.agreementEndsOn = ENDS_BEFORE_START;
  if (edit.active === false && records.idsWithAssets.has(account.id)) {
    problems.active = stillHoldsAssets('account');
  }
  return problems;
}
