import type { ComponentProps, ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import { radius, space } from '../../common/tokens.ts';
import { Text } from './text.tsx';
import { TOUCH_TARGET, usePalette } from './theme.ts';

interface TextFieldProps extends ComponentProps<typeof TextInput> {
  label: string;
  error?: string;
}

export function TextField({ label, error, ...input }: TextFieldProps): ReactNode {
  const palette = usePalette();
  const errorColor = palette.status.red.strong;
  const colors = {
    color: palette.text,
    backgroundColor: palette.surface,
    borderColor: error === undefined ? palette.borderStrong : errorColor,
  };

  return (
    <View style={styles.field}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        placeholderTextColor={palette.textMuted}
        style={[styles.input, input.multiline && styles.multiline, colors]}
        {...input}
      />
      {error !== undefined && (
        <Text variant="small" role="alert" color={errorColor}>
          {error}
        </Text>
      )}
    </View>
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
  field: { gap: space.xs },
  input: {
    minHeight: TOUCH_TARGET,
    padding: space.md,
    borderWidth: 1,
    borderRadius: radius.md,
    fontSize: 16,
  },
  multiline: { minHeight: 2 * TOUCH_TARGET, textAlignVertical: 'top' },
});
