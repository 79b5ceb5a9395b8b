import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { space } from '../../common/tokens.ts';
import { Text } from './text.tsx';
import { usePalette } from './theme.ts';

interface LinkRowProps {
  name: string;
  value: string;
  onPress: () => void;
}

/** A labelled value that opens another screen. */
export function LinkRow({ name, value, onPress }: LinkRowProps): ReactNode {
  const { surface, surfaceMuted, border, textMuted } = usePalette();
  return (
    <Pressable
      role="button"
      aria-label={`${name}: ${value}`}
      onPress={onPress}
      style={({ pressed }) => [
        styles.row,
        { backgroundColor: pressed ? surfaceMuted : surface, borderColor: border },
      ]}
    >
      <View style={styles.words}>
        <Text variant="small" muted>
          {name}
        </Text>
        <Text>{value}</Text>
      </View>
      <ChevronRight color={textMuted} size={20} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  words: { flex: 1 },
});
