import { useQuery } from '@tanstack/react-query';
import { assigneeListSchema } from '@tracking/domain/schemas/task';
import { useEffect, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useSession, useSessionState } from '../../hooks/use-session.ts';
import { useToday } from '../../hooks/use-today.ts';
import { ChoiceField } from '../../ui/choice-field.tsx';
import { DateField } from '../../ui/date-field.tsx';
import { FormField } from '../../ui/text-field.tsx';
import type { TaskControl } from './task-form-rules.ts';

const MAY_NOT = 'Their permissions do not let them record this work.';

/** Who, when and a note, all three optional. */
export function PlanFields({ control }: { control: TaskControl }): ReactNode {
  const today = useToday();
  const { field, fieldState } = useController({ control, name: 'dueOn' });

  return (
    <>
      <PersonField control={control} />
      <DateField
        label="Due"
        placeholder="No date"
        value={field.value}
        min={today}
        error={fieldState.error?.message}
        onChange={field.onChange}
        onClear={() => field.onChange(null)}
      />
      <FormField control={control} name="note" label="Note (optional)" multiline />
    </>
  );
}

function PersonField({ control }: { control: TaskControl }): ReactNode {
  const { api } = useSession();
  const kind = useWatch({ control, name: 'kind' });
  const { field, fieldState } = useController({ control, name: 'assigneeId' });
  const updatedAt = useSessionState((state) => state.updatedAt);
  const {
    data: people = [],
    isError,
    refetch,
  } = useQuery({
    queryKey: ['assignees'],
    queryFn: async () =>
      assigneeListSchema.parse((await api.get<unknown>('/tasks/assignees')).data).items,
  });

  // A download that ends shows that the connection is back.
  useEffect(() => void refetch({ cancelRefetch: false }), [updatedAt, refetch]);

  const choices = people.map(({ id, name, kinds }) => ({
    value: id,
    label: name,
    subtitle: kinds.includes(kind) ? null : MAY_NOT,
  }));
  const chosen = choices.find(({ value }) => value === field.value);
  const isListMissing = isError && people.length === 0;

  return (
    <ChoiceField
      label="Who"
      choices={choices}
      noneLabel="The route's driver"
      value={field.value}
      hint={
        isListMissing ? 'Choosing a person needs a connection.' : (chosen?.subtitle ?? undefined)
      }
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}
