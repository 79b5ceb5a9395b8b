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
import type { ListRow as ReadRow } from '../reading/read-list.ts';
import type { PlaceCache } from './place-cache.ts';

type RowValues = ImportRow['values'];

/** What an asset's row can say about its location, besides the name. */
export type PlaceDetails = Pick<ImportValues, 'address' | 'route'>;

/** A message for each field that is wrong. */
export type Faults = Partial<Record<ImportField, string>>;

export interface ListRow extends ReadRow {
  /** The preview has found that it assigns an existing asset to another location. */
  isMove?: true;
  /** The preview has found that its address and route are those of a location to be created. */
  describesPlace?: true;
}

/** It is still a `ListRow`, so that the commit can decide once more what the preview showed. */
export interface DecidedRow extends ListRow {
  outcome: RowOutcome;
  /** What an existing record loses. */
  oldValues?: RowValues;
  /** What an existing record holds afterwards. */
  mergedValues?: RowValues;
}

export interface Decision<Plan> {
  row: DecidedRow;
  /** What to store, for a new or updated row. */
  plan?: Plan;
}

/** What the rows so far mean for those that follow. */
interface EarlierRows {
  /** The first row that gave each code, name or number. */
  firstRows: Map<string, number>;
  unknownPlaces: Map<string, UnknownPlace>;
  /** The names of the locations to be created, by the keys of their account's name and their own. */
  newLocations: Map<string, Map<string, string>>;
  /** Of the locations to be created. */
  placeDetails: Map<string, PlaceDetails>;
}

export interface Deciding extends Pick<Write, 'db' | 'companyId'>, EarlierRows {
  today: CalendarDate;
  choices: ImportChoices;
  columns: ImportColumn[];
  placeCache: PlaceCache;
}

export function noEarlierRows(): EarlierRows {
  return {
    firstRows: new Map(),
    unknownPlaces: new Map(),
    newLocations: new Map(),
    placeDetails: new Map(),
  };
}

/** Within a file the first occurrence stands, even if it must be corrected before it is stored. */
export function checkRepeat(
  { firstRows }: Deciding,
  { row }: ListRow,
  field: ImportField,
  key: string | undefined,
): Faults {
  if (key === undefined) return {};
  const firstRow = firstRows.get(`${field} ${key}`) ?? row;
  firstRows.set(`${field} ${key}`, firstRow);
  return firstRow === row ? {} : { [field]: `Duplicate of row ${firstRow}.` };
}

export function checkRequired({ values }: ListRow, field: ImportField): Faults {
  return values[field] === undefined ? { [field]: 'Fill this in.' } : {};
}

export function isFaulty(row: ListRow, faults: Faults): boolean {
  return Object.keys(row.errors).length > 0 || Object.keys(faults).length > 0;
}

/** A cell that could not be read keeps its own error, which is the cause of any other. */
export function reject({ columns }: Deciding, row: ListRow, faults: Faults): Decision<never> {
  const errors = { ...row.errors };
  for (const [field, message] of Object.entries(faults)) {
    errors[field] ??= { cell: cellOf(columns, row, field), message };
  }
  return { row: { ...row, outcome: 'rejected', errors } };
}

/** The values that stand in the row's own cells. Defaults are for new records alone. */
export function givenValues({ columns }: Deciding, row: ListRow): ImportValues {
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
  const lost = Object.entries(before).filter(([field, value]) => newValues.get(field) !== value);
  if (lost.length === 0) return { row: { ...row, outcome: 'unchanged', mergedValues: after } };

  const oldValues = Object.fromEntries(lost);
  return { row: { ...row, outcome: 'updated', oldValues, mergedValues: after }, plan };
}

function cellOf(columns: ImportColumn[], { cells }: ListRow, field: string): string {
  return cells[columns.findIndex((column) => column.field === field)] ?? '';
}
