import { Group } from '@mantine/core';
import type { ReactNode } from 'react';
import type { Column } from '../../ui/data-table.tsx';
import { Muted } from '../../ui/muted.tsx';

interface StackedFiguresProps<Row> {
  columns: Column<Row>[];
  row: Row;
}

/** A wide table's figures within one cell of a narrow one, each after its header. */
export function StackedFigures<Row>({ columns, row }: StackedFiguresProps<Row>): ReactNode {
  return (
    <Group gap="4px 16px" mt={2}>
      {columns.map(({ header, cell }) => (
        <Group key={header} gap={6}>
          <Muted>{header}</Muted>
          {cell(row)}
        </Group>
      ))}
    </Group>
  );
}
