import { describeLight, type DescribedLight } from '@tracking/domain/light';
import { STATUS_NAMES } from '@tracking/domain/status-names';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../../common/tokens.ts';
import { useDistanceUnit } from '../../hooks/use-session.ts';
import { STATUS_ICONS } from '../../ui/light.tsx';
import { Text } from '../../ui/text.tsx';
import { useToneColors } from '../../ui/theme.ts';
import { VERDICT_STYLES } from '../scanner/verdict-styles.ts';

/** A light, large enough to read at arm's length. Null while the position is being found. */
export function VerdictBanner({ light }: { light: DescribedLight | null }): ReactNode {
  const distanceUnit = useDistanceUnit();
  const { locating } = VERDICT_STYLES;
  const { strong, soft } = useToneColors(light?.status ?? locating.tone);
  const Icon = light ? STATUS_ICONS[light.status] : locating.icon;
  const words = light ? describeLight(light, distanceUnit) : locating.label;

  return (
    <View
      accessible
      aria-label={light ? `${STATUS_NAMES[light.status]}: ${words}` : words}
      style={[styles.banner, { backgroundColor: soft }]}
    >
      <Icon color={strong} size={28} />
      <Text variant="title" color={strong} style={styles.words}>
        {words}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.md,
  },
  words: { flex: 1 },
});
