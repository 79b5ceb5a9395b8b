import type { UseQueryResult } from '@tanstack/react-query';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { space } from '../../../common/tokens.ts';
import type { ScanOutcome } from '../../store/scan-outcomes.ts';
import { EmptyState } from '../../ui/empty-state.tsx';
import { QueryFallback } from '../../ui/query-fallback.tsx';
import { ScannedRow } from './scanned-row.tsx';

interface OutcomeListProps {
  outcomes: UseQueryResult<ScanOutcome[]>;
  /** Goes above the rows, and scrolls with them. */
  children: ReactNode;
}

export function OutcomeList({ outcomes, children }: OutcomeListProps): ReactNode {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      data={outcomes.data}
      keyExtractor={({ scan }) => scan.id}
      renderItem={({ item }) => <ScannedRow outcome={item} />}
      style={styles.list}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<View style={styles.header}>{children}</View>}
      ListEmptyComponent={
        <QueryFallback query={outcomes}>
          <EmptyState
            icon={ScanBarcode}
            title="Point at one sticker after another"
            message="Each is saved at once, with or without signal."
          />
        </QueryFallback>
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { flexGrow: 1 },
  header: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
});
