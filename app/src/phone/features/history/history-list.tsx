import type { Asset } from '@tracking/domain/schemas/asset';
import type { ReactNode } from 'react';
import { FlatList, Image, StyleSheet } from 'react-native';
import { usePullToRefresh } from '../../hooks/use-pull-to-refresh.ts';
import { SectionHeading } from '../../ui/section.tsx';
import { usePalette } from '../../ui/theme.ts';
import { HistoryFooter } from './history-footer.tsx';
import { HistoryRow } from './history-row.tsx';
import { ServiceRow } from './service-row.tsx';
import { MAP_ASPECT_RATIO, useHistoryMap } from './use-history-map.ts';
import { useHistory } from './use-history.ts';

interface HistoryListProps {
  asset: Asset;
  /** Goes above the history, and scrolls with it. */
  children: ReactNode;
}

export function HistoryList({ asset, children }: HistoryListProps): ReactNode {
  const palette = usePalette();
  const pullToRefresh = usePullToRefresh();
  const history = useHistory(asset);
  const map = useHistoryMap(history);
  const pinNumbers = new Map(map?.pins.map((pin) => [pin.scanId, pin.number]));

  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      data={history.rows}
      renderItem={({ item }) =>
        'doneAt' in item ? (
          <ServiceRow entry={item} />
        ) : (
          <HistoryRow
            entry={item}
            assignedLocationId={asset.locationId}
            pinNumber={pinNumbers.get(item.id)}
          />
        )
      }
      onEndReached={history.rest === 'more' ? history.loadRest : undefined}
      {...pullToRefresh}
      ListHeaderComponent={
        <>
          {children}
          <SectionHeading>History</SectionHeading>
          {map && (
            <Image
              source={{ uri: map.url }}
              alt="Map of where it was last seen"
              // Mapbox's attribution is in the corners, and may not be cropped.
              resizeMode="contain"
              onError={map.onError}
              style={[styles.map, { backgroundColor: palette.surfaceMuted }]}
            />
          )}
        </>
      }
      ListFooterComponent={<HistoryFooter history={history} />}
    />
  );
}

const styles = StyleSheet.create({ map: { width: '100%', aspectRatio: MAP_ASPECT_RATIO } });
