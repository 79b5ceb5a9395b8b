import { columnFieldsOf, type ColumnField } from '@tracking/domain/import/column-fields';
import type { Draft } from './use-draft.ts';

/** The field of each column, by position. */
export function chosenFieldsOf({ upload, choices }: Draft): (ColumnField | null)[] {
  return choices.columns ?? upload.columns.map(({ field }) => field);
}

/** A field's previous column is unassigned. Only months have a column each. */
export function assignColumn(draft: Draft, position: number, value: string): void {
  const field = columnFieldsOf(draft.upload).find((candidate) => candidate === value) ?? null;
  const columns = chosenFieldsOf(draft).map((other) =>
    other === field && field !== 'monthCents' ? null : other,
  );
  columns[position] = field;
  draft.change({ columns });
}
