import { totalOfLights } from '@tracking/domain/light';
import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { Status } from '@tracking/domain/schemas/tracking';
import { useRef, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { space } from '../../../common/tokens.ts';
import { useLocalList } from '../../hooks/use-local-list.ts';
import { useLocalQuery } from '../../hooks/use-local-query.ts';
import { usePullToRefresh } from '../../hooks/use-pull-to-refresh.ts';
import {
  countMatchingAssets,
  listMatchingAssets,
  type AssetScope,
} from '../../store/cache/browse-assets.ts';
import { QueryFallback } from '../../ui/query-fallback.tsx';
import { SearchField } from '../../ui/search-field.tsx';
import { AssetRow } from './asset-row.tsx';
import { LightFilter } from './light-filter.tsx';
import { NoAssets } from './no-assets.tsx';

// A list as short as this is read sooner than searched.
const MOST_WITHOUT_SEARCH = 8;

interface AssetListProps {
  scope: AssetScope;
  /** The rows leave out their place, which the screen already names. */
  isOnePlace?: boolean;
  /** Goes above the search field, and scrolls with the list. */
  children: ReactNode;
}

/** The assets of the company, an account or a location, with a search and a filter by light. */
export function AssetList({ scope, isOnePlace, children }: AssetListProps): ReactNode {
  const list = useRef<FlatList<AssetWithStatus>>(null);
  const [searchTop, setSearchTop] = useState(0);
  const [text, setText] = useState('');
  const [status, setStatus] = useState<Status | null>(null);
  const pullToRefresh = usePullToRefresh();
  const assets = useLocalList(['assets', scope, text, status], (session, limit) =>
    listMatchingAssets(session, { scope, text, status }, limit),
  );
  const { data: counts } = useLocalQuery(['asset-counts', scope, text], (session) =>
    countMatchingAssets(session, { scope, text }),
  );

  const isLong = counts !== undefined && totalOfLights(counts) > MOST_WITHOUT_SEARCH;
  // Remembered, since the counts shrink as a search narrows the list.
  const [hasSearch, setHasSearch] = useState(scope.of === 'company');
  if (isLong && !hasSearch) setHasSearch(true);

  function makeRoomForResults(): void {
    list.current?.scrollToOffset({ offset: Math.max(0, searchTop - space.md) });
  }

  function showAll(): void {
    setText('');
    setStatus(null);
  }

  return (
    <FlatList
      ref={list}
      data={assets.query.data}
      renderItem={({ item }) => (
        <AssetRow asset={item} place={isOnePlace ? null : placeWithin(scope, item)} />
      )}
      onEndReached={assets.showMore}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.list}
      {...pullToRefresh}
      ListHeaderComponent={
        <>
          {children}
          {hasSearch && (
            <View
              style={styles.controls}
              onLayout={({ nativeEvent }) => setSearchTop(nativeEvent.layout.y)}
            >
              <SearchField
                label="Search assets"
                placeholder="Name, code, serial or account"
                value={text}
                onChangeText={setText}
                onFocus={makeRoomForResults}
              />
              {counts && <LightFilter counts={counts} selected={status} onSelect={setStatus} />}
            </View>
          )}
        </>
      }
      ListEmptyComponent={
        <QueryFallback query={assets.query}>
          <NoAssets isNarrowed={text !== '' || status !== null} onShowAll={showAll} />
        </QueryFallback>
      }
    />
  );
}

/** A row leaves out the account that the list's heading already names. */
function placeWithin(scope: AssetScope, asset: AssetWithStatus): string | undefined {
  return scope.of === 'account' ? asset.locationName : undefined;
}

const styles = StyleSheet.create({
  list: { flexGrow: 1 },
  controls: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.md },
});
