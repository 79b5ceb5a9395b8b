import type { ListedTask } from '@tracking/domain/schemas/task';
import type { ReactNode } from 'react';
import { CancelTaskDialog, EditTaskDialog, ReopenTaskDialog } from '../tasks/change-dialogs.tsx';
import { reasonOf } from '../tasks/task-cells.tsx';
import { DUE_COLUMN, TASK_COLUMNS } from '../tasks/task-table.tsx';
import { DialogFix } from './fix-buttons.tsx';
import { GroupTable } from './group-table.tsx';

export function FailedTasksTable({ total }: { total: number }): ReactNode {
  return (
    <GroupTable
      label="Failed tasks"
      route="/attention/failed-tasks"
      total={total}
      columns={[...TASK_COLUMNS, { header: 'Why', width: '20%', cell: reasonOf }]}
      fixes={(task) => (
        <>
          <DialogFix
            label="Ask again"
            dialog={(close) => <ReopenTaskDialog task={task} onClose={close} />}
          />
          {cancelFixOf(task)}
        </>
      )}
      fixesWidth={248}
      whenEmpty="No task has failed."
    />
  );
}

export function LateTasksTable({ total }: { total: number }): ReactNode {
  return (
    <GroupTable
      label="Late tasks"
      route="/attention/late-tasks"
      total={total}
      columns={[...TASK_COLUMNS, DUE_COLUMN]}
      fixes={(task) => (
        <>
          <DialogFix
            label="New date"
            dialog={(close) => <EditTaskDialog task={task} onClose={close} />}
          />
          {cancelFixOf(task)}
        </>
      )}
      fixesWidth={248}
      whenEmpty="No task is late."
    />
  );
}

function cancelFixOf(task: ListedTask): ReactNode {
  return (
    <DialogFix
      label="Cancel task"
      dialog={(close) => <CancelTaskDialog task={task} onClose={close} />}
    />
  );
}
