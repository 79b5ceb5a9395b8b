import { NativeSelect, TextInput } from '@mantine/core';
import { useId, type ReactNode } from 'react';
import { useApiQuery } from '../../store/use-api-query.ts';
import type { EditableField } from './editable-fields.ts';

interface ValueInputProps {
  field: EditableField;
  value: string;
  error: string | undefined;
  onChange: (value: string) => void;
}

export function ValueInput({ field, onChange, ...input }: ValueInputProps): ReactNode {
  const isCategory = field.id === 'category';
  const categories = useApiQuery('/categories', { enabled: isCategory }).data?.items ?? [];
  const categoryListId = useId();

  if (field.control === 'choice') {
    return (
      <NativeSelect
        label="New value"
        data={[{ value: '', label: 'Choose…' }, ...field.choices]}
        onChange={({ target }) => onChange(target.value)}
        {...input}
      />
    );
  }
  return (
    <>
      <TextInput
        label="New value"
        type={field.control === 'date' ? 'date' : 'text'}
        inputMode={field.control === 'number' ? 'decimal' : undefined}
        autoComplete="off"
        list={isCategory ? categoryListId : undefined}
        onChange={({ target }) => onChange(target.value)}
        {...input}
      />
      <datalist id={categoryListId}>
        {categories.map(({ id, name }) => (
          <option key={id} value={name} />
        ))}
      </datalist>
    </>
  );
}
