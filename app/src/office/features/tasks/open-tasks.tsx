import { Text } from '@mantine/core';
import type { TaskFilter } from '@tracking/domain/schemas/task';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../store/use-api-query.ts';
import { DataTable } from '../../ui/data-table.tsx';
import { Panel } from '../../ui/panel.tsx';
import { openTaskTable } from './task-table.tsx';

const TASKS_SHOWN = 10;

type Owner = Pick<TaskFilter, 'accountId' | 'locationId' | 'assetId'>;

/** For a record's page. Renders nothing unless it has an unfinished task. */
export function OpenTasks(owner: Owner): ReactNode {
  const params = { ...owner, state: 'unfinished', limit: TASKS_SHOWN };
  const { data } = useApiQuery('/tasks', { params });

  if (!data || data.items.length === 0) return null;
  return (
    <Panel title="Open tasks">
      <DataTable {...openTaskTable({ showsSite: !owner.locationId })} rows={data.items} />
      {data.nextCursor !== null && (
        <Text size="sm" c="dimmed" mt="sm">
          These are the first {TASKS_SHOWN}. The Tasks page has them all.
        </Text>
      )}
    </Panel>
  );
}
