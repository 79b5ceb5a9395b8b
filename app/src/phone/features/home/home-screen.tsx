import type { LitAsset } from '@tracking/domain/schemas/asset';
import { useRouter } from 'expo-router';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Zap from 'lucide-react-native/icons/zap';
import { useState, type ReactNode } from 'react';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';
import { space } from '../../../common/tokens.ts';
import { useLocalQuery } from '../../hooks/use-local-query.ts';
import { useSession } from '../../hooks/use-session.ts';
import { countByStatus, listByUrgency, type LightFilter } from '../../store/cache/read-assets.ts';
import { Button, ButtonRow } from '../../ui/button.tsx';
import { Light, STATUS_NAMES } from '../../ui/light.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { placeName } from '../../ui/place-name.ts';
import { QueryFallback } from '../../ui/query-fallback.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { DataStatus } from '../sync/data-status.tsx';
import { SyncNotices } from '../sync/sync-notices.tsx';
import { EmptyHome } from './empty-home.tsx';
import { StatusTiles } from './status-tiles.tsx';

const PAGE_SIZE = 50;

export function HomeScreen(): ReactNode {
  const session = useSession();
  const [filter, setFilter] = useState<LightFilter>('due');
  const [limit, setLimit] = useState(PAGE_SIZE);
  const [isPulled, setIsPulled] = useState(false);
  // One query, so that the counts, the list and the empty message never disagree.
  const home = useLocalQuery(['home', filter, limit], async () => ({
    hasWholeList: session.state.getState().updatedAt !== null,
    counts: await countByStatus(session),
    assets: await listByUrgency(session, filter, limit),
  }));

  function changeFilter(next: LightFilter): void {
    setFilter(next);
    setLimit(PAGE_SIZE);
  }

  function showMore(): void {
    if (home.data?.assets.length === limit) setLimit(limit + PAGE_SIZE);
  }

  async function refresh(): Promise<void> {
    setIsPulled(true);
    await session.refresh();
    setIsPulled(false);
  }

  return (
    <Screen footer={<ScanButtons />}>
      <FlatList
        data={home.data?.assets}
        renderItem={({ item }) => <AssetRow asset={item} />}
        onEndReached={showMore}
        refreshControl={<RefreshControl refreshing={isPulled} onRefresh={() => void refresh()} />}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.header}>
            <DataStatus />
            <SyncNotices />
            {home.data && (
              <StatusTiles counts={home.data.counts} filter={filter} onFilter={changeFilter} />
            )}
            <Text variant="label" muted role="heading" style={styles.listTitle}>
              {filter === 'due' ? 'Due or red' : `${STATUS_NAMES[filter]} assets`}
            </Text>
          </View>
        }
        ListEmptyComponent={
          <QueryFallback query={home}>
            {home.data && <EmptyHome {...home.data} filter={filter} />}
          </QueryFallback>
        }
      />
    </Screen>
  );
}

function AssetRow({ asset }: { asset: LitAsset }): ReactNode {
  return (
    <ListRow
      title={asset.name}
      detail={asset.code}
      subtitle={placeName(asset.accountName, asset.locationName)}
    >
      <Light of={asset} />
    </ListRow>
  );
}

function ScanButtons(): ReactNode {
  const router = useRouter();
  return (
    <ButtonRow>
      <Button
        label="Quick scan"
        icon={Zap}
        variant="secondary"
        large
        grows
        onPress={() => router.navigate('/quick-scan')}
      />
      <Button label="Scan" icon={ScanLine} large grows onPress={() => router.navigate('/scan')} />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1 },
  header: { gap: space.md, padding: space.lg, paddingTop: space.md, paddingBottom: space.sm },
  listTitle: { marginTop: space.sm },
});
