import type { ComponentProps, ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { Platform, StyleSheet, TextInput } from 'react-native';
import { Field, useFieldBox, type FieldProps } from './field.tsx';
import { TOUCH_TARGET, usePalette } from './theme.ts';

/** Has a minus, which an iPhone's number pads lack. */
export const SIGNED_NUMBER_KEYS = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface TextFieldProps extends ComponentProps<typeof TextInput>, FieldProps {}

export function TextField({ label, hint, error, ...input }: TextFieldProps): ReactNode {
  const palette = usePalette();
  const box = useFieldBox(error);

  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        placeholderTextColor={palette.textMuted}
        style={[box, styles.input, input.multiline && styles.multiline, { color: palette.text }]}
        {...input}
      />
    </Field>
  );
}

interface FormFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPathByValue<Values, string | null | undefined>;
}

/** A text field of a react-hook-form form, with its error under it. */
export function FormField<Values extends FieldValues>({
  control,
  name,
  ...props
}: FormFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;

  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { fontSize: 16 },
  multiline: { minHeight: 2 * TOUCH_TARGET, textAlignVertical: 'top' },
});
