import {
  notifyManager,
  useQueryClient,
  type Query,
  type QueryFilters,
} from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { failureOf } from '../../common/api-failure.ts';

/** A page that asks for a record that does not exist has its answer, and explains it itself. */
const ANSWERS = ['not_found', 'invalid'];

const FAILED_ON_THIS_PAGE: QueryFilters = { type: 'active', predicate: hasFailed };

/** The error of any call that the page relies on, for as long as its last try has failed. */
export function useLoadFailure(): Error | null {
  const client = useQueryClient();
  const cache = client.getQueryCache();
  const pathname = usePathname();

  // The calls that all pages share would otherwise stay failed from one page to the next.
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
  return data !== undefined || !ANSWERS.includes(failureOf(error).code);
}
