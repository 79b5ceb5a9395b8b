import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { space } from '../../common/tokens.ts';
import { Field, useFieldBox, type FieldProps } from './field.tsx';
import { Text } from './text.tsx';
import { usePalette } from './theme.ts';

interface PickerFieldProps extends FieldProps {
  /** What is chosen, in words. */
  value: string | null;
  placeholder: string;
  icon?: LucideIcon;
  /** A button beside the box. */
  action?: ReactNode;
  onPress: () => void;
}

/** Looks like a text field, and opens something to choose from. */
export function PickerField({
  value,
  placeholder,
  icon: Icon = ChevronDown,
  action,
  onPress,
  ...field
}: PickerFieldProps): ReactNode {
  const palette = usePalette();
  const box = useFieldBox(field.error);

  function open(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field {...field}>
      <View style={styles.row}>
        <Pressable
          role="button"
          aria-label={`${field.label}: ${value ?? placeholder}`}
          onPress={open}
          style={({ pressed }) => [
            box,
            styles.row,
            styles.fill,
            pressed && { backgroundColor: palette.surfaceMuted },
          ]}
        >
          <Text muted={value === null} style={styles.fill}>
            {value ?? placeholder}
          </Text>
          <Icon color={palette.textMuted} size={20} />
        </Pressable>
        {action}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  fill: { flex: 1 },
});
