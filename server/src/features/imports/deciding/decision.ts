import type { ImportField, ImportValues } from '@tracking/domain/import/fields';
import type {
  ImportChoices,
  ImportColumn,
  ImportRow,
  RowOutcome,
  UnknownPlace,
} from '@tracking/domain/schemas/import';
import type { CalendarDate } from '@tracking/domain/time';
import type { Write } from '../../../db/write.ts';
import type { ParsedRow } from '../reading/read-list.ts';

export type RowValues = ImportRow['values'];

/** What an asset's row can say about its location, besides the name. */
export type AddressAndRoute = Pick<ImportValues, 'address' | 'route'>;

/** A message for each field that is wrong. */
export type Problems = Partial<Record<ImportField, string>>;

export interface ListRow extends ParsedRow {
  /** Set by the preview when the row moves an existing asset to another location. */
  isMove?: true;
  /** Set by the preview when the row's address and route belong to a location to be created. */
  describesPlace?: true;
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

/** What is remembered from row to row, to find duplicates and to plan each new location once. */
interface EarlierRows {
  /** The first row that gave each code, name or number. */
  firstRows: Map<string, number>;
  unknownPlaces: Map<string, UnknownPlace>;
  /** The names of the locations to be created, by their account's `nameKey` and then their own. */
  newLocations: Map<string, Map<string, string>>;
  /** The address and route of each location to be created. */
  newLocationDetails: Map<string, AddressAndRoute>;
}

export interface ImportContext extends Pick<Write, 'db' | 'companyId'>, EarlierRows {
  today: CalendarDate;
  choices: ImportChoices;
  columns: ImportColumn[];
}

export function noEarlierRows(): EarlierRows {
  return {
    firstRows: new Map(),
    unknownPlaces: new Map(),
    newLocations: new Map(),
    newLocationDetails: new Map(),
  };
}

/** Within a file the first occurrence wins, even if that row is rejected for another reason. */
export function checkDuplicate(
  { firstRows }: ImportContext,
  { row }: ListRow,
  field: ImportField,
  key: string | undefined,
): Problems {
  if (key === undefined) return {};
  const firstRow = firstRows.get(`${field} ${key}`) ?? row;
  firstRows.set(`${field} ${key}`, firstRow);
  return firstRow === row ? {} : { [field]: `Duplicate of row ${firstRow}.` };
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
  for (const [field, message] of Object.entries(problems)) {
    errors[field] ??= { cell: cellOf(columns, row, field), message };
  }
  return { row: { ...row, outcome: 'rejected', errors } };
}

/** The row's values without the defaults, which are only for new records. */
export function givenValues({ columns }: ImportContext, row: ListRow): ImportValues {
  return Object.fromEntries(
    Object.entries(row.values).filter(([field]) => cellOf(columns, row, field).trim() !== ''),
  );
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

function cellOf(columns: ImportColumn[], { cells }: ListRow, field: string): string {
  return cells[columns.findIndex((column) => column.field === field)] ?? '';
}
