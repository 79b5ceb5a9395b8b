import type { Ask } from '../src/import/column.ts';
import { readerOf } from '../src/import/field-rules.ts';
import { FIELD_LABELS, type ImportField } from '../src/import/fields.ts';
import type { ExtraField } from '../src/schemas/extra-field.ts';

interface ColumnResult {
  /** Each cell's value, its `{ problem }`, or null where it gives nothing. */
  values: unknown[];
  questions: Parameters<Ask>[1][];
}

export function readColumn(
  field: ImportField,
  cells: string[],
  options: { header?: string; currency?: string; answer?: string } = {},
): ColumnResult {
  const { header = FIELD_LABELS[field], currency = 'USD', answer = null } = options;
  const questions: ColumnResult['questions'] = [];
  const ask: Ask = (_topic, question) => {
    questions.push(question);
    return answer;
  };

  const label = FIELD_LABELS[field];
  const column = { field, label, header, cells, today: '2026-03-01', currency, ask };
  const read = readerOf({ kind: 'assets', extraFields: [] }, column);
  const values = cells
    .map(read)
    .map((reading) => (reading && 'value' in reading ? reading.value : reading));
  return { values, questions };
}

/** A text field of assets, unless `field` says otherwise. */
export function extraField(field: Partial<ExtraField>): ExtraField {
  const id = '00000000-0000-4000-8000-000000000001';
  const usual = { id, version: 1, name: 'Voltage', options: [], forEveryone: false };
  return { ...usual, recordType: 'asset', type: 'text', ...field };
}
