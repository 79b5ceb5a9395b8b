import { Text } from '@mantine/core';
import type { ListedTask, TaskPlan } from '@tracking/domain/schemas/task';
import { describeTask } from '@tracking/domain/task-words';
import { useState, type ReactNode } from 'react';
import type { Api } from '../../store/api.ts';
import { useSave } from '../../store/use-save.ts';
import { useToday } from '../../store/use-today.ts';
import { ConfirmDialog } from '../../ui/confirm-dialog.tsx';
import { Dialog } from '../../ui/dialog.tsx';
import { placeName } from '../../ui/place-name.ts';
import { PlanFields, problemBesidePlan } from './plan-fields.tsx';

export interface TaskDialogProps {
  task: ListedTask;
  onClose: () => void;
}

export function nameOfTask(task: ListedTask): string {
  return `${describeTask(task)} at ${placeName(task)}`;
}

export function EditTaskDialog({ task, onClose }: TaskDialogProps): ReactNode {
  const [opened] = useState(task);

  /** Only what was changed here is sent, so it undoes nobody else's change to another field. */
  async function edit(api: Api, plan: TaskPlan): Promise<string> {
    const { id } = opened;
    const fields = ['assigneeId', 'dueOn', 'note'] as const;
    const changed = fields.filter((field) => plan[field] !== opened[field]);
    const changes = Object.fromEntries(changed.map((field) => [field, plan[field]]));
    const { version } = await api.get('/tasks/:id', { id });
    await api.put('/tasks/:id', { id, data: { ...changes, version } });
    return `Changed task: ${describeTask(opened)}`;
  }

  return (
    <PlanDialog task={task} title="Edit task" submitLabel="Save" send={edit} onClose={onClose} />
  );
}

export function ReopenTaskDialog({ task, onClose }: TaskDialogProps): ReactNode {
  const today = useToday();
  // With its old date, it would be late at once.
  const dueOn = task.dueOn !== null && task.dueOn < today ? today : task.dueOn;

  async function reopen(api: Api, plan: TaskPlan): Promise<string> {
    await api.post('/tasks/:id/reopen', { id: task.id, data: plan });
    return `Asked again: ${describeTask(task)}`;
  }

  return (
    <PlanDialog
      task={{ ...task, dueOn }}
      title="Ask again"
      submitLabel="Ask again"
      send={reopen}
      onClose={onClose}
    />
  );
}

interface PlanDialogProps extends TaskDialogProps {
  title: string;
  submitLabel: string;
  send: (api: Api, plan: TaskPlan) => Promise<string>;
}

function PlanDialog({ task, send, onClose, ...dialog }: PlanDialogProps): ReactNode {
  const { assigneeId, dueOn, note } = task;
  const [plan, setPlan] = useState({ assigneeId, dueOn, note });
  const save = useSave(onClose);

  return (
    <Dialog
      {...dialog}
      isSubmitting={save.isPending}
      problem={problemBesidePlan(save.failure)}
      onSubmit={() => save.run((api) => send(api, plan))}
      onClose={onClose}
    >
      <Text size="sm">{nameOfTask(task)}</Text>
      <PlanFields
        kind={task.kind}
        sites={{ locationId: task.locationId }}
        plan={plan}
        failure={save.failure}
        onChange={setPlan}
      />
    </Dialog>
  );
}

export function CancelTaskDialog({ task, onClose }: TaskDialogProps): ReactNode {
  async function cancel(api: Api): Promise<string> {
    await api.post('/tasks/:id/cancel', { id: task.id });
    return `Cancelled task: ${describeTask(task)}`;
  }

  return (
    <ConfirmDialog
      title={`Cancel “${nameOfTask(task)}”?`}
      submitLabel="Cancel task"
      cancelLabel="Keep task"
      isDestructive
      onConfirm={cancel}
      onClose={onClose}
    >
      <Text>
        It leaves each phone at its next sync. Work that is done meanwhile is still stored.
      </Text>
    </ConfirmDialog>
  );
}

export function CloseTaskDialog({ task, onClose }: TaskDialogProps): ReactNode {
  async function markDone(api: Api): Promise<string> {
    await api.post('/tasks/:id/close', { id: task.id });
    return `Marked as done: ${describeTask(task)}`;
  }

  return (
    <ConfirmDialog
      title={`Mark “${nameOfTask(task)}” as done?`}
      submitLabel="Mark as done"
      onConfirm={markDone}
      onClose={onClose}
    >
      <Text>
        This moves no machine and logs no service. If you record that work instead, it closes the
        task by itself.
      </Text>
    </ConfirmDialog>
  );
}
