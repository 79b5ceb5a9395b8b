import { extraFieldPath } from '@tracking/domain/extra-values';
import type { ExtraField } from '@tracking/domain/schemas/extra-field';
import type { ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import type { TypedExtra } from '../../../common/extra-form.ts';
import { ChoiceField } from '../../ui/choice-field.tsx';
import { DateField } from '../../ui/date-field.tsx';
import { SIGNED_NUMBER_KEYS, TextField } from '../../ui/text-field.tsx';

interface ControlProps {
  field: ExtraField;
  value: string;
  error: string | undefined;
  onChange: (value: string) => void;
}

interface ExtraFieldsProps<Values extends FieldValues> {
  control: Control<Values, unknown, FieldValues>;
  fields: ExtraField[];
}

const CONTROLS: Record<ExtraField['type'], (props: ControlProps) => ReactNode> = {
  text: TextControl,
  number: TextControl,
  date: DateControl,
  choice: ChoiceControl,
};

export function ExtraFields<Values extends { extra: TypedExtra }>({
  control,
  fields,
}: ExtraFieldsProps<Values>): ReactNode {
  return fields.map((field) => <ExtraControl key={field.id} control={control} field={field} />);
}

function ExtraControl<Values extends FieldValues>({
  control,
  field,
}: Pick<ExtraFieldsProps<Values>, 'control'> & { field: ExtraField }): ReactNode {
  const name = extraFieldPath(field.id) as Path<Values>;
  const { field: input, fieldState } = useController({ control, name });
  const TypedControl = CONTROLS[field.type];
  return (
    <TypedControl
      field={field}
      value={input.value}
      error={fieldState.error?.message}
      onChange={input.onChange}
    />
  );
}

function TextControl({ field, value, error, onChange }: ControlProps): ReactNode {
  return (
    <TextField
      label={field.name}
      placeholder="Optional"
      keyboardType={field.type === 'number' ? SIGNED_NUMBER_KEYS : 'default'}
      value={value}
      error={error}
      onChangeText={onChange}
    />
  );
}

function DateControl({ field, value, error, onChange }: ControlProps): ReactNode {
  return (
    <DateField
      label={field.name}
      value={value === '' ? null : value}
      error={error}
      onChange={onChange}
      onClear={() => onChange('')}
    />
  );
}

function ChoiceControl({ field, value, error, onChange }: ControlProps): ReactNode {
  return (
    <ChoiceField
      label={field.name}
      choices={field.options.map((option) => ({ value: option, label: option }))}
      noneLabel="None"
      value={value}
      error={error}
      onChange={onChange}
    />
  );
}
