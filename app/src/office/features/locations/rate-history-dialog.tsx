import { zodResolver } from '@hookform/resolvers/zod';
import { Button, Group, Text, TextInput } from '@mantine/core';
import { datedRateSchema } from '@tracking/domain/schemas/location';
import { rateHistoryEditSchema, type RateHistory } from '@tracking/domain/schemas/use-tax-rates';
import { percentForEditing } from '@tracking/domain/typed-percent';
import { useState, type ReactNode } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import { z } from 'zod';
import { failureOf } from '../../../common/api-failure.ts';
import { useApiQuery } from '../../store/use-api-query.ts';
import { useSave } from '../../store/use-save.ts';
import { Dialog } from '../../ui/dialog.tsx';
import { Problem } from '../../ui/problem.tsx';
import { typedPercent } from '../../ui/typed-percent.ts';

const typedRate = z.object({
  from: z
    .string()
    .transform((typed) => typed || null)
    .pipe(datedRateSchema.shape.from),
  useTaxRate: typedPercent.pipe(datedRateSchema.shape.useTaxRate),
});
const valuesSchema = z.object({
  rates: z.array(typedRate).pipe(rateHistoryEditSchema.shape.rates),
});

interface RateHistoryDialogProps {
  /** The location's. */
  id: string;
  name: string;
  onClose: () => void;
}

/** Corrects, redates, adds and removes a location's rates. */
export function RateHistoryDialog(props: RateHistoryDialogProps): ReactNode {
  const query = useApiQuery('/locations/:id/use-tax-rates', {
    id: props.id,
    refetchOnMount: 'always',
  });
  if (!query.isFetchedAfterMount) return null;
  if (!query.data) return <Problem message={failureOf(query.error).message} />;
  return <RateHistoryForm {...props} history={query.data} />;
}

function RateHistoryForm({
  id,
  name,
  onClose,
  history,
}: RateHistoryDialogProps & { history: RateHistory }): ReactNode {
  // The version that the typed rates started from, so that a save never undoes someone else's.
  const [version] = useState(history.version);
  const save = useSave(onClose);
  const form = useForm({
    resolver: zodResolver(valuesSchema),
    defaultValues: {
      rates: history.rates.map(({ from, useTaxRate }) => ({
        from: from ?? '',
        useTaxRate: percentForEditing(useTaxRate),
      })),
    },
  });
  const rows = useFieldArray({ control: form.control, name: 'rates' });
  const errors = form.formState.errors.rates;

  function submit({ rates }: z.output<typeof valuesSchema>): void {
    save.run(async (api) => {
      await api.put('/locations/:id/use-tax-rates', { id, data: { version, rates } });
      return `Saved the rates of ${name}`;
    });
  }

  return (
    <Dialog
      title={`Use-tax rates of ${name}`}
      submitLabel="Save"
      isSubmitting={save.isPending}
      problem={errors?.root?.message ?? errors?.message ?? save.failure?.message}
      onSubmit={() => void form.handleSubmit(submit)()}
      onClose={onClose}
    >
      <Text size="sm" c="dimmed">
        An asset takes the rate of its purchase date. The first rate also stands for all earlier
        time, and needs no date. Filed years stay as they are.
      </Text>
      {rows.fields.map((row, index) => (
        <Group
          key={row.id}
          role="group"
          aria-label={`Rate ${index + 1}`}
          gap="sm"
          align="flex-start"
          wrap="nowrap"
        >
          <TextInput
            type="date"
            label="Starts on"
            flex={3}
            error={errors?.[index]?.from?.message}
            {...form.register(`rates.${index}.from`)}
          />
          <TextInput
            label="Rate (%)"
            inputMode="decimal"
            autoComplete="off"
            flex={2}
            error={errors?.[index]?.useTaxRate?.message}
            {...form.register(`rates.${index}.useTaxRate`)}
          />
          <Button
            variant="subtle"
            size="compact-xs"
            mt={30}
            flex="none"
            aria-label={`Remove rate ${index + 1}`}
            onClick={() => rows.remove(index)}
          >
            Remove
          </Button>
        </Group>
      ))}
      {rows.fields.length === 0 && (
        <Text size="sm">With no rate, the use tax here is unknown.</Text>
      )}
      <Group>
        <Button
          variant="default"
          size="xs"
          onClick={() => rows.append({ from: '', useTaxRate: '' })}
        >
          Add a rate
        </Button>
      </Group>
    </Dialog>
  );
}
