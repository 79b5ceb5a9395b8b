import { totalOfLights } from '@tracking/domain/light';
import type { StatusCounts } from '@tracking/domain/schemas/asset';
import { statusSchema, type Status } from '@tracking/domain/schemas/tracking';
import { STATUS_NAMES } from '@tracking/domain/status-names';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { radius, space } from '../../../common/tokens.ts';
import { STATUS_ICONS } from '../../ui/light.tsx';
import { Text } from '../../ui/text.tsx';
import { TOUCH_TARGET, usePalette } from '../../ui/theme.ts';

interface LightFilterProps {
  counts: StatusCounts;
  /** Null for all lights. */
  selected: Status | null;
  onSelect: (status: Status | null) => void;
}

export function LightFilter({ counts, selected, onSelect }: LightFilterProps): ReactNode {
  const total = totalOfLights(counts);
  return (
    <View style={styles.chips}>
      {[null, ...statusSchema.options].map((status) => (
        <Chip
          key={status ?? 'all'}
          status={status}
          count={(status === null ? total : counts[status]).toLocaleString()}
          isSelected={status === selected}
          onPress={() => onSelect(status === selected ? null : status)}
        />
      ))}
    </View>
  );
}

interface ChipProps {
  status: Status | null;
  count: string;
  isSelected: boolean;
  onPress: () => void;
}

function Chip({ status, count, isSelected, onPress }: ChipProps): ReactNode {
  const palette = usePalette();
  const accent = { strong: palette.accent, soft: palette.accentSoft };
  const { strong, soft } = status === null ? accent : palette.status[status];
  const Icon = status && STATUS_ICONS[status];

  return (
    <Pressable
      role="button"
      aria-label={`${status === null ? 'All' : STATUS_NAMES[status]}, ${count}`}
      aria-selected={isSelected}
      onPress={onPress}
      style={({ pressed }) => [
        styles.chip,
        {
          backgroundColor: isSelected || pressed ? soft : palette.surface,
          borderColor: isSelected ? strong : palette.border,
        },
      ]}
    >
      {Icon && <Icon color={strong} size={16} />}
      <Text variant="label" color={isSelected ? strong : undefined} style={styles.count}>
        {status === null ? `All ${count}` : count}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  chip: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderRadius: radius.md,
  },
  count: { fontVariant: ['tabular-nums'] },
});
