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
import { saveChoice, type HomeView } from '../../store/member-choices.ts';
import { readHome, type Home } from '../../store/home/read-home.ts';
import { Button, ButtonRow } from '../../ui/button.tsx';
import { QueryFallback } from '../../ui/query-fallback.tsx';
import { Screen } from '../../ui/screen.tsx';
import { LastVisitSignature } from '../receipts/last-visit-signature.tsx';
import { SyncNotices } from '../sync/sync-notices.tsx';
import { UnknownTagsNotice } from '../tagging/unknown-tags-notice.tsx';
import { VisitOffer } from '../visit/visit-offer.tsx';
import { EmptyHome } from './empty-home.tsx';
import { HomeHeading } from './home-heading.tsx';
import { HomeListRow } from './home-list-row.tsx';
import { ListOptions } from './list-options.tsx';
import { StatusTiles } from './status-tiles.tsx';
import { useRestingPosition } from './use-resting-position.ts';

const PAGE_SIZE = 50;

export function HomeScreen(): ReactNode {
  const session = useSession();
  const { here, near } = useRestingPosition();
  const [filter, setFilter] = useState<LightFilter>('due');
  const [view, setView] = useState<HomeView | null>(null);
  const [limit, setLimit] = useState(PAGE_SIZE);
  const pull = usePullToRefresh();
  const request = { filter, view, near, limit };
  const query = useLocalQuery(['home', request], () => readHome(session, request));
  const home = query.data;

  function changeFilter(next: LightFilter): void {
    setFilter(next);
    setLimit(PAGE_SIZE);
  }

  function changeView(next: HomeView): void {
    setView(next);
    setLimit(PAGE_SIZE);
    // A phone that is too full to remember the choice can still show it.
    saveChoice(session, 'homeView', next).catch(console.error);
  }

  function showMore(): void {
    if (home?.hasMore && !query.isPlaceholderData) setLimit(limit + PAGE_SIZE);
  }

  return (
    <Screen edges={['top']} footer={<ScanButtons />}>
      <FlatList
        data={home?.rows}
        renderItem={({ item }) => <HomeListRow row={item} from={near} />}
        onEndReached={showMore}
        refreshControl={<RefreshControl {...pull} />}
        // The location picker's sheet is inside this list, which would swallow its first tap.
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.header}>
            <View style={styles.notices}>
              <HomeHeading />
              <SyncNotices />
              <UnknownTagsNotice />
              <LastVisitSignature />
              <VisitOffer here={here} near={near} />
            </View>
            {home && (
              <>
                <StatusTiles counts={home.counts} filter={filter} onFilter={changeFilter} />
                <ListOptions title={titleOf(home, filter)} home={home} onChange={changeView} />
              </>
            )}
          </View>
        }
        ListEmptyComponent={
          <QueryFallback query={query}>
            {home && <EmptyHome home={home} filter={filter} />}
          </QueryFallback>
        }
      />
    </Screen>
  );
}

function titleOf({ isToday }: Home, filter: LightFilter): string {
  if (filter !== 'due') return `${STATUS_NAMES[filter]} assets`;
  return isToday ? 'Today' : 'Due or red';
}

function ScanButtons(): ReactNode {
  const router = useRouter();
  return (
    <ButtonRow>
      <Button
        label="Quick scan"
        icon={Zap}
        variant="secondary"
        grows
        onPress={() => router.navigate('/quick-scan')}
      />
      <Button label="Scan" icon={ScanLine} grows onPress={() => router.navigate('/scan')} />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1 },
  header: { paddingHorizontal: space.lg, paddingTop: space.xs },
  notices: { gap: space.sm },
});
