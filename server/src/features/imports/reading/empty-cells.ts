import { valuesByColumn, type ColumnField } from '@tracking/domain/import/column-fields';
import type { ImportColumn } from '@tracking/domain/schemas/import';
import type { ParsedRow } from './read-list.ts';

/**
 * The fields whose cell is empty, which an update may clear. A cell that says NULL or N/A is not
 * among them: it gives no value either, but only says that the file does not know.
 */
export function emptyFieldsOf(columns: ImportColumn[], row: ParsedRow): ColumnField[] {
  const values = valuesByColumn(row.values);
  return columns.flatMap(({ field }, index) => {
    const isEmpty = field !== null && row.cells[index] === '' && values[field] === undefined;
    return isEmpty ? field : [];
  });
}
