import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { BusyButton } from '../../ui/busy-button.tsx';
import { SelectionFrame } from '../../ui/selection-frame.tsx';
import type { BulkChoice } from './use-bulk-choice.ts';
import { useCanChange } from './use-can-change.ts';

interface BulkButtonsProps<Row> {
  bulk: BulkChoice<Row>;
  allLabel: string;
  selectedLabel: string;
  isLoading?: boolean;
}

export function BulkButtons<Row>({
  bulk: { selection, choose },
  allLabel,
  selectedLabel,
  isLoading,
}: BulkButtonsProps<Row>): ReactNode {
  const count = selection.rows.length;
  if (!useCanChange()) return null;

  return (
    <div data-screen-only>
      <BusyButton variant="default" size="xs" loading={isLoading} onClick={() => choose('all')}>
        {allLabel}
      </BusyButton>
      {count > 0 && (
        <SelectionFrame status={`${count.toLocaleString()} selected`}>
          <Button variant="default" size="xs" onClick={selection.clear}>
            Clear
          </Button>
          <Button size="xs" onClick={() => choose(selection.rows)}>
            {selectedLabel}
          </Button>
        </SelectionFrame>
      )}
    </div>
  );
}
