import { zodResolver } from '@hookform/resolvers/zod';
import { Text, TextInput, type TextInputProps } from '@mantine/core';
import { assetCents, usefulLife } from '@tracking/domain/schemas/asset';
import { calendarDate } from '@tracking/domain/schemas/fields';
import type { GapFill, TaxSelection } from '@tracking/domain/schemas/tax-actions';
import { countOf } from '@tracking/domain/text';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { typedMoney, typedWholeNumber } from '../../../common/typed-numbers.ts';
import { useIdentity } from '../../store/use-identity.ts';
import { Dialog } from '../../ui/dialog.tsx';
import type { AssetGap } from './tax-view.ts';
import { useBatchedRequests } from './use-batched-requests.ts';

interface GapField {
  name: keyof GapFill['figures'];
  schema: z.ZodType<number | string, string>;
  input: TextInputProps;
}

function fieldsIn(currency: string): Record<AssetGap, GapField> {
  const amount = typedMoney().pipe(z.number('Enter an amount.')).pipe(assetCents);
  return {
    lacksCost: {
      name: 'costCents',
      schema: amount,
      input: { label: `Cost of each (${currency})`, inputMode: 'decimal' },
    },
    lacksDate: {
      name: 'purchaseDate',
      schema: calendarDate,
      input: { label: 'Purchase date', type: 'date' },
    },
    lacksLife: {
      name: 'usefulLifeYears',
      schema: typedWholeNumber.pipe(usefulLife),
      input: { label: 'Useful life (years)', inputMode: 'numeric' },
    },
    lacksProceeds: {
      name: 'proceedsCents',
      schema: amount,
      input: { label: `Proceeds of each (${currency})`, inputMode: 'decimal' },
    },
  };
}

interface FillGapDialogProps {
  gap: AssetGap;
  /** What is filled in, such as "3 assets". */
  subject: string;
  request: TaxSelection & { year: number; q?: string };
  onSaved: () => void;
  onClose: () => void;
}

export function FillGapDialog({
  gap,
  subject,
  request,
  onSaved,
  onClose,
}: FillGapDialogProps): ReactNode {
  const { name, schema, input } = fieldsIn(useIdentity().company.currency)[gap];
  const requests = useBatchedRequests('/tax/missing', onSaved);
  const form = useForm({
    resolver: zodResolver(z.object({ figure: schema })),
    defaultValues: { figure: '' },
  });
  const refusal = requests.failure?.fields?.[name];

  const submit = form.handleSubmit(({ figure }) => {
    requests.run(
      { ...request, figures: { [name]: figure } },
      (count) => `Filled in ${countOf(count, 'asset')}`,
    );
  });

  return (
    <Dialog
      title={`Fill in ${subject}`}
      submitLabel="Fill in"
      isSubmitting={requests.isPending}
      problem={refusal ? undefined : requests.failure?.message}
      onSubmit={() => void submit()}
      onClose={onClose}
    >
      <TextInput
        {...input}
        description="It goes only to assets that are missing one, and counts in every year."
        autoComplete="off"
        data-autofocus
        error={form.formState.errors.figure?.message ?? refusal}
        {...form.register('figure')}
      />
      {requests.progress && <Text role="status">{requests.progress}</Text>}
    </Dialog>
  );
}
