import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { radius, space } from '../../common/tokens.ts';
import { Text } from './text.tsx';
import { TOUCH_TARGET } from './theme.ts';

export interface BaseButtonProps {
  label: string;
  icon?: LucideIcon;
  /** Shows a spinner and ignores taps. */
  busy?: boolean;
  onPress: () => void;
}

interface Look {
  color: string;
  textVariant: 'strong' | 'label';
  style: StyleProp<ViewStyle>;
}

/** What every button with words does. The caller gives its colours and its layout. */
export function BaseButton({
  label,
  icon: Icon,
  busy = false,
  onPress,
  color,
  textVariant,
  style,
}: BaseButtonProps & Look): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={busy}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, style, pressed && styles.pressed]}
    >
      {busy && <ActivityIndicator color={color} />}
      {Icon && !busy && <Icon color={color} size={20} />}
      <Text variant={textVariant} color={color} style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  pressed: { opacity: 0.7 },
  label: { flexShrink: 1, textAlign: 'center' },
});
