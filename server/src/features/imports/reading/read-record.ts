import { extraFieldIdIn } from '@tracking/domain/extra-values';
import { textOf } from '@tracking/domain/import/cell';
import type { ImportValues } from '@tracking/domain/import/fields';
import { withLeadingZeros } from '@tracking/domain/import/postal-code';
import type { ImportRow } from '@tracking/domain/schemas/import';
import { storableText } from '@tracking/domain/text';
import type { Defaults } from './check-choices.ts';
import type { FileRow } from './file-rows.ts';
import type { UsedColumn } from './table.ts';

export interface ParsedRow extends Pick<FileRow, 'row' | 'isNoRecord'> {
  /** As the file has them: one for each column, and then any that the row has too many. */
  cells: string[];
  values: ImportValues;
  /** By field. A problem with the row as a whole is under `row`. */
  errors: ImportRow['errors'];
}

export function readRecord(
  record: FileRow,
  width: number,
  usedColumns: UsedColumn[],
  defaults: Defaults,
): ParsedRow {
  const ownCells = record.problem ? record.cells : record.cells.slice(0, width);
  const cells = ownCells.map((cell) => storableText(textOf(cell)));
  while (cells.length < width) cells.push('');

  // Each value has passed its own field's schema, which the compiler cannot follow.
  const values: Record<string, unknown> = { ...defaults };
  const extra: Record<string, unknown> = {};
  const problems: ParsedRow['errors'] = {};
  if (record.problem) problems.row = { cell: '', message: record.problem };

  for (const { index, field, read } of usedColumns) {
    const reading = read(ownCells[index] ?? '');
    if (reading === null) continue;
    if ('problem' in reading) {
      problems[field] = { cell: cells[index] ?? '', message: reading.problem };
      continue;
    }
    const extraId = extraFieldIdIn(field);
    if (extraId === null) values[field] = reading.value;
    else extra[extraId] = reading.value;
  }
  if (Object.keys(extra).length > 0) values.extra = extra;
  const completed = complete(values, usedColumns);
  const { row, isNoRecord } = record;
  return { row, cells, values: completed, errors: problems, isNoRecord };
}

/** Fills in what one cell tells about another. */
function complete(values: ImportValues, usedColumns: UsedColumn[]): ImportValues {
  const { postalCode, state, name, model } = values;
  if (postalCode && state) values.postalCode = withLeadingZeros(postalCode, state);
  // In a list with no names, the model serves as a default for the name.
  if (model && !name && !usedColumns.some(({ field }) => field === 'name')) values.name = model;
  return values;
}
