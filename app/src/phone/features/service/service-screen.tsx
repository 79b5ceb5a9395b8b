import { Redirect, Stack } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useLocalList } from '../../hooks/use-local-list.ts';
import { usePullToRefresh } from '../../hooks/use-pull-to-refresh.ts';
import { useCan, useSessionState } from '../../hooks/use-session.ts';
import { listNeedingService } from '../../store/cache/read-service-list.ts';
import { hasFinishedDownload } from '../../store/session.ts';
import { EmptyState } from '../../ui/empty-state.tsx';
import { QueryFallback } from '../../ui/query-fallback.tsx';
import { Screen } from '../../ui/screen.tsx';
import { useRestingPosition } from '../home/use-resting-position.ts';
import { SiteHeading, WaitingAssetRow } from './service-rows.tsx';

export function ServiceScreen(): ReactNode {
  const mayService = useCan('serviceAssets');
  const pullToRefresh = usePullToRefresh();
  const { near } = useRestingPosition();
  const { query, showMore } = useLocalList(['serviceList', near], (session, limit) =>
    listNeedingService(session, near, limit),
  );
  if (!mayService) return <Redirect href="/" />;

  return (
    <Screen>
      <Stack.Screen options={{ title: 'Service' }} />
      <FlatList
        keyboardShouldPersistTaps="handled"
        data={query.data}
        keyExtractor={({ asset }) => asset.id}
        renderItem={({ item, index }) => (
          <>
            {item.site.id !== query.data?.[index - 1]?.site.id && (
              <SiteHeading site={item.site} from={near} />
            )}
            <WaitingAssetRow asset={item.asset} />
          </>
        )}
        onEndReached={showMore}
        {...pullToRefresh}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <QueryFallback query={query}>
            <NothingWaiting />
          </QueryFallback>
        }
      />
    </Screen>
  );
}

function NothingWaiting(): ReactNode {
  const isDownloadComplete = useSessionState(hasFinishedDownload);
  if (!isDownloadComplete) {
    return <EmptyState icon={CloudDownload} title="Your list is still downloading" />;
  }
  return (
    <EmptyState
      icon={CircleCheck}
      title="Nothing needs service"
      message="Machines show here when they are reported broken, or fall due for maintenance."
    />
  );
}

const styles = StyleSheet.create({ list: { flexGrow: 1 } });
