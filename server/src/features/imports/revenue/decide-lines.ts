import { textOf } from '@tracking/domain/import/cell';
import type { Month } from '@tracking/domain/month';
import type { RowOutcome } from '@tracking/domain/schemas/import';
import type { MonthAction } from '@tracking/domain/schemas/import-revenue';
import { nameKey, storableText } from '@tracking/domain/text';
import type { DecidedRow } from '../deciding/decision.ts';
import type { Customer } from './find-accounts.ts';
import { isRejected, sumOf, type Amount, type SalesLine } from './sales-line.ts';
import type { Share } from './tie-out.ts';

const ROLE_NOTES = {
  total: "This row is the file's total.",
  subtotal: 'This row is a total of other rows.',
  other: 'This row is a heading, a title or a footer.',
};

export interface LineContext {
  /** Of the lines that are to be imported, and those that are rejected. */
  customers: Map<SalesLine, Customer>;
  actions: Map<Month, MonthAction>;
  skipRows: Set<number>;
  areNamesSettled: boolean;
  nameColumn: number;
}

/** The row as the preview lists it. */
export function decideLine(line: SalesLine, context: LineContext): DecidedRow {
  const { record, name, soldIn, amounts } = line;
  const { outcome, note } = outcomeOf(line, context);
  const accountName = context.customers.get(line)?.account?.name ?? (name || undefined);
  const stored = outcome === 'new' ? amounts.filter((each) => isStored(each, context)) : amounts;
  const amountCents = amounts.length > 0 ? sumOf(stored) : undefined;
  const isRejectedRow = outcome === 'rejected';

  return {
    row: record.row,
    outcome,
    note,
    values: { accountName, soldIn, amountCents },
    errors: isRejectedRow ? line.errors : {},
    // Only the download of rejected rows needs them.
    cells: isRejectedRow ? cellsOf(line, context.nameColumn) : [],
  };
}

export function shareOf(outcome: RowOutcome, amount: Amount, context: LineContext): Share {
  if (outcome === 'rejected') return 'rejectedCents';
  return outcome === 'new' && isStored(amount, context) ? 'importedCents' : 'ignoredCents';
}

function isStored({ month }: Amount, { actions }: LineContext): boolean {
  return month !== null && (actions.get(month) ?? 'leaveOut') !== 'leaveOut';
}

function outcomeOf(line: SalesLine, context: LineContext): { outcome: RowOutcome; note?: string } {
  const { role, whyIgnored, amounts, name } = line;
  if (role !== 'sale') return { outcome: 'skipped', note: ROLE_NOTES[role] };
  if (whyIgnored) return { outcome: 'skipped', note: whyIgnored };
  if (context.skipRows.has(line.record.row)) return { outcome: 'skipped' };
  if (isRejected(line)) return { outcome: 'rejected' };
  if (amounts.length === 0) return { outcome: 'skipped', note: 'This row has no amount.' };

  const { account, isSettled } = context.customers.get(line) ?? {};
  if (!account) {
    if (isSettled) return { outcome: 'skipped', note: 'This name is ignored.' };
    const outcome = context.areNamesSettled ? 'skipped' : 'held';
    return { outcome, note: 'No account has this name.' };
  }
  if (amounts.some(({ month }) => month === null)) {
    return { outcome: 'held', note: 'Its month is not known yet.' };
  }
  if (!amounts.some((amount) => isStored(amount, context))) {
    return { outcome: 'skipped', note: 'Its month is left out.' };
  }
  const hasOwnName = name === '' || nameKey(name) === nameKey(account.name);
  return { outcome: 'new', note: hasOwnName ? undefined : `"${name}" in the file.` };
}

/** The file of rejected rows has no headings, so each row is given its heading's customer. */
function cellsOf({ record, name, parentName }: SalesLine, nameColumn: number): string[] {
  const cells = record.cells.map((cell) => storableText(textOf(cell)));
  const hasParentApart = parentName !== undefined && !name.startsWith(parentName);
  if (name !== '' && nameColumn !== -1 && nameColumn < cells.length) {
    cells[nameColumn] = hasParentApart ? `${parentName}:${name}` : name;
  }
  return cells;
}
