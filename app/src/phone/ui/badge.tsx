import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../common/tokens.ts';
import { Text } from './text.tsx';
import { usePalette, useToneColors, type Tone } from './theme.ts';

interface BadgeProps {
  tone: Tone;
  icon: LucideIcon;
  label: string;
  spokenLabel?: string;
  /** Filled with its colour, to stand out from the badges beside it. */
  solid?: boolean;
  /** Has no fill, for good news in a list, where trouble should stand out. */
  quiet?: boolean;
}

export function Badge({
  tone,
  icon: Icon,
  label,
  spokenLabel = label,
  solid,
  quiet,
}: BadgeProps): ReactNode {
  const { strong, soft } = useToneColors(tone);
  const { surface } = usePalette();
  const color = solid ? surface : strong;
  const backgroundColor = solid ? strong : soft;
  return (
    <View
      accessible
      aria-label={spokenLabel}
      style={[styles.badge, quiet ? styles.quiet : { backgroundColor }]}
    >
      <Icon color={color} size={16} />
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export function BadgeRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.sm,
  },
  quiet: { paddingHorizontal: 0 },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
