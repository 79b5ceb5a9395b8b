import { textOf } from '@tracking/domain/import/cell';
import { isPlaceholder } from '@tracking/domain/import/column';
import {
  columnFieldsOf,
  isOwnField,
  labelOf,
  type ColumnField,
  type ListFields,
} from '@tracking/domain/import/column-fields';
import { REASON_HEADER } from '@tracking/domain/import/find-header';
import { guessType } from '@tracking/domain/import/guess-type';
import type { LeftOutColumn } from '@tracking/domain/schemas/import';
import { looksBlank, nameKey, storableText } from '@tracking/domain/text';
import type { CalendarDate } from '@tracking/domain/time';
import type { Table } from './table.ts';

/** Leaves room in a field's name for a number after it. */
const LONGEST_NAME = 96;

/** What our exports work out. Only together do they show that a "Reason" is not the user's own. */
const WORKED_OUT = [
  [REASON_HEADER],
  ['Last seen', 'Light', 'Reason'],
  ['Last seen', 'Deleted'],
  ['Assets', 'Green', 'Yellow', 'Red'],
  ['Loaned value', 'Assets without a cost', 'Return (%)', 'Short of target'],
  ['Short of target', 'Revenue basis'],
  // Earlier releases called the shortfall this.
  ['Loaned value', 'Assets without a cost', 'Return (%)', 'Revenue lacking'],
  ['Revenue lacking', 'Revenue basis'],
  ['Service cost, last 12 months'],
];
const WITH_TIME_ZONE = /^(Last seen|Deleted) \(.+\)$/;

/** The positions of the columns that hold nothing. */
export function emptyColumnsOf({ headers, records }: Table): number[] {
  return [...headers.keys()].filter((index) =>
    records.every(({ cells }) => isPlaceholder(textOf(cells[index] ?? ''))),
  );
}

/** The columns whose content the import would lose, each with an extra field that could hold it. */
export function leftOutColumnsOf(
  table: Table,
  fields: (ColumnField | null)[],
  list: ListFields & { today: CalendarDate },
): LeftOutColumn[] {
  const { headers, records } = table;
  const emptyColumns = emptyColumnsOf(table);
  const plainHeaders = headers.map((header) => header.replace(WITH_TIME_ZONE, '$1'));
  const workedOut = WORKED_OUT.filter((names) =>
    names.every((name) => plainHeaders.includes(name)),
  ).flat();
  // An extra field that has no column yet may be given this one.
  const takenNames = columnFieldsOf(list)
    .filter((field) => isOwnField(field) || fields.includes(field))
    .map((field) => nameKey(labelOf(list, field)));

  return headers.flatMap((header, position) => {
    const isWorkedOut = workedOut.includes(plainHeaders[position] ?? '');
    if (fields[position] || emptyColumns.includes(position) || isWorkedOut) return [];
    const name = freeName(header, position, takenNames);
    takenNames.push(nameKey(name));
    const cells = records.map((record) => (record.problem ? '' : (record.cells[position] ?? '')));
    return { position, name, type: guessType(header, cells, list.today) };
  });
}

function freeName(header: string, position: number, takenNames: string[]): string {
  const written = storableText(header.replace(/\s+/g, ' ').slice(0, LONGEST_NAME)).trim();
  const wanted = looksBlank(written) ? `Column ${position + 1}` : written;
  let name = wanted;
  for (let copy = 2; takenNames.includes(nameKey(name)); copy++) name = `${wanted} ${copy}`;
  return name;
}
