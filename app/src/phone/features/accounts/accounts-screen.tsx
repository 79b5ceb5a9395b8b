import Search from 'lucide-react-native/icons/search';
import Store from 'lucide-react-native/icons/store';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { space } from '../../../common/tokens.ts';
import { useLocalList } from '../../hooks/use-local-list.ts';
import { useLocalQuery } from '../../hooks/use-local-query.ts';
import { usePullToRefresh } from '../../hooks/use-pull-to-refresh.ts';
import { useCan, useSessionState } from '../../hooks/use-session.ts';
import { listAccounts, readStorageTotals } from '../../store/cache/browse-accounts.ts';
import { hasFinishedDownload } from '../../store/session.ts';
import { Avatar } from '../../ui/avatar.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { NotDownloaded } from '../../ui/not-downloaded.tsx';
import { QueryFallback } from '../../ui/query-fallback.tsx';
import { Screen } from '../../ui/screen.tsx';
import { SearchField } from '../../ui/search-field.tsx';
import { DataStatus } from '../sync/data-status.tsx';
import { TotalsRow } from './totals-row.tsx';

export function AccountsScreen(): ReactNode {
  const [text, setText] = useState('');
  const pullToRefresh = usePullToRefresh();
  const accounts = useLocalList(['account-list', text], (session, limit) =>
    listAccounts(session, text, limit),
  );
  const { data: inStorage } = useLocalQuery(['storage-totals'], readStorageTotals);
  const isSearching = text !== '';

  return (
    <Screen edges={[]}>
      <FlatList
        data={accounts.query.data}
        renderItem={({ item }) => (
          <TotalsRow
            record={item}
            picture={<Avatar of={item.name} />}
            href={`/account/${item.id}`}
          />
        )}
        onEndReached={accounts.showMore}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        {...pullToRefresh}
        ListHeaderComponent={
          <View style={styles.header}>
            <View style={styles.controls}>
              <DataStatus />
              <SearchField
                label="Search accounts"
                placeholder="Name or customer number"
                value={text}
                onChangeText={setText}
              />
            </View>
            {inStorage && !isSearching && (
              <TotalsRow
                record={{ name: 'Company storage', active: true, totals: inStorage }}
                picture={<Avatar of={Warehouse} />}
                isStorage
                href="/locations"
              />
            )}
          </View>
        }
        ListEmptyComponent={
          <QueryFallback query={accounts.query}>
            <NoAccounts isSearching={isSearching} />
          </QueryFallback>
        }
      />
    </Screen>
  );
}

function NoAccounts({ isSearching }: { isSearching: boolean }): ReactNode {
  const mayAdd = useCan('editAccounts');
  const isDownloadComplete = useSessionState(hasFinishedDownload);
  if (!isDownloadComplete) return <NotDownloaded />;

  if (isSearching) {
    const hint = 'Try part of a name or of a customer number.';
    return <EmptyState icon={Search} title="No account matches" message={hint} />;
  }
  const nextStep = mayAdd
    ? 'Tap Add to enter your first customer.'
    : 'Your customers show here once the office adds them.';
  return <EmptyState icon={Store} title="No accounts yet" message={nextStep} />;
}

const styles = StyleSheet.create({
  list: { flexGrow: 1 },
  header: { gap: space.md, paddingVertical: space.md },
  controls: { gap: space.md, paddingHorizontal: space.lg },
});
