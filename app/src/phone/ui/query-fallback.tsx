import type { UseQueryResult } from '@tanstack/react-query';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { space } from '../../common/tokens.ts';
import { Button } from './button.tsx';
import { EmptyState } from './empty-state.tsx';

interface QueryFallbackProps {
  query: UseQueryResult;
  /** What to show when the query worked and found nothing. */
  children: ReactNode;
}

/** What a list shows while it has no rows: that it is loading, has failed, or is empty. */
export function QueryFallback({ query, children }: QueryFallbackProps): ReactNode {
  if (query.isPending) return <ActivityIndicator aria-label="Loading" style={styles.spinner} />;
  if (!query.isError) return children;

  return (
    <EmptyState icon={TriangleAlert} title="This list could not be read">
      <Button label="Try again" variant="secondary" onPress={() => void query.refetch()} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ spinner: { padding: space.xxl } });
