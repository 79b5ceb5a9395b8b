import { useState } from 'react';

export interface Selection<Row> {
  rows: Row[];
  has: (row: Row) => boolean;
  set: (rows: Row[], isSelected: boolean) => void;
  /** Selects these rows, and no others. */
  replace: (rows: Row[]) => void;
  clear: () => void;
}

/** The selection survives paging and searching, so it can hold rows from several pages. */
export function useSelection<Row extends { id: string }>(): Selection<Row> {
  const [selected, setSelected] = useState(new Map<string, Row>());

  function set(rows: Row[], isSelected: boolean): void {
    const next = new Map(selected);
    for (const row of rows) {
      if (isSelected) next.set(row.id, row);
      else next.delete(row.id);
    }
    setSelected(next);
  }

  return {
    rows: [...selected.values()],
    has: (row) => selected.has(row.id),
    set,
    replace: (rows) => setSelected(new Map(rows.map((row) => [row.id, row]))),
    clear: () => setSelected(new Map()),
  };
}
