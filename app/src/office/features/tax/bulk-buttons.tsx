import { Button, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import barClasses from '../assets/selection-bar.module.css';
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
      <Button variant="default" size="xs" loading={isLoading} onClick={() => choose('all')}>
        {allLabel}
      </Button>
      {count > 0 && (
        <section aria-label="Selection" className={barClasses.bar}>
          <Text role="status" size="sm" fw={500} px="sm">
            {count.toLocaleString()} selected
          </Text>
          <Button variant="default" size="xs" onClick={selection.clear}>
            Clear
          </Button>
          <Button size="xs" onClick={() => choose(selection.rows)}>
            {selectedLabel}
          </Button>
        </section>
      )}
    </div>
  );
}
