import { NativeSelect, SimpleGrid, Textarea, TextInput } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import type { ErrorBody } from '@tracking/domain/schemas/error';
import type { TaskKind, TaskPlan, TaskSites } from '@tracking/domain/schemas/task';
import type { ReactNode } from 'react';
import { useSignedIn } from '../../store/signed-in.tsx';
import { useApiQuery } from '../../store/use-api-query.ts';
import { Notice } from '../../ui/notice.tsx';
import { warnOfDrivers, warnOfPerson } from './person-warning.ts';

export const NO_PLAN: TaskPlan = { assigneeId: null, dueOn: null, note: null };

interface PlanFieldsProps {
  kind: TaskKind;
  sites: TaskSites;
  plan: TaskPlan;
  failure: ErrorBody | undefined;
  onChange: (plan: TaskPlan) => void;
}

/** Who is to do a task, by when, and what they should know. */
export function PlanFields({ kind, sites, plan, failure, onChange }: PlanFieldsProps): ReactNode {
  const { api } = useSignedIn();
  const { data, isError } = useApiQuery('/tasks/assignees');
  const people = data?.items ?? [];
  const chosen = people.find(({ id }) => id === plan.assigneeId);
  const options = [
    { value: '', label: 'The route’s driver' },
    ...people.map(({ id, name }) => ({ value: id, label: name })),
  ];
  if (plan.assigneeId && !chosen) options.push({ value: plan.assigneeId, label: '…' });

  const drivers = useQuery({
    queryKey: ['tasks', 'drivers', sites],
    queryFn: ({ signal }) => api.post('/tasks/drivers', { data: sites, signal }),
  });
  const warning =
    plan.assigneeId === null
      ? warnOfDrivers(drivers.data?.items ?? [], people, kind)
      : chosen && warnOfPerson(chosen, kind);

  return (
    <>
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <NativeSelect
          label="Person"
          data={options}
          value={plan.assigneeId ?? ''}
          error={failure?.fields?.assigneeId ?? (isError && 'The people did not load.')}
          onChange={({ target }) => onChange({ ...plan, assigneeId: target.value || null })}
        />
        <TextInput
          type="date"
          label="Due on"
          defaultValue={plan.dueOn ?? ''}
          error={failure?.fields?.dueOn}
          onChange={({ target }) => onChange({ ...plan, dueOn: target.value || null })}
        />
      </SimpleGrid>
      {warning && <Notice>{warning}</Notice>}
      <Textarea
        label="Note"
        placeholder="Optional"
        rows={2}
        value={plan.note ?? ''}
        error={failure?.fields?.note}
        onChange={({ target }) => onChange({ ...plan, note: target.value })}
      />
    </>
  );
}

/** Why a save failed, unless one of these fields says so. */
export function problemBesidePlan(failure: ErrorBody | undefined): string | undefined {
  const fields = Object.entries(failure?.fields ?? {});
  if (fields.length === 0) return failure?.message;
  return fields.find(([field]) => !(field in NO_PLAN))?.[1];
}
