import { useState } from 'react';
import { useSession } from './use-session.ts';

/** Props for a list. Its spinner shows for a pull only, not for a refresh in the background. */
export function usePullToRefresh(): { refreshing: boolean; onRefresh: () => void } {
  const session = useSession();
  const [refreshing, setRefreshing] = useState(false);

  async function refresh(): Promise<void> {
    setRefreshing(true);
    await session.refresh();
    setRefreshing(false);
  }

  return { refreshing, onRefresh: () => void refresh() };
}
