import type { ColumnField } from '@tracking/domain/import/column-fields';
import type { ImportField } from '@tracking/domain/import/fields';
import type { Hold, ImportColumn, ImportRow, RowOutcome } from '@tracking/domain/schemas/import';
import type { ParsedRow } from '../reading/read-list.ts';
import type { AgreementFills } from './agreement-gaps.ts';
import type { ImportContext } from './context.ts';
import type { PlaceFills } from './place-gaps.ts';

export type RowValues = ImportRow['values'];

/** A message for each field that is wrong. */
export type Problems = Partial<Record<ColumnField, string>>;

type Remarks = Partial<Pick<ImportRow, 'holds' | 'warnings' | 'note' | 'placeKey' | 'movedOn'>>;

export interface ListRow extends ParsedRow, Remarks {
  /** Set by the preview when the row gives an existing asset another location. */
  isMove?: true;
  /** Set by the preview when the row's address and contact belong to a location to be created. */
  describesPlace?: true;
  /** Set by the preview when the row finds its account under another name. */
  hasOtherName?: true;
  /** Set by the preview when the row is an account or a location that was merged into another. */
  mergeHold?: Hold;
  /** Set by the preview: what the row adds to an account and a location that exist. */
  fills?: PlaceFills;
  /** Set by the preview: what the row adds to its account's agreement. */
  agreementFills?: AgreementFills;
}

/** Stored as JSON by the preview. It extends `ListRow` because the commit decides it again. */
export interface DecidedRow extends ListRow {
  outcome: RowOutcome;
  /** The values of an existing record that the row replaces. */
  oldValues?: RowValues;
  /** What an existing record holds afterwards. */
  mergedValues?: RowValues;
}

export interface Decision<Plan> {
  row: DecidedRow;
  /** What to store, for a new or updated row. */
  plan?: Plan;
}

/** Whether the row is neither rejected, held back nor left out. */
export function isAccepted({ outcome }: DecidedRow): boolean {
  return outcome === 'new' || outcome === 'updated' || outcome === 'unchanged';
}

/** The first row of the file with this value, which may be the row itself. */
export function firstRowWith(
  { firstRows }: ImportContext,
  { row }: ListRow,
  field: ImportField,
  key: string,
): number {
  const firstRow = firstRows.get(`${field} ${key}`) ?? row;
  firstRows.set(`${field} ${key}`, firstRow);
  return firstRow;
}

/** Within a file the first occurrence wins, even if that row is rejected for another reason. */
export function checkDuplicate(
  context: ImportContext,
  row: ListRow,
  field: ImportField,
  key: string | undefined,
): Problems {
  if (key === undefined) return {};
  const firstRow = firstRowWith(context, row, field, key);
  return firstRow === row.row ? {} : { [field]: `Duplicate of row ${firstRow}.` };
}

export function checkRequired({ values }: ListRow, field: ImportField): Problems {
  return values[field] === undefined ? { [field]: 'Fill this in.' } : {};
}

export function hasProblems(row: ListRow, problems: Problems): boolean {
  return Object.keys(row.errors).length > 0 || Object.keys(problems).length > 0;
}

/** A cell that could not be read keeps its own error, which is the cause of any other. */
export function reject(
  { columns }: ImportContext,
  row: ListRow,
  problems: Problems,
): Decision<never> {
  const errors = { ...row.errors };
  for (const [field, message = ''] of Object.entries(problems)) {
    errors[field] ??= { cell: cellOf(columns, row, field), message };
  }
  return { row: { ...row, outcome: 'rejected', errors } };
}

/** For a row that has nothing to fix, and is not to be stored either. */
export function skip(row: ListRow, note?: string): Decision<never> {
  return { row: { ...row, outcome: 'skipped', errors: {}, note } };
}

export function create<Plan>(row: ListRow, plan: Plan): Decision<Plan> {
  return { row: { ...row, outcome: 'new' }, plan };
}

export function update<Plan>(
  row: ListRow,
  before: RowValues,
  after: RowValues,
  plan: Plan,
): Decision<Plan> {
  const newValues = new Map(Object.entries(after));
  const replaced = Object.entries(before).filter(
    ([field, value]) => newValues.get(field) !== value,
  );
  if (replaced.length === 0) return { row: { ...row, outcome: 'unchanged', mergedValues: after } };

  const oldValues = Object.fromEntries(replaced);
  return { row: { ...row, outcome: 'updated', oldValues, mergedValues: after }, plan };
}

/** A row with any of these is stored only once the user has let it through. */
export function unlessHeld<Plan>(
  context: ImportContext,
  decision: Decision<Plan>,
  newHolds: Hold[],
): Decision<Plan> {
  const wouldStore = decision.plan !== undefined || decision.row.outcome === 'held';
  if (!context.isPreview || !wouldStore || newHolds.length === 0) return decision;

  const holds = [...(decision.row.holds ?? []), ...newHolds];
  const row = { ...decision.row, holds };
  return isHeld(context, row, holds) ? { row: { ...row, outcome: 'held' } } : { ...decision, row };
}

export function isHeld(
  { choices, isPreview }: ImportContext,
  { row }: ListRow,
  holds: Hold[],
): boolean {
  if (!isPreview || choices.letThroughRows.includes(row)) return false;
  return holds.some(({ reason }) => !choices.letThrough.includes(reason));
}

function cellOf(columns: ImportColumn[], { cells }: ListRow, field: string): string {
  return cells[columns.findIndex((column) => column.field === field)] ?? '';
}
