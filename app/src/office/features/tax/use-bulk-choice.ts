import { useDidUpdate } from '@mantine/hooks';
import { useState } from 'react';
import { useUrlState } from '../../store/use-url-state.ts';
import { useSelection, type Selection } from '../../store/use-selection.ts';
import type { TableLayout } from '../../ui/data-table.tsx';
import { withCheckboxes } from '../../ui/with-checkboxes.tsx';
import { taxViewSchema } from './tax-view.ts';
import { useCanChange } from './use-can-change.ts';

/** Some rows, or all that match on every page. */
export type Chosen<Row> = Row[] | 'all';

export interface BulkChoice<Row> {
  selection: Selection<Row>;
  /** What the open dialog acts on. Null while it is closed. */
  chosen: Chosen<Row> | null;
  choose: (chosen: Chosen<Row>) => void;
  dialog: { onSaved: () => void; onClose: () => void };
  /** Adds the boxes that select rows, for a member who may act on them. */
  selectable: (
    layout: TableLayout<Row>,
    page: Row[],
    nameOf: (row: Row) => string,
  ) => TableLayout<Row>;
}

export function useBulkChoice<Row extends { id: string }>(): BulkChoice<Row> {
  const canChange = useCanChange();
  const { q, state, county, city, only } = useUrlState(taxViewSchema).view;
  const selection = useSelection<Row>();
  const [chosen, setChosen] = useState<Chosen<Row> | null>(null);
  // A new search drops the selection, so that nothing is done to rows that it has hidden.
  useDidUpdate(selection.clear, [q, state, county, city, only]);

  function finish(): void {
    setChosen(null);
    selection.clear();
  }

  return {
    selection,
    chosen,
    choose: setChosen,
    dialog: { onSaved: finish, onClose: () => setChosen(null) },
    selectable: (layout, page, nameOf) =>
      canChange ? withCheckboxes(layout, { page, selection, nameOf }) : layout,
  };
}

export function idsOf(rows: { id: string }[]): string[] {
  return rows.map(({ id }) => id);
}
