import { Button, Checkbox, Popover, Stack } from '@mantine/core';
import Columns3 from 'lucide-react/icons/columns-3';
import type { ReactNode } from 'react';
import { useColumnChoice } from './use-column-choice.ts';

export function ColumnMenu(): ReactNode {
  const { offered, shown, toggle, reset } = useColumnChoice();

  return (
    <Popover position="bottom-end" offset={4} width={240} shadow="md" trapFocus returnFocus>
      <Popover.Target>
        <Button variant="default" size="xs" leftSection={<Columns3 size={14} />}>
          Columns
        </Button>
      </Popover.Target>
      <Popover.Dropdown mah="70vh" style={{ overflowY: 'auto' }}>
        <Stack gap="sm">
          {offered.map((column) => (
            <Checkbox
              key={column.id}
              label={column.header}
              checked={shown.includes(column)}
              onChange={() => toggle(column.id)}
            />
          ))}
          <Button variant="subtle" size="xs" onClick={reset}>
            Show the usual columns
          </Button>
        </Stack>
      </Popover.Dropdown>
    </Popover>
  );
}
