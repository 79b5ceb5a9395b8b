import type { StatusCounts } from '@tracking/domain/schemas/asset';
import { statusSchema, type Status } from '@tracking/domain/schemas/tracking';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { radius, space } from '../../../common/tokens.ts';
import type { LightFilter } from '../../store/cache/light-sql.ts';
import { STATUS_ICONS } from '../../ui/light.tsx';
import { Text } from '../../ui/text.tsx';
import { TOUCH_TARGET, usePalette } from '../../ui/theme.ts';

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
      style={styles.target}
    >
      {({ pressed }) => (
        <View
          style={[
            styles.tile,
            {
              backgroundColor: isSelected || pressed ? soft : palette.surface,
              borderColor: isSelected ? strong : palette.border,
            },
          ]}
        >
          <Icon color={strong} size={16} />
          <Text variant="strong">{count.toLocaleString()}</Text>
          <Text variant="small" color={strong}>
            {status}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs },
  target: { flexGrow: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.xs,
    borderWidth: 1,
    borderRadius: radius.md,
  },
});
