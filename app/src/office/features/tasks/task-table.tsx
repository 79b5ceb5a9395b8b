import { Stack } from '@mantine/core';
import type { ListedTask } from '@tracking/domain/schemas/task';
import type { ReactNode } from 'react';
import type { Column, TableLayout } from '../../ui/data-table.tsx';
import { PlaceLinks } from '../../ui/record-links.tsx';
import { dueOf, personOf, requestOf, stateOf } from './task-cells.tsx';
import { TaskMenu } from './task-menu.tsx';

/** Attention's tables start with these too. */
export const TASK_COLUMNS: Column<ListedTask>[] = [
  { header: 'Task', cell: requestOf },
  { header: 'Site', width: '20%', cell: (task) => <PlaceLinks place={task} /> },
  { header: 'Person', width: '15%', cell: personOf },
];

export const DUE_COLUMN: Column<ListedTask> = { header: 'Due', width: 112, cell: dueOf };

const MENU_COLUMN: Column<ListedTask> = {
  header: 'Actions',
  width: 72,
  isFigure: true,
  cell: (task) => <TaskMenu task={task} />,
};

export const TASK_TABLE: TableLayout<ListedTask> = {
  label: 'Tasks',
  columns: [
    ...TASK_COLUMNS,
    DUE_COLUMN,
    { header: 'State', width: '20%', cell: stateOf },
    MENU_COLUMN,
  ],
  narrowColumns: [{ header: 'Task', cell: summaryOf }, MENU_COLUMN],
};

/** For a record's page, where the table has less room. */
export function openTaskTable({ showsSite }: { showsSite: boolean }): TableLayout<ListedTask> {
  return {
    ...TASK_TABLE,
    label: 'Open tasks',
    columns: [
      { header: 'Task', cell: showsSite ? requestAndSiteOf : requestOf },
      { header: 'Person', width: '22%', cell: personOf },
      DUE_COLUMN,
      { header: 'State', width: '17%', cell: stateOf },
      MENU_COLUMN,
    ],
  };
}

function requestAndSiteOf(task: ListedTask): ReactNode {
  return (
    <Stack gap={4}>
      {requestOf(task)}
      <div>
        <PlaceLinks place={task} />
      </div>
    </Stack>
  );
}

function summaryOf(task: ListedTask): ReactNode {
  return (
    <Stack gap={4}>
      {requestAndSiteOf(task)}
      {personOf(task)}
      {task.dueOn !== null && <div>Due {dueOf(task)}</div>}
      {stateOf(task)}
    </Stack>
  );
}
