import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { space } from '../../common/tokens.ts';
import { Text } from './text.tsx';
import { TOUCH_TARGET, usePalette } from './theme.ts';

interface CheckRowProps {
  title: string;
  subtitle: string;
  isChecked: boolean;
  onToggle: () => void;
}

/** A list row that is one large check box. */
export function CheckRow({ title, subtitle, isChecked, onToggle }: CheckRowProps): ReactNode {
  const { surface, surfaceMuted, border, borderStrong, accent } = usePalette();
  const Icon = isChecked ? SquareCheck : Square;

  return (
    <Pressable
      role="checkbox"
      aria-label={`${title}, ${subtitle}`}
      aria-checked={isChecked}
      onPress={onToggle}
      style={({ pressed }) => [
        styles.row,
        { backgroundColor: pressed ? surfaceMuted : surface, borderColor: border },
      ]}
    >
      <Icon color={isChecked ? accent : borderStrong} size={24} />
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="small" muted>
          {subtitle}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  words: { flex: 1 },
});
