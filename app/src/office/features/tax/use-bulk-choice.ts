import { useDidUpdate } from '@mantine/hooks';
import { useState } from 'react';
import { useUrlState } from '../../store/use-url-state.ts';
import { useSelection, type Selection } from '../../store/use-selection.ts';
import { taxViewSchema } from './tax-view.ts';

/** Some rows, or all that match on every page. */
export type Chosen<Row> = Row[] | 'all';

export interface BulkChoice<Row> {
  selection: Selection<Row>;
  /** What the open dialog acts on. Null while it is closed. */
  chosen: Chosen<Row> | null;
  choose: (chosen: Chosen<Row>) => void;
  dialog: { onSaved: () => void; onClose: () => void };
}

export function useBulkChoice<Row extends { id: string }>(): BulkChoice<Row> {
  const { q } = useUrlState(taxViewSchema).view;
  const selection = useSelection<Row>();
  const [chosen, setChosen] = useState<Chosen<Row> | null>(null);
  // A new search drops the selection, so that nothing is done to rows that it has hidden.
  useDidUpdate(selection.clear, [q]);

  function finish(): void {
    setChosen(null);
    selection.clear();
  }

  return {
    selection,
    chosen,
    choose: setChosen,
    dialog: { onSaved: finish, onClose: () => setChosen(null) },
  };
}

export function idsOf(rows: { id: string }[]): string[] {
  return rows.map(({ id }) => id);
}
