import { extraFieldPath } from '@tracking/domain/extra-values';
import type { ExtraField } from '@tracking/domain/schemas/extra-field';
import { useState, type ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { FlatList } from 'react-native';
import type { TypedExtra } from '../../../common/extra-form.ts';
import { DateField } from '../../ui/date-field.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { PickerField } from '../../ui/picker-field.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Sheet } from '../../ui/sheet.tsx';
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

const NONE = 'None';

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
  const [isChoosing, setIsChoosing] = useState(false);

  function choose(option: string): void {
    setIsChoosing(false);
    onChange(option);
  }

  return (
    <>
      <PickerField
        label={field.name}
        value={value === '' ? null : value}
        placeholder={NONE}
        error={error}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <Sheet title={field.name} onCancel={() => setIsChoosing(false)}>
          <Screen>
            <FlatList
              keyboardShouldPersistTaps="handled"
              data={['', ...field.options]}
              keyExtractor={(option) => option}
              renderItem={({ item: option }) => (
                <ListRow
                  title={option === '' ? NONE : option}
                  detail={option === value ? 'Chosen' : null}
                  onPress={() => choose(option)}
                />
              )}
            />
          </Screen>
        </Sheet>
      )}
    </>
  );
}
