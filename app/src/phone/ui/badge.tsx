import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../common/tokens.ts';
import { Text } from './text.tsx';
import { useToneColors, type Tone } from './theme.ts';

interface BadgeProps {
  tone: Tone;
  icon: LucideIcon;
  label: string;
  spokenLabel?: string;
}

export function Badge({ tone, icon: Icon, label, spokenLabel = label }: BadgeProps): ReactNode {
  const { strong, soft } = useToneColors(tone);
  return (
    <View accessible aria-label={spokenLabel} style={[styles.badge, { backgroundColor: soft }]}>
      <Icon color={strong} size={16} />
      <Text variant="label" color={strong} style={styles.label}>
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
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
