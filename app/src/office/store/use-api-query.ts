import {
  noop,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { GetRoute, ReplyOf } from '@tracking/domain/schemas/replies';
import { useState } from 'react';
import { pathOf } from './api.ts';
import { useSignedIn } from './signed-in.tsx';

interface ApiQueryOptions<Reply> extends Omit<UseQueryOptions<Reply>, 'queryKey' | 'queryFn'> {
  /** Fills in the route's `:id`. */
  id?: string | null;
  params?: object;
}

/** A cached `GET`. Its key is the parts of its path, so `['assets']` covers all under `/assets`. */
export function useApiQuery<Route extends GetRoute>(
  route: Route,
  { id, params, ...options }: ApiQueryOptions<ReplyOf<Route>> = {},
): UseQueryResult<ReplyOf<Route>> {
  const { api } = useSignedIn();
  return useEarlyQuery({
    ...options,
    queryKey: [...pathOf(route, id).slice(1).split('/'), params],
    queryFn: ({ signal }) => api.get(route, { id, params, signal }),
  });
}

/**
 * `useQuery` sends its first request only after the page is painted. This sends it while the page
 * is being drawn, so that the server and the browser work at the same time.
 */
function useEarlyQuery<Reply>(options: UseQueryOptions<Reply>): UseQueryResult<Reply> {
  const client = useQueryClient();
  const [wasSentEarly] = useState(() => {
    const status = client.getQueryState(options.queryKey)?.status ?? 'pending';
    if (options.enabled === false || status !== 'pending') return false;
    // `useQuery` reports the failure.
    client.query(options).catch(noop);
    return true;
  });
  // The reply may be in before the page is mounted, and would then be asked for a second time.
  const onMount = wasSentEarly ? { refetchOnMount: false, retryOnMount: false } : {};
  return useQuery({ ...options, ...onMount });
}
