import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { TOUCH_TARGET, usePalette } from './theme.ts';

interface IconButtonProps {
  /** Only spoken. */
  label: string;
  icon: LucideIcon;
  onPress: () => void;
}

/** A button with no words, for where the words beside it need the room. */
export function IconButton({ label, icon: Icon, onPress }: IconButtonProps): ReactNode {
  const { accent } = usePalette();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Icon color={accent} size={20} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: 0.7 },
});
