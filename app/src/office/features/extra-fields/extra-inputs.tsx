import { NativeSelect, SimpleGrid, TextInput } from '@mantine/core';
import { extraFieldPath } from '@tracking/domain/extra-values';
import type { ExtraField } from '@tracking/domain/schemas/extra-field';
import type { ReactNode } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import type { TypedExtra } from '../../../common/extra-form.ts';

interface ExtraInputsProps<Values extends FieldValues> {
  form: Pick<UseFormReturn<Values>, 'register' | 'getFieldState' | 'formState'>;
  fields: ExtraField[];
}

export function ExtraInputs<Values extends { extra: TypedExtra }>({
  form,
  fields,
}: ExtraInputsProps<Values>): ReactNode {
  function inputOf({ id, name, type, options }: ExtraField): ReactNode {
    const path = extraFieldPath(id) as Path<Values>;
    const { error } = form.getFieldState(path, form.formState);
    const props = { label: name, error: error?.message, ...form.register(path) };

    if (type === 'choice') {
      return <NativeSelect key={id} data={[{ value: '', label: 'None' }, ...options]} {...props} />;
    }
    if (type === 'date') return <TextInput key={id} type="date" {...props} />;
    return (
      <TextInput
        key={id}
        placeholder="Optional"
        inputMode={type === 'number' ? 'decimal' : 'text'}
        autoComplete="off"
        {...props}
      />
    );
  }

  if (fields.length === 0) return null;
  return <SimpleGrid cols={{ base: 1, xs: 2 }}>{fields.map(inputOf)}</SimpleGrid>;
}
