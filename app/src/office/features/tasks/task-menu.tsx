import { can } from '@tracking/domain/permissions';
import type { ListedTask } from '@tracking/domain/schemas/task';
import { useState, type ComponentType, type ReactNode } from 'react';
import { useIdentity } from '../../store/use-identity.ts';
import { RowMenu } from '../../ui/row-menu.tsx';
import {
  CancelTaskDialog,
  CloseTaskDialog,
  EditTaskDialog,
  nameOfTask,
  ReopenTaskDialog,
  type TaskDialogProps,
} from './change-dialogs.tsx';

interface TaskAction {
  label: string;
  Dialog: ComponentType<TaskDialogProps>;
}

const EDIT: TaskAction = { label: 'Edit', Dialog: EditTaskDialog };
const REOPEN: TaskAction = { label: 'Ask again', Dialog: ReopenTaskDialog };
const CLOSE: TaskAction = { label: 'Mark as done', Dialog: CloseTaskDialog };
const CANCEL: TaskAction = { label: 'Cancel task', Dialog: CancelTaskDialog };

export function TaskMenu({ task }: { task: ListedTask }): ReactNode {
  const { member } = useIdentity();
  const [chosen, setChosen] = useState<TaskAction | null>(null);
  const actions = can(member, 'manageTasks') ? actionsFor(task) : [];

  return (
    <>
      {actions.length > 0 && (
        <RowMenu label={`Actions for ${nameOfTask(task)}`} actions={actions} onChoose={setChosen} />
      )}
      {chosen && <chosen.Dialog task={task} onClose={() => setChosen(null)} />}
    </>
  );
}

function actionsFor({ state, closedByHand }: ListedTask): TaskAction[] {
  if (state === 'open') return [EDIT, CLOSE, CANCEL];
  if (state === 'failed') return [REOPEN, CLOSE, CANCEL];
  return closedByHand ? [REOPEN] : [];
}
