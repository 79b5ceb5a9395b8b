import { zodResolver } from '@hookform/resolvers/zod';
import { Text, TextInput } from '@mantine/core';
import { datedRateSchema } from '@tracking/domain/schemas/location';
import { countOf } from '@tracking/domain/text';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { Dialog } from '../../ui/dialog.tsx';
import { typedPercent } from '../../ui/typed-percent.ts';
import { RateChangeFields } from '../locations/rate-change-fields.tsx';
import { rateChangeSchema, startOfRate, UNANSWERED } from '../locations/rate-change.ts';
import { useSaveRates } from './use-save-rates.ts';

interface RatesDialogProps {
  locationIds: string[];
  onSaved: () => void;
  onClose: () => void;
}

const typedRateSchema = rateChangeSchema.extend({
  useTaxRate: typedPercent.pipe(datedRateSchema.shape.useTaxRate),
});

interface SetRatesDialogProps extends RatesDialogProps {
  /** Some of the locations may have a rate already, so the dialog asks what the change means. */
  mayReplace: boolean;
}

export function SetRatesDialog({
  locationIds,
  mayReplace,
  onSaved,
  onClose,
}: SetRatesDialogProps): ReactNode {
  const save = useSaveRates(locationIds, onSaved);
  const schema = typedRateSchema.transform(({ useTaxRate, ...answer }, context) => ({
    useTaxRate,
    from: mayReplace ? startOfRate(answer, context) : undefined,
  }));
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { useTaxRate: '', ...UNANSWERED },
  });

  return (
    <Dialog
      title={`Set the rate of ${countOf(locationIds.length, 'location')}`}
      submitLabel="Set rate"
      isSubmitting={save.isPending}
      problem={save.problem}
      onSubmit={() => void form.handleSubmit(save.run)()}
      onClose={onClose}
    >
      <TextInput
        label="Use-tax rate (%)"
        description="Up to four decimals. Enter 0 where no use tax is owed."
        inputMode="decimal"
        autoComplete="off"
        data-autofocus
        error={form.formState.errors.useTaxRate?.message}
        {...form.register('useTaxRate')}
      />
      {mayReplace && (
        <FormProvider {...form}>
          <RateChangeFields />
        </FormProvider>
      )}
      {save.progress && <Text role="status">{save.progress}</Text>}
    </Dialog>
  );
}

export function ClearRatesDialog({ locationIds, onSaved, onClose }: RatesDialogProps): ReactNode {
  const save = useSaveRates(locationIds, onSaved);

  return (
    <Dialog
      title={`Clear the rate of ${countOf(locationIds.length, 'location')}?`}
      submitLabel="Clear rate"
      isDestructive
      isSubmitting={save.isPending}
      problem={save.problem}
      onSubmit={() => save.run({ useTaxRate: null })}
      onClose={onClose}
    >
      <Text>
        This removes earlier and future rates too. With no rate, the use tax on the assets there is
        unknown. If none is owed, set a rate of 0 instead.
      </Text>
      {save.progress && <Text role="status">{save.progress}</Text>}
    </Dialog>
  );
}
