import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import { radius, space } from '../../common/tokens.ts';
import { Text } from './text.tsx';
import { cameraColors, TOUCH_TARGET, usePalette } from './theme.ts';

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** `overlay` is for use on top of the camera's picture. */
  variant?: 'primary' | 'secondary' | 'plain' | 'destructive' | 'overlay';
  icon?: LucideIcon;
  large?: boolean;
  /** Takes its share of a `ButtonRow`. */
  grows?: boolean;
  /** Shows a spinner and ignores taps. */
  busy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  large,
  grows,
  busy = false,
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const { backgroundColor, color } = {
    primary: { backgroundColor: palette.accent, color: palette.onAccent },
    secondary: { backgroundColor: palette.accentSoft, color: palette.accent },
    plain: { backgroundColor: 'transparent', color: palette.accent },
    destructive: { backgroundColor: palette.status.red.strong, color: palette.onAccent },
    overlay: { backgroundColor: cameraColors.control, color: cameraColors.text },
  }[variant];

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={busy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor },
        large && styles.large,
        grows && styles.grows,
        pressed && styles.pressed,
      ]}
    >
      {busy && <ActivityIndicator color={color} />}
      {Icon && !busy && <Icon color={color} size={20} />}
      <Text variant="strong" color={color} style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

/** Buttons side by side. They stack when large text or a narrow phone leaves no room. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  large: { minHeight: 56 },
  grows: { flexGrow: 1 },
  pressed: { opacity: 0.7 },
  label: { flexShrink: 1, textAlign: 'center' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
