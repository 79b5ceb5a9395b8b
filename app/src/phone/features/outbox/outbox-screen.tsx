import { Stack } from 'expo-router';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { space } from '../../../common/tokens.ts';
import { useLocalQuery } from '../../hooks/use-local-query.ts';
import { useSession, useSessionState } from '../../hooks/use-session.ts';
import { readOutbox } from '../../store/outbox-entries.ts';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { QueryFallback } from '../../ui/query-fallback.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { RejectedRow } from './rejected-row.tsx';
import { WaitingRow } from './waiting-row.tsx';

export function OutboxScreen(): ReactNode {
  const outbox = useLocalQuery(['outbox'], readOutbox);
  const { rejected = [], waiting = [] } = outbox.data ?? {};
  const sections = [
    { title: 'Refused', hint: 'Kept here until you retry or discard them.', data: rejected },
    { title: 'Waiting', hint: 'Safe here, and sent while the app is open.', data: waiting },
  ];

  return (
    <Screen footer={waiting.length > 0 && <SendNowButton />}>
      <Stack.Screen options={{ title: 'Waiting to send' }} />
      <SectionList
        keyboardShouldPersistTaps="handled"
        sections={sections.filter(({ data }) => data.length > 0)}
        keyExtractor={({ id }) => id}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={styles.list}
        renderSectionHeader={({ section }) => (
          <View style={styles.header}>
            <Text variant="label" role="heading">
              {`${section.title} (${section.data.length.toLocaleString()})`}
            </Text>
            <Text variant="small" muted>
              {section.hint}
            </Text>
          </View>
        )}
        renderItem={({ item }) =>
          item.sendStatus === 'rejected' ? (
            <RejectedRow entry={item} />
          ) : (
            <WaitingRow entry={item} />
          )
        }
        ListEmptyComponent={
          <QueryFallback query={outbox}>
            <EmptyState
              icon={CloudCheck}
              title="All your work is sent"
              message="Scans, service records and photos wait here while there is no signal."
            />
          </QueryFallback>
        }
      />
    </Screen>
  );
}

function SendNowButton(): ReactNode {
  const { refresh } = useSession();
  const isSending = useSessionState(({ activity }) => activity === 'refreshing');
  return <Button label="Send now" large busy={isSending} onPress={() => void refresh()} />;
}

const styles = StyleSheet.create({
  list: { flexGrow: 1 },
  header: { padding: space.lg, paddingBottom: space.sm },
});
