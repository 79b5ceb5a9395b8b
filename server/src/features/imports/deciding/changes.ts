import { extraFieldIdIn, extraFieldPath } from '@tracking/domain/extra-values';
import {
  isOwnField,
  valuesByColumn,
  type ColumnField,
} from '@tracking/domain/import/column-fields';
import { IMPORT_FIELDS } from '@tracking/domain/import/fields';
import type { ExtraChanges, ExtraValues } from '@tracking/domain/schemas/extra-field';
import { nameKey } from '@tracking/domain/text';
import { emptyFieldsOf } from '../reading/empty-cells.ts';
import type { ImportContext } from './context.ts';
import type { ListRow, RowValues } from './decision.ts';

type Value = RowValues[ColumnField];

const NEVER_EMPTY: ColumnField[] = [
  'code',
  'name',
  'accountName',
  'locationName',
  'working',
  'lastServicedOn',
  'useTaxPaid',
  'isVehicle',
  'active',
];

/** A record's extra values as columns, with null for each field that is empty. */
export function extraColumnsOf({ extraFields }: ImportContext, extra: ExtraValues): RowValues {
  return Object.fromEntries(extraFields.map(({ id }) => [extraFieldPath(id), extra[id] ?? null]));
}

/** The fields of `stored` that the row's cells change. A default has no cell, and changes none. */
export function changesTo(context: ImportContext, row: ListRow, stored: RowValues): RowValues {
  const { columns, choices } = context;
  const wanted: RowValues = valuesByColumn(row.values);
  for (const field of choices.clearEmpty ? emptyFieldsOf(columns, row) : []) {
    if (!NEVER_EMPTY.includes(field)) wanted[field] = field === 'salvageCents' ? 0 : null;
  }

  const changes: RowValues = {};
  for (const { field } of columns) {
    if (field === null || wanted[field] === undefined || stored[field] === undefined) continue;
    if (!isSameValue(field, wanted[field], stored[field])) changes[field] = wanted[field];
  }
  return changes;
}

/** Excel drops the leading zeros of a CSV's numbers, and nobody means that as a change. */
export function isSameValue(field: string, given: unknown, stored: Value): boolean {
  if (given === stored) return true;
  // A route keeps its own spelling, whichever way a file writes it.
  if (field === 'route' && typeof given === 'string' && typeof stored === 'string') {
    return nameKey(given) === nameKey(stored);
  }
  const isIdentifier = isOwnField(field) && IMPORT_FIELDS[field].kind === 'identifier';
  return isIdentifier && typeof stored === 'string' && given === withoutLeadingZeros(stored);
}

export function withoutLeadingZeros(text: string): string {
  return text.replace(/^0+(?=\d+$)/, '');
}

/** Changes by column, in the shape that a record's writer takes. */
export function asRecordChanges<Fields extends { extra?: ExtraChanges }>(
  changes: RowValues,
): Partial<Fields> {
  const own: Record<string, unknown> = {};
  const extra: Record<string, unknown> = {};
  for (const [field, value] of Object.entries(changes)) {
    const id = extraFieldIdIn(field);
    if (id === null) own[field] = value;
    else extra[id] = value;
  }
  if (Object.keys(extra).length > 0) own.extra = extra;
  // Each value has passed its own field's schema, which the compiler cannot follow.
  return own as Partial<Fields>;
}
