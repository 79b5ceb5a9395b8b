import { Checkbox } from '@mantine/core';
import type { ImportRow } from '@tracking/domain/schemas/import';
import type { ReactNode } from 'react';
import type { Draft } from './use-draft.ts';

/** Unticking leaves a row out, and ticking a row that is held back lets it through. */
export function IncludeBox({ row, draft }: { row: ImportRow; draft: Draft }): ReactNode {
  const { skipRows, letThrough, letThroughRows } = draft.choices;
  const isLeftOut = skipRows.includes(row.row);
  const hasHold = row.holds.some(({ reason }) => !letThrough.includes(reason));
  const isHeld = hasHold && !letThroughRows.includes(row.row);
  // The server leaves out the row of a deleted asset, and says so in its note.
  const cannotBeImported = row.outcome === 'skipped' && row.note !== null;

  function toggle(): void {
    if (hasHold && !isLeftOut) draft.change({ letThroughRows: toggled(letThroughRows, row.row) });
    else draft.change({ skipRows: toggled(skipRows, row.row) });
  }

  return (
    <Checkbox
      aria-label={`Include row ${row.row}`}
      size="xs"
      radius={4}
      mt={2}
      checked={!isLeftOut && !isHeld && !cannotBeImported}
      disabled={cannotBeImported}
      onChange={toggle}
    />
  );
}

function toggled(rows: number[], row: number): number[] {
  return rows.includes(row) ? rows.filter((other) => other !== row) : [...rows, row];
}
