import { NativeSelect, SimpleGrid, Textarea, TextInput } from '@mantine/core';
import type { ErrorBody } from '@tracking/domain/schemas/error';
import type { TaskKind, TaskPlan } from '@tracking/domain/schemas/task';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../store/use-api-query.ts';

export const NO_PLAN: TaskPlan = { assigneeId: null, dueOn: null, note: null };

interface PlanFieldsProps {
  kind: TaskKind;
  plan: TaskPlan;
  failure: ErrorBody | undefined;
  onChange: (plan: TaskPlan) => void;
}

/** Who is to do a task, by when, and what they should know. */
export function PlanFields({ kind, plan, failure, onChange }: PlanFieldsProps): ReactNode {
  const { data, isError } = useApiQuery('/tasks/assignees');
  const people = data?.items ?? [];
  const chosen = people.find(({ id }) => id === plan.assigneeId);
  const options = [
    { value: '', label: 'The route’s driver' },
    ...people.map(({ id, name }) => ({ value: id, label: name })),
  ];
  if (plan.assigneeId && !chosen) options.push({ value: plan.assigneeId, label: '…' });

  return (
    <>
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <NativeSelect
          label="Person"
          data={options}
          value={plan.assigneeId ?? ''}
          error={failure?.fields?.assigneeId ?? (isError && 'The people did not load.')}
          description={
            chosen && !chosen.kinds.includes(kind) && lackOfPermission(chosen.name, kind)
          }
          inputWrapperOrder={['label', 'input', 'description', 'error']}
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

export function lackOfPermission(name: string, kind: TaskKind): string {
  return `${name} does not have permission to ${kind === 'service' ? 'log service' : 'move machines'}.`;
}
