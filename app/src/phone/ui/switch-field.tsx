import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { SwitchRow } from './switch-row.tsx';

interface SwitchFieldProps<Values extends FieldValues> {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPathByValue<Values, boolean>;
  label: string;
}

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  label,
}: SwitchFieldProps<Values>): ReactNode {
  const { value, onChange } = useController({ control, name }).field;
  return <SwitchRow label={label} value={value} onChange={onChange} />;
}
