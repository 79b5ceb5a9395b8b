// An asset's row may give its account's agreement. That fills empty fields, and replaces none.
import {
  AGREEMENT_FIELDS,
  ENDS_BEFORE_START,
  endsBeforeStart,
  type AgreementField,
} from '@tracking/domain/agreement';
import type { ImportValues } from '@tracking/domain/import/fields';
import type { Account } from '@tracking/domain/schemas/account';
import { nameKey } from '@tracking/domain/text';
import { isSameValue } from './changes.ts';
import type { ImportContext } from './context.ts';
import { isAccepted, type DecidedRow, type ListRow } from './decision.ts';
import type { KnownPlaces, MatchedAccount } from './load-places.ts';
import { isRowOfAccount } from './place-gaps.ts';

export type KnownAgreement = Partial<Pick<Account, AgreementField>>;
export type AgreementFills = Pick<ImportValues, AgreementField>;

export interface AgreementPlan {
  account: MatchedAccount;
  fills: AgreementFills;
}

/** What the row adds to the agreement of the account where it leaves its asset. */
export function fillAgreementGaps(
  context: ImportContext,
  places: KnownPlaces,
  given: ListRow,
  decided: DecidedRow,
): { row: DecidedRow; plan?: AgreementPlan } {
  // The commit fills no more than the preview showed.
  const offered: AgreementFills = context.isPreview ? given.values : (given.agreementFills ?? {});
  const fields = AGREEMENT_FIELDS.filter((field) => offered[field] !== undefined);
  const [firstField] = fields;
  if (firstField === undefined || !isAccepted(decided)) return { row: decided };

  const account = findAccount(context, places, given, decided);
  if (!account) return { row: warn(decided, firstField, 'An agreement needs its account.') };

  const known = account.agreement ?? {};
  const gaps = fields.filter((field) => (known[field] ?? null) === null);
  const clash = fields.find(
    (field) => !gaps.includes(field) && !isSameValue(field, offered[field], known[field]),
  );
  if (clash) return { row: warn(decided, clash, `${account.name} has another agreement.`) };
  if (gaps.length === 0) return { row: decided };

  const fills: AgreementFills = Object.fromEntries(gaps.map((field) => [field, offered[field]]));
  const agreement = { ...known, ...fills };
  if (endsBeforeStart(agreement)) return { row: warn(decided, firstField, ENDS_BEFORE_START) };
  if (context.isPreview && !account.isNew && !context.choices.updateExisting) {
    const reason = `${account.name} exists already, and existing records are not being updated.`;
    return { row: warn(decided, firstField, reason) };
  }

  // Later rows find these gaps filled.
  account.agreement = agreement;
  return { row: { ...decided, agreementFills: fills }, plan: { account, fills } };
}

/** None for an asset in storage, or for an export's row that names an earlier account. */
function findAccount(
  context: ImportContext,
  places: KnownPlaces,
  given: ListRow,
  decided: DecidedRow,
): MatchedAccount | undefined {
  const { accountName } = decided.mergedValues ?? decided.values;
  const key = nameKey(String(accountName ?? ''));
  const account = places.accounts.get(key) ?? context.newAccounts.get(key);
  const isPlacedByRow = decided.outcome === 'new' || decided.isMove === true;
  if (!context.isPreview || isPlacedByRow) return account;
  return isRowOfAccount(given, account ?? null) ? account : undefined;
}

function warn(row: DecidedRow, field: AgreementField, reason: string): DecidedRow {
  const message = `${reason} This row's agreement is left out.`;
  return { ...row, warnings: { ...row.warnings, [field]: message } };
}
