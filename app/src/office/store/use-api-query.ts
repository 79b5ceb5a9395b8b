import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import type { GetRoute, ReplyOf } from '@tracking/domain/schemas/replies';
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
  return useQuery({
    ...options,
    queryKey: [...pathOf(route, id).slice(1).split('/'), params],
    queryFn: ({ signal }) => api.get(route, { id, params, signal }),
  });
}
