import type { ReactNode } from 'react';
import type { Control, FieldValues } from 'react-hook-form';
import type { AccountValues } from '../../../common/account-form.ts';
import { useSessionState } from '../../hooks/use-session.ts';
import { FormField } from '../../ui/text-field.tsx';

interface AccountFieldsProps {
  control: Control<AccountValues, unknown, FieldValues>;
}

export function AccountFields({ control }: AccountFieldsProps): ReactNode {
  const currency = useSessionState(({ company }) => company.currency);
  return (
    <>
      <FormField control={control} name="name" label="Account name" autoCapitalize="words" />
      <FormField
        control={control}
        name="customerNumber"
        label="Customer number"
        placeholder="Optional"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormField
        control={control}
        name="annualRevenueCents"
        label={`Annual revenue (${currency})`}
        placeholder="Unknown"
        inputMode="decimal"
      />
    </>
  );
}
