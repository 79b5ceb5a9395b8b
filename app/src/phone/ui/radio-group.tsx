import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { radius, space } from '../../common/tokens.ts';
import { Text } from './text.tsx';
import { TOUCH_TARGET, usePalette } from './theme.ts';

interface Choice<Value> {
  value: Value;
  label: string;
}

interface RadioGroupProps<Value> {
  label: string;
  choices: Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function RadioGroup<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: RadioGroupProps<Value>): ReactNode {
  const palette = usePalette();
  const colors = { backgroundColor: palette.surface, borderColor: palette.borderStrong };

  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <View role="radiogroup" aria-label={label} style={[styles.group, colors]}>
        {choices.map((choice) => {
          const isChosen = choice.value === value;
          const Icon = isChosen ? CircleDot : Circle;
          return (
            <Pressable
              key={choice.value}
              role="radio"
              aria-checked={isChosen}
              onPress={() => onChange(choice.value)}
              style={({ pressed }) => [
                styles.choice,
                (isChosen || pressed) && { backgroundColor: palette.accentSoft },
              ]}
            >
              <Icon color={isChosen ? palette.accent : palette.borderStrong} size={20} />
              <Text style={styles.words}>{choice.label}</Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  group: { borderWidth: 1, borderRadius: radius.md, overflow: 'hidden' },
  choice: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
  },
  words: { flex: 1 },
});
