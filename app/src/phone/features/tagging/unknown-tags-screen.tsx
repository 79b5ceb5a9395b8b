import { Stack } from 'expo-router';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useLocalQuery } from '../../hooks/use-local-query.ts';
import { listUnknownTags } from '../../store/outbox/unknown-tags.ts';
import { EmptyState } from '../../ui/empty-state.tsx';
import { QueryFallback } from '../../ui/query-fallback.tsx';
import { Screen } from '../../ui/screen.tsx';
import { UnknownTagRow } from './unknown-tag-row.tsx';

export function UnknownTagsScreen(): ReactNode {
  const tags = useLocalQuery(['unknownTags'], listUnknownTags);
  return (
    <Screen>
      <Stack.Screen options={{ title: 'Unknown tags' }} />
      <FlatList
        keyboardShouldPersistTaps="handled"
        data={tags.data}
        contentContainerStyle={styles.list}
        keyExtractor={(scan) => scan.id}
        renderItem={({ item }) => <UnknownTagRow scan={item} />}
        ListEmptyComponent={
          <QueryFallback query={tags}>
            <EmptyState
              icon={Tag}
              title="No tags to finish"
              message="A tag that you scan waits here until an asset has its code."
            />
          </QueryFallback>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { flexGrow: 1 } });
