import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { Platform, StyleSheet, Switch, View } from 'react-native';
import { space } from '../../common/tokens.ts';
import { Text } from './text.tsx';
import { TOUCH_TARGET, usePalette } from './theme.ts';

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
  const palette = usePalette();
  const { value, onChange } = useController({ control, name }).field;

  return (
    <View style={styles.row}>
      <Text aria-hidden style={styles.label}>
        {label}
      </Text>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        trackColor={{ true: palette.accent, false: palette.borderStrong }}
        thumbColor={Platform.select({ android: value ? palette.accent : palette.textMuted })}
        hitSlop={space.md}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: space.lg },
  label: { flex: 1 },
});
