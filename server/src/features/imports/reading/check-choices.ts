import { checkValue } from '@tracking/domain/import/field-rules';
import {
  FIELD_LABELS,
  FIELDS_OF,
  type ImportField,
  type ImportKind,
} from '@tracking/domain/import/fields';
import type { ImportChoices } from '@tracking/domain/schemas/import';
import { countOf } from '@tracking/domain/text';
import { errors } from '../../../errors.ts';

type ColumnFields = (ImportField | null)[];
export type Defaults = ImportChoices['defaults'];

export function checkColumns(fields: ColumnFields, width: number, kind: ImportKind): void {
  for (const [index, field] of fields.entries()) {
    if (field === null) continue;
    const label = FIELD_LABELS[field];
    if (index >= width) {
      throw errors.invalid({ columns: `The file has only ${countOf(width, 'column')}.` });
    }
    if (!FIELDS_OF[kind].includes(field)) {
      throw errors.invalid({ columns: `A list of ${kind} has no "${label}".` });
    }
    if (fields.indexOf(field) !== index) {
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
