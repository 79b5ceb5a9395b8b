import type { ExtraField } from '@tracking/domain/schemas/extra-field';
import type { ReactNode } from 'react';
import type { Control, FieldValues } from 'react-hook-form';
import type { AccountValues } from '../../../common/account-form.ts';
import { useSessionState } from '../../hooks/use-session.ts';
import { FormField } from '../../ui/text-field.tsx';
import { ContactFields } from '../forms/contact-fields.tsx';
import { ExtraFields } from '../forms/extra-fields.tsx';

interface AccountFieldsProps {
  control: Control<AccountValues, unknown, FieldValues>;
  extraFields: ExtraField[];
  /** Its annual revenue then comes from its months, and cannot be typed. */
  hasMonthlyRevenue?: boolean;
}

export function AccountFields({
  control,
  extraFields,
  hasMonthlyRevenue,
}: AccountFieldsProps): ReactNode {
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
      {!hasMonthlyRevenue && (
        <FormField
          control={control}
          name="annualRevenueCents"
          label={`Annual revenue (${currency})`}
          placeholder="Unknown"
          inputMode="decimal"
        />
      )}
      <ContactFields control={control} />
      <ExtraFields control={control} fields={extraFields} />
      <FormField control={control} name="notes" label="Notes" placeholder="Optional" multiline />
    </>
  );
}
