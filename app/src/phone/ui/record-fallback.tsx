import type { UseQueryResult } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { Button } from './button.tsx';
import { EmptyState } from './empty-state.tsx';
import { QueryFallback } from './query-fallback.tsx';

/** What a detail screen shows while it has no record. */
export function RecordFallback({
  query,
  noun,
}: {
  query: UseQueryResult;
  noun: string;
}): ReactNode {
  const router = useRouter();
  return (
    <QueryFallback query={query}>
      <EmptyState
        icon={SearchX}
        title={`This ${noun} is not on this phone`}
        message="It has been removed, or has not been downloaded yet."
      >
        <Button label="Go back" variant="secondary" onPress={() => router.back()} />
      </EmptyState>
    </QueryFallback>
  );
}
