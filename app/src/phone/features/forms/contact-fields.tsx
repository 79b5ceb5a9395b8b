import type { ReactNode } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { FormField } from '../../ui/text-field.tsx';

type Contact = { contactName: string | null; phone: string | null; email: string | null };

export function ContactFields<Values extends Contact>({
  control,
}: {
  control: Control<Values, unknown, FieldValues>;
}): ReactNode {
  type Name = FieldPathByValue<Values, string | null | undefined>;
  return (
    <>
      <FormField
        control={control}
        name={'contactName' as Name}
        label="Contact"
        placeholder="Optional"
        autoCapitalize="words"
      />
      <FormField
        control={control}
        name={'phone' as Name}
        label="Phone"
        placeholder="Optional"
        inputMode="tel"
      />
      <FormField
        control={control}
        name={'email' as Name}
        label="E-mail"
        placeholder="Optional"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}
