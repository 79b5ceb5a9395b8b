import { zodResolver } from '@hookform/resolvers/zod';
import { Text, TextInput } from '@mantine/core';
import { countOf } from '@tracking/domain/text';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Dialog } from '../../ui/dialog.tsx';
import { typedRateSchema } from './form-rules.ts';
import { useSaveRates } from './use-save-rates.ts';

interface RatesDialogProps {
  locationIds: string[];
  onSaved: () => void;
  onClose: () => void;
}

export function SetRatesDialog({ locationIds, onSaved, onClose }: RatesDialogProps): ReactNode {
  const save = useSaveRates(locationIds, onSaved);
  const form = useForm({
    resolver: zodResolver(typedRateSchema),
    defaultValues: { useTaxRate: '' },
  });

  return (
    <Dialog
      title={`Set the rate of ${countOf(locationIds.length, 'location')}`}
      submitLabel="Set rate"
      isSubmitting={save.isPending}
      problem={save.problem}
      onSubmit={() => void form.handleSubmit(({ useTaxRate }) => save.run(useTaxRate))()}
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
      onSubmit={() => save.run(null)}
      onClose={onClose}
    >
      <Text>
        With no rate, the use tax on the assets there is unknown. If none is owed, set a rate of 0
        instead.
      </Text>
      {save.progress && <Text role="status">{save.progress}</Text>}
    </Dialog>
  );
}
