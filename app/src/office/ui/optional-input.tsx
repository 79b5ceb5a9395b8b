import { TextInput, type TextInputProps } from '@mantine/core';
import type { ReactNode } from 'react';
import { useFormState, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';

interface OptionalInputProps<Values extends FieldValues> extends Pick<
  TextInputProps,
  'label' | 'type' | 'inputMode'
> {
  form: Pick<UseFormReturn<Values, unknown, FieldValues>, 'control' | 'register' | 'getFieldState'>;
  name: Path<Values>;
}

/** A line of text that may be left blank, with its error under it. */
export function OptionalInput<Values extends FieldValues>({
  form,
  name,
  ...input
}: OptionalInputProps<Values>): ReactNode {
  const { error } = form.getFieldState(name, useFormState({ control: form.control, name }));
  return (
    <TextInput
      placeholder="Optional"
      autoComplete="off"
      error={error?.message}
      {...input}
      {...form.register(name)}
    />
  );
}
