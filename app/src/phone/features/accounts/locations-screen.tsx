import { Stack, useLocalSearchParams } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { space } from '../../../common/tokens.ts';
import { useLocalList } from '../../hooks/use-local-list.ts';
import { usePullToRefresh } from '../../hooks/use-pull-to-refresh.ts';
import { listLocationsOf } from '../../store/cache/browse-accounts.ts';
import { EmptyState } from '../../ui/empty-state.tsx';
import { QueryFallback } from '../../ui/query-fallback.tsx';
import { Screen } from '../../ui/screen.tsx';
import { SearchField } from '../../ui/search-field.tsx';
import { FormLink } from '../shell/form-link.tsx';
import { LocationTotalsRow } from './location-totals-row.tsx';

/** All of an account's locations or, with no account, the company's storage. */
export function LocationsScreen(): ReactNode {
  const { accountId = null } = useLocalSearchParams<{ accountId?: string }>();
  const [text, setText] = useState('');
  const pullToRefresh = usePullToRefresh();
  const locations = useLocalList(['locations-of', accountId, text], (session, limit) =>
    listLocationsOf(session, { accountId, text }, limit),
  );
  const form = accountId === null ? '/location-form' : `/location-form?accountId=${accountId}`;

  return (
    <Screen>
      <Stack.Screen
        options={{
          title: accountId === null ? 'Company storage' : 'Locations',
          headerRight: () => <FormLink label="Add" needs="addLocations" href={form} />,
        }}
      />
      <View style={styles.search}>
        <SearchField
          label="Search locations"
          placeholder="Name or address"
          value={text}
          onChangeText={setText}
        />
      </View>
      <FlatList
        data={locations.query.data}
        renderItem={({ item }) => <LocationTotalsRow location={item} />}
        onEndReached={locations.showMore}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        {...pullToRefresh}
        ListEmptyComponent={
          <QueryFallback query={locations.query}>
            <EmptyState
              icon={Search}
              title="No location matches"
              message="Try part of a name or of an address."
            />
          </QueryFallback>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
