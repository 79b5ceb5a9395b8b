import type { LucideIcon } from 'lucide-react-native';
import { useEffect, type ReactNode } from 'react';
import { BackHandler, Platform, Pressable, StyleSheet, View } from 'react-native';
import { radius, space } from '../../common/tokens.ts';
import { Text } from './text.tsx';
import { TOUCH_TARGET, usePalette } from './theme.ts';

export interface MenuItem {
  label: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  onPress: () => void;
}

interface MenuProps {
  items: MenuItem[];
  onClose: () => void;
}

/**
 * Hangs from the right of the header, over the screen. It is no `Modal`, because iOS cannot open
 * an item's sheet while a modal is closing.
 */
export function Menu({ items, onClose }: MenuProps): ReactNode {
  const { surface, border } = usePalette();

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => listener.remove();
  }, [onClose]);

  return (
    <View style={StyleSheet.absoluteFill} accessibilityViewIsModal onAccessibilityEscape={onClose}>
      <Pressable role="button" aria-label="Close menu" onPress={onClose} style={styles.shade} />
      <View style={[styles.menu, { backgroundColor: surface, borderColor: border }]}>
        {items.map((item) => (
          <Row key={item.label} item={item} onClose={onClose} />
        ))}
      </View>
    </View>
  );
}

function Row({ item, onClose }: { item: MenuItem; onClose: () => void }): ReactNode {
  const { text, status, surfaceMuted } = usePalette();
  const { label, icon: Icon, isDestructive, onPress } = item;
  const color = isDestructive ? status.red.strong : text;

  function choose(): void {
    onClose();
    onPress();
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={choose}
      style={({ pressed }) => [styles.row, pressed && { backgroundColor: surfaceMuted }]}
    >
      <Icon color={color} size={20} />
      <Text color={color} style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  shade: { flex: 1, backgroundColor: '#00000040' },
  menu: {
    position: 'absolute',
    top: space.xs,
    right: space.sm,
    minWidth: 220,
    maxWidth: '90%',
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: radius.lg,
    overflow: 'hidden',
  },
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
  },
  label: { flexShrink: 1 },
});
