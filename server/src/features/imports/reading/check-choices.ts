import {
  columnFieldsOf,
  isOwnField,
  labelOf,
  type ColumnField,
  type ListFields,
} from '@tracking/domain/import/column-fields';
import { checkValue } from '@tracking/domain/import/field-rules';
import { FIELD_LABELS, FIELDS_OF, type ImportKind } from '@tracking/domain/import/fields';
import type { ImportChoices } from '@tracking/domain/schemas/import-choices';
import { countOf } from '@tracking/domain/text';
import { errors } from '../../../errors.ts';

type ColumnFields = (ColumnField | null)[];
export type Defaults = ImportChoices['defaults'];

export function checkColumns(fields: ColumnFields, width: number, list: ListFields): void {
  const possible = columnFieldsOf(list);
  for (const [index, field] of fields.entries()) {
    if (field === null) continue;
    const label = labelOf(list, field);
    if (index >= width) {
      throw errors.invalid({ columns: `The file has only ${countOf(width, 'column')}.` });
    }
    if (!possible.includes(field)) {
      const what = isOwnField(field) ? `"${label}"` : 'such extra field';
      throw errors.invalid({ columns: `A list of ${list.kind} has no ${what}.` });
    }
    if (fields.indexOf(field) !== index && field !== 'monthCents') {
      throw errors.invalid({ columns: `Choose only one column for "${label}".` });
    }
  }
}

/** The defaults that apply: those for this kind's fields that have no column. */
export function checkDefaults(
  defaults: Defaults,
  fields: ColumnFields,
  kind: ImportKind,
): Defaults {
  const checked: Defaults = {};
  for (const field of FIELDS_OF[kind]) {
    const given = defaults[field] ?? '';
    if (given === '' || fields.includes(field)) continue;

    const reading = checkValue(kind, field, given);
    if (reading === null) continue;
    if ('problem' in reading) {
      throw errors.invalid({ defaults: `${FIELD_LABELS[field]}: ${reading.problem}` });
    }
    checked[field] = reading.value;
  }
  return checked;
}
