import type { ListedTask, TaskFilter, TaskState } from '@tracking/domain/schemas/task';
import { describeTask, TASK_NOUNS } from '@tracking/domain/task-words';
import { listTasks, matchingTasks } from '../../tasks/list-tasks.ts';
import { date, number, text, time, yesOrNo, type Column } from '../columns.ts';
import { rowsByPages } from '../rows.ts';
import type { ExportContext, Table } from '../table.ts';
import { ACCOUNT_AND_LOCATION } from './shared-columns.ts';

const STATE_NAMES: Record<TaskState, string> = {
  open: 'Open',
  done: 'Done',
  failed: 'Failed',
  cancelled: 'Cancelled',
};

const TASK: Column<ListedTask>[] = [
  ...ACCOUNT_AND_LOCATION,
  text('Kind', (task) => TASK_NOUNS[task.kind]),
  text('Task', describeTask),
  text('Machines named', (task) => task.machines.map(({ code }) => code).join(', ')),
  text('Person', (task) => task.personName),
  date('Due', (task) => task.dueOn),
  text('Note', (task) => task.note),
  text('State', (task) => STATE_NAMES[task.state]),
  yesOrNo('Late', (task) => task.isLate),
  number('Machines wanted', (task) => task.wantedCount),
  number('Machines done', (task) => task.doneCount),
  text('Why it failed', (task) => task.failure?.reason),
  time('Asked', (task) => task.createdAt),
  text('Asked by', (task) => task.createdByName),
  time('Closed', (task) => task.closedAt),
  text('Closed by', closerOf),
];

function closerOf({ closedAt, closedByHand, closedByName, work }: ListedTask): string | null {
  if (closedAt === null) return null;
  return closedByHand ? closedByName : (work.at(-1)?.memberName ?? null);
}

export function taskTable(context: ExportContext, filter: TaskFilter): Table<ListedTask> {
  const rows = rowsByPages(matchingTasks(context, filter), (page) =>
    listTasks(context, { ...filter, ...page }),
  );
  return { columns: TASK, rows };
}
