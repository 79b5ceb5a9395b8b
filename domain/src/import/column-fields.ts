import { extraFieldPath } from '../extra-values.ts';
import type { ExtraField } from '../schemas/extra-field.ts';
import {
  FIELD_LABELS,
  FIELDS_OF,
  IMPORT_FIELDS,
  type ImportField,
  type ImportKind,
  type ImportValues,
} from './fields.ts';

/** What a column can hold: one of a record's own fields, or an extra field as `extra.<id>`. */
export type ColumnField = ImportField | `extra.${string}`;

/** A kind of list, with the extra fields that the company has added to its records. */
export interface ListFields {
  kind: ImportKind;
  extraFields: ExtraField[];
}

/** Locations and revenue have no extra fields. */
export const RECORD_TYPE_OF: Record<ImportKind, ExtraField['recordType'] | null> = {
  assets: 'asset',
  accounts: 'account',
  locations: null,
  revenue: null,
};

export function isOwnField(field: string): field is ImportField {
  return Object.hasOwn(IMPORT_FIELDS, field);
}

export function columnFieldsOf({ kind, extraFields }: ListFields): ColumnField[] {
  return [...FIELDS_OF[kind], ...extraFields.map(({ id }) => extraFieldPath(id))];
}

export function extraFieldOf({ extraFields }: ListFields, field: string): ExtraField | undefined {
  return extraFields.find(({ id }) => extraFieldPath(id) === field);
}

export function labelOf(list: ListFields, field: ColumnField): string {
  if (isOwnField(field)) return FIELD_LABELS[field];
  return extraFieldOf(list, field)?.name ?? 'Extra field';
}

type ValuesByColumn = Partial<Record<ColumnField, string | number | boolean>>;

/** A row's values under the names of their columns, which is how its errors are named too. */
export function valuesByColumn({ extra = {}, ...own }: ImportValues): ValuesByColumn {
  const values: ValuesByColumn = own;
  for (const [id, value] of Object.entries(extra)) values[extraFieldPath(id)] = value;
  return values;
}
