import CloudOff from 'lucide-react-native/icons/cloud-off';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { space } from '../../../common/tokens.ts';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import type { History } from './use-history.ts';

export function HistoryFooter({ history }: { history: History }): ReactNode {
  switch (history.rest) {
    case 'loading':
      return <ActivityIndicator aria-label="Loading history" style={styles.spinner} />;
    case 'more':
      return <Button label="Show older scans" variant="plain" onPress={history.loadRest} />;
    case 'failed':
      return (
        <EmptyState
          icon={CloudOff}
          title="The full history needs a connection"
          message="Your own recent scans show here without one."
        >
          <Button label="Try again" variant="secondary" onPress={history.loadRest} />
        </EmptyState>
      );
    case 'none':
      if (history.rows.length > 0) return null;
      return (
        <EmptyState
          icon={ScanLine}
          title="No scans yet"
          message="Scan its sticker to confirm where it is."
        />
      );
  }
}

const styles = StyleSheet.create({ spinner: { padding: space.xl } });
