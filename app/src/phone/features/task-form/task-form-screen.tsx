import { zodResolver } from '@hookform/resolvers/zod';
import type { Task } from '@tracking/domain/schemas/task';
import { describeTask, TASK_NOUNS } from '@tracking/domain/task-words';
import { KINDS_FOR_ANY_MACHINE } from '@tracking/domain/tasks';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { showFailure } from '../../../common/form-errors.ts';
import { useSession } from '../../hooks/use-session.ts';
import { cacheTask, taskCreator } from '../../store/tasks/create-task.ts';
import { RadioGroup } from '../../ui/radio-group.tsx';
import { FormBody } from '../forms/form-body.tsx';
import { FormRoute } from '../forms/form-route.tsx';
import { useLeaveGuard } from '../forms/use-leave-guard.ts';
import { readInitialData, type InitialData, type TaskFormParams } from './initial-data.ts';
import { MachineFields } from './machine-fields.tsx';
import { PlanFields } from './plan-fields.tsx';
import { SiteField } from './site-field.tsx';
import { requestOf, taskFormSchema, type TaskFields } from './task-form-rules.ts';

const KINDS = KINDS_FOR_ANY_MACHINE.map((value) => ({ value, label: TASK_NOUNS[value] }));

export function TaskFormScreen(): ReactNode {
  const params = useLocalSearchParams<TaskFormParams>();
  return (
    <FormRoute
      title="New task"
      needs="manageTasks"
      read={(session) => readInitialData(session, params)}
    >
      {(initial) => <TaskForm {...initial} accountId={params.accountId} />}
    </FormRoute>
  );
}

interface TaskFormProps extends InitialData {
  accountId: string | undefined;
}

function TaskForm({ values, categories, accountId }: TaskFormProps): ReactNode {
  const { api } = useSession();
  const [createTask] = useState(() => taskCreator(api));
  const form = useForm({ resolver: zodResolver(taskFormSchema), defaultValues: values });
  const { control } = form;
  const { field: kind } = useController({ control, name: 'kind' });
  const leave = useLeaveGuard(form.formState.isDirty);

  async function send(fields: TaskFields, onSaved: (task: Task) => Promise<void>): Promise<void> {
    try {
      const { outcome, task } = await createTask(requestOf(fields));
      if (outcome === 'saved') return await onSaved(task);
      form.setError('root', {
        message: `An earlier try was saved after all, as "${describeTask(task)}". Save again to add this as a second task.`,
      });
    } catch (error) {
      showFailure(form, error);
    }
  }

  return (
    <FormBody
      form={form}
      save={(onSaved: (task: Task) => Promise<void>) =>
        form.handleSubmit((fields) => send(fields, onSaved))()
      }
      cacheReply={cacheTask}
      onSaved={leave}
    >
      <RadioGroup label="What" choices={KINDS} value={kind.value} onChange={kind.onChange} />
      <SiteField control={control} accountId={accountId} />
      <MachineFields control={control} categories={categories} />
      <PlanFields control={control} />
    </FormBody>
  );
}
