import { Group } from '@mantine/core';
import { taskFilterSchema, type TaskFilter } from '@tracking/domain/schemas/task';
import ClipboardList from 'lucide-react/icons/clipboard-list';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useApiQuery } from '../../store/use-api-query.ts';
import { usePagedList } from '../../store/use-paged-list.ts';
import { useUrlState } from '../../store/use-url-state.ts';
import { ChoiceFilter } from '../../ui/choice-filter.tsx';
import { PageHeader } from '../../ui/page-header.tsx';
import { PagedTable } from '../../ui/paged-table.tsx';
import { RecordFilter } from '../../ui/record-filter.tsx';
import { ACCOUNT_SOURCE } from '../../ui/record-sources.ts';
import { RefreshButton } from '../../ui/refresh-button.tsx';
import { Empty, NoMatch } from '../../ui/states.tsx';
import { NewTaskButton } from './ask-buttons.tsx';
import { KIND_CHOICES } from './new-task-dialog.tsx';
import { TASK_TABLE } from './task-table.tsx';

const { shape } = taskFilterSchema;

const taskViewSchema = z.object({
  state: z.enum(['open', 'late', 'failed', 'done', 'cancelled', 'all']).optional().catch(undefined),
  kind: shape.kind.catch(undefined),
  personId: shape.personId.catch(undefined),
  accountId: shape.accountId.catch(undefined),
});
type TaskView = z.output<typeof taskViewSchema>;

const STATE_CHOICES: { value: NonNullable<TaskView['state']>; label: string }[] = [
  { value: 'open', label: 'Open' },
  { value: 'late', label: 'Late' },
  { value: 'failed', label: 'Failed' },
  { value: 'done', label: 'Done' },
  { value: 'cancelled', label: 'Cancelled' },
  { value: 'all', label: 'All' },
];

export default function TasksPage(): ReactNode {
  const { view, push } = useUrlState(taskViewSchema);
  const list = usePagedList('/tasks', filterOf(view));
  const people = useApiQuery('/tasks/assignees').data?.items ?? [];
  const isFiltered = Object.values(view).some(Boolean);

  return (
    <>
      <PageHeader
        title="Tasks"
        description={view.state ? undefined : 'What is still to do, the earliest date first.'}
      >
        <RefreshButton />
        <NewTaskButton variant="filled" />
      </PageHeader>
      <Group gap="sm" mb="md">
        <ChoiceFilter
          label="State"
          choices={STATE_CHOICES}
          value={view.state}
          onChange={(state) => push({ state })}
        />
        <ChoiceFilter
          label="Kind"
          choices={KIND_CHOICES}
          value={view.kind}
          onChange={(kind) => push({ kind })}
        />
        <ChoiceFilter
          label="Person"
          choices={people.map(({ id, name }) => ({ value: id, label: name }))}
          value={view.personId}
          onChange={(personId) => push({ personId })}
        />
        <RecordFilter
          {...ACCOUNT_SOURCE}
          value={view.accountId}
          onChange={(accountId) => push({ accountId })}
        />
      </Group>
      <PagedTable
        {...TASK_TABLE}
        list={list}
        empty={
          isFiltered ? (
            <NoMatch things="tasks" clearHref="/tasks" />
          ) : (
            <Empty
              icon={ClipboardList}
              title="Nothing is waiting"
              description="Ask for a delivery, a pickup, a swap or service with New task. It shows on the driver’s phone, and closes when the work is scanned."
            />
          )
        }
      />
    </>
  );
}

function filterOf({ state, ...filter }: TaskView): TaskFilter {
  if (state === 'all') return filter;
  if (state === 'late') return { ...filter, late: true };
  return { ...filter, state: state ?? 'unfinished' };
}
