import {
  notifyManager,
  useQueryClient,
  type Query,
  type QueryFilters,
} from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { failureOf } from '../../common/api-failure.ts';

/** A page shows its own message for a record or a file that does not exist. */
const HANDLED_BY_THE_PAGE = ['not_found', 'invalid', 'file_missing'];

const FAILED_ON_THIS_PAGE: QueryFilters = { type: 'active', predicate: hasFailed };

/** The error of any query on this page whose last request failed. */
export function useLoadFailure(): Error | null {
  const client = useQueryClient();
  const cache = client.getQueryCache();
  const pathname = usePathname();

  // Retry on navigation, or the queries that all pages share would stay failed.
  useEffect(() => {
    void client.refetchQueries(FAILED_ON_THIS_PAGE, { cancelRefetch: false });
  }, [client, pathname]);

  const subscribe = useCallback(
    (onChange: () => void) => cache.subscribe(notifyManager.batchCalls(onChange)),
    [cache],
  );
  return useSyncExternalStore(subscribe, () => {
    const [failed] = cache.findAll(FAILED_ON_THIS_PAGE);
    return failed?.state.error ?? null;
  });
}

function hasFailed({ state: { error, data } }: Query): boolean {
  if (error === null) return false;
  return data !== undefined || !HANDLED_BY_THE_PAGE.includes(failureOf(error).code);
}
