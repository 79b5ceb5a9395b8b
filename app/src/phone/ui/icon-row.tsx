import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { space } from '../../common/tokens.ts';
import { Text } from './text.tsx';
import { TOUCH_TARGET, usePalette } from './theme.ts';

export interface IconRowProps {
  icon: LucideIcon;
  iconColor: string;
  title: string;
  subtitle: string;
  /** It must say in words what the icon shows. */
  spokenLabel: string;
  /** Makes the row a check box. */
  isChecked?: boolean;
  backgroundColor?: string;
  /** Goes under the words. */
  children?: ReactNode;
  onPress: () => void;
}

/** A row of a checklist, whose icon shows how it stands. */
export function IconRow({
  icon: Icon,
  iconColor,
  title,
  subtitle,
  spokenLabel,
  isChecked,
  backgroundColor,
  children,
  onPress,
}: IconRowProps): ReactNode {
  const { surface, surfaceMuted, border } = usePalette();
  return (
    <Pressable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-label={spokenLabel}
      aria-checked={isChecked}
      onPress={onPress}
      style={({ pressed }) => [
        styles.row,
        { backgroundColor: backgroundColor ?? surface, borderColor: border },
        pressed && { backgroundColor: surfaceMuted },
      ]}
    >
      <Icon color={iconColor} size={24} />
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="small" muted>
          {subtitle}
        </Text>
        {children}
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
