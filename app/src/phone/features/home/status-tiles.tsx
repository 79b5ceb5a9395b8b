import type { StatusCounts } from '@tracking/domain/schemas/asset';
import { statusSchema, type Status } from '@tracking/domain/schemas/tracking';
import { STATUS_NAMES } from '@tracking/domain/status-names';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { radius, space } from '../../../common/tokens.ts';
import type { LightFilter } from '../../store/cache/light-sql.ts';
import { STATUS_ICONS } from '../../ui/light.tsx';
import { Text } from '../../ui/text.tsx';
import { usePalette } from '../../ui/theme.ts';

interface StatusTilesProps {
  counts: StatusCounts;
  filter: LightFilter;
  onFilter: (filter: LightFilter) => void;
}

/** The three counts. A tap narrows the list to that light, and a second tap undoes it. */
export function StatusTiles({ counts, filter, onFilter }: StatusTilesProps): ReactNode {
  return (
    <View style={styles.tiles}>
      {statusSchema.options.map((status) => (
        <Tile
          key={status}
          status={status}
          count={counts[status]}
          isSelected={filter === status}
          onPress={() => onFilter(filter === status ? 'due' : status)}
        />
      ))}
    </View>
  );
}

interface TileProps {
  status: Status;
  count: number;
  isSelected: boolean;
  onPress: () => void;
}

function Tile({ status, count, isSelected, onPress }: TileProps): ReactNode {
  const palette = usePalette();
  const { strong, soft } = palette.status[status];
  const Icon = STATUS_ICONS[status];

  return (
    <Pressable
      role="button"
      aria-label={`${count.toLocaleString()} ${status}`}
      aria-selected={isSelected}
      onPress={onPress}
      style={({ pressed }) => [
        styles.tile,
        {
          backgroundColor: isSelected || pressed ? soft : palette.surface,
          borderColor: isSelected ? strong : palette.border,
        },
      ]}
    >
      <View style={styles.name}>
        <Icon color={strong} size={16} />
        <Text variant="label" color={strong}>
          {STATUS_NAMES[status]}
        </Text>
      </View>
      <Text variant="title">{count.toLocaleString()}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
    borderWidth: 1,
    borderRadius: radius.md,
  },
  name: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
