import { NativeSelect, Text, TextInput } from '@mantine/core';
import { consequenceOf, DELETE_REASONS } from '@tracking/domain/delete-reasons';
import type { CalendarDate } from '@tracking/domain/time';
import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { proceedsWords, type DisposalValues } from '../../../common/disposal-form.ts';
import { useIdentity } from '../../store/use-identity.ts';

interface DisposalFieldsProps<Checked> {
  form: UseFormReturn<DisposalValues, unknown, Checked>;
  reasonLabel: string;
  today: CalendarDate;
  /** Several assets get this disposal. */
  isForMany?: boolean;
}

export function DisposalFields<Checked>({
  form,
  reasonLabel,
  today,
  isForMany = false,
}: DisposalFieldsProps<Checked>): ReactNode {
  const { company } = useIdentity();
  const { errors } = form.formState;
  const deleteReason = useWatch({ control: form.control, name: 'deleteReason' });
  const { hint, placeholder } = proceedsWords(deleteReason);

  return (
    <>
      <NativeSelect
        label={reasonLabel}
        data={DELETE_REASONS}
        data-autofocus
        error={errors.deleteReason?.message}
        {...form.register('deleteReason')}
      />
      {deleteReason !== 'mistake' && (
        <>
          <TextInput
            type="date"
            label="Disposal date"
            max={today}
            error={errors.disposedOn?.message}
            {...form.register('disposedOn')}
          />
          <TextInput
            label={`${isForMany ? 'Proceeds for each' : 'Proceeds'} (${company.currency})`}
            description={isForMany ? 'What one asset brought in, not the total.' : hint}
            placeholder={placeholder}
            inputMode="decimal"
            autoComplete="off"
            error={errors.proceedsCents?.message}
            {...form.register('proceedsCents')}
          />
        </>
      )}
      <TextInput
        label="Note"
        placeholder="Optional"
        autoComplete="off"
        error={errors.deleteNote?.message}
        {...form.register('deleteNote')}
      />
      <Text size="sm" c="dimmed">
        {consequenceOf(deleteReason, isForMany ? 'Each' : 'It')}
      </Text>
    </>
  );
}
