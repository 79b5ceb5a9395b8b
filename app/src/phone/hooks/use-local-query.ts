import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { Session } from '../store/session.ts';
import { useSession, useSessionState } from './use-session.ts';

/**
 * Reads from the phone's databases, and again whenever they change. `key` holds a name and all
 * that `read` depends on. A screen that is covered by another waits until it is back in view.
 */
export function useLocalQuery<T>(
  key: unknown[],
  read: (session: Session) => Promise<T>,
): UseQueryResult<T> {
  const session = useSession();
  const revision = useSessionState((state) => state.revision);

  return useQuery({
    queryKey: [...key, revision],
    queryFn: () => read(session),
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
  });
}
