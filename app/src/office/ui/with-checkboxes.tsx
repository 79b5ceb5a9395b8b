import type { ReactNode } from 'react';
import type { Selection } from '../store/use-selection.ts';
import classes from './cells.module.css';
import type { Column, TableLayout } from './data-table.tsx';

interface Checkboxes<Row> {
  /** The rows that the header's box selects. */
  page: Row[];
  selection: Pick<Selection<Row>, 'has' | 'set'>;
  nameOf: (row: Row) => string;
}

/** The same table, with a first column in which rows are selected. */
export function withCheckboxes<Row>(
  layout: TableLayout<Row>,
  { page, selection, nameOf }: Checkboxes<Row>,
): TableLayout<Row> {
  function boxFor(rows: Row[], label: string): ReactNode {
    const hasSome = rows.some(selection.has);
    const hasAll = hasSome && rows.every(selection.has);
    return (
      <input
        type="checkbox"
        className={classes.checkbox}
        aria-label={label}
        checked={hasAll}
        ref={(box) => {
          if (box) box.indeterminate = hasSome && !hasAll;
        }}
        onChange={() => selection.set(rows, !hasAll)}
      />
    );
  }

  const boxes: Column<Row> = {
    header: 'Select',
    width: 32,
    headerContent: boxFor(page, 'Select all on this page'),
    cell: (row) => boxFor([row], `Select ${nameOf(row)}`),
  };
  return {
    ...layout,
    columns: [boxes, ...layout.columns],
    narrowColumns: [boxes, ...layout.narrowColumns],
  };
}
