import { zodResolver } from '@hookform/resolvers/zod';
import { NativeSelect, TextInput } from '@mantine/core';
import { addMonths, formatMonth, monthOf, type Month } from '@tracking/domain/month';
import type { Account } from '@tracking/domain/schemas/account';
import {
  typedMonthSchema,
  type RevenueMonth,
  type TypedMonth,
} from '@tracking/domain/schemas/revenue';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { showFailure } from '../../../common/form-errors.ts';
import { moneyText, typedSignedMoney } from '../../../common/typed-numbers.ts';
import { useSignedIn } from '../../store/signed-in.tsx';
import { useIdentity } from '../../store/use-identity.ts';
import { useAnnounceSaved } from '../../store/use-save.ts';
import { useToday } from '../../store/use-today.ts';
import { Dialog } from '../../ui/dialog.tsx';

const MONTHS_OFFERED = 37;

const formSchema = typedMonthSchema.extend({
  cents: typedSignedMoney().pipe(typedMonthSchema.shape.cents),
});

interface MonthDialogProps {
  account: Account;
  months: RevenueMonth[];
  /** Last month, unless given. */
  initialMonth?: Month;
  onClose: () => void;
}

export function MonthDialog({
  account,
  months,
  initialMonth,
  onClose,
}: MonthDialogProps): ReactNode {
  const { api } = useSignedIn();
  const { company } = useIdentity();
  const announceSaved = useAnnounceSaved();
  const currentMonth = monthOf(useToday());

  function storedText(month: Month): string {
    return moneyText(months.find((each) => each.month === month && each.source !== 'none')?.cents);
  }

  const month = initialMonth ?? addMonths(currentMonth, -1);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { month, cents: storedText(month) },
  });
  const { errors, isSubmitting, dirtyFields } = form.formState;

  /** An amount that was typed stays when the month is changed. */
  function showStoredAmount(): void {
    if (dirtyFields.cents) return;
    form.resetField('cents', { defaultValue: storedText(form.getValues('month')) });
  }

  async function save(data: TypedMonth): Promise<void> {
    if (data.cents === null && storedText(data.month) === '') {
      form.setError('cents', { message: 'Enter an amount, or 0.' });
      return;
    }
    try {
      await api.put('/accounts/:id/revenue', { id: account.id, data });
      await announceSaved(
        `${data.cents === null ? 'Cleared' : 'Saved'} ${formatMonth(data.month)}`,
      );
      onClose();
    } catch (error) {
      showFailure(form, error);
    }
  }

  return (
    <Dialog
      title={`A month’s revenue from ${account.name}`}
      submitLabel="Save"
      isSubmitting={isSubmitting}
      problem={errors.root?.message}
      onSubmit={() => void form.handleSubmit(save)()}
      onClose={onClose}
    >
      <NativeSelect
        label="Month"
        description={
          !account.revenueMonthCount &&
          'Once it has a finished month, this account’s annual revenue comes from its months.'
        }
        data={monthChoices(currentMonth, months)}
        error={errors.month?.message}
        {...form.register('month', { onChange: showStoredAmount })}
      />
      <TextInput
        label={`Revenue (${company.currency})`}
        description="A credit is negative. Empty this to clear the month."
        autoComplete="off"
        data-autofocus
        error={errors.cents?.message}
        {...form.register('cents')}
      />
    </Dialog>
  );
}

/** The last three years, and any earlier month that the account has. Latest first. */
function monthChoices(
  currentMonth: Month,
  stored: RevenueMonth[],
): { value: Month; label: string }[] {
  const recent = Array.from({ length: MONTHS_OFFERED }, (_, back) =>
    addMonths(currentMonth, -back),
  );
  const all = new Set([...recent, ...stored.map(({ month }) => month)]);
  return [...all]
    .sort()
    .reverse()
    .map((month) => ({
      value: month,
      label: formatMonth(month) + (month === currentMonth ? ' (counts once it has ended)' : ''),
    }));
}
