import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import { radius, space } from '../../../common/tokens.ts';
import { Text } from '../../ui/text.tsx';
import { TOUCH_TARGET, usePalette } from '../../ui/theme.ts';

const ICON_SIZE = 20;

interface CardActionProps {
  label: string;
  icon: LucideIcon;
  /** The machine is waiting for this to be done. */
  isNeeded?: boolean;
  /** Shows a spinner and ignores taps. */
  busy?: boolean;
  onPress: () => void;
}

/** One of a card's lesser actions. It is gray, so that the main button is the one that stands out. */
export function CardAction({
  label,
  icon: Icon,
  isNeeded = false,
  busy = false,
  onPress,
}: CardActionProps): ReactNode {
  const palette = usePalette();
  const color = isNeeded ? palette.accent : palette.text;
  const backgroundColor = isNeeded ? palette.accentSoft : palette.surfaceMuted;

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={busy}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.action, { backgroundColor }, pressed && styles.pressed]}
    >
      {busy ? <ActivityIndicator color={color} /> : <Icon color={color} size={ICON_SIZE} />}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

export function CardActionRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: {
    flexGrow: 1,
    maxWidth: '100%',
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  pressed: { opacity: 0.7 },
  label: { textAlign: 'center' },
});
