import { STATUS_NAMES } from '@tracking/domain/status-names';
import { useRouter } from 'expo-router';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Zap from 'lucide-react-native/icons/zap';
import { useState, type ReactNode } from 'react';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';
import { space } from '../../../common/tokens.ts';
import { useLocalQuery } from '../../hooks/use-local-query.ts';
import { usePullToRefresh } from '../../hooks/use-pull-to-refresh.ts';
import { useSession } from '../../hooks/use-session.ts';
import type { LightFilter } from '../../store/cache/light-sql.ts';
import { readValue, valueStatement, type DueListView } from '../../store/cache/saved-values.ts';
import { readHome } from '../../store/read-home.ts';
import { Button, ButtonRow } from '../../ui/button.tsx';
import { QueryFallback } from '../../ui/query-fallback.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { AssetRow } from '../assets/asset-row.tsx';
import { DataStatus } from '../sync/data-status.tsx';
import { SyncNotices } from '../sync/sync-notices.tsx';
import { UnknownTagsNotice } from '../tagging/unknown-tags-notice.tsx';
import { VisitOffer } from '../visit/visit-offer.tsx';
import { DueLocationRow } from './due-location-row.tsx';
import { EmptyHome } from './empty-home.tsx';
import { ListOptions } from './list-options.tsx';
import { StatusTiles } from './status-tiles.tsx';
import { useRestingPosition } from './use-resting-position.ts';

const PAGE_SIZE = 50;
const WHOLE_LIST: DueListView = { isByLocation: false, route: null };

export function HomeScreen(): ReactNode {
  const remembered = useLocalQuery(['dueList'], ({ device }) =>
    readValue(device.cacheDb, 'dueList'),
  );
  if (remembered.isPending) return null;
  return <Home firstView={remembered.data ?? WHOLE_LIST} />;
}

function Home({ firstView }: { firstView: DueListView }): ReactNode {
  const session = useSession();
  const { here, near } = useRestingPosition();
  const [filter, setFilter] = useState<LightFilter>('due');
  const [view, setView] = useState(firstView);
  const [limit, setLimit] = useState(PAGE_SIZE);
  const pull = usePullToRefresh();
  const request = { filter, view, near: view.isByLocation ? near : null, limit };
  const home = useLocalQuery(['home', request], () => readHome(session, request));
  const route = home.data?.view.route ?? null;

  function changeFilter(next: LightFilter): void {
    setFilter(next);
    setLimit(PAGE_SIZE);
  }

  function changeView(next: DueListView): void {
    setView(next);
    setLimit(PAGE_SIZE);
    // A phone that is too full to remember the choice can still show it.
    session.device.cacheDb.write([valueStatement('dueList', next)]).catch(console.error);
  }

  function showMore(): void {
    if (home.data?.rows.length === limit) setLimit(limit + PAGE_SIZE);
  }

  return (
    <Screen edges={[]} footer={<ScanButtons />}>
      <FlatList
        data={home.data?.rows}
        renderItem={({ item }) =>
          'code' in item ? (
            <AssetRow asset={item} />
          ) : (
            <DueLocationRow location={item} from={near} />
          )
        }
        onEndReached={showMore}
        refreshControl={<RefreshControl {...pull} />}
        // The location picker's sheet is inside this list, which would swallow its first tap.
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.header}>
            <DataStatus />
            <SyncNotices />
            {route !== null && <Text variant="label">Route: {route}</Text>}
            {home.data && (
              <StatusTiles counts={home.data.counts} filter={filter} onFilter={changeFilter} />
            )}
            <VisitOffer here={here} near={near} />
            <UnknownTagsNotice />
            <View>
              <Text variant="label" muted role="heading" style={styles.listTitle}>
                {filter === 'due' ? 'Due or red' : `${STATUS_NAMES[filter]} assets`}
              </Text>
              {home.data && <ListOptions home={home.data} onChange={changeView} />}
            </View>
          </View>
        }
        ListEmptyComponent={
          <QueryFallback query={home}>
            {home.data && <EmptyHome home={home.data} filter={filter} />}
          </QueryFallback>
        }
      />
    </Screen>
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
  header: { gap: space.md, padding: space.lg, paddingTop: space.md, paddingBottom: space.xs },
  listTitle: { marginTop: space.xs },
});
